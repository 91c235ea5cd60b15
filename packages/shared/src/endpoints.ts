import { authEndpoints } from "./auth/contract";
import { battlefieldEndpoints } from "./battlefields/contract";
import { chatEndpoints } from "./chat/contract";
import { entitlementEndpoints } from "./entitlements/contract";
import { friendEndpoints } from "./friends/contract";
import { liveEndpoints } from "./live/endpoints";
import { serverEndpoints } from "./server/contract";
import { userEndpoints } from "./users/contract";

/** Every REST call, by name. */
export const ENDPOINTS = {
  ...serverEndpoints,
  ...authEndpoints,
  ...userEndpoints,
  ...friendEndpoints,
  ...entitlementEndpoints,
  ...battlefieldEndpoints,
  ...liveEndpoints,
  ...chatEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
