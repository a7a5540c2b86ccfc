import type { Failure } from '../messages/failure';
import { EXCEPTION_FLAG, isRead } from '../pdu/pdu';
import { expectedPduSize } from '../pdu/sizes';

export interface Request {
  unitId: number;
  pdu: Uint8Array;
  /** Sent only to settle earlier requests. */
  isCheck?: boolean;
}

/** Where a parser reports. `at` is the position of a frame's unit byte. */
export interface FrameSink {
  /** A frame fits the awaited request. False: it is an earlier one's, so the wait goes on. */
  reply(frame: Uint8Array, at: number, pdu: Uint8Array): boolean;
  exception(frame: Uint8Array, at: number, code: number): boolean;
  /** The awaited request ends without an answer. */
  rejected(frame: Uint8Array, failure: Failure): void;
  /** `ownId` is null unless the frame has an earlier request's id. True if its reply was still owed. */
  late(frame: Uint8Array, at: number, ownId: number | null): boolean;
  /** Another master has sent this. */
  overheard(request: Request): void;
  note(kind: 'skipped' | 'echo' | 'rejected', bytes: Uint8Array): void;
  /** Whether this could be the reply to an unanswered request. */
  isOverdue(bytes: Uint8Array, at: number): boolean;
}

/** Wraps requests and finds their replies in a byte stream. It knows no link and keeps no time. */
export interface Framing {
  /** The transaction id of the latest request, or 0 where frames have none. */
  readonly id: number;
  /** Part of a frame has come, so whatever follows would be read as its rest. */
  readonly midFrame: boolean;
  /** A frame of unknown size has come, so nothing on this link can be trusted any more. */
  readonly outOfStep: boolean;
  /** Set while the awaited reply seems to have come, damaged. */
  readonly damage: Failure | null;
  /** Returns the frame to send, and awaits its reply from now on. */
  encode(request: Request): Uint8Array;
  /** Whether a device of the other framing could take this for a write, after `before` on one socket. */
  mayPassAsWrite(request: Request, before: Request[]): boolean;
  push(bytes: Uint8Array): void;
  /** Time is up: reports a last verdict on the awaited reply, if the bytes allow one. */
  expire(): void;
  /** Forgets the stream, as its link is gone. */
  reset(): void;
  /** Counts from 1 again, since old servers ignore ids above 255. */
  restartIds(): void;
}

/** Units that mean "the device itself" on TCP, which many devices put in every reply. */
export function isAnyUnit(unitId: number): boolean {
  return unitId === 0 || unitId === 255;
}

/** Judges the unit, function code and byte count that start at `at`. Null means that they fit. */
export function judgeHead(request: Request, bytes: Uint8Array, at: number, tcp: boolean): Failure | null {
  const unitId = bytes[at];
  if (unitId !== request.unitId && !(tcp && (isAnyUnit(unitId) || isAnyUnit(request.unitId)))) {
    return { kind: 'unit', expected: request.unitId, got: unitId };
  }
  const code = request.pdu[0];
  if (bytes[at + 1] !== code) {
    return bytes[at + 1] === code + EXCEPTION_FLAG
      ? { kind: 'exception', code: bytes[at + 2] }
      : { kind: 'function', expected: code, got: bytes[at + 1] };
  }
  if (!isRead(code)) return null;
  const expected = expectedPduSize(request.pdu) - 2;
  return bytes[at + 2] === expected
    ? null
    : { kind: 'length', field: 'byte count', expected, got: bytes[at + 2] };
}

export function isAnswer(verdict: Failure | null): boolean {
  return verdict === null || verdict.kind === 'exception';
}
