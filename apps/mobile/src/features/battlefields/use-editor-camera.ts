import type { LatLng } from "@rtgo/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../client-context";
import { cameraAround, cameraFitting } from "../../map";
import { useToast } from "../../ui";
import { battlefieldExtent, type BattlefieldLayout } from "./battlefield-scene";

const FIELD_RADIUS_M = 300;

/** Opens on the battlefield, or for a new one on the home area, or else on the world. */
export function useEditorCamera(layout: BattlefieldLayout | undefined) {
  const { t } = useTranslation();
  const toast = useToast();
  const { user, device } = useAccount();
  const [camera, setCamera] = useState(() => {
    if (layout) return cameraFitting(battlefieldExtent(layout));
    const { homeLat: lat, homeLng: lng } = user.getState();
    return lat == null || lng == null
      ? cameraFitting([])
      : cameraAround({ lat, lng }, FIELD_RADIUS_M);
  });
  const goTo = (place: LatLng) => setCamera(cameraAround(place, FIELD_RADIUS_M));

  async function goToMyLocation() {
    const { foreground } = await device.location.askForeground();
    const fix = foreground === "granted" ? await device.location.current() : null;
    if (fix) goTo(fix);
    else toast({ message: t("battlefields.noLocation") });
  }

  return { camera, setCamera, goTo, goToMyLocation };
}
