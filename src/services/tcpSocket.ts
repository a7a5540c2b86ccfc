import TcpSocket from 'react-native-tcp-socket';

import { type ByteLink, type Dial, type LinkEvents, socketFault } from '../modbus/link/link';
import type { TcpTarget } from '../types/model';
import { fromBase64, toBase64 } from './base64';
import type { InterfaceName } from './network';

type Options = Parameters<typeof TcpSocket.createConnection>[0];

function openSocket(options: Options, events: LinkEvents): ByteLink {
  const socket = new TcpSocket.Socket();
  let over = false;

  // The first of error, end and close is final: on iOS a close may never follow an error.
  const onEnd = (error?: unknown): void => {
    if (over) return;
    over = true;
    socket.destroy();
    events.closed(socketFault(error ? String(error) : ''));
  };
  socket.on('error', onEnd);
  socket.on('end', onEnd);
  socket.on('close', () => onEnd());
  socket.on('connect', () => {
    if (over) return;
    socket.setNoDelay(true);
    events.opened();
  });
  socket.setEncoding('base64');
  socket.on('data', (text) => {
    if (!over) events.data(fromBase64(text as string));
  });
  socket.connect(options);

  return {
    write(bytes) {
      if (!over) socket.writeBase64(toBase64(bytes));
    },
    close(abort) {
      if (over) return;
      over = true;
      if (abort) socket.resetAndDestroy();
      else socket.destroy();
    },
  };
}

/** `chooseInterface` is asked at each connect, as the phone's networks change. */
export function dialTcp({ host, port }: TcpTarget, chooseInterface: () => InterfaceName | null): Dial {
  return (events, timeoutMs) => {
    // iOS drops the fraction of a second, and fails at once on zero. The caller keeps the exact time.
    const options: Options = { host, port, connectTimeout: Math.ceil(timeoutMs / 1000) * 1000 };
    const boundTo = chooseInterface();
    if (!boundTo) return openSocket(options, events);

    let opened = false;
    let link = openSocket(
      { ...options, interface: boundTo },
      {
        data: events.data,
        opened() {
          opened = true;
          events.opened();
        },
        closed(fault) {
          // That network has gone, or a VPN forbids going round it.
          if (!opened && fault.problem === 'no-route') link = openSocket(options, events);
          else events.closed(fault);
        },
      },
    );
    return { write: (bytes) => link.write(bytes), close: (abort) => link.close(abort) };
  };
}
