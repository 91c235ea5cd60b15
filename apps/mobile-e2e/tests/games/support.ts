import { DAY, HOUR, toIso } from "@rtgo/shared";
import { expect, type Phone, type Player } from "../../support";

/** A whole hour in UTC, that many days from today. */
export const at = (days: number, hour = 9) =>
  toIso(Math.floor(Date.now() / DAY + days) * DAY + hour * HOUR);

export const pathOf = (game: { id: string }) => `/game/${game.id}`;

export const cardOf = ({ page }: Phone, game: { id: string }) =>
  page.getByTestId(`game-${game.id}`);

export const rowOf = ({ page }: Phone, player: Player) =>
  page.getByTestId(`participant-${player.id}`);

export const toastOf = ({ page }: Phone) => page.getByTestId("toast");

export const drawQuarry = (owner: Player, name = "Old quarry") =>
  owner.call("createBattlefield", {
    body: {
      name,
      centerLat: 45.85,
      centerLng: 4.85,
      features: [
        {
          id: "pit",
          kind: "area",
          name: "Pit",
          category: "zone",
          color: "#1264a3",
          coords: [
            [4.848, 45.849],
            [4.852, 45.849],
            [4.851, 45.851],
          ],
        },
      ],
    },
  });

/** So that no toast of the set-up's notices covers the screen. */
export const readNotices = (player: Player) => player.call("markNoticesRead", { body: {} });

export const expectStored = (player: Player, game: { id: string }, invitation: object) =>
  expect
    .poll(async () => {
      const { items } = await player.call("listInvitations");
      return items.find(({ gameId }) => gameId === game.id);
    })
    .toMatchObject(invitation);
