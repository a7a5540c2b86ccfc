import { RTU_UNIT } from '../../constants/limits';
import type { Failure } from '../messages/failure';
import { joinBytes, matchLength, NO_BYTES, wordAt } from '../pdu/bytes';
import { announcedPduSize, requestPduSize } from '../pdu/sizes';
import { crc16 } from './crc';
import { type FrameSink, type Framing, isAnswer, judgeHead, type Request } from './framing';
import { holdsMbapWrite } from './misreading';

/** The unit byte and the CRC. */
const OVERHEAD = 3;
/** Unit, function code and byte count. */
const HEAD_SIZE = 3;
/** An echo and a reply, each of the largest size. */
const MAX_BUFFERED = 512;

export function isSlaveId(unitId: number): boolean {
  return unitId >= RTU_UNIT.min && unitId <= RTU_UNIT.max;
}

export function rtuFrame(unitId: number, pdu: Uint8Array): Uint8Array {
  const frame = new Uint8Array(pdu.length + OVERHEAD);
  frame[0] = unitId;
  frame.set(pdu, 1);
  const crc = crc16(frame, 0, frame.length - 2);
  frame[frame.length - 2] = crc;
  frame[frame.length - 1] = crc >> 8;
  return frame;
}

interface Awaited {
  request: Request;
  frame: Uint8Array;
  /** The request has come back once. */
  echoed: boolean;
  strayBytes: number;
  /** Set when another slave's frame came. It is reported only if the right one never does. */
  wrongUnit: Failure | null;
}

/** FC05 and FC06 are answered with the request itself, just as an echo is. */
function replyEqualsRequest({ request }: Awaited): boolean {
  return request.pdu[0] === 5 || request.pdu[0] === 6;
}

/** `at` itself if no frame starts there. */
function frameEnd(at: number, pduSize: number): number {
  return pduSize === 0 ? at : at + pduSize + OVERHEAD;
}

function isWhole(input: Uint8Array, at: number, end: number): boolean {
  return end > at && end <= input.length && crc16(input, at, end) === 0;
}

function damageOf(input: Uint8Array, at: number, end: number): Failure {
  return { kind: crc16(input, at, end - 2) === wordAt(input, end - 2) ? 'swapped-crc' : 'crc' };
}

/** Finds frames by computed length and CRC, since USB adapters hide the silences between them. */
export class RtuFraming implements Framing {
  readonly id = 0;
  readonly midFrame = false;
  readonly outOfStep = false;
  damage: Failure | null = null;

  private exchange: Awaited | null = null;
  private input = NO_BYTES;
  /** The input holds the start of the awaited reply. */
  private hasBegun = false;
  /** Null until an exchange has shown it. */
  private adapterEchoes: boolean | null = null;

  constructor(private readonly sink: FrameSink) {}

  get bufferedBytes(): number {
    return this.input.length;
  }

  encode(request: Request): Uint8Array {
    this.skip(this.input.length);
    const frame = rtuFrame(request.unitId, request.pdu);
    this.exchange = { request, frame, echoed: false, strayBytes: 0, wrongUnit: null };
    this.damage = null;
    return frame;
  }

  mayPassAsWrite(request: Request, before: Request[]): boolean {
    const frames = [...before, request].map(({ unitId, pdu }) => rtuFrame(unitId, pdu));
    return holdsMbapWrite(frames.reduce(joinBytes));
  }

  push(chunk: Uint8Array): void {
    this.input = joinBytes(this.input, chunk);
    while (this.takeFrame(false));
    this.skip(this.input.length - MAX_BUFFERED);
  }

  expire(): void {
    while (this.takeFrame(true));
    const { exchange, input } = this;
    if (!exchange) return;
    if (this.damage) this.sink.rejected(this.take(0, input.length), this.damage);
    else if (this.hasBegun) this.sink.rejected(input, { kind: 'cut-off' });
    else if (exchange.wrongUnit) this.sink.rejected(NO_BYTES, exchange.wrongUnit);
    else if (input.length >= HEAD_SIZE) this.sink.rejected(input, { kind: 'garbled' });
    else if (exchange.echoed && replyEqualsRequest(exchange) && this.adapterEchoes === null) {
      // No second copy came, so the one that did is taken as the reply.
      this.sink.reply(exchange.frame, 0, exchange.request.pdu);
    }
    this.exchange = null;
  }

