import { wordAt } from './bytes';
import { byteCountOf, DEVICE_ID, DEVICE_ID_TYPE, EXCEPTION_FLAG, SERVER_ID } from './pdu';

export const EXCEPTION_PDU_SIZE = 2;
/** Function code, type, read code, conformity, more, next object and the count of objects. */
export const DEVICE_ID_HEAD_SIZE = 7;
const MAX_PDU_SIZE = 253;
const MAX_READ_BYTES = 250;

/** The PDU sizes of one function code. `at` is the position of that code, and 0 means "no such PDU". */
interface Sizes {
  request(bytes: Uint8Array, at: number): number;
  expected(request: Uint8Array): number;
  announced(bytes: Uint8Array, at: number, framed?: number): number;
}

function byByteCount(max: number): Sizes['announced'] {
  return (bytes, at) => (bytes[at + 1] > 0 && bytes[at + 1] <= max ? 2 + bytes[at + 1] : 0);
}

/** While a length byte is missing, the least size that takes it in. */
function objectListSize(bytes: Uint8Array, at: number): number {
  let size = DEVICE_ID_HEAD_SIZE;
  for (let left = bytes[at + size - 1]; left > 0; left--) {
    if (at + size + 2 > bytes.length) return size + 2;
    size += 2 + bytes[at + size + 1];
  }
  return size;
}

const READ: Sizes = {
  request: () => 5,
  expected: (request) => 2 + byteCountOf(request[0], wordAt(request, 3)),
  announced: byByteCount(MAX_READ_BYTES),
};
const WRITE_ONE: Sizes = { request: () => 5, expected: () => 5, announced: () => 5 };
const WRITE_MANY: Sizes = {
  ...WRITE_ONE,
  request: (bytes, at) => (at + 5 < bytes.length ? 6 + bytes[at + 5] : 0),
};

const SIZES: Partial<Record<number, Sizes>> = {
  1: READ,
  2: READ,
  3: READ,
  4: READ,
  5: WRITE_ONE,
  6: WRITE_ONE,
  15: WRITE_MANY,
  16: WRITE_MANY,
  [SERVER_ID]: { request: () => 1, expected: () => MAX_PDU_SIZE, announced: byByteCount(MAX_PDU_SIZE - 2) },
  [DEVICE_ID]: {
    request: (bytes, at) => (bytes[at + 1] === DEVICE_ID_TYPE ? 4 : 0),
    expected: () => MAX_PDU_SIZE,
    // A header's length comes first, so that a page which miscounts its objects can still be read.
    announced: (bytes, at, size = objectListSize(bytes, at)) =>
      bytes[at + 1] === DEVICE_ID_TYPE && size >= DEVICE_ID_HEAD_SIZE && size <= MAX_PDU_SIZE ? size : 0,
  },
};

/** The size of the normal reply to a request. Where the device chooses it, the largest. */
export function expectedPduSize(request: Uint8Array): number {
  return SIZES[request[0]]?.expected(request) ?? 0;
}

/** Whether the replies to two requests can have the same function code and size. */
export function repliesLookAlike(a: Uint8Array, b: Uint8Array): boolean {
  return a[0] === b[0] && expectedPduSize(a) === expectedPduSize(b);
}

/** The size of the request that starts at `at`, or 0 if none does or its size is not in yet. */
export function requestPduSize(bytes: Uint8Array, at: number): number {
  return SIZES[bytes[at]]?.request(bytes, at) ?? 0;
}

/**
 * The size that the reply starting at `at` announces, or 0 if none starts there. It may grow until that
 * many bytes are in. `framed` is the size that the frame's header claims, where there is one.
 */
export function announcedPduSize(bytes: Uint8Array, at: number, framed?: number): number {
  const sizes = SIZES[bytes[at] & ~EXCEPTION_FLAG];
  if (!sizes) return 0;
  return bytes[at] & EXCEPTION_FLAG ? EXCEPTION_PDU_SIZE : sizes.announced(bytes, at, framed);
}
