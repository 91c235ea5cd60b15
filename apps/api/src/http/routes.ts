import type { Endpoints } from "@rtgo/shared";
import { authRoutes } from "../auth/routes";
import { entitlementRoutes } from "../entitlements/routes";
import { friendRoutes } from "../friends/routes";
import { serverRoutes } from "../server/routes";
import { userRoutes } from "../users/routes";
import type { Handlers } from "./handlers";

export const ROUTES = {
  ...serverRoutes,
  ...entitlementRoutes,
  ...authRoutes,
  ...userRoutes,
  ...friendRoutes,
} satisfies Partial<Handlers<Endpoints>>;
