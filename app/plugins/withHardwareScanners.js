const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

/** A scanner with arrow keys changes Android's `navigation` setting as it wakes or sleeps, which restarts the screen. */
module.exports = config =>
  withAndroidManifest(config, mod => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
