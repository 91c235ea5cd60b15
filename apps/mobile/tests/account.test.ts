import { randomUUID } from "node:crypto";
import { eventually, expect, phone, world } from "./support";

test("a sign-up comes back to its code after the app was closed, and only then", async () => {
  const fresh = await phone(null);
  const email = `${randomUUID()}@müller.example`;
  await fresh.button("E-mail").click();
  await fresh.field("E-mail").fill(email);
  await fresh.field("Password").fill("correct horse");
  await fresh.button("Create account").click();
  await expect(fresh.field("Code")).toBeVisible();

  await fresh.restart();
  await expect(fresh.text(`We wrote to ${email}`)).toBeVisible();
  await fresh.field("Code").fill("０００ ０００");
  await fresh.button("Confirm").click();
  await fresh.button("Sign out").click();
  await expect(fresh.button("E-mail")).toBeVisible();
  expect(await fresh.device.storage.getItem("rtgo.awaitedCode")).toBeNull();
  const body = { email: email.replace("müller", "xn--mller-kva"), password: "correct horse" };
  expect(await fresh.client().api.login({ body })).toHaveProperty("user");
});

test("a reset comes back to its code, and a wrong one is refused whatever the password", async () => {
  const ana = await world.player("Ana");
  const fresh = await phone(null);
  await fresh.button("E-mail").click();
  await fresh.role("radio", "Sign in").click();
  await fresh.field("E-mail").fill(ana.email);
  await fresh.button("Forgot password?").click();
  await fresh.button("Send code").click();
  await expect(fresh.field("Code")).toBeVisible();

  await fresh.restart();
  await fresh.field("Code").fill("123456");
  await fresh.field("New password").fill(ana.password);
  await fresh.button("Set new password").click();
  await expect(fresh.text("That code is wrong or has expired")).toBeVisible();
});

test("an open profile form keeps what another phone changed meanwhile", async () => {
  const ana = await world.player("Ana");
  await ana.call("updateMe", { body: { discoverable: true, homeLat: 45.76, homeLng: 4.84 } });
  const anas = await phone(ana, { path: "/account/profile" });
  await anas.field("Display name").fill("Falcon");
  const elsewhere = { username: `${ana.username.slice(0, 18)}_2`, discoverable: false };
  await ana.call("updateMe", { body: elsewhere });
  await anas.button("Save").click();
  await eventually(async () =>
    expect(await ana.call("getMe")).toMatchObject({ ...elsewhere, displayName: "Falcon" }),
  );
});

test("the mail switch is saved, says when it could not be, and follows another phone", async () => {
  const ana = await world.player("Ana");
  const anas = await phone(ana, { path: "/home/account" });
  const mails = anas.role("switch", /Mails about games/);
  const stored = async () => (await ana.call("getMe")).wantsMail;
  await expect(mails).toBeChecked();
  await mails.click();
  await eventually(async () => expect(await stored()).toBe(false));
  await expect(mails).toBeUnchecked();

  await ana.call("updateMe", { body: { wantsMail: true } });
  await expect(mails).toBeChecked();
  anas.setOffline(true);
  await mails.click();
  await expect(anas.testId("toast")).toBeVisible();
  await expect(mails).toBeChecked();
  expect(await stored()).toBe(true);
});
