import type { ReadCode, ReadRange, WriteCode } from '../../types/model';

/** One entry an address: a 16-bit word for registers, 0 or 1 for coils and discrete inputs. */
export type Cells = Uint16Array | Uint8Array;

export interface WriteRequest {
  unitId: number;
  functionCode: WriteCode;
  startAddress: number;
  values: readonly number[];
}

const ADDRESS_COUNT = 65536;
export const EXCEPTION_FLAG = 0x80;
export const SERVER_ID = 17;
export const DEVICE_ID = 43;
/** FC43 also carries other things than a device's identification. */
export const DEVICE_ID_TYPE = 14;
const COIL_ON = 0xff00;

export const MAX_QUANTITY: Record<ReadCode | WriteCode, number> = {
  1: 2000,
  2: 2000,
  3: 125,
  4: 125,
  5: 1,
  6: 1,
  15: 1968,
  16: 123,
};

export function isRead(code: number): code is ReadCode {
  return code >= 1 && code <= 4;
}

export function isWrite(code: number): code is WriteCode {
  return code === 5 || code === 6 || code === 15 || code === 16;
}

export function isIdentityCode(code: number): boolean {
  return code === SERVER_ID || code === DEVICE_ID;
}

export function isBitCode(code: number): boolean {
  return code === 1 || code === 2 || code === 5 || code === 15;
}

export function codeLabel(code: number): string {
  return `FC${String(code).padStart(2, '0')}`;
}

/** Why this many addresses do not fit one request, or null if they do. */
export function rangeProblem(code: ReadCode | WriteCode, start: number, quantity: number): string | null {
  const max = MAX_QUANTITY[code];
  if (quantity < 1 || quantity > max) {
    const things = isBitCode(code) ? 'bit' : 'register';
    const amount = max === 1 ? `1 ${things}` : `1 to ${max} ${things}s`;
    return `${codeLabel(code)} ${isRead(code) ? 'reads' : 'writes'} ${amount}`;
  }
  if (start < 0 || start + quantity > ADDRESS_COUNT) return 'Start + quantity must be 65536 or less';
  return null;
}

export function writeProblem({ functionCode, startAddress, values }: WriteRequest): string | null {
  const max = isBitCode(functionCode) ? 1 : 0xffff;
  // A typed array would wrap such a value, and the device would take the result.
  if (values.some((value) => (value & max) !== value)) return `Raw values are whole numbers from 0 to ${max}`;
  return rangeProblem(functionCode, startAddress, values.length);
}

function startPdu(size: number, code: number, address: number, operand: number): Uint8Array {
  const pdu = new Uint8Array(size);
  pdu[0] = code;
  pdu[1] = address >> 8;
  pdu[2] = address;
  pdu[3] = operand >> 8;
  pdu[4] = operand;
  return pdu;
}

export function byteCountOf(code: number, quantity: number): number {
  return isBitCode(code) ? (quantity + 7) >> 3 : quantity * 2;
}

export function encodeRead({ functionCode, startAddress, quantity }: ReadRange): Uint8Array {
  const problem = rangeProblem(functionCode, startAddress, quantity);
  if (problem) throw new RangeError(problem);
  return startPdu(5, functionCode, startAddress, quantity);
}

export function encodeWrite(write: WriteRequest): Uint8Array {
  const problem = writeProblem(write);
  if (problem) throw new RangeError(problem);
  const { functionCode, startAddress, values } = write;
  if (functionCode === 5) return startPdu(5, 5, startAddress, values[0] ? COIL_ON : 0);
  if (functionCode === 6) return startPdu(5, 6, startAddress, values[0]);

  const byteCount = byteCountOf(functionCode, values.length);
  const pdu = startPdu(6 + byteCount, functionCode, startAddress, values.length);
  pdu[5] = byteCount;
  if (functionCode === 15) {
    for (let i = 0; i < values.length; i++) pdu[6 + (i >> 3)] |= values[i] << (i & 7);
  } else {
    pdu.set(new Uint8Array(new Uint16Array(values).reverse().buffer).reverse(), 6);
  }
  return pdu;
}

/** By four bits: their four cells of one byte each. */
const NIBBLE_CELLS = Int32Array.from(
  { length: 16 },
  (_, bits) => (bits & 1) | ((bits & 2) << 7) | ((bits & 4) << 14) | ((bits & 8) << 21),
);

function decodeBits(reply: Uint8Array, quantity: number): Uint8Array {
  const count = 2 * (reply.length - 2);
  const fours = new Int32Array(count);
  for (let from = 2, to = 0; to < count; from++) {
    fours[to++] = NIBBLE_CELLS[reply[from] & 0xf];
    fours[to++] = NIBBLE_CELLS[reply[from] >> 4];
  }
  return new Uint8Array(fours.buffer, 0, quantity);
}

/** Takes a reply that the framing has already matched to its request. Both phones are little-endian. */
export function decodeRead(reply: Uint8Array, quantity: number): Cells {
  if (isBitCode(reply[0])) return decodeBits(reply, quantity);
  // Two reversals swap each word's bytes in native code, which a loop cannot match without a JIT.
  return new Uint16Array(reply.slice(2).reverse().buffer).reverse();
}
