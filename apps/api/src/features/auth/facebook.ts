import { type Clock, Refusal, SECOND } from "@rtgo/shared";
import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { z } from "zod";
import { type Config, StartupError } from "../../core/config";

declare module "../../core/context" {
  interface Context {
    facebook: Facebook;
  }
}

export interface FacebookAddresses {
  graph: string;
  keys: string;
}

const FACEBOOK: FacebookAddresses = {
  graph: "https://graph.facebook.com",
  keys: "https://limited.facebook.com/.well-known/oauth/openid/jwks/",
};
const ISSUERS = ["https://www.facebook.com", "https://facebook.com"];
const TIMEOUT_MS = 10 * SECOND;

export interface FacebookIdentity {
  /** The user's id within this Facebook app. Both kinds of token give the same one. */
  id: string;
  name?: string;
  /** What a Limited Login token was asked to carry. */
  nonce?: string;
}

export interface Facebook {
  identify(token: string): Promise<FacebookIdentity>;
}

const inspectionSchema = z.object({
  data: z
    .object({
      is_valid: z.boolean(),
      app_id: z.string(),
      type: z.string(),
      user_id: z.string(),
      expires_at: z.number(),
    })
    .partial(),
});
const claimsSchema = z.object({ sub: z.string(), nonce: z.string(), name: z.string().optional() });

export const refusedByFacebook = () =>
  new Refusal("unauthenticated", "Facebook does not vouch for this token");

function unreachable(): never {
  throw new Refusal("unavailable", "Facebook could not be asked. Try again.");
}

export function createFacebook(config: Config, clock: Clock, addresses = FACEBOOK): Facebook {
  const { FACEBOOK_APP_ID: appId, FACEBOOK_APP_SECRET: appSecret } = config;
  if (!appId) {
    return {
      async identify() {
        if (config.APP_MODE === "local") return { id: "local", name: "Demo Player" };
        throw new Refusal("unauthenticated", "This server has no Facebook sign-in");
      },
    };
  }
  if (!appSecret) throw new StartupError("FACEBOOK_APP_SECRET is required with FACEBOOK_APP_ID");
  const keys = createRemoteJWKSet(new URL(addresses.keys), { timeoutDuration: TIMEOUT_MS });

  async function inspectAccessToken(token: string): Promise<FacebookIdentity> {
    const query = new URLSearchParams({
      input_token: token,
      access_token: `${appId}|${appSecret}`,
    });
    const response = await fetch(`${addresses.graph}/debug_token?${query}`, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(unreachable);
    if (response.status >= 500) unreachable();
    const data = inspectionSchema.safeParse(await response.json().catch(unreachable)).data?.data;
    // Any other app that the user signed in to holds a valid token of theirs too.
    if (!data?.is_valid || data.app_id !== appId || data.type !== "USER" || !data.user_id) {
      throw refusedByFacebook();
    }
    // Zero means that it never expires.
    if (data.expires_at && data.expires_at * SECOND <= clock.now()) throw refusedByFacebook();
    return { id: data.user_id };
  }

  async function verifyLimitedLogin(token: string): Promise<FacebookIdentity> {
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ["RS256"],
      issuer: ISSUERS,
      audience: appId,
      requiredClaims: ["exp"],
      currentDate: new Date(clock.now()),
    }).catch((error) => {
      // Failures to fetch the keys are plain errors, time-outs, or jose's generic error.
      const keysMissing = [errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);
      if (keysMissing || !(error instanceof errors.JOSEError)) unreachable();
      throw refusedByFacebook();
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (!claims) throw refusedByFacebook();
    return { id: claims.sub, name: claims.name, nonce: claims.nonce };
  }

  // Limited Login gives a JWT, and an access token has no dots.
  return {
    identify: (token) => (token.includes(".") ? verifyLimitedLogin : inspectAccessToken)(token),
  };
}
