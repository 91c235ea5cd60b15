import { type DigitReader, malformed, writeUnsigned } from "./frame-digits";

/** What a phone measured at one moment, with the time in epoch milliseconds. */
export interface Reading {
  lat: number;
  lng: number;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  batteryPct: number | null;
  charging: boolean;
  sharing: boolean;
  recordedAt: number;
}

/** Larger accuracies and speeds are sent as this. */
const MAX_MEASURE = 1_000_000;

const toSteps = (value: number | null, stepsPerUnit = 1) =>
  value === null ? 0 : Math.round(Math.min(value, MAX_MEASURE) * stepsPerUnit) + 1;
const fromSteps = (steps: number, stepsPerUnit = 1) =>
  steps === 0 ? null : (steps - 1) / stepsPerUnit;

/** The four numbers that follow a reading's place and time, in a frame and in packed fixes. */
export function writeMeasures(reading: Reading, stepsPerMps: number): string {
  const flags = Number(reading.charging) * 2 + Number(reading.sharing);
  return (
    writeUnsigned(Math.round(Math.min(reading.accuracyM, MAX_MEASURE))) +
    writeUnsigned(toSteps(reading.speedMps, stepsPerMps)) +
    writeUnsigned(toSteps(reading.headingDeg)) +
    writeUnsigned(toSteps(reading.batteryPct) * 4 + flags)
  );
}

/** Completes a reading from those four numbers. Throws if a value is out of range. */
export function readMeasures(
  read: DigitReader,
  { lat, lng, recordedAt }: Pick<Reading, "lat" | "lng" | "recordedAt">,
  stepsPerMps: number,
): Reading {
  const accuracyM = read.unsigned();
  const speedMps = fromSteps(read.unsigned(), stepsPerMps);
  const headingDeg = fromSteps(read.unsigned());
  const power = read.unsigned();
  const batteryPct = fromSteps(Math.floor(power / 4));
  const isPossible =
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180 &&
    (headingDeg ?? 0) <= 360 &&
    (batteryPct ?? 0) <= 100;
  if (!isPossible) throw malformed("a value is out of range");
  const charging = power % 4 >= 2;
  const sharing = power % 2 === 1;
  return { lat, lng, accuracyM, speedMps, headingDeg, batteryPct, charging, sharing, recordedAt };
}
