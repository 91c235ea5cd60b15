import { LIMITS } from "../common/limits";

type BattlefieldLimit = "featuresPerBattlefield" | "verticesPerBattlefield";

const vertexCount = (feature: unknown) => {
  const { coords } = Object(feature);
  return Array.isArray(coords) ? coords.length : 0;
};

/** The limit that these features go past, if any. They need not be valid. */
export function exceededBattlefieldLimit(features: readonly unknown[]): BattlefieldLimit | null {
  if (features.length > LIMITS.featuresPerBattlefield) return "featuresPerBattlefield";
  const vertices = features.reduce<number>((sum, feature) => sum + vertexCount(feature), 0);
  return vertices > LIMITS.verticesPerBattlefield ? "verticesPerBattlefield" : null;
}

/** Six decimals are a hand's width, and keep the largest battlefield well under a request's limit. */
export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
