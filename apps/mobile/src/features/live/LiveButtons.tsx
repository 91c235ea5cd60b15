import { type LatLng, SECOND } from "@rtgo/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Scan from "lucide-react-native/icons/scan";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";
import { MapButtons } from "../../map";
import { useToast } from "../../ui";
import type { LiveCamera } from "./live-camera";

interface LiveButtonsProps {
  view: LiveCamera;
  onAddMarker?(at: LatLng): void;
}

const SLOW_FIX_MS = SECOND;

export const LiveButtons = memo(function LiveButtons({ view, onAddMarker }: LiveButtonsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { live, userId, clock, report } = useAccount();
  const followingMe = useStore(view.store, ({ followId }) => followId === userId);

  /** Acts on the phone's place, or says why there is none. */
  async function withOwnPlace(act: (at: LatLng) => void) {
    const stopWaiting = clock.after(SLOW_FIX_MS, () => toast({ message: t("compass.locating") }));
    const fix = await live.ownPlace.locate().finally(stopWaiting);
    const { denied } = live.ownPlace.store.getState();
    if (fix) act({ lat: fix.lat, lng: fix.lng });
    else toast({ message: t(denied ? "live.location.needed" : "live.location.unknown") });
  }

  const hasMovingPin = () =>
    live.store.getState().phase === "waiting"
      ? live.ownPlace.store.getState().fix
      : live.sharing.getState().on && live.positions.getState()[userId];

  function toggleFollowing() {
    if (followingMe) view.release();
    else if (hasMovingPin()) view.follow(userId);
    else withOwnPlace((center) => view.move({ center })).catch(report);
  }

  // For those who can't long-press: in mittens, or with a screen reader.
  const markHere = onAddMarker && {
    icon: MapPinPlus,
    label: t("live.marker.add"),
    onPress: () => withOwnPlace(onAddMarker).catch(report),
  };

  return (
    <MapButtons
      onCamera={view.move}
      actions={[
        ...(markHere ? [markHere] : []),
        {
          icon: LocateFixed,
          label: t("live.followMe"),
          active: followingMe,
          onPress: toggleFollowing,
        },
        {
          icon: Scan,
          label: t("live.showEveryone"),
          onPress: () => view.showAll([...live.markers.getState()]),
        },
      ]}
    />
  );
});
