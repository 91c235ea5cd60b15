"use dom";

import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from "expo/dom";
import { type Ref, startTransition, useEffect, useLayoutEffect, useRef, useState } from "react";
import { createPortal } from "react-dom";
import type { MapEvents, MapPin, MapSettings } from "../scene";
import { createMap, type DrawnMap } from "./create-map";
import { DomPin } from "./DomPin";
import { circlesToGeoJson, shapesToGeoJson } from "./geojson";
import type { ScenePatch } from "./scene-patch";

/** With more pins than this, they are painted on a canvas. */
const MOST_PIN_VIEWS = 50;

export interface CanvasHandle {
  apply(patch: ScenePatch): void;
}

interface Props extends MapEvents {
  ref: Ref<CanvasHandle>;
  dom: DOMProps;
  interactive: boolean;
  /** The map is new and empty: at the start, and after the system has reloaded the web view. */
  onBlank(): void;
}

export default function MapLibreCanvas({ ref, ...props }: Props) {
  const container = useRef<HTMLDivElement>(null);
  // The host's handlers never change, but the bridge wraps them anew on each render.
  const [host] = useState(props);
  const [map, setMap] = useState<DrawnMap>();
  const [settings, setSettings] = useState<MapSettings>();
  const [pins, setPins] = useState(new Map<string, MapPin>());

  useEffect(() => {
    if (!container.current) return undefined;
    const created = createMap(container.current, host.interactive, host);
    setMap(created);
    return created.remove;
  }, [host]);

  function apply(patch: ScenePatch) {
    if (patch.settings) {
      map?.restyle(patch.settings);
      setSettings(patch.settings);
    }
    if (patch.shapes) map?.draw("shapes", shapesToGeoJson(patch.shapes));
    if (patch.circles) map?.draw("circles", circlesToGeoJson(patch.circles));
    if (patch.camera) map?.look(patch.camera);
    if (!patch.pins) return;
    const { changed, removedIds } = patch.pins;
    // As a transition, hundreds of pins render in slices and never hold up a gesture.
    startTransition(() =>
      setPins((before) => {
        const after = new Map(before);
        for (const id of removedIds) after.delete(id);
        for (const pin of changed) after.set(pin.id, pin);
        return after;
      }),
    );
  }

  // Expo types a handle's arguments as bare JSON, which an interface is not assignable to.
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ apply }) as DOMImperativeFactory,
    [map],
  );

  useEffect(() => {
    if (map) host.onBlank();
  }, [map, host]);

  const painted = pins.size > MOST_PIN_VIEWS;
  useLayoutEffect(() => {
    if (painted && settings) map?.crowd.show([...pins.values()], settings.palette);
    else map?.crowd.hide();
  }, [map, painted, pins, settings]);

  return (
    <div ref={container} style={{ position: "absolute", inset: 0, overflow: "clip" }}>
      {map &&
        settings &&
        createPortal(
          [...pins.values()].map((pin) => (
            <DomPin
              key={pin.id}
              pin={pin}
              plane={map.plane}
              settings={settings}
              painted={painted}
              onPress={host.onPinPress}
            />
          )),
          map.plane.element,
        )}
    </div>
  );
}
