import {
  type Battlefield,
  type BattlefieldFeature,
  boundsCenter,
  boundsOf,
  type LatLng,
  type Place,
} from "@rtgo/shared";
import type { TFunction } from "i18next";
import { type MapPin, type MapShape, PIN_COLORS, toLatLng } from "../../map";

export type BattlefieldLayout = Pick<Battlefield, "centerLat" | "centerLng" | "features">;

/** Where a feature's pin stands, and where the compass points: on a path, or amid an area. */
export function featureAnchor({ kind, coords }: BattlefieldFeature): LatLng {
  const middle = (coords.length - 1) / 2;
  const around = kind === "area" ? coords : coords.slice(Math.floor(middle), Math.ceil(middle) + 1);
  const bounds = boundsOf(around.map(toLatLng));
  return bounds ? boundsCenter(bounds) : { lat: 0, lng: 0 };
}

export const featurePinId = ({ id }: BattlefieldFeature) => `feature-${id}`;

export const featurePin = (feature: BattlefieldFeature, t: TFunction): MapPin => ({
  id: featurePinId(feature),
  at: featureAnchor(feature),
  symbol: { kind: "place", category: feature.category },
  color: feature.color,
  label: feature.name,
  description: t("map.place", {
    name: feature.name,
    category: t(`map.categories.${feature.category}`),
  }),
});

export const meetingPin = ({ label, lat, lng }: Place, t: TFunction): MapPin => ({
  id: "meeting-point",
  at: { lat, lng },
  symbol: { kind: "place", category: "rally" },
  color: PIN_COLORS.green,
  label,
  description: t("games.meeting.place", { place: label }),
  highlighted: true,
});

export const featureShapes = (features: BattlefieldFeature[]): MapShape[] =>
  features.flatMap(({ id, kind, coords, color }) =>
    kind === "point" ? [] : { id, kind, coords, color },
  );

export const featurePoints = (features: BattlefieldFeature[]): LatLng[] =>
  features.flatMap(({ coords }) => coords.map(toLatLng));

/** The points that a view of the whole battlefield must hold. */
export const battlefieldExtent = ({
  centerLat,
  centerLng,
  features,
}: BattlefieldLayout): LatLng[] =>
  features.length > 0 ? featurePoints(features) : [{ lat: centerLat, lng: centerLng }];
