import { z } from "zod";
import { type ChatMessage, chatSendSchema } from "../chat/contract";
import type { Access, RefreshTopic } from "../common/endpoint";
import type { ErrorBody } from "../common/errors";
import { categorySchema, instantSchema, latSchema, lngSchema, typedLine } from "../common/fields";
import {
  clientIdSchema,
  type GameId,
  gameIdSchema,
  markerIdSchema,
  type UserId,
} from "../common/ids";
import { LIMITS } from "../common/limits";
import type { GameState } from "../games/rules";
import type { Notice } from "../notices/contract";
import { fixSchema, type LiveMarker, type LiveSnapshot, type Player } from "./contract";

const inGame = z.object({ gameId: gameIdSchema, clientId: clientIdSchema.optional() });
const write = z.object({ gameId: gameIdSchema, clientId: clientIdSchema });

/** `takeOver` moves sharing to this phone from another of the same account. */
const fixWrite = write.extend({ takeOver: z.boolean().optional() });

/** The `reason` of a fix that is refused because another phone of the account is sharing. */
export const OTHER_PHONE = "other_phone";

/** Every event that a client may send. Each is acknowledged. */
export const CLIENT_EVENTS = {
  "game:join": { access: "gated:live", payload: inGame },
  /** Stops this socket's feed of the game. It leaves sharing and the invitation as they are. */
  "game:leave": { access: "free", payload: inGame },
  /** `at` is when the player turned it off, which can be long ago if it was queued. */
  "sharing:off": { access: "free", payload: write.extend({ at: instantSchema.optional() }) },
  position: { access: "gated:live", payload: fixSchema.extend(fixWrite.shape) },
  /** Each fix is parsed by itself, so that a bad one fails alone. */
  "position:batch": {
    access: "gated:live",
    payload: fixWrite.extend({ fixes: z.array(z.unknown()).min(1).max(LIMITS.fixesPerBatch) }),
  },
  "marker:add": {
    access: "gated:live",
    payload: write.extend({
      name: typedLine(1, 40),
      category: categorySchema,
      lat: latSchema,
      lng: lngSchema,
      /** A removed marker that this one brings back, with its creator, name and place. */
      restores: markerIdSchema.optional(),
    }),
  },
  "marker:remove": { access: "gated:live", payload: write.extend({ markerId: markerIdSchema }) },
  "chat:send": { access: "gated:live", payload: chatSendSchema },
} as const satisfies Record<string, { access: Access; payload: z.ZodType }>;

export type ClientEventName = keyof typeof CLIENT_EVENTS;
export type ClientPayload<Name extends ClientEventName> = z.input<
  (typeof CLIENT_EVENTS)[Name]["payload"]
>;

interface AckResults {
  "game:join": LiveSnapshot;
  "position:batch": { refused: { index: number; error: ErrorBody }[] };
  "marker:add": { marker: LiveMarker };
  "chat:send": { message: ChatMessage };
}

export type AckResult<Name extends ClientEventName> = Name extends keyof AckResults
  ? AckResults[Name]
  : object;

export type Ack<Name extends ClientEventName> =
  | ({ ok: true; clientId?: string } & AckResult<Name>)
  | { ok: false; clientId?: string; error: ErrorBody };

/** Every event that the server sends, with its payload. */
export interface ServerPayloads {
  /** A frame for `decodePositionFrame`. */
  position: string;
  marker: LiveMarker;
  chat: ChatMessage;
  /** A player joined the game, got a seat, or changed their profile. */
  player: { gameId: GameId; player: Player };
  /** Sent to the team and to the one who left or was removed. */
  "player:left": { gameId: GameId; userId: UserId };
  "game:state": { gameId: GameId; state: GameState };
  "entitlement:stopped": { gameId: GameId };
  notice: Notice;
  refresh: { topic: RefreshTopic; gameId?: GameId };
}

export type ServerEventName = keyof ServerPayloads;

export const SERVER_EVENT_ACCESS: Record<ServerEventName, "free" | "gated:live"> = {
  position: "gated:live",
  marker: "gated:live",
  chat: "gated:live",
  player: "gated:live",
  "player:left": "free",
  "game:state": "free",
  "entitlement:stopped": "free",
  notice: "free",
  refresh: "free",
};
