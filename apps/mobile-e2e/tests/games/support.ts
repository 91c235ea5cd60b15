import { expect, type Phone, type Player } from "../../support";

export { at, drawQuarry, pathOf, readNotices } from "@rtgo/testing/scenes";

export const cardOf = ({ page }: Phone, game: { id: string }) =>
  page.getByTestId(`game-${game.id}`);

export const rowOf = ({ page }: Phone, player: Player) =>
  page.getByTestId(`participant-${player.id}`);

export const toastOf = ({ page }: Phone) => page.getByTestId("toast");

export const expectStored = (player: Player, game: { id: string }, invitation: object) =>
  expect
    .poll(async () => {
      const { items } = await player.call("listInvitations");
      return items.find(({ gameId }) => gameId === game.id);
    })
    .toMatchObject(invitation);
