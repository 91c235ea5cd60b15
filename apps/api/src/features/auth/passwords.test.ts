import { expect, spyOn, test } from "bun:test";
import { createPasswords } from "./passwords";

test("however many sign in at once, only four hashes hold memory", async () => {
  let [running, most] = [0, 0];
  using hash = spyOn(Bun.password, "hash").mockImplementation(async () => {
    most = Math.max(most, ++running);
    await Bun.sleep(0);
    running--;
    return "hash";
  });
  const passwords = createPasswords();
  await Promise.all(Array.from({ length: 500 }, () => passwords.matches("password", undefined)));
  expect([most, hash.mock.calls.length]).toEqual([4, 500]);
});
