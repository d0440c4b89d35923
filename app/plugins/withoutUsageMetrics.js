const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');

const TRANSPORT = 'com.google.android.datatransport.runtime';
const removal = name => ({$: {'android:name': `${TRANSPORT}.${name}`, 'tools:node': 'remove'}});
const others = (entries = []) => entries.filter(entry => !entry.$['android:name'].startsWith(TRANSPORT));

/** On Android, ML Kit (barcodes) and the WebView (signatures) would each upload usage metrics to Google. */
module.exports = config =>
  withAndroidManifest(config, mod => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...others(application.service),
      removal('backends.TransportBackendDiscovery'),
      removal('scheduling.jobscheduling.JobInfoSchedulerService'),
    ];
    application.receiver = [
      ...others(application.receiver),
      removal('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return mod;
  });
