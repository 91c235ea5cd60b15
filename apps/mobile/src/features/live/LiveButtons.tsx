import type { LatLng } from "@rtgo/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Scan from "lucide-react-native/icons/scan";
import { useTranslation } from "react-i18next";
import { cameraFitting, MapButtons } from "../../map";
import { useToast } from "../../ui";
import type { PlacedTeammate } from "./team";
import type { LiveCamera } from "./use-live-camera";

interface LiveButtonsProps {
  view: LiveCamera;
  placed: PlacedTeammate[];
  everything(): LatLng[];
  onAddMarker(at: LatLng): void;
}

export function LiveButtons({ view, placed, everything, onAddMarker }: LiveButtonsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const me = placed.find(({ isMe }) => isMe);
  const followingMe = me !== undefined && view.followId === me.id;

  function toggleFollowing() {
    if (!me) toast({ message: t("live.location.unknown") });
    else if (followingMe) view.release();
    else view.follow(me.id);
  }

  // For those who can't long-press: in mittens, or with a screen reader.
  function markHere() {
    const at = me?.presence === "current" ? me.position : view.center();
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
          onPress: () => view.move(cameraFitting(everything())),
        },
      ]}
    />
  );
}
