const {withAppBuildGradle} = require('expo/config-plugins');

const DEBUG_KEY_IN_RELEASE = /(release \{[^}]*?)\n *signingConfig signingConfigs\.debug/;
const OWN_KEY = "apply from: '../../plugins/releaseSigning.gradle'\n";

/** The template signs releases with a key that everyone has. Changing keys later takes an uninstall, and unsent work. */
module.exports = config =>
  withAppBuildGradle(config, mod => {
    const script = mod.modResults;
    script.contents = script.contents.replace(DEBUG_KEY_IN_RELEASE, '$1').replace(OWN_KEY, '') + OWN_KEY;
    return mod;
  });
