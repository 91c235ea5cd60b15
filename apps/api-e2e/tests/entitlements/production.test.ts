import { expect, test } from "bun:test";
import { DAY, toTestProof } from "@rtgo/shared";
import {
  createRest,
  describeWithPostgres,
  makeUser,
  request,
  startPhone,
  startTestServer,
} from "@rtgo/testing";

describeWithPostgres("production with no verifier", (postgres) => {
  test("takes no phone's word, sells nothing, and has no local routes", async () => {
    const shared = {
      DATABASE_URL: await postgres.createDatabase(),
      AUTH_SECRET: "a secret of more than thirty-two characters",
    };
    // Signing up needs mail in production, so the user is made in local mode.
    const local = await startTestServer({ env: shared });
    const made = await makeUser(local);
    await local.stop();
    const mail = { SMTP_URL: `smtp://${new URL(local.url).host}`, MAIL_FROM: "club@example.org" };
    const production = { APP_MODE: "production", HOST: "127.0.0.1", RATE_LIMITS: "on" };
    const server = await startTestServer({ env: { ...shared, ...mail, ...production } });
    const user = createRest((name, input) =>
      request(server.url, name, input, made.tokens.accessToken),
    );
    const phone = await startPhone(server, made);

    try {
      const now = server.clock.now();
      const claimed = { id: "a", plan: "p3m", state: "paid", expiresAt: now + DAY } as const;
      const body = { proof: toTestProof({ ...claimed, updatedAt: now }) };
      expect((await user.refusal("submitProof", { body })).code).toBe("purchases_unavailable");
      expect((await user.refusal("setLocalEntitlement", { body: { active: true } })).status).toBe(
        404,
      );
      expect((await user.refusal("getLocalOperatorToken")).status).toBe(404);
      expect((await user.call("getEntitlement")).active).toBe(false);
      expect(await phone.account.gate.loadShop()).toMatchObject({ store: "none", plans: null });
    } finally {
      await phone.kill();
      await server.stop();
    }
  });
});
