import { describe, expect, test } from "bun:test";
import type { PurchaseVerifier } from "@rtgo/api";
import type { Billing } from "@rtgo/client";
import { PLAN_IDS, PLAN_TERMS, storePurchaseSchema } from "@rtgo/shared";

/** A store's two halves for one buyer who has never subscribed, and a hand on its sandbox. */
export interface StoreUnderTest {
  billing: Billing;
  verifier: PurchaseVerifier;
  /** Decides how the next purchase goes. Without a call it succeeds. */
  nextPurchase(outcome: "cancelled" | "fails" | "pending"): Promise<unknown>;
  /** Lets the buyer's subscription run out. */
  expire(): Promise<unknown>;
}

/** What the app and the server rely on from any store. */
export function describeBillingContract(name: string, open: () => Promise<StoreUnderTest>) {
  async function buy({ billing }: StoreUnderTest, ...args: Parameters<Billing["purchase"]>) {
    const result = await billing.purchase(...args);
    if (result.outcome !== "purchased") throw new Error(`The purchase is ${result.outcome}`);
    return result;
  }
  const verify = async ({ verifier }: StoreUnderTest, { proof }: { proof: string }) =>
    storePurchaseSchema.parse(await verifier.verify(proof));

  describe(`${name} keeps the Billing contract`, () => {
    test("it sells the three plans in order, each with its trial and a price", async () => {
      const plans = await (await open()).billing.getPlans();
      expect(plans).toMatchObject(PLAN_IDS.map((id) => ({ id, ...PLAN_TERMS[id] })));
      for (const { price } of plans) {
        expect(price.amount).toBeGreaterThan(0);
        expect(price.currency).toMatch(/^[A-Z]{3}$/);
        expect(price.text).toMatch(/\p{Nd}/u);
      }
    });

    test("a new buyer has nothing, and nothing to restore", async () => {
      const { billing } = await open();
      expect([await billing.getEntitlement(), await billing.restore()]).toEqual([null, null]);
    });

    test.each([...PLAN_IDS])("buying %s yields a proof of a trial of that plan", async (plan) => {
      const store = await open();
      const { receipt } = await buy(store, plan);
      const purchase = await verify(store, receipt);
      expect(purchase).toMatchObject({ id: receipt.purchaseId, plan, state: "trial" });
      expect(purchase.expiresAt).toBeGreaterThan(purchase.updatedAt);
    });

    test("a purchase without the trial is paid from the start", async () => {
      const store = await open();
      const { receipt } = await buy(store, "p3m", { withTrial: false });
      expect((await verify(store, receipt)).state).toBe("paid");
    });

    test("the purchase is found again, silently and by restore", async () => {
      const store = await open();
      const { purchaseId } = (await buy(store, "p6m")).receipt;
      expect(await store.billing.getEntitlement()).toMatchObject({ purchaseId });
      expect(await store.billing.restore()).toMatchObject({ purchaseId });
    });

    test("buying again while subscribed yields the same purchase", async () => {
      const store = await open();
      const first = await buy(store, "p6m");
      expect((await buy(store, "p6m")).receipt.purchaseId).toBe(first.receipt.purchaseId);
    });

    test("a cancelled purchase is an outcome, a failed one throws, and neither leaves anything", async () => {
      const store = await open();
      await store.nextPurchase("fails");
      await expect(store.billing.purchase("p3m")).rejects.toThrow();
      await store.nextPurchase("cancelled");
      expect(await store.billing.purchase("p3m")).toEqual({ outcome: "cancelled" });
      expect(await store.billing.getEntitlement()).toBeNull();
    });

    test("a purchase that awaits approval has no receipt, or one that is verified as pending", async () => {
      const store = await open();
      await store.nextPurchase("pending");
      const result = await store.billing.purchase("p3m");
      if (result.outcome !== "pending") throw new Error(`The purchase is ${result.outcome}`);
      if (result.receipt) expect((await verify(store, result.receipt)).state).toBe("pending");
      else expect(await store.billing.getEntitlement()).toBeNull();
    });

    test("an expired purchase is verified as expired, with a later update time", async () => {
      const store = await open();
      const { receipt } = await buy(store, "p3m");
      const before = await verify(store, receipt);
      await store.expire();
      // Google Play lists no expired purchase on the phone.
      const after = await verify(store, (await store.billing.restore()) ?? receipt);
      expect(after).toMatchObject({ id: before.id, state: "expired" });
      expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
    });

    test("there is no second trial", async () => {
      const store = await open();
      await buy(store, "p3m");
      await store.expire();
      expect((await store.billing.getPlans()).map((plan) => plan.trialMonths)).toEqual([0, 0, 0]);
      expect((await verify(store, (await buy(store, "p12m")).receipt)).state).toBe("paid");
    });

    test("the verifier answers null for what is no proof", async () => {
      expect(await (await open()).verifier.verify("no proof")).toBeNull();
    });

    test("the management link is an address", async () => {
      expect(URL.canParse((await open()).billing.manageUrl())).toBe(true);
    });
  });
}
