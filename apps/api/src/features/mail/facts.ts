import { ACTIVITY_NAMES, changedParts, type Game, type Plan, type PlanPart } from "@rtgo/shared";
import { formatGameTime } from "../games/game-time";
import { formatHeadCount } from "../games/head-count";

export type Fact = [label: string, value: string];

const given = (facts: Record<string, string | null | undefined>): Fact[] =>
  Object.entries(facts).filter((fact): fact is Fact => Boolean(fact[1]));

const formatTime = (startAt: string | null | undefined, { timeZone }: Game) =>
  startAt && formatGameTime({ startAt, endAt: null, timeZone });

/** What the game's link shows to anyone. */
export const factsOfPreview = (game: Game): Fact[] =>
  given({
    When: formatGameTime(game),
    Activity: ACTIVITY_NAMES[game.activityType],
    Organizer: game.organizer?.displayName,
  });

/** The when and where that an invitee says yes to. */
export const factsOfPlan = (game: Game): Fact[] =>
  given({
    When: formatGameTime(game),
    Meet: formatTime(game.meetAt, game),
    "Meeting point": game.meetingPoint?.label,
    Battlefield: game.battlefield?.name,
    Activity: ACTIVITY_NAMES[game.activityType],
    Organizer: game.organizer?.displayName,
  });

export function factsOfCard(game: Game): Fact[] {
  if (game.state === "cancelled") return factsOfPlan(game);
  const more = given({
    Players: formatHeadCount({ going: game.othersGoing.count, placesLeft: game.placesLeft }),
    "Answer by": formatTime(game.answerBy, game),
    Notes: game.notes,
  });
  return [...factsOfPlan(game), ...more];
}

/** Says how things stood before. The facts below it say how they stand now. */
export function describeChange(before: Plan, after: Plan, game: Game): string {
  const was = (what: string, value: string | null | undefined) =>
    value ? `The ${what} was ${value}.` : `There was no ${what}.`;
  const time = was("time", formatGameTime({ ...before, timeZone: game.timeZone }));
  const sentences: Record<PlanPart, string> = {
    startAt: time,
    endAt: time,
    meetAt: was("meeting time", formatTime(before.meetAt, game)),
    meetingPoint:
      before.meetingPoint?.label === after.meetingPoint?.label
        ? "The meeting point has moved on the map."
        : was("meeting point", before.meetingPoint?.label),
    battlefieldId: was("battlefield", before.battlefieldName),
    battlefieldCenter: "The battlefield has moved on the map.",
  };
  return [...new Set(changedParts(before, after).map((part) => sentences[part]))].join("\n");
}
