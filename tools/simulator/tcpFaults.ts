import { joinBytes } from '../../src/modbus/pdu/bytes';
import type { Step } from './outbox';

export interface FrameParts {
  id: number;
  unitId: number;
  pdu: Uint8Array;
  /** What the header claims, if not the truth. */
  length?: number;
}

/** What a fault has to work with when a request has come. */
export interface Exchange {
  id: number;
  unitId: number;
  /** The right reply. The device has applied a write by now. */
  pdu: Uint8Array;
  lateMs: number;
  exceptionCode: number;
  /** The right frame, but for the parts given. */
  frame(changes?: Partial<FrameParts>): Uint8Array;
  /** From now on, replies carry the id of the newest request, as a simple gateway's do. */
  stampCurrentId(): void;
  /** From now on, this socket holds each reply until the next request pushes it out. */
  buffer(): Step[];
  freeze(): void;
  close(): void;
  reset(): void;
}

export function mbapFrame({ id, unitId, pdu, length = pdu.length + 1 }: FrameParts): Uint8Array {
  return joinBytes(Uint8Array.of(id >> 8, id, 0, 0, length >> 8, length, unitId), pdu);
}

const HEARTBEAT = new TextEncoder().encode('www.gateway:alive');
const WEB_SERVER_REPLY = new TextEncoder().encode('HTTP/1.1 400 Bad Request\r\n\r\n');
const FLOOD_BYTES = 70_000;

function exceptionPdu({ pdu, exceptionCode }: Exchange): Uint8Array {
  return Uint8Array.of(pdu[0] | 0x80, exceptionCode);
}

function altered(pdu: Uint8Array, at: number, change: (byte: number) => number): Uint8Array {
  return pdu.map((byte, index) => (index === at ? change(byte) : byte));
}

function padded(pdu: Uint8Array): Uint8Array {
  return joinBytes(pdu, Uint8Array.of(0, 0));
}

export const TCP_FAULTS = {
  late: (x) => [x.lateMs, x.frame],
  'late-split': (x) => [x.frame().subarray(0, 10), x.lateMs, x.frame().subarray(10)],
  'gateway-late': (x) => [x.stampCurrentId, x.lateMs, x.frame],
  'gateway-0b-late': (x) => [
    x.stampCurrentId,
    x.frame({ pdu: exceptionPdu({ ...x, exceptionCode: 0x0b }) }),
    x.lateMs,
    x.frame,
  ],
  'gateway-buffering': (x) => [x.stampCurrentId, ...x.buffer()],
  buffering: (x) => x.buffer(),
  drop: () => [],
  freeze: (x) => [x.freeze],
  truncated: (x) => [x.frame().subarray(0, -1)],
  duplicate: (x) => [joinBytes(x.frame(), x.frame())],
  'id-zero': (x) => [x.frame({ id: 0 })],
  'id-swapped': (x) => [x.frame({ id: ((x.id & 0xff) << 8) | (x.id >> 8) })],
  'id-previous': (x) => [x.frame({ id: x.id - 1 })],
  'foreign-id-first': (x) => [
    x.frame({ id: x.id ^ 0x8000, pdu: altered(x.pdu, 2, (byte) => ~byte) }),
    x.frame,
  ],
  'unit-zero': (x) => [() => x.frame({ unitId: 0 })],
  'unit-255': (x) => [() => x.frame({ unitId: 255 })],
  'wrong-unit': (x) => [x.frame({ unitId: (x.unitId % 247) + 1 })],
  'wrong-function': (x) => [x.frame({ pdu: altered(x.pdu, 0, (code) => (code === 4 ? 3 : 4)) })],
  'wrong-echo': (x) => [
    x.frame({ pdu: x.pdu[0] > 4 && x.pdu[0] < 0x80 ? altered(x.pdu, 2, (byte) => byte ^ 1) : x.pdu }),
  ],
  'length-short': (x) => [x.frame({ length: x.pdu.length })],
  'length-long': (x) => [x.frame({ length: x.pdu.length + 7 })],
  'count-wrong': (x) => [x.frame({ pdu: altered(x.pdu, 1, (count) => count + 2) })],
  'extra-data': (x) => [x.frame({ pdu: altered(padded(x.pdu), 1, (count) => count + 2) })],
  'twice-the-bytes': (x) => [
    x.frame({ pdu: altered(joinBytes(x.pdu, x.pdu.subarray(2)), 1, (count) => 2 * count) }),
  ],
  padded: (x) => [x.frame({ pdu: padded(x.pdu) })],
  exception: (x) => [x.frame({ pdu: exceptionPdu(x) })],
  'exception-length-2': (x) => [x.frame({ pdu: exceptionPdu(x), length: 2 })],
  'exception-length-4': (x) => [x.frame({ pdu: exceptionPdu(x), length: 4 })],
  'heartbeat-before': (x) => [joinBytes(HEARTBEAT, x.frame())],
  'heartbeat-after': (x) => [joinBytes(x.frame(), HEARTBEAT)],
  'not-modbus': () => [WEB_SERVER_REPLY],
  flood: () => [new Uint8Array(FLOOD_BYTES).fill(0x55)],
  'close-after-reply': (x) => [x.frame, x.close],
  'close-mid-reply': (x) => [x.frame().subarray(0, 8), x.close],
  close: (x) => [x.close],
  reset: (x) => [x.reset],
} satisfies Record<string, (exchange: Exchange) => Step[]>;

export type TcpFault = keyof typeof TCP_FAULTS;

export const TCP_FAULT_NAMES = Object.keys(TCP_FAULTS) as TcpFault[];
