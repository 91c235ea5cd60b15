import type { GameId } from "../common/ids";
import { createDigitReader, malformed, writeSigned, writeUnsigned } from "./frame-digits";
import { readMeasures, type Reading, writeMeasures } from "./reading";

/** A player's newest position. */
export interface SeatPosition extends Reading {
  seat: number;
  heardAt: number;
}

interface PositionFrame {
  /** Compare it with `gameTagOf` the game that was joined. */
  gameTag: string;
  positions: SeatPosition[];
}

const TAG_LENGTH = 6;
/** A step is about 1.1 m. */
const STEPS_PER_DEGREE = 100_000;
const STEPS_PER_MPS = 10;
const HEARD_STEP_MS = 100;
const LAST_TIME_MS = Date.UTC(2200, 0, 2);

export const gameTagOf = (gameId: GameId): string => gameId.slice(0, TAG_LENGTH);

/** Place and time are written as the change from the position before, so teammates cost little. */
export function encodePositionFrame(gameId: GameId, positions: Iterable<SeatPosition>): string {
  let frame = gameTagOf(gameId);
  let before = { lat: 0, lng: 0, heard: 0 };
  for (const position of positions) {
    const lat = Math.round(position.lat * STEPS_PER_DEGREE);
    const lng = Math.round(position.lng * STEPS_PER_DEGREE);
    const heard = Math.floor(position.heardAt / HEARD_STEP_MS);
    frame +=
      writeUnsigned(position.seat) +
      writeSigned(lat - before.lat) +
      writeSigned(lng - before.lng) +
      writeSigned(heard - before.heard) +
      writeSigned(heard * HEARD_STEP_MS - position.recordedAt) +
      writeMeasures(position, STEPS_PER_MPS);
    before = { lat, lng, heard };
  }
  return frame;
}

export function decodePositionFrame(frame: unknown): PositionFrame {
  if (typeof frame !== "string") throw malformed("it is not text");
  const gameTag = frame.slice(0, TAG_LENGTH);
  if (!/^[\da-f]{6}$/.test(gameTag)) throw malformed("it does not begin with a game's tag");

  const read = createDigitReader(frame.slice(TAG_LENGTH));
  const positions: SeatPosition[] = [];
  const sum = { lat: 0, lng: 0, heard: 0 };
  while (read.hasMore()) {
    const seat = read.unsigned();
    const lat = (sum.lat += read.signed()) / STEPS_PER_DEGREE;
    const lng = (sum.lng += read.signed()) / STEPS_PER_DEGREE;
    const heardAt = (sum.heard += read.signed()) * HEARD_STEP_MS;
    const recordedAt = heardAt - read.signed();
    if (Math.min(recordedAt, heardAt) < 0 || Math.max(recordedAt, heardAt) > LAST_TIME_MS) {
      throw malformed("a time is out of range");
    }
    positions.push({
      seat,
      heardAt,
      ...readMeasures(read, { lat, lng, recordedAt }, STEPS_PER_MPS),
    });
  }
  return { gameTag, positions };
}
