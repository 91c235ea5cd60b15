import type { authEndpoints } from "@rtgo/shared";
import type { Context } from "../context";
import type { Handlers } from "../http/handlers";
import type { AllowanceName } from "../rate-limit/allowances";
import { confirm, login, register, requestPasswordReset, resetPassword } from "./email-sign-in";
import { createNonce, loginWithFacebook } from "./facebook-sign-in";
import { endSession, refreshSession } from "./sessions";

/** Counts a call against its network first, so that refused calls cost the address's owner nothing. */
const counted =
  <Body extends { email: string }, Result>(
    [onOneNetwork, onAll]: [AllowanceName, AllowanceName?],
    service: (ctx: Context, body: Body) => Promise<Result>,
  ) =>
  async ({ ctx, address, body }: { ctx: Context; address: string; body: Body }) => {
    await ctx.limiter.spend(onOneNetwork, `${body.email} ${address}`);
    if (onAll) await ctx.limiter.spend(onAll, body.email);
    return service(ctx, body);
  };

export const authRoutes: Handlers<typeof authEndpoints> = {
  register: counted(["mailedCode", "everyMailedCode"], register),
  confirm: counted(["codeTry"], confirm),
  login: counted(["passwordTry", "everyPasswordTry"], login),
  requestPasswordReset: counted(["mailedCode", "everyMailedCode"], requestPasswordReset),
  resetPassword: counted(["codeTry"], resetPassword),
  createFacebookNonce: async ({ ctx }) => ({ nonce: await createNonce(ctx) }),
  loginWithFacebook: ({ ctx, body }) => loginWithFacebook(ctx, body.token),
  refresh: ({ ctx, body }) => refreshSession(ctx, body.refreshToken, body.accessToken),
  logout: ({ ctx, body }) => endSession(ctx, body.refreshToken),
};
