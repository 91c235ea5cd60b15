import { expect, test } from "../../support";
import { liveGameOfThree, openChat, openThread, timerReaches } from "./support";

test("leaving the thread asks before a hands-free recording is lost", async ({ world, phone }) => {
  const { ana, bo, game, storedFor } = await liveGameOfThree(world);
  const p = await openChat(phone, ana, game);
  await p.button("Record voice message").press("Enter");
  await timerReaches(p, 1);

  await openThread(p, bo.displayName);
  await p.screenshot("chat-discard-recording");
  await p.confirm("Keep recording");
  await p.button("Send voice message").click();
  await expect.poll(() => storedFor(bo)).toMatchObject([{ kind: "voice", channel: "public" }]);
});
