import { placeOf } from "@rtgo/client";
import { Badge } from "../../ui";
import { useAgenda } from "./use-agenda";
import { useServerNow } from "./use-server-now";

export function GamesBadge() {
  const now = useServerNow();
  const { agenda } = useAgenda();
  return <Badge count={agenda.filter((entry) => placeOf(entry, now) === "invitations").length} />;
}
