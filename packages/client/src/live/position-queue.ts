import {
  type ErrorBody,
  fixSchema,
  type GameId,
  gameIdSchema,
  instantSchema,
  LIMITS,
  packFixes,
  type Refusal,
  toIso,
} from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";
import type { Queued } from "../outbox/kinds";

const queuedFixSchema = fixSchema.omit({ clientId: true }).extend({
  gameId: gameIdSchema,
  speedMps: z.number().nullable(),
  headingDeg: z.number().nullable(),
  batteryPct: z.number().nullable(),
  /** Release 1.0.0 stored it as text. */
  recordedAt: z.union([z.number(), instantSchema.transform(Date.parse)]),
});
export type QueuedFix = z.infer<typeof queuedFixSchema>;

/** Fourteen hours on the move with no signal, in about half of what Android lets an app store. */
const MAX_QUEUED_FIXES = 10_000;
/** Small enough to cross a weak link before the ack is given up on. */
const FIXES_PER_BATCH = LIMITS.fixesPerBatch / 5;

interface Listeners {
  onRefused(gameId: GameId, refusal: Refusal): void;
  /** Why the server dropped a fix, or null once it takes one again. */
  onVerdict(gameId: GameId, error: ErrorBody | null): void;
}

/** A game's fixes and its "sharing off" share a lane, so that neither overtakes the other. */
export function createPositionQueue({ outbox, connection }: AccountScope, listeners: Listeners) {
  const lane = ({ gameId }: { gameId: GameId }) => `positions/${gameId}`;
  let sentAhead: string | undefined;
  let takingOver: GameId | null = null;

  async function sendBatch(items: Queued<QueuedFix>[]) {
    const [first] = items;
    if (!first) return;
    const { gameId } = first.payload;
    const takeOver = takingOver === gameId;
    const packed = packFixes({ gameId, takeOver, fixes: items.map(({ payload }) => payload) });
    const { refused = [] } = await connection.deliver("fixes", packed);
    if (takeOver && refused.length < items.length) takingOver = null;
    listeners.onVerdict(gameId, refused.at(-1)?.error ?? null);
  }

  const fixes = outbox.registerBatched<QueuedFix>({
    name: "position",
    schema: queuedFixSchema,
    lane,
    batchSize: FIXES_PER_BATCH,
    maxQueued: MAX_QUEUED_FIXES,
    async send(items) {
      // Teammates need the present before the past. The server stores the repeat once.
      const present = fixes.newest();
      const isSameGame = present?.payload.gameId === items[0]?.payload.gameId;
      if (present && isSameGame && !items.includes(present) && present.clientId !== sentAhead) {
        await sendBatch([present]);
        sentAhead = present.clientId;
      }
      await sendBatch(items);
    },
    onRefused: ([first], refusal) => first && listeners.onRefused(first.payload.gameId, refusal),
  });

  const pauses = outbox.register({
    name: "sharing:off",
    schema: z.object({ gameId: gameIdSchema }),
    lane,
    send: ({ clientId, payload, queuedAt }) =>
      connection.deliver("sharing:off", { ...payload, clientId, at: toIso(queuedAt) }),
    // The phone already shows "off", so the team must come to see it too.
    retryForever: true,
    onRefused() {},
  });

  return {
    add: fixes.add,
    isEmpty: () => fixes.newest() === undefined,
    keepOnly: (gameId: GameId | null) => fixes.discard(({ payload }) => payload.gameId !== gameId),
    pause: (gameId: GameId) => pauses.add({ gameId }),
    pauses: pauses.waiting,
    /** The next fix for this game displaces another phone of the account. */
    takeOver: (gameId: GameId | null) => void (takingOver = gameId),
  };
}
