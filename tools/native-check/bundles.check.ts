import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { exportBundle } from '../preview/server';

const MAX_BYTECODE_BYTES = 5_000_000;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is at most 5 MB of bytecode and holds no tool or stand-in`, async (t) => {
    const folder = join(
      await exportBundle(platform, '--platform', platform, '--source-maps'),
      '_expo/static/js',
      platform,
    );
    const bytecode = join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? '');
    const { sources } = JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')) as { sources: string[] };
    t.diagnostic(`${statSync(bytecode).size} bytes`);
    assert.ok(sources.some((source) => source.endsWith('src/modbus/mbap.ts')));
    assert.deepEqual(
      sources.filter((source) => source.includes('tools/') && !source.includes('node_modules')),
      [],
    );
    assert.ok(statSync(bytecode).size <= MAX_BYTECODE_BYTES);
  });
}
