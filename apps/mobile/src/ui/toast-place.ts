import { createContext, use, useEffect, useState } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme";

/** Something at the bottom of the screen that a toast must not cover. */
type Obstacle = { height: number } | { sheet: true };

/** Clears the tab bar and the live map's bar. */
const MIN_LIFT = 76;

export const ObstaclesContext = createContext<(change: (all: Obstacle[]) => Obstacle[]) => void>(
  () => {},
);

/** While mounted, keeps toasts above a bar of this height, or at the top for a sheet. */
export function useToastsClearOf(what: number | "sheet") {
  const change = use(ObstaclesContext);
  useEffect(() => {
    const own: Obstacle = what === "sheet" ? { sheet: true } : { height: what };
    change((all) => [...all, own]);
    return () => change((all) => all.filter((each) => each !== own));
  }, [change, what]);
}

export function useToastPlace() {
  const [obstacles, changeObstacles] = useState<Obstacle[]>([]);
  const insets = useSafeAreaInsets();
  const heights = obstacles.flatMap((each) => ("height" in each ? [each.height] : []));
  const place: ViewStyle = obstacles.some((each) => "sheet" in each)
    ? { top: insets.top + space.xs }
    : { bottom: insets.bottom + Math.max(MIN_LIFT, ...heights) + space.md };
  return { place, changeObstacles };
}
