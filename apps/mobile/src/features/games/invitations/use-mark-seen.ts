import type { Invitation } from "@rtgo/shared";
import { useEffect } from "react";
import { useAccount } from "../../../client-context";
import { useAttending } from "../../notices/use-attending";

/** Lets the organizer tell "seen" from "not seen yet". */
export function useMarkSeen(invitation: Invitation | null | undefined) {
  const { api, report } = useAccount();
  const unseenId = useAttending() && invitation?.seen === false ? invitation.id : null;
  useEffect(() => {
    if (unseenId) api.markInvitationsSeen({ body: { ids: [unseenId] } }).catch(report);
  }, [api, report, unseenId]);
}
