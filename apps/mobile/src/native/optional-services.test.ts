import * as Crashlytics from "@react-native-firebase/crashlytics";
import { Platform } from "react-native";
import { LoginManager } from "react-native-fbsdk-next";
import { buildSettings } from "./build-settings";
import { hasPlatformMap } from "./capabilities";
import { createCrashReporter } from "./crashlytics";
import { logInWithFacebook } from "./facebook";

jest.mock("./build-settings", () => ({ buildSettings: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock("react-native-fbsdk-next", () => ({
  Settings: { initializeSDK() {} },
  LoginManager: { logOut() {}, logInWithPermissions: jest.fn() },
  AccessToken: { getCurrentAccessToken: async () => ({ accessToken: "EAAgraph" }) },
  AuthenticationToken: {
    getAuthenticationTokenIOS: async () => ({ authenticationToken: "eyJ.limited.jwt" }),
  },
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "eyJ.limited.jwt"],
  ["android", "EAAgraph"],
])("Facebook login on %s gives the token %s", async (os, token) => {
  jest.replaceProperty(Platform, "OS", os);
  LoginManager.logInWithPermissions.mockResolvedValue({ isCancelled: false });
  expect(await logInWithFacebook("n-1")).toBe(token);
  expect(LoginManager.logInWithPermissions).toHaveBeenCalledWith(
    ["public_profile"],
    "limited",
    "n-1",
  );
});

test("backing out of Facebook's login is no error", async () => {
  LoginManager.logInWithPermissions.mockResolvedValue({ isCancelled: true });
  expect(await logInWithFacebook("n-1")).toBeNull();
});

test("a build without this platform's Firebase file never touches Firebase", () => {
  buildSettings.mockReturnValue({ crashlytics: { ios: false, android: true } });
  createCrashReporter().report(new Error("boom"));
  expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled();
});

test("Crashlytics gets errors and the user id, and never a thrown position", () => {
  buildSettings.mockReturnValue({ crashlytics: { ios: true, android: false } });
  const reporter = createCrashReporter();
  reporter.setUser("user-1");
  reporter.report(new Error("boom"));
  reporter.report({ lat: 45.76, lng: 4.84 });
  reporter.setUser(null);
  expect(Crashlytics.setUserId.mock.calls.map(([, id]) => id)).toEqual(["user-1", ""]);
  expect(Crashlytics.recordError.mock.calls.map(([, error]) => error.message)).toEqual([
    "boom",
    "Not an Error",
  ]);
});

test.each([
  ["ios", false, true],
  ["android", true, true],
  ["android", false, false],
])("on %s, with a Google key %s, the platform's map is usable: %s", (os, googleMaps, usable) => {
  jest.replaceProperty(Platform, "OS", os);
  buildSettings.mockReturnValue({ googleMaps });
  expect(hasPlatformMap()).toBe(usable);
});
