import type { OwnPlace } from "@rtgo/client";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../client-context";

/** Where the phone is. With sharing off, the GPS is asked only while `needed`. */
export function useOwnPlace(needed: boolean): OwnPlace {
  const { ownPlace } = useAccount().live;
  useEffect(() => (needed ? ownPlace.watch() : undefined), [needed, ownPlace]);
  return useStore(ownPlace.store);
}
