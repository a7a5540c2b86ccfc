import { Socket } from 'node:net';

import ipaddr from 'ipaddr.js';

export type PhoneSystem = 'android' | 'ios';
export type EmitSocketEvent = (name: string, event: { id: number } & Record<string, unknown>) => void;

interface ConnectOptions {
  connectTimeout?: number;
  interface?: string;
}

export function isLoopback(host: string): boolean {
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

/**
 * The native half of react-native-tcp-socket, as patched, over Node's sockets. Errors are strings,
 * bytes are base64, and each system ends a socket with its own sequence of events.
 */
export class TcpSocketsStandIn {
  /** Other hosts get "no route" without a packet being sent. */
  mayReach: (host: string) => boolean = isLoopback;
  /** Connects to these hosts hang, as they do to an address that nobody has. */
  isSilent: (host: string) => boolean = () => false;
  hasInterface: (name: string) => boolean = () => true;
  onConnect: (host: string, options: ConnectOptions) => void = () => undefined;
  mostOpen = 0;
  private readonly sockets = new Map<number, Socket>();

  constructor(
    private readonly system: PhoneSystem,
    private readonly emit: EmitSocketEvent,
  ) {}

  get openCount(): number {
    return this.sockets.size;
  }

  connect(id: number, host: string, port: number, options: ConnectOptions): void {
    this.onConnect(host, options);
    const socket = new Socket();
    this.sockets.set(id, socket);
    this.mostOpen = Math.max(this.mostOpen, this.sockets.size);
    const fail = (android: string, ios: string): void => {
      if (!this.sockets.has(id)) return;
      socket.destroy();
      if (this.system === 'ios') this.sockets.delete(id);
      this.emit('error', { id, error: this.system === 'ios' ? ios : android });
    };
    const failSoon = (android: string, ios: string): void => void setImmediate(fail, android, ios);

    if (this.system === 'ios' && (options.connectTimeout ?? 1000) < 1000) {
      return failSoon('', 'Attempt to connect to host timed out');
    }
    if (this.system === 'android' && options.interface && !this.hasInterface(options.interface)) {
      return failSoon(`Interface ${options.interface} unreachable`, '');
    }
    if (!this.mayReach(host))
      return failSoon('connect failed: EHOSTUNREACH (No route to host)', 'No route to host');
    if (this.isSilent(host)) return;

    socket.on('connect', () =>
      this.emit('connect', { id, connection: { remoteAddress: host, remotePort: port } }),
    );
    socket.on('data', (bytes) => this.emit('data', { id, data: bytes.toString('base64') }));
    socket.on('end', () => (this.system === 'android' ? this.emit('end', { id }) : this.end(id)));
    socket.on('error', (error: NodeJS.ErrnoException) => {
      const refused = `failed to connect to /${host} (port ${port}) after ${options.connectTimeout}ms: ECONNREFUSED`;
      if (error.code === 'ECONNREFUSED') fail(refused, 'Connection refused');
      else fail(error.message, error.message);
    });
    socket.connect(port, host);
  }

  write(id: number, base64: string, msgId: number): void {
    this.sockets.get(id)?.write(Buffer.from(base64, 'base64'), () => this.emit('written', { id, msgId }));
  }

  setNoDelay(id: number, noDelay: boolean): void {
    this.sockets.get(id)?.setNoDelay(noDelay);
  }

  end(id: number): void {
    const socket = this.sockets.get(id);
    this.sockets.delete(id);
    socket?.destroy();
    setImmediate(() => {
      if (socket || this.system === 'android') this.emit('close', { id, hadError: false });
      else this.emit('error', { id, error: `no client found with id ${id}` });
    });
  }

  destroy(id: number): void {
    this.end(id);
  }

  abort(id: number): void {
    const socket = this.sockets.get(id);
    if (socket && !socket.pending) socket.resetAndDestroy();
    this.end(id);
  }

  destroyAll(): void {
    for (const id of [...this.sockets.keys()]) this.end(id);
  }

  addListener(): void {}

  removeListeners(): void {}
}
