import { sectionOf } from "@rtgo/client";
import { Badge, useServerNow } from "../../ui";
import { useAgenda } from "./use-agenda";

export function GamesBadge() {
  const now = useServerNow();
  const { agenda } = useAgenda();
  return <Badge count={agenda.filter((entry) => sectionOf(entry, now) === "invitations").length} />;
}
