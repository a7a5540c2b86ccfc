import { BRIDGE_PATH } from '../bridgeProtocol';

// Carries the bridge's messages on a thread of its own, as a phone's sockets have one. Null says that it closed.
const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
const opened = new Promise((resolve) => (socket.onopen = resolve));
socket.onmessage = ({ data }: MessageEvent<string>) => self.postMessage(data);
socket.onclose = () => self.postMessage(null);
self.onmessage = ({ data }: MessageEvent<string>) => void opened.then(() => socket.send(data));
