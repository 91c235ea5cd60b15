import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from "jose";

export const APP = { FACEBOOK_APP_ID: "1001", FACEBOOK_APP_SECRET: "app-secret" };

/** Answers as Meta documents `debug_token` and the Limited Login key set. */
export async function startFacebookStandIn() {
  const { publicKey, privateKey } = await generateKeyPair("RS256");
  const keys = [{ ...(await exportJWK(publicKey)), kid: "one", alg: "RS256", use: "sig" }];
  const inspections = new Map<string, object>();
  const state = { down: false };
  const graphError = (message: string) => ({ message, type: "OAuthException", code: 190 });

  const server = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    fetch({ url }) {
      const { pathname, searchParams } = new URL(url);
      if (state.down) return new Response("Service unavailable", { status: 503 });
      if (pathname === "/keys") return Response.json({ keys });
      if (
        searchParams.get("access_token") !== `${APP.FACEBOOK_APP_ID}|${APP.FACEBOOK_APP_SECRET}`
      ) {
        return Response.json(
          { error: graphError("Invalid OAuth access token signature.") },
          { status: 400 },
        );
      }
      const unknown = {
        is_valid: false,
        scopes: [],
        error: graphError("Invalid OAuth access token"),
      };
      return Response.json({ data: inspections.get(searchParams.get("input_token")!) ?? unknown });
    },
  });

  return {
    state,
    addresses: { graph: server.url.origin, keys: `${server.url.origin}/keys` },
    stop: () => server.stop(true),
    accessToken(facts: object) {
      const token = `EAA${crypto.randomUUID()}`;
      const expires_at = Math.floor(Date.now() / 1000) + 86_400;
      inspections.set(token, {
        app_id: APP.FACEBOOK_APP_ID,
        type: "USER",
        is_valid: true,
        expires_at,
        ...facts,
      });
      return token;
    },
    limitedToken: (claims: JWTPayload, key = privateKey) =>
      new SignJWT({
        iss: "https://www.facebook.com",
        aud: APP.FACEBOOK_APP_ID,
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256", kid: "one" })
        .sign(key),
  };
}
