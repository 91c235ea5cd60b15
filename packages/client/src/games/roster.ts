import type { Participant } from "@rtgo/shared";

export const ROSTER_GROUPS = ["going", "reconfirm", "unanswered", "declined"] as const;
type RosterGroup = (typeof ROSTER_GROUPS)[number];

function groupOf({ state, invitation }: Participant): RosterGroup {
  if (state === "accepted") return invitation?.needsReconfirm ? "reconfirm" : "going";
  return state === "invited" ? "unanswered" : "declined";
}

export function groupRoster(participants: readonly Participant[]) {
  const groups: Record<RosterGroup, Participant[]> = {
    going: [],
    reconfirm: [],
    unanswered: [],
    declined: [],
  };
  for (const participant of participants) groups[groupOf(participant)].push(participant);
  return groups;
}
