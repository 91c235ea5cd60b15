import { useEffect, useState } from "react";

/** The phone's time, renewed every `everyMs`, so that "in 5 minutes" counts down. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
