import { authEndpoints } from "./auth/contract";
import { battlefieldEndpoints } from "./battlefields/contract";
import { chatEndpoints } from "./chat/contract";
import { entitlementEndpoints } from "./entitlements/contract";
import { friendEndpoints } from "./friends/contract";
import { safetyEndpoints } from "./friends/safety";
import { userSearchEndpoints } from "./friends/search";
import { gameEndpoints } from "./games/contract";
import { invitationEndpoints } from "./invitations/contract";
import { linkEndpoints } from "./links/contract";
import { liveEndpoints } from "./live/endpoints";
import { mailEndpoints } from "./mail/contract";
import { mapEndpoints } from "./map/contract";
import { mediaEndpoints } from "./media/contract";
import { placeEndpoints } from "./places/contract";
import { noticeEndpoints } from "./notices/contract";
import { serverEndpoints } from "./server/contract";
import { userEndpoints } from "./users/contract";

/** Every REST call, by name. */
export const ENDPOINTS = {
  ...serverEndpoints,
  ...authEndpoints,
  ...userEndpoints,
  ...friendEndpoints,
  ...placeEndpoints,
  ...mapEndpoints,
  ...mediaEndpoints,
  ...userSearchEndpoints,
  ...safetyEndpoints,
  ...entitlementEndpoints,
  ...battlefieldEndpoints,
  ...gameEndpoints,
  ...invitationEndpoints,
  ...linkEndpoints,
  ...noticeEndpoints,
  ...mailEndpoints,
  ...liveEndpoints,
  ...chatEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
