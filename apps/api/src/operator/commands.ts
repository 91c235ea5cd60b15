import { grant, revoke } from "./access-commands";
import type { Command } from "./command";

export const COMMANDS: Record<string, Command> = { grant, revoke };
