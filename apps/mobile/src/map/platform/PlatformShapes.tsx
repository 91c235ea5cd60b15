import { memo } from "react";
import { Polygon, Polyline } from "react-native-maps";
import { AREA_OPACITY, withOpacity } from "../palette";
import type { MapShape } from "../scene";

export const PlatformShapes = memo(function PlatformShapes({ shapes }: { shapes: MapShape[] }) {
  return shapes.map(({ id, kind, coords, color, draft }) => {
    const outline = {
      coordinates: coords.map(([longitude, latitude]) => ({ latitude, longitude })),
      strokeColor: color,
      lineDashPattern: draft ? [8, 6] : undefined,
    };
    return kind === "area" ? (
      <Polygon key={id} {...outline} strokeWidth={3} fillColor={withOpacity(color, AREA_OPACITY)} />
    ) : (
      <Polyline key={id} {...outline} strokeWidth={4} />
    );
  });
});
