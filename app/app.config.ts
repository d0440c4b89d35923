import type {ExpoConfig} from 'expo/config';
import fs from 'node:fs';
import path from 'node:path';
import {version} from './package.json';

const BRAND = '#340E5C';
const APP_ID = process.env.WDM_APP_ID ?? 'com.example.warehouse';
const BUILD_NUMBER = process.env.WDM_BUILD_NUMBER || '1';

if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) throw new Error('WDM_BUILD_NUMBER must be a whole number, from 1 up.');

// What iOS shows when it asks for each permission. Motion and photos are never asked for, but the location, share and
// file libraries link those APIs, and Apple refuses an upload that has no text for them.
const LANGUAGES = path.join(path.dirname(require.resolve('@wdm/domain')), 'languages');
const locales = fs.readdirSync(LANGUAGES).filter(name => !name.includes('.'));
const permissionTexts = (locale: string): Record<string, string> =>
  JSON.parse(fs.readFileSync(path.join(LANGUAGES, locale, 'permissions.json'), 'utf8'));

const config: ExpoConfig = {
  name: 'Warehouse',
  slug: 'warehouse-delivery-management',
  version,
  // On its side, a phone has no room for the signature pad, whose screen must not scroll.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
      ...permissionTexts('en'),
    },
  },
  locales: Object.fromEntries(locales.map(locale => [locale, {ios: permissionTexts(locale)}])),
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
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
    ['expo-camera', {microphonePermission: false, recordAudioAndroid: false}],
    // Built with Xcode 27, an app without a scene manifest stops at launch.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    ['expo-localization', {supportedLocales: locales}],
    ['expo-location', {locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false}],
    ['expo-secure-store', {faceIDPermission: false}],
    ['expo-splash-screen', {image: './src/assets/mark.png', imageWidth: 240, backgroundColor: BRAND}],
    './plugins/withHardwareScanners',
    ['./plugins/withOwnAuthority', {file: process.env.WDM_CERTIFICATE_AUTHORITY}],
    './plugins/withReleaseSigning',
    './plugins/withRoomForSignatures',
    './plugins/withoutUsageMetrics',
  ],
};

export default config;
