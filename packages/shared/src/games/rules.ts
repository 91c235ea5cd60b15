import { DAY, HOUR } from "../common/time";

export const GAME_STATES = ["planned", "live", "ended", "cancelled"] as const;
export type GameState = (typeof GAME_STATES)[number];

/** A live game ends by itself this long after it was started. */
export const MAX_LIVE_MS = 24 * HOUR;
/** How long a game with no end is taken to last. */
const USUAL_LENGTH_MS = 3 * HOUR;
/** A planned game counts as never started this long after its end, or its start if it has none. */
export const LAPSE_AFTER_MS = DAY;
export const REMINDER_LEAD_MS = 48 * HOUR;
export const REMINDER_PAUSE_MS = DAY;

export type GamePhase = GameState | "never_started";

export const isOpen = (phase: GamePhase): phase is "planned" | "live" =>
  phase === "planned" || phase === "live";

/** From the wire, or from the database. */
type Instant = string | Date;
const toMs = (instant: Instant) => new Date(instant).getTime();

/** When a game ends by itself: never, if it has not gone live. */
export const autoEndOf = (liveStartedAt: Instant | null): number =>
  liveStartedAt ? toMs(liveStartedAt) + MAX_LIVE_MS : Infinity;

interface Timed {
  startAt: Instant;
  endAt: Instant | null;
}

interface Staged extends Timed {
  state: GameState;
  liveStartedAt: Instant | null;
}

/** When a player has to be there. */
export const arrivalOf = <T extends Instant>(game: { startAt: T; meetAt?: T | null }): T =>
  game.meetAt ?? game.startAt;

/** The state as users see it, which time alone can move on. */
export function phaseOf(game: Staged, now: number): GamePhase {
  if (game.state === "live") return autoEndOf(game.liveStartedAt) <= now ? "ended" : "live";
  const lapsed = toMs(game.endAt ?? game.startAt) + LAPSE_AFTER_MS <= now;
  return game.state === "planned" && lapsed ? "never_started" : game.state;
}

export const expectedEnd = ({ startAt, endAt }: Timed): number =>
  endAt ? toMs(endAt) : toMs(startAt) + USUAL_LENGTH_MS;

/** When a game keeps its players busy. A live one does from its real start, and until it is ended. */
function busySpan(game: Staged & { meetAt?: string | null }, now: number) {
  const plannedEnd = expectedEnd(game);
  if (!game.liveStartedAt) return { from: toMs(arrivalOf(game)), to: plannedEnd };
  const from = toMs(game.liveStartedAt);
  const afterItsLength = from + plannedEnd - toMs(game.startAt);
  const autoEnd = autoEndOf(game.liveStartedAt);
  const to = Math.max(afterItsLength, plannedEnd <= autoEnd ? plannedEnd : 0, now + 1);
  return { from, to: Math.min(to, autoEnd) };
}

/** One game may start at the moment when the other ends. */
export function clash(a: Staged, b: Staged, now: number): boolean {
  const [one, other] = [busySpan(a, now), busySpan(b, now)];
  return one.from < other.to && other.from < one.to;
}

export const endsAfterStart = ({ startAt, endAt }: Timed): boolean =>
  endAt === null || toMs(endAt) > toMs(startAt);
