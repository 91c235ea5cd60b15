import { authEndpoints } from "./auth/contract";
import { chatEndpoints } from "./chat/contract";
import { liveEndpoints } from "./live/endpoints";
import { serverEndpoints } from "./server/contract";
import { userEndpoints } from "./users/contract";

/** Every REST call, by name. */
export const ENDPOINTS = {
  ...serverEndpoints,
  ...authEndpoints,
  ...userEndpoints,
  ...liveEndpoints,
  ...chatEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
