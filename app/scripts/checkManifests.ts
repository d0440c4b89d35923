import assert from 'node:assert/strict';
import {X509Certificate} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {AndroidConfig, XML} from 'expo/config-plugins';
import {generate} from 'selfsigned';
import {version} from '../../package.json';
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
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// A copy of the app, so that a developer's own native projects never get this check's settings.
const PROJECT = path.join(APP_DIR, '.expo/generated');
const BUILD_NUMBER = '42';

type Entry = {$: Record<string, string | undefined>};
const removed = (entry: Entry) => entry.$['tools:node'] === 'remove';
const names = (entries: Entry[]) => entries.map(entry => entry.$['android:name']);

const readText = (file: string) => fs.readFileSync(path.join(PROJECT, file), 'utf8');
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
  const own = await readManifest(path.join(PROJECT, 'android/app/src/main/AndroidManifest.xml'));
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
  assert.equal(application.$['android:networkSecurityConfig'], '@xml/network_security_config');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(own).$;
  assert.equal(activity['android:screenOrientation'], 'portrait');
  assert.match(activity['android:configChanges'] ?? '', /\bnavigation\b/);
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d{3}$/m);
  assert.doesNotMatch(readText('android/gradle.properties'), /barcode-scanner-enabled=false/);
}

function checkAndroidRelease(authority: string) {
  const gradle = readText('android/app/build.gradle');
  assert.match(gradle, new RegExp(`versionCode ${BUILD_NUMBER}\\n`));
  assert.doesNotMatch(gradle, /release \{[^}]*signingConfigs\.debug/, 'A release is never signed with the public key');
  const signing = /^apply from: '(.*)'$/m.exec(gradle)?.[1];
  assert.match(readText(`android/app/${signing}`), /A release needs your own signing key/);

  const built = new X509Certificate(authority).toString();
  assert.equal(readText('android/app/src/main/res/raw/own_authority.pem'), built, 'The certificate, and no key');
  const security = (variant: string) => readText(`android/app/src/${variant}/res/xml/network_security_config.xml`);
  assert.match(security('main'), /cleartextTrafficPermitted="false".*"system".*"@raw\/own_authority"/s);
  assert.match(security('debug'), /cleartextTrafficPermitted="true"/);
}

function checkIos() {
  const plist = readText('ios/Warehouse/Info.plist');
  assert.deepEqual(plist.match(/\w+UsageDescription/g)?.sort(), IOS_ALLOWED);
  const translated = readText('ios/Warehouse/Supporting/vi.lproj/InfoPlist.strings');
  assert.deepEqual(translated.match(/\w+UsageDescription/g)?.sort(), IOS_ALLOWED);
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(readText('ios/Podfile.properties.json'), /"expo.camera.barcode-scanner-enabled": "false"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, new RegExp(`CFBundleVersion</key>\\s*<string>${BUILD_NUMBER}<`));
  assert.ok(plist.includes(`<string>${version}<`), "The app has the product's version, which the server compares");
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, "No library's stock text stands for ours");
  assert.match(plist, /UIApplicationSceneManifest.*UISceneDelegateClassName/s);
}

async function main() {
  for (const entry of ['package.json', 'app.config.ts', 'plugins', 'src/assets']) {
    fs.cpSync(path.join(APP_DIR, entry), path.join(PROJECT, entry), {recursive: true});
  }
  try {
    const authority = await generate(undefined, {keyType: 'ec', algorithm: 'sha256'});
    const authorityFile = path.join(PROJECT, 'authority.pem');
    fs.writeFileSync(authorityFile, `${authority.cert}\n${authority.private}`);
    runExpo(['prebuild', PROJECT, '--no-install', '--no-clean'], {
      WDM_BUILD_NUMBER: BUILD_NUMBER,
      WDM_CERTIFICATE_AUTHORITY: authorityFile,
    });
    await checkAndroid();
    checkAndroidRelease(authority.cert);
    checkIos();
    console.log('The Android and iOS projects ask only for what is allowed, and carry the release settings.');
  } finally {
    fs.rmSync(PROJECT, {recursive: true});
  }
}

main();
