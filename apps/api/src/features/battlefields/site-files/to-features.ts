import {
  FEATURE_DEFAULTS,
  LIMITS,
  MAX_PLACE_NAME_CHARACTERS,
  MIN_VERTICES,
  roundDegrees,
  type SiteImport,
  tidyLine,
} from "@rtgo/shared";
import type { Coord, Found, Shape } from "./shape";
import { simplifyToFit } from "./simplify";

const MAX_SKIPPED_LISTED = 500;
const UNNAMED = "Unnamed";

function fitName(name: string): string {
  const line = tidyLine(name.slice(0, 1000).toWellFormed().replaceAll("\0", ""));
  const characters = Array.from(line);
  if (characters.length <= MAX_PLACE_NAME_CHARACTERS) return line;
  return `${characters
    .slice(0, MAX_PLACE_NAME_CHARACTERS - 1)
    .join("")
    .trimEnd()}…`;
}

const isOnEarth = ([lng, lat]: Coord) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;

function check(found: Found): Found {
  if ("reason" in found) return found;
  const { name, kind, coords: given } = found;
  if (given.length === 0) return { name, reason: "no_coordinates" };
  if (!given.every(isOnEarth)) return { name, reason: "invalid_coordinates" };
  // A file repeats an area's first corner at its end.
  const isClosed = kind === "area" && String(given[0]) === String(given.at(-1));
  const coords = kind === "point" ? given.slice(0, 1) : isClosed ? given.slice(0, -1) : given;
  if (coords.length < MIN_VERTICES[kind]) return { name, reason: "too_few_points" };
  return { ...found, coords };
}

/** Makes what a file holds fit a battlefield, and lists the rest. */
export function toFeatures(found: Found[], fileName: string): SiteImport {
  const fallback = fitName(fileName.replace(/\.\w+$/, "")) || UNNAMED;
  const named = (name: string) => fitName(name) || fallback;
  const shapes: Shape[] = [];
  const skipped: SiteImport["skipped"] = [];
  for (const each of found.map(check)) {
    if ("reason" in each) skipped.push(each);
    else if (shapes.length < LIMITS.featuresPerBattlefield) shapes.push(each);
    else skipped.push({ name: each.name, reason: "too_many_features" });
  }
  return {
    features: simplifyToFit(shapes).map(({ name, kind, color, coords }) => ({
      id: crypto.randomUUID(),
      kind,
      name: named(name),
      category: FEATURE_DEFAULTS[kind].category,
      color: color?.toLowerCase() ?? FEATURE_DEFAULTS[kind].color,
      coords: coords.map(([lng, lat]) => [roundDegrees(lng), roundDegrees(lat)]),
    })),
    skipped: skipped
      .slice(0, MAX_SKIPPED_LISTED)
      .map(({ name, reason }) => ({ name: named(name), reason })),
    skippedCount: skipped.length,
  };
}
