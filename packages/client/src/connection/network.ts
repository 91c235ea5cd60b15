import type { NetworkSignal } from "../ports";

/** A "no network" that may be stale stops nothing: with none, a try fails at once and costs nothing. */
export const isWorthTrying = (network: NetworkSignal): boolean =>
  network.current() || network.mayBeStale === true;
