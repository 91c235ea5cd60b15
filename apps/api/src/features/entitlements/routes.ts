import { type entitlementEndpoints, Refusal } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { userNamed } from "../users/load";
import { describeEntitlement } from "./access";
import { endGrant, grantUntil } from "./grants";
import { replaceEntitlement } from "./local-toggle";
import { redeemProof } from "./purchases";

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
    const until = new Date(body.until);
    if (until.getTime() <= ctx.clock.now()) {
      throw new Refusal("invalid_input", "until: Use a time in the future", { field: "until" });
    }
    const userId = await userNamed(ctx, params.username);
    await grantUntil(ctx, userId, until);
    return describeEntitlement(ctx, userId);
  },

  async revokeAccess({ ctx, params }) {
    const userId = await userNamed(ctx, params.username);
    await endGrant(ctx, userId);
    return describeEntitlement(ctx, userId);
  },

  getLocalOperatorToken: async ({ ctx }) => ({ token: await ctx.tokens.signOperator() }),
};
