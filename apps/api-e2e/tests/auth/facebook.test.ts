import { afterAll, describe, expect, test } from "bun:test";
import { MINUTE } from "@rtgo/shared";
import { serverForTests, startTestServer, visitorOf } from "@rtgo/testing";
import { generateKeyPair } from "jose";
import { APP, startFacebookStandIn } from "./facebook-stand-in";

const facebook = await startFacebookStandIn();
afterAll(facebook.stop);

describe("with a Facebook app", () => {
  const server = serverForTests({ env: APP, facebookAddresses: facebook.addresses });
  const visitor = visitorOf(server);
  const signIn = (token: string) => visitor.call("loginWithFacebook", { body: { token } });
  const statusOf = async (token: string) =>
    (await visitor.send("loginWithFacebook", { body: { token } })).status;
  const newNonce = async () => (await visitor.call("createFacebookNonce")).nonce;

  // First, since the keys are kept once they have been fetched.
  test("an outage at Facebook is not called a bad token", async () => {
    facebook.state.down = true;
    const tokens = [
      facebook.accessToken({ user_id: "7" }),
      await facebook.limitedToken({ sub: "7" }),
    ];
    const statuses = await Promise.all(tokens.map(statusOf));
    facebook.state.down = false;
    expect(statuses).toEqual([503, 503]);
  });

  test("an iPhone's Limited Login and Android's access token reach the same account", async () => {
    const onIos = await signIn(
      await facebook.limitedToken({ sub: "42", name: "Ana", nonce: await newNonce() }),
    );
    const onAndroid = await signIn(facebook.accessToken({ user_id: "42" }));
    const other = await signIn(facebook.accessToken({ user_id: "43" }));
    expect(onIos.user).toMatchObject({ displayName: "Ana", username: null });
    expect(onAndroid.user).toEqual(onIos.user);
    expect(other.user.id).not.toBe(onIos.user.id);
  });

  test.each([
    ["of another app", { app_id: "2002" }],
    ["that is no longer valid", { is_valid: false }],
    ["past its expiry", { expires_at: 1 }],
    ["of a page", { type: "PAGE" }],
  ])("an access token %s is refused", async (_, facts) => {
    expect(await statusOf(facebook.accessToken({ user_id: "42", ...facts }))).toBe(401);
  });

  test.each(["local", "not.a.token", "a&access_token=b"])(
    "the token %p is refused",
    async (token) => {
      expect(await statusOf(token)).toBe(401);
    },
  );

  test.each([
    ["for another app", { aud: "2002" }],
    ["from another issuer", { iss: "https://example.org" }],
    ["past its expiry", { exp: 1 }],
    ["with no nonce", { nonce: undefined }],
    ["with a nonce that this server never gave", { nonce: "made up" }],
  ])("a Limited Login token %s is refused", async (_, claims) => {
    const token = await facebook.limitedToken({ sub: "42", nonce: await newNonce(), ...claims });
    expect(await statusOf(token)).toBe(401);
  });

  test("a Limited Login token that Facebook did not sign is refused", async () => {
    const { privateKey } = await generateKeyPair("RS256");
    const token = await facebook.limitedToken({ sub: "42", nonce: await newNonce() }, privateKey);
    expect(await statusOf(token)).toBe(401);
  });

  test("a nonce works once, and for 15 minutes", async () => {
    const used = await facebook.limitedToken({ sub: "42", nonce: await newNonce() });
    const late = await facebook.limitedToken({ sub: "42", nonce: await newNonce() });
    expect([await statusOf(used), await statusOf(used)]).toEqual([200, 401]);
    await server.advance(16 * MINUTE);
    expect(await statusOf(late)).toBe(401);
  });
});

describe("in local mode with no Facebook app", () => {
  const visitor = visitorOf(serverForTests());

  test("any token signs in the one fixed user", async () => {
    const first = await visitor.call("loginWithFacebook", { body: { token: "one" } });
    const second = await visitor.call("loginWithFacebook", { body: { token: "two" } });
    expect(second.user.id).toBe(first.user.id);
  });
});

test("an app id without its secret stops the server from starting", async () => {
  const env = { FACEBOOK_APP_ID: APP.FACEBOOK_APP_ID };
  await expect(startTestServer({ env })).rejects.toThrow("FACEBOOK_APP_SECRET");
});
