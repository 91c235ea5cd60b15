import type { DeviceFix, LocationSource } from "@rtgo/client";
import { isNullIsland, SECOND } from "@rtgo/shared";
import { useEffect, useState } from "react";

const ASK_EVERY_MS = 3 * SECOND;
const OLD_AFTER_MS = 45 * SECOND;

interface OwnFix {
  fix: DeviceFix | null;
  denied: boolean;
  /** The GPS has given nothing for a while. */
  old: boolean;
}

/** Follows the fixes that sharing takes, and asks for its own while sharing is off. */
export function useOwnFix(location: LocationSource): OwnFix {
  const [own, setOwn] = useState<OwnFix>({ fix: null, denied: false, old: false });

  useEffect(() => {
    let heardAt = -Infinity;
    let takenAt: number | undefined;
    let open = true;
    let timer: ReturnType<typeof setTimeout>;

    function take(fix: DeviceFix | null | undefined) {
      if (!fix || isNullIsland(fix)) return;
      heardAt = performance.now();
      takenAt = fix.takenAt;
      setOwn({ fix, denied: false, old: false });
    }

    async function ask() {
      if (performance.now() - heardAt >= ASK_EVERY_MS) {
        const denied = (await location.permission()).foreground !== "granted";
        const asked = denied ? null : await location.current();
        // A receiver that has lost the sky hands back its last fix for ever.
        if (asked?.takenAt !== takenAt) take(asked);
        const old = performance.now() - heardAt > OLD_AFTER_MS;
        setOwn(({ fix }) => ({ fix, denied, old }));
      }
      if (open) timer = setTimeout(ask, ASK_EVERY_MS);
    }

    void ask();
    const stopListening = location.onFixes(async (fixes) => take(fixes.at(-1)));
    return () => {
      open = false;
      clearTimeout(timer);
      stopListening();
    };
  }, [location]);

  return own;
}
