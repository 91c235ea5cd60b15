interface Hooks<Args extends unknown[]> {
  add(hook: (...args: Args) => unknown): () => void;
  /** Starts every hook at once, and settles when all have. One that fails is reported. */
  run(...args: Args): Promise<void>;
}

export function createHooks<Args extends unknown[] = []>(
  report: (error: unknown) => void,
): Hooks<Args> {
  const hooks = new Set<(...args: Args) => unknown>();
  return {
    add(hook) {
      hooks.add(hook);
      return () => hooks.delete(hook);
    },
    async run(...args) {
      const started = Array.from(hooks, async (hook) => hook(...args));
      await Promise.all(started.map((running) => running.catch(report)));
    },
  };
}
