import { hasPlatformMap } from "../native";
import { MapLibreRenderer } from "./maplibre/MapLibreRenderer";
import { PlatformRenderer } from "./platform/PlatformRenderer";

export const Renderer = hasPlatformMap() ? PlatformRenderer : MapLibreRenderer;
