import { expect, test } from "bun:test";
import { createInbox } from "./inbox";

function makeInbox() {
  const timers = [];
  const handled = [];
  const inbox = createInbox({ after: (_, task) => timers.push(task) });
  const send = (sender, name) => inbox.receive(sender, () => handled.push(name));
  return { inbox, timers, handled, send, endRound: () => timers.shift()() };
}

function makeCrowdedInbox() {
  const made = makeInbox();
  for (let sender = 0; sender < 4; sender++) made.send({}, "early");
  made.endRound();
  made.handled.length = 0;
  return made;
}

test("one phone is never kept waiting, however fast it sends", () => {
  const { send, endRound, handled } = makeInbox();
  const phone = {};
  for (let count = 0; count < 10; count++) send(phone, count);
  endRound();
  send(phone, 10);
  expect(handled).toHaveLength(11);
});

test("a crowd's messages wait for the end of the round, and keep their order", () => {
  const { send, endRound, handled } = makeCrowdedInbox();
  send({}, "first");
  send({}, "second");
  expect(handled).toEqual([]);
  endRound();
  expect(handled).toEqual(["first", "second"]);
});

test("a flush handles what waits, once", () => {
  const { inbox, send, endRound, handled } = makeCrowdedInbox();
  send({}, "last words");
  inbox.flush();
  expect(handled).toEqual(["last words"]);
  endRound();
  expect(handled).toEqual(["last words"]);
});

test("no timer is left once the crowd is quiet", () => {
  const { endRound, timers } = makeCrowdedInbox();
  endRound();
  expect(timers).toEqual([]);
});
