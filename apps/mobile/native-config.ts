import type { ExpoConfig } from "expo/config";
import { optionalServices } from "./optional-services.js";
import type { BuildSettings } from "./src/native/build-settings";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const { googleMapsKey, facebook, firebase } = optionalServices;

const PURPOSE = {
  location: "Your team sees your position on the live map, and the compass guides you from it.",
  background:
    "Your team keeps seeing your position during a live game while the phone is in your pocket. " +
    "Continuous GPS drains the battery heavily.",
  motion: "The compass uses the motion sensors to tell which way you are facing.",
  microphone: "The microphone records the voice messages that you send to your team.",
  calendar: "Add a game to your calendar.",
  photos: "Choose a photo for your profile.",
};

const devicePlugins: Plugins = [
  [
    "expo-location",
    {
      locationWhenInUsePermission: PURPOSE.location,
      locationAlwaysAndWhenInUsePermission: PURPOSE.background,
      locationAlwaysPermission: PURPOSE.background,
      motionUsagePermission: PURPOSE.motion,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
    },
  ],
  ["expo-sensors", { motionPermission: PURPOSE.motion }],
  ["expo-audio", { microphonePermission: PURPOSE.microphone, enableBackgroundPlayback: false }],
  // `microphonePermission: false` here would block voice messages too.
  ["expo-image-picker", { photosPermission: PURPOSE.photos, cameraPermission: false }],
  ["expo-calendar", { calendarPermission: PURPOSE.calendar, remindersPermission: false }],
  ["expo-secure-store", { faceIDPermission: false }],
  "./plugins/without-push-entitlement",
  ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
];

const facebookPlugins: Plugins = facebook
  ? [
      [
        "react-native-fbsdk-next",
        {
          ...facebook,
          displayName: "Real Time Group Outdoor",
          autoLogAppEventsEnabled: false,
          advertiserIDCollectionEnabled: false,
          iosUserTrackingPermission: false,
        },
      ],
    ]
  : ["./plugins/without-facebook-pod"];

const firebasePlugins: Plugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  [
    "expo-build-properties",
    { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
  ],
];

const build: BuildSettings = {
  googleMaps: Boolean(googleMapsKey),
  facebook: Boolean(facebook),
  crashlytics: { ios: Boolean(firebase.ios), android: Boolean(firebase.android) },
};

/** Both systems verify a link's domain over HTTPS, on its standard port. */
const server = new URL(process.env.EXPO_PUBLIC_API_URL ?? "http://localhost");
const linkHosts = server.protocol === "https:" && !server.port ? [server.hostname] : [];

export const nativeConfig = {
  ios: {
    googleServicesFile: firebase.ios,
    ...(linkHosts.length > 0 && { associatedDomains: linkHosts.map((host) => `applinks:${host}`) }),
  },
  android: {
    googleServicesFile: firebase.android,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/i/" }],
    })),
    permissions: [
      // The task's job outlives a restart, and Android crashes on its first fix without this.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.POST_NOTIFICATIONS",
    ],
    // Libraries ask for these for step counting, advertising and reading calendars, which the app does not do.
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "com.google.android.gms.permission.AD_ID",
    ],
  },
  plugins: [
    ...devicePlugins,
    ...facebookPlugins,
    ...(firebase.ios || firebase.android ? firebasePlugins : []),
  ],
  extra: { build },
} satisfies Partial<ExpoConfig>;
