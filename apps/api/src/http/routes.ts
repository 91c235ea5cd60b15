import type { Endpoints } from "@rtgo/shared";
import { serverRoutes } from "../server/routes";
import type { Handlers } from "./handlers";

export const ROUTES = {
  ...serverRoutes,
} satisfies Partial<Handlers<Endpoints>>;
