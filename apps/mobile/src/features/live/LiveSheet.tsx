import { useNavigation } from "@react-navigation/native";
import type { GameId, LatLng, UserId } from "@rtgo/shared";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useGate } from "../entitlements";
import { PlaceSheet } from "../places";
import { NewMarkerSheet } from "./NewMarkerSheet";
import { PlaceDetailSheet } from "./PlaceDetailSheet";
import type { Place } from "./places";
import { playerPinId } from "./player-pin";
import { PlayerSheet } from "./PlayerSheet";
import { TargetSheet } from "./TargetSheet";
import type { Teammate } from "./team";
import { TeamSheet } from "./TeamSheet";
import type { LiveCamera } from "./live-camera";

export type OpenSheet =
  | { kind: "team" }
  | { kind: "targets" }
  | { kind: "search"; goal: "marker" | "compass" }
  | { kind: "pin"; pinId: string }
  | { kind: "newMarker"; at: LatLng };

/** A pin, so that the compass follows a player who moves, or a bare spot. */
export type Target = { pinId: string } | { spot: LatLng };

interface LiveSheetProps {
  sheet: OpenSheet;
  gameId: GameId;
  organizerId: UserId;
  team: Teammate[];
  places: Place[];
  now: number;
  from: LatLng | undefined;
  view: LiveCamera;
  onOpen(sheet: OpenSheet | undefined): void;
  onPointCompass(target: Target): void;
}

/** The one sheet that is open over the live map. A pin's sheet goes when its pin does. */
export function LiveSheet(props: LiveSheetProps) {
  const { sheet, gameId, organizerId, team, places, now, view, onOpen, onPointCompass } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  const openPlayer = useCallback(
    (picked: Teammate) => onOpen({ kind: "pin", pinId: playerPinId(picked) }),
    [onOpen],
  );
  const common = {
    from: props.from,
    onClose: () => onOpen(undefined),
  };

  if (sheet.kind === "search") {
    const pick = ({ lat, lng }: LatLng) => {
      if (sheet.goal === "compass") return onPointCompass({ spot: { lat, lng } });
      view.move({ center: { lat, lng } });
      onOpen({ kind: "newMarker", at: { lat, lng } });
    };
    const title = t(sheet.goal === "compass" ? "live.chooseTarget" : "live.marker.newTitle");
    return (
      <PlaceSheet open title={title} onClose={common.onClose} onPick={pick} onPickPoint={pick} />
    );
  }
  if (sheet.kind === "newMarker") {
    return (
      <NewMarkerSheet
        {...common}
        at={sheet.at}
        onPointCompass={() => onPointCompass({ spot: sheet.at })}
        onEnterCoordinates={() => onOpen({ kind: "search", goal: "marker" })}
      />
    );
  }
  if (sheet.kind === "team") {
    return <TeamSheet {...common} team={team} onPick={openPlayer} />;
  }
  if (sheet.kind === "targets") {
    return (
      <TargetSheet
        {...common}
        team={team}
        places={places}
        onPick={(pinId) => onPointCompass({ pinId })}
        onEnterCoordinates={() => onOpen({ kind: "search", goal: "compass" })}
      />
    );
  }

  const { pinId } = sheet;
  const aboutPin = { ...common, organizerId, onPointCompass: () => onPointCompass({ pinId }) };
  const place = places.find(({ pin }) => pin.id === pinId);
  if (place) return <PlaceDetailSheet {...aboutPin} place={place} team={team} />;
  const teammate = team.find((each) => playerPinId(each) === pinId);
  if (!teammate) return null;
  return (
    <PlayerSheet
      {...aboutPin}
      teammate={teammate}
      now={now}
      onFollow={() => {
        common.onClose();
        view.follow(teammate.id);
      }}
      onMessage={() => {
        common.onClose();
        gate({ to: "chat", gameId }, () =>
          navigation.navigate("Chat", { gameId, withUserId: teammate.id }),
        );
      }}
    />
  );
}
