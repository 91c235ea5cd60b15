import { useLayoutEffect, useMemo, useRef } from "react";
import type { MapEvents } from "./scene";

/** Handlers that never change and always call the newest ones, so no pin redraws for their sake. */
export function useMapEvents(handlers: Partial<MapEvents>): MapEvents {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  return useMemo(
    () => ({
      onPress: (at) => latest.current.onPress?.(at),
      onLongPress: (at) => latest.current.onLongPress?.(at),
      onPinPress: (id) => latest.current.onPinPress?.(id),
      onDrag: () => latest.current.onDrag?.(),
      onViewport: (viewport) => latest.current.onViewport?.(viewport),
    }),
    [],
  );
}
