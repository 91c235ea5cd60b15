import type { Camera, MapCircle, DrawnPin, MapSettings, MapShape, RendererProps } from "../scene";

export type Drawing = Omit<RendererProps, "events" | "loadTile">;

/** Only what has changed. In a web view, props would all cross the bridge on every render. */
export interface ScenePatch {
  settings?: MapSettings;
  shapes?: MapShape[];
  circles?: MapCircle[];
  camera?: Camera;
  pins?: { changed: DrawnPin[]; removedIds: string[] };
}

function diffPins(before: DrawnPin[], after: DrawnPin[]): ScenePatch["pins"] {
  const drawn = new Set(before);
  const keptIds = new Set(after.map((pin) => pin.id));
  const changed = after.filter((pin) => !drawn.has(pin));
  const removedIds = before.map((pin) => pin.id).filter((id) => !keptIds.has(id));
  return changed.length + removedIds.length > 0 ? { changed, removedIds } : undefined;
}

export function patchBetween(before: Drawing | undefined, after: Drawing): ScenePatch {
  const ifNew = <Part extends keyof Drawing>(part: Part) =>
    before?.[part] === after[part] ? undefined : after[part];
  return {
    settings: ifNew("settings"),
    shapes: ifNew("shapes"),
    circles: ifNew("circles"),
    camera: ifNew("camera"),
    pins: diffPins(before?.pins ?? [], after.pins),
  };
}
