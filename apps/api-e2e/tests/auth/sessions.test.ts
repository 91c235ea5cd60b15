import { expect, test } from "bun:test";
import { DAY, MINUTE } from "@rtgo/shared";
import { describeOnBothDatabases, makeUser, request, visitorOf } from "@rtgo/testing";
import { sql } from "drizzle-orm";

describeOnBothDatabases("sessions", (server) => {
  const visitor = visitorOf(server);
  const statusWith = async (token: string) =>
    (await request(server.url, "getMe", {}, token)).status;
  const refresh = (refreshToken: string) => visitor.call("refresh", { body: { refreshToken } });

  test("an address is one account however it is typed, and a pasted code is accepted", async () => {
    await visitor.call("register", {
      body: { email: " Ridge@Example.org ", password: "café au lait" },
    });
    const { user } = await visitor.call("confirm", {
      body: { email: "RIDGE@example.org", code: "000 000" },
    });
    const body = { email: "ridge@example.org", password: "café au lait".normalize("NFD") };
    expect((await visitor.call("login", { body })).user.id).toBe(user.id);
  });

  test("a password needs 8 characters", async () => {
    const body = { email: "short@example.org", password: "1234567" };
    expect(await visitor.refusal("register", { body })).toMatchObject({
      status: 400,
      field: "password",
    });
  });

  test("the local code opens no account that already exists", async () => {
    const { email } = await makeUser(server);
    await visitor.call("register", { body: { email, password: "another password" } });
    expect((await visitor.refusal("confirm", { body: { email, code: "000000" } })).code).toBe(
      "wrong_code",
    );
  });

  test("an access token lasts 15 minutes, and the refresh token brings a new one", async () => {
    const { tokens } = await makeUser(server);
    await server.advance(16 * MINUTE);
    expect(await statusWith(tokens.accessToken)).toBe(401);
    expect(await statusWith((await refresh(tokens.refreshToken)).accessToken)).toBe(200);
  });

  test("a refresh whose answer was lost can be repeated, until its successor is used", async () => {
    const { tokens } = await makeUser(server);
    const lost = await refresh(tokens.refreshToken);
    await server.advance(DAY);
    const again = await refresh(tokens.refreshToken);
    expect(again.refreshToken).toBe(lost.refreshToken);
    expect(again.refreshToken).not.toBe(tokens.refreshToken);

    const next = await refresh(again.refreshToken);
    expect((await visitor.refusal("refresh", { body: tokens })).code).toBe("unauthenticated");
    expect(await statusWith(next.accessToken)).toBe(200);
  });

  test("five refreshes at once agree on the next token", async () => {
    const { tokens } = await makeUser(server);
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => refresh(tokens.refreshToken)),
    );
    expect(new Set(answers.map(({ refreshToken }) => refreshToken)).size).toBe(1);
  });

  test("signing out ends that session at once, and no other", async () => {
    const { tokens, email, password } = await makeUser(server);
    const other = await visitor.call("login", { body: { email, password } });
    const unseen = await refresh(tokens.refreshToken);
    await visitor.call("logout", { body: tokens });
    expect(await statusWith(tokens.accessToken)).toBe(401);
    expect((await visitor.refusal("refresh", { body: unseen })).status).toBe(401);
    expect(await statusWith(other.accessToken)).toBe(200);
  });

  test("a forged access token signs nobody out", async () => {
    const [ana, bo] = [await makeUser(server), await makeUser(server)];
    const [header, claims] = ana.tokens.accessToken.split(".");
    const accessToken = [header, claims, bo.tokens.accessToken.split(".")[2]].join(".");
    await visitor.call("logout", { body: { accessToken } });
    expect(await statusWith(ana.tokens.accessToken)).toBe(200);
  });

  test("the database holds neither a password nor a refresh token", async () => {
    const { tokens, password } = await makeUser(server);
    const { refreshToken } = await refresh(tokens.refreshToken);
    const stored = JSON.stringify(
      await server.ctx.db.execute(sql`select * from sessions natural join email_logins`),
    );
    expect(stored).toContain("$argon2id$");
    for (const secret of [password, tokens.refreshToken, refreshToken])
      expect(stored).not.toContain(secret);
  });

  test("a session lives from one season to the next, but not for ever unused", async () => {
    const { tokens } = await makeUser(server);
    await server.advance(365 * DAY);
    const renewed = await refresh(tokens.refreshToken);
    await server.advance(401 * DAY);
    expect((await visitor.refusal("refresh", { body: renewed })).status).toBe(401);
  });
});
