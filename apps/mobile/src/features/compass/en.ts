export const compass = {
  title: "Compass",
  close: "Close compass",
  here: "You are here",
  bearing: "{{degrees}}° {{point}}",
  arrowLabel: "Target at {{hour}} o’clock",
  northUpLabel: "Target at {{degrees}} degrees from north",
  noSensor: "No heading sensor",
  noSensorHint: "North is at the top of the dial.",
  locating: "Finding your position…",
  noPermission: "Allow location to use the compass.",
  oldFix: "No GPS signal. This is from your last known position.",
  points: { n: "N", ne: "NE", e: "E", se: "SE", s: "S", sw: "SW", w: "W", nw: "NW" },
} as const;
