const {withEntitlementsPlist} = require('expo/config-plugins');

/** Notifications are local. This works only when listed before theirs. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
