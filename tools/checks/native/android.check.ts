import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../node/folders';
import { androidLibraryFolders } from './autolinking';
import { prebuild, read } from './project';
import { elements } from './xml';

const project = prebuild('android');
const resources = path.join(project, 'app/src/main/res');
const manifest = read(project, 'app/src/main/AndroidManifest.xml');
const [application] = elements(manifest, 'application');
const [activity] = elements(manifest, 'activity');

// Gradle merges these into the app's. Manifests inside Maven artifacts are out of reach without a build.
const allManifests = androidLibraryFolders()
  .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
  .filter((file) => existsSync(file))
  .map((file) => read(file))
  .concat(manifest)
  .join('\n');

function releasePermissions(): string[] {
  const blocked = elements(manifest, 'uses-permission')
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  const names = elements(allManifests, 'uses-permission')
    .map((permission) => permission['android:name'] ?? '')
    .filter((name) => !blocked.includes(name));
  return [...new Set(names)].map((name) => name.replace('android.permission.', '')).sort();
}

function targetSdk(): number {
  const override = /^android\.targetSdkVersion=(\d+)/m.exec(read(project, 'gradle.properties'));
  const catalog = read(ROOT, 'node_modules/react-native/gradle/libs.versions.toml');
  const found = override ?? /^targetSdk = "(\d+)"/m.exec(catalog);
  assert.ok(found, 'The target SDK is no longer where this check looks for it.');
  return Number(found[1]);
}

test('the app has its name, in portrait and a light theme', () => {
  assert.match(read(resources, 'values/strings.xml'), /name="app_name">Industrial Protocol Client</);
  assert.equal(activity?.['android:screenOrientation'], 'portrait');
  const theme = elements(read(resources, 'values/styles.xml'), 'style').find(
    ({ name }) => name === 'AppTheme',
  );
  assert.equal(theme?.parent, 'Theme.AppCompat.Light.NoActionBar');
});

test('the adaptive icon and the splash screen are drawn on red', () => {
  const colors = read(resources, 'values/colors.xml');
  assert.match(colors, /name="iconBackground">#cc0000</);
  assert.match(colors, /name="splashscreen_background">#cc0000</);
  assert.ok(existsSync(path.join(resources, 'mipmap-xxxhdpi/ic_launcher_foreground.webp')));
  assert.ok(existsSync(path.join(resources, 'drawable-xxxhdpi/splashscreen_logo.png')));
});

test('the window is edge to edge and reports the keyboard instead of panning', () => {
  assert.match(read(project, 'gradle.properties'), /^edgeToEdgeEnabled=true$/m);
  assert.equal(activity?.['android:windowSoftInputMode'], 'adjustResize');
});

test('a release asks for the permissions of the network and the background service, and nothing else', () => {
  assert.deepEqual(
    releasePermissions().filter((name) => name !== 'ACCESS_LOCAL_NETWORK'),
    [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      // Also what Android asks of an app with a connectedDevice service.
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ],
  );
});

test('the only service is private to the app, and starts with the type that it declares', () => {
  const name = 'expo.modules.background.BackgroundService';
  assert.deepEqual(elements(allManifests, 'service'), [
    { 'android:name': name, 'android:exported': 'false', 'android:foregroundServiceType': 'connectedDevice' },
  ]);
  const source = read(ROOT, 'modules/background/android/src/main/java', `${name.replaceAll('.', '/')}.kt`);
  assert.match(source, /class BackgroundService : Service\(\)/);
  assert.match(source, /startForeground\(.*FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE\)/);
});

test('ACCESS_LOCAL_NETWORK is declared from target SDK 37 and not before', () => {
  const declared = releasePermissions().includes('ACCESS_LOCAL_NETWORK');
  if (targetSdk() >= 37) {
    assert.ok(
      declared,
      'From target SDK 37, Android 17 blocks the local network until ACCESS_LOCAL_NETWORK is granted: every ' +
        'connect times out like a dead device, and debug builds hide it. Add it to android.permissions in ' +
        'app.json, and request it with PermissionsAndroid before any connect or scan.',
    );
  } else {
    assert.ok(
      !declared,
      'Below target SDK 37, Android grants ACCESS_LOCAL_NETWORK by itself only to apps that do not declare it.',
    );
  }
});

test('nothing is backed up or copied to a new phone', () => {
  assert.equal(application?.['android:allowBackup'], 'false');
  assert.equal(application?.['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = read(resources, 'xml/data_extraction_rules.xml');
  assert.deepEqual(elements(rules, 'include'), []);
  for (const section of ['cloud-backup', 'device-transfer']) {
    const body = new RegExp(`<${section}>([\\s\\S]*)</${section}>`).exec(rules)?.[1] ?? '';
    const excluded = elements(body, 'exclude').map((rule) => `${rule.domain}:${rule.path}`);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      assert.ok(excluded.includes(`${domain}:.`), `${section} does not exclude ${domain}`);
    }
  }
});

test('over-the-air updates are off', () => {
  const setting = elements(manifest, 'meta-data').find(
    (item) => item['android:name'] === 'expo.modules.updates.ENABLED',
  );
  assert.equal(setting?.['android:value'], 'false');
});

test('a phone without USB host can install the app', () => {
  const required = elements(allManifests, 'uses-feature')
    .filter((feature) => feature['android:name'] === 'android.hardware.usb.host')
    .map((feature) => feature['android:required']);
  assert.deepEqual(required, ['false']);
});

test('Gradle looks in JitPack, where the USB library is published', () => {
  assert.match(read(project, 'build.gradle'), /jitpack/);
});
