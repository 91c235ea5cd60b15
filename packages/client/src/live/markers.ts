import {
  type Category,
  CLIENT_EVENTS,
  errorSchema,
  type GameId,
  gameIdSchema,
  invalidInput,
  type LatLng,
  type LiveMarker,
  liveMarkerSchema,
  type MarkerId,
  markerIdSchema,
  type UserId,
  userIdSchema,
} from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import { isRefusal } from "../common/failures";
import type { Queued } from "../outbox/kinds";

interface MarkerDraft extends LatLng {
  name: string;
  category: Category;
}

export interface ShownMarker extends MarkerDraft {
  /** The same before and after the server has it. */
  key: string;
  creatorId: UserId;
  waiting: boolean;
}

const draftSchema = CLIENT_EVENTS["marker:add"].payload.omit({ clientId: true });

const changeSchema = z.discriminatedUnion("action", [
  draftSchema.extend({
    action: z.literal("add"),
    key: z.string(),
    /** The user, unless this restores someone else's marker. */
    creatorId: userIdSchema.optional(),
  }),
  z.object({
    action: z.literal("remove"),
    gameId: gameIdSchema,
    key: z.string(),
    name: z.string(),
    /** Null until the marker's own "add" is acknowledged. */
    markerId: markerIdSchema.nullable(),
  }),
]);
type Change = z.infer<typeof changeSchema>;

const undoneSchema = z.object({
  action: z.enum(["add", "remove"]),
  name: z.string(),
  error: errorSchema,
});

const heldSchema = z.object({ clientId: z.string(), payload: changeSchema });

const keyOf = (marker: Pick<LiveMarker, "creatorId" | "clientId">) =>
  `${marker.creatorId}/${marker.clientId}`;

/** The server's markers, with this phone's unsent changes laid over them. */
export function createMarkers(scope: AccountScope, liveGameId: () => GameId | null) {
  const { connection, userId } = scope;
  const confirmed = scope.keptStore("live/markers", z.array(liveMarkerSchema), []);
  const undone = scope.keptStore("live/undone", z.array(undoneSchema), []);
  // Refused for want of access, and kept until the user sends them again or gives them up.
  const held = scope.keptStore("live/held", z.array(heldSchema), []);
  const shown = createStore<readonly ShownMarker[]>(() => []);
  // A late ack or a reordered event must not bring a removed marker back.
  const removed = new Set<string>();
  // A restore of the server's database may, and the next snapshot then has it.
  connection.onConnected(() => removed.clear());

  function forget(key: string) {
    removed.add(key);
    confirmed.setState((markers) => markers.filter((each) => keyOf(each) !== key), true);
  }

  function receive(marker: LiveMarker) {
    const key = keyOf(marker);
    if (marker.gameId !== liveGameId()) return;
    if (marker.deletedAt) return forget(key);
    if (removed.has(key) || confirmed.getState().some(({ id }) => id === marker.id)) return;
    confirmed.setState((markers) => [...markers, marker], true);
  }

  async function send({ clientId, payload }: Queued<Change>) {
    const { gameId, key } = payload;
    if (payload.action === "add") {
      const draft = draftSchema.parse(payload);
      const { marker } = await connection.deliver("marker:add", { ...draft, clientId });
      receive(marker);
      for (const { clientId: id, payload: later } of queue.waiting.getState()) {
        if (later.action !== "remove" || later.key !== key) continue;
        await queue.update(id, { ...later, markerId: marker.id });
      }
    } else if (payload.markerId) {
      await connection
        .deliver("marker:remove", { gameId, clientId, markerId: payload.markerId })
        .catch((error) => {
          const isGoneAlready = isRefusal(error, "not_found") && error.body.field === "markerId";
          if (!isGoneAlready) throw error;
        });
      forget(key);
    } else if (held.getState().some((each) => each.payload.key === key)) {
      // Its "add" may have arrived before access ran out.
      hold({ clientId, payload });
    }
  }

  function hold({ clientId, payload }: z.infer<typeof heldSchema>) {
    const others = held.getState().filter((each) => each.payload.key !== payload.key);
    held.setState([...others, { clientId, payload }], true);
  }

  const idOf = (key: string) =>
    confirmed.getState().find((each) => keyOf(each) === key)?.id ?? null;

  function reset(markers: LiveMarker[]) {
    confirmed.setState(
      markers.filter((marker) => !removed.has(keyOf(marker))),
      true,
    );
    if (!liveGameId()) return;
    const isStillToDo = ({ gameId, action, key }: Change) =>
      gameId === liveGameId() && (action === "remove") === Boolean(idOf(key));
    held.setState((changes) => changes.filter(({ payload }) => isStillToDo(payload)), true);
  }

  /** A removal whose marker the phone has yet to hear of stays held. */
  async function retryHeld() {
    const changes = held.getState().map(({ clientId, payload }) => ({
      clientId,
      payload:
        payload.action === "add"
          ? payload
          : { ...payload, markerId: payload.markerId ?? idOf(payload.key) },
    }));
    const ready = changes.filter(({ payload }) => payload.action === "add" || payload.markerId);
    const queued = ready.map(({ clientId, payload }) => queue.add(payload, clientId));
    held.setState(
      changes.filter((change) => !ready.includes(change)),
      true,
    );
    await Promise.all(queued);
  }

  const queue = scope.outbox.register({
    name: "marker",
    schema: changeSchema,
    send,
    replaces: (newer, older) => newer.key === older.key,
    onRefused(item, { body: error }) {
      if (error.code === "entitlement_required") return hold(item);
      const { action, name } = item.payload;
      undone.setState((earlier) => [...earlier, { action, name, error }], true);
    },
  });

  function show() {
    const before = new Map(shown.getState().map((marker) => [marker.key, marker]));
    const markers = new Map<string, ShownMarker>();
    const put = (key: string, from: MarkerDraft, creatorId: UserId, waiting: boolean) => {
      const { name, category, lat, lng } = from;
      const same = before.get(key);
      markers.set(
        key,
        same?.waiting === waiting ? same : { key, name, category, lat, lng, creatorId, waiting },
      );
    };
    for (const marker of confirmed.getState()) put(keyOf(marker), marker, marker.creatorId, false);
    for (const { payload } of queue.waiting.getState()) {
      if (payload.gameId !== liveGameId()) continue;
      if (payload.action === "remove") markers.delete(payload.key);
      else if (!markers.has(payload.key))
        put(payload.key, payload, payload.creatorId ?? userId, true);
    }
    shown.setState([...markers.values()], true);
  }
  confirmed.subscribe(show);
  queue.waiting.subscribe(show);
  show();

  async function add(draft: MarkerDraft & { restores?: MarkerId }, creatorId = userId) {
    const parsed = draftSchema.safeParse({ ...draft, gameId: liveGameId() });
    if (!parsed.success) throw invalidInput(parsed.error);
    const clientId = scope.device.newId();
    const key = keyOf({ creatorId, clientId });
    await queue.add({ ...parsed.data, action: "add", key, creatorId }, clientId);
  }

  return {
    shown,
    undone,
    receive,
    reset,
    unsent: { store: held, retry: retryHeld, discard: () => held.setState([], true) },
    add: (draft: MarkerDraft) => add(draft),
    /** Answers the way to undo it. */
    async remove(key: string) {
      const gameId = liveGameId();
      const marker = shown.getState().find((each) => each.key === key);
      if (!gameId || !marker) return undefined;
      const markerId = idOf(key);
      await queue.add({ action: "remove", gameId, key, name: marker.name, markerId });
      return () => add({ ...marker, restores: markerId ?? undefined }, marker.creatorId);
    },
  };
}
