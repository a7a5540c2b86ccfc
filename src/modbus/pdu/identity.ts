import { DEVICE_ID, DEVICE_ID_TYPE, SERVER_ID } from './pdu';
import { DEVICE_ID_HEAD_SIZE } from './sizes';

/** The read codes of FC43/14. Every device that has the function offers the basic objects. */
export const BASIC = 1;
export const REGULAR = 2;
const MORE_FOLLOWS = 0xff;
const LEVEL_BITS = 0x7f;

export const SERVER_ID_REQUEST: Uint8Array = Uint8Array.of(SERVER_ID);

export interface DeviceIdPage {
  /** The highest read code that the device says it takes. */
  level: number;
  /** Null on the last page. */
  nextId: number | null;
  objects: [id: number, bytes: Uint8Array][];
}

export function encodeDeviceId(readCode: number, firstId: number): Uint8Array {
  return Uint8Array.of(DEVICE_ID, DEVICE_ID_TYPE, readCode, firstId);
}

/** An object that is cut off is left out. */
export function decodeDeviceId(reply: Uint8Array): DeviceIdPage {
  const [, , , conformity, more, nextId, count] = reply;
  const objects: DeviceIdPage['objects'] = [];
  let at = DEVICE_ID_HEAD_SIZE;
  while (objects.length < count && at + 2 + reply[at + 1] <= reply.length) {
    const end = at + 2 + reply[at + 1];
    objects.push([reply[at], reply.subarray(at + 2, end)]);
    at = end;
  }
  return { level: conformity & LEVEL_BITS, nextId: more === MORE_FOLLOWS ? nextId : null, objects };
}

export function decodeServerId(reply: Uint8Array): Uint8Array {
  return reply.subarray(2);
}
