import { DeviceEventEmitter, NativeModules } from 'react-native';

import { BRIDGE_METHODS, BRIDGE_PATH, type BridgeCall } from '../bridgeProtocol';

let bridge: Promise<WebSocket> | null = null;
const openIds = new Set<number>();

function openBridge(): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const [name, event] = JSON.parse(data) as [string, { id: number }];
    if (name === 'close') openIds.delete(event.id);
    DeviceEventEmitter.emit(name, event);
  };
  socket.onclose = () => {
    bridge = null;
    const lost = [...openIds];
    openIds.clear();
    for (const id of lost) {
      DeviceEventEmitter.emit('error', { id, error: 'the preview’s server has stopped' });
      DeviceEventEmitter.emit('close', { id });
    }
  };
  return new Promise((resolve) => (socket.onopen = () => resolve(socket)));
}

function call(...message: BridgeCall): void {
  const [method, id] = message;
  if (method === 'connect') openIds.add(id);
  if (!openIds.has(id)) return;
  bridge ??= openBridge();
  void bridge.then((socket) => socket.send(JSON.stringify(message)));
  if (method === 'write') DeviceEventEmitter.emit('written', { id, msgId: message[3] });
}

NativeModules.TcpSockets = Object.fromEntries(
  BRIDGE_METHODS.map((method) => [method, (id: number, ...rest: unknown[]) => call(method, id, ...rest)]),
);
