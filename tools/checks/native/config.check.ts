import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import type { ExpoConfig } from 'expo/config';

import { ROOT } from '../../node/folders';
import { read, runExpo } from './project';

const config = JSON.parse(runExpo('cli', ['config', '--type', 'public', '--json'], ROOT)) as ExpoConfig;

test('the app is built for both phones and as a single web page', () => {
  assert.deepEqual(config.platforms, ['ios', 'android', 'web']);
  assert.equal(config.web?.bundler, 'metro');
  assert.equal(config.web?.output, 'single');
  assert.ok(existsSync(path.join(ROOT, config.web?.favicon ?? 'no favicon')));
});

test('no hosted service is set up or installed', () => {
  assert.equal(config.extra?.eas, undefined);
  assert.equal(config.updates?.url, undefined);
  const { dependencies } = JSON.parse(read(ROOT, 'package.json')) as { dependencies: Record<string, string> };
  const hosted = /^expo-(updates|insights|observe)$|analytics|firebase|sentry/;
  assert.deepEqual(
    Object.keys(dependencies).filter((name) => hosted.test(name)),
    [],
  );
});
