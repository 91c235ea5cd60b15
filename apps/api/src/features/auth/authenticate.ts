import { Refusal } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import type { Context } from "../../core/context";
import type { Caller } from "../../core/tokens";
import { sessions } from "./schema";

/** Looks the session up too, so that sign-out and deletion stop tokens that are already out. */
export async function authenticate(ctx: Context, token: string): Promise<Caller> {
  const caller = await ctx.tokens.readAccess(token);
  const [session] = await ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, caller.sessionId));
  if (!session) throw new Refusal("unauthenticated", "This session has ended");
  return caller;
}
