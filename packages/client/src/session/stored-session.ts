import { tokenPairSchema, userIdSchema } from "@rtgo/shared";
import { z } from "zod";
import type { SecretStore } from "../ports";
import { decodeRecord, encodeRecord } from "../storage/records";

const KEY = "rtgo.session";

const sessionSchema = z.object({
  ...tokenPairSchema.shape,
  userId: userIdSchema,
  username: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const readSession = async (secrets: SecretStore) =>
  decodeRecord(await secrets.getItem(KEY), sessionSchema);

export const writeSession = (secrets: SecretStore, session: Session) =>
  secrets.setItem(KEY, encodeRecord(session));

export const eraseSession = (secrets: SecretStore) => secrets.removeItem(KEY);
