import { crc16 } from '../../src/modbus/framing/crc';
import type { Request } from '../../src/modbus/framing/framing';
import { rtuFrame } from '../../src/modbus/framing/rtu';
import type { LineSettings } from '../../src/modbus/link/serialLine';
import { joinBytes } from '../../src/modbus/pdu/bytes';
import type { Parity } from '../../src/types/model';
import { SimulatedDevice } from './devices/device';
import type { Device } from './devices/registerDevice';
import type { Step } from './outbox';

interface Exchange {
  unitId: number;
  pdu: Uint8Array;
  frame: Uint8Array;
  lateMs: number;
  exceptionCode: number;
}

const STRAY = Uint8Array.of(0);
const OTHER_REPLY_MS = 10;

const RTU_FAULTS = {
  late: (x) => [x.lateMs, x.frame],
  drop: () => [],
  truncated: (x) => [x.frame.subarray(0, -1)],
  'bad-crc': (x) => [x.frame.map((byte, at) => (at === x.frame.length - 3 ? byte ^ 0x10 : byte))],
  'swapped-crc': (x) => [joinBytes(x.frame.subarray(0, -2), x.frame.slice(-2).reverse())],
  // The slave misses the request, and answers another master's read of two registers at 512.
  'other-master': (x) => [
    rtuFrame(x.unitId, Uint8Array.of(3, 2, 0, 0, 2)),
    OTHER_REPLY_MS,
    rtuFrame(x.unitId, Uint8Array.of(3, 4, 0xde, 0xad, 0xbe, 0xef)),
  ],
  noise: () => [Uint8Array.of(0xf8, 0x00, 0xfe, 0x78)],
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
      x.pdu.map((byte, at) => (at === 2 && x.pdu[0] > 4 ? byte ^ 1 : byte)),
    ),
  ],
  'extra-data': (x) => [
    rtuFrame(x.unitId, Uint8Array.of(x.pdu[0], x.pdu[1] + 2, ...x.pdu.subarray(2), 0, 0)),
  ],
  exception: (x) => [rtuFrame(x.unitId, Uint8Array.of(x.pdu[0] | 0x80, x.exceptionCode))],
} satisfies Record<string, (exchange: Exchange) => Step[]>;

export type RtuFault = keyof typeof RTU_FAULTS;

export const RTU_FAULT_NAMES = Object.keys(RTU_FAULTS) as RtuFault[];

/** An RS-485 line whose slaves hear only frames sent at their own settings. */
export class RtuBus {
  readonly device = new SimulatedDevice();
  /** The faults of the next replies, in order. Null is a good reply. */
  readonly script: (RtuFault | null)[] = [];
  /** Asked once the script has run out. */
  chooseFault: (request: Request) => RtuFault | null = () => null;
  unitId = 7;
  deviceAt: (unitId: number) => Device | null = (unitId) => (unitId === this.unitId ? this.device : null);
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
    const asked = { unitId: request[0], pdu: request.subarray(1, -2) };
    const device = this.deviceAt(asked.unitId);
    if (!heard || !device || crc16(request, 0, request.length) !== 0) return echo;

    const { unitId } = asked;
    const { lateMs, exceptionCode } = this;
    const pdu = device.handle(asked.pdu);
    if (pdu.length === 0) return echo;
    const frame = rtuFrame(unitId, pdu);
    const fault = this.script.length > 0 ? this.script.shift() : this.chooseFault(asked);
    return [...echo, ...(fault ? RTU_FAULTS[fault]({ unitId, pdu, frame, lateMs, exceptionCode }) : [frame])];
  }
}
