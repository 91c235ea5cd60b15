import { displayNameSchema, MINUTE, type SignedIn } from "@rtgo/shared";
import { and, eq, gt } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../../core/context";
import { theRow } from "../../core/db/rows";
import { users } from "../users/schema";
import { refusedByFacebook } from "./facebook";
import { facebookNonces } from "./schema";
import { openSession } from "./sessions";

const NONCE_LIFE_MS = 15 * MINUTE;

export async function createNonce(ctx: Context): Promise<string> {
  const nonce = crypto.randomUUID();
  const expiresAt = new Date(ctx.clock.now() + NONCE_LIFE_MS);
  await ctx.db.insert(facebookNonces).values({ nonce, expiresAt });
  return nonce;
}

async function spendNonce(ctx: Context, nonce: string) {
  const spent = await ctx.db
    .delete(facebookNonces)
    .where(and(eq(facebookNonces.nonce, nonce), gt(facebookNonces.expiresAt, currentDate(ctx))))
    .returning();
  if (spent.length === 0) throw refusedByFacebook();
}

export async function loginWithFacebook(ctx: Context, token: string): Promise<SignedIn> {
  const { id, name, nonce } = await ctx.facebook.identify(token);
  if (nonce !== undefined) await spendNonce(ctx, nonce);
  const authSubject = `facebook:${id}`;
  const displayName = displayNameSchema.safeParse(name).data;
  const user = await ctx.db
    .insert(users)
    .values({ authSubject, displayName, createdAt: currentDate(ctx) })
    .onConflictDoUpdate({ target: users.authSubject, set: { authSubject } })
    .returning();
  return inTransaction(ctx, (tx) => openSession(tx, theRow(user).id));
}
