import { describe, expect, test } from "bun:test";
import { join } from "node:path";
import { DAY, toIso } from "@rtgo/shared";
import {
  entitle,
  eventually,
  makeUser,
  serverForTests,
  setStatus,
  type TestServer,
} from "@rtgo/testing";
import { playScene } from "./scene";

const MAIN = join(import.meta.dir, "../../../api/src/operator/main.ts");

async function operator({ url }: Pick<TestServer, "url">, args: string[], env = {}) {
  const child = Bun.spawn([process.execPath, "--no-env-file", MAIN, ...args], {
    env: { API_URL: url, ...env },
    stderr: "pipe",
  });
  const [out, err] = await Promise.all([child.stdout.text(), child.stderr.text()]);
  return { code: await child.exited, said: out + err };
}

describe("the operator's commands, with the server's secret", () => {
  const env = { AUTH_SECRET: "a secret of more than thirty-two characters" };
  const server = serverForTests({ env });

  test("grant gives several users access through the day named, and revoke ends it", async () => {
    const [first, second] = [await makeUser(server), await makeUser(server)];
    const names = [first.username, `@${second.username.toUpperCase()}`];
    expect((await operator(server, ["grant", ...names, "--until", "2100-06-30"], env)).code).toBe(
      0,
    );
    expect(await second.call("getEntitlement")).toMatchObject({
      active: true,
      status: "granted",
      expiresAt: "2100-06-30T23:59:59.999Z",
      trialUsed: false,
    });

    const { said } = await operator(server, ["revoke", first.username], env);
    expect(said).toBe(`${first.username} has no access.\n`);
    expect((await first.call("getEntitlement")).status).toBe("expired");
  });

  test("a grant is kept beside a purchase: the later end wins, and revoking leaves the purchase", async () => {
    const user = await makeUser(server);
    const paidUntil = toIso(server.clock.now() + 10 * DAY);
    await entitle(user, paidUntil);
    await operator(server, ["grant", user.username, "--days", "20"], env);
    expect((await user.call("getEntitlement")).status).toBe("granted");
    const { said } = await operator(server, ["revoke", user.username], env);
    expect(said).toContain(`until ${paidUntil}, through their own subscription`);
  });

  test.each([
    [["grant", "nobody_here"], "No user is named nobody_here"],
    [["grant"], "Name at least one user"],
    [["grant", "ridge", "--months", "soon"], `--months can't be "soon"`],
    [["grant", "ridge", "--until", "2020-01-01"], "Use a time in the future"],
    [["grant", "ridge", "--days", "1", "--months", "1"], "Give one of"],
    [["grant", "ridge", "--all"], "Give usernames or --all, not both"],
    [["grant", "--all", "--until", "2020-01-01"], "Use a time in the future"],
    [["promote"], `There is no command "promote"`],
  ])("%j fails with: %s", async (args, message) => {
    expect(await operator(server, args, env)).toEqual({
      code: 1,
      said: expect.stringContaining(message),
    });
  });

  test("another secret is refused, and so is a user's own token", async () => {
    const user = await makeUser(server);
    const { said } = await operator(server, ["grant", user.username], { AUTH_SECRET: "another" });
    expect(said).toContain("not this server's secret");
    const call = { params: { username: user.username }, body: { until: "2100-01-01T00:00:00Z" } };
    expect((await user.refusal("grantAccess", call)).status).toBe(401);
    expect((await user.call("getEntitlement")).active).toBe(false);
  });
});

describe("the operator's commands, in local mode with no secret set", () => {
  const server = serverForTests();

  test("grant gives a year", async () => {
    const user = await makeUser(server);
    await operator(server, ["grant", user.username]);
    const { expiresAt } = await user.call("getEntitlement");
    expect((Date.parse(expiresAt!) - Date.now()) / DAY).toBeWithin(364, 367);
  });

  test("a stopped server is named", () =>
    server.restart(async () => {
      const { said } = await operator(server, ["revoke", "ridge"]);
      expect(said).toContain(`No server answers at ${server.url}`);
    }));
});

describe("a whole club", () => {
  const server = serverForTests();
  const statusOf = async (user) => (await user.call("getEntitlement")).status;
  const run = async (...args: string[]) => (await operator(server, args)).said;

  test("grant --all covers later accounts too, and access lists each source", async () => {
    const [free, payer] = [await makeUser(server), await makeUser(server)];
    expect(await run("access")).toBe("Nobody has access.\n");
    await entitle(payer, "2090-01-01T00:00:00.000Z");
    await run("grant", payer.username, "--until", "2080-06-30");
    await setStatus(await makeUser(server), "on_hold");
    const socket = await free.connect();

    await run("grant", "--all", "--until", "2100-06-30");
    await socket.waitFor("refresh", ({ topic }) => topic === "entitlement");
    expect([await statusOf(free), await statusOf(await makeUser(server))]).toEqual([
      "granted",
      "granted",
    ]);
    expect((await run("access")).trim().split("\n")).toEqual([
      "Every account has access until 2100-06-30T23:59:59.999Z, later ones too.",
      `${payer.username}: grant until 2080-06-30T23:59:59.999Z, subscription (paid) until 2090-01-01T00:00:00.000Z`,
    ]);
  });

  test("revoke --all stops players mid-game, and leaves purchases and single grants alone", async () => {
    const { player, teammate, socket, teammateSocket, gameId } = await playScene(server);
    const named = await makeUser(server);
    await run("grant", "--all", "--days", "2");
    await run("grant", named.username, "--days", "1");
    await setStatus(player, "never");
    expect(await statusOf(player)).toBe("granted");

    await run("revoke", "--all");
    expect(await socket.waitFor("entitlement:stopped")).toEqual({ gameId });
    expect(await Promise.all([player, teammate, named].map(statusOf))).toEqual([
      "never",
      "paid",
      "granted",
    ]);
    await eventually(async () => {
      const { positions } = await teammate.call("getLiveSnapshot", { params: { id: gameId } });
      expect(positions.filter(({ sharing }) => sharing)).toMatchObject([{ userId: teammate.id }]);
    });
    expect(teammateSocket.received("entitlement:stopped")).toEqual([]);
  });

  test("a grant to all ends by itself", async () => {
    const user = await makeUser(server);
    await run("grant", "--all", "--days", "1");
    await server.advance(DAY + 60_000);
    expect(await statusOf(user)).toBe("never");
  });
});
