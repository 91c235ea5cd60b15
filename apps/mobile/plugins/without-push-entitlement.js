const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications always adds it, and signing would then need Apple's push capability. The
// app's notifications are all local.
module.exports = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults["aps-environment"];
    return plist;
  });
