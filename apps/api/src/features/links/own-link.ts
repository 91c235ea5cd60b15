import {
  type GameId,
  type GameLink,
  LINK_PAGE_PATH,
  type LinkChange,
  type UserId,
} from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { askToRefresh, type Context } from "../../core/context";
import {
  inGameTransaction,
  lockOwnGame,
  refuseNonOrganizer,
  requireOpen,
  visibleGame,
} from "../games/access";
import { type GameLinkRow, gameLinks } from "./schema";

/** In hex, since messengers take `_` for italics and leave a final `-` out of a link. */
const newToken = () => randomBytes(16).toString("hex");

export const linkUrlOf = (ctx: Context, token: string) =>
  (ctx.publicUrl() ?? "") + LINK_PAGE_PATH + token;

const toLink = (ctx: Context, { token, autoApprove }: GameLinkRow): GameLink => ({
  token,
  url: linkUrlOf(ctx, token),
  autoApprove,
});

async function storedLink(ctx: Context, gameId: GameId): Promise<GameLinkRow | undefined> {
  const [link] = await ctx.db.select().from(gameLinks).where(eq(gameLinks.gameId, gameId));
  return link;
}

export async function getOwnLink(ctx: Context, userId: UserId, gameId: GameId) {
  const { game } = await visibleGame(ctx, userId, gameId);
  if (game.organizerId !== userId) return refuseNonOrganizer(ctx, userId, gameId);
  const link = await storedLink(ctx, gameId);
  return link ? toLink(ctx, link) : null;
}

export function putLink(ctx: Context, userId: UserId, gameId: GameId, change: LinkChange) {
  return inGameTransaction(ctx, gameId, "organizer", async (tx) => {
    requireOpen(await lockOwnGame(tx, userId, gameId));
    const before = await storedLink(tx, gameId);
    const link = {
      gameId,
      token: before && before.token !== change.replaces ? before.token : newToken(),
      autoApprove: change.autoApprove ?? before?.autoApprove ?? false,
    };
    await tx.db
      .insert(gameLinks)
      .values(link)
      .onConflictDoUpdate({ target: gameLinks.gameId, set: link });
    askToRefresh(tx, [userId], "games", gameId);
    return toLink(tx, link);
  });
}

export function deleteLink(ctx: Context, userId: UserId, gameId: GameId) {
  return inGameTransaction(ctx, gameId, "organizer", async (tx) => {
    await lockOwnGame(tx, userId, gameId);
    await tx.db.delete(gameLinks).where(eq(gameLinks.gameId, gameId));
    askToRefresh(tx, [userId], "games", gameId);
  });
}
