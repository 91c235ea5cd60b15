import { expect, test } from "bun:test";
import { createLog } from "@rtgo/api";
import { describeWithPostgres, startMailbox, startTestServer, visitorOf } from "@rtgo/testing";
import { tablesHolding } from "../privacy/tables-holding";
import { productionForTests, productionSettings } from "./production";

const newLogin = () => ({ email: `${crypto.randomUUID()}@example.org`, password: "correct horse" });

describeWithPostgres("a production server", (postgres) => {
  const running = productionForTests(postgres);

  /** Runs `use` on a server that mails through this address, and gives what the server logged. */
  async function logOf(SMTP_URL, use) {
    let written = "";
    const log = createLog({ LOG_LEVEL: "warn" }, { write: (line) => void (written += line) });
    const server = await startTestServer({
      log,
      env: await productionSettings(postgres, SMTP_URL),
    });
    await use(visitorOf(server)).finally(server.stop);
    return written;
  }

  test("spends no allowance, and keeps no code, on a mail that was not sent", async () => {
    const { server, mailbox } = running;
    const [visitor, body] = [visitorOf(server), newLogin()];
    await mailbox.whileDown(async () => {
      for (let n = 0; n < 13; n++) {
        const name = n % 2 ? "register" : "requestPasswordReset";
        expect((await visitor.refusal(name, { body })).code).toBe("unavailable");
      }
    });
    expect(await tablesHolding(server, [body.email])).toEqual([]);

    for (let n = 0; n < 6; n++) await visitor.call("register", { body });
    expect((await visitor.refusal("register", { body })).code).toBe("rate_limited");
    await visitor.call("confirm", { body: { ...body, code: mailbox.codeFor(body.email) } });
  });

  test("sends nothing in clear beyond loopback, unless the address opts out", async () => {
    const mailbox = await startMailbox();
    // This reaches the same mailbox, by an address that is not a loopback one.
    const url = mailbox.url.replace("127.0.0.1", "user:secret@0.0.0.0");
    const body = newLogin();
    const logged = await logOf(url, async (visitor) =>
      expect((await visitor.refusal("register", { body })).code).toBe("unavailable"),
    );
    expect(logged).toContain("requireTLS=false");
    expect([mailbox.passwords, mailbox.mailsTo(body.email)]).toEqual([[], []]);

    await logOf(`${url}?requireTLS=false`, (visitor) => visitor.call("register", { body }));
    expect([mailbox.passwords, mailbox.mailsTo(body.email).length]).toEqual([["secret"], 1]);
    await mailbox.stop();
  });

  test("says once that a proxy needs TRUSTED_PROXIES", async () => {
    const headers = { "x-forwarded-for": "192.0.2.1" };
    const direct = await logOf(running.mailbox.url, (visitor) => visitor.call("getServerInfo"));
    const proxied = await logOf(running.mailbox.url, async (visitor) => {
      for (let n = 0; n < 3; n++) await visitor.send("getServerInfo", { headers });
    });
    expect(direct).toBe("");
    expect(proxied.trim().split("\n")).toEqual([expect.stringContaining("Set TRUSTED_PROXIES")]);
  });

  test("lets no answer or refusal be cached", async () => {
    const { server, mailbox } = running;
    const [visitor, body] = [visitorOf(server), newLogin()];
    const answers = [
      await visitor.send("register", { body }),
      await visitor.send("confirm", { body: { ...body, code: mailbox.codeFor(body.email) } }),
      await visitor.send("getMe"),
      await fetch(`${server.url}/nowhere`),
    ];
    expect(
      answers.map(({ status, headers }) => `${status} ${headers.get("cache-control")}`),
    ).toEqual(["204 no-store", "200 no-store", "401 no-store", "404 no-store"]);
  });
});
