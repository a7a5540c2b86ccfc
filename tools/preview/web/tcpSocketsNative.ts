import { DeviceEventEmitter, NativeModules } from 'react-native';

import { BRIDGE_METHODS, type BridgeCall } from '../bridgeProtocol';

const openIds = new Set<number>();
// Started now, so that its loading does not count against the first connect.
let bridge: Worker | null = openBridge();

function loseBridge(): void {
  bridge?.terminate();
  bridge = null;
  const lost = [...openIds];
  openIds.clear();
  for (const id of lost) {
    DeviceEventEmitter.emit('error', { id, error: 'the preview’s server has stopped' });
    DeviceEventEmitter.emit('close', { id });
  }
}

function openBridge(): Worker {
  const worker = new Worker(new URL('./bridgeWorker', window.location.href));
  worker.onerror = loseBridge;
  worker.onmessage = ({ data }: MessageEvent<string | null>) => {
    if (data === null) return loseBridge();
    const [name, event] = JSON.parse(data) as [string, { id: number }];
    if (name === 'close') openIds.delete(event.id);
    DeviceEventEmitter.emit(name, event);
  };
  return worker;
}

function call(...message: BridgeCall): void {
  const [method, id] = message;
  if (method === 'connect') openIds.add(id);
  if (!openIds.has(id)) return;
  bridge ??= openBridge();
  bridge.postMessage(JSON.stringify(message));
  if (method === 'write') DeviceEventEmitter.emit('written', { id, msgId: message[3] });
}

NativeModules.TcpSockets = Object.fromEntries(
  BRIDGE_METHODS.map((method) => [method, (id: number, ...rest: unknown[]) => call(method, id, ...rest)]),
);
