import { expect, test } from "../../support";
import { liveGameOfThree, openChat } from "./support";

test("a long history pages back to its start, and draws only the rows near the screen", async ({
  world,
  phone,
}) => {
  const { ana, bo, cy, game, say } = await liveGameOfThree(world);
  for (let index = 0; index < 220; index++) await say(index % 2 ? bo : cy, `Report ${index}.`);
  const p = await openChat(phone, ana, game);
  await expect(p.text("Report 219.")).toBeInViewport();

  await expect(async () => {
    await p.page.getByTestId("messages").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(p.text("Report 0.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 40_000 });
  await expect.poll(() => p.page.getByTestId("message").count()).toBeLessThan(150);

  await say(bo, "Anyone still there?");
  await p.button("1 new message").click();
  await expect(p.text("Anyone still there?")).toBeInViewport();
});
