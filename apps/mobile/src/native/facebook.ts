import { Platform } from "react-native";
import { buildSettings } from "./build-settings";

export const hasFacebookLogin = (): boolean => buildSettings().facebook;

/**
 * Opens Facebook's login and returns the token for the server, or null when the user backs out.
 * iOS gives a Limited Login JWT that carries the server's nonce, Android a Graph access token.
 */
export async function logInWithFacebook(nonce: string): Promise<string | null> {
  // Loaded late, since a build with no app id leaves the SDK unlinked and importing it throws.
  const sdk: typeof import("react-native-fbsdk-next") = require("react-native-fbsdk-next");
  sdk.Settings.initializeSDK();
  // A remembered login would hand back an old token, or another person's.
  sdk.LoginManager.logOut();

  const result = await sdk.LoginManager.logInWithPermissions(["public_profile"], "limited", nonce);
  if (result.isCancelled) return null;

  const token =
    Platform.OS === "ios"
      ? (await sdk.AuthenticationToken.getAuthenticationTokenIOS())?.authenticationToken
      : (await sdk.AccessToken.getCurrentAccessToken())?.accessToken;
  if (!token) throw new Error("Facebook finished its login without a token.");
  return token;
}
