import { distanceM, type LatLng } from "@rtgo/shared";
import type { TFunction } from "i18next";
import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";
import { formatDistance } from "../../format";
import { Button } from "../../ui";

export interface LiveSheetBase {
  /** The user's own position, when it is known. */
  from: LatLng | undefined;
  onClose(): void;
}

/** "120 m away", or nothing when either end is unknown. */
export const awayText = (from: LatLng | undefined, to: LatLng | undefined, t: TFunction) =>
  from && to && t("live.away", { distance: formatDistance(distanceM(from, to)) });

export const joinFacts = (...facts: (string | false | undefined)[]) =>
  facts.filter(Boolean).join(" · ");

export function PointCompassButton(props: { variant?: "secondary"; onPress(): void }) {
  const { t } = useTranslation();
  return <Button {...props} icon={Compass} size="large" label={t("live.pointCompass")} />;
}
