import { expect, test } from "bun:test";
import { applyStoreUpdate } from "@rtgo/api";
import { DAY, HOUR, MINUTE, toIso } from "@rtgo/shared";
import {
  createTestClock,
  describeOnBothDatabases,
  entitle,
  eventually,
  makeUser,
  type TestUser,
} from "@rtgo/testing";
import { createStandInStore } from "./stand-in-store";

const clock = createTestClock();
const { verifier, sell } = createStandInStore(clock);
const entitlementOf = (user: TestUser) => user.call("getEntitlement");

describeOnBothDatabases(
  "purchases",
  (server) => {
    async function subscriber(fields: Parameters<typeof sell>[0] = {}) {
      const user = await makeUser(server);
      const purchase = sell(fields);
      await purchase.redeem(user);
      return { user, purchase };
    }

    test("a new user has never subscribed", async () => {
      expect(await entitlementOf(await makeUser(server))).toMatchObject({
        active: false,
        status: "never",
        plan: null,
        expiresAt: null,
        trialUsed: false,
      });
    });

    test("a verified proof gives what the store says, and may be sent twice", async () => {
      const { user, purchase } = await subscriber({ state: "trial", plan: "p6m" });
      expect(await purchase.redeem(user)).toMatchObject({
        userId: user.id,
        active: true,
        inTrial: true,
        renews: true,
        plan: "p6m",
        expiresAt: toIso(purchase.current().expiresAt),
      });
    });

    test("with a verifier supplied, the test store's proofs are worth nothing", async () => {
      const user = await makeUser(server);
      const proof = JSON.stringify(sell().current());
      expect((await user.refusal("submitProof", { body: { proof } })).code).toBe("proof_rejected");
      expect((await entitlementOf(user)).active).toBe(false);
    });

    test("a proof sent while the store is down is refused for now, and works later", async () => {
      const [user, purchase] = [await makeUser(server), sell()];
      purchase.setMood("down");
      await expect(purchase.redeem(user)).rejects.toMatchObject({ code: "unavailable" });
      purchase.setMood();
      expect((await purchase.redeem(user)).active).toBe(true);
    });

    test("of two accounts that bring one purchase at once, one gets it", async () => {
      const users = [await makeUser(server), await makeUser(server)];
      const body = { proof: sell().id };
      const answers = await Promise.all(users.map((user) => user.send("submitProof", { body })));
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    });

    test("a purchase is freed when its account is deleted", async () => {
      const { user, purchase } = await subscriber();
      const next = await makeUser(server);
      await expect(purchase.redeem(next)).rejects.toMatchObject({ code: "purchase_taken" });
      await user.call("deleteMe", { body: { username: user.username } });
      expect((await purchase.redeem(next)).active).toBe(true);
    });

    test("a store update is applied once, and an older one never", async () => {
      const { user, purchase } = await subscriber();
      const renewal = purchase.change({ expiresAt: clock.now() + 90 * DAY });
      const refund = purchase.change({ state: "refunded" });
      const applied = [];
      for (const update of [refund, refund, renewal]) {
        applied.push(await applyStoreUpdate(server.ctx, update));
      }
      expect(applied).toEqual([true, false, false]);
      expect(await entitlementOf(user)).toMatchObject({ active: false, status: "refunded" });
    });

    test("an update for a purchase that no account holds changes nothing", async () => {
      expect(await applyStoreUpdate(server.ctx, sell().current())).toBe(false);
    });

    test("an acknowledgement that fails is tried again until it succeeds, and then no more", async () => {
      const user = await makeUser(server);
      const purchase = sell({ accountToken: user.id });
      purchase.setMood("down");
      await applyStoreUpdate(server.ctx, purchase.current());
      expect([(await entitlementOf(user)).active, purchase.timesAcknowledged()]).toEqual([true, 0]);
      purchase.setMood();
      await server.advance(HOUR);
      await server.advance(HOUR);
      expect(purchase.timesAcknowledged()).toBe(1);
    });

    test("a proof and its notification at once make one purchase", async () => {
      const user = await makeUser(server);
      const purchase = sell({ accountToken: user.id });
      const notify = () => applyStoreUpdate(server.ctx, purchase.current());
      await Promise.all([notify(), purchase.redeem(user), notify()]);
      expect(await entitlementOf(user)).toMatchObject({ active: true, purchaseId: purchase.id });
    });

    test("a purchase that names no buyer goes to the holder of the one that it replaces", async () => {
      const { user, purchase: old } = await subscriber({ expiresAt: clock.now() + 9 * DAY });
      const next = sell({ plan: "p6m", replaces: old.id });
      await applyStoreUpdate(server.ctx, next.current());
      await applyStoreUpdate(server.ctx, old.change({ state: "paid" }));
      expect(await entitlementOf(user)).toMatchObject({ plan: "p6m", purchaseId: next.id });
    });

    test("a change of plan that is never paid for leaves the old purchase working", async () => {
      const { user, purchase: old } = await subscriber();
      const next = sell({ state: "pending", replaces: old.id });
      await next.redeem(user);
      await applyStoreUpdate(server.ctx, next.change({ state: "expired" }));
      expect(await entitlementOf(user)).toMatchObject({ active: true, purchaseId: old.id });
    });

    test("a purchase on hold is not hidden by later news of one that has ended", async () => {
      const { user } = await subscriber({ state: "on_hold" });
      await sell({ state: "refunded", updatedAt: clock.now() + MINUTE }).redeem(user);
      expect((await entitlementOf(user)).status).toBe("on_hold");
    });

    test("a trial stays used after expiry, but not after a purchase that was never approved", async () => {
      for (const [state, trialUsed, status] of [
        ["trial", true, "expired"],
        ["pending", false, "never"],
      ] as const) {
        const { user, purchase } = await subscriber({ state });
        await applyStoreUpdate(server.ctx, purchase.change({ state: "expired" }));
        expect(await entitlementOf(user)).toMatchObject({ trialUsed, status });
      }
    });

    test("the refund of an old purchase leaves a newer one working", async () => {
      const { user, purchase: old } = await subscriber();
      await sell({ plan: "p12m" }).redeem(user);
      await applyStoreUpdate(server.ctx, old.change({ state: "refunded" }));
      expect(await entitlementOf(user)).toMatchObject({ active: true, plan: "p12m" });
    });

    test("a renewal that the store has not announced is found at expiry", async () => {
      const { user, purchase } = await subscriber({ state: "trial" });
      const { expiresAt } = purchase.change({ state: "paid", expiresAt: clock.now() + 90 * DAY });
      await server.advance(DAY);
      expect(await entitlementOf(user)).toMatchObject({
        status: "paid",
        expiresAt: toIso(expiresAt),
      });
    });

    test("with the store down, a renewing subscription lasts one more hour", async () => {
      const { user, purchase } = await subscriber();
      purchase.setMood("down");
      await server.advance(DAY);
      expect((await entitlementOf(user)).active).toBe(true);
      await server.advance(HOUR - MINUTE);
      expect((await entitlementOf(user)).active).toBe(true);
      await server.advance(MINUTE);
      expect(await entitlementOf(user)).toMatchObject({ active: false, status: "expired" });
    });

    test("a store that is down is asked once a minute, and believed when it is back", async () => {
      const { user, purchase } = await subscriber();
      purchase.setMood("down");
      await server.advance(DAY);
      for (let call = 0; call < 3; call++) await entitlementOf(user);
      expect(purchase.timesAsked()).toBe(2);
      purchase.setMood();
      purchase.change({ state: "on_hold" });
      await server.advance(MINUTE);
      expect(await entitlementOf(user)).toMatchObject({ active: false, status: "on_hold" });
    });

    test("a store that never answers counts as down", async () => {
      const { user, purchase } = await subscriber();
      purchase.setMood("silent");
      await server.advance(DAY);
      const answer = entitlementOf(user);
      await eventually(() => expect(purchase.timesAsked()).toBe(2));
      await server.advance(MINUTE);
      expect((await answer).active).toBe(true);
    });

    test.each(["cancelled", "grace"] as const)(
      "with the store down, a %s subscription stops on time",
      async (state) => {
        const { user, purchase } = await subscriber({ state });
        purchase.setMood("down");
        await server.advance(DAY);
        expect((await entitlementOf(user)).active).toBe(false);
      },
    );

    test("once the store has said that nothing renewed, its going down gives no leeway", async () => {
      const { user, purchase } = await subscriber();
      await server.advance(DAY);
      expect((await entitlementOf(user)).active).toBe(false);
      purchase.setMood("down");
      await server.advance(2 * MINUTE);
      expect((await entitlementOf(user)).active).toBe(false);
    });

    test("the local toggle ends on time, with no renewal and no leeway", async () => {
      const user = await makeUser(server);
      await entitle(user, clock.now() + MINUTE);
      await server.advance(MINUTE);
      expect(await entitlementOf(user)).toMatchObject({ active: false, status: "expired" });
    });

    test("one notice comes three days before a trial ends, and none for a paid period", async () => {
      const expiresAt = clock.now() + 30 * DAY;
      const [trial, paid] = [
        await subscriber({ state: "trial", expiresAt }),
        await subscriber({ expiresAt }),
      ];
      const notices = async ({ user }: typeof trial) => (await user.call("listNotices")).items;
      await server.advance(27 * DAY - HOUR);
      expect(await notices(trial)).toEqual([]);
      await server.advance(HOUR);
      await server.advance(DAY);
      expect(await notices(trial)).toMatchObject([
        { kind: "trial_ending", endsAt: toIso(expiresAt) },
      ]);
      expect(await notices(paid)).toEqual([]);
    });
  },
  { clock, verifier },
);