  reset(): void {
    this.exchange = null;
    this.input = NO_BYTES;
  }

  restartIds(): void {}

  /** Takes the first whole frame. Unless `final`, it never looks inside one that is still arriving. */
  private takeFrame(final: boolean): boolean {
    const { input, exchange } = this;
    this.damage = null;
    this.hasBegun = false;
    for (let at = 0; at < input.length; at++) {
      if (exchange && this.mayEcho(exchange)) {
        const matched = matchLength(input, at, exchange.frame);
        if (matched === exchange.frame.length) return this.takeEcho(exchange, at);
        // The start of some requests is a valid reply, which is safe only if no echo can come.
        if (!final && at + matched === input.length && this.adapterEchoes !== false) return false;
      }
      if (input.length - at < HEAD_SIZE) return false;
      const replyEnd = frameEnd(at, announcedPduSize(input, at + 1));
      if (isWhole(input, at, replyEnd)) return this.deliver(this.take(at, replyEnd));
      const awaited = exchange !== null && isAnswer(judgeHead(exchange.request, input, at, false));
      const isArriving = replyEnd > input.length;
      if (isArriving && !final && (awaited || this.sink.isOverdue(input, at))) return false;
      const requestEnd = frameEnd(at, requestPduSize(input, at + 1));
      if (isWhole(input, at, requestEnd)) return this.overhear(this.take(at, requestEnd));
      if (!awaited) continue;
      if (isArriving) this.hasBegun = true;
      else this.damage ??= damageOf(input, at, replyEnd);
    }
    return false;
  }

  private mayEcho(exchange: Awaited): boolean {
    return !exchange.echoed && !(replyEqualsRequest(exchange) && this.adapterEchoes === false);
  }

  private takeEcho(exchange: Awaited, at: number): true {
    const frame = this.take(at, at + exchange.frame.length);
    if (this.adapterEchoes === false) {
      // Another master has asked the same, unless the adapter has changed, which the next exchange shows.
      this.adapterEchoes = null;
      return this.overhear(frame);
    }
    exchange.echoed = true;
    if (!replyEqualsRequest(exchange)) this.adapterEchoes = true;
    this.sink.note('echo', frame);
    return true;
  }

  /** The reply to another master's request could pass for ours. */
  private overhear(frame: Uint8Array): true {
    this.sink.overheard({ unitId: frame[0], pdu: frame.subarray(1, -2) });
    if (frame[0] === this.exchange?.request.unitId) {
      this.exchange = null;
      this.sink.rejected(frame, { kind: 'other-master' });
    } else {
      this.sink.note('skipped', frame);
    }
    return true;
  }

  private deliver(frame: Uint8Array): true {
    const { exchange, sink } = this;
    const verdict = exchange && judgeHead(exchange.request, frame, 0, false);
    if (!exchange || (!isAnswer(verdict) && sink.isOverdue(frame, 0))) {
      sink.late(frame, 0, null);
    } else if (!verdict) {
      if (sink.reply(frame, 0, frame.subarray(1, -2))) this.conclude(exchange);
    } else if (verdict.kind === 'exception') {
      if (sink.exception(frame, 0, verdict.code)) this.conclude(exchange);
    } else if (verdict.kind === 'unit') {
      exchange.wrongUnit = verdict;
      sink.late(frame, 0, null);
    } else {
      sink.rejected(frame, verdict);
      this.conclude(exchange);
    }
    return true;
  }

  private conclude(exchange: Awaited): void {
    // As many stray bytes as the request has could be its echo, damaged.
    if (exchange.echoed || exchange.strayBytes < exchange.frame.length) this.adapterEchoes = exchange.echoed;
    this.exchange = null;
  }

  private take(from: number, to: number): Uint8Array {
    const frame = this.input.slice(from, to);
    this.skip(from);
    this.input = this.input.subarray(frame.length);
    return frame;
  }

  private skip(count: number): void {
    if (count <= 0) return;
    if (this.exchange) this.exchange.strayBytes += count;
    this.sink.note('skipped', this.input.slice(0, count));
    this.input = this.input.subarray(count);
  }
}
