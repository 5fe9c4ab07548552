import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);
const { AndroidConfig, XML } = require('expo/config-plugins');

const MOBILE = fileURLToPath(new URL('..', import.meta.url));
const NOT_NEEDED = /[\\/](src|simulator|dist|ios|android|node_modules|\.expo)$/;

let project;
let manifest;

// `expo prebuild --no-install` writes the native projects without either vendor's SDK.
before(async () => {
  project = await mkdtemp(join(tmpdir(), 'prebuild-'));
  await cp(MOBILE, project, { recursive: true, filter: (path) => !NOT_NEEDED.test(path) });
  await symlink(join(MOBILE, '../node_modules'), join(project, 'node_modules'));
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: {
        ...process.env,
        ANDROID_MAPS_KEY: '',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  const path = join(project, 'android/app/src/main/AndroidManifest.xml');
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
});

after(() => rm(project, { recursive: true, force: true }));

async function readPlist(name) {
  const text = await readFile(join(project, 'ios/FamilyCarpool', name), 'utf8');
  const keys = [].concat((await XML.parseXMLAsync(text)).plist.dict[0].key ?? []);
  return { text, keys };
}

function androidPermissions({ removed }) {
  return manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].split('.').pop())
    .sort();
}

test('iOS may use location in the background, and asks only for what the app uses', async () => {
  const { text, keys } = await readPlist('Info.plist');
  const modes = text.match(/<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s)[1];
  assert.deepEqual(modes.match(/(?<=<string>)[^<]+/g), ['location']);
  assert.deepEqual(keys.filter((key) => key.endsWith('UsageDescription')).sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  // The development launcher asks for the local network, and release builds strip that.
  const buildSteps = await readFile(
    join(project, 'ios/FamilyCarpool.xcodeproj/project.pbxproj'),
    'utf8',
  );
  assert.match(buildSteps, /Delete :NSLocalNetworkUsageDescription/);
});

test('iOS claims no push entitlement', async () => {
  assert.deepEqual((await readPlist('FamilyCarpool.entitlements')).keys, []);
});

test('Android may use location in the background, and asks only for what the app uses', () => {
  assert.deepEqual(androidPermissions({ removed: false }), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  const removed = androidPermissions({ removed: true });
  for (const name of ['AD_ID', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    assert.ok(removed.includes(name), `${name} is blocked`);
  }
});

test('Android backs nothing up, and its Google libraries are told not to report', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  const read = (name) => AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name);
  assert.equal(read('firebase_messaging_auto_init_enabled'), 'false');
  assert.equal(read('firebase_data_collection_default_enabled'), 'false');
  const removed = application.service.filter(({ $ }) => $['tools:node'] === 'remove');
  assert.match(removed[0].$['android:name'], /datatransport/);
});

test('iOS has the scene life cycle, and starts JavaScript even when no scene connects', async () => {
  assert.match((await readPlist('Info.plist')).text, /<string>EXExpoAppSceneDelegate<\/string>/);
  const delegate = await readFile(join(project, 'ios/FamilyCarpool/AppDelegate.swift'), 'utf8');
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.match(
    delegate,
    /connectedScenes\.isEmpty \{\s*factory\.rootViewFactory\.initializeReactHost/,
  );
  // A release build's default is nil, and Swift stops the app rather than pass that.
  assert.match(delegate, /devMenuConfiguration: RCTDevMenuConfiguration\(\)/);
  assert.equal(delegate.match(/^#if/gm).length, delegate.match(/^#endif/gm).length);

  // Nothing here compiles Swift, so this notices if React Native changes the call.
  const header = join(
    require.resolve('react-native/package.json'),
    '../Libraries/AppDelegate/RCTRootViewFactory.h',
  );
  assert.match(
    await readFile(header, 'utf8'),
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:[^:]*;/,
  );
});

test('an Android build with no maps key still has the entry without which the map crashes', () => {
  assert.ok(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      'com.google.android.geo.API_KEY',
    ),
  );
});

test('the project asks for a Node that React Native runs on', () => {
  const lowest = (path) => require(path).engines.node.match(/[\d.]+/)[0];
  assert.equal(lowest('../../package.json'), lowest('react-native/package.json'));
});
