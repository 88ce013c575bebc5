const { withEntitlementsPlist } = require('expo/config-plugins');

/** A config plugin that removes the push entitlement that expo-notifications adds. Ours are local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
