import type { GameId, Notice, NoticeContent, UserId } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { type Context, currentDate } from "../context";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { notices } from "./schema";

interface Subject {
  gameId?: GameId;
  /** The notice is deleted with this account. */
  actorId?: UserId | null;
}

/** Stores a notice for each user, and hands it to those whose app is open. */
export async function sendNotice(
  ctx: Context,
  userIds: UserId[],
  content: NoticeContent,
  { gameId, actorId }: Subject = {},
): Promise<void> {
  if (userIds.length === 0) return;
  const id = crypto.randomUUID();
  const createdAt = currentDate(ctx);
  await ctx.db
    .insert(notices)
    .values(userIds.map((userId) => ({ id, userId, gameId, actorId, content, createdAt })));

  const [actor] = actorId
    ? await ctx.db.select(personColumns).from(users).where(eq(users.id, actorId))
    : [];
  const payload: Notice = {
    ...content,
    id,
    gameId: gameId ?? null,
    actor: actor ? toPerson(actor) : null,
    createdAt: createdAt.toISOString(),
    status: "new",
  };
  ctx.publish("toUsers", { userIds, event: "notice", payload });
}
