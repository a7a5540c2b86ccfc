import type { Timing } from '../../types/model';
import type { Framing, Request } from '../framing/framing';
import { type AdapterFailure, type Failure, TIMEOUT } from '../messages/failure';
import { isWrite } from '../pdu/pdu';
import { expectedPduSize } from '../pdu/sizes';
import { Alarm, type Clock } from './clock';
import { Connector } from './connector';
import type { Exchange } from './exchange';
import type { ReplySorter } from './inStep/replySorter';
import type { LinkFault } from './link';
import { type FramingName, FRAMINGS, type Route } from './route';
import { characterMs, silenceMs } from './serialLine';
import { type Lag, SocketHistory } from './socketHistory';
import type { Response } from './transport';

/** Opening a USB adapter can take longer than the shortest reply timeout. */
const SERIAL_OPEN_MS = 5000;
/** How long the line must stay quiet before a damaged reply is taken as the only one. */
const DAMAGED_REPLY_QUIET_MS = 60;
/** A timer this late means that the thread was busy, and the reply may be queued behind it. */
const STALL_MS = 40;
/** A close explains these. Any other fault of a reply says more than the close that follows it. */
const UNFINISHED: Failure['kind'][] = ['cut-off', 'garbled'];

/** The device took the socket and closed it without a word. */
export const DROPPED: Failure = { kind: 'unreachable', problem: 'dropped' };

export type Pacing = Pick<Timing, 'settleMs' | 'gapMs'>;

export interface CarrierOptions {
  route: Route;
  clock: Clock;
  sorter: ReplySorter;
  /** Read at each request, so that edits apply while polling. */
  pacing(): Pacing;
  ended(exchange: Exchange, response: Response): void;
  adapterLost(failure: AdapterFailure): void;
}

/** Takes one exchange at a time through its waits, a connect and the wire. Each ends in `end`, once. */
export class Carrier {
  exchange: Exchange | null = null;
  /** The exchange is on the wire. */
  isAwaiting = false;
  /** When the latest exchange was handed over. */
  askedAt = 0;

  private readonly clock: Clock;
  private readonly sorter: ReplySorter;
  /** Each keeps what it has learnt, while connections with different framings take turns. */
  private readonly framings: Partial<Record<FramingName, Framing>> = {};
  private framing: Framing;
  private readonly connector: Connector;
  /** A socket can hold undelivered data or die unnoticed. Null for an adapter, which cannot. */
  private readonly socket: SocketHistory | null;
  private readonly characterMs: number;
  private readonly silenceMs: number;
  private readonly alarm: Alarm;
  private expiresAt = 0;
  private lastEndAt = -Infinity;
  private lastByteAt = -Infinity;
  private heard = false;
  private extended = false;
  private followsCheck = false;
  private wasOpen = false;

  constructor(private readonly options: CarrierOptions) {
    const { line, framing } = options.route;
    this.clock = options.clock;
    this.sorter = options.sorter;
    this.framing = this.framingNamed(framing);
    this.socket = line ? null : new SocketHistory();
    this.characterMs = line ? characterMs(line) : 0;
    this.silenceMs = line ? silenceMs(line) : 0;
    this.alarm = new Alarm(this.clock, (lateMs) => this.onAlarm(lateMs));
    this.connector = new Connector(options.route, this.clock, {
      opened: () => options.pacing().settleMs,
      ready: () => this.onReady(),
      data: (bytes) => this.onData(bytes),
      failed: (fault) => this.onConnectFailed(fault),
      closed: (fault) => this.onClosed(fault),
    });
  }

  carry(exchange: Exchange): void {
    this.exchange = exchange;
    this.askedAt = this.clock.now();
    this.advance(this.askedAt);
  }

  /** Forgets the exchange, unless it is on the wire. */
  takeBack(): void {
    if (this.isAwaiting) return;
    this.exchange = null;
    this.alarm.silence();
  }

  /** Between exchanges: the next one gets a new socket. */
  renewSocket(): void {
    if (this.socket) this.dropLink(false);
  }

  /** Between exchanges. A socket never carries two framings, whose bytes could join into a write. */
  reframe(name: FramingName): void {
    this.close('Another framing');
    this.framing = this.framingNamed(name);
    if (this.socket) this.socket.isFramingProven = false;
  }

  /** The device may expect the other framing, and would then take this request for a write. */
  needsProof(request: Request): boolean {
    return this.socket?.isFramingProven === false && this.framing.mayPassAsWrite(request, []);
  }

  retest(): void {
    this.socket?.retest();
  }

  close(reason: string): void {
    this.dropLink(this.isWriting);
    this.wasOpen = false;
    this.alarm.cancel();
    this.fail({ kind: 'cancelled', reason });
  }

  private get isWriting(): boolean {
    return this.isAwaiting && this.exchange !== null && isWrite(this.exchange.pdu[0]);
  }

  private framingNamed(name: FramingName): Framing {
    return (this.framings[name] ??= new FRAMINGS[name](this.sorter));
  }

  private advance(now: number): void {
    const { exchange, socket } = this;
    if (!exchange || this.isAwaiting) return;
    const { midFrame } = this.framing;
    const sendAt = Math.max(
      this.lastEndAt + this.options.pacing().gapMs,
      socket ? socket.usableFrom : 0,
      Math.min(midFrame ? Infinity : this.lastByteAt + this.silenceMs, this.askedAt + exchange.timeoutMs),
    );
    if (sendAt > now) return this.alarm.set(sendAt);

    // Only a read that can be sent again may find out whether the device is closing the socket.
    if (midFrame || (socket?.mayBeClosing && (this.followsCheck || isWrite(exchange.pdu[0]))))
      this.dropLink(false);
    if (socket?.unheard?.length && this.framing.mayPassAsWrite(exchange, socket.unheard))
      this.dropLink(false);
    if (this.connector.isReady) return this.send(exchange, now);
    const timeoutMs = socket ? exchange.timeoutMs : SERIAL_OPEN_MS;
    this.connector.open({ timeoutMs, retry: !exchange.user.isProbing });
  }

