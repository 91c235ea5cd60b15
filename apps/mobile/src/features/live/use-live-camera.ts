import type { LatLng } from "@rtgo/shared";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createLiveCamera } from "./live-camera";
import type { PlacedTeammate } from "./team";

export function useLiveCamera(placed: PlacedTeammate[], ground: LatLng[]) {
  const [{ store, observe, ...controls }] = useState(() => createLiveCamera({ placed, ground }));
  useEffect(() => observe({ placed, ground }), [observe, placed, ground]);
  return { ...controls, ...useStore(store) };
}

export type LiveCamera = ReturnType<typeof useLiveCamera>;
