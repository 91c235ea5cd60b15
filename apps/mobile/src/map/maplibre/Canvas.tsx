import { fromByteArray } from "base64-js";
import MapLibreCanvas from "./MapLibreCanvas";
import type { CanvasProps } from "./MapLibreView";

/** MapLibre in a web view. Only JSON can cross into it. */
export function Canvas({ loadTile, ...props }: CanvasProps) {
  return (
    <MapLibreCanvas
      {...props}
      loadTile={async (set, tile) => {
        const bytes = await loadTile(set, tile);
        return typeof bytes === "string" ? bytes : fromByteArray(bytes);
      }}
    />
  );
}
