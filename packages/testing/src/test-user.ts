import type { TokenPair, UserId } from "@rtgo/shared";
import { connectRawSocket, type RawSocket } from "./raw-socket";
import { createRest, request, type Rest, visitorOf } from "./rest";

export interface TestUser extends Rest {
  id: UserId;
  username: string;
  email: string;
  password: string;
  /** Replaced when moving the clock has expired them. */
  tokens: TokenPair;
  /** Connects to this user's server, or to another on the same database. */
  connect(to?: { url: string }): Promise<RawSocket>;
}

/** Signs a user up through the routes. `name` is their display name. Production needs `codeFor`. */
export async function makeUser(
  server: { url: string },
  name = "Player",
  codeFor: (email: string) => string | undefined = () => "000000",
): Promise<TestUser> {
  const username = `${name.replace(/\W/g, "").slice(0, 11).toLowerCase()}_${crypto.randomUUID().slice(0, 8)}`;
  const credentials = { email: `${username}@example.org`, password: "correct horse" };
  const visitor = visitorOf(server);
  await visitor.call("register", { body: credentials });
  const { user: profile, ...tokens } = await visitor.call("confirm", {
    body: { email: credentials.email, code: codeFor(credentials.email) ?? "" },
  });

  const user: TestUser = {
    ...createRest(async (endpoint, input) => {
      const attempt = () => request(server.url, endpoint, input, user.tokens.accessToken);
      const first = await attempt();
      if (first.status !== 401) return first;
      const renewed = await visitor.send("login", { body: credentials });
      if (!renewed.ok) return first;
      user.tokens = (await renewed.json()) as TokenPair;
      return attempt();
    }),
    ...credentials,
    id: profile.id,
    username,
    tokens,
    async connect(to = server) {
      // Renews an expired token. The user's own server may be gone when they turn to another.
      await user.send("getMe").catch(() => {});
      return connectRawSocket(to.url, user.tokens.accessToken);
    },
  };
  await user.call("updateMe", { body: { username, displayName: name } });
  return user;
}
