// CommonJS, because autolinking loads it through react-native.config.js with no compiler.
const { existsSync } = require("node:fs");
const { resolve } = require("node:path");

/** A Firebase file at its usual place, or where the setting says. */
function firebaseFile(setting, usualName) {
  const named = process.env[setting];
  const path = resolve(__dirname, named || usualName);
  if (existsSync(path)) return path;
  if (named) throw new Error(`${setting} names ${path}, which does not exist.`);
  return undefined;
}

function facebookApp() {
  const { FACEBOOK_APP_ID: appID, FACEBOOK_CLIENT_TOKEN: clientToken } = process.env;
  if (!appID) return undefined;
  if (!clientToken) throw new Error("FACEBOOK_APP_ID is set, so set FACEBOOK_CLIENT_TOKEN too.");
  return { appID, clientToken };
}

/** The services that a build may have keys for. Each is left out of a build that has none. */
exports.optionalServices = {
  googleMapsKey: process.env.GOOGLE_MAPS_ANDROID_KEY || undefined,
  facebook: facebookApp(),
  firebase: {
    ios: firebaseFile("GOOGLE_SERVICES_PLIST", "GoogleService-Info.plist"),
    android: firebaseFile("GOOGLE_SERVICES_JSON", "google-services.json"),
  },
};