  private send(exchange: Exchange, now: number): void {
    const frame = this.framing.encode(exchange);
    this.sorter.begin(exchange, now);
    this.isAwaiting = exchange.sent = true;
    this.heard = this.extended = false;
    this.followsCheck = exchange.isCheck === true;
    const fault = this.connector.write(frame);

    this.expiresAt = now + exchange.timeoutMs;
    if (this.socket) {
      this.socket.sent(exchange);
    } else {
      const replySize = frame.length - exchange.pdu.length + expectedPduSize(exchange.pdu);
      this.expiresAt += (frame.length + replySize) * this.characterMs;
    }
    this.alarm.set(this.expiresAt);
    exchange.user.listener.frame(exchange.isCheck ? 'check' : 'sent', frame, now);
    exchange.onSent?.();
    // A link that threw may have passed the frame on first, so it counts as sent.
    if (fault) this.onBroken(fault, now);
  }

  private onReady(): void {
    this.exchange?.user.listener.opened(this.wasOpen);
    this.wasOpen = true;
    this.advance(this.clock.now());
  }

  private onData(bytes: Uint8Array): void {
    const { sorter, framing, socket } = this;
    const now = (sorter.now = this.lastByteAt = this.clock.now());
    const { frameCount } = sorter;
    this.heard = true;
    framing.push(bytes);
    const { outcome } = sorter;
    if (socket) {
      socket.received(bytes.length, sorter.frameCount !== frameCount);
      if (outcome) socket.replied(now, outcome.ok || outcome.failure.kind === 'exception');
      else if (socket.isFlooded) return this.onBroken({ kind: 'not-modbus', flood: true }, now);
    }
    if (framing.outOfStep || socket?.isSpent) this.dropLink(false);
    if (outcome) this.end(outcome, now);
    else if (!this.isAwaiting) this.advance(now);
    else this.alarm.set(Math.min(framing.damage ? now + DAMAGED_REPLY_QUIET_MS : Infinity, this.expiresAt));
  }

  private onAlarm(lateMs: number): void {
    const { exchange, sorter, socket } = this;
    const now = this.clock.now();
    if (!exchange || !this.isAwaiting) return this.advance(now);
    if (lateMs > STALL_MS && !this.extended) {
      this.extended = true;
      return this.alarm.set(now + 1);
    }
    this.framing.expire();
    sorter.expire();
    const response = sorter.outcome ?? { ok: false, failure: TIMEOUT, sent: true };
    // A scan expects silence, which says nothing about the socket.
    if (socket && !response.ok && !exchange.user.isProbing) {
      socket.timedOut(this.lagOf(exchange));
      if (this.isWriting || socket.isSpent) {
        // After an ordinary close the system would keep trying to deliver a write, for minutes.
        this.dropLink(this.isWriting);
        this.framing.restartIds();
      }
    }
    this.end(response, now);
  }

  /** A slow device's reply comes when it is ready; a buffered one is pushed out by the next request. */
  private lagOf({ isCheck, timeoutMs }: Exchange): Lag {
    const older = this.sorter.olderReply;
    if (!older || (older.ownId && older.afterMs >= timeoutMs / 2)) return 'no';
    return isCheck && !older.ownId ? 'yes' : 'maybe';
  }

  private onConnectFailed(fault: LinkFault): void {
    this.dropLink(false);
    this.fail(fault);
  }

  private onClosed(fault: LinkFault): void {
    const { socket, sorter } = this;
    const now = this.clock.now();
    if (!socket) return this.onBroken(fault, now);
    const gotNothing = this.isAwaiting && !this.heard;
    const stale = gotNothing && socket.isReused;
    socket.lost(now, stale);
    this.framing.expire();
    this.framing.reset();
    if (!this.isAwaiting) return socket.barrenSockets > 0 ? this.fail(DROPPED) : this.advance(now);
    const { outcome } = sorter;
    if (outcome?.ok === false && !UNFINISHED.includes(outcome.failure.kind)) this.end(outcome, now);
    else this.fail(gotNothing && !stale && socket.barrenSockets > 1 ? DROPPED : { kind: 'closed', stale });
  }

  private onBroken(failure: Failure, now: number): void {
    this.connector.close(this.isWriting);
    this.framing.reset();
    this.socket?.lost(now, false);
    this.fail(failure);
    if (failure.kind === 'adapter') this.options.adapterLost(failure);
  }

  private dropLink(abort: boolean): void {
    this.connector.close(abort);
    this.framing.reset();
    this.socket?.nextSocket();
  }

  private fail(failure: Failure): void {
    if (this.exchange) this.end({ ok: false, failure, sent: this.isAwaiting }, this.clock.now());
  }

  private end(response: Response, now: number): void {
    const exchange = this.exchange as Exchange;
    if (this.isAwaiting) {
      this.lastEndAt = now;
      this.sorter.finish(response, this.framing.id);
    }
    this.exchange = null;
    this.isAwaiting = false;
    this.alarm.silence();
    this.options.ended(exchange, response);
  }
}
