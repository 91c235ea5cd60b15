import { HOUR } from "@rtgo/shared";
import { z } from "zod";
import type { KeyValueStore } from "../ports";
import { decodeRecord, encodeRecord } from "../storage/records";

const KEY = "rtgo.awaitedCode";
const MAX_WAIT_MS = HOUR;

/** The mailed code that the user is fetching, perhaps with the app closed. It holds no password. */
const awaitedCodeSchema = z.object({
  purpose: z.enum(["signUp", "reset"]),
  email: z.string(),
  /** By the phone's clock. */
  since: z.number(),
});
export type AwaitedCode = z.infer<typeof awaitedCodeSchema>;

export async function readAwaitedCode(storage: KeyValueStore) {
  const awaited = decodeRecord(await storage.getItem(KEY), awaitedCodeSchema);
  if (awaited && Date.now() - awaited.since < MAX_WAIT_MS) return awaited;
  if (awaited) await eraseAwaitedCode(storage);
  return undefined;
}

export const writeAwaitedCode = (storage: KeyValueStore, awaited: Omit<AwaitedCode, "since">) =>
  storage.setItem(KEY, encodeRecord({ ...awaited, since: Date.now() }));

export const eraseAwaitedCode = (storage: KeyValueStore) => storage.removeItem(KEY);
