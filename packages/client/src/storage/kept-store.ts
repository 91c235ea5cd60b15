import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Records } from "./records";

/** A store whose whole state survives a killed app. */
export function createKeptStore<State>(
  records: Records,
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): StoreApi<State> {
  const store = createStore<State>(() => records.read(name, schema) ?? initial);
  store.subscribe((state) => void records.write(name, state));
  return store;
}
