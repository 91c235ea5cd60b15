import { changedParts, hasMove, type Invitation, type Plan, toWireState } from "@rtgo/shared";
import type { InvitationRow } from "./schema";

type Answered = Pick<InvitationRow, "state" | "plans" | "answeredOnVersion">;

/** The plan that was on the invitee's screen when they answered. */
export const answeredPlan = ({ plans, answeredOnVersion }: Answered): Plan | undefined =>
  (plans.findLast(({ version }) => version <= answeredOnVersion) ?? plans[0])?.plan;

/** The plan that an invitee accepted, when it is no longer the game's. */
export function outdatedPlan(row: Answered): Plan | null {
  const accepted = answeredPlan(row);
  const current = row.plans.at(-1)?.plan;
  if (!hasMove("reconfirm", row.state) || !accepted || !current) return null;
  return changedParts(accepted, current).length > 0 ? accepted : null;
}

export function toInvitation(row: InvitationRow): Invitation {
  const { id, gameId, inviteeId, state, version, declineReason, seen, askedAgain } = row;
  const acceptedPlan = outdatedPlan(row);
  return {
    id,
    gameId,
    inviteeId,
    ...toWireState(state),
    waitlistPosition: row.waitlistPosition,
    version,
    needsReconfirm: acceptedPlan !== null,
    acceptedPlan,
    declineReason,
    seen,
    askedAgain,
    updatedAt: row.updatedAt.toISOString(),
  };
}
