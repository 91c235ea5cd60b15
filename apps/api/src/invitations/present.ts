import { changedParts, type Invitation, type Plan } from "@rtgo/shared";
import type { InvitationRow } from "./schema";

/** The plan that an invitee accepted, when it is no longer the game's. */
export function outdatedPlan({ state, plans, answeredOnVersion }: InvitationRow): Plan | null {
  const accepted = plans.findLast(({ version }) => version <= answeredOnVersion) ?? plans[0];
  const current = plans.at(-1);
  if (state !== "accepted" || !accepted || !current) return null;
  return changedParts(accepted.plan, current.plan).length > 0 ? accepted.plan : null;
}

export function toInvitation(row: InvitationRow): Invitation {
  const { id, gameId, inviteeId, state, version, declineReason, seen, askedAgain } = row;
  const acceptedPlan = outdatedPlan(row);
  return {
    id,
    gameId,
    inviteeId,
    state,
    version,
    needsReconfirm: acceptedPlan !== null,
    acceptedPlan,
    declineReason,
    seen,
    askedAgain,
    updatedAt: row.updatedAt.toISOString(),
  };
}
