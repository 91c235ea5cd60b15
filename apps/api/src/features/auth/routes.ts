import type { authEndpoints } from "@rtgo/shared";
import type { Context } from "../../core/context";
import type { Handlers } from "../../core/http/handlers";
import type { AllowanceName } from "../../core/rate-limit/allowances";
import { confirm, login, register, requestPasswordReset, resetPassword } from "./email-sign-in";
import { createNonce, loginWithFacebook } from "./facebook-sign-in";
import { endSession, refreshSession } from "./sessions";

interface Counts {
  onOneNetwork: AllowanceName[];
  onAll?: AllowanceName[];
}

interface Call<Body> {
  ctx: Context;
  address: string;
  body: Body;
}

const MAILS: Counts = {
  onOneNetwork: ["mailedCode", "dailyMailedCode"],
  onAll: ["everyMailedCode", "everyDailyMailedCode"],
};

/** The network comes first, so that refused calls cost the address's owner nothing. */
const chargesOf = ({ onOneNetwork, onAll = [] }: Counts, email: string, address: string) => [
  ...onOneNetwork.map((name) => ({ name, subject: `${email} ${address}` })),
  ...onAll.map((name) => ({ name, subject: email })),
];

/** Counts every try, right or wrong. */
const counted =
  <Body extends { email: string }, Result>(
    counts: Counts,
    service: (ctx: Context, body: Body) => Promise<Result>,
  ) =>
  async ({ ctx, address, body }: Call<Body>) => {
    for (const { name, subject } of chargesOf(counts, body.email, address)) {
      await ctx.limiter.spend(name, subject);
    }
    return service(ctx, body);
  };

/** Counts only the mails that were sent. */
const mailing =
  <Body extends { email: string }>(service: (ctx: Context, body: Body) => Promise<void>) =>
  ({ ctx, address, body }: Call<Body>) =>
    ctx.limiter.spendOn(chargesOf(MAILS, body.email, address), () => service(ctx, body));

export const authRoutes: Handlers<typeof authEndpoints> = {
  register: mailing(register),
  confirm: counted({ onOneNetwork: ["codeTry"] }, confirm),
  login: counted({ onOneNetwork: ["passwordTry"], onAll: ["everyPasswordTry"] }, login),
  requestPasswordReset: mailing(requestPasswordReset),
  resetPassword: counted({ onOneNetwork: ["codeTry"] }, resetPassword),
  createFacebookNonce: async ({ ctx }) => ({ nonce: await createNonce(ctx) }),
  loginWithFacebook: ({ ctx, body }) => loginWithFacebook(ctx, body.token),
  refresh: ({ ctx, body }) => refreshSession(ctx, body.refreshToken, body.accessToken),
  logout: ({ ctx, body }) => endSession(ctx, body.accessToken),
};
