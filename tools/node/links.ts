import { constants, openSync } from 'node:fs';
import { connect } from 'node:net';
import type { Duplex } from 'node:stream';
import { ReadStream } from 'node:tty';

import {
  type ByteLink,
  type Dial,
  type LinkEvents,
  type LinkFault,
  socketFault,
} from '../../src/modbus/link/link';
import { errorText } from '../../src/services/errorText';

const READ_BUFFER_BYTES = 4096;

/** Reports the stream's end once, and nothing after a close. */
function linkOver(
  stream: Duplex,
  events: LinkEvents,
  faultOf: (text: string) => LinkFault,
  abort: () => void,
): ByteLink {
  const onEnd = (error?: Error): void => {
    close(false);
    events.closed(faultOf(error ? `${error.message} ${(error as NodeJS.ErrnoException).code}` : ''));
  };
  const close = (aborting: boolean): void => {
    stream.removeAllListeners().on('error', () => undefined);
    if (aborting) abort();
    stream.destroy();
  };
  stream.on('error', onEnd).on('end', onEnd);
  return { write: (bytes) => void stream.write(bytes), close };
}

export function dialNodeSocket(host: string, port: number): Dial {
  return (events) => {
    const buffer = new Uint8Array(READ_BUFFER_BYTES);
    const callback = (length: number): boolean => {
      events.data(buffer.subarray(0, length));
      return true;
    };
    const socket = connect({ host, port, noDelay: true, onread: { buffer, callback } }, () =>
      events.opened(),
    );
    return linkOver(socket, events, socketFault, () => socket.resetAndDestroy());
  };
}

/** A serial port or pseudo-terminal whose speed and mode have been set up already. */
export function dialTerminal(path: string): Dial {
  return (events) => {
    let terminal: ReadStream;
    try {
      terminal = new ReadStream(openSync(path, constants.O_RDWR | constants.O_NOCTTY | constants.O_NONBLOCK));
    } catch (error) {
      const report = setImmediate(() =>
        events.closed({ kind: 'adapter', problem: 'failed', detail: errorText(error) }),
      );
      return { write: () => undefined, close: () => clearImmediate(report) };
    }
    terminal.on('data', (bytes: Buffer) => events.data(new Uint8Array(bytes)));
    setImmediate(() => terminal.destroyed || events.opened());
    return linkOver(
      terminal,
      events,
      () => ({ kind: 'adapter', problem: 'removed' }),
      () => undefined,
    );
  };
}
