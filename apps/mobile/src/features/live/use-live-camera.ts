import type { LatLng } from "@rtgo/shared";
import { useEffect, useState } from "react";
import { createLiveCamera, type LiveCamera } from "./live-camera";
import type { PlacedTeammate } from "./team";

export function useLiveCamera(placed: PlacedTeammate[], ground: LatLng[]): LiveCamera {
  const [view] = useState(() => createLiveCamera({ placed, ground }));
  useEffect(() => view.observe({ placed, ground }), [view, placed, ground]);
  return view;
}
