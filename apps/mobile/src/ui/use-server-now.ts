import { MINUTE } from "@rtgo/shared";
import { useEffect, useReducer } from "react";
import { useAccount } from "../client-context";

/** The server's time, since the phone's can be wrong. It redraws so that ages grow with no event. */
export function useServerNow(everyMs = MINUTE): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return useAccount().clock.now();
}
