import { Alarm, type Clock } from '../../src/modbus/link/clock';
import { joinBytes, NO_BYTES, wordAt } from '../../src/modbus/pdu/bytes';
import { SimulatedDevice } from './devices/device';
import type { Device } from './devices/registerDevice';
import { Outbox } from './outbox';
import { type Exchange, mbapFrame, TCP_FAULTS, type TcpFault } from './tcpFaults';

/** The device's end of a socket, real or in memory. */
export interface Wire {
  write(bytes: Uint8Array): void;
  end(): void;
  reset(): void;
}

export interface Peer {
  data(bytes: Uint8Array): void;
  closed(): void;
}

export interface SeenRequest {
  id: number;
  unitId: number;
  pdu: Uint8Array;
}

/** A Modbus TCP device that misbehaves on request. It does no I/O itself. */
export class TcpDevice {
  readonly device = new SimulatedDevice();
  /** The faults of the next requests, in order. Null is a good reply. */
  readonly script: (TcpFault | null)[] = [];
  /** Asked once the script has run out. */
  chooseFault: (request: SeenRequest) => TcpFault | null = () => null;
  onRequest: (request: SeenRequest) => void = () => undefined;
  /** Null is a unit that never answers. */
  deviceAt: (unitId: number) => Device | null = () => this.device;
  /** Each unit answers in its own time, on the newest socket and under the newest id. */
  isGateway = false;
  /** Accepts a socket and closes it at once. */
  hangsUp = false;
  /** Requests with a higher id are ignored. */
  maxId = Infinity;
  chunkSize = Infinity;
  lateMs = 1500;
  exceptionCode = 6;
  /** Closes a socket that has been idle this long. */
  idleMs = Infinity;
  requestCount = 0;
  connectionCount = 0;
  openCount = 0;

  private newest: { id: number; outbox: Outbox | null } = { id: 0, outbox: null };
  private readonly slaves = new Map<Device, Outbox>();

  constructor(private readonly clock: Clock) {}

  accept(wire: Wire): Peer {
    const outbox = new Outbox(this.clock, wire.write, () => this.chunkSize);
    let input = NO_BYTES;
    let deaf = false;
    let stamping = this.isGateway;
    let pushOut: (() => void) | null = null;
    const stop = (hangUp?: () => void): void => {
      deaf = true;
      outbox.clear();
      if (this.newest.outbox === outbox) this.newest.outbox = null;
      idle.cancel();
      hangUp?.();
    };
    const idle = new Alarm(this.clock, () => stop(wire.end));
    this.connectionCount++;
    this.openCount++;
    if (this.hangsUp) stop(wire.end);

    const answer = (request: SeenRequest): void => {
      const { id, unitId } = request;
      this.newest = { id, outbox };
      this.requestCount++;
      this.onRequest(request);
      idle.set(this.clock.now() + this.idleMs);
      const device = this.deviceAt(unitId);
      if (!device || id > this.maxId) return;
      const pdu = device.handle(request.pdu);
      if (pdu.length === 0) return;
      const queue = this.isGateway ? this.outboxOf(device) : outbox;
      const exchange: Exchange = {
        id,
        unitId,
        pdu,
        lateMs: this.lateMs,
        exceptionCode: this.exceptionCode,
        frame: (changes) => mbapFrame({ id: stamping ? this.newest.id : id, unitId, pdu, ...changes }),
        stampCurrentId: () => void (stamping = true),
        buffer() {
          pushOut = () => queue.play([exchange.frame]);
          return [];
        },
        freeze: () => stop(),
        close: () => stop(wire.end),
        reset: () => stop(wire.reset),
      };
      if (pushOut) {
        pushOut();
        return void exchange.buffer();
      }
      const fault = this.script.length > 0 ? this.script.shift() : this.chooseFault(request);
      queue.play(fault ? TCP_FAULTS[fault](exchange) : [exchange.frame]);
    };

    return {
      data(bytes) {
        input = deaf ? NO_BYTES : joinBytes(input, bytes);
        while (!deaf && input.length >= 8 && input.length >= 6 + wordAt(input, 4)) {
          if (wordAt(input, 2) !== 0 || wordAt(input, 4) < 2) return stop(wire.end);
          const frame = input.subarray(0, 6 + wordAt(input, 4));
          input = input.subarray(frame.length);
          answer({ id: wordAt(frame, 0), unitId: frame[6], pdu: frame.subarray(7) });
        }
      },
      closed: () => {
        stop();
        this.openCount--;
      },
    };
  }

  private outboxOf(slave: Device): Outbox {
    const passOn = (bytes: Uint8Array): void => this.newest.outbox?.play([bytes]);
    const outbox = this.slaves.get(slave) ?? new Outbox(this.clock, passOn, () => Infinity);
    this.slaves.set(slave, outbox);
    return outbox;
  }
}
