import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { systemClock } from '../../src/modbus/link/clock';
import { Converter } from './converter';
import { TcpDevice } from './tcpDevice';

export interface Simulator<Listener = TcpDevice> {
  tcp: Listener;
  host: string;
  port: number;
  /** How many sockets a client has aborted. */
  resetsSeen(): number;
  /** Drops every socket, as a killed process would. */
  stop(): Promise<void>;
}

/** Puts a simulated device on a real socket. Port 0 takes a free one. */
export function startSimulator(
  port?: number,
  host?: string,
  tcp: TcpDevice = new TcpDevice(systemClock),
): Promise<Simulator> {
  return serve(tcp, port, host);
}

/** The same for a serial converter in transparent mode. */
export function startConverter(port?: number, host?: string): Promise<Simulator<Converter>> {
  return serve(new Converter(systemClock), port, host);
}

async function serve<Listener extends Pick<TcpDevice, 'accept'>>(
  tcp: Listener,
  port: number = 0,
  host: string = '127.0.0.1',
): Promise<Simulator<Listener>> {
  const sockets = new Set<Socket>();
  let resets = 0;
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    const peer = tcp.accept({
      write: (bytes) => void socket.write(bytes),
      end: () => void socket.end(),
      reset: () => void socket.resetAndDestroy(),
    });
    socket.on('data', (bytes) => peer.data(bytes));
    socket.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code === 'ECONNRESET') resets++;
    });
    socket.on('close', () => {
      sockets.delete(socket);
      peer.closed();
    });
  });
  await once(server.listen(port, host), 'listening');
  return {
    tcp,
    host,
    port: (server.address() as AddressInfo).port,
    resetsSeen: () => resets,
    stop() {
      for (const socket of sockets) socket.destroy();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
