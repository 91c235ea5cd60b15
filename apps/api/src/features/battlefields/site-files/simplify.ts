import { EARTH_RADIUS_M, LIMITS, MIN_VERTICES, toRadians } from "@rtgo/shared";
import simplify from "simplify-js";
import type { Coord, Shape } from "./shape";

/** Leaves room to draw on after the import. */
const MAX_VERTICES = LIMITS.verticesPerBattlefield * 0.75;
const FIRST_TOLERANCE_M = 0.5;
/** The algorithm recurses, and is quadratic on a zigzag, so it gets a long line in pieces. */
const PIECE_VERTICES = 500;
const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

function simplifyLine(coords: Coord[], toleranceM: number): Coord[] {
  const kept = coords.slice(0, 1);
  for (let start = 0; start < coords.length - 1; start += PIECE_VERTICES) {
    const piece = coords.slice(start, start + PIECE_VERTICES + 1);
    const narrowing = Math.cos(toRadians(piece[0]?.[1] ?? 0));
    const points = piece.map((coord) => ({ x: coord[0] * narrowing, y: coord[1], coord }));
    const simplified = simplify(points, toleranceM / METRES_PER_DEGREE) as typeof points;
    kept.push(...simplified.slice(1).map(({ coord }) => coord));
  }
  return kept;
}

function simplifyShape(shape: Shape, toleranceM: number): Shape {
  const coords = simplifyLine(shape.coords, toleranceM);
  if (coords.length >= MIN_VERTICES[shape.kind]) return { ...shape, coords };
  // An area smaller than the tolerance keeps three of its corners.
  const corners = [0, 1, 2].map((third) => Math.floor((third * shape.coords.length) / 3));
  return { ...shape, coords: shape.coords.filter((_, index) => corners.includes(index)) };
}

/** Drops the corners that matter least, and none if they all fit. */
export function simplifyToFit(shapes: Shape[], toleranceM = FIRST_TOLERANCE_M): Shape[] {
  if (shapes.reduce((sum, { coords }) => sum + coords.length, 0) <= MAX_VERTICES) return shapes;
  const simpler = shapes.map((shape) => simplifyShape(shape, toleranceM));
  return simplifyToFit(simpler, toleranceM * 2);
}
