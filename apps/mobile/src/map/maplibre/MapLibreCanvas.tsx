"use dom";

import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from "expo/dom";
import { type Ref, useEffect, useRef, useState } from "react";
import type { MapEvents } from "../scene";
import { createMap, type DrawnMap } from "./create-map";
import type { ScenePatch } from "./scene-patch";
import type { TileLoader } from "./tiles";

export interface CanvasHandle {
  apply(patch: ScenePatch): void;
}

export interface CanvasProps extends MapEvents {
  ref: Ref<CanvasHandle>;
  dom: DOMProps;
  interactive: boolean;
  loadTile: TileLoader;
  /** The map is new and empty: at the start, and after the system has reloaded the web view. */
  onBlank(): void;
}

export default function MapLibreCanvas({ ref, ...props }: CanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  // The host's handlers never change, but the bridge wraps them anew on each render.
  const [host] = useState(props);
  const [map, setMap] = useState<DrawnMap>();

  useEffect(() => {
    if (!container.current) return undefined;
    const created = createMap(container.current, host.interactive, host, host.loadTile);
    setMap(created);
    return created.remove;
  }, [host]);

  // Expo types a handle's arguments as bare JSON, which an interface is not assignable to.
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ apply: (patch: ScenePatch) => map?.apply(patch) }) as DOMImperativeFactory,
    [map],
  );

  useEffect(() => {
    if (map) host.onBlank();
  }, [map, host]);

  return <div ref={container} style={{ position: "absolute", inset: 0, overflow: "clip" }} />;
}
