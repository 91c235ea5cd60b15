import type { Refusal } from "@rtgo/shared";
import type { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

export interface Queued<Payload> {
  clientId: string;
  /** By the server's clock, in epoch milliseconds. */
  queuedAt: number;
  payload: Payload;
}

interface KindBase<Payload> {
  /** Stored with each item, so it can never change. */
  name: string;
  /** Checks what is read back from storage. */
  schema: z.ZodType<Payload>;
  /** Items of one lane go out in order, and lanes never wait for each other. Default: `name`. */
  lane?(payload: Payload): string;
}

/** One sort of write. `send` may run more than once for an item, with the same `clientId`. */
export interface ItemKind<Payload> extends KindBase<Payload> {
  send(item: Queued<Payload>): Promise<unknown>;
  /** The item has left the queue: undo it, and say why. */
  onRefused(item: Queued<Payload>, refusal: Refusal): void;
  /** Whether a new item makes an older one pointless. One that may have arrived is kept. */
  replaces?(newer: Payload, older: Payload): boolean;
  /**
   * Gives up after this many failed tries in a row, with the refusal `unavailable`. Tries that the
   * server answers with `unavailable` don't count.
   */
  maxTries?: number;
  /** For what can't be undone: the item stays until the server takes it, whatever it answers. */
  retryForever?: boolean;
}

/** A sort of write that comes in thousands, and goes out many at a time. */
export interface BatchKind<Payload> extends KindBase<Payload> {
  batchSize: number;
  /** Past this many, the oldest make room. */
  maxQueued: number;
  send(items: Queued<Payload>[]): Promise<unknown>;
  onRefused(items: Queued<Payload>[], refusal: Refusal): void;
}

export interface BatchQueue<Payload> {
  /** Shows at once. Settles when the item is stored, not when it is sent. */
  add(payload: Payload, clientId?: string): Promise<Queued<Payload>>;
  discard(matches: (item: Queued<Payload>) => boolean): void;
  /** The item added last, while it waits. */
  newest(): Queued<Payload> | undefined;
}

export interface Queue<Payload> extends BatchQueue<Payload> {
  /** What is "Waiting to send", oldest first. An item leaves after its `send` has resolved. */
  waiting: StoreApi<readonly Queued<Payload>[]>;
  /** Changes a waiting item, such as a voice message whose audio is now uploaded. */
  update(clientId: string, payload: Payload): Promise<void>;
}
