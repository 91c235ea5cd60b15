import { useIsFocused } from "@react-navigation/native";
import type { GameId, LatLng, UserId } from "@rtgo/shared";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SceneMap } from "../../map";
import { useScreenAwake, vibrate } from "../../native";
import { space } from "../../theme";
import { CompassOverlay } from "../compass";
import { useGate } from "../entitlements";
import { LiveBar } from "./LiveBar";
import { LiveButtons } from "./LiveButtons";
import { LiveSheet, type OpenSheet, type Target } from "./LiveSheet";
import { LocationBanner } from "./LocationBanner";
import { OtherPhoneBanner } from "./OtherPhoneBanner";
import { isPlaced } from "./team";
import { UnsentMarkersBanner } from "./UnsentMarkersBanner";
import { useBackgroundAsk } from "./use-background-ask";
import { useCompassAim } from "./use-compass-aim";
import { useLiveCamera } from "./use-live-camera";
import { useGameGround } from "./use-game-ground";
import { SPOT_PIN_ID, useLiveScene } from "./use-live-scene";
import { useOwnPlace } from "./use-own-place";
import { useTeam } from "./use-team";
import { WaitingBanner } from "./WaitingBanner";

interface LiveMapProps {
  gameId: GameId;
  organizerId: UserId;
  /** Before the server has admitted the player: only the battlefield, their place and the compass. */
  waiting: boolean;
}

export function LiveMap({ gameId, organizerId, waiting }: LiveMapProps) {
  const gate = useGate();
  useScreenAwake(useIsFocused());
  useBackgroundAsk();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [target, setTarget] = useState<Target>();

  const { features, ground } = useGameGround(gameId);
  const { team, now } = useTeam(waiting);
  const placed = useMemo(() => team.filter(isPlaced), [team]);
  const view = useLiveCamera(placed, ground);
  const camera = useStore(view.store, (state) => state.camera);
  const targetSpot = target && "spot" in target ? target.spot : undefined;
  const spot = sheet?.kind === "newMarker" ? sheet.at : targetSpot;
  const { scene, places } = useLiveScene(placed, features, spot);
  const selectedId = [sheet, target].find((each) => each !== undefined && "pinId" in each)?.pinId;

  // The screen renders on every frame of positions. With these kept, its buttons don't.
  const closeCompass = useCallback(() => setTarget(undefined), []);
  const chooseSpot = useCallback(
    (at: LatLng) => {
      vibrate("tap");
      if (waiting) setTarget({ spot: at });
      else setSheet({ kind: "newMarker", at });
    },
    [waiting],
  );

  const aim = useCompassAim(target, { placed, places, now }, closeCompass);
  const own = useOwnPlace(waiting || Boolean(sheet ?? aim));

  function pointCompass(at: Target) {
    setSheet(undefined);
    gate({ to: "compass", gameId }, () => setTarget(at));
  }

  return (
    <>
      {/* With large text, a banner and the compass together would leave no map. */}
      {!aim && (waiting ? <WaitingBanner /> : <UnsentMarkersBanner gameId={gameId} />)}
      <LocationBanner />
      <OtherPhoneBanner me={team.find(({ isMe }) => isMe)} />
      {/* Above the map, where no toast covers it. */}
      {aim && (
        <View style={styles.compass}>
          <CompassOverlay own={own} target={aim} onClose={closeCompass} />
        </View>
      )}
      <SceneMap
        scene={{ ...scene, selectedId }}
        camera={camera}
        onViewport={view.onViewport}
        onDrag={view.release}
        onLongPress={chooseSpot}
        onPinPress={(pinId) =>
          pinId === SPOT_PIN_ID && spot ? chooseSpot(spot) : setSheet({ kind: "pin", pinId })
        }
      >
        <LiveButtons view={view} onAddMarker={waiting ? undefined : chooseSpot} />
      </SceneMap>
      <LiveBar
        gameId={gameId}
        waiting={waiting}
        teamSize={team.length}
        compassOn={Boolean(aim)}
        onOpen={setSheet}
        onCloseCompass={closeCompass}
      />
      {sheet && (
        <LiveSheet
          {...{ sheet, gameId, organizerId, team, places, now, view }}
          from={own.fix ?? undefined}
          onOpen={setSheet}
          onPointCompass={pointCompass}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compass: { padding: space.sm },
});
