import type { Timing } from '../../types/model';
import type { FrameSink, Framing, Request } from '../framing/framing';
import { MBAP_UNIT_AT, MbapFraming } from '../framing/mbap';
import { type LineSettings, RtuFraming } from '../framing/rtu';
import { type Failure, TIMEOUT } from '../messages/failure';
import { isWrite } from '../pdu/pdu';
import { Alarm, type Clock } from './clock';
import { Connector } from './connector';
import type { ByteLink, Dial, LinkFault } from './link';
import { OverdueReplies } from './overdueReplies';
import { SocketHistory } from './socketHistory';
import type { ModbusTransport, Response, TransportListener } from './transport';

/** Opening a USB adapter can take longer than the shortest reply timeout. */
const SERIAL_OPEN_MS = 5000;
/** How long the line must stay quiet before a damaged reply is taken as the only one. */
const DAMAGED_REPLY_QUIET_MS = 60;
/** A timer this late means that the thread was busy, and the reply may be queued behind it. */
const STALL_MS = 40;

export interface LinkTransportOptions {
  dial: Dial;
  clock: Clock;
  listener: TransportListener;
  /** RTU framing if given, MBAP if not. */
  line?: LineSettings;
  /** Read at each request, so that edits apply while polling. */
  pacing?: () => Pick<Timing, 'settleMs' | 'gapMs'>;
  /** For scans, which show no values: connect once, and wait for no late reply. */
  probing?: boolean;
}

interface Pending extends Request {
  timeoutMs: number;
  askedAt: number;
  sent: boolean;
  expiresAt: number;
  heard: boolean;
  extended: boolean;
  onSent?(): void;
  resolve(response: Response): void;
}

const NO_PACING = { settleMs: 0, gapMs: 0 };

/** Modbus over a byte link. Every request ends in `end`, once. */
export class LinkTransport implements ModbusTransport {
  private readonly clock: Clock;
  private readonly listener: TransportListener;
  private readonly framing: Framing;
  private readonly connector: Connector;
  private readonly overdue: OverdueReplies;
  private readonly history = new SocketHistory();
  private readonly alarm: Alarm;
  private pending: Pending | null = null;
  private lastEndAt = -Infinity;
  private lastByteAt = -Infinity;
  private wasOpen = false;

  constructor(private readonly options: LinkTransportOptions) {
    this.clock = options.clock;
    this.listener = options.listener;
    this.overdue = new OverdueReplies(!options.line);
    this.alarm = new Alarm(this.clock, (lateMs) => this.onAlarm(lateMs));
    const sink: FrameSink = {
      reply: (frame, pdu) => this.onFrame(frame, { ok: true, pdu }),
      failure: (frame, failure) => this.onFrame(frame, { ok: false, failure, sent: true }),
      late: (frame, at) => this.onLateFrame(frame, at),
      noise: (kind, bytes) => this.listener.frame(kind, bytes),
      isOverdue: (bytes, at) => this.overdue.expects(bytes, at),
    };
    this.framing = options.line ? new RtuFraming(sink, options.line) : new MbapFraming(sink);
    this.connector = new Connector(options.dial, this.clock, {
      ready: () => this.onReady(),
      data: (bytes) => this.onData(bytes),
      failed: (fault) => this.onConnectFailed(fault),
      closed: (fault) => this.onClosed(fault),
    });
  }

  request(unitId: number, pdu: Uint8Array, timeoutMs: number, onSent?: () => void): Promise<Response> {
    if (this.pending) throw new Error('A transport carries one request at a time');
    return new Promise((resolve) => {
      const askedAt = this.clock.now();
      this.pending = {
        unitId,
        pdu,
        timeoutMs,
        askedAt,
        resolve,
        onSent,
        sent: false,
        expiresAt: 0,
        heard: false,
        extended: false,
      };
      this.advance(askedAt);
    });
  }

  withdraw(reason: string): void {
    if (!this.pending?.sent) this.fail({ kind: 'cancelled', reason });
  }

  close(reason: string): void {
    const inFlight = this.pending?.sent ? this.pending : null;
    if (inFlight) this.expectLateReply(inFlight);
    this.dropLink(inFlight !== null && isWrite(inFlight.pdu[0]));
    this.fail({ kind: 'cancelled', reason });
    this.wasOpen = false;
    this.alarm.cancel();
  }

