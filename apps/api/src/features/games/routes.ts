import type { battlefieldEndpoints, gameEndpoints, GameId, UserId } from "@rtgo/shared";
import type { Context } from "../../core/context";
import type { Handlers } from "../../core/http/handlers";
import { visibleGame } from "./access";
import { battlefieldOf } from "./battlefield";
import { changeBattlefield, deleteBattlefield } from "./battlefield-changes";
import { gameCalendar } from "./calendar";
import { remindInvitees } from "./invitations/reminders";
import { deleteGame, endGame, startGame } from "./lifecycle";
import { lastPlayers, listGames } from "./lists";
import { sendOrganizerMessage } from "./organizer-messages";
import { createGame, updateGame } from "./planning";
import { getGame } from "./present";

/** A handler that acts on the game, and answers with how it stands afterwards. */
const acting =
  (act: (ctx: Context, userId: UserId, id: GameId) => Promise<void>) =>
  async ({ ctx, userId, params }: { ctx: Context; userId: UserId; params: { id: GameId } }) => {
    await act(ctx, userId, params.id);
    return getGame(ctx, userId, params.id);
  };

export const gameRoutes: Handlers<
  typeof gameEndpoints &
    Pick<typeof battlefieldEndpoints, "updateBattlefield" | "deleteBattlefield">
> = {
  updateBattlefield: ({ ctx, userId, params, body }) =>
    changeBattlefield(ctx, userId, params.id, body),
  deleteBattlefield: ({ ctx, userId, params }) => deleteBattlefield(ctx, userId, params.id),
  listGames: ({ ctx, userId, query }) => listGames(ctx, userId, query),
  createGame: async ({ ctx, userId, body }) =>
    getGame(ctx, userId, await createGame(ctx, userId, body)),
  getGame: ({ ctx, userId, params }) => getGame(ctx, userId, params.id),
  async updateGame({ ctx, userId, params, body }) {
    await updateGame(ctx, userId, params.id, body);
    return getGame(ctx, userId, params.id);
  },
  deleteGame: acting(deleteGame),
  startGame: acting(startGame),
  endGame: acting(endGame),
  remindInvitees: ({ ctx, userId, params }) => remindInvitees(ctx, userId, params.id),
  async sendOrganizerMessage({ ctx, userId, params, body }) {
    await sendOrganizerMessage(ctx, userId, params.id, body);
    return getGame(ctx, userId, params.id);
  },
  async getGameBattlefield({ ctx, userId, params }) {
    const { game } = await visibleGame(ctx, userId, params.id);
    return { battlefield: await battlefieldOf(ctx, game) };
  },
  getGameCalendar: ({ ctx, userId, params }) => gameCalendar(ctx, userId, params.id),
  getLastPlayers: ({ ctx, userId, params }) => lastPlayers(ctx, userId, params.id),
};
