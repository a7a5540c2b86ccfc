import type { FrameSink, Request } from '../../framing/framing';
import { type Failure, GATEWAY_NO_PATH, INTERIM_EXCEPTIONS } from '../../messages/failure';
import { matchLength } from '../../pdu/bytes';
import { EXCEPTION_FLAG, isIdentityCode, isWrite } from '../../pdu/pdu';
import type { Exchange, LinkUser } from '../exchange';
import { cancelled, type FrameKind, type Response } from '../transport';
import type { Entry, Unanswered } from './unanswered';

const MAX_REFUSED_READS = 1000;
const WRONG_ECHO: Response = { ok: false, failure: { kind: 'echo' }, sent: true };

/** Ends a read whose reply may be an earlier request's. It counts as neither RX nor ERR. */
export const DOUBTFUL: Response = cancelled('Doubtful reply', true);

function isInterim(frame: Uint8Array, at: number): boolean {
  return frame[at + 1] >= EXCEPTION_FLAG && INTERIM_EXCEPTIONS.includes(frame[at + 2]);
}

/** Its reply is not shown as any register's value. */
function takesAnyFit({ isCheck, user, pdu }: Exchange): boolean {
  return isCheck === true || user.isProbing || isIdentityCode(pdu[0]);
}

function mayBeAnothersIdentity({ unitId, pdu }: Exchange, { request }: Entry, unitByte: number): boolean {
  return isIdentityCode(pdu[0]) && request.unitId !== unitId && unitByte !== unitId;
}

/** Decides whose reply each frame is, and keeps the record of unanswered requests to match. */
export class ReplySorter implements FrameSink {
  /** The time of the bytes being parsed. */
  now = 0;
  /** Rises with each frame that is meant for this client, in time or not. */
  frameCount = 0;
  /** How the current exchange ends, once a frame has said so. */
  outcome: Response | null = null;
  /** If that frame fits an earlier request too, how late it would be as that one's reply. */
  doubtMs: number | null = null;
  /** The last reply to an earlier request that came during the current exchange. */
  olderReply: { afterMs: number; ownId: boolean } | null = null;

  private exchange: Exchange | null = null;
  private lastUser: LinkUser | null = null;
  private sentAt = 0;
  private isAnswered = false;
  /** An exception that fits an earlier request too. It is the current one's if nothing follows. */
  private held: { frame: Uint8Array; failure: Failure; earlier: Entry } | null = null;
  private readonly refusedReads = new Set<string>();

  constructor(
    private readonly record: Unanswered,
    private readonly onLate: (request: Request) => void,
  ) {}

  begin(exchange: Exchange, now: number): void {
    this.exchange = exchange;
    this.lastUser = exchange.user;
    this.sentAt = now;
    this.isAnswered = false;
    this.doubtMs = this.olderReply = null;
  }

  /** Time is up, and no frame has ended the exchange. */
  expire(): void {
    const { exchange, held } = this;
    this.held = null;
    if (exchange && held) this.refuse(exchange, held.frame, held.failure);
  }

  /** The one place where a request of ours is recorded as unanswered. */
  finish(response: Response, id: number): void {
    const { exchange, sentAt } = this;
    this.exchange = this.outcome = null;
    if (!exchange || this.isAnswered) return;
    this.releaseHeld();
    const { unitId, pdu, isCheck } = exchange;
    const kind = response.ok ? null : response.failure.kind;
    const refused = kind === 'exception' && this.doubtMs !== null;
    const user = kind === null || kind === 'cancelled' || refused ? null : exchange.user;
    this.record.add({ request: { unitId, pdu, isCheck }, id, sentAt, user, refused });
  }

  reply(frame: Uint8Array, at: number, pdu: Uint8Array): boolean {
    const exchange = this.exchange as Exchange;
    const writing = isWrite(pdu[0]);
    const earlier = this.settleEarlier(exchange, frame, at);
    if (earlier && (writing || mayBeAnothersIdentity(exchange, earlier, frame[at])))
      return this.noteLate(frame, earlier);
    if (writing && matchLength(exchange.pdu, 0, pdu) < pdu.length)
      return this.end('reply', frame, WRONG_ECHO);
    if (!earlier) this.settleAll(exchange, frame[at]);
    else if (!takesAnyFit(exchange)) return this.end('late', frame, DOUBTFUL);
    return this.end('reply', frame, { ok: true, pdu });
  }

