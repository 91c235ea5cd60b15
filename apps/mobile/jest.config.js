process.env.TZ = "Europe/Paris";
// Babel would have written it into the code.
process.env.EXPO_OS = "ios";
// Leaves Node's fetch in place. Expo's own needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const shared = {
  // Projects with one id share what they have compiled.
  id: require("node:crypto").createHash("sha1").update(__dirname).digest("hex"),
  preset: "jest-expo",
  transform: { "\\.[jt]sx?$": "<rootDir>/jest-transformer.js" },
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/jest.setup.js"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  roots: ["<rootDir>/src", "<rootDir>/tests"],
  // These two come only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(p-limit|yocto-queue|"),
  ),
  clearMocks: true,
};

module.exports = {
  // The query caches of closed apps keep timers of five minutes.
  forceExit: true,
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: "modules", testMatch: ["<rootDir>/src/**/*.test.*"] },
    {
      ...shared,
      displayName: "screens",
      testMatch: ["<rootDir>/tests/**/*.test.*"],
      globalSetup: "<rootDir>/tests/support/start-server.js",
      globalTeardown: "<rootDir>/tests/support/stop-server.js",
      setupFiles: [...shared.setupFiles, "<rootDir>/tests/support/stand-ins.tsx"],
    },
  ],
};
