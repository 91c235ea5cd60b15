import { createHmac, randomBytes } from "node:crypto";
import { DAY, Refusal, type SignedIn, type TokenPair, type UserId } from "@rtgo/shared";
import { and, desc, eq, gt, inArray, ne, or, type SQL, sql } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { loadUser } from "../users/load";
import { users } from "../users/schema";
import { sessions, suspensions } from "./schema";

/** Long enough for a hunter to stay signed in from one season to the next. */
const IDLE_LIFE_MS = 400 * DAY;
const MAX_SESSIONS = 50;

const randomToken = () => randomBytes(32).toString("base64url");
const hashOf = (token: string) => Bun.SHA256.hash(token, "base64url");
const successorOf = (token: string, salt: string) =>
  createHmac("sha256", salt).update(token).digest("base64url");
const idleEnd = (ctx: Context) => new Date(ctx.clock.now() + IDLE_LIFE_MS);

const holding = (token: string) =>
  or(eq(sessions.refreshHash, hashOf(token)), eq(sessions.previousHash, hashOf(token)));

async function refuseIfSuspended(ctx: Context, userId: UserId) {
  const [suspension] = await ctx.db
    .select()
    .from(suspensions)
    .where(eq(suspensions.userId, userId));
  if (!suspension) return;
  const note = suspension.note ?? undefined;
  const message = `This account is suspended${note ? `: ${note}` : ""}`;
  throw new Refusal("forbidden", message, { reason: "account_suspended", note });
}

async function endSessions(ctx: Context, userId: UserId, which: SQL) {
  const ended = await ctx.db.delete(sessions).where(which).returning();
  if (ended.length === 0) return;
  ctx.publish("sessionsEnded", { userId, sessionIds: ended.map(({ id }) => id) });
}

/** Call it in a transaction. Past `MAX_SESSIONS`, it ends those that were unused the longest. */
export async function openSession(ctx: Context, userId: UserId): Promise<SignedIn> {
  const refreshToken = randomToken();
  const { id: sessionId } = theRow(
    await ctx.db
      .insert(sessions)
      .values({ userId, refreshHash: hashOf(refreshToken), expiresAt: idleEnd(ctx) })
      .returning(),
  );
  // After the insert, which has waited for any suspension under way.
  await refuseIfSuspended(ctx, userId);
  const surplus = ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)))
    .orderBy(desc(sessions.expiresAt))
    .offset(MAX_SESSIONS - 1);
  await endSessions(ctx, userId, inArray(sessions.id, surplus));
  const accessToken = await ctx.tokens.signAccess({ userId, sessionId });
  return { accessToken, refreshToken, user: await loadUser(ctx, userId) };
}

/** A phone erases all that it holds of a deleted account, and so must be told. */
async function sessionEnded(ctx: Context, accessToken?: string): Promise<Refusal> {
  const caller = accessToken && (await ctx.tokens.issuedTo(accessToken));
  const isDeleted = caller && (await ctx.db.$count(users, eq(users.id, caller.userId))) === 0;
  return isDeleted
    ? new Refusal("unauthenticated", "This account was deleted", { reason: "account_deleted" })
    : new Refusal("unauthenticated", "This session has ended");
}

/**
 * Trades a refresh token for its successor. Until that successor is used, a repeated call gets
 * the same one again, so a lost answer or two calls at once never strand the phone.
 */
export async function refreshSession(
  ctx: Context,
  token: string,
  accessToken?: string,
): Promise<TokenPair> {
  const alive = gt(sessions.expiresAt, currentDate(ctx));
  const salt = randomToken();
  const [rotated] = await ctx.db
    .update(sessions)
    .set({
      previousHash: sql`${sessions.refreshHash}`,
      refreshHash: hashOf(successorOf(token, salt)),
      rotationSalt: salt,
      expiresAt: idleEnd(ctx),
    })
    .where(and(eq(sessions.refreshHash, hashOf(token)), alive))
    .returning();
  const [session] = rotated
    ? [rotated]
    : await ctx.db
        .select()
        .from(sessions)
        .where(and(holding(token), alive));
  if (!session?.rotationSalt) throw await sessionEnded(ctx, accessToken);

  return {
    accessToken: await ctx.tokens.signAccess({ userId: session.userId, sessionId: session.id }),
    refreshToken: successorOf(token, session.rotationSalt),
  };
}

/** An expired token will do, so a phone that signed out with no signal keeps nothing of value. */
export async function endSession(ctx: Context, accessToken: string) {
  const caller = await ctx.tokens.issuedTo(accessToken);
  if (!caller) return;
  await inTransaction(ctx, (tx) =>
    endSessions(tx, caller.userId, eq(sessions.id, caller.sessionId)),
  );
}

export const endEverySession = (ctx: Context, userId: UserId) =>
  endSessions(ctx, userId, eq(sessions.userId, userId));
