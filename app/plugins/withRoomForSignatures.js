const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise, which a long day of unsent signatures can fill. */
module.exports = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '100');
    return mod;
  });
