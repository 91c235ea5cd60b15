import type { Endpoints } from "@rtgo/shared";
import type { Handlers } from "./core/http/handlers";
import type { Guards } from "./core/http/mount";
import { accountRoutes } from "./features/accounts/routes";
import { attachmentRoutes } from "./features/attachments/routes";
import { authenticate } from "./features/auth/authenticate";
import { authRoutes } from "./features/auth/routes";
import { battlefieldRoutes } from "./features/battlefields/routes";
import { chatRoutes } from "./features/chat/routes";
import { requireAccess } from "./features/entitlements/guard";
import { entitlementRoutes } from "./features/entitlements/routes";
import { friendRoutes } from "./features/friends/routes";
import { invitationRoutes } from "./features/games/invitations/routes";
import { gameRoutes } from "./features/games/routes";
import { linkRoutes } from "./features/links/routes";
import { liveRoutes } from "./features/live/routes";
import { mailRoutes } from "./features/mail/routes";
import { mapRoutes } from "./features/map/routes";
import { mediaRoutes } from "./features/media/routes";
import { noticeRoutes } from "./features/notices/routes";
import { placeRoutes } from "./features/places/routes";
import { safetyRoutes } from "./features/safety/routes";
import { serverRoutes } from "./features/server/routes";

export const GUARDS: Guards = { authenticate, requireAccess };

export const ROUTES = {
  ...serverRoutes,
  ...battlefieldRoutes,
  ...entitlementRoutes,
  ...liveRoutes,
  ...chatRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...friendRoutes,
  ...placeRoutes,
  ...mapRoutes,
  ...mediaRoutes,
  ...gameRoutes,
  ...invitationRoutes,
  ...linkRoutes,
  ...noticeRoutes,
  ...mailRoutes,
  ...attachmentRoutes,
  ...safetyRoutes,
} satisfies Handlers<Endpoints>;
