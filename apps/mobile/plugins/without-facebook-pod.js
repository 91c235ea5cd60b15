const { withPodfile } = require("expo/config-plugins");

// The package also ships an Expo module that starts Facebook's SDK at launch, and
// react-native.config.js has no say over Expo modules.
module.exports = (config) =>
  withPodfile(config, (podfile) => {
    podfile.modResults.contents = podfile.modResults.contents.replace(
      /use_expo_modules!$/m,
      "use_expo_modules!(exclude: ['react-native-fbsdk-next'])",
    );
    return podfile;
  });
