import type { PurchaseVerifier } from "@rtgo/api";
import { type Clock, DAY, type StorePurchase } from "@rtgo/shared";
import type { TestUser } from "@rtgo/testing";

/** A store that the test runs. Its proof is the purchase's id, whatever the state, as Google's is. */
export function createStandInStore(clock: Clock) {
  const known = new Map<string, StorePurchase>();
  const moods = new Map<string, "down" | "silent">();
  const asked: string[] = [];

  const acknowledged: string[] = [];

  const verifier: PurchaseVerifier = {
    async acknowledge({ id }) {
      if (moods.has(id)) throw new Error("The store is down");
      acknowledged.push(id);
    },
    async verify(proof) {
      asked.push(proof);
      if (moods.get(proof) === "down") throw new Error("The store is down");
      if (moods.get(proof) === "silent") await new Promise(() => {});
      return known.get(proof) ?? null;
    },
  };

  function sell(fields: Partial<StorePurchase> = {}) {
    const id = crypto.randomUUID();
    const now = clock.now();
    known.set(id, {
      id,
      plan: "p3m",
      state: "paid",
      expiresAt: now + DAY,
      updatedAt: now,
      ...fields,
    });
    return {
      id,
      current: () => known.get(id)!,
      timesAsked: () => asked.filter((proof) => proof === id).length,
      timesAcknowledged: () => acknowledged.filter((each) => each === id).length,
      redeem: (user: TestUser) => user.call("submitProof", { body: { proof: id } }),
      setMood: (mood?: "down" | "silent") => (mood ? moods.set(id, mood) : moods.delete(id)),
      /** Changes it at the store, and tells nobody. */
      change(next: Partial<StorePurchase>) {
        const updatedAt = Math.max(clock.now(), known.get(id)!.updatedAt + 1);
        known.set(id, { ...known.get(id)!, ...next, updatedAt });
        return known.get(id)!;
      },
    };
  }

  return { verifier, sell };
}
