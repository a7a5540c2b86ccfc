import type { IncomingMessage, Server } from 'node:http';

import ipaddr from 'ipaddr.js';
import { type WebSocket, WebSocketServer } from 'ws';

import { isLoopback, TcpSocketsStandIn } from '../standIns/tcpSockets';
import { BRIDGE_METHODS, BRIDGE_PATH, type BridgeCall } from './bridgeProtocol';

const MAX_MESSAGE_BYTES = 4096;

/** Loopback, and addresses in the given subnets. Other names are refused without being looked up. */
export function reachableHosts(cidrs: string[]): (host: string) => boolean {
  const subnets = cidrs.map((cidr) => {
    if (!ipaddr.isValidCIDR(cidr)) throw new Error(`--allow ${cidr}: expected a subnet such as 127.0.0.0/8`);
    return ipaddr.parseCIDR(cidr);
  });
  return (host) => {
    if (isLoopback(host)) return true;
    if (!ipaddr.IPv4.isValidFourPartDecimal(host) && !ipaddr.IPv6.isValid(host)) return false;
    const address = ipaddr.parse(host);
    return subnets.some((subnet) => subnet[0].kind() === address.kind() && address.match(subnet));
  };
}

function serve(page: WebSocket, mayReach: (host: string) => boolean): void {
  const sockets = new TcpSocketsStandIn('android', (name, event) => {
    // The page reports this one itself, which saves a message for each request.
    if (name !== 'written') page.send(JSON.stringify([name, event]));
  });
  sockets.mayReach = (host) => {
    if (mayReach(host)) return true;
    console.warn(`The preview may not reach ${JSON.stringify(host)}. To allow it: npm start -- --allow CIDR`);
    return false;
  };
  page.on('message', (message) => {
    try {
      const [method, ...args] = JSON.parse(String(message)) as BridgeCall;
      if (!BRIDGE_METHODS.includes(method)) throw new Error('Unknown method');
      Reflect.apply(sockets[method], sockets, args);
    } catch {
      page.close();
    }
  });
  page.on('error', () => page.close());
  page.on('close', () => sockets.destroyAll());
}

/** Opens real sockets for the preview's page, and for no other. */
export function attachBridge(
  server: Server,
  origins: string[],
  mayReach: (host: string) => boolean,
): WebSocketServer {
  const bridge = new WebSocketServer({
    server,
    path: BRIDGE_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ req }: { req: IncomingMessage }) => origins.includes(req.headers.origin ?? ''),
  });
  return bridge.on('connection', (page) => serve(page, mayReach));
}
