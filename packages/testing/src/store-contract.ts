import { afterEach, beforeEach, describe, expect, test } from "bun:test";
import type { PurchaseVerifier, RunningServer } from "@rtgo/api";
import type { PlanId } from "@rtgo/shared";
import { describeBillingContract, type StoreUnderTest } from "./billing-contract";
import { eventually } from "./eventually";
import { serverForTests } from "./suites";
import { startPhone, type TestPhone } from "./test-phone";
import { makeUser, type TestUser } from "./test-user";

/** Hands one of the store's notifications to a server, as its endpoint would. */
export type StoreNotification = (ctx: RunningServer["ctx"]) => Promise<unknown>;

/** Also what happens at a store while the app looks on, or is closed. */
export interface StoreSandbox extends StoreUnderTest {
  /** Approves the pending purchase. */
  approve(): Promise<unknown>;
  changePlan(plan: PlanId): Promise<unknown>;
  refund(): Promise<unknown>;
  /** Those sent since the last call, oldest first. */
  takeNotifications(): Promise<StoreNotification[]>;
  /** Whether the latest purchase was finished or acknowledged. */
  isSettled(): Promise<boolean>;
}

const ORDERS: Record<string, <T>(sent: T[]) => T[]> = {
  "in order": (sent) => sent,
  "newest first": (sent) => sent.toReversed(),
  "twice over": (sent) => [...sent, ...sent.toReversed(), ...sent],
};

/** The Billing contract, and then a subscription's life through the real client and server. */
export function describeStoreContract(name: string, open: () => Promise<StoreSandbox>) {
  describeBillingContract(name, open);

  describe(`${name}, through the real client and server`, () => {
    let store: StoreSandbox;
    let buyer: TestUser;
    let phone: TestPhone;
    const verifier: PurchaseVerifier = {
      verify: (...args) => store.verifier.verify(...args),
      acknowledge: async (purchase) => store.verifier.acknowledge?.(purchase),
    };
    const server = serverForTests({ verifier });

    const checkout = () => phone.account.gate.checkout;
    const step = () => checkout().store.getState();
    const entitlementOf = (user: TestUser) => user.call("getEntitlement");
    const expectSettled = () => eventually(async () => expect(await store.isSettled()).toBe(true));

    async function signIn(user: TestUser) {
      phone = await startPhone(server, user, { billing: store.billing });
      await phone.account.gate.check();
    }
    async function closeApp() {
      await phone.kill();
      expect(phone.errors).toEqual([]);
    }
    async function switchAccount() {
      await closeApp();
      const other = await makeUser(server);
      await signIn(other);
      return other;
    }
    async function notify(order = (sent: StoreNotification[]) => sent) {
      for (const deliver of order(await store.takeNotifications())) await deliver(server.ctx);
    }

    beforeEach(async () => {
      [store, buyer] = [await open(), await makeUser(server)];
      await signIn(buyer);
    });
    afterEach(closeApp);

    test("a purchase is settled at the store once the server has stored it, and not before", async () => {
      phone.device.network.set(false);
      await checkout().buy("p3m");
      expect([step().step, await store.isSettled()]).toEqual(["activating", false]);
      await phone.launch();
      phone.device.network.set(true);
      await expectSettled();
      expect(await entitlementOf(buyer)).toMatchObject({ status: "trial", plan: "p3m" });
    });

    test("a notification that comes before the phone's proof gives the buyer access", async () => {
      phone.device.network.set(false);
      await checkout().buy("p6m");
      await notify();
      expect(await entitlementOf(buyer)).toMatchObject({ status: "trial", plan: "p6m" });
      phone.device.network.set(true);
      await eventually(() => expect(step()).toMatchObject({ step: "settled", active: true }));
      await expectSettled();
    });

    test("a purchase is its buyer's, even if another account brings it first", async () => {
      phone.device.network.set(false);
      await checkout().buy("p3m");
      const other = await switchAccount();
      await checkout().restore();
      expect(step()).toEqual({ step: "refused", code: "purchase_taken" });
      expect((await entitlementOf(other)).active).toBe(false);
      expect((await entitlementOf(buyer)).active).toBe(true);
    });

    test("once the buyer's account is deleted, another can restore the purchase", async () => {
      await checkout().buy("p3m");
      const other = await switchAccount();
      await buyer.call("deleteMe", { body: { username: buyer.username } });
      await checkout().restore();
      await notify();
      expect((await entitlementOf(other)).active).toBe(true);
    });

    test("an approval reaches an open app with no notification and no tap", async () => {
      await store.nextPurchase("pending");
      await checkout().buy("p3m");
      expect([phone.account.gate.hasAccess(), await store.isSettled()]).toEqual([false, false]);
      await store.approve();
      await eventually(() => expect(phone.account.gate.hasAccess()).toBe(true));
      expect(step().step).not.toBe("awaitingApproval");
      await expectSettled();
    });

    test("an approval while the app is closed counts from its notification", async () => {
      await store.nextPurchase("pending");
      await checkout().buy("p3m");
      await closeApp();
      await store.approve();
      await notify();
      expect((await entitlementOf(buyer)).status).toBe("trial");
      await phone.launch();
      await expectSettled();
    });

    test.each(Object.entries(ORDERS))(
      "a purchase, two changes of plan and a refund leave no access, notified %s",
      async (_, order) => {
        await checkout().buy("p3m");
        await closeApp();
        await store.changePlan("p6m");
        await store.changePlan("p12m");
        await store.refund();
        await notify(order);
        expect(await entitlementOf(buyer)).toMatchObject({ active: false, renews: false });
      },
    );

    test.each(Object.entries(ORDERS))(
      "after a change of plan one account has the new plan, notified %s",
      async (_, order) => {
        await checkout().buy("p3m");
        const oldProof = (await store.billing.getEntitlement())?.proof ?? "";
        await closeApp();
        await store.changePlan("p12m");
        await notify(order);
        expect(await entitlementOf(buyer)).toMatchObject({ active: true, plan: "p12m" });

        const other = await makeUser(server);
        await buyer.call("deleteMe", { body: { username: buyer.username } });
        await signIn(await makeUser(server));
        await checkout().restore();
        expect(step()).toMatchObject({ step: "settled", active: true });
        await other.send("submitProof", { body: { proof: oldProof } });
        expect((await entitlementOf(other)).active).toBe(false);
      },
    );

    test("another account that resubscribes on the same store account alone has access", async () => {
      await checkout().buy("p3m");
      await store.expire();
      const other = await switchAccount();
      await checkout().buy("p6m");
      await notify(ORDERS["twice over"]);
      expect(await entitlementOf(other)).toMatchObject({ status: "paid", plan: "p6m" });
      expect((await entitlementOf(buyer)).active).toBe(false);
    });

    test("the same facts with a newer stamp set off no further check", async () => {
      await checkout().buy("p3m");
      const proof = (await store.billing.getEntitlement())?.proof ?? "";
      await closeApp();
      const socket = await buyer.connect();
      await buyer.call("submitProof", { body: { proof } });
      await notify();
      await buyer.call("updateMe", { body: { displayName: "Heard last" } });
      await socket.waitFor("refresh", ({ topic }) => topic === "profile");
      expect(socket.received("refresh").map(({ topic }) => topic)).not.toContain("entitlement");
    });
  });
}
