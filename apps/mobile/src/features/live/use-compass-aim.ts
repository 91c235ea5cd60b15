import type { TFunction } from "i18next";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { formatDistance, formatRelative } from "../../format";
import { useToast } from "../../ui";
import type { CompassTarget } from "../compass";
import type { Target } from "./LiveSheet";
import type { Place } from "./places";
import { playerPinId } from "./player-pin";
import type { PlacedTeammate } from "./team";

interface Pointable {
  placed: PlacedTeammate[];
  places: Place[];
  now: number;
}

/** Why a player may not be where their pin is. */
function warningAbout(teammate: PlacedTeammate, now: number, t: TFunction) {
  const { presence, imprecise, position } = teammate;
  const age = formatRelative(Math.min(position.recordedAt, now - 1), now);
  const distance = formatDistance(position.accuracyM);
  const warnings = [
    presence !== "current" && t("live.aim.old", { state: t(`live.player.${presence}`), age }),
    imprecise && t("live.aim.imprecise", { distance }),
  ];
  return warnings.filter(Boolean).join(" ");
}

function aimAt(target: Target, { placed, places, now }: Pointable, t: TFunction) {
  if ("spot" in target) return { ...target.spot, name: t("live.spot") };
  const place = places.find(({ pin }) => pin.id === target.pinId);
  if (place) return { ...place.pin.at, name: place.name };
  const teammate = placed.find((each) => playerPinId(each) === target.pinId);
  if (!teammate) return undefined;
  const { lat, lng } = teammate.position;
  return { lat, lng, name: teammate.player.displayName, warning: warningAbout(teammate, now, t) };
}

/** What the compass points at. If that leaves the map, it says so and calls `onGone`. */
export function useCompassAim(
  target: Target | undefined,
  pointable: Pointable,
  onGone: () => void,
): CompassTarget | undefined {
  const { t } = useTranslation();
  const toast = useToast();
  const aim = target && aimAt(target, pointable, t);
  const gone = Boolean(target) && !aim;
  const close = useEffectEvent(() => {
    toast({ message: t("live.aim.gone") });
    onGone();
  });
  useEffect(() => {
    if (gone) close();
  }, [gone]);
  return aim;
}
