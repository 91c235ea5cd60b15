import { type Endpoint, type EndpointName, ENDPOINTS } from "@rtgo/shared";
import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";
import type { Records } from "../storage/records";
import { isWithdrawn } from "./failed-reads";

export const CACHE_PREFIX = "cache/";

// Android's storage holds 6 MB in all and 2 MB an entry, and the outbox needs its share.
const MAX_CHARACTERS = 1_500_000;

const recordSchema = z.object({
  key: z.tuple([z.string(), z.enum(["one", "paged"]), z.unknown()]),
  updatedAt: z.number(),
  data: z.unknown(),
});

/** Searches are not worth keeping, and where teammates are must not outlive access to it. */
export const isKept = ({ access, rate, response }: Endpoint): boolean =>
  (access === "free" || access === "gated:history") && rate !== "search" && response !== "file";

function schemaOf([name, shape]: QueryKey) {
  const endpoint: Endpoint | undefined = ENDPOINTS[name as EndpointName];
  if (!endpoint || !isKept(endpoint) || typeof endpoint.response !== "object") return undefined;
  if (shape === "one") return endpoint.response;
  if (shape !== "paged") return undefined;
  return z.object({ pages: z.array(endpoint.response), pageParams: z.array(z.unknown()) });
}

/** Fills the cache from storage, and stores each answer from then on, one record a query. */
export function persistQueries(queryClient: QueryClient, records: Records) {
  const restored = records.names(CACHE_PREFIX).flatMap((name) => {
    const record = records.read(name, recordSchema);
    const parsed = record && schemaOf(record.key)?.safeParse(record.data);
    if (record && parsed?.success) return { ...record, name, data: parsed.data };
    void records.remove(name);
    return [];
  });
  restored.sort((a, b) => a.updatedAt - b.updatedAt);
  for (const { key, data, updatedAt } of restored) {
    queryClient.setQueryDefaults([key[0]], { gcTime: Infinity });
    queryClient.setQueryData(key, data, { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: "none" });

  const oldestFirst = new Set(restored.map(({ name }) => name));

  let keptLongest = (): QueryKey[] => [];

  function inOrderOfEviction() {
    const needed = keptLongest().map((key) => CACHE_PREFIX + hashKey(key));
    const others = [...oldestFirst].filter((name) => !needed.includes(name));
    return [...others, ...needed.reverse().filter((name) => oldestFirst.has(name))];
  }

  function forget(name: string) {
    oldestFirst.delete(name);
    void records.remove(name);
  }

  function keep(name: string, { queryKey, state }: Query) {
    oldestFirst.delete(name);
    oldestFirst.add(name);
    void records.write(name, { key: queryKey, updatedAt: state.dataUpdatedAt, data: state.data });
    if (records.sizeOf(name) > MAX_CHARACTERS) return forget(name);
    let total = [...oldestFirst].reduce((sum, each) => sum + records.sizeOf(each), 0);
    if (total <= MAX_CHARACTERS) return;
    for (const oldest of inOrderOfEviction()) {
      if (total <= MAX_CHARACTERS) break;
      total -= records.sizeOf(oldest);
      forget(oldest);
    }
  }

  const stop = queryClient.getQueryCache().subscribe((event) => {
    const name = CACHE_PREFIX + event.query.queryHash;
    if (event.type === "removed") return forget(name);
    if (event.type !== "updated") return;
    const { action, query } = event;
    if (action.type === "success" && schemaOf(query.queryKey)) keep(name, query);
    if (action.type === "error" && isWithdrawn(action.error)) forget(name);
  });
  return { stop, keepLongest: (keys: () => QueryKey[]) => void (keptLongest = keys) };
}
