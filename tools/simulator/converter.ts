import type { Clock } from '../../src/modbus/link/clock';
import { Outbox } from './outbox';
import { RtuBus } from './rtuBus';
import type { Peer, Wire } from './tcpDevice';

/** A serial converter in transparent mode: RTU frames pass between a socket and a bus as they are. */
export class Converter {
  readonly bus = new RtuBus();
  private wire: Wire | null = null;
  private readonly outbox: Outbox;

  constructor(clock: Clock) {
    this.outbox = new Outbox(
      clock,
      (bytes) => this.wire?.write(bytes),
      () => this.bus.chunkSize,
    );
  }

  accept(wire: Wire): Peer {
    const { bus } = this;
    this.wire = wire;
    return {
      data: (bytes) =>
        this.outbox.play(
          bus.transmit(bytes, { baud: bus.baud, parity: bus.parity, dataBits: 8, stopBits: 1 }),
        ),
      closed: () => {
        if (this.wire === wire) this.wire = null;
      },
    };
  }
}
