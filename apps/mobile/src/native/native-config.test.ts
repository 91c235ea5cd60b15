/** @jest-environment node */
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { LINK_PAGE_PATH } from "@rtgo/shared";

const projectRoot = resolve(__dirname, "../..");
const OPTIONAL_PACKAGES = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  "react-native-fbsdk-next",
];

function runJson(program, args, settings) {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...settings };
  const options = { cwd: projectRoot, env, encoding: "utf8", stdio: "pipe", maxBuffer: 2 ** 26 };
  return JSON.parse(execFileSync("node", [require.resolve(program), ...args, "--json"], options));
}

/** What a build with these settings would put in its Info.plist and manifest, and would link. */
function generate(settings) {
  const config = runJson("expo/bin/cli", ["config", "--type", "introspect"], settings);
  const { ios, android } = config["_internal"].modResults;
  const { manifest } = android.manifest;
  const linkedOn = (platform) => {
    const args = ["react-native-config", "--platform", platform];
    const { dependencies } = runJson("expo/bin/autolinking", args, settings);
    return OPTIONAL_PACKAGES.filter((name) => name in dependencies);
  };
  return {
    build: config.extra.build,
    plugins: config.plugins.map((plugin) => [plugin].flat()[0]),
    infoPlist: ios.infoPlist,
    pushEnvironment: ios.entitlements["aps-environment"],
    linkDomains: ios.entitlements["com.apple.developer.associated-domains"],
    verifiedLinks: manifest.application[0].activity[0]["intent-filter"]
      .filter(({ $ }) => $?.["android:autoVerify"] === "true")
      .map(({ data }) => data[0].$),
    permissions: manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", "")),
    metadata: Object.fromEntries(
      manifest.application[0]["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]),
    ),
    linked: { ios: linkedOn("ios"), android: linkedOn("android") },
  };
}

describe("a build with no keys", () => {
  let app;
  beforeAll(() => void (app = generate({})));

  test("may use location in the background, and plays no audio there", () => {
    expect(app.infoPlist.UIBackgroundModes).toContain("location");
    expect(app.infoPlist.UIBackgroundModes).not.toContain("audio");
    expect(app.permissions).toEqual(
      expect.arrayContaining([
        "ACCESS_FINE_LOCATION",
        "ACCESS_BACKGROUND_LOCATION",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "RECEIVE_BOOT_COMPLETED",
        "POST_NOTIFICATIONS",
      ]),
    );
  });

  test("needs no push capability from Apple", () => {
    expect(app.pushEnvironment).toBeUndefined();
  });

  test("may record, and asks for neither the camera nor activity recognition", () => {
    expect(app.permissions).toContain("RECORD_AUDIO");
    expect(app.permissions).not.toContain("CAMERA");
    expect(app.permissions).not.toContain("ACTIVITY_RECOGNITION");
    expect(app.infoPlist).not.toHaveProperty("NSCameraUsageDescription");
  });

  test("adds to the calendar with no access to it on Android, and none to reminders", () => {
    expect(app.permissions.filter((name) => name.includes("CALENDAR"))).toEqual([]);
    expect(app.infoPlist.NSCalendarsUsageDescription).toContain("game");
    expect(app.infoPlist).not.toHaveProperty("NSRemindersUsageDescription");
  });

  test("gives its own reason for each permission, and warns about the battery", () => {
    expect(app.infoPlist).toMatchObject({
      NSLocationWhenInUseUsageDescription: expect.stringContaining("live map"),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("drains the battery"),
      NSMicrophoneUsageDescription: expect.stringContaining("voice messages"),
      NSMotionUsageDescription: expect.stringContaining("compass"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("profile"),
    });
  });

  test("links neither Firebase nor Facebook, and tells the app so", () => {
    expect(app.linked).toEqual({ ios: [], android: [] });
    expect(app.plugins).toContain("./plugins/without-facebook-pod");
    expect(app.metadata["com.google.android.geo.API_KEY"]).toBeUndefined();
    expect(app.build).toEqual({
      googleMaps: false,
      facebook: false,
      crashlytics: { ios: false, android: false },
    });
  });
});

describe("a build with every key", () => {
  let app;
  beforeAll(() => {
    const folder = mkdtempSync(join(tmpdir(), "firebase-"));
    writeFileSync(join(folder, "android.json"), "{}");
    writeFileSync(join(folder, "ios.plist"), '<plist version="1.0"><dict></dict></plist>');
    app = generate({
      EXPO_PUBLIC_API_URL: "https://games.example.org",
      GOOGLE_MAPS_ANDROID_KEY: "maps-key",
      FACEBOOK_APP_ID: "1234",
      FACEBOOK_CLIENT_TOKEN: "client-token",
      GOOGLE_SERVICES_JSON: join(folder, "android.json"),
      GOOGLE_SERVICES_PLIST: join(folder, "ios.plist"),
    });
    rmSync(folder, { recursive: true });
  });

  test("opens its server's game links, and none of its other pages", () => {
    expect(app.linkDomains).toEqual(["applinks:games.example.org"]);
    expect(app.verifiedLinks).toEqual([
      {
        "android:scheme": "https",
        "android:host": "games.example.org",
        "android:pathPrefix": LINK_PAGE_PATH,
      },
    ]);
  });

  test("links Firebase and Facebook, and tells the app so", () => {
    expect(app.linked).toEqual({ ios: OPTIONAL_PACKAGES, android: OPTIONAL_PACKAGES });
    expect(app.plugins).toEqual(expect.arrayContaining(OPTIONAL_PACKAGES));
    expect(app.metadata["com.google.android.geo.API_KEY"]).toBe("maps-key");
    expect(app.build).toEqual({
      googleMaps: true,
      facebook: true,
      crashlytics: { ios: true, android: true },
    });
  });

  test("can return from Facebook's login, and lets Facebook track nothing", () => {
    const schemes = app.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain("fb1234");
    expect(app.infoPlist).toMatchObject({
      FacebookAutoLogAppEventsEnabled: false,
      FacebookAdvertiserIDCollectionEnabled: false,
    });
    expect(app.infoPlist).not.toHaveProperty("NSUserTrackingUsageDescription");
  });
});

test("a Facebook app id with no client token stops the build and names the missing setting", () => {
  expect(() => generate({ FACEBOOK_APP_ID: "1234" })).toThrow("FACEBOOK_CLIENT_TOKEN");
});
