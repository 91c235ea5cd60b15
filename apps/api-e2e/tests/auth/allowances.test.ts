import { describe, expect, test } from "bun:test";
import { HOUR } from "@rtgo/shared";
import { makeUser, serverForTests, visitorOf } from "@rtgo/testing";

const [OWNER, STRANGER] = ["192.0.2.1", "192.0.2.2"];

/** The statuses of one call, made once under each forwarded address in turn. */
async function statuses(server, name, body, addresses) {
  const seen = [];
  for (const address of addresses) {
    const headers = { "x-forwarded-for": address };
    seen.push((await visitorOf(server).send(name, { body, headers })).status);
  }
  return seen;
}

const each = (count, address) => Array.from({ length: count }, (_, index) => address(index));
const wrongCode = () => ({ email: `${crypto.randomUUID()}@example.org`, code: "111111" });

describe("with no proxy configured", () => {
  const server = serverForTests({ env: { RATE_LIMITS: undefined } });

  test("a forwarded address is ignored", async () => {
    const claimed = each(11, (index) => `192.0.2.${index}`);
    expect((await statuses(server, "confirm", wrongCode(), claimed)).at(-1)).toBe(429);
  });
});

describe("behind one proxy", () => {
  const server = serverForTests({ env: { RATE_LIMITS: undefined, TRUSTED_PROXIES: "1" } });
  const from = async (address, name, body, times = 1) =>
    (await statuses(server, name, body, Array(times).fill(address))).at(-1);

  test("only the address that the proxy added counts", async () => {
    const body = wrongCode();
    const claimed = each(11, (index) => `198.51.100.${index}, ${STRANGER}`);
    expect((await statuses(server, "confirm", body, claimed)).at(-1)).toBe(429);
    expect(await from(`${STRANGER}, ${OWNER}`, "confirm", body)).toBe(400);
  });

  test("a stranger who uses up their mails and tries leaves the owner theirs", async () => {
    const { email, password } = await makeUser(server);
    const guess = { email, code: "111111", password: "a stranger's" };
    expect(await from(STRANGER, "requestPasswordReset", guess, 12)).toBe(429);
    expect(await from(STRANGER, "resetPassword", guess, 31)).toBe(429);
    expect(await from(STRANGER, "login", guess, 11)).toBe(429);

    expect(await from(OWNER, "login", { email, password })).toBe(200);
    expect(await from(OWNER, "requestPasswordReset", { email })).toBe(204);
    expect(await from(OWNER, "resetPassword", { email, code: "000000", password })).toBe(200);
  });

  test("on the stranger's own network, code entry opens again within the hour", async () => {
    const body = wrongCode();
    expect(await from(STRANGER, "confirm", body, 31)).toBe(429);
    await server.advance(HOUR);
    expect(await from(STRANGER, "confirm", body)).toBe(400);
  });

  test("many networks together get an address ten mails an hour", async () => {
    const networks = each(11, (index) => `192.0.2.${index}`);
    const seen = await statuses(server, "requestPasswordReset", wrongCode(), networks);
    expect(seen.slice(-2)).toEqual([204, 429]);
  });

  test("slow guessing gets twenty codes a day, and one network can't take them all", async () => {
    const body = wrongCode();
    const mailed = { stranger: 0, others: 0 };
    for (let hour = 0; hour < 6; hour++) {
      const askers = hour < 3 ? each(6, () => STRANGER) : each(6, (at) => `198.51.100.${at}`);
      const seen = await statuses(server, "requestPasswordReset", body, askers);
      mailed[hour < 3 ? "stranger" : "others"] += seen.filter((status) => status === 204).length;
      await server.advance(HOUR);
    }
    expect(mailed).toEqual({ stranger: 12, others: 8 });
  });
});
