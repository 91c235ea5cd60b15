/** Work that nobody else waits for, and that must end before the database is closed. */
export function createRunningWork() {
  const running = new Set<Promise<unknown>>();
  return {
    track<T>(work: Promise<T>): Promise<T> {
      const forget = () => running.delete(work);
      running.add(work);
      void work.then(forget, forget);
      return work;
    },
    settled: async () => void (await Promise.allSettled(running)),
  };
}
