import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { createPeers } from "./peers";

function listen() {
  const timers = new Set<() => void>();
  const heard = { opened: [] as number[], missed: 0, time: 0 };
  const clock = {
    now: () => heard.time,
    elapsed: () => heard.time,
    after: (_: number, task: () => void) => (timers.add(task), () => void timers.delete(task)),
  };
  const peers = createPeers(clock, {
    open: ({ number }) => heard.opened.push(number),
    met() {},
    missed: () => (heard.missed += 1),
  });
  const receive = (number: number, leaving = false) =>
    peers.receive({ from: "a", number, leaving });
  return { peers, heard, receive, wait: () => timers.forEach((task) => task()) };
}

const afterGreeting = Array.from({ length: 12 }, (_, index) => index + 2);

test("letters are opened in order, and a loss is reported exactly when there is a gap", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(afterGreeting), (arrived) => {
      const { heard, receive, wait } = listen();
      for (const number of [1, ...arrived]) receive(number);
      wait();
      const inOrder = [1, ...arrived].sort((a, b) => a - b);
      expect(heard.opened).toEqual(inOrder);
      expect(heard.missed > 0).toBe(inOrder.at(-1) !== inOrder.length);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test("meeting a server that has spoken before counts as a loss", () => {
  const { heard, receive } = listen();
  receive(5);
  expect(heard).toMatchObject({ opened: [5], missed: 1 });
});

test("a server that falls silent counts as a loss, and one that says goodbye does not", () => {
  for (const leaving of [false, true]) {
    const { peers, heard, receive } = listen();
    receive(1);
    receive(2, leaving);
    heard.time += 15_000;
    peers.forgetSilent();
    expect([peers.any(), heard.missed]).toEqual([false, leaving ? 0 : 1]);
  }
});
