import { expect, mock, spyOn, test } from "bun:test";
import { MINUTE, Refusal, SECOND } from "@rtgo/shared";
import { z } from "zod";
import { NoConnection } from "../common/failures";
import { createSimulatedDevice } from "../simulated/device";
import { createManualClock } from "../simulated/manual-clock";
import { openRecords } from "../storage/records";
import { createOutbox } from "./outbox";

async function setUp(device = createSimulatedDevice()) {
  const clock = createManualClock();
  const report = mock();
  const records = await openRecords(device.storage, "", report);
  const outbox = createOutbox({ records, device, clock, report });
  const refused = [];
  const register = (rest) =>
    outbox.register({
      name: "note",
      schema: z.string(),
      onRefused: ({ payload }, { code }) => refused.push([payload, code]),
      ...rest,
    });
  async function wait(ms) {
    await Bun.sleep(0);
    clock.advance(ms);
    await Bun.sleep(0);
  }
  return { device, outbox, report, refused, register, wait };
}
const waitingIn = (queue) => queue.waiting.getState().map(({ payload }) => payload);
const failing = (error) => mock(() => Promise.reject(error));

test("a slow item holds up no other lane", async () => {
  const { register, wait } = await setUp();
  const voice = register({ name: "voice", send: () => new Promise(() => {}) });
  const text = register({ name: "text", send: async () => {} });
  await voice.add("long");
  await text.add("short");
  await wait(0);
  expect([waitingIn(voice), waitingIn(text)]).toEqual([["long"], []]);
});

test("a change of mind replaces an unsent item, and follows one that may have arrived", async () => {
  const kind = { send: failing(new NoConnection()), replaces: () => true };
  const { device, outbox, register } = await setUp();
  const answers = register(kind);
  device.network.set(false);
  await answers.add("yes");
  await answers.add("no");
  expect(waitingIn(answers)).toEqual(["no"]);

  device.network.set(true);
  await outbox.flush();
  outbox.close();
  device.network.set(false);
  const afterKill = (await setUp(device)).register(kind);
  await afterKill.add("yes after all");
  expect(waitingIn(afterKill)).toEqual(["no", "yes after all"]);
});

test("a kind with a limit on tries gives up after them", async () => {
  const { register, refused, wait } = await setUp();
  const send = failing(new NoConnection());
  await register({ send, maxTries: 4 }).add("voice");
  for (let round = 0; round < 6; round++) await wait(MINUTE);
  expect(send).toHaveBeenCalledTimes(4);
  expect(refused).toEqual([["voice", "unavailable"]]);
});

test("an item that keeps breaking the server is refused in the end, and the next goes", async () => {
  const { register, refused, outbox, wait } = await setUp();
  const queue = register({
    async send({ payload }) {
      if (payload === "poison") throw new Refusal("internal", "Broken");
    },
  });
  await queue.add("poison");
  await queue.add("fine");
  for (let round = 0; round < 10; round++) await wait(MINUTE);
  expect(refused).toEqual([["poison", "internal"]]);
  expect(outbox.size()).toBe(0);
});

test("an outage of any length refuses nothing", async () => {
  const { register, wait } = await setUp();
  const queue = register({ send: failing(new Refusal("unavailable", "Restarting")) });
  await queue.add("hello");
  for (let round = 0; round < 50; round++) await wait(MINUTE);
  expect(waitingIn(queue)).toEqual(["hello"]);
});

test("an outage uses up none of a kind's tries", async () => {
  const { register, wait } = await setUp();
  const queue = register({ send: failing(new Refusal("unavailable", "Down")), maxTries: 4 });
  await queue.add("voice");
  for (let round = 0; round < 10; round++) await wait(MINUTE);
  expect(waitingIn(queue)).toEqual(["voice"]);
});

test.each([new Refusal("internal", "Broken"), new Refusal("not_found", "Gone"), new Error("Bug")])(
  "a kind that is retried for ever outlasts %p",
  async (error) => {
    const { register, refused, wait } = await setUp();
    const send = failing(error);
    const queue = register({ send, retryForever: true });
    await queue.add("off");
    for (let round = 0; round < 20; round++) await wait(MINUTE);
    expect(waitingIn(queue)).toEqual(["off"]);
    expect(send.mock.calls.length).toBeLessThanOrEqual(21);

    send.mockResolvedValue(undefined);
    await wait(MINUTE);
    expect([waitingIn(queue), refused]).toEqual([[], []]);
  },
);

test("a rate limit is waited out, also when a flush is asked for", async () => {
  const { register, outbox, wait } = await setUp();
  const send = failing(new Refusal("rate_limited", "Slow down", { retryAfterS: 40 }));
  await register({ send }).add("hello");
  await wait(39 * SECOND);
  await outbox.flush();
  expect(send).toHaveBeenCalledTimes(1);
  await wait(SECOND);
  expect(send).toHaveBeenCalledTimes(2);
});

test("an item that can't be stored is reported, and still sent", async () => {
  const { device, register, outbox, report } = await setUp();
  const send = mock(async () => {});
  device.storage.locked = true;
  await register({ send }).add("hello");
  await outbox.flush();
  expect(send).toHaveBeenCalledTimes(1);
  expect(report).toHaveBeenCalled();
});

test("queueing writes one small record however long the queue is, and a full one drops its oldest", async () => {
  const { device, outbox } = await setUp();
  const sent = [];
  const queue = outbox.registerBatched({
    name: "fix",
    schema: z.number(),
    batchSize: 100,
    maxQueued: 1000,
    send: async (items) => sent.push(...items.map(({ payload }) => payload)),
  });
  device.network.set(false);
  const setItem = spyOn(device.storage, "setItem");
  for (let n = 0; n < 1000; n++) await queue.add(n);
  expect(setItem).toHaveBeenCalledTimes(1000);
  expect(Math.max(...setItem.mock.calls.map(([, text]) => text.length))).toBeLessThan(2000);

  await queue.add(1000);
  device.network.set(true);
  await outbox.flush();
  expect([sent.length, sent[0], sent.at(-1)]).toEqual([985, 16, 1000]);
});
