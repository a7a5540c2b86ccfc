import { socketFault } from '../../src/modbus/link/link';

const LATENCY_MS = 1;

/** Sockets to a simulated device that exist only in memory, on a paused clock. */
export class MemoryNetwork {
  state = 'up';
  dials = [];
  aborts = 0;
  framesWritten = 0;
  open = 0;

  constructor(clock, tcp) {
    this.clock = clock;
    this.tcp = tcp;
  }

  dial = (events) => {
    const later = (action) => this.clock.after(LATENCY_MS, action);
    let over = false;
    let aborted = false;
    let peer = null;
    const finish = () => {
      if (over) return false;
      over = true;
      this.open--;
      later(() => peer?.closed());
      return true;
    };
    const hangUp = (text) => later(() => finish() && events.closed(socketFault(text)));
    this.dials.push(this.clock.now());
    this.open++;

    if (this.state === 'refusing') hangUp('ECONNREFUSED');
    if (this.state === 'up') {
      later(() => {
        if (over) return;
        peer = this.tcp.accept({
          write: (bytes) => later(() => over || events.data(bytes.slice())),
          end: () => hangUp(''),
          reset: () => hangUp('ECONNRESET'),
        });
        events.opened();
      });
    }
    return {
      write: (bytes) => {
        this.framesWritten++;
        later(() => aborted || peer.data(bytes));
      },
      close: (abort) => {
        aborted = abort;
        if (finish() && abort) this.aborts++;
      },
    };
  };
}
