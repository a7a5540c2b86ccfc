import { EventEmitter } from 'node:events';

import { expoSqlite } from '../expoSqlite';
import { TcpSocketsStandIn } from '../tcpSockets';

// What the socket and SQLite libraries import from `react-native` and `expo`.

const events = new EventEmitter().setMaxListeners(0).on('error', () => undefined);

export const nativeSockets = new TcpSocketsStandIn('android', (name, event) => events.emit(name, event));

export const NativeModules = { TcpSockets: nativeSockets };
export const Platform = { OS: 'android' };
export const Image = {};

export class NativeEventEmitter {
  addListener(name: string, listener: (event: unknown) => void): { remove(): void } {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
}

export function requireNativeModule(): typeof expoSqlite {
  return expoSqlite;
}
