const { withEntitlementsPlist } = require('expo/config-plugins');

/** Alerts are local. This plugin takes effect only when listed before expo-notifications. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
