import type { TileBytes, TileSet } from "@rtgo/client";
import type { Category, GeoBounds, LatLng, MapInfo, Tile } from "@rtgo/shared";
import type { MapPalette } from "./palette";
import type { Box } from "./screen-space";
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
  /** Ringed, drawn over all others, and the first to get room for its label. */
  highlighted?: boolean;
  /** Comes next after the highlighted pins. */
  inTrouble?: boolean;
  /** A tap passes through it. */
  inert?: boolean;
}

export interface DrawnPin extends MapPin {
  /** The label's middle, in points from the pin's. Unset where there is no room for it. */
  labelAt?: { x: number; y: number };
}

/** What to draw, in plain data. Keep an array's identity while its content is the same. */
export interface Scene {
  shapes: MapShape[];
  /** Pins that stand still. Where labels collide, the earlier pin keeps its own. */
  places: MapPin[];
  /** Pins that move, drawn above the places. */
  players?: MapPin[];
  circles?: MapCircle[];
  /** This pin is highlighted too. */
  selectedId?: string;
}

/** Where to look. The map moves whenever it is given a new object. */
export type Camera = { bounds: GeoBounds; padding?: Box } | { center: LatLng } | { zoomBy: number };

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
  ground: MapInfo;
  /** When it turns true, tiles that failed are tried again. */
  isOnline: boolean;
  /** The map's name for a screen reader. */
  label: string;
  interactive: boolean;
  pinsPressable: boolean;
}

export interface RendererProps {
  shapes: MapShape[];
  circles: MapCircle[];
  pins: DrawnPin[];
  camera: Camera;
  settings: MapSettings;
  events: MapEvents;
  loadTile(set: TileSet, tile: Tile): Promise<TileBytes>;
}
