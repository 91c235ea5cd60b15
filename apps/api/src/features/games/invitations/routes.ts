import type { invitationEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../../core/http/handlers";
import { answer, undo } from "./answering";
import { approveRequests } from "./approving";
import { invite } from "./inviting";
import { toInvitation } from "./present";
import { listInvitations, markSeen } from "./received";
import { removeInvitee } from "./removal";
import { visibleInvitation } from "./store";

export const invitationRoutes: Handlers<typeof invitationEndpoints> = {
  invite: ({ ctx, userId, body }) => invite(ctx, userId, body),
  listInvitations: ({ ctx, userId, query }) => listInvitations(ctx, userId, query),
  markInvitationsSeen: ({ ctx, userId, body }) => markSeen(ctx, userId, body.ids),
  getInvitation: async ({ ctx, userId, params }) =>
    toInvitation(await visibleInvitation(ctx, userId, params.id)),
  answerInvitation: ({ ctx, userId, params, body }) => answer(ctx, userId, params.id, body),
  undoAnswer: ({ ctx, userId, params, body }) => undo(ctx, userId, params.id, body),
  approveRequests: ({ ctx, userId, params, body }) => approveRequests(ctx, userId, params.id, body),
  removeInvitee: ({ ctx, userId, params }) => removeInvitee(ctx, userId, params.id),
};
