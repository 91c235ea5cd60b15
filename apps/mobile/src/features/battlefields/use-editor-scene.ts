import { type BattlefieldFeature, MIN_VERTICES } from "@rtgo/shared";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type MapPin, type MapShape, type Scene, toLatLng } from "../../map";
import { featurePin, featureShapes } from "./battlefield-scene";

function draftShapes({ id, kind, coords, color }: BattlefieldFeature): MapShape[] {
  if (coords.length < MIN_VERTICES.path) return [];
  const isArea = kind === "area" && coords.length >= MIN_VERTICES.area;
  return [{ id, kind: isArea ? "area" : "path", coords, color, draft: true }];
}

export function useEditorScene(
  features: BattlefieldFeature[],
  draft: BattlefieldFeature | null,
): Scene {
  const { t } = useTranslation();
  const pins = useMemo(() => features.map((feature) => featurePin(feature, t)), [features, t]);
  return useMemo(() => {
    if (!draft) return { shapes: featureShapes(features), places: pins };
    const vertices = draft.coords.map((coord, index): MapPin => ({
      id: `vertex-${index}`,
      at: toLatLng(coord),
      symbol: { kind: "vertex" },
      color: draft.color,
      description: t("battlefields.vertex", { number: index + 1 }),
    }));
    return {
      shapes: [...featureShapes(features), ...draftShapes(draft)],
      places: [...pins, ...vertices],
    };
  }, [features, pins, draft, t]);
}
