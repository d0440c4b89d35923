import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {AndroidConfig, XML} from 'expo/config-plugins';
import {APP_DIR, runExpo} from './expo';

// docs/privacy.md says why each is needed.
const ANDROID_ALLOWED = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
].map(name => `android.permission.${name}`);
const IOS_ALLOWED = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

type Entry = {$: Record<string, string | undefined>};
const removed = (entry: Entry) => entry.$['tools:node'] === 'remove';
const names = (entries: Entry[]) => entries.map(entry => entry.$['android:name']);

const readText = (file: string) => fs.readFileSync(path.join(APP_DIR, file), 'utf8');
const readManifest = async (file: string) =>
  (await XML.readXMLAsync({path: file})) as AndroidConfig.Manifest.AndroidManifest;

/** Gradle merges each library's manifest into the app's. */
function libraryManifests(): string[] {
  const folders = [path.join(APP_DIR, '../node_modules'), path.join(APP_DIR, 'node_modules')].filter(fs.existsSync);
  const scopes = folders.flatMap(folder => entriesOf(folder).filter(entry => path.basename(entry).startsWith('@')));
  return [...folders, ...scopes]
    .flatMap(entriesOf)
    .map(library => path.join(library, 'android/src/main/AndroidManifest.xml'))
    .filter(fs.existsSync);
}

const entriesOf = (folder: string) => fs.readdirSync(folder).map(name => path.join(folder, name));

async function checkAndroid() {
  const own = await readManifest(path.join(APP_DIR, 'android/app/src/main/AndroidManifest.xml'));
  const manifests = [own, ...(await Promise.all(libraryManifests().map(readManifest)))];
  const permissions = manifests.flatMap(({manifest}) => manifest?.['uses-permission'] ?? []);
  const blocked = names(permissions.filter(removed));
  const asked = new Set(names(permissions).filter(name => !blocked.includes(name)));
  assert.deepEqual([...asked].sort(), ANDROID_ALLOWED);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(own);
  const background: Entry[] = [...(application.service ?? []), ...(application.receiver ?? [])];
  assert.deepEqual(names(background.filter(entry => !removed(entry))), [], 'Nothing may run in the background');
  assert.equal(
    names(background).filter(name => name?.includes('datatransport')).length,
    3,
    "ML Kit's metrics stay off",
  );
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(own, 'android.webkit.WebView.MetricsOptOut'),
    'true',
  );
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(own).$;
  assert.equal(activity['android:screenOrientation'], 'portrait');
  assert.match(activity['android:configChanges'] ?? '', /\bnavigation\b/);
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d{3}$/m);
  assert.doesNotMatch(readText('android/gradle.properties'), /barcode-scanner-enabled=false/);
}

function checkIos() {
  const plist = readText('ios/Warehouse/Info.plist');
  assert.deepEqual(plist.match(/\w+UsageDescription/g)?.sort(), IOS_ALLOWED);
  const translated = readText('ios/Warehouse/Supporting/vi.lproj/InfoPlist.strings');
  assert.deepEqual(translated.match(/\w+UsageDescription/g)?.sort(), IOS_ALLOWED);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(readText('ios/Podfile.properties.json'), /"expo.camera.barcode-scanner-enabled": "false"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
}

async function main() {
  const nativeFolders = ['android', 'ios'].map(name => path.join(APP_DIR, name));
  const made = nativeFolders.filter(folder => !fs.existsSync(folder));
  try {
    runExpo(['prebuild', '--no-install', '--no-clean']);
    await checkAndroid();
    checkIos();
    console.log('The Android and iOS manifests ask only for what is allowed.');
  } finally {
    for (const folder of made) fs.rmSync(folder, {recursive: true, force: true});
  }
}

main();
