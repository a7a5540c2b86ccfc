import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { BUILD_FOLDER, ROOT } from '../node/folders';
import { attachBridge, reachableHosts } from './bridge';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Runs `expo export` without the network, and returns the folder. */
export async function exportBundle(name: string, ...options: string[]): Promise<string> {
  const folder = join(BUILD_FOLDER, name);
  const cli = require.resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [cli, 'export', '--output-dir', folder, ...options], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return folder;
}

export function buildPreview(name: string = 'preview'): Promise<string> {
  return exportBundle(name, '--platform', 'web');
}

/** Serves a built preview and its bridge on loopback. Port 0 takes a free one. */
export async function servePreview(
  folder: string,
  port: number,
  allowedSubnets: string[] = [],
): Promise<Preview> {
  const mayReach = reachableHosts(allowedSubnets);
  const server = createServer(sirv(folder, { dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const actualPort = (server.address() as AddressInfo).port;
  const origins = ['127.0.0.1', 'localhost'].map((host) => `http://${host}:${actualPort}`);
  const bridge = attachBridge(server, origins, mayReach);
  return {
    url: origins[0],
    stop() {
      for (const page of bridge.clients) page.terminate();
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
