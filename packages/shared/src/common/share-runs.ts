/**
 * Runs `work` one at a time. Those who ask during a run share the next one, so no answer is older
 * than its question.
 */
export function shareRuns<T>(work: () => Promise<T>): () => Promise<T> {
  let current: Promise<unknown> = Promise.resolve();
  let next: Promise<T> | undefined;

  function begin() {
    next = undefined;
    return work();
  }

  return () => {
    if (!next) current = next = current.then(begin, begin);
    return next;
  };
}
