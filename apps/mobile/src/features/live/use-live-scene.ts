import type { BattlefieldFeature, LatLng } from "@rtgo/shared";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "../../client-context";
import { type MapCircle, type MapPin, onceEach, PIN_COLORS, type Scene } from "../../map";
import { featureShapes } from "../battlefields";
import { featurePlace, markerPlace } from "./places";
import { playerPin } from "./player-pin";
import type { PlacedTeammate } from "./team";

/** Maps a list, and reuses the result for each item that is the same object as before. */
function useEach<Item extends object, Result>(
  items: readonly Item[],
  build: (item: Item, t: TFunction) => Result,
): Result[] {
  const { t } = useTranslation();
  const resultOf = useMemo(() => onceEach((item: Item) => build(item, t)), [build, t]);
  return useMemo(() => items.map(resultOf), [items, resultOf]);
}

const impreciseOf = (placed: PlacedTeammate[]) => placed.filter(({ imprecise }) => imprecise);

const accuracyCircle = ({ id, position: { lat, lng, accuracyM } }: PlacedTeammate): MapCircle => ({
  id,
  center: { lat, lng },
  radiusM: accuracyM,
});

export const SPOT_PIN_ID = "spot";

/** `spot` is a bare point that the user has chosen, for a new marker or for the compass. */
export function useLiveScene(
  placed: PlacedTeammate[],
  features: BattlefieldFeature[],
  spot: LatLng | undefined,
) {
  const { t } = useTranslation();
  const markers = useEach(useStore(useAccount().live.markers), markerPlace);
  const landmarks = useEach(features, featurePlace);
  // The newest marker first, since earlier pins keep their labels.
  const places = useMemo(() => [...markers].reverse().concat(landmarks), [markers, landmarks]);

  const scene: Scene = {
    shapes: useMemo(() => featureShapes(features), [features]),
    places: useMemo(() => {
      const pins = places.map(({ pin }) => pin);
      if (!spot) return pins;
      const description = t("live.spot");
      const spotPin: MapPin = {
        id: SPOT_PIN_ID,
        at: spot,
        symbol: { kind: "vertex" },
        color: PIN_COLORS.red,
        highlighted: true,
        description,
      };
      return [spotPin, ...pins];
    }, [places, spot, t]),
    players: useEach(placed, playerPin),
    circles: useEach(useShallow(impreciseOf)(placed), accuracyCircle),
  };
  return { scene, places };
}
