module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/jest.setup.js"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
  clearMocks: true,
};
