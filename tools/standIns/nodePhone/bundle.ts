import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { ROOT } from '../../node/folders';

const NATIVE_SIDE = join(__dirname, 'nativeSide.ts');
const EXPO_SQLITE = 'expo-sqlite/build/SQLiteDatabase.js';

/** Bundles a program that uses `nodeServices`, so that plain Node can run the phone's libraries. */
export function bundleForNode(entry: string, outfile: string): void {
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    logLevel: 'error',
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    external: ['better-sqlite3', 'jsmodbus', 'modbus-serial'],
    alias: {
      'react-native': NATIVE_SIDE,
      expo: NATIVE_SIDE,
      'expo/devtools': NATIVE_SIDE,
      // Its index also brings in React hooks.
      'expo-sqlite': join(ROOT, 'node_modules', EXPO_SQLITE),
      // The package that phones get, in place of Node's native base64.
      buffer: require.resolve('buffer/'),
    },
  });
}
