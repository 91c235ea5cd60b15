import { SECOND } from "@rtgo/shared";

const FIRST_WAIT_MS = SECOND;
const MAX_WAIT_MS = 20 * SECOND;

/** Doubles with each failure, and is spread so that a whole field doesn't retry in step. */
export function backoffMs(earlierFailures: number): number {
  const ceiling = Math.min(MAX_WAIT_MS, FIRST_WAIT_MS * 2 ** earlierFailures);
  return ceiling * (0.5 + Math.random() / 2);
}
