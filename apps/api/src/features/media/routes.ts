import type { mediaEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { storeUpload } from "./upload";

export const mediaRoutes: Handlers<Pick<typeof mediaEndpoints, "uploadMedia">> = {
  uploadMedia: async ({ ctx, userId, file }) => ({ key: await storeUpload(ctx, userId, file) }),
};
