import { createHmac } from "node:crypto";
import { type Clock, MINUTE, Refusal, SECOND, type UserId } from "@rtgo/shared";
import { type JWTPayload, jwtVerify, SignJWT } from "jose";

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE;
const BEFORE_ANY_EXPIRY = 0;

export interface Caller {
  userId: UserId;
  sessionId: string;
}

interface AccessClaims {
  sub: UserId;
  sid: string;
}

const callerOf = ({ sub, sid }: AccessClaims): Caller => ({ userId: sub, sessionId: sid });

export interface Tokens {
  signAccess(caller: Caller): Promise<string>;
  readAccess(token: string): Promise<Caller>;
  /** Whom this server issued an access token to, also after it has expired. */
  issuedTo(token: string): Promise<Caller | undefined>;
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

  const read = (audience: string, token: string, asOf = clock.now()) =>
    jwtVerify<AccessClaims>(token, key, {
      audience,
      algorithms: ["HS256"],
      currentDate: new Date(asOf),
    }).catch(() => {
      throw new Refusal("unauthenticated", "The token is missing, wrong or expired");
    });

  return {
    signAccess: ({ userId, sessionId }) => sign("app", { sub: userId, sid: sessionId }),
    readAccess: async (token) => callerOf((await read("app", token)).payload),
    issuedTo: (token) =>
      read("app", token, BEFORE_ANY_EXPIRY).then(
        ({ payload }) => callerOf(payload),
        () => undefined,
      ),
    digest: (text) => createHmac("sha256", secret).update(`digest:${text}`).digest("base64url"),
    signOperator: () => sign("operator", {}),
    readOperator: async (token) => void (await read("operator", token)),
  };
}
