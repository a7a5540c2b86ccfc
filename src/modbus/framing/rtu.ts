import type { RtuTarget } from '../../types/model';
import type { Failure } from '../messages/failure';
import { joinBytes, matchLength, NO_BYTES } from '../pdu/bytes';
import { announcedPduSize, expectedPduSize } from '../pdu/pdu';
import { crc16 } from './crc';
import { type FrameSink, type Framing, isAnswer, judgeHead, type Request } from './framing';

export type LineSettings = Pick<RtuTarget, 'baud' | 'dataBits' | 'parity' | 'stopBits'>;

/** The unit byte and the CRC. */
const OVERHEAD = 3;
/** Unit, function code and byte count. */
const HEAD_SIZE = 3;
/** An echo and a reply, each of the largest size. */
const MAX_BUFFERED = 512;
const FIXED_SILENCE = { aboveBaud: 19200, ms: 1.75 };

export function rtuFrame(unitId: number, pdu: Uint8Array): Uint8Array {
  const frame = new Uint8Array(pdu.length + OVERHEAD);
  frame[0] = unitId;
  frame.set(pdu, 1);
  const crc = crc16(frame, 0, frame.length - 2);
  frame[frame.length - 2] = crc;
  frame[frame.length - 1] = crc >> 8;
  return frame;
}

interface Exchange {
  request: Request;
  frame: Uint8Array;
  /** The request has come back once. */
  echoed: boolean;
  strayBytes: number;
  /** Set when another slave's frame came. It is reported only if the right one never does. */
  wrongUnit: Failure | null;
}

/** FC05 and FC06 are answered with the request itself, just as an echo is. */
function replyEqualsRequest({ request }: Exchange): boolean {
  return request.pdu[0] === 5 || request.pdu[0] === 6;
}

/** Finds frames by computed length and CRC, since USB adapters hide the silences between them. */
export class RtuFraming implements Framing {
  readonly overSocket = false;
  readonly midFrame = false;
  readonly outOfStep = false;
  readonly silenceMs: number;
  sawDamagedReply = false;

  private readonly characterMs: number;
  private exchange: Exchange | null = null;
  private input = NO_BYTES;
  /** Null until an exchange has shown it. */
  private adapterEchoes: boolean | null = null;

  constructor(
    private readonly sink: FrameSink,
    line: LineSettings,
  ) {
    const bits = 1 + line.dataBits + (line.parity === 'N' ? 0 : 1) + line.stopBits;
    // The standard reckons with 11 bits a character, so a shorter one earns no shorter silence.
    this.characterMs = (Math.max(bits, 11) * 1000) / line.baud;
    this.silenceMs = line.baud > FIXED_SILENCE.aboveBaud ? FIXED_SILENCE.ms : 3.5 * this.characterMs;
  }

  get bufferedBytes(): number {
    return this.input.length;
  }

  wireMs(pdu: Uint8Array): number {
    return (pdu.length + expectedPduSize(pdu) + 2 * OVERHEAD) * this.characterMs;
  }

  encode(request: Request): Uint8Array {
    this.skip(this.input.length);
    const frame = rtuFrame(request.unitId, request.pdu);
    this.exchange = { request, frame, echoed: false, strayBytes: 0, wrongUnit: null };
    this.sawDamagedReply = false;
    return frame;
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
    this.exchange = null;
    if (this.sawDamagedReply) this.sink.failure(this.take(0, input.length), { kind: 'crc' });
    else if (exchange.wrongUnit) this.sink.failure(NO_BYTES, exchange.wrongUnit);
    else if (input.length >= HEAD_SIZE) this.sink.failure(input, { kind: 'garbled' });
    else if (exchange.echoed && replyEqualsRequest(exchange) && this.adapterEchoes === null) {
      // No second copy came, so the one that did is taken as the reply.
      this.sink.reply(exchange.frame, exchange.request.pdu);
    }
  }

  reset(): void {
    this.exchange = null;
    this.input = NO_BYTES;
  }

  /** Takes the first whole frame. Unless `final`, it never looks inside one that is still arriving. */
  private takeFrame(final: boolean): boolean {
    const { input, exchange } = this;
    this.sawDamagedReply = false;
    for (let at = 0; at < input.length; at++) {
      if (exchange && this.mayEcho(exchange)) {
        const matched = matchLength(input, at, exchange.frame);
        if (matched === exchange.frame.length) return this.takeEcho(exchange, at);
        // The start of some requests is a valid reply, which is safe only if no echo can come.
        if (!final && at + matched === input.length && this.adapterEchoes !== false) return false;
      }
      if (input.length - at < HEAD_SIZE) return false;
      const pduSize = announcedPduSize(input[at + 1], input[at + 2]);
      if (pduSize === 0) continue;
      const end = at + pduSize + OVERHEAD;
      const awaited = exchange !== null && isAnswer(judgeHead(exchange.request, input, at, false));
      if (end > input.length) {
        if (final || !(awaited || this.sink.isOverdue(input, at))) continue;
        return false;
      }
      if (crc16(input, at, end) === 0) return this.deliver(this.take(at, end));
      this.sawDamagedReply ||= awaited;
    }
    return false;
  }

  private mayEcho(exchange: Exchange): boolean {
    return !exchange.echoed && !(replyEqualsRequest(exchange) && this.adapterEchoes === false);
  }

  private takeEcho(exchange: Exchange, at: number): true {
    exchange.echoed = true;
    if (!replyEqualsRequest(exchange)) this.adapterEchoes = true;
    this.sink.noise('echo', this.take(at, at + exchange.frame.length));
    return true;
  }

  private deliver(frame: Uint8Array): true {
    const { exchange } = this;
    const verdict = exchange && judgeHead(exchange.request, frame, 0, false);
    const overdue = !isAnswer(verdict) && this.sink.isOverdue(frame, 0);
    if (!exchange || overdue || verdict?.kind === 'unit') {
      if (exchange && !overdue) exchange.wrongUnit = verdict;
      this.sink.late(frame, 0);
      return true;
    }
    // As many stray bytes as the request has could be its echo, damaged.
    if (exchange.echoed || exchange.strayBytes < exchange.frame.length) this.adapterEchoes = exchange.echoed;
    this.exchange = null;
    if (verdict) this.sink.failure(frame, verdict);
    else this.sink.reply(frame, frame.subarray(1, -2));
    return true;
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
    this.sink.noise('skipped', this.input.slice(0, count));
    this.input = this.input.subarray(count);
  }
}
