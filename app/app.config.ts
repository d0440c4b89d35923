import type {ExpoConfig} from 'expo/config';

const BRAND = '#340E5C';
const APP_ID = process.env.WDM_APP_ID ?? 'com.example.warehouse';

// What iOS shows when it asks for each permission.
const CAMERA_USE = {
  en: 'The camera reads barcodes and QR codes. No picture is kept.',
  vi: 'Máy ảnh dùng để đọc mã vạch và mã QR. Không có hình ảnh nào được lưu lại.',
};
const LOCATION_USE = {
  en: 'Your position is recorded when you accept, start and hand over a delivery, and only while the app is open.',
  vi: 'Vị trí của bạn được ghi lại khi nhận đơn, bắt đầu giao và giao xong, và chỉ khi ứng dụng đang mở.',
};
const LOCAL_NETWORK_USE = {
  en: 'The app connects to your business’s server on this network.',
  vi: 'Ứng dụng kết nối với máy chủ của doanh nghiệp trong mạng này.',
};

const permissionTexts = (locale: 'en' | 'vi') => ({
  ios: {
    NSCameraUsageDescription: CAMERA_USE[locale],
    NSLocalNetworkUsageDescription: LOCAL_NETWORK_USE[locale],
    NSLocationWhenInUseUsageDescription: LOCATION_USE[locale],
  },
});

const config: ExpoConfig = {
  name: 'Warehouse',
  slug: 'warehouse-delivery-management',
  version: '0.1.0',
  // On its side, a phone has no room for the signature pad, whose screen must not scroll.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_USE.en,
    },
  },
  locales: {en: permissionTexts('en'), vi: permissionTexts('vi')},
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
    './plugins/withoutZxingOnIos',
    ['expo-camera', {cameraPermission: CAMERA_USE.en, microphonePermission: false, recordAudioAndroid: false}],
    ['expo-localization', {supportedLocales: ['en', 'vi']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    ['expo-splash-screen', {image: './src/assets/mark.png', imageWidth: 240, backgroundColor: BRAND}],
    './plugins/withHardwareScanners',
    './plugins/withRoomForSignatures',
    './plugins/withoutUsageMetrics',
  ],
};

export default config;
