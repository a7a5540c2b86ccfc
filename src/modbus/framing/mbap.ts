import type { Failure } from '../messages/failure';
import { joinBytes, NO_BYTES, wordAt } from '../pdu/bytes';
import { announcedPduSize, EXCEPTION_PDU_SIZE } from '../pdu/sizes';
import { type FrameSink, type Framing, isAnswer, judgeHead, type Request } from './framing';
import { isRtuWriteAt } from './misreading';

export const MBAP_UNIT_AT = 6;
const HEADER_SIZE = 7;
const ID_SIZE = 2;
/** Transaction id and protocol. */
const PREFIX_SIZE = 4;
/** Header, function code and byte count: enough to judge a frame, and all of an exception. */
const HEAD_SIZE = 9;
const MAX_FRAME_SIZE = 260;
const LAST_ID = 0xffff;
/** A frame with one of the latest ids is late or a second copy, not a mismatch. */
const RECENT_IDS = 4096;

function mbapFrame(id: number, { unitId, pdu }: Request): Uint8Array {
  const frame = new Uint8Array(HEADER_SIZE + pdu.length);
  frame[0] = id >> 8;
  frame[1] = id;
  frame[5] = pdu.length + 1;
  frame[MBAP_UNIT_AT] = unitId;
  frame.set(pdu, HEADER_SIZE);
  return frame;
}

/** The frame's size if its length, function code and byte count agree, or else 0. */
function consistentSize(data: Uint8Array, at: number): number {
  const claimed = wordAt(data, at + 4) - 1;
  const pduSize = announcedPduSize(data, at + HEADER_SIZE, claimed);
  const excess = claimed - pduSize;
  // Devices in the field miscount an exception's length by one, either way.
  const agrees = excess === 0 || (pduSize === EXCEPTION_PDU_SIZE && Math.abs(excess) === 1);
  return pduSize > 0 && agrees ? HEADER_SIZE + pduSize : 0;
}

function judgeFrame(request: Request, data: Uint8Array, at: number, size: number): Failure | null {
  const verdict = judgeHead(request, data, at + MBAP_UNIT_AT, true);
  if (verdict || size > 0) return verdict;
  const got = wordAt(data, at + 4);
  const expected = announcedPduSize(data, at + HEADER_SIZE, got - 1) + 1;
  return expected === 1 ? { kind: 'malformed' } : { kind: 'length', field: 'MBAP length', expected, got };
}

export class MbapFraming implements Framing {
  readonly damage = null;
  id = 0;
  outOfStep = false;

  private sentCount = 0;
  private awaited: Request | null = null;
  /** A frame came under a wrong id. It is reported only if the right one never does. */
  private mismatch: Failure | null = null;
  /** The last request ended in a mismatch, so an earlier id is more likely wrong again than late. */
  private idsAreOff = false;
  /** Once a device has sent a frame, other bytes from it are heartbeats and not its answer. */
  private speaksModbus = false;
  private heard = false;
  /** Never more than one frame. */
  private rest = NO_BYTES;
  /** What is still to come of a frame that has been rejected. */
  private toDiscard = 0;

  constructor(private readonly sink: FrameSink) {}

  get bufferedBytes(): number {
    return this.rest.length;
  }

  get midFrame(): boolean {
    return this.toDiscard > 0 || (this.rest.length >= PREFIX_SIZE && this.wasSent(wordAt(this.rest, 0)));
  }

  encode(request: Request): Uint8Array {
    this.id = (this.id % LAST_ID) + 1;
    this.sentCount++;
    this.awaited = request;
    this.mismatch = null;
    this.heard = false;
    const frame = mbapFrame(this.id, request);
    // On a serial bus, the id would stand for a slave and a function code.
    return isRtuWriteAt(frame, 0) ? this.encode(request) : frame;
  }

  /** A serial slave starts afresh after each silence, so what came before plays no part. */
  mayPassAsWrite(request: Request): boolean {
    return mbapFrame(0, request).some((_, at, frame) => isRtuWriteAt(frame, at));
  }

