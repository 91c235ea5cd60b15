import type { ShownMarker } from "@rtgo/client";
import type { BattlefieldFeature, Category } from "@rtgo/shared";
import type { TFunction } from "i18next";
import { CATEGORY_STYLE, type MapPin } from "../../map";
import { featurePin } from "../battlefields";

/** A marker or a battlefield feature, as the live map shows it. */
export interface Place {
  pin: MapPin;
  name: string;
  category: Category;
  marker?: ShownMarker;
}

export const featurePlace = (feature: BattlefieldFeature, t: TFunction): Place => ({
  pin: featurePin(feature, t),
  name: feature.name,
  category: feature.category,
});

export function markerPlace(marker: ShownMarker, t: TFunction): Place {
  const { key, name, category, lat, lng, waiting } = marker;
  const description = t("map.place", { name, category: t(`map.categories.${category}`) });
  const pin: MapPin = {
    id: `marker-${key}`,
    at: { lat, lng },
    symbol: { kind: "place", category },
    color: CATEGORY_STYLE[category].color,
    label: name,
    chips: waiting ? [{ text: t("common.waitingToSend"), tone: "neutral" }] : undefined,
    description: waiting ? `${description}, ${t("common.waitingToSend")}` : description,
  };
  return { pin, name, category, marker };
}
