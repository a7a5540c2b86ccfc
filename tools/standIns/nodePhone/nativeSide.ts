import { expoSqlite } from '../expoSqlite';
import { TcpSocketsStandIn } from '../tcpSockets';

// What the socket and SQLite libraries import from `react-native` and `expo`.

type Listener = (event: unknown) => void;

const listeners: Partial<Record<string, Set<Listener>>> = {};

// React Native's emitter also copies its set of listeners for each event.
export const nativeSockets = new TcpSocketsStandIn('android', (name, event) => {
  for (const listener of Array.from(listeners[name] ?? [])) listener(event);
});

export const NativeModules = { TcpSockets: nativeSockets };
export const Platform = { OS: 'android' };
export const Image = {};

export class NativeEventEmitter {
  addListener(name: string, listener: Listener): { remove(): void } {
    const named = (listeners[name] ??= new Set()).add(listener);
    return { remove: () => named.delete(listener) };
  }
}

export function requireNativeModule(): typeof expoSqlite {
  return expoSqlite;
}
