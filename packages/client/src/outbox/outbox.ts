import type { Clock, Refusal } from "@rtgo/shared";
import { createStore } from "zustand/vanilla";
import { isWorthTrying } from "../connection/network";
import type { Device } from "../ports";
import type { Records } from "../storage/records";
import { type Entry, oldestChunkOf, openChunks } from "./chunks";
import type { BatchKind, BatchQueue, ItemKind, Queue, Queued } from "./kinds";
import { createLane, type Lane, type Sender } from "./lane";

/** Every write that is made without waiting for a connection. It survives a killed app. */
export interface Outbox {
  register<Payload>(kind: ItemKind<Payload>): Queue<Payload>;
  registerBatched<Payload>(kind: BatchKind<Payload>): BatchQueue<Payload>;
  /** Tries everything now, and settles when nothing more can go. */
  flush(): Promise<void>;
  /** The same, but what has just failed keeps its wait. */
  sendDue(): Promise<void>;
  size(): number;
  close(): void;
}

interface OutboxOptions {
  records: Records;
  device: Pick<Device, "network" | "newId">;
  clock: Clock;
  report(error: unknown): void;
}

export function createOutbox({ records, device, clock, report }: OutboxOptions): Outbox {
  const chunks = openChunks(records);
  const senders = new Map<string, Sender>();
  const lanes = new Map<string, Lane>();
  const laneOf = new Map<Entry, Lane>();
  let closed = false;

  const canSend = () => !closed && isWorthTrying(device.network);
  const hasNetwork = () => device.network.current();

  function enter(entry: Entry, name: string) {
    const lane =
      lanes.get(name) ??
      createLane({ clock, canSend, hasNetwork, report, senderOf: ({ kind }) => senders.get(kind) });
    lanes.set(name, lane);
    laneOf.set(entry, lane);
    lane.entries.add(entry);
    return lane;
  }

  // Kinds can share a lane, so stored entries are put back in their stored order each time.
  function restoreOrder() {
    for (const entry of chunks.all()) {
      const lane = laneOf.get(entry);
      lane?.entries.delete(entry);
      lane?.entries.add(entry);
    }
  }

  function open<Payload>(kind: BatchKind<Payload> & { maxTries?: number }, onChange = () => {}) {
    type Item = Entry & Queued<Payload>;
    const items = new Set<Item>();
    let newest: Item | undefined;

    function addToLane(item: Item) {
      items.add(item);
      newest = item;
      return enter(item, kind.lane?.(item.payload) ?? kind.name);
    }

    function remove(leaving: Item[]) {
      if (leaving.length === 0) return;
      for (const item of leaving) {
        items.delete(item);
        laneOf.get(item)?.entries.delete(item);
        laneOf.delete(item);
      }
      chunks.remove(leaving);
      onChange();
    }

    senders.set(kind.name, {
      ...kind,
      finish(batch: Item[], refusal?: Refusal) {
        const leaving = batch.filter((item) => items.has(item));
        if (closed || leaving.length === 0) return;
        // The feature stores what it keeps of a refused item before the outbox forgets it.
        try {
          if (refusal) kind.onRefused(leaving, refusal);
        } finally {
          remove(leaving);
        }
      },
      send: (batch: Item[]) => kind.send(batch),
    });

    const stored = chunks.all().filter((entry) => entry.kind === kind.name) as Item[];
    const damaged = stored.filter((item) => {
      const { success, data } = kind.schema.safeParse(item.payload);
      if (success) addToLane(Object.assign(item, { payload: data }));
      return !success;
    });
    chunks.remove(damaged);
    restoreOrder();

    const queue: BatchQueue<Payload> = {
      async add(payload, clientId = device.newId()) {
        if (items.size >= kind.maxQueued) remove(oldestChunkOf(items));
        const queuedAt = clock.now();
        const item = chunks.append({ kind: kind.name, clientId, queuedAt, payload }) as Item;
        const lane = addToLane(item);
        onChange();
        await records.stored();
        void lane.run();
        return item;
      },
      discard: (matches) => remove([...items].filter(matches)),
      newest: () => (newest && items.has(newest) ? newest : undefined),
    };
    return { items, queue };
  }

  function register<Payload>(kind: ItemKind<Payload>): Queue<Payload> {
    const waiting = createStore<readonly Queued<Payload>[]>(() => []);
    const publish = () => waiting.setState([...items], true);
    const { items, queue } = open<Payload>(
      {
        ...kind,
        batchSize: 1,
        maxQueued: Infinity,
        async send([item]: (Entry & Queued<Payload>)[]) {
          if (!item) return;
          if (kind.replaces && !item.tried) {
            item.tried = true;
            await chunks.rewrite(item);
          }
          await kind.send(item);
        },
        onRefused: (refused, refusal) => refused.forEach((item) => kind.onRefused(item, refusal)),
      },
      publish,
    );
    publish();

    return {
      ...queue,
      waiting,
      add(payload, clientId) {
        const replaced = new Set<Queued<Payload>>(
          [...items].filter((item) => !item.tried && kind.replaces?.(payload, item.payload)),
        );
        const adding = queue.add(payload, clientId);
        if (replaced.size > 0) queue.discard((item) => replaced.has(item));
        return adding;
      },
      async update(clientId, payload) {
        const item = [...items].find((each) => each.clientId === clientId);
        if (!item) return;
        item.payload = payload;
        publish();
        await chunks.rewrite(item);
      },
    };
  }

  async function sendDue() {
    await Promise.all(Array.from(lanes.values(), (lane) => lane.run()));
    await records.stored();
  }

  return {
    register,
    registerBatched: (kind) => open(kind).queue,
    flush() {
      for (const lane of lanes.values()) lane.hurry();
      return sendDue();
    },
    sendDue,
    size: () => laneOf.size,
    close() {
      closed = true;
      for (const lane of lanes.values()) lane.stop();
    },
  };
}
