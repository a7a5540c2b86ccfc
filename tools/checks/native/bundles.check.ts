import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { exportBundle } from '../../preview/server';

const MAX_BYTECODE_BYTES = 5_000_000;

/** The libraries' own addresses, none of which the app calls. A new one needs the same look at its use. */
const INERT_ADDRESSES = [
  // Links in error messages.
  'https://bit.ly/3cXEKWf',
  'https://callstack.github.io/',
  'https://docs.expo.dev/',
  'https://github.com/',
  'https://npms.io/search',
  'https://react.dev/',
  'https://reactnavigation.org/',
  'https://redux-toolkit.js.org/',
  'https://redux.js.org/',
  // XML namespaces of a workbook.
  'http://purl.oclc.org/',
  'http://schemas.openxmlformats.org/',
  // The bundler, in development.
  'http://localhost:8081',
  // Assets, in Expo Go.
  'https://classic-assets.eascdn.net/',
  // NetInfo's internet check, which services/network.ts switches off.
  'https://clients3.google.com/generate_204',
];

/** Hermes stores strings end to end, so an address may run on into the next one. */
function unknownAddresses(bytecode: Buffer): string[] {
  const found = bytecode.toString('latin1').matchAll(/(?=((?:https?|wss?):\/\/[\w-]+[.:][!-~]{1,60}))/g);
  const addresses = Array.from(found, (match) => match[1]);
  assert.notEqual(addresses.length, 0);
  return addresses.filter((address) => !INERT_ADDRESSES.some((inert) => address.startsWith(inert)));
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is at most 5 MB of bytecode and holds no tool, stand-in or new address`, async (t) => {
    const folder = join(
      await exportBundle(platform, '--platform', platform, '--source-maps'),
      '_expo/static/js',
      platform,
    );
    const bytecode = join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? '');
    const { sources } = JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')) as { sources: string[] };
    t.diagnostic(`${statSync(bytecode).size} bytes`);
    assert.ok(sources.some((source) => source.endsWith('src/modbus/framing/mbap.ts')));
    assert.deepEqual(
      sources.filter((source) => source.includes('tools/') && !source.includes('node_modules')),
      [],
    );
    assert.deepEqual(unknownAddresses(readFileSync(bytecode)), []);
    assert.ok(statSync(bytecode).size <= MAX_BYTECODE_BYTES);
  });
}
