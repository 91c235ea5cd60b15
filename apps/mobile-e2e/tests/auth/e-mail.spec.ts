import { randomUUID } from "node:crypto";
import { expect, type Phone, test } from "../../support";

async function signUp(phone: Phone, email: string) {
  await phone.button("E-mail").click();
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill("correct horse");
  await phone.button("Create account").click();
}

async function openSignIn(phone: Phone, email: string) {
  await phone.button("E-mail").click();
  await phone.page.getByRole("radio", { name: "Sign in" }).click();
  await phone.field("E-mail").fill(email);
}

test("Acceptance check 1: e-mail registration", async ({ phone }) => {
  const fresh = await phone(null);
  await expect(fresh.button("Continue with Facebook")).toBeVisible();
  await fresh.screenshot("welcome");
  await signUp(fresh, " Ridge@Example.org ");

  await expect(fresh.text("We wrote to ridge@example.org")).toBeVisible();
  await fresh.field("Code").fill("000 000");
  await fresh.screenshot("code");
  await fresh.button("Confirm").click();

  await fresh.field("Username").fill("ridge_01");
  await fresh.screenshot("profile-setup");
  await fresh.button("Save").click();
  await expect(fresh.text("No games yet")).toBeVisible();

  await fresh.page.reload();
  await fresh.tab("Account").click();
  await expect(fresh.text("@ridge_01")).toBeVisible();
});

test("each mistake in a sign-up is explained, and nothing typed is lost", async ({
  world,
  phone,
}) => {
  const taken = await world.player("Ana");
  const fresh = await phone(null);
  await fresh.button("E-mail").click();
  await fresh.field("E-mail").fill("ridge@");
  await fresh.field("Password").fill("short");
  await fresh.button("Create account").click();
  await expect(fresh.text("Enter an address like")).toBeVisible();
  await expect(fresh.text("Use 8 to 200 characters.")).toBeVisible();
  await fresh.screenshot("sign-up-errors");
  await fresh.button("Terms of use").click();
  await fresh.button("Back").click();
  await expect(fresh.field("E-mail")).toHaveValue("ridge@");

  await fresh.field("E-mail").fill(`${randomUUID()}@example.org`);
  await fresh.field("Password").fill("long enough");
  await fresh.setOffline(true);
  await fresh.button("Create account").click();
  await expect(fresh.text("No connection.")).toBeVisible();
  await fresh.setOffline(false);
  await fresh.button("Create account").click();

  await fresh.field("Code").fill("123456");
  await fresh.button("Confirm").click();
  await expect(fresh.text("That code is wrong or has expired")).toBeVisible();
  await fresh.button("Send a new code").click();
  await expect(fresh.text("A new code is on its way")).toBeVisible();
  await fresh.field("Code").fill("000000");
  await fresh.button("Confirm").click();

  await fresh.field("Username").fill("no spaces");
  await fresh.button("Save").click();
  await expect(fresh.text("Use 3 to 20 letters")).toBeVisible();
  await fresh.field("Username").fill(taken.username.toUpperCase());
  await fresh.button("Save").click();
  await expect(fresh.text("That username is taken.")).toBeVisible();
});

test("a sign-up finishes although the answer to its code was lost", async ({ phone }) => {
  const fresh = await phone(null);
  await signUp(fresh, `${randomUUID()}@example.org`);
  await fresh.page.route("**/auth/confirm", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fresh.field("Code").fill("000000");
  await fresh.button("Confirm").click();
  await expect(fresh.text("No connection.")).toBeVisible();
  await fresh.button("Confirm").click();
  await expect(fresh.field("Username")).toBeVisible();
});

test("a returning user signs in, goes straight to Home, and signs out", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  const fresh = await phone(null);
  await openSignIn(fresh, ana.email);
  await fresh.field("Password").fill("not my password");
  await fresh.button("Sign in").click();
  await expect(fresh.text("Wrong e-mail or password.")).toBeVisible();
  await fresh.screenshot("sign-in");

  await fresh.field("Password").fill(ana.password);
  await fresh.field("Password").press("Enter");
  await fresh.tab("Account").click();
  await fresh.button("Sign out").click();
  await fresh.confirm("Sign out");
  await expect(fresh.button("E-mail")).toBeVisible();
  await fresh.page.reload();
  await expect(fresh.button("E-mail")).toBeVisible();
});

test("a password reset signs this phone in and the lost one out", async ({ world, phone }) => {
  const ana = await world.player("Ana");
  const lost = await phone(ana);
  await expect(lost.tab("Account")).toBeVisible();
  const fresh = await phone(null);
  await openSignIn(fresh, ana.email);
  await fresh.button("Forgot password?").click();
  await fresh.button("Send code").click();
  await fresh.field("Code").fill("000000");
  await fresh.field("New password").fill("a new password");
  await fresh.screenshot("reset");
  await fresh.button("Set new password").click();

  await expect(fresh.tab("Account")).toBeVisible();
  await expect(lost.text("Your session has ended.")).toBeVisible();
});

test("Facebook's stand-in leads to profile setup with the name filled in", async ({ phone }) => {
  const fresh = await phone(null);
  await fresh.button("Continue with Facebook").click();
  await expect(fresh.field("Display name")).toHaveValue("Demo Player");
});
