import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from "expo/dom";
import { type Ref, useEffect, useRef, useState } from "react";
import { createMap, type DrawnMap, type MapHost } from "./create-map";
import type { ScenePatch } from "./scene-patch";

export interface CanvasHandle {
  apply(patch: ScenePatch): void;
}

export interface CanvasProps extends Omit<MapHost, "loadOutlines"> {
  ref: Ref<CanvasHandle>;
  dom: DOMProps;
  /** The map is new and empty: at the start, and after the system has reloaded the web view. */
  onBlank(): void;
}

export function MapLibreView({ ref, ...props }: CanvasProps & MapHost) {
  const container = useRef<HTMLDivElement>(null);
  // The host's handlers never change, but the bridge wraps them anew on each render.
  const [host] = useState(props);
  const [map, setMap] = useState<DrawnMap>();

  useEffect(() => {
    if (!container.current) return undefined;
    const created = createMap(container.current, host);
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
