import type { Category, GeoBounds, LatLng } from "@rtgo/shared";
import type { MapPalette } from "./palette";
import type { Viewport } from "./viewport";

/** GeoJSON's order. */
export type Coord = [lng: number, lat: number];

export const toLatLng = ([lng, lat]: Coord): LatLng => ({ lat, lng });

export interface MapShape {
  id: string;
  kind: "path" | "area";
  coords: Coord[];
  color: string;
  /** Drawn dashed: the user has not finished it. */
  draft?: boolean;
}

export interface MapCircle {
  id: string;
  center: LatLng;
  radiusM: number;
}

export type PinSymbol =
  | { kind: "place"; category: Category; small?: boolean }
  | { kind: "player"; initials: string; state: "current" | "stale" | "lost" | "paused" }
  | { kind: "vertex" };

export interface PinChip {
  text: string;
  tone: "danger" | "warning" | "neutral";
}

/** Anything that stands at one point. A pin is redrawn only when it is a new object. */
export interface MapPin {
  id: string;
  at: LatLng;
  symbol: PinSymbol;
  color: string;
  /** What a screen reader says. */
  description: string;
  label?: string;
  chips?: PinChip[];
  headingDeg?: number;
  lowBattery?: boolean;
  /** Ringed, and keeps its label however crowded the map is. */
  highlighted?: boolean;
}

/** What to draw, in plain data. Keep an array's identity while its content is the same. */
export interface Scene {
  shapes: MapShape[];
  /** Pins that stand still. Where labels collide, the earlier pin keeps its own. */
  places: MapPin[];
  /** Pins that move, drawn above the places. */
  players?: MapPin[];
  circles?: MapCircle[];
}

/** Where to look. The map moves whenever it is given a new object. */
export type Camera =
  | { bounds: GeoBounds; padding?: typeof FIT_PADDING }
  | { center: LatLng }
  | { zoomBy: number };

export interface TileSource {
  url: string;
  attribution: string | null;
}

export interface MapEvents {
  onPress(at: LatLng): void;
  onLongPress(at: LatLng): void;
  onPinPress(id: string): void;
  /** The user has started to drag or pinch the map. */
  onDrag(): void;
  /** The camera has come to rest. */
  onViewport(viewport: Viewport): void;
}

export interface MapSettings {
  palette: MapPalette;
  tiles: TileSource | null;
  /** The map's name for a screen reader. */
  label: string;
  interactive: boolean;
  /** When false, a tap on a pin counts as a tap on the map beneath. */
  pinsPressable: boolean;
}

export interface RendererProps {
  shapes: MapShape[];
  circles: MapCircle[];
  pins: MapPin[];
  camera: Camera;
  settings: MapSettings;
  events: MapEvents;
}

/** Points kept clear around fitted bounds, for the labels and the buttons over the map. */
export const FIT_PADDING = { top: 44, right: 64, bottom: 64, left: 56 };
