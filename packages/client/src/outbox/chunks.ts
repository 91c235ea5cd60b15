import { z } from "zod";
import type { Records } from "../storage/records";

const PREFIX = "outbox/";
const ENTRIES_PER_CHUNK = 16;

const entrySchema = z.object({
  kind: z.string(),
  clientId: z.string(),
  queuedAt: z.number(),
  payload: z.unknown(),
  tried: z.boolean().optional(),
});
type StoredEntry = z.infer<typeof entrySchema>;

export interface Entry extends StoredEntry {
  chunk: number;
}

/** The first of these entries and those stored with it, which leave in a single write. */
export function oldestChunkOf<T extends Entry>(entries: Iterable<T>): T[] {
  const oldest: T[] = [];
  for (const entry of entries) {
    if (entry.chunk !== (oldest[0] ?? entry).chunk) break;
    oldest.push(entry);
  }
  return oldest;
}

/** Stores the queue in small numbered records, so that a change costs the same at any length. */
export function openChunks(records: Records) {
  const chunks = new Map<number, Set<Entry>>();
  const numbers = records
    .names(PREFIX)
    .map((name) => Number(name.slice(PREFIX.length)))
    .filter(Number.isSafeInteger)
    .sort((a, b) => a - b);

  for (const chunk of numbers) {
    const stored = records.read(PREFIX + chunk, z.array(entrySchema.nullable().catch(null))) ?? [];
    chunks.set(chunk, new Set(stored.flatMap((entry) => (entry ? { ...entry, chunk } : []))));
  }
  // A chunk that couldn't be read is never written over: it may be readable next time.
  let tail = (numbers.at(-1) ?? 0) + 1;

  function save(chunk: number) {
    const entries = [...(chunks.get(chunk) ?? [])];
    if (entries.length > 0) {
      return records.write(
        PREFIX + chunk,
        entries.map((entry) => ({ ...entry, chunk: undefined })),
      );
    }
    chunks.delete(chunk);
    return records.remove(PREFIX + chunk);
  }

  return {
    all: (): Entry[] => [...chunks.values()].flatMap((entries) => Array.from(entries)),
    append(stored: StoredEntry): Entry {
      if (chunks.get(tail)?.size === ENTRIES_PER_CHUNK) tail += 1;
      const entry = { ...stored, chunk: tail };
      chunks.set(tail, (chunks.get(tail) ?? new Set<Entry>()).add(entry));
      void save(tail);
      return entry;
    },
    rewrite: (entry: Entry) => save(entry.chunk),
    remove(entries: Entry[]) {
      for (const entry of entries) chunks.get(entry.chunk)?.delete(entry);
      for (const chunk of new Set(entries.map((entry) => entry.chunk))) void save(chunk);
    },
  };
}
