import { wordAt } from '../pdu/bytes';
import { isWrite } from '../pdu/pdu';
import { requestPduSize } from '../pdu/sizes';
import { crc16 } from './crc';

/** Beside the app's own: mask write, and read-and-write. */
const OTHER_WRITES = { first: 22, last: 23 };
/** Requests that devices take and the app never sends: exception status, and mask write. */
const OTHER_REQUEST_SIZES: Partial<Record<number, number>> = { 7: 1, 22: 7 };
const SHORTEST_WRITE = { rtu: 8, mbap: 12 };
const MBAP_CODE_AT = 7;

function writes(code: number): boolean {
  return code <= OTHER_WRITES.last && (code >= OTHER_WRITES.first || isWrite(code));
}

function pduSizeAt(bytes: Uint8Array, at: number): number {
  return OTHER_REQUEST_SIZES[bytes[at]] ?? requestPduSize(bytes, at);
}

/** Whether a serial slave would find a write at `at`, be it one that counts bytes or one that awaits silence. */
export function isRtuWriteAt(bytes: Uint8Array, at: number): boolean {
  if (!writes(bytes[at + 1])) return false;
  return [at + pduSizeAt(bytes, at + 1) + 3, bytes.length].some(
    (end) => end - at >= SHORTEST_WRITE.rtu && end <= bytes.length && crc16(bytes, at, end) === 0,
  );
}

/**
 * Whether a Modbus TCP server could find a write in all that a socket has carried. One server goes by each
 * header's length, another by its function code alone, and a third hunts for the next sound header.
 */
export function holdsMbapWrite(stream: Uint8Array): boolean {
  const starts = new Set([0]);
  for (let at = 0; at + SHORTEST_WRITE.mbap <= stream.length; at++) {
    const code = stream[at + MBAP_CODE_AT];
    const end = at + MBAP_CODE_AT - 1 + wordAt(stream, at + 4);
    const isSound = wordAt(stream, at + 2) === 0 && end >= at + SHORTEST_WRITE.mbap && end <= stream.length;
    if (!starts.has(at) && !isSound) continue;
    if (writes(code)) return true;
    // At a code whose size it does not know, the second kind can only discard its input.
    const pduSize = pduSizeAt(stream, at + MBAP_CODE_AT);
    starts.add(end).add(pduSize && at + MBAP_CODE_AT + pduSize);
  }
  return false;
}
