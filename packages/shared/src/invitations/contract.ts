import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { instantSchema, pageOf, pageQuerySchema, typedText } from "../common/fields";
import { clientIdSchema, gameIdSchema, invitationIdSchema, userIdSchema } from "../common/ids";
import { LIMITS } from "../common/limits";
import { planSchema } from "../games/plan";
import { WIRE_STATES } from "./states";

export const invitationSchema = z
  .object({
    id: invitationIdSchema,
    gameId: gameIdSchema,
    inviteeId: userIdSchema,
    state: z.enum(WIRE_STATES),
    /** Came by the game's link and has not been approved, so sees only the link's preview. */
    byLink: z.boolean().default(false),
    /** From 1, while `waitlisted`. */
    waitlistPosition: z.number().nullable().default(null),
    /** Rises with each move, each step up the waiting list, and each change of the game's plan. */
    version: z.number(),
    needsReconfirm: z.boolean(),
    /** What the invitee accepted, while they need to reconfirm. */
    acceptedPlan: planSchema.nullable(),
    declineReason: z.string().nullable(),
    seen: z.boolean(),
    askedAgain: z.boolean(),
    updatedAt: z.string(),
  })
  .meta({ id: "Invitation" });
export type Invitation = z.infer<typeof invitationSchema>;

export const answerSchema = z.enum(["accepted", "declined"]);
export type Answer = z.infer<typeof answerSchema>;

export const DECLINE_REASON_LENGTH = 140;

/** Orders one phone's answers, so that its change of mind is never stale and never overtaken. */
const phoneSchema = z.object({ id: clientIdSchema, turn: z.int32().min(0) });
export type AnswerPhone = z.infer<typeof phoneSchema>;

const answerInputSchema = z.object({
  answer: answerSchema,
  version: z.int32().min(0),
  clientId: clientIdSchema,
  /** Kept with a decline, for the organizer alone. */
  reason: typedText(0, DECLINE_REASON_LENGTH).nullish(),
  phone: phoneSchema.optional(),
});
export type AnswerInput = z.infer<typeof answerInputSchema>;

const undoInputSchema = z.object({
  /** The `clientId` of the answer to take back. */
  answerClientId: clientIdSchema,
  /** When Undo was tapped, if it then waited for signal. */
  madeAt: instantSchema.optional(),
  phone: phoneSchema.optional(),
});
export type UndoInput = z.infer<typeof undoInputSchema>;

const inviteResultSchema = z.object({
  items: z.array(invitationSchema),
  skipped: z.array(
    z.object({ userId: userIdSchema, code: z.enum(["not_friends", "already_asked_again"]) }),
  ),
});
export type InviteResult = z.infer<typeof inviteResultSchema>;

const params = z.object({ id: invitationIdSchema });

export const invitationEndpoints = {
  invite: {
    method: "post",
    path: "/invitations",
    summary:
      "Invite friends, and ask again those who declined. Refused only if nobody can be invited.",
    access: "free",
    rate: "invite",
    body: z.object({
      gameId: gameIdSchema,
      inviteeIds: z.array(userIdSchema).min(1).max(LIMITS.friends),
    }),
    response: inviteResultSchema,
  },
  listInvitations: {
    method: "get",
    path: "/invitations",
    summary: "The invitations that the caller was sent, newest first",
    access: "free",
    query: pageQuerySchema,
    response: pageOf(invitationSchema),
    refreshOn: ["games"],
  },
  markInvitationsSeen: {
    method: "post",
    path: "/invitations/seen",
    summary: "Tell the organizers that the caller has seen these invitations",
    access: "free",
    body: z.object({ ids: z.array(invitationIdSchema).min(1).max(LIMITS.maxPageItems) }),
  },
  getInvitation: {
    method: "get",
    path: "/invitations/{id}",
    summary: "An invitation, for its invitee or the organizer",
    access: "free",
    params,
    response: invitationSchema,
    refreshOn: ["games"],
  },
  answerInvitation: {
    method: "post",
    path: "/invitations/{id}/answer",
    summary:
      "Accept, reconfirm, decline or leave. An accept gives `waitlisted` when the game is full, " +
      "and `requested` after its deadline.",
    access: "free",
    params,
    body: answerInputSchema,
    response: invitationSchema,
  },
  undoAnswer: {
    method: "post",
    path: "/invitations/{id}/undo",
    summary: "Take back an answer just after giving it, also one that has not arrived yet",
    access: "free",
    params,
    body: undoInputSchema,
    response: invitationSchema,
  },
  approveRequests: {
    method: "post",
    path: "/games/{id}/approvals",
    summary:
      "The organizer approves requests, in their order of arrival. Each becomes a friend, and " +
      "gets a place or joins the waiting list. Refused only if a limit leaves room for none.",
    access: "free",
    params: z.object({ id: gameIdSchema }),
    body: z.object({
      invitationIds: z
        .array(invitationIdSchema)
        .min(1)
        .max(LIMITS.requestsPerGame + LIMITS.playersPerGame),
      /** Gives each a place even if the game is full, also to one on the waiting list. */
      letIn: z.boolean().optional(),
    }),
    response: z.object({ items: z.array(invitationSchema) }),
  },
  removeInvitee: {
    method: "delete",
    path: "/invitations/{id}",
    summary: "The organizer removes the invitee, or refuses their request",
    access: "free",
    params,
    response: invitationSchema,
  },
} as const satisfies EndpointTable;
