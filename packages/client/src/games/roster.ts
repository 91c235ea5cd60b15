import { meaningOf, type Participant, type RosterGroup, type UserId } from "@rtgo/shared";
import { compareNames } from "../common/compare-names";

const rosterGroupOf = (participant: Participant): RosterGroup | null =>
  participant.needsReconfirm ? "reconfirm" : meaningOf(participant).roster;

const positionOf = ({ invitation }: Participant) => invitation?.waitlistPosition ?? 0;

/** Requests and the waiting list are in their order of arrival, and the rest by name. */
export function groupRoster(participants: readonly Participant[], viewerId?: UserId) {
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

  const isViewer = ({ person }: Participant) => Number(person.id === viewerId);
  const inOrder = (a: Participant, b: Participant) =>
    isViewer(b) - isViewer(a) ||
    positionOf(a) - positionOf(b) ||
    compareNames(a.person.displayName, b.person.displayName);
  for (const group of Object.values(groups)) if (group !== groups.requests) group.sort(inOrder);
  return groups;
}