  /** Moves a waiting request on: through its waits, then a connect, then onto the wire. */
  private advance(now: number): void {
    const { pending, framing } = this;
    if (!pending || pending.sent) return;
    const { settleMs, gapMs } = this.options.pacing?.() ?? NO_PACING;
    const patienceEndsAt = pending.askedAt + pending.timeoutMs;
    const sendAt = Math.max(
      this.lastEndAt + gapMs,
      this.history.reusableFrom,
      Math.min(framing.midFrame ? Infinity : this.lastByteAt + framing.silenceMs, patienceEndsAt),
      this.overdue.isEmpty ? 0 : this.overdue.safeFrom(pending, now),
    );
    if (sendAt > now) return this.alarm.set(sendAt);

    if (framing.midFrame) this.dropLink(false);
    const link = this.connector.readyLink;
    if (link) return this.send(pending, link, now);
    this.connector.open({
      timeoutMs: framing.overSocket ? pending.timeoutMs : SERIAL_OPEN_MS,
      settleMs,
      retry: !this.options.probing,
    });
  }

  private send(pending: Pending, link: ByteLink, now: number): void {
    const frame = this.framing.encode(pending);
    link.write(frame);
    pending.sent = true;
    pending.expiresAt = now + pending.timeoutMs + this.framing.wireMs(pending.pdu);
    this.history.sent();
    this.listener.frame('sent', frame);
    this.alarm.set(pending.expiresAt);
    pending.onSent?.();
  }

  private onReady(): void {
    this.listener.opened(this.wasOpen);
    this.wasOpen = true;
    this.advance(this.clock.now());
  }

  private onData(bytes: Uint8Array): void {
    const now = (this.lastByteAt = this.clock.now());
    if (this.pending?.sent) this.pending.heard = true;
    this.framing.push(bytes);
    if (this.framing.outOfStep || this.history.isSpent) this.dropLink(false);
    const { pending } = this;
    if (!pending?.sent) return this.advance(now);
    const quietAt = this.framing.sawDamagedReply ? now + DAMAGED_REPLY_QUIET_MS : Infinity;
    this.alarm.set(Math.min(quietAt, pending.expiresAt));
  }

  private onFrame(frame: Uint8Array, response: Response): void {
    const { pending, framing } = this;
    if (!pending) return;
    const kind = response.ok ? 'reply' : response.failure.kind;
    if (frame.length > 0)
      this.listener.frame(kind === 'reply' || kind === 'exception' ? 'reply' : 'rejected', frame);
    if (framing.overSocket) {
      this.history.replied(this.lastByteAt);
    } else if (kind === 'garbled' || kind === 'unit') {
      this.expectLateReply(pending);
    }
    if (!this.overdue.isEmpty) {
      const unitAt = framing.overSocket ? MBAP_UNIT_AT : 0;
      this.overdue.passOn(pending, frame, unitAt, pending.expiresAt + pending.timeoutMs);
    }
    this.end(response, this.lastByteAt);
  }

  private onLateFrame(frame: Uint8Array, unitAt: number): void {
    this.overdue.arrived(frame, unitAt);
    this.history.repliedLate();
    this.listener.frame('late', frame);
  }

  private onAlarm(lateMs: number): void {
    const { pending } = this;
    if (!pending?.sent) return this.advance(this.clock.now());
    if (lateMs > STALL_MS && !pending.extended) {
      pending.extended = true;
      return this.alarm.set(this.clock.now() + 1);
    }
    this.framing.expire();
    if (this.pending !== pending) return;
    this.expectLateReply(pending);
    if (this.framing.overSocket) {
      this.history.timedOut();
      // After an ordinary close the system would keep trying to deliver the write, for minutes.
      const abort = isWrite(pending.pdu[0]);
      if (abort || this.history.isSpent) this.dropLink(abort);
    }
    this.fail(TIMEOUT);
  }

  private onConnectFailed(fault: LinkFault): void {
    this.dropLink(false);
    this.fail(fault);
  }

  private onClosed(fault: LinkFault): void {
    const now = this.clock.now();
    const inFlight = this.pending?.sent ? this.pending : null;
    const stale = inFlight !== null && !inFlight.heard && this.history.isReused;
    this.history.closedByDevice(now, stale);
    this.dropLink(false);
    if (fault.kind === 'adapter') {
      this.fail(fault);
      this.listener.lost(fault);
    } else if (inFlight) {
      this.fail({ kind: 'closed', stale });
    } else {
      this.advance(now);
    }
  }

  private expectLateReply(request: Pending): void {
    if (this.options.probing) return;
    this.overdue.add(request, Math.max(request.expiresAt, this.clock.now()) + request.timeoutMs);
  }

  private dropLink(abort: boolean): void {
    this.connector.close(abort);
    this.framing.reset();
    this.history.nextSocket();
  }

  private fail(failure: Failure): void {
    if (this.pending) this.end({ ok: false, failure, sent: this.pending.sent }, this.clock.now());
  }

  private end(response: Response, now: number): void {
    const { pending } = this;
    this.pending = null;
    this.alarm.silence();
    if (pending?.sent) this.lastEndAt = now;
    pending?.resolve(response);
  }
}
