import { expect, test, type Phone, type Player } from "../../support";

async function signIn(phone: Phone, { email, password }: Player) {
  await phone.button("E-mail").click();
  await phone.page.getByRole("radio", { name: "Sign in" }).click();
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill(password);
  await phone.button("Sign in").click();
}

test("a game's link opens after sign-in, leads back to Games, and is not reopened for the next user", async ({
  world,
  phone,
}) => {
  const [ana, bo] = [await world.player("Ana"), await world.player("Bo")];
  const game = await world.game(ana, { invited: [bo], notes: "Park by the barn" });
  const shared = await phone(null, { path: `/game/${game.id}` });

  await signIn(shared, bo);
  await expect(shared.text("Park by the barn")).toBeVisible();
  await shared.button("Back").click();
  await shared.tab("Account").click();
  await shared.button("Sign out").click();
  await shared.confirm("Sign out");

  await signIn(shared, ana);
  await expect(shared.tab("Games")).toHaveAttribute("aria-selected", "true");
});
