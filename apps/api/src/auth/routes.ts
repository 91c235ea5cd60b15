import type { authEndpoints } from "@rtgo/shared";
import type { Context } from "../context";
import type { Handlers } from "../http/handlers";
import type { AllowanceName } from "../rate-limit/allowances";
import { confirm, login, register, requestPasswordReset, resetPassword } from "./email-sign-in";
import { createNonce, loginWithFacebook } from "./facebook-sign-in";
import { endSession, refreshSession } from "./sessions";

interface Counts {
  onOneNetwork: AllowanceName[];
  onAll?: AllowanceName[];
}

const MAILS: Counts = {
  onOneNetwork: ["mailedCode", "dailyMailedCode"],
  onAll: ["everyMailedCode", "everyDailyMailedCode"],
};

/** Counts a call against its network first, so that refused calls cost the address's owner nothing. */
const counted =
  <Body extends { email: string }, Result>(
    { onOneNetwork, onAll = [] }: Counts,
    service: (ctx: Context, body: Body) => Promise<Result>,
  ) =>
  async ({ ctx, address, body }: { ctx: Context; address: string; body: Body }) => {
    for (const name of onOneNetwork) await ctx.limiter.spend(name, `${body.email} ${address}`);
    for (const name of onAll) await ctx.limiter.spend(name, body.email);
    return service(ctx, body);
  };

export const authRoutes: Handlers<typeof authEndpoints> = {
  register: counted(MAILS, register),
  confirm: counted({ onOneNetwork: ["codeTry"] }, confirm),
  login: counted({ onOneNetwork: ["passwordTry"], onAll: ["everyPasswordTry"] }, login),
  requestPasswordReset: counted(MAILS, requestPasswordReset),
  resetPassword: counted({ onOneNetwork: ["codeTry"] }, resetPassword),
  createFacebookNonce: async ({ ctx }) => ({ nonce: await createNonce(ctx) }),
  loginWithFacebook: ({ ctx, body }) => loginWithFacebook(ctx, body.token),
  refresh: ({ ctx, body }) => refreshSession(ctx, body.refreshToken, body.accessToken),
  logout: ({ ctx, body }) => endSession(ctx, body.accessToken),
};
