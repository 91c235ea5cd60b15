import type { GameId, Notice, NoticeContent, UserId } from "@rtgo/shared";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { type Context, currentDate } from "../../core/context";
import { personColumns, toPerson } from "../users/person";
import { users } from "../users/schema";
import { notices } from "./schema";

declare module "../../core/context" {
  interface Context {
    /** Queues a notice's mail, if its kind has one, in the transaction that stores the notice. */
    queueMail(tx: Context, userIds: UserId[], notice: Notice): Promise<void>;
  }
}

interface Subject {
  gameId?: GameId;
  /** The notice is deleted with this account. */
  actorId?: UserId | null;
}

const MAX_NOTICES_PER_GAME = 20;

/** Keeps each user's newest, so that an organizer's endless edits fill nobody's inbox. */
async function dropOldest(ctx: Context, userIds: UserId[], gameId: GameId) {
  const { seq, userId } = notices;
  const theirs = and(eq(notices.gameId, gameId), inArray(userId, userIds));
  const ranked = ctx.db
    .select({
      seq,
      rank: sql`row_number() over (partition by ${userId} order by ${seq} desc)`.as("rank"),
    })
    .from(notices)
    .where(theirs)
    .as("ranked");
  const surplus = ctx.db
    .select({ seq: ranked.seq })
    .from(ranked)
    .where(gt(ranked.rank, MAX_NOTICES_PER_GAME));
  await ctx.db.delete(notices).where(and(theirs, sql`${seq} = any(array(${surplus}))`));
}

/** Stores a notice for each user, hands it to those whose app is open, and queues its mail. */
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
  if (gameId) await dropOldest(ctx, userIds, gameId);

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
  await ctx.queueMail(ctx, userIds, payload);
  ctx.publish("toUsers", { userIds, event: "notice", payload });
}
