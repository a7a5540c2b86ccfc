import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { BUILD_FOLDER } from '../../node/folders';

export const run = promisify(execFile);

export async function mbpoll(port: number, options: string, ...values: string[]): Promise<number[]> {
  const { stdout } = await run('mbpoll', [
    '-1',
    '-0',
    '-o',
    '5',
    '-p',
    String(port),
    ...options.split(' '),
    '127.0.0.1',
    ...values,
  ]);
  return Array.from(stdout.matchAll(/^\[\d+\]:\s+(\w+)/gm), (match) => Number(match[1]));
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Compiles and starts the libmodbus server. The caller kills it. */
export async function startLibmodbus(mode: 'tcp' | 'rtu', where: string): Promise<ChildProcess> {
  mkdirSync(BUILD_FOLDER, { recursive: true });
  const program = join(BUILD_FOLDER, `libmodbus-${mode}`);
  const flags = execFileSync('pkg-config', ['--cflags', '--libs', 'libmodbus'], { encoding: 'utf8' })
    .trim()
    .split(/\s+/);
  execFileSync('cc', ['-O2', '-o', program, join(__dirname, 'server.c'), ...flags]);
  const server = spawn(program, [mode, where], { stdio: ['ignore', 'pipe', 'inherit'] });
  await once(server.stdout, 'data', { signal: AbortSignal.timeout(10_000) });
  return server;
}
