import type { chatEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { listMessages } from "./history";

export const chatRoutes: Handlers<typeof chatEndpoints> = {
  listMessages: ({ ctx, userId, params, query }) => listMessages(ctx, userId, params.id, query),
};
