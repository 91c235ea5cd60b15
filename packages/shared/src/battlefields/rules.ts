import { LIMITS } from "../common/limits";
import type { BattlefieldFeature } from "./contract";

export type BattlefieldLimit = "featuresPerBattlefield" | "verticesPerBattlefield";

/** The limit that these features go past, if any. */
export function exceededBattlefieldLimit(
  features: readonly Pick<BattlefieldFeature, "coords">[],
): BattlefieldLimit | null {
  if (features.length > LIMITS.featuresPerBattlefield) return "featuresPerBattlefield";
  const vertices = features.reduce((sum, { coords }) => sum + coords.length, 0);
  return vertices > LIMITS.verticesPerBattlefield ? "verticesPerBattlefield" : null;
}
