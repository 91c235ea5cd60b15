"use dom";

import { type CanvasProps, MapLibreView } from "./MapLibreView";
import { worldOutlines } from "./outlines";

/** The phones' web view. It holds the outlines, since a DOM component can't load a second script. */
export default function MapLibreCanvas(props: CanvasProps) {
  return <MapLibreView {...props} loadOutlines={async () => worldOutlines()} />;
}
