import { useEffect, useMemo, useRef, useState } from "react";
import { cameraAround } from "../camera";
import type { RendererProps } from "../scene";
import { metresPerPoint, type Viewport } from "../viewport";
import { Canvas } from "./Canvas";
import type { CanvasHandle } from "./MapLibreView";
import { type Drawing, patchBetween } from "./scene-patch";

const WEB_VIEW = { style: { flex: 1 }, scrollEnabled: false };

const cameraBackTo = (viewport: Viewport) =>
  cameraAround(viewport.center, (metresPerPoint(viewport) * viewport.width) / 3);

/** MapLibre: in the page on the web, and in a web view on a phone. */
export function MapLibreRenderer({ events, loadTile, ...drawing }: RendererProps) {
  const canvas = useRef<CanvasHandle>(null);
  const lastViewport = useRef<Viewport>(undefined);
  // Counts the blank maps that the canvas has made. Each needs the whole scene.
  const [generation, setGeneration] = useState(0);
  const sent = useRef<{ generation: number; drawing: Drawing }>(undefined);

  useEffect(() => {
    if (generation === 0) return;
    const before = sent.current?.generation === generation ? sent.current.drawing : undefined;
    const patch = patchBetween(before, drawing);
    if (!before && lastViewport.current) patch.camera = cameraBackTo(lastViewport.current);
    sent.current = { generation, drawing };
    if (Object.values(patch).some(Boolean)) canvas.current?.apply(patch);
  });

  const { interactive } = drawing.settings;
  return useMemo(
    () => (
      <Canvas
        ref={canvas}
        dom={WEB_VIEW}
        interactive={interactive}
        loadTile={loadTile}
        {...events}
        onViewport={(viewport) => {
          lastViewport.current = viewport;
          events.onViewport(viewport);
        }}
        onBlank={() => setGeneration((last) => last + 1)}
      />
    ),
    [events, loadTile, interactive],
  );
}
