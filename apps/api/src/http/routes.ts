import type { Endpoints } from "@rtgo/shared";
import { battlefieldRoutes } from "../battlefields/routes";
import { authRoutes } from "../auth/routes";
import { chatRoutes } from "../chat/routes";
import { entitlementRoutes } from "../entitlements/routes";
import { friendRoutes } from "../friends/routes";
import { mapRoutes } from "../map/routes";
import { mediaRoutes } from "../media/routes";
import { placeRoutes } from "../places/routes";
import { gameRoutes } from "../games/routes";
import { invitationRoutes } from "../invitations/routes";
import { liveRoutes } from "../live/routes";
import { noticeRoutes } from "../notices/routes";
import { serverRoutes } from "../server/routes";
import { userRoutes } from "../users/routes";
import type { Handlers } from "./handlers";

export const ROUTES = {
  ...serverRoutes,
  ...battlefieldRoutes,
  ...entitlementRoutes,
  ...liveRoutes,
  ...chatRoutes,
  ...authRoutes,
  ...userRoutes,
  ...friendRoutes,
  ...placeRoutes,
  ...mapRoutes,
  ...mediaRoutes,
  ...gameRoutes,
  ...invitationRoutes,
  ...noticeRoutes,
} satisfies Handlers<Endpoints>;
