import type { mediaEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { loadFile } from "./download";
import { respondWithFile } from "./respond";

export const attachmentRoutes: Handlers<Pick<typeof mediaEndpoints, "getMedia">> = {
  getMedia: async ({ ctx, userId, params, request }) =>
    respondWithFile(await loadFile(ctx, userId, params.key), request.headers.get("range")),
};
