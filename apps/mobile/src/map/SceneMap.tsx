import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { space, useTheme } from "../theme";
import { createDeclutter } from "./declutter";
import { MAP_PALETTES } from "./palette";
import { Renderer } from "./renderer";
import { ScaleBar } from "./ScaleBar";
import type { Camera, MapCircle, MapEvents, MapPin, Scene } from "./scene";
import { useMapEvents } from "./use-map-events";
import { useTiles } from "./use-tiles";
import type { Viewport } from "./viewport";

interface SceneMapProps extends Partial<MapEvents> {
  scene: Scene;
  camera: Camera;
  /** Off for a picture inside a scrolling page. */
  interactive?: boolean;
  /** Buttons laid over the map. */
  children?: ReactNode;
}

const NO_PINS: MapPin[] = [];
const NO_CIRCLES: MapCircle[] = [];

/** Draws a scene, north up, with whichever renderer this build has. It fills its parent. */
export function SceneMap({
  scene,
  camera,
  interactive = true,
  children,
  ...handlers
}: SceneMapProps) {
  const { t } = useTranslation();
  const palette = MAP_PALETTES[useTheme().dark ? "dark" : "light"];
  const tiles = useTiles();
  const [viewport, setViewport] = useState<Viewport>();
  const events = useMapEvents({
    ...handlers,
    onViewport(settled) {
      setViewport(settled);
      handlers.onViewport?.(settled);
    },
  });

  const label = t("map.label");
  const pinsPressable = Boolean(handlers.onPinPress);
  const settings = useMemo(
    () => ({ palette, tiles, label, interactive, pinsPressable }),
    [palette, tiles, label, interactive, pinsPressable],
  );

  const [declutter] = useState(createDeclutter);
  const places = useMemo(
    () => (viewport ? declutter.places(scene.places, viewport) : NO_PINS),
    [declutter, scene.places, viewport],
  );
  const players = viewport && scene.players ? declutter.players(scene.players, viewport) : NO_PINS;

  return (
    <View testID="map" style={[styles.map, { backgroundColor: palette.land }]}>
      <Renderer
        shapes={scene.shapes}
        circles={scene.circles ?? NO_CIRCLES}
        pins={[...places, ...players]}
        camera={camera}
        settings={settings}
        events={events}
      />
      <View style={styles.legend}>
        {viewport && <ScaleBar viewport={viewport} palette={palette} />}
        {tiles?.attribution ? (
          <Text
            allowFontScaling={false}
            style={[styles.credit, { color: palette.ink, backgroundColor: palette.casing }]}
          >
            {tiles.attribution}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  // At the top, because Apple's and Google's logos must stay visible at the bottom.
  legend: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    gap: space.xs,
    alignItems: "flex-start",
    maxWidth: "70%",
    pointerEvents: "none",
  },
  credit: { fontSize: 10, paddingHorizontal: space.xs },
});
