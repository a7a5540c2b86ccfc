import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expoModules, reactNativeLibraries } from './autolinking';
import { read } from './project';

const android = expoModules('android');
const apple = expoModules('apple');

const ANDROID_MODULES = {
  'usb-serial': 'UsbSerialModule',
  ethernet: 'EthernetModule',
  background: 'BackgroundModule',
};

for (const [folder, className] of Object.entries(ANDROID_MODULES)) {
  test(`modules/${folder} is linked on Android, by a class that exists`, () => {
    const [project] = android.find(({ packageName }) => packageName === folder)?.projects ?? [];
    const [entry] = project?.modules ?? [];
    assert.ok(project && entry, 'Autolinking does not find it.');
    const source = read(project.sourceDir, 'src/main/java', `${entry.classifier.replaceAll('.', '/')}.kt`);
    assert.ok(source.includes(`class ${className} : Module()`));
  });
}

test('each local module is left out of the other platform', () => {
  assert.ok(!apple.some(({ packageName }) => packageName in ANDROID_MODULES));
  assert.ok(!android.some(({ packageName }) => packageName === 'backup-exclusion'));
});

test('the dev client and the splash screen are linked on both platforms', () => {
  for (const modules of [android, apple]) {
    const names = modules.map(({ packageName }) => packageName);
    assert.ok(names.includes('expo-dev-client'));
    assert.ok(names.includes('expo-splash-screen'));
  }
});

test('the socket library is linked on both platforms', () => {
  for (const platform of ['android', 'ios'] as const) {
    assert.ok(reactNativeLibraries(platform)['react-native-tcp-socket']?.platforms[platform], platform);
  }
});
