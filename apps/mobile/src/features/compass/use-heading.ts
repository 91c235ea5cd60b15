import { type HeadingReading, type LatLng, trueHeadingDeg } from "@rtgo/shared";
import { magvar } from "magvar";
import { useEffect, useMemo, useState } from "react";
import { watchHeading } from "../../native";

/** Degrees from true north: undefined until the sensor answers, and null when there is none. */
export function useHeading({ lat, lng }: LatLng): number | null | undefined {
  const [reading, setReading] = useState<HeadingReading | null>();
  useEffect(() => watchHeading(setReading), []);
  const declinationDeg = useMemo(() => magvar(lat, lng), [lat, lng]);
  return reading && trueHeadingDeg(reading, declinationDeg);
}
