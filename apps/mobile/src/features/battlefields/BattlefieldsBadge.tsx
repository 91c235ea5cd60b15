import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { Badge } from "../../ui";

/** A queued save may be refused long after the editor was closed. */
export function BattlefieldsBadge() {
  const drafts = useStore(useAccount().battlefields.drafts);
  return <Badge count={drafts.filter(({ refusal }) => refusal).length} />;
}
