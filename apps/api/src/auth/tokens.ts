import { createHmac } from "node:crypto";
import { type Clock, MINUTE, Refusal, SECOND, type UserId } from "@rtgo/shared";
import { compactVerify, decodeJwt, type JWTPayload, jwtVerify, SignJWT } from "jose";

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE;

export interface Caller {
  userId: UserId;
  sessionId: string;
}

export interface Tokens {
  signAccess(caller: Caller): Promise<string>;
  readAccess(token: string): Promise<Caller>;
  /** Whom this server issued an access token to, also after it has expired. */
  issuedTo(token: string): Promise<UserId | undefined>;
  /** A keyed hash, for a secret so short that a plain hash of it could be guessed. */
  digest(text: string): string;
  /** Operator commands hold the server's secret, and prove it with this. */
  signOperator(): Promise<string>;
  readOperator(token: string): Promise<void>;
}

export async function createTokens(secret: string, clock: Clock): Promise<Tokens> {
  const hmac = { name: "HMAC", hash: "SHA-256" };
  const key = await crypto.subtle.importKey("raw", Buffer.from(secret), hmac, false, [
    "sign",
    "verify",
  ]);

  const sign = (audience: string, claims: JWTPayload) =>
    new SignJWT(claims)
      .setProtectedHeader({ alg: "HS256" })
      .setAudience(audience)
      .setExpirationTime(Math.floor((clock.now() + ACCESS_TOKEN_LIFE_MS) / SECOND))
      .sign(key);

  const read = (audience: string, token: string) =>
    jwtVerify<{ sub: UserId; sid: string }>(token, key, {
      audience,
      algorithms: ["HS256"],
      currentDate: new Date(clock.now()),
    }).catch(() => {
      throw new Refusal("unauthenticated", "The token is missing, wrong or expired");
    });

  return {
    signAccess: ({ userId, sessionId }) => sign("app", { sub: userId, sid: sessionId }),
    async readAccess(token) {
      const { payload } = await read("app", token);
      return { userId: payload.sub, sessionId: payload.sid };
    },
    issuedTo: (token) =>
      compactVerify(token, key, { algorithms: ["HS256"] }).then(
        () => decodeJwt<{ sub?: UserId }>(token).sub,
        () => undefined,
      ),
    digest: (text) => createHmac("sha256", secret).update(`digest:${text}`).digest("base64url"),
    signOperator: () => sign("operator", {}),
    readOperator: async (token) => void (await read("operator", token)),
  };
}
