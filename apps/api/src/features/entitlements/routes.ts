import { type entitlementEndpoints, Refusal } from "@rtgo/shared";
import type { Context } from "../../core/context";
import type { Handlers } from "../../core/http/handlers";
import { userNamed } from "../users/load";
import { describeEntitlement } from "./access";
import { listAccess } from "./access-list";
import { endGrant, grantUntil, setGrantToAll } from "./grants";
import { replaceEntitlement } from "./local-toggle";
import { redeemProof } from "./purchases";

function futureEnd(ctx: Context, body: { until: string }): Date {
  const until = new Date(body.until);
  if (until.getTime() <= ctx.clock.now()) {
    throw new Refusal("invalid_input", "until: Use a time in the future", { field: "until" });
  }
  return until;
}

export const entitlementRoutes: Handlers<typeof entitlementEndpoints> = {
  getEntitlement: ({ ctx, userId }) => describeEntitlement(ctx, userId),

  getSaleTerms: async ({ ctx: { store, config } }) => ({
    store: store?.kind ?? "none",
    termsUrl: config.TERMS_URL ?? null,
    privacyUrl: config.PRIVACY_URL ?? null,
  }),

  async submitProof({ ctx, userId, body }) {
    await redeemProof(ctx, userId, body.proof);
    return describeEntitlement(ctx, userId);
  },

  async setLocalEntitlement({ ctx, userId, body }) {
    const status = body.status ?? (body.active ? "paid" : "expired");
    const endsAt = body.expiresAt ? Date.parse(body.expiresAt) : undefined;
    await replaceEntitlement(ctx, userId, status, endsAt);
    return describeEntitlement(ctx, userId);
  },

  async grantAccess({ ctx, params, body }) {
    const until = futureEnd(ctx, body);
    const userId = await userNamed(ctx, params.username);
    await grantUntil(ctx, userId, until);
    return describeEntitlement(ctx, userId);
  },

  async revokeAccess({ ctx, params }) {
    const userId = await userNamed(ctx, params.username);
    await endGrant(ctx, userId);
    return describeEntitlement(ctx, userId);
  },

  grantAccessToAll: ({ ctx, body }) => setGrantToAll(ctx, futureEnd(ctx, body)),
  revokeAccessFromAll: ({ ctx }) => setGrantToAll(ctx, null),
  listAccess: ({ ctx, query }) => listAccess(ctx, query),

  getLocalOperatorToken: async ({ ctx }) => ({ token: await ctx.tokens.signOperator() }),
};
