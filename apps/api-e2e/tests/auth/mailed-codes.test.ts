import { describe, expect, spyOn, test } from "bun:test";
import { HOUR, MINUTE } from "@rtgo/shared";
import { describeWithPostgres, request, visitorOf } from "@rtgo/testing";
import { productionForTests } from "./production";

const password = "correct horse";
const newAddress = () => `${crypto.randomUUID()}@example.org`;
const otherThan = (code: string) => (code === "123456" ? "654321" : "123456");

describeWithPostgres("e-mail accounts in production", (postgres) =>
  describe("with mailed codes", () => {
    const running = productionForTests(postgres);
    const visitor = () => visitorOf(running.server);
    const codeFor = (email: string) => running.mailbox.codeFor(email)!;

    async function register(email: string, chosen = password) {
      await visitor().call("register", { body: { email, password: chosen } });
      return codeFor(email);
    }
    const signUp = async (email: string) =>
      visitor().call("confirm", { body: { email, code: await register(email) } });
    const confirmFails = async (email: string, code: string) =>
      (await visitor().refusal("confirm", { body: { email, code } })).code;
    const loginStatus = async (email: string, tried: string) =>
      (await visitor().send("login", { body: { email, password: tried } })).status;

    test("only the mailed code confirms an address, and only once", async () => {
      const email = newAddress();
      const code = await register(email);
      expect(running.mailbox.mailsTo(email)[0]).toContain("From: Outdoor <codes@example.org>");
      expect(await loginStatus(email, password)).toBe(401);
      expect(await confirmFails(email, "000000")).toBe("wrong_code");
      expect(await confirmFails(newAddress(), code)).toBe("wrong_code");

      await visitor().call("confirm", { body: { email, code } });
      expect(await loginStatus(email, password)).toBe(200);
      expect(await confirmFails(email, code)).toBe("wrong_code");
    });

    test("Facebook's stand-in does not exist", async () => {
      const refusal = await visitor().refusal("loginWithFacebook", { body: { token: "local" } });
      expect(refusal.status).toBe(401);
    });

    test("a code expires after 15 minutes, and a new one can be had", async () => {
      const email = newAddress();
      const code = await register(email);
      await running.server.advance(15 * MINUTE);
      expect(await confirmFails(email, code)).toBe("wrong_code");
      expect((await signUp(email)).user.username).toBeNull();
    });

    test("five wrong tries end a code, also when they come at once", async () => {
      const email = newAddress();
      const code = await register(email);
      await Promise.all(Array.from({ length: 5 }, () => confirmFails(email, otherThan(code))));
      expect(await confirmFails(email, code)).toBe("wrong_code");
    });

    test("a slow first mail still works after a resend", async () => {
      const email = newAddress();
      const first = await register(email);
      await register(email);
      expect((await visitor().send("confirm", { body: { email, code: first } })).status).toBe(200);
      expect(await loginStatus(email, password)).toBe(200);
    });

    test("an unconfirmed sign-up holds no address, and sets no password for its owner", async () => {
      // The owner's own code may have run out by the time that the stranger's comes.
      for (const waitMs of [0, HOUR]) {
        const email = newAddress();
        await register(email);
        await running.server.advance(waitMs);
        const code = await register(email, "a stranger's");
        await visitor().call("confirm", { body: { email, code } });
        expect(await loginStatus(email, "a stranger's")).toBe(401);
        expect(running.mailbox.mailsTo(email).at(-1)).toContain("Subject: Choose a password");

        await visitor().call("requestPasswordReset", { body: { email } });
        await visitor().call("resetPassword", { body: { email, code: codeFor(email), password } });
        expect(await loginStatus(email, password)).toBe(200);
      }
    });

    test("the owner's password wins even with the code that a stranger's sign-up caused", async () => {
      const email = newAddress();
      await register(email);
      const code = await register(email, "stranger after");
      await visitor().call("confirm", { body: { email, code, password } });
      expect(await loginStatus(email, "stranger after")).toBe(401);
      expect(await loginStatus(email, password)).toBe(200);
    });

    test("signing up with a taken address changes nothing, and tells only its owner", async () => {
      const email = newAddress();
      await signUp(email);
      expect(await register(email, "another password")).toBeUndefined();
      expect(running.mailbox.mailsTo(email).at(-1)).toContain("You already have");
      expect(await loginStatus(email, password)).toBe(200);
    });

    test("known and unknown addresses get the same answer for the same work", async () => {
      const known = newAddress();
      await signUp(known);
      using hash = spyOn(Bun.password, "hash");
      using verify = spyOn(Bun.password, "verify");
      const work = (email: string) => [
        hash.mock.calls.length + verify.mock.calls.length,
        running.mailbox.mailsTo(email).length,
      ];
      async function observe(name: "login", email: string) {
        const before = work(email);
        const body = { email, password: "a wrong password", code: "999999" };
        const response = await visitor().send(name, { body });
        const done = work(email).map((count, index) => count - before[index]!);
        return { status: response.status, text: await response.text(), done };
      }
      for (const name of [
        "login",
        "register",
        "confirm",
        "requestPasswordReset",
        "resetPassword",
      ]) {
        expect(await observe(name as "login", known)).toEqual(
          await observe(name as "login", newAddress()),
        );
      }
    });

    test("a reset changes the password, and ends the other sessions at once", async () => {
      const email = newAddress();
      const old = await signUp(email);
      await visitor().call("requestPasswordReset", { body: { email } });
      const body = { email, code: codeFor(email), password: "a new password" };
      expect(await confirmFails(email, body.code)).toBe("wrong_code");
      const renewed = await visitor().call("resetPassword", { body });

      const getMe = (token: string) => request(running.server.url, "getMe", {}, token);
      expect((await getMe(old.accessToken)).status).toBe(401);
      expect((await visitor().send("refresh", { body: old })).status).toBe(401);
      expect((await getMe(renewed.accessToken)).status).toBe(200);
      expect(await loginStatus(email, password)).toBe(401);
      expect(await loginStatus(email, body.password)).toBe(200);
      expect((await visitor().refusal("resetPassword", { body })).code).toBe("wrong_code");
    });

    test("an address gets six mails an hour", async () => {
      const email = newAddress();
      for (let sent = 0; sent < 6; sent++) await register(email);
      const refusal = await visitor().refusal("requestPasswordReset", { body: { email } });
      expect(refusal).toMatchObject({ status: 429, reason: "mailedCode" });
      await running.server.advance(HOUR);
      await register(email);
      expect(running.mailbox.mailsTo(email)).toHaveLength(7);
    });

    test("ten wrong passwords pause sign-in to that account alone", async () => {
      const [email, neighbour] = [newAddress(), newAddress()];
      await Promise.all([signUp(email), signUp(neighbour)]);
      for (let tried = 0; tried < 10; tried++) expect(await loginStatus(email, "wrong")).toBe(401);
      expect(await loginStatus(email, password)).toBe(429);
      expect(await loginStatus(neighbour, password)).toBe(200);
      await running.server.advance(10 * MINUTE);
      expect(await loginStatus(email, password)).toBe(200);
    });

    test("an address that the mail server refuses is named as the fault", async () => {
      const body = { email: "nobody@unknown.example", password };
      expect(await visitor().refusal("register", { body })).toMatchObject({
        status: 400,
        field: "email",
      });
    });

    test("an address can't add a header or a second reader to its mail", async () => {
      const [email, other] = [newAddress(), newAddress()];
      for (const typed of [`${email}\r\nBcc: ${other}`, `${email},${other}`, `A <${other}>`]) {
        const refusal = await visitor().refusal("register", { body: { email: typed, password } });
        expect(refusal).toMatchObject({ status: 400, field: "email" });
      }
      await register(`o'neil+${email}`);
      expect(running.mailbox.mailsTo(`o'neil+${email}`)).toHaveLength(1);
      expect([email, other].flatMap(running.mailbox.mailsTo)).toEqual([]);
    });

    test("a mail server that is down is reported, not hidden", async () => {
      await running.mailbox.stop();
      const body = { email: newAddress(), password };
      expect((await visitor().refusal("register", { body })).code).toBe("unavailable");
    });
  }),
);
