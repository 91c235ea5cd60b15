import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { instantSchema, pageOf, pageQuerySchema } from "../common/fields";
import { userIdSchema } from "../common/ids";
import { ENTITLEMENT_STATUSES } from "./access";
import { PLAN_IDS } from "./plans";
import { usernameParams } from "../users/contract";

export const entitlementSchema = z
  .object({
    userId: userIdSchema,
    active: z.boolean(),
    status: z.enum(ENTITLEMENT_STATUSES),
    plan: z.enum(PLAN_IDS).nullable(),
    inTrial: z.boolean(),
    /** When access ends or renews. Without access, when it ended, if that is known. */
    expiresAt: z.string().nullable(),
    /** Whether a store is expected to carry access past `expiresAt`. */
    renews: z.boolean(),
    trialUsed: z.boolean(),
    purchaseId: z.string().nullable(),
    /** With the status `granted`, how the user's own purchase stands, if there is one. */
    besideGrant: z
      .object({ status: z.enum(ENTITLEMENT_STATUSES), expiresAt: z.string().nullable() })
      .optional(),
    checkedAt: z.string(),
  })
  .meta({ id: "Entitlement" });
export type Entitlement = z.infer<typeof entitlementSchema>;

const saleTermsSchema = z.object({
  /** Whose proofs this server can verify. With `none`, only the operator gives access. */
  store: z.enum(["test", "real", "none"]),
  /** Null where the operator set none, and the app shows its own page. */
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type SaleTerms = z.infer<typeof saleTermsSchema>;

const accessListSchema = pageOf(
  z.object({
    userId: userIdSchema,
    username: z.string().nullable(),
    /** Their own grant, their purchase, or both. */
    sources: z.array(z.object({ status: z.enum(ENTITLEMENT_STATUSES), until: z.string() })),
  }),
).extend({
  /** The end of the grant to all, while there is one. */
  allUntil: z.string().nullable(),
});
export type AccessList = z.infer<typeof accessListSchema>;

export const entitlementEndpoints = {
  getEntitlement: {
    method: "get",
    path: "/entitlement",
    summary: "The caller's access to live games, chat, the compass and status sharing",
    access: "free",
    response: entitlementSchema,
    refreshOn: ["entitlement"],
  },
  getSaleTerms: {
    method: "get",
    path: "/entitlement/terms",
    summary: "Whether subscriptions are sold here, and where their terms are",
    access: "open",
    response: saleTermsSchema,
    refreshOn: ["entitlement"],
  },
  submitProof: {
    method: "post",
    path: "/entitlement/proofs",
    summary: "Verify a proof of purchase, and tie the purchase to the caller",
    access: "free",
    rate: "proof",
    body: z.object({ proof: z.string().regex(/^[\n\r -~]{1,100000}$/, "Use the store's proof") }),
    response: entitlementSchema,
  },
  setLocalEntitlement: {
    method: "put",
    path: "/local/entitlement",
    summary: "Replace the caller's entitlement. It never renews by itself.",
    access: "free",
    localOnly: true,
    body: z
      .object({
        active: z.boolean().optional(),
        /** In place of `active`, for a particular status. */
        status: z.enum(ENTITLEMENT_STATUSES).optional(),
        expiresAt: instantSchema.nullish(),
      })
      .refine(({ active, status }) => (active === undefined) !== (status === undefined), {
        path: ["active"],
        error: "Give either active or status",
      }),
    response: entitlementSchema,
  },
  grantAccess: {
    method: "put",
    path: "/operator/grants/{username}",
    summary: "Give a user access until a time, in place of any earlier grant",
    access: "operator",
    params: usernameParams,
    body: z.object({ until: instantSchema }),
    response: entitlementSchema,
  },
  revokeAccess: {
    method: "delete",
    path: "/operator/grants/{username}",
    summary: "End a user's grant now. A purchase of theirs is left alone.",
    access: "operator",
    params: usernameParams,
    response: entitlementSchema,
  },
  grantAccessToAll: {
    method: "put",
    path: "/operator/grant-to-all",
    summary: "Give every account access until a time, later accounts too",
    access: "operator",
    body: z.object({ until: instantSchema }),
  },
  revokeAccessFromAll: {
    method: "delete",
    path: "/operator/grant-to-all",
    summary: "End the grant to all now. Purchases and single grants are left alone.",
    access: "operator",
  },
  listAccess: {
    method: "get",
    path: "/operator/access",
    summary: "Who has access, from what and until when",
    access: "operator",
    query: pageQuerySchema,
    response: accessListSchema,
  },
  getLocalOperatorToken: {
    method: "post",
    path: "/local/operator-token",
    summary: "A token for operator commands, where the server made up its own secret",
    access: "open",
    localOnly: true,
    response: z.object({ token: z.string() }),
  },
} as const satisfies EndpointTable;
