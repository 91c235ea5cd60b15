import { type LatLng, playerStatus } from "@rtgo/shared";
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
  onAddMarker(at: LatLng): void;
}

export const LiveButtons = memo(function LiveButtons({ view, onAddMarker }: LiveButtonsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { live, userId, clock } = useAccount();
  const followingMe = useStore(view.store, ({ followId }) => followId === userId);
  const ownPosition = () => live.positions.getState()[userId];

  function toggleFollowing() {
    if (!ownPosition()) toast({ message: t("live.location.unknown") });
    else if (followingMe) view.release();
    else view.follow(userId);
  }

  // For those who can't long-press: in mittens, or with a screen reader.
  function markHere() {
    const own = ownPosition();
    const at = own && playerStatus(own, clock.now()).presence === "current" ? own : view.center();
    if (at) onAddMarker({ lat: at.lat, lng: at.lng });
  }

  return (
    <MapButtons
      onCamera={view.move}
      actions={[
        { icon: MapPinPlus, label: t("live.marker.add"), onPress: markHere },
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
