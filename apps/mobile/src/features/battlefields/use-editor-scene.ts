import { type BattlefieldFeature, MIN_VERTICES } from "@rtgo/shared";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type MapPin, type MapShape, type Scene, toLatLng } from "../../map";
import { featurePin, featureShapes } from "./battlefield-scene";
import type { Move } from "./use-moving";

/** More pins than this would hide their line. */
const MAX_CORNER_PINS = 200;

function draftShapes({ id, kind, coords, color }: BattlefieldFeature): MapShape[] {
  if (coords.length < MIN_VERTICES.path) return [];
  const isArea = kind === "area" && coords.length >= MIN_VERTICES.area;
  return [{ id, kind: isArea ? "area" : "path", coords, color, draft: true }];
}

const cornerPins = ({ coords, color }: BattlefieldFeature, t: TFunction) =>
  coords.map((coord, index): MapPin => ({
    id: `vertex-${index}`,
    at: toLatLng(coord),
    symbol: { kind: "vertex" },
    color,
    description: t("battlefields.vertex", { number: index + 1 }),
  }));

/** Every corner, until one is picked. */
function movePins({ feature, corner }: Move, t: TFunction): MapPin[] {
  if (feature.kind === "point") return [];
  if (corner !== undefined) return cornerPins(feature, t).slice(corner, corner + 1);
  return feature.coords.length <= MAX_CORNER_PINS ? cornerPins(feature, t) : [];
}

export function useEditorScene(
  features: BattlefieldFeature[],
  draft: BattlefieldFeature | null,
  move: Move | undefined,
): Scene {
  const { t } = useTranslation();
  const pins = useMemo(() => features.map((feature) => featurePin(feature, t)), [features, t]);
  return useMemo(() => {
    const shapes = featureShapes(features);
    if (move) return { shapes, places: [...pins, ...movePins(move, t)] };
    if (!draft) return { shapes, places: pins };
    return {
      shapes: [...shapes, ...draftShapes(draft)],
      places: [...pins, ...cornerPins(draft, t)],
    };
  }, [features, pins, draft, move, t]);
}
