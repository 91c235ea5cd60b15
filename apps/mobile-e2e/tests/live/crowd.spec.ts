import { expect, type Phone, type Player, test } from "../../support";
import { fact, mapPath, pinOf, reportFrom, sendAs } from "./live-map";

const BLUE = "#1264a3";
const GREY = "#4b5563";

/** The colour painted under a player's button, just above their initials. */
const colorUnder = (phone: Phone, player: Player) =>
  pinOf(phone, player).evaluate((button) => {
    const canvas = document.querySelector<HTMLCanvasElement>("[data-testid=crowd]")!;
    const [pin, map] = [button.getBoundingClientRect(), canvas.getBoundingClientRect()];
    const x = pin.x + pin.width / 2 - map.x;
    const y = pin.y + pin.height / 2 - map.y - 11;
    const { data } = canvas
      .getContext("2d")!
      .getImageData(x * devicePixelRatio, y * devicePixelRatio, 1, 1);
    return `#${Array.from(data.slice(0, 3), (part) => part.toString(16).padStart(2, "0")).join("")}`;
  });

test("in a crowd each player is still a named button, over their picture wherever the map goes", async ({
  world,
  phone,
}) => {
  const ana = await world.player("Ana");
  const bo = await world.player("Bo", { subscribed: true });
  const others: Player[] = [];
  while (others.length < 50) others.push(await world.player("Far Off", { subscribed: true }));
  const game = await world.game(ana, { accepted: [bo, ...others], live: true });
  await reportFrom(bo, game, 0, 200);
  for (const [index, other] of others.entries()) await reportFrom(other, game, index * 7.2, 500);

  const anas = await phone(ana, { path: mapPath(game), deviceScaleFactor: 2 });
  await expect(anas.page.getByTestId(/^pin-player-/)).toHaveCount(52);
  await expect(pinOf(anas, bo)).toHaveAccessibleName("Bo, Still, Battery 80%");
  await expect.poll(() => colorUnder(anas, bo)).toBe(BLUE);

  const boxOfBo = async () => (await pinOf(anas, bo).boundingBox())!;
  const before = await boxOfBo();
  await anas.button("Zoom in").click();
  await expect.poll(async () => (await boxOfBo()).y).toBeLessThan(before.y - 5);
  await expect.poll(() => colorUnder(anas, bo)).toBe(BLUE);

  await anas.page.getByTestId("map").locator("canvas").first().press("ArrowLeft");
  await expect.poll(async () => (await boxOfBo()).x).toBeGreaterThan(before.x + 50);
  await expect.poll(() => colorUnder(anas, bo)).toBe(BLUE);

  await pinOf(anas, bo).click();
  await expect(fact(anas, "battery")).toContainText("80%");

  await sendAs(bo, game, "sharing:off");
  await expect(pinOf(anas, bo)).toHaveAccessibleName(/^Bo, Paused/);
  await expect.poll(() => colorUnder(anas, bo)).toBe(GREY);
});