  push(chunk: Uint8Array): void {
    this.heard = true;
    const data = this.rest.length > 0 ? joinBytes(this.rest, chunk) : chunk;
    let at = Math.min(this.toDiscard, data.length);
    this.toDiscard -= at;
    let noiseFrom = at;
    while (data.length - at >= PREFIX_SIZE) {
      const protocolFits = data[at + 2] === 0 && data[at + 3] === 0;
      if (protocolFits && data.length - at < HEAD_SIZE) break;
      const request = protocolFits && wordAt(data, at) === this.id ? this.awaited : null;
      const size = protocolFits ? consistentSize(data, at) : 0;
      if (!request && size === 0) {
        at++;
        continue;
      }
      if (at > noiseFrom) this.sink.note('skipped', data.slice(noiseFrom, at));
      this.speaksModbus = true;
      const taken = request ? this.takeAwaited(request, data, at, size) : this.takeOther(data, at, size);
      noiseFrom = at += taken;
      if (taken === 0) break;
    }
    if (at > noiseFrom) this.sink.note('skipped', data.slice(noiseFrom, at));
    this.rest = at === data.length ? NO_BYTES : data.slice(at);
  }

  expire(): void {
    const { awaited, rest, mismatch } = this;
    if (!awaited) return;
    this.awaited = null;
    this.idsAreOff = mismatch !== null;
    if (rest.length >= ID_SIZE && wordAt(rest, 0) === this.id) this.sink.rejected(rest, { kind: 'cut-off' });
    else if (mismatch) this.sink.rejected(NO_BYTES, mismatch);
    else if (this.heard && !this.speaksModbus) this.sink.rejected(rest, { kind: 'not-modbus' });
  }

  reset(): void {
    this.awaited = null;
    this.rest = NO_BYTES;
    this.toDiscard = 0;
    this.outOfStep = false;
  }

  restartIds(): void {
    this.id = this.sentCount = 0;
  }

  /** Returns how many bytes it took: none if it must wait for more. */
  private takeAwaited(request: Request, data: Uint8Array, at: number, size: number): number {
    const verdict = judgeFrame(request, data, at, size);
    const available = data.length - at;
    this.idsAreOff = false;
    if (verdict?.kind === 'exception') {
      if (this.sink.exception(data.slice(at, at + HEAD_SIZE), MBAP_UNIT_AT, verdict.code))
        this.awaited = null;
      return HEAD_SIZE;
    }
    // Some gateways put the current id on a late serial reply.
    if (!verdict || (size > 0 && this.sink.isOverdue(data, at + MBAP_UNIT_AT))) {
      if (available < size) return 0;
      const frame = data.slice(at, at + size);
      if (verdict) this.sink.late(frame, MBAP_UNIT_AT, null);
      else if (this.sink.reply(frame, MBAP_UNIT_AT, frame.subarray(HEADER_SIZE))) this.awaited = null;
      return size;
    }
    this.awaited = null;
    this.outOfStep = size === 0;
    this.toDiscard = Math.max(0, size - available);
    this.sink.rejected(data.slice(at, at + (size || MAX_FRAME_SIZE)), verdict);
    return this.outOfStep ? available : Math.min(size, available);
  }

  private takeOther(data: Uint8Array, at: number, size: number): number {
    if (data.length - at < size) return 0;
    const { awaited } = this;
    const frame = data.slice(at, at + size);
    const id = wordAt(frame, 0);
    const fits = awaited !== null && isAnswer(judgeFrame(awaited, frame, 0, size));
    if (this.wasSent(id) && !(fits && this.idsAreOff)) {
      if (this.sink.late(frame, MBAP_UNIT_AT, id) || !fits) return size;
    } else {
      this.sink.note(awaited ? 'rejected' : 'skipped', frame);
    }
    this.mismatch = { kind: 'transaction', expected: this.id, got: id };
    return size;
  }

  private wasSent(id: number): boolean {
    const age = (this.id - id + LAST_ID) % LAST_ID;
    return id !== 0 && age < Math.min(this.sentCount, RECENT_IDS);
  }
}
