import { afterEach, expect, test } from "bun:test";
import { createLocalBilling, createSimulatedDevice } from "@rtgo/client";
import { DAY, ENTITLEMENT_STATUSES, MINUTE, SECOND } from "@rtgo/shared";
import { entitle, eventually, makeUser, serverForTests, startPhone } from "@rtgo/testing";
import type { TestPhone, TestPhoneOptions, TestUser } from "@rtgo/testing";

const server = serverForTests();
const phones: TestPhone[] = [];
afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.kill();
    expect(phone.errors).toEqual([]);
  }
});

async function phoneOf(user?: TestUser, options?: TestPhoneOptions) {
  const phone = await startPhone(server, user ?? (await makeUser(server)), options);
  phones.push(phone);
  await phone.account.gate.check();
  return phone;
}
const gateOf = (phone: TestPhone) => phone.account.gate;
const step = (phone: TestPhone) => gateOf(phone).checkout.store.getState();
const known = (phone: TestPhone) => gateOf(phone).store.getState().entitlement;
const storeOf = (phone: TestPhone) => createLocalBilling(phone.device, server.clock);

async function switchTo(phone: TestPhone, { email, password }: TestUser) {
  await phone.client.signIn(await phone.client.api.login({ body: { email, password } }));
  await gateOf(phone).check();
}

test("a purchase starts the plan's trial, which then renews by itself", async () => {
  const phone = await phoneOf();
  await gateOf(phone).checkout.buy("p3m");
  expect(step(phone)).toEqual({ step: "settled", errand: "purchase", active: true });
  expect(known(phone)).toMatchObject({ status: "trial", plan: "p3m" });

  const changes: boolean[] = [];
  gateOf(phone).onAccessChange((has) => changes.push(has));
  await server.advance(32 * DAY);
  await eventually(() => expect(known(phone)?.status).toBe("paid"));
  expect(changes).toEqual([]);
});

test.each([
  ["cancelled", { step: "idle" }],
  ["fails", { step: "failed", errand: "purchase" }],
] as const)("a purchase that %s gives nothing, and can be tried again", async (outcome, state) => {
  const phone = await phoneOf();
  await storeOf(phone).setOutcome(outcome);
  await gateOf(phone).checkout.buy("p3m");
  expect([step(phone), gateOf(phone).hasAccess()]).toEqual([state, false]);
  await storeOf(phone).setOutcome("succeeds");
  await gateOf(phone).checkout.buy("p3m");
  expect(gateOf(phone).hasAccess()).toBe(true);
});

test("a failed resubscription is still shown as failed after the check that follows it", async () => {
  const device = createSimulatedDevice();
  const purchase = () => Promise.reject(new Error("Card declined"));
  const billing = { ...createLocalBilling(device, server.clock), purchase };
  const phone = await phoneOf(undefined, { device, billing });
  await billing.setState("expired");
  await gateOf(phone).checkout.restore();
  await gateOf(phone).checkout.buy("p3m");
  await gateOf(phone).check();
  expect(step(phone)).toEqual({ step: "failed", errand: "purchase" });
});

test("a pending purchase gives access at the first check after its approval", async () => {
  const phone = await phoneOf();
  await storeOf(phone).setOutcome("pending");
  await gateOf(phone).checkout.buy("p6m");
  expect(known(phone)).toMatchObject({ status: "pending", active: false });
  await storeOf(phone).setState("trial");
  await gateOf(phone).check();
  expect(known(phone)).toMatchObject({ status: "trial", active: true, plan: "p6m" });
});

test("paid with no signal: the proof outlives a restart, and nobody pays twice", async () => {
  const device = createSimulatedDevice();
  const store = createLocalBilling(device, server.clock);
  let charges = 0;
  const purchase: typeof store.purchase = (...args) => ((charges += 1), store.purchase(...args));
  // With a store that remembers nothing, only the kept proof can activate the purchase.
  const billing = { ...store, purchase, getEntitlement: async () => null };
  const phone = await phoneOf(undefined, { device, billing });

  device.network.set(false);
  await Promise.all([gateOf(phone).checkout.buy("p3m"), gateOf(phone).checkout.buy("p3m")]);
  await phone.launch();
  expect(step(phone)).toEqual({ step: "activating", errand: "purchase", delayed: true });
  expect(gateOf(phone).hasAccess()).toBe(false);
  await gateOf(phone).checkout.buy("p12m");

  device.network.set(true);
  await eventually(() => expect(gateOf(phone).hasAccess()).toBe(true));
  await gateOf(phone).checkout.buy("p12m");
  expect(charges).toBe(1);
});

