import { destination, type LatLng } from "@rtgo/shared";

/** In metres. */
export type Offset = [east: number, north: number];

export const shifted = (from: LatLng, [east, north]: Offset): LatLng =>
  destination(destination(from, 90, east), 0, north);
