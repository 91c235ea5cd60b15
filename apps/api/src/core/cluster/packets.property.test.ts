import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { createPacketReader, toParts } from "./packets";

const texts = fc
  .tuple(fc.string({ unit: "binary" }), fc.nat(1500))
  .map(([text, times]) => text.repeat(times));

test("packets of any length and script fit NOTIFY, and are read back whole", () => {
  fc.assert(
    fc.property(fc.array(texts, { maxLength: 4 }), (sent) => {
      const from = crypto.randomUUID();
      const parts = sent.flatMap((text, id) => toParts({ from, id, json: JSON.stringify(text) }));
      for (const part of parts) expect(Buffer.byteLength(part)).toBeLessThan(8000);
      // PostgreSQL drops a payload that repeats within a transaction.
      expect(new Set(parts).size).toBe(parts.length);

      const read = createPacketReader();
      const packets = parts.flatMap((part) => read(part) ?? []);
      expect(packets.map(({ json }) => JSON.parse(json))).toEqual(sent);
    }),
    { seed: 1, numRuns: 40 },
  );
});
