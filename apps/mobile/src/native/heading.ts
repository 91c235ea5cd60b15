import type { HeadingReading } from "@rtgo/shared";
import { watchHeadingAsync } from "expo-location";
import { Magnetometer } from "expo-sensors";

/** Reports each heading, or null when the phone has no sensor. It needs the location permission. */
export function watchHeading(listener: (reading: HeadingReading | null) => void): () => void {
  let watching = true;
  const report = (reading: HeadingReading | null) => {
    if (watching) listener(reading);
  };

  async function start() {
    // The raw magnetometer swings with every tilt, so it is asked only whether it exists.
    if (!(await Magnetometer.isAvailableAsync())) return void report(null);
    return watchHeadingAsync(
      // Only -1 means unknown. Android gives other negatives where the declination is west.
      ({ magHeading, trueHeading }) =>
        report({ magneticDeg: magHeading, trueDeg: trueHeading === -1 ? null : trueHeading }),
      () => report(null),
    );
  }
  const subscription = start().catch(() => void report(null));

  return () => {
    watching = false;
    void subscription.then((watch) => watch?.remove());
  };
}
