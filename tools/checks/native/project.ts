import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from '../../node/folders';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins', 'src/assets'];

export function read(...parts: string[]): string {
  return readFileSync(path.join(...parts), 'utf8');
}

/** Runs one of the `expo` package's programs offline and returns what it printed. */
export function runExpo(program: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin', program), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    timeout: 180_000,
  });
}

/**
 * Generates a platform's native project and returns its folder, which lasts until the process exits.
 * It works on a copy, because prebuild also rewrites package.json.
 */
export function prebuild(platform: 'android' | 'ios'): string {
  const copy = mkdtempSync(path.join(tmpdir(), 'native-check-'));
  process.on('exit', () => rmSync(copy, { recursive: true, force: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');

  // Absolute, or Expo takes the path for the name of a GitHub repository.
  const template = path.join(ROOT, 'node_modules/expo/template.tgz');
  runExpo('cli', ['prebuild', '--no-install', '--platform', platform, '--template', template], copy);
  return path.join(copy, platform);
}
