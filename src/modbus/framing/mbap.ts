import type { Failure } from '../messages/failure';
import { joinBytes, NO_BYTES, wordAt } from '../pdu/bytes';
import { announcedPduSize, EXCEPTION_PDU_SIZE } from '../pdu/pdu';
import { type FrameSink, type Framing, isAnswer, judgeHead, type Request } from './framing';

export const MBAP_UNIT_AT = 6;
const HEADER_SIZE = 7;
/** Transaction id and protocol. */
const PREFIX_SIZE = 4;
/** Header, function code and byte count: enough to judge a frame, and all of an exception. */
const HEAD_SIZE = 9;
const MAX_FRAME_SIZE = 260;
const LAST_ID = 0xffff;
/** A frame with one of the latest ids is a duplicate of a reply, not a mismatch. */
const RECENT_IDS = 64;

/** The frame's size if its length, function code and byte count agree, or else 0. */
function consistentSize(data: Uint8Array, at: number): number {
  const pduSize = announcedPduSize(data[at + 7], data[at + 8]);
  const excess = wordAt(data, at + 4) - (pduSize + 1);
  // Devices in the field miscount an exception's length by one, either way.
  const agrees = excess === 0 || (pduSize === EXCEPTION_PDU_SIZE && Math.abs(excess) === 1);
  return pduSize > 0 && agrees ? HEADER_SIZE + pduSize : 0;
}

function judgeFrame(request: Request, data: Uint8Array, at: number): Failure | null {
  const verdict = judgeHead(request, data, at + MBAP_UNIT_AT, true);
  if (verdict) return verdict;
  const expected = announcedPduSize(data[at + 7], data[at + 8]) + 1;
  const got = wordAt(data, at + 4);
  return got === expected ? null : { kind: 'length', field: 'MBAP length', expected, got };
}

export class MbapFraming implements Framing {
  readonly overSocket = true;
  readonly silenceMs = 0;
  readonly sawDamagedReply = false;
  outOfStep = false;

  private id = 0;
  private sentCount = 0;
  private awaited: Request | null = null;
  private readonly unansweredIds = new Set<number>();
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

  wireMs(): number {
    return 0;
  }

  encode(request: Request): Uint8Array {
    this.id = (this.id % LAST_ID) + 1;
    this.sentCount++;
    this.awaited = request;
    const frame = new Uint8Array(HEADER_SIZE + request.pdu.length);
    frame[0] = this.id >> 8;
    frame[1] = this.id;
    frame[5] = request.pdu.length + 1;
    frame[MBAP_UNIT_AT] = request.unitId;
    frame.set(request.pdu, HEADER_SIZE);
    return frame;
  }

  push(chunk: Uint8Array): void {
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
      if (at > noiseFrom) this.sink.noise('skipped', data.slice(noiseFrom, at));
      const taken = request ? this.takeAwaited(request, data, at, size) : this.takeOther(data, at, size);
      noiseFrom = at += taken;
      if (taken === 0) break;
    }
    if (at > noiseFrom) this.sink.noise('skipped', data.slice(noiseFrom, at));
    this.rest = at === data.length ? NO_BYTES : data.slice(at);
  }

  expire(): void {
    if (this.awaited) this.unansweredIds.add(this.id);
    this.awaited = null;
  }

  reset(): void {
    this.expire();
    this.rest = NO_BYTES;
    this.toDiscard = 0;
    this.outOfStep = false;
  }

  /** Returns how many bytes it took: none if it must wait for more. */
  private takeAwaited(request: Request, data: Uint8Array, at: number, size: number): number {
    const verdict = judgeFrame(request, data, at);
    const available = data.length - at;
    if (!verdict) {
      if (available < size) return 0;
      const frame = data.slice(at, at + size);
      this.awaited = null;
      this.sink.reply(frame, frame.subarray(HEADER_SIZE));
      return size;
    }
    // A gateway has put the current id on a late serial reply.
    if (!isAnswer(verdict) && size > 0 && this.sink.isOverdue(data, at + MBAP_UNIT_AT)) {
      return this.takeOther(data, at, size);
    }
    const extent = isAnswer(verdict) ? HEAD_SIZE : size;
    this.awaited = null;
    this.outOfStep = extent === 0;
    this.toDiscard = Math.max(0, extent - available);
    this.sink.failure(data.slice(at, at + (extent || MAX_FRAME_SIZE)), verdict);
    return this.outOfStep ? available : Math.min(extent, available);
  }

  private takeOther(data: Uint8Array, at: number, size: number): number {
    if (data.length - at < size) return 0;
    const frame = data.slice(at, at + size);
    const id = wordAt(frame, 0);
    if (this.wasSent(id)) {
      this.unansweredIds.delete(id);
      this.sink.late(frame, MBAP_UNIT_AT);
    } else if (this.awaited) {
      this.expire();
      this.sink.failure(frame, { kind: 'transaction', expected: this.id, got: id });
    } else {
      this.sink.noise('skipped', frame);
    }
    return size;
  }

  private wasSent(id: number): boolean {
    const age = (this.id - id + LAST_ID) % LAST_ID;
    return id !== 0 && (age < Math.min(this.sentCount, RECENT_IDS) || this.unansweredIds.has(id));
  }
}
