import type { linkEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { androidAssociation, appleAssociation } from "./associations";
import { acceptLink, linkedGameId, previewLink } from "./held-link";
import { deleteLink, getOwnLink, putLink } from "./own-link";
import { renderLinkPage } from "./page";
import { getLinkRequest, listLinkRequests } from "./requests";

export const linkRoutes: Handlers<typeof linkEndpoints> = {
  getGameLink: async ({ ctx, userId, params }) => ({
    link: await getOwnLink(ctx, userId, params.id),
  }),
  putGameLink: ({ ctx, userId, params, body }) => putLink(ctx, userId, params.id, body),
  deleteGameLink: ({ ctx, userId, params }) => deleteLink(ctx, userId, params.id),
  getLinkPreview: ({ ctx, params }) => previewLink(ctx, params.token),
  getLinkPage: ({ ctx, params }) => renderLinkPage(ctx, params.token),
  getLinkedGame: async ({ ctx, userId, params }) => ({
    gameId: await linkedGameId(ctx, userId, params.token),
  }),
  acceptLink: ({ ctx, userId, params, body }) =>
    acceptLink(ctx, userId, params.token, body.clientId),
  listLinkRequests: ({ ctx, userId, query }) => listLinkRequests(ctx, userId, query),
  getLinkRequest: ({ ctx, userId, params }) => getLinkRequest(ctx, userId, params.id),
  getAppleAssociation: async ({ ctx }) => appleAssociation(ctx.config),
  getAndroidAssociation: async ({ ctx }) => androidAssociation(ctx.config),
};
