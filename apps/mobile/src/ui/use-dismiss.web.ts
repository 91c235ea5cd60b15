import { useEffect, useEffectEvent } from "react";

export function useDismiss(dismiss: () => void) {
  const onEscape = useEffectEvent(dismiss);
  useEffect(() => {
    const listener = (event: KeyboardEvent) => event.key === "Escape" && onEscape();
    addEventListener("keyup", listener);
    return () => removeEventListener("keyup", listener);
  }, []);
}
