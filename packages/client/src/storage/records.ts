import pLimit from "p-limit";
import type { z } from "zod";
import type { KeyValueStore } from "../ports";

/** Raise it when a stored shape changes, and convert the older one in `decodeRecord`. */
const FORMAT_VERSION = 1;

export const encodeRecord = (data: unknown): string => JSON.stringify({ v: FORMAT_VERSION, data });

/** Undefined for a record that is missing, damaged or of an unknown format. */
export function decodeRecord<T>(text: string | null | undefined, schema: z.ZodType<T>) {
  if (!text) return undefined;
  try {
    const { v, data } = JSON.parse(text);
    return v === FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

/** Named, versioned values under one prefix, held in memory and written through to the phone. */
export interface Records {
  names(startingWith?: string): string[];
  /** In characters. */
  sizeOf(name: string): number;
  read<T>(name: string, schema: z.ZodType<T>): T | undefined;
  /** Settles once stored. A failure is reported, and the value lives on in memory. */
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  /** Settles once everything written so far is stored. */
  stored(): Promise<void>;
  /** Ignores later writes, so that a late answer can't touch a signed-out account. */
  close(): Promise<void>;
}

export async function openRecords(
  storage: KeyValueStore,
  prefix: string,
  report: (error: unknown) => void,
): Promise<Records> {
  const texts = new Map<string, string>();
  const waiting = new Set<string>();
  const oneAtATime = pLimit(1);
  let lastWrite = Promise.resolve();
  let closed = false;

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(
    keys.map(async (key) => {
      texts.set(key.slice(prefix.length), (await storage.getItem(key).catch(report)) ?? "");
    }),
  );

  // Writes go one at a time, and several changes to a record that is still waiting become one.
  function change(name: string, text: string | null) {
    if (closed || text === (texts.get(name) ?? null)) return lastWrite;
    if (text === null) texts.delete(name);
    else texts.set(name, text);
    if (waiting.has(name)) return lastWrite;
    waiting.add(name);
    lastWrite = oneAtATime(() => {
      waiting.delete(name);
      const latest = texts.get(name);
      return latest ? storage.setItem(prefix + name, latest) : storage.removeItem(prefix + name);
    }).catch(report);
    return lastWrite;
  }

  return {
    names: (startingWith = "") => [...texts.keys()].filter((name) => name.startsWith(startingWith)),
    sizeOf: (name) => texts.get(name)?.length ?? 0,
    read: (name, schema) => decodeRecord(texts.get(name), schema),
    write: (name, value) => change(name, encodeRecord(value)),
    remove: (name) => change(name, null),
    stored: () => lastWrite,
    close() {
      closed = true;
      return lastWrite;
    },
  };
}
