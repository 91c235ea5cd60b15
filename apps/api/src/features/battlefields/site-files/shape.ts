import type { FeatureKind, SkipReason } from "@rtgo/shared";

export type Coord = [lng: number, lat: number];

/** What a file holds, before it is checked. */
export interface Shape {
  name: string;
  kind: FeatureKind;
  coords: Coord[];
  color?: string;
}

export type Found = Shape | { name: string; reason: SkipReason };

/** `Number` alone would put a missing value on the equator. */
const toNumber = (text = "") => (text.trim() ? Number(text) : Number.NaN);

export const toCoord = (lng?: string, lat?: string): Coord => [toNumber(lng), toNumber(lat)];
