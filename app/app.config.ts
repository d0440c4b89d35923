import type {ExpoConfig} from 'expo/config';

const BRAND = '#340E5C';
const APP_ID = process.env.WDM_APP_ID ?? 'com.example.warehouse';
const CAMERA_USE = 'The camera reads barcodes and QR codes. No picture is kept.';
const LOCATION_USE =
  'Your position is recorded when you accept, start and hand over a delivery, and only while the app is open.';

const config: ExpoConfig = {
  name: 'Warehouse',
  slug: 'warehouse-delivery-management',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true}},
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {foregroundImage: './src/assets/mark.png', backgroundColor: BRAND},
    // A backup would copy cached orders and signatures to Google.
    allowBackup: false,
    blockedPermissions: [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map(name => `android.permission.${name}`),
  },
  web: {bundler: 'metro', output: 'single', favicon: './src/assets/icon.png'},
  // Set only for the web build: a base would also move the assets of the phone bundles.
  experiments: {baseUrl: process.env.WDM_WEB_BASE},
  plugins: [
    ['expo-audio', {microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false}],
    ['expo-camera', {cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false}],
    ['expo-localization', {supportedLocales: ['en', 'vi']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    ['expo-splash-screen', {image: './src/assets/mark.png', imageWidth: 240, backgroundColor: BRAND}],
    './plugins/withoutUsageMetrics',
  ],
};

export default config;
