import { crc16 } from '../../src/modbus/framing/crc';
import { type LineSettings, rtuFrame } from '../../src/modbus/framing/rtu';
import { joinBytes } from '../../src/modbus/pdu/bytes';
import type { Parity } from '../../src/types/model';
import { SimulatedDevice } from './device';
import type { Step } from './outbox';

interface Exchange {
  unitId: number;
  pdu: Uint8Array;
  frame: Uint8Array;
  lateMs: number;
  exceptionCode: number;
}

const STRAY = Uint8Array.of(0);

const RTU_FAULTS = {
  late: (x) => [x.lateMs, x.frame],
  drop: () => [],
  truncated: (x) => [x.frame.subarray(0, -1)],
  'bad-crc': (x) => [x.frame.map((byte, at) => (at === x.frame.length - 3 ? byte ^ 0x10 : byte))],
  'stray-bytes': (x) => [joinBytes(joinBytes(STRAY, x.frame), STRAY)],
  'wrong-unit': (x) => [rtuFrame(x.unitId + 1, x.pdu)],
  'other-slave-first': (x) => [
    rtuFrame(
      x.unitId + 1,
      x.pdu.map((byte, at) => (at > 1 ? ~byte : byte)),
    ),
    x.frame,
  ],
  'wrong-function': (x) => [
    rtuFrame(
      x.unitId,
      x.pdu.map((byte, at) => (at === 0 ? 4 : byte)),
    ),
  ],
  'wrong-echo': (x) => [
    rtuFrame(
      x.unitId,
      x.pdu.map((byte, at) => (at === 2 ? byte ^ 1 : byte)),
    ),
  ],
  'extra-data': (x) => [
    rtuFrame(x.unitId, Uint8Array.of(x.pdu[0], x.pdu[1] + 2, ...x.pdu.subarray(2), 0, 0)),
  ],
  exception: (x) => [rtuFrame(x.unitId, Uint8Array.of(x.pdu[0] | 0x80, x.exceptionCode))],
} satisfies Record<string, (exchange: Exchange) => Step[]>;

export type RtuFault = keyof typeof RTU_FAULTS;

/** An RS-485 line with one slave, which hears only frames sent at its own settings. */
export class RtuBus {
  readonly device = new SimulatedDevice();
  /** The faults of the slave's next replies, in order. Null is a good reply. */
  readonly script: (RtuFault | null)[] = [];
  unitId = 7;
  baud = 19200;
  parity: Parity = 'N';
  /** The adapter hears its own request. */
  echoes = false;
  chunkSize = Infinity;
  lateMs = 1500;
  exceptionCode = 6;
  requestCount = 0;

  transmit(request: Uint8Array, line: LineSettings): Step[] {
    this.requestCount++;
    const echo = this.echoes ? [request] : [];
    const heard = line.baud === this.baud && line.parity === this.parity && line.dataBits === 8;
    if (!heard || request[0] !== this.unitId || crc16(request, 0, request.length) !== 0) return echo;

    const { unitId, lateMs, exceptionCode } = this;
    const pdu = this.device.handle(request.subarray(1, -2));
    const frame = rtuFrame(unitId, pdu);
    const fault = this.script.shift();
    return [...echo, ...(fault ? RTU_FAULTS[fault]({ unitId, pdu, frame, lateMs, exceptionCode }) : [frame])];
  }
}
