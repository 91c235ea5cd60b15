import { errorSchema, gameIdSchema, userIdSchema } from "@rtgo/shared";
import { z } from "zod";

const addressed = z.object({
  gameId: gameIdSchema,
  thread: z.union([z.literal("public"), userIdSchema]),
});

export const textSchema = addressed.extend({ kind: z.literal("text"), text: z.string() });

export const voiceSchema = addressed.extend({
  kind: z.literal("voice"),
  /** Its name among the phone's `Recordings`. */
  recording: z.string(),
  durationS: z.number(),
  /** Set once the audio is uploaded, so that a lost ack does not upload it again. */
  audioKey: z.string().optional(),
});

export const outgoingSchema = z.object({
  clientId: z.string(),
  queuedAt: z.number(),
  payload: z.discriminatedUnion("kind", [textSchema, voiceSchema]),
  /** Why it left the outbox unsent. Without one it is still waiting. */
  failure: errorSchema.shape.code.optional(),
  failureReason: errorSchema.shape.reason,
});

/** A message that the server does not have yet. */
export type OutgoingMessage = z.infer<typeof outgoingSchema>;

/** Audio on the phone. What waits to be uploaded must survive a killed app. */
export interface Recordings {
  /** The audio as a part of a multipart form. */
  open(name: string): Promise<Blob>;
  remove(name: string): Promise<void>;
  /** Erases the audio that was fetched to be played. */
  eraseDownloads(): Promise<void>;
}
