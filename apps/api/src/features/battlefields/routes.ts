import type { battlefieldEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import * as service from "./service";
import { importSiteFile } from "./site-files/import";

export const battlefieldRoutes: Handlers<
  Omit<typeof battlefieldEndpoints, "updateBattlefield" | "deleteBattlefield">
> = {
  listBattlefields: ({ ctx, userId, query }) => service.listBattlefields(ctx, userId, query),
  createBattlefield: ({ ctx, userId, body }) => service.createBattlefield(ctx, userId, body),
  importSiteFile: ({ file }) => importSiteFile(file),
  getBattlefield: ({ ctx, userId, params }) => service.getBattlefield(ctx, userId, params.id),
};
