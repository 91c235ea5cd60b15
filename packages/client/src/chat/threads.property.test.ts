import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { allMessages, countUnread, withMessages } from "./threads";

const seeded = { seed: 9, numRuns: 200 };
const address = fc.constantFrom(
  { senderId: "me", recipientId: null },
  { senderId: "ana", recipientId: null },
  { senderId: "ana", recipientId: "me" },
  { senderId: "me", recipientId: "ana" },
  { senderId: "bo", recipientId: "me" },
);
const conversation = fc
  .array(address, { maxLength: 40 })
  .map((all) => all.map((each, index) => ({ ...each, id: `${index}`, seq: index + 1 })));

test("pages and pushes give the same threads in any order, and with any repeats", () => {
  const deliveries = conversation.chain((messages) =>
    fc.tuple(fc.constant(messages), fc.array(fc.shuffledSubarray(messages), { maxLength: 5 })),
  );
  fc.assert(
    fc.property(deliveries, ([messages, batches]) => {
      const pieced = [...batches, messages].reduce(
        (all, batch) => withMessages(all, batch, "me"),
        {},
      );
      expect(pieced).toEqual(withMessages({}, messages, "me"));
      expect(allMessages(pieced)).toHaveLength(messages.length);
      expect(pieced).not.toHaveProperty("me");
    }),
    seeded,
  );
});

test("unread messages are those of others after the read mark", () => {
  fc.assert(
    fc.property(conversation, fc.nat(40), (messages, readSeq) => {
      const counts = Object.values(withMessages({}, messages, "me")).map((thread) =>
        countUnread(thread, readSeq, "me"),
      );
      const expected = messages.filter(({ seq, senderId }) => seq > readSeq && senderId !== "me");
      expect(counts.reduce((sum, count) => sum + count, 0)).toBe(expected.length);
    }),
    seeded,
  );
});
