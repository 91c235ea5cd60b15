import { access, grant, revoke } from "./access-commands";
import type { Command } from "./command";
import { reports } from "./report-command";
import { suspend, unsuspend } from "./suspension-commands";

export const COMMANDS: Record<string, Command> = {
  grant,
  revoke,
  access,
  reports,
  suspend,
  unsuspend,
};
