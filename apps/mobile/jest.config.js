process.env.TZ = "Europe/Paris";
// Leaves Node's fetch in place. Expo's own needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const shared = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/jest.setup.js"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  clearMocks: true,
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: "modules", roots: ["<rootDir>/src"] },
    {
      ...shared,
      displayName: "screens",
      roots: ["<rootDir>/tests"],
      globalSetup: "<rootDir>/tests/support/start-server.js",
      globalTeardown: "<rootDir>/tests/support/stop-server.js",
      setupFiles: [...shared.setupFiles, "<rootDir>/tests/support/stand-ins.tsx"],
    },
  ],
};
