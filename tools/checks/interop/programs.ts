import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';

import { BUILD_FOLDER } from '../../node/folders';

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
