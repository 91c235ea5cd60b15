import { expect, test } from "bun:test";
import { join } from "node:path";
import { DAY } from "@rtgo/shared";
import {
  describeOnBothDatabases,
  eventually,
  makeLiveGame,
  makeTeam,
  makeUser,
  planGame,
  request,
  visitorOf,
} from "@rtgo/testing";
import { tablesHolding } from "../privacy/tables-holding";

const OPERATOR = join(import.meta.dir, "../../../api/src/operator/main.ts");

describeOnBothDatabases("reports and suspension", (server) => {
  const operator = (...args) =>
    Bun.spawn([process.execPath, "--no-env-file", OPERATOR, ...args], {
      env: { API_URL: server.url },
    }).stdout.text();
  const pair = async () => [await makeUser(server, "Ana"), await makeUser(server, "Ben")];
  const deleteAccount = (user) => user.call("deleteMe", { body: { username: user.username } });

  test("the operator, and no user, reads reports: newest first and one to a line", async () => {
    expect(await operator("reports")).toBe("No reports.\n");
    const [ana, ben] = await pair();
    await ana.call("reportUser", { body: { userId: ben.id, reason: "spam" } });
    const details = "Two\nlines \u001b[2Jhere";
    await ben.call("reportUser", { body: { userId: ana.id, reason: "other", details } });

    expect((await operator("reports")).trim().split("\n")).toEqual([
      expect.stringContaining(
        `@${ben.username} reported @${ana.username} for other: Two lines  [2Jhere`,
      ),
      expect.stringContaining(`@${ana.username} reported @${ben.username} for spam`),
    ]);
    expect((await ana.refusal("listReports")).status).toBe(401);
    expect((await ben.call("listNotices")).items).toEqual([]);
  });

  test("a report outlives a block and both accounts, for 90 days", async () => {
    const [ana, ben] = await pair();
    await ana.call("blockUser", { body: { userId: ben.id } });
    await ana.call("reportUser", { body: { userId: ben.id, reason: "harassment" } });
    await ben.call("reportUser", { body: { userId: ana.id, reason: "spam" } });
    await deleteAccount(ben);
    await server.advance(89 * DAY);

    const listed = await operator("reports");
    expect(listed).toContain(`@${ana.username} reported @${ben.username} (deleted) for harassment`);
    expect(listed).toContain(`a deleted account reported @${ana.username} for spam`);
    await server.advance(1.1 * DAY);
    expect(await tablesHolding(server, [ben.id, ben.username])).toEqual([]);
  });

  test("a suspended user is signed out, out of live games, and told why", async () => {
    const { gameId, ana, bo, cy } = await makeTeam(server);
    const [ownLive, planned] = [
      await makeLiveGame(bo, [cy]),
      await planGame(ana, { accepted: [bo] }),
    ];
    await bo.move();

    const said = await operator("suspend", `@${bo.username}`, "--reason", "Threats in chat");
    expect(said).toBe(`@${bo.username} is suspended.\n`);
    await eventually(() => expect(bo.socket.connected).toBe(false));
    await eventually(() =>
      expect(ana.received("player:left")).toContainEqual({ gameId, userId: bo.id }),
    );
    expect(JSON.stringify(await ana.snapshot())).not.toContain(bo.id);
    expect((await cy.call("getGame", { params: ownLive })).state).toBe("ended");
    expect((await request(server.url, "getMe", {}, bo.tokens.accessToken)).status).toBe(401);

    const visitor = visitorOf(server);
    const { email, password } = bo;
    const told = { status: 403, reason: "account_suspended", note: "Threats in chat" };
    expect((await visitor.refusal("refresh", { body: bo.tokens })).status).toBe(401);
    expect(await visitor.refusal("login", { body: { email, password } })).toMatchObject(told);
    await visitor.call("requestPasswordReset", { body: { email } });
    const reset = { email, password: "another password", code: "000000" };
    expect(await visitor.refusal("resetPassword", { body: reset })).toMatchObject(told);
    // Only its owner learns of it.
    expect((await visitor.refusal("login", { body: reset })).reason).toBe("wrong_password");

    expect(await operator("unsuspend", bo.username)).toBe(`${bo.username} can sign in.\n`);
    expect((await bo.call("getGame", { params: planned })).invitation?.state).toBe("accepted");
  });

  test("no sign-in that races a suspension keeps its session", async () => {
    const visitor = visitorOf(server);
    const signIn = () => visitor.send("loginWithFacebook", { body: { token: "local" } });
    const params = { username: "racer" };
    const { accessToken } = await (await signIn()).json();
    await request(server.url, "updateMe", { body: params }, accessToken);
    const token = await server.ctx.tokens.signOperator();

    const earlier = Array.from({ length: 10 }, signIn);
    const suspended = request(server.url, "suspendUser", { params, body: {} }, token);
    const answers = await Promise.all([...earlier, ...Array.from({ length: 10 }, signIn)]);
    expect((await suspended).status).toBe(204);
    for (const answer of answers.filter(({ status }) => status !== 403)) {
      const session = await answer.json();
      expect([
        answer.status,
        (await request(server.url, "getMe", {}, session.accessToken)).status,
      ]).toEqual([200, 401]);
    }
    expect((await signIn()).status).toBe(403);
  });
});
