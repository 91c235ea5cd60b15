import { hasPlatformMap } from "../native";
import { MapLibreRenderer } from "./maplibre/MapLibreRenderer";
import { PlatformRenderer } from "./platform/PlatformRenderer";
import type { RendererProps } from "./scene";

/** Apple's and Google's maps can't draw the server's map file. */
export function Renderer(props: RendererProps) {
  const isPlatform = hasPlatformMap() && !props.settings.ground.file;
  return isPlatform ? <PlatformRenderer {...props} /> : <MapLibreRenderer {...props} />;
}
