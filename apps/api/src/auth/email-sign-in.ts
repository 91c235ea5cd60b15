import { Refusal, type SignedIn } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../context";
import { users } from "../users/schema";
import { checkCode, issueCode, spendCode, wrongCode } from "./codes";
import { ALREADY_REGISTERED_MAIL, NO_ACCOUNT_MAIL, resetMail, signUpMail } from "./mails";
import { emailLogins } from "./schema";
import { endEverySession, openSession } from "./sessions";

// Each call here does the same work and gives the same answer whether or not the address has an
// account. Only the mail, which its owner alone reads, says which.

async function findLogin(ctx: Context, email: string) {
  const [found] = await ctx.db.select().from(emailLogins).where(eq(emailLogins.email, email));
  return found;
}

/** Creates no account and reserves nothing: only the code does that. */
export async function register(ctx: Context, email: string, password: string) {
  await ctx.limiter.spend("mailedCode", email);
  const passwordHash = await ctx.passwords.hash(password);
  const code = await issueCode(ctx, { email, purpose: "signUp", passwordHash });
  const known = await findLogin(ctx, email);
  await ctx.mailer.send(email, known ? ALREADY_REGISTERED_MAIL : signUpMail(code));
}

export async function confirm(
  ctx: Context,
  { email, code, password }: { email: string; code: string; password?: string },
): Promise<SignedIn> {
  const signUp = await checkCode(ctx, "signUp", email, code);
  const passwordHash = password ? await ctx.passwords.hash(password) : signUp.passwordHash;
  return inTransaction(ctx, async (tx) => {
    await spendCode(tx, signUp);
    const [user] = await tx.db
      .insert(users)
      .values({ authSubject: `email:${email}`, createdAt: currentDate(tx) })
      .onConflictDoNothing()
      .returning();
    if (!user || !passwordHash) throw wrongCode();
    await tx.db.insert(emailLogins).values({ userId: user.id, email, passwordHash });
    return openSession(tx, user.id);
  });
}

export async function login(ctx: Context, email: string, password: string): Promise<SignedIn> {
  await ctx.limiter.spend("passwordTry", email);
  const known = await findLogin(ctx, email);
  const refusal = new Refusal("unauthenticated", "Wrong e-mail or password", {
    reason: "wrong_password",
  });
  if (!(await ctx.passwords.matches(password, known?.passwordHash))) throw refusal;
  return inTransaction(ctx, async (tx) => {
    // A reset may have come in while the hash waited its turn.
    const [current] = await tx.db
      .select()
      .from(emailLogins)
      .where(eq(emailLogins.email, email))
      .for("share");
    if (!current || current.passwordHash !== known?.passwordHash) throw refusal;
    return openSession(tx, current.userId);
  });
}

export async function requestPasswordReset(ctx: Context, email: string) {
  await ctx.limiter.spend("mailedCode", email);
  const code = await issueCode(ctx, { email, purpose: "reset" });
  const known = await findLogin(ctx, email);
  await ctx.mailer.send(email, known ? resetMail(code) : NO_ACCOUNT_MAIL);
}

export async function resetPassword(
  ctx: Context,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<SignedIn> {
  const reset = await checkCode(ctx, "reset", email, code);
  const passwordHash = await ctx.passwords.hash(password);
  return inTransaction(ctx, async (tx) => {
    await spendCode(tx, reset);
    const [changed] = await tx.db
      .update(emailLogins)
      .set({ passwordHash })
      .where(eq(emailLogins.email, email))
      .returning();
    if (!changed) throw wrongCode();
    await endEverySession(tx, changed.userId);
    return openSession(tx, changed.userId);
  });
}