test("a proof that the server can't verify yet is sent again unasked", async () => {
  const phone = await phoneOf();
  await storeOf(phone).setOutcome("activating");
  await gateOf(phone).checkout.buy("p3m");
  expect(step(phone).step).toBe("activating");
  await server.advance(30 * SECOND);
  await eventually(() => expect(gateOf(phone).hasAccess()).toBe(true));
});

test("an app killed while the store was charging activates the purchase at its next start", async () => {
  const device = createSimulatedDevice();
  const store = createLocalBilling(device, server.clock);
  const charged = Promise.withResolvers<unknown>();
  const purchase = () => new Promise<never>(() => charged.resolve(store.purchase("p3m")));
  const phone = await phoneOf(undefined, { device, billing: { ...store, purchase } });
  void gateOf(phone).checkout.buy("p3m");
  await charged.promise;
  await phone.launch();
  await gateOf(phone).check();
  expect(known(phone)?.status).toBe("trial");
});

test("restore tells apart nothing found, restored and expired", async () => {
  const phone = await phoneOf();
  const restored = async () => (await gateOf(phone).checkout.restore(), step(phone));
  expect(await restored()).toEqual({ step: "nothingFound" });
  await storeOf(phone).setState("paid");
  expect(await restored()).toEqual({ step: "settled", errand: "restore", active: true });
  await storeOf(phone).setState("expired");
  expect(await restored()).toEqual({ step: "settled", errand: "restore", active: false });
});

test("someone else who signs in inherits nothing, and can't restore the purchase", async () => {
  const phone = await phoneOf();
  await gateOf(phone).checkout.buy("p3m");
  await switchTo(phone, await makeUser(server));
  expect([known(phone)?.status, step(phone).step]).toEqual(["never", "idle"]);
  await gateOf(phone).checkout.restore();
  expect(step(phone)).toEqual({ step: "refused", code: "purchase_taken" });
  expect(gateOf(phone).hasAccess()).toBe(false);
});

test("a purchase that is still activating waits for its own account", async () => {
  const buyer = await makeUser(server);
  const phone = await phoneOf(buyer);
  await storeOf(phone).setOutcome("activating");
  await gateOf(phone).checkout.buy("p3m");
  await switchTo(phone, await makeUser(server));
  await server.advance(MINUTE);
  await gateOf(phone).check();
  expect(gateOf(phone).hasAccess()).toBe(false);
  await switchTo(phone, buyer);
  expect(gateOf(phone).hasAccess()).toBe(true);
});

test("an account whose purchase failed does not take what the next one paid for", async () => {
  const [first, buyer] = [await makeUser(server), await makeUser(server)];
  const phone = await phoneOf(first);
  await storeOf(phone).setOutcome("fails");
  await gateOf(phone).checkout.buy("p3m");
  await switchTo(phone, buyer);
  await storeOf(phone).setOutcome("activating");
  await gateOf(phone).checkout.buy("p3m");
  await phone.client.signOut();
  await server.advance(MINUTE);

  await switchTo(phone, first);
  expect(gateOf(phone).hasAccess()).toBe(false);
  await switchTo(phone, buyer);
  expect(gateOf(phone).hasAccess()).toBe(true);
});

test("an account that had its trial gets none on a new phone", async () => {
  const user = await makeUser(server);
  const first = await phoneOf(user);
  await gateOf(first).checkout.buy("p3m");
  await gateOf(first).testStore!.setStatus("expired");
  const second = await phoneOf(user);
  await gateOf(second).checkout.buy("p3m");
  expect(known(second)?.status).toBe("paid");
});

test("the test store's panel sets every status, whatever came before", async () => {
  const user = await makeUser(server);
  await entitle(user);
  const phone = await phoneOf(user);
  for (const status of [...ENTITLEMENT_STATUSES, ...ENTITLEMENT_STATUSES.toReversed()]) {
    for (const before of ["pending", "paid"] as const) {
      await gateOf(phone).testStore!.setStatus(before);
      await gateOf(phone).testStore!.setStatus(status);
      expect((await user.call("getEntitlement")).status).toBe(status);
    }
    await server.advance(MINUTE);
  }
});

test.each(["trial", "granted"] as const)("the panel expires a %s in 10 seconds", async (status) => {
  const phone = await phoneOf();
  await gateOf(phone).testStore!.setStatus(status);
  await gateOf(phone).testStore!.expireSoon();
  expect(gateOf(phone).hasAccess()).toBe(true);
  await server.advance(12 * SECOND);
  await eventually(() => expect(known(phone)).toMatchObject({ active: false, status: "expired" }));
});
