import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, type Region, UrlTile } from "react-native-maps";
import { CIRCLE_OPACITY, withOpacity } from "../palette";
import type { RendererProps } from "../scene";
import { moveDurationMs, type Size } from "../viewport";
import { PlatformPin } from "./PlatformPin";
import { PlatformShapes } from "./PlatformShapes";
import { fromCoordinate, regionFor, toCoordinate, viewportOf } from "./region";

const WORLD: Region = { latitude: 0, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };

/** Apple's map on iOS, and Google's on Android. */
export function PlatformRenderer({
  shapes,
  circles,
  pins,
  camera,
  settings,
  events,
}: RendererProps) {
  const { palette, interactive } = settings;
  const { tileUrl } = settings.ground;
  const map = useRef<MapView>(null);
  const region = useRef(WORLD);
  const size = useRef<Size>({ width: 0, height: 0 });
  const [ready, setReady] = useState(false);
  const [laidOut, setLaidOut] = useState(false);

  useEffect(() => {
    if (!ready || !laidOut) return;
    const from = region.current;
    const to = (region.current = regionFor(camera, from, size.current));
    const duration = moveDurationMs(viewportOf(from, size.current), viewportOf(to, size.current));
    map.current?.animateToRegion(to, from === WORLD ? 0 : duration);
  }, [camera, ready, laidOut]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={settings.label}
      userInterfaceStyle={palette.dark ? "dark" : "light"}
      // iOS has no "none": there the tiles replace the map instead.
      mapType={tileUrl && Platform.OS === "android" ? "none" : "standard"}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent: { layout } }) => {
        size.current = { width: layout.width, height: layout.height };
        setLaidOut(true);
      }}
      onRegionChangeComplete={(settled) => {
        if (region.current === WORLD) return;
        region.current = settled;
        events.onViewport(viewportOf(settled, size.current));
      }}
      onPanDrag={events.onDrag}
      // Apple's map has no event of its own for a pinch.
      onTouchMove={({ nativeEvent }) => nativeEvent.touches.length > 1 && events.onDrag()}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press")
          events.onPress(fromCoordinate(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => events.onLongPress(fromCoordinate(nativeEvent.coordinate))}
    >
      {tileUrl && (
        <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent maximumNativeZ={19} zIndex={-1} />
      )}
      <PlatformShapes shapes={shapes} />
      {circles.map(({ id, center, radiusM }) => (
        <Circle
          key={id}
          center={toCoordinate(center)}
          radius={radiusM}
          strokeColor={palette.accuracy}
          fillColor={withOpacity(palette.accuracy, CIRCLE_OPACITY)}
        />
      ))}
      {pins.map((pin) => (
        <PlatformPin key={pin.id} pin={pin} palette={palette} onPress={events.onPress} />
      ))}
    </MapView>
  );
}
