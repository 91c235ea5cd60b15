import { meaningOf, type Participant, type RosterGroup } from "@rtgo/shared";

export const rosterGroupOf = (participant: Participant): RosterGroup | null =>
  participant.invitation?.needsReconfirm ? "reconfirm" : meaningOf(participant).roster;

export function groupRoster(participants: readonly Participant[]) {
  const groups: Record<RosterGroup, Participant[]> = {
    requests: [],
    going: [],
    reconfirm: [],
    waitlist: [],
    unanswered: [],
    declined: [],
  };
  for (const participant of participants) {
    const group = rosterGroupOf(participant);
    if (group) groups[group].push(participant);
  }
  return groups;
}
