import type { Endpoints } from "@rtgo/shared";
import { entitlementRoutes } from "../entitlements/routes";
import { serverRoutes } from "../server/routes";
import type { Handlers } from "./handlers";

export const ROUTES = {
  ...serverRoutes,
  ...entitlementRoutes,
} satisfies Partial<Handlers<Endpoints>>;
