import { Refusal, type SignedIn } from "@rtgo/shared";
import { eq } from "drizzle-orm";
import { type Context, currentDate, inTransaction } from "../../core/context";
import { users } from "../users/schema";
import { checkCode, mailCode, signUpPasswords, spendCode, wrongCode } from "./codes";
import {
  ALREADY_REGISTERED_MAIL,
  NO_ACCOUNT_MAIL,
  NO_PASSWORD_MAIL,
  resetMail,
  signUpMail,
} from "./mails";
import { emailLogins } from "./schema";
import { endEverySession, openSession } from "./sessions";

// Each call here does the same work and gives the same answer whether or not the address has an
// account. Only the mail, which its owner alone reads, says which.

interface Login {
  email: string;
  password: string;
}

async function findLogin(ctx: Context, email: string) {
  const [found] = await ctx.db.select().from(emailLogins).where(eq(emailLogins.email, email));
  return found;
}

/** Creates no account and reserves nothing: only the code does that. */
export async function register(ctx: Context, { email, password }: Login) {
  // A resend shares the first hash, which is how `confirm` tells it from a rival sign-up.
  const [earlier] = await signUpPasswords(ctx, email);
  const isResend = earlier !== undefined && (await ctx.passwords.matches(password, earlier));
  const passwordHash = isResend ? earlier : await ctx.passwords.hash(password);
  const known = await findLogin(ctx, email);
  await mailCode(
    ctx,
    { email, purpose: "signUp", passwordHash },
    known ? () => ALREADY_REGISTERED_MAIL : signUpMail,
  );
}

/**
 * Every code goes to the same inbox, so a code does not show whose sign-up it was. Where sign-ups
 * disagree and the caller names no password, the account gets one that nobody knows.
 */
export async function confirm(
  ctx: Context,
  { email, code, password }: { email: string; code: string; password?: string },
): Promise<SignedIn> {
  const signUp = await checkCode(ctx, "signUp", email, code);
  const isContested = !password && (await signUpPasswords(ctx, email)).length > 1;
  const chosen = isContested ? crypto.randomUUID() : password;
  const passwordHash = chosen ? await ctx.passwords.hash(chosen) : signUp.passwordHash;
  const signedIn = await inTransaction(ctx, async (tx) => {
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
  // The mailer logs a failure, and the account stands either way.
  if (isContested) await ctx.mailer.send(email, NO_PASSWORD_MAIL).catch(() => {});
  return signedIn;
}

export async function login(ctx: Context, { email, password }: Login): Promise<SignedIn> {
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

export async function requestPasswordReset(ctx: Context, { email }: { email: string }) {
  const known = await findLogin(ctx, email);
  await mailCode(ctx, { email, purpose: "reset" }, known ? resetMail : () => NO_ACCOUNT_MAIL);
}

export async function resetPassword(
  ctx: Context,
  { email, code, password }: Login & { code: string },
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