  exception(frame: Uint8Array, at: number, code: number): boolean {
    const exchange = this.exchange as Exchange;
    const failure: Failure = { kind: 'exception', code };
    if (isInterim(frame, at)) {
      this.isAnswered = code === GATEWAY_NO_PATH && !this.record.find(frame, at, false);
      return this.end('reply', frame, { ok: false, failure, sent: true });
    }
    const earlier = this.settleEarlier(exchange, frame, at);
    if (!earlier) {
      this.settleAll(exchange, frame[at]);
    } else if (isWrite(exchange.pdu[0])) {
      return this.noteLate(frame, earlier);
    } else if (!earlier.refused && !this.expectsRefusal(exchange)) {
      this.held = { frame, failure, earlier };
      return false;
    }
    return this.refuse(exchange, frame, failure);
  }

  rejected(frame: Uint8Array, failure: Failure): void {
    this.end('rejected', frame, { ok: false, failure, sent: true });
  }

  late(frame: Uint8Array, at: number, ownId: number | null): boolean {
    this.frameCount++;
    // Under the id of an answered request, it is a second copy of that reply.
    const earlier =
      ownId === null || this.record.hasId(ownId) ? this.record.find(frame, at, true) : undefined;
    if (!earlier || isInterim(frame, at)) {
      this.note('late', frame);
      return earlier !== undefined;
    }
    this.record.settle(earlier);
    this.olderReply = { afterMs: this.now - this.sentAt, ownId: ownId !== null };
    this.noteLate(frame, earlier);
    return true;
  }

  overheard(request: Request): void {
    this.record.add({ request, id: 0, sentAt: this.now, user: null, refused: false });
  }

  note(kind: FrameKind, bytes: Uint8Array): void {
    this.lastUser?.listener.frame(kind, bytes, this.now);
  }

  isOverdue(bytes: Uint8Array, at: number): boolean {
    return this.record.find(bytes, at, true) !== undefined;
  }

  /** Returns the earlier request that the frame may answer in place of `exchange`. */
  private settleEarlier(exchange: Exchange, frame: Uint8Array, at: number): Entry | undefined {
    const { record } = this;
    if (this.held) this.releaseHeld();
    this.doubtMs = null;
    const earlier = record.size === 0 ? undefined : record.find(frame, at, false);
    if (!earlier) return undefined;
    // What bears the mark of the unit just asked says nothing about a unit that may be another device.
    const isUnlikely =
      record.signsAs(exchange.unitId, frame[at]) && !record.signsAs(earlier.request.unitId, frame[at]);
    if (!isUnlikely) record.settle(earlier);
    else if (exchange.isCheck) return undefined;
    this.doubtMs = this.now - earlier.sentAt;
    return earlier;
  }

  private settleAll({ unitId }: Exchange, unitByte: number): void {
    this.isAnswered = true;
    this.record.settleAll(unitId, unitByte);
  }

  private expectsRefusal(exchange: Exchange): boolean {
    return takesAnyFit(exchange) || this.refusedReads.has(keyOf(exchange));
  }

  private refuse(exchange: Exchange, frame: Uint8Array, failure: Failure): true {
    if (this.refusedReads.size === MAX_REFUSED_READS) this.refusedReads.clear();
    this.refusedReads.add(keyOf(exchange));
    return this.end('reply', frame, { ok: false, failure, sent: true });
  }

  private releaseHeld(): void {
    if (this.held) this.noteLate(this.held.frame, this.held.earlier);
    this.held = null;
  }

  private noteLate(frame: Uint8Array, { request, user }: Entry): false {
    (user ?? this.lastUser)?.listener.frame('late', frame, this.now);
    user?.listener.answeredLate?.(request);
    this.onLate(request);
    return false;
  }

  private end(kind: FrameKind, frame: Uint8Array, outcome: Response): true {
    if (this.held) this.releaseHeld();
    this.frameCount++;
    this.outcome = outcome;
    if (frame.length > 0) this.note(kind, frame);
    return true;
  }
}

function keyOf({ unitId, pdu }: Request): string {
  return `${unitId},${pdu.join()}`;
}
