import type { DeviceFix } from "@rtgo/client";

type FixListener = (fixes: DeviceFix[]) => Promise<void>;

export function createFixListeners() {
  const listeners = new Set<FixListener>();
  const waiting = new Set<() => void>();

  return {
    add(listener: FixListener): () => void {
      listeners.add(listener);
      for (const wake of waiting) wake();
      return () => listeners.delete(listener);
    },

    /** Settles only after every listener has, so that one failure cuts no other short. */
    async deliver(fixes: DeviceFix[]): Promise<void> {
      await Promise.allSettled([...listeners].map(async (listener) => listener(fixes)));
    },

    /** Whether anyone listens now, or begins to within the given time. */
    anyWithin(timeoutMs: number): Promise<boolean> {
      if (listeners.size > 0) return Promise.resolve(true);
      return new Promise((resolve) => {
        const wake = () => {
          clearTimeout(timer);
          waiting.delete(wake);
          resolve(listeners.size > 0);
        };
        const timer = setTimeout(wake, timeoutMs);
        waiting.add(wake);
      });
    },
  };
}
