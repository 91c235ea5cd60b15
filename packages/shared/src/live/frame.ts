import type { GameId } from "../common/ids";
import { createDigitReader, malformedFrame, writeSigned, writeUnsigned } from "./frame-digits";

/** A player's newest position, with times in epoch milliseconds. */
export interface SeatPosition {
  seat: number;
  lat: number;
  lng: number;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  batteryPct: number | null;
  charging: boolean;
  sharing: boolean;
  recordedAt: number;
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
/** Larger accuracies and speeds are sent as this. */
const MAX_MEASURE = 1_000_000;

export const gameTagOf = (gameId: GameId): string => gameId.slice(0, TAG_LENGTH);

const toSteps = (value: number | null, stepsPerUnit = 1) =>
  value === null ? 0 : Math.round(Math.min(value, MAX_MEASURE) * stepsPerUnit) + 1;
const fromSteps = (steps: number, stepsPerUnit = 1) =>
  steps === 0 ? null : (steps - 1) / stepsPerUnit;

/** Place and time are written as the change from the position before, so teammates cost little. */
export function encodePositionFrame(gameId: GameId, positions: Iterable<SeatPosition>): string {
  let frame = gameTagOf(gameId);
  let before = { lat: 0, lng: 0, heard: 0 };
  for (const position of positions) {
    const lat = Math.round(position.lat * STEPS_PER_DEGREE);
    const lng = Math.round(position.lng * STEPS_PER_DEGREE);
    const heard = Math.floor(position.heardAt / HEARD_STEP_MS);
    const flags = Number(position.charging) * 2 + Number(position.sharing);
    frame +=
      writeUnsigned(position.seat) +
      writeSigned(lat - before.lat) +
      writeSigned(lng - before.lng) +
      writeSigned(heard - before.heard) +
      writeSigned(heard * HEARD_STEP_MS - position.recordedAt) +
      writeUnsigned(Math.round(Math.min(position.accuracyM, MAX_MEASURE))) +
      writeUnsigned(toSteps(position.speedMps, STEPS_PER_MPS)) +
      writeUnsigned(toSteps(position.headingDeg)) +
      writeUnsigned(toSteps(position.batteryPct) * 4 + flags);
    before = { lat, lng, heard };
  }
  return frame;
}

const isPossible = ({ lat, lng, headingDeg, batteryPct, recordedAt, heardAt }: SeatPosition) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (headingDeg ?? 0) <= 360 &&
  (batteryPct ?? 0) <= 100 &&
  Math.min(recordedAt, heardAt) >= 0 &&
  Math.max(recordedAt, heardAt) <= LAST_TIME_MS;

export function decodePositionFrame(frame: unknown): PositionFrame {
  if (typeof frame !== "string") throw malformedFrame("it is not text");
  const gameTag = frame.slice(0, TAG_LENGTH);
  if (!/^[\da-f]{6}$/.test(gameTag)) throw malformedFrame("it does not begin with a game's tag");

  const read = createDigitReader(frame.slice(TAG_LENGTH));
  const positions: SeatPosition[] = [];
  const sum = { lat: 0, lng: 0, heard: 0 };
  while (read.hasMore()) {
    const seat = read.unsigned();
    const lat = (sum.lat += read.signed()) / STEPS_PER_DEGREE;
    const lng = (sum.lng += read.signed()) / STEPS_PER_DEGREE;
    const heardAt = (sum.heard += read.signed()) * HEARD_STEP_MS;
    const recordedAt = heardAt - read.signed();
    const accuracyM = read.unsigned();
    const speedMps = fromSteps(read.unsigned(), STEPS_PER_MPS);
    const headingDeg = fromSteps(read.unsigned());
    const power = read.unsigned();
    const position = {
      seat,
      lat,
      lng,
      accuracyM,
      speedMps,
      headingDeg,
      batteryPct: fromSteps(Math.floor(power / 4)),
      charging: power % 4 >= 2,
      sharing: power % 2 === 1,
      recordedAt,
      heardAt,
    };
    if (!isPossible(position)) throw malformedFrame("a value is out of range");
    positions.push(position);
  }
  return { gameTag, positions };
}
