import { type BattlefieldFeature, distanceM, type LatLng } from "@rtgo/shared";
import { useMemo, useState } from "react";
import { toLatLng } from "../../map";
import { toVertex } from "./use-drawing";

/** The feature whose corners are being moved, and the corner that the next tap puts down. */
export interface Move {
  feature: BattlefieldFeature;
  corner?: number;
}

function nearestCorner({ coords }: BattlefieldFeature, at: LatLng): number {
  const distances = coords.map((coord) => distanceM(toLatLng(coord), at));
  return distances.indexOf(distances.reduce((a, b) => Math.min(a, b)));
}

/** Moves by two taps, one to pick a corner and one to put it down, since a drag is hard in gloves. */
export function useMoving(
  features: BattlefieldFeature[],
  onChange: (feature: BattlefieldFeature) => void,
) {
  const [state, setState] = useState<{ id: string; corner?: number; past: BattlefieldFeature[] }>();
  const feature = features.find(({ id }) => id === state?.id);
  const corner = feature?.kind === "point" ? 0 : state?.corner;
  const move = useMemo<Move | undefined>(() => feature && { feature, corner }, [feature, corner]);
  const past = state?.past ?? [];

  return {
    move,
    canUndo: past.length > 0,
    start: ({ id }: BattlefieldFeature) => setState({ id, past: [] }),
    stop: () => setState(undefined),
    tap(at: LatLng) {
      if (!feature) return;
      const { id, coords } = feature;
      if (corner === undefined) return setState({ id, past, corner: nearestCorner(feature, at) });
      onChange({ ...feature, coords: coords.map((old, i) => (i === corner ? toVertex(at) : old)) });
      setState({ id, past: [...past, feature] });
    },
    undo() {
      const before = past.at(-1);
      if (!before) return;
      onChange(before);
      setState({ id: before.id, past: past.slice(0, -1) });
    },
  };
}

export type Moving = ReturnType<typeof useMoving>;
