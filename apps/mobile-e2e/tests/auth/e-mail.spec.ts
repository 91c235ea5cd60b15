import { expect, type Phone, test } from "../../support";

async function signUp(phone: Phone, email: string) {
  await phone.button("E-mail").click();
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill("correct horse");
  await phone.button("Create account").click();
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
