import "maplibre-gl/dist/maplibre-gl.css";
import { boundsWidthDeg } from "@rtgo/shared";
import type { FeatureCollection } from "geojson";
import {
  type CenterZoomBearing,
  type GeoJSONSource,
  LngLat,
  type LngLatLike,
  Map as MapLibre,
  setWorkerUrl,
} from "maplibre-gl/dist/maplibre-gl-csp";
import workerSource from "maplibre-gl/dist/maplibre-gl-csp-worker";
import { type Camera, FIT_PADDING, type MapEvents, type MapSettings } from "../scene";
import { moveDurationMs, type Viewport } from "../viewport";
import { createCrowdCanvas } from "./crowd-canvas";
import { listenToGestures } from "./gestures";
import { metreGrid } from "./grid";
import { worldOutlines } from "./outlines";
import { createPinPlane } from "./pin-plane";
import { mapStyle, OUTLINES_MAX_ZOOM, type SourceName } from "./style";

const WORLD_WIDTH_AT_ZOOM_0 = 512;

// From a blob, because a page that is loaded from file:// may not start a worker from a file.
setWorkerUrl(URL.createObjectURL(new Blob([workerSource], { type: "text/javascript" })));

export function createMap(container: HTMLElement, interactive: boolean, events: MapEvents) {
  const map = new MapLibre({
    container,
    interactive,
    attributionControl: false,
    maxZoom: 20,
    maxPitch: 0,
    dragRotate: false,
    // Two quick taps are two vertices.
    doubleClickZoom: false,
    clickTolerance: 6,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  listenToGestures(map, events);

  let size = { width: container.clientWidth, height: container.clientHeight };
  function viewportAt(center: LngLatLike, zoom: number): Viewport {
    const { lat, lng } = LngLat.convert(center).wrap();
    return { ...size, center: { lat, lng }, worldWidth: WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom };
  }
  const viewport = () => viewportAt(map.getCenter(), map.getZoom());
  const crowd = createCrowdCanvas(map.getCanvasContainer(), viewport);
  const plane = createPinPlane(map.getCanvasContainer(), viewport(), crowd.isShown);

  // A new style starts with empty sources, so the data is kept to fill them again.
  const drawn = new Map<SourceName, FeatureCollection>();
  function draw(name: SourceName, data: FeatureCollection) {
    drawn.set(name, data);
    const source = map.getSource<GeoJSONSource>(name);
    if (!source) return;
    source.setData(data);
    // Even an empty layer costs a pass over the screen on every frame.
    const visibility = data.features.length > 0 ? "visible" : "none";
    for (const id of map.getLayersOrder())
      if (map.getLayer(id)?.source === name) map.setLayoutProperty(id, "visibility", visibility);
  }
  map.on("style.load", () => drawn.forEach((data, name) => draw(name, data)));

  let hasLooked = false;
  let isChangingCourse = false;
  let styledWith: MapSettings | undefined;
  map.on("resize", () => {
    // A screen that is covered by another has no size.
    if (container.clientWidth > 0)
      size = { width: container.clientWidth, height: container.clientHeight };
    crowd.paint();
  });
  // A crowd's buttons can't be seen, so they wait until the map has come to rest.
  map.on("move", () => (crowd.isShown() ? crowd.paint() : plane.follow(viewport())));
  map.on("moveend", () => {
    plane.follow(viewport());
    if (!hasLooked || isChangingCourse) return;
    if (map.getZoom() < OUTLINES_MAX_ZOOM && !drawn.has("outlines"))
      draw("outlines", worldOutlines());
    draw("grid", metreGrid(viewport()));
    events.onViewport(viewport());
  });

  function aimOf(camera: Camera): CenterZoomBearing | undefined {
    if ("center" in camera) return camera;
    if ("zoomBy" in camera) return { zoom: map.getZoom() + camera.zoomBy };
    const { bounds, padding = FIT_PADDING } = camera;
    const { west, south, north } = bounds;
    return map.cameraForBounds([west, south, west + boundsWidthDeg(bounds), north], { padding });
  }

  return {
    plane,
    crowd,
    draw,
    restyle(settings: MapSettings) {
      const { palette, tiles, label } = settings;
      map.getCanvas().setAttribute("aria-label", label);
      if (styledWith?.palette.dark === palette.dark && styledWith.tiles?.url === tiles?.url) return;
      styledWith = settings;
      container.style.backgroundColor = palette.land;
      map.setStyle(mapStyle(palette, tiles), { diff: false });
    },
    look(camera: Camera) {
      // A move that is cut short also ends in "moveend", but the map has not come to rest there.
      isChangingCourse = true;
      map.stop();
      isChangingCourse = false;
      const { center = map.getCenter(), zoom = map.getZoom() } = aimOf(camera) ?? {};
      const duration = hasLooked ? moveDurationMs(viewport(), viewportAt(center, zoom)) : 0;
      hasLooked = true;
      map.easeTo({ center, zoom, duration });
    },
    remove: () => map.remove(),
  };
}

export type DrawnMap = ReturnType<typeof createMap>;
