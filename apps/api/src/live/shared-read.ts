/**
 * Lets callers share one `read`. Those who ask while one is under way share the next, so no
 * answer is older than its question.
 */
export function shareRead<T>(read: () => Promise<T>): () => Promise<T> {
  let current: Promise<unknown> = Promise.resolve();
  let next: Promise<T> | undefined;

  function begin() {
    next = undefined;
    return read();
  }

  return () => {
    if (!next) current = next = current.then(begin, begin);
    return next;
  };
}
