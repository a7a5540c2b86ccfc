import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../node/folders';
import { expoModules } from './autolinking';
import { prebuild, read } from './project';
import { plistValue } from './xml';

const app = path.join(prebuild('ios'), 'IndustrialProtocolClient');
const info = read(app, 'Info.plist');

test('the app has its name, in portrait and a light theme', () => {
  assert.deepEqual(plistValue(info, 'CFBundleDisplayName'), ['Industrial Protocol Client']);
  assert.deepEqual(plistValue(info, 'UISupportedInterfaceOrientations'), [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
  assert.deepEqual(plistValue(info, 'UIUserInterfaceStyle'), ['Light']);
});

test('the app has the scene life cycle, without which a build from Xcode 27 dies at launch', () => {
  assert.match(plistValue(info, 'UISceneDelegateClassName').join(), /SceneDelegate$/);
  assert.doesNotMatch(read(app, 'AppDelegate.swift'), /UIWindow\(frame:/);
});

test('the icon and the splash screen are generated', () => {
  assert.ok(existsSync(path.join(app, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')));
  assert.match(read(app, 'SplashScreen.storyboard'), /image="SplashScreenLogo"/);
});

test('the local network is the only thing asked for, in our own words', () => {
  assert.deepEqual(info.match(/\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  // The dev launcher's fallback text is stripped from release builds, which would leave none.
  assert.match(plistValue(info, 'NSLocalNetworkUsageDescription').join(), /Modbus devices/);
});

test('over-the-air updates are off', () => {
  assert.deepEqual(plistValue(read(app, 'Supporting/Expo.plist'), 'EXUpdatesEnabled'), ['false']);
});

test('the backup exclusion is registered for launch and names the folder that expo-sqlite uses', () => {
  const subscribers = expoModules('apple').flatMap(
    ({ appDelegateSubscribers = [] }) => appDelegateSubscribers,
  );
  assert.ok(subscribers.includes('BackupExclusionSubscriber'));

  const ours = read(ROOT, 'modules/backup-exclusion/ios/BackupExclusionSubscriber.swift');
  assert.match(ours, /public class BackupExclusionSubscriber: ExpoAppDelegateSubscriber/);
  assert.match(ours, /documents\.appendingPathComponent\("SQLite"/);
  assert.match(
    read(ROOT, 'node_modules/expo-sqlite/ios/SQLiteModule.swift'),
    /documentDirectory\?\.appendingPathComponent\("SQLite"\)/,
    'expo-sqlite has moved its folder, so the database would be backed up.',
  );
});
