import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { instantSchema, pageOf, pageQuerySchema, typedText } from "../common/fields";
import { clientIdSchema, gameIdSchema, userIdSchema } from "../common/ids";
import { LIMITS } from "../common/limits";
import { gameParamsSchema } from "../games/contract";
import { personSchema } from "../users/contract";

const channelSchema = z.enum(["public", "private"]);
const kindSchema = z.enum(["text", "voice"]);
const seqSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

export const chatMessageSchema = z
  .object({
    id: z.string(),
    /** Rises within a game in commit order. Others' private messages leave gaps. */
    seq: z.number(),
    gameId: gameIdSchema,
    senderId: userIdSchema,
    sender: personSchema,
    channel: channelSchema,
    recipientId: userIdSchema.nullable(),
    /** Of a private message. */
    recipient: personSchema.optional(),
    kind: kindSchema,
    text: z.string().nullable(),
    audioKey: z.string().nullable(),
    durationS: z.number().nullable(),
    /** When the server took it. */
    sentAt: z.string(),
    /** When it was written, if its sender said. It may have waited long for a signal. */
    writtenAt: z.string().optional(),
    clientId: z.string(),
  })
  .meta({ id: "ChatMessage" });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatSendSchema = z
  .object({
    gameId: gameIdSchema,
    clientId: clientIdSchema,
    channel: channelSchema,
    recipientId: userIdSchema.nullish(),
    kind: kindSchema,
    text: typedText(1, LIMITS.messageCharacters).nullish(),
    audioKey: z
      .string()
      .regex(/^[\w.-]{1,80}$/)
      .nullish(),
    durationS: z.number().min(0).max(LIMITS.voiceSeconds).overwrite(Math.ceil).nullish(),
    writtenAt: instantSchema.nullish(),
  })
  .refine((sent) => (sent.channel === "private") === (sent.recipientId != null), {
    path: ["recipientId"],
    error: "A private message needs a recipient, and a public one has none",
  })
  .refine((sent) => (sent.kind === "text") === (sent.text != null), {
    path: ["text"],
    error: "A text message needs text, and a voice message has none",
  })
  .refine((sent) => (sent.kind === "voice") === (sent.audioKey != null), {
    path: ["audioKey"],
    error: "A voice message needs its audio, and a text message has none",
  });

export const chatEndpoints = {
  listMessages: {
    method: "get",
    path: "/games/{id}/messages",
    summary: "Messages that the caller may read: newest first, or oldest first with `afterSeq`",
    access: "gated:history",
    params: gameParamsSchema,
    query: pageQuerySchema.extend({
      afterSeq: seqSchema.optional(),
      beforeSeq: seqSchema.optional(),
      /** `public`, every `private` thread, or the other party of one. Every thread without it. */
      thread: z.union([channelSchema, userIdSchema]).optional(),
    }),
    response: pageOf(chatMessageSchema).extend({
      /** Rises when a deleted account takes its messages along. Drop what was fetched before. */
      erasures: z.number(),
    }),
    refreshOn: ["erasure"],
  },
} as const satisfies EndpointTable;
