import type { Clock } from "@rtgo/shared";
import type { Recordings } from "./chat";
import type { Billing } from "./entitlements/billing";
import type { TileStore } from "./map/tile-store";
import type { Notifier } from "./notices/notifier";
import type { Device } from "./ports";

export interface ClientOptions {
  baseUrl: string;
  device: Device;
  /** The store's billing. Without it the app has only the test store. */
  billing?: Billing;
  /** A push service. Without it, notices arrive only while the app is open. */
  notifier?: Notifier;
  /** The phone's own clock. */
  clock: Clock;
  /** Receives errors that no screen is waiting on. */
  onError(error: unknown): void;
  /** How long to wait for an answer before taking the link for dead. 15 s unless given. */
  timeoutMs?: number;
  /** Only a client that sends voice messages needs it. */
  recordings?: Recordings;
  /** Only a client that shows a map needs it. */
  tileStore?: TileStore;
}
