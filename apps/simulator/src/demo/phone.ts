import { type Api, createClient, createSimulatedDevice, isRefusal } from "@rtgo/client";
import { LOCAL_CODE, type SignedIn } from "@rtgo/shared";
import type { Role } from "./cast";
import type { Stage } from "./stage";

export const NEAR_LYON = { homeLat: 45.75, homeLng: 4.85, homePlaceLabel: "Lyon, France" };

/** The app's own client on a phone in memory. */
export async function openPhone(stage: Stage, logIn: (api: Api) => Promise<SignedIn>) {
  const { url: baseUrl, clock, onError } = stage;
  const device = createSimulatedDevice();
  const client = createClient({ baseUrl, device, clock, onError });
  const account = await client.signIn(await logIn(client.api));
  return { client, device, account };
}

export const usernameOf = (role: Role) => `sim_${role.callSign.toLowerCase()}`;

export const isSimulated = ({ username }: { username: string }) => username.startsWith("sim_");

/** Signs a teammate in, and up the first time. */
export const asTeammate = (role: Role) => async (api: Api) => {
  const email = `${usernameOf(role)}@example.org`;
  const body = { email, password: "simulated teammate" };
  return api.login({ body }).catch(async (error) => {
    if (!isRefusal(error, "unauthenticated")) throw error;
    await api.register({ body });
    return api.confirm({ body: { email, code: LOCAL_CODE } });
  });
};

/** In local mode any token signs in the one stand-in Facebook user. */
export const asStandIn = (api: Api) => api.loginWithFacebook({ body: { token: "demo" } });
