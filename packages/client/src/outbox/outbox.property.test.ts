import { expect, test } from "bun:test";
import { MINUTE, Refusal } from "@rtgo/shared";
import * as fc from "fast-check";
import { z } from "zod";
import { NoConnection } from "../common/failures";
import { createSimulatedDevice } from "../simulated/device";
import { createManualClock } from "../simulated/manual-clock";
import { openRecords } from "../storage/records";
import { createOutbox } from "./outbox";

const settle = () => new Promise((resolve) => setImmediate(resolve));
const schema = z.object({ n: z.number(), lane: z.string(), isBad: z.boolean() });

async function launch(device, send) {
  const clock = createManualClock();
  const report = (error) => expect.unreachable(String(error));
  const records = await openRecords(device.storage, "", report);
  const outbox = createOutbox({ records, device, clock, report });
  const kind = { schema, lane: ({ lane }) => lane, onRefused() {} };
  const queues = {
    single: outbox.register({ ...kind, name: "single", send: (item) => send([item]) }),
    batch: outbox.registerBatched({ ...kind, name: "batch", batchSize: 3, maxQueued: 999, send }),
  };
  const kill = () => (outbox.close(), records.close());
  return { outbox, queues, clock, kill };
}

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      add: fc.constantFrom("single", "batch"),
      lane: fc.constantFrom("a", "b"),
      isBad: fc.boolean(),
    }),
  },
  fc.record({ signal: fc.constantFrom("good", "none", "requestsLost", "acksLost") }),
  fc.constantFrom({ kill: true }, { wait: true }),
);

test("through outages, lost acks and kills, every good item arrives, in its lane's order", () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 80 }), async (steps) => {
      const device = createSimulatedDevice();
      const arrived = new Map();
      const expected = [];
      let signal = "good";
      async function send(items) {
        if (signal === "requestsLost") throw new NoConnection();
        if (items[0].payload.isBad) throw new Refusal("invalid_input", "Bad");
        for (const { clientId, payload } of items) arrived.set(clientId, payload);
        if (signal === "acksLost") throw new NoConnection();
      }

      let app = await launch(device, send);
      for (const [n, next] of [...steps, { signal: "good" }].entries()) {
        if (next.add) {
          const payload = { n, lane: next.lane, isBad: next.isBad && next.add === "single" };
          if (!payload.isBad) expected.push(payload);
          await app.queues[next.add].add(payload);
        } else if (next.signal) {
          ({ signal } = next);
          device.network.set(signal !== "none");
        } else if (next.kill) {
          await app.kill();
          app = await launch(device, send);
        } else {
          app.clock.advance(MINUTE);
          await settle();
        }
      }
      await app.outbox.flush();

      for (const name of ["a", "b"]) {
        const inLane = ({ lane }) => lane === name;
        expect([...arrived.values()].filter(inLane)).toEqual(expected.filter(inLane));
      }
      expect(app.outbox.size()).toBe(0);
      expect(device.storage.entries.size).toBe(0);
    }),
    { seed: 7, numRuns: 200 },
  ));

test("whatever is in a damaged chunk, the outbox opens and the other chunks are sent", () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(
        fc.string(),
        fc.json().map((data) => `{"v":1,"data":${data}}`),
        fc.json().map((payload) => {
          const entry = `{"kind":"single","clientId":"x","queuedAt":1,"payload":${payload}}`;
          return `{"v":1,"data":[${entry}]}`;
        }),
      ),
      async (damage) => {
        const device = createSimulatedDevice();
        const arrived = [];
        const send = async (items) => arrived.push(...items.map(({ payload }) => payload.n));
        device.network.set(false);
        const first = await launch(device, send);
        for (let n = 0; n < 20; n++) await first.queues.single.add({ n, lane: "a", isBad: false });
        await first.kill();

        device.storage.entries.set("outbox/1", damage);
        device.network.set(true);
        await (await launch(device, send)).outbox.flush();
        expect(arrived).toEqual([16, 17, 18, 19]);
      },
    ),
    { seed: 7, numRuns: 60 },
  ));
