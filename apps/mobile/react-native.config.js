const { optionalServices } = require("./optional-services");

const { facebook, firebase } = optionalServices;

// Null leaves a package unlinked on that platform. Linked with no keys, these crash at launch.
const linkedOn = ({ ios, android }) => ({
  platforms: { ...(!ios && { ios: null }), ...(!android && { android: null }) },
});

module.exports = {
  dependencies: {
    "@react-native-firebase/app": linkedOn(firebase),
    "@react-native-firebase/crashlytics": linkedOn(firebase),
    "react-native-fbsdk-next": linkedOn({ ios: facebook, android: facebook }),
  },
};
