import type { mediaEndpoints } from "@rtgo/shared";
import type { Handlers } from "../http/handlers";
import { loadFile } from "./download";
import { respondWithFile } from "./respond";
import { storeUpload } from "./upload";

export const mediaRoutes: Handlers<typeof mediaEndpoints> = {
  uploadMedia: async ({ ctx, userId, file }) => ({ key: await storeUpload(ctx, userId, file) }),
  getMedia: async ({ ctx, userId, params, request }) =>
    respondWithFile(await loadFile(ctx, userId, params.key), request.headers.get("range")),
};
