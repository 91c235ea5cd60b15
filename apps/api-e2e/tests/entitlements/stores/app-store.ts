import { applyStoreUpdate } from "@rtgo/api";
import type { Receipt } from "@rtgo/client";
import type { PlanId, StorePurchase } from "@rtgo/shared";
import type { StoreNotification, StoreSandbox } from "@rtgo/testing";
import { createCounter } from "./counter";

/**
 * One Apple ID, as StoreKit 2 and the App Store's server docs describe it. Every transaction has
 * one original id. A pending purchase has no transaction. An unfinished one is handed over again
 * at each launch. A notification carries the state as it was when it was signed.
 */
export async function openAppStore(): Promise<StoreSandbox> {
  const counter = createCounter();
  const originalId = crypto.randomUUID();
  const transactions: Receipt[] = [];
  const unfinished = new Set<string>();
  const notifications: StoreNotification[] = [];
  let status: Omit<StorePurchase, "updatedAt"> | undefined;
  let askedToBuy: (() => Receipt) | undefined;

  const latest = () => transactions.at(-1) ?? null;
  const isActive = () => status?.state === "trial" || status?.state === "paid";
  const signed = () => ({ ...status!, updatedAt: counter.stamp() });

  function change(fields: Partial<StorePurchase>) {
    status = { ...status!, ...fields };
    const [payload, { proof }] = [signed(), latest()!];
    notifications.push((ctx) => applyStoreUpdate(ctx, payload, proof));
  }

  function transact(plan: PlanId, withTrial: boolean, accountToken?: string): Receipt {
    const { inTrial, expiresAt } = counter.beginPeriod(plan, withTrial);
    const receipt = { purchaseId: originalId, proof: crypto.randomUUID(), accountToken };
    transactions.push(receipt);
    unfinished.add(receipt.proof);
    change({ id: originalId, plan, state: inTrial ? "trial" : "paid", expiresAt, accountToken });
    return receipt;
  }

  return {
    billing: {
      getPlans: counter.getPlans,
      async purchase(plan, { withTrial, accountToken } = { withTrial: true }) {
        const outcome = counter.takeOutcome();
        const complete = () => transact(plan, withTrial, accountToken);
        if (outcome === "pending") askedToBuy = complete;
        if (outcome) return { outcome };
        return { outcome: "purchased", receipt: isActive() ? latest()! : complete() };
      },
      restore: async () => latest(),
      getEntitlement: async () => latest(),
      manageUrl: () => "https://apps.apple.com/account/subscriptions",
      onPurchase(listener) {
        for (const each of transactions) if (unfinished.has(each.proof)) listener(each);
        return counter.listen(listener);
      },
      finish: async ({ proof }) => void unfinished.delete(proof),
    },
    verifier: {
      verify: async (proof) =>
        transactions.some((each) => each.proof === proof) ? signed() : null,
    },
    nextPurchase: counter.nextPurchase,
    approve: async () => counter.tellApp(askedToBuy!()),
    changePlan: async (plan) => counter.tellApp(transact(plan, false, status!.accountToken)),
    expire: async () => change({ state: "expired", expiresAt: counter.stamp() }),
    refund: async () => change({ state: "refunded", expiresAt: counter.stamp() }),
    takeNotifications: async () => notifications.splice(0),
    isSettled: async () => transactions.length > 0 && !unfinished.has(latest()!.proof),
  };
}
