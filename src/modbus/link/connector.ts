import { Alarm, type Clock } from './clock';
import { type ByteLink, type LinkFault, socketFault } from './link';
import type { Route } from './route';

export const RETRY_MS = 200;

export interface ConnectorEvents {
  /** The link has opened. Returns how long the device needs to settle. */
  opened(): number;
  ready(): void;
  data(bytes: Uint8Array): void;
  /** Connecting has been given up. */
  failed(fault: LinkFault): void;
  /** A link that was ready has closed. */
  closed(fault: LinkFault): void;
}

export interface ConnectPlan {
  timeoutMs: number;
  retry: boolean;
}

/** Gets a link ready: dials until the timeout has passed, then lets the device settle. It never throws. */
export class Connector {
  private state: 'closed' | 'dialling' | 'resting' | 'settling' | 'ready' = 'closed';
  private link: ByteLink | null = null;
  private plan: ConnectPlan = { timeoutMs: 0, retry: false };
  private giveUpAt = 0;
  private lastFault: LinkFault | null = null;
  private readonly alarm: Alarm;

  constructor(
    private readonly route: Route,
    private readonly clock: Clock,
    private readonly events: ConnectorEvents,
  ) {
    this.alarm = new Alarm(clock, () => this.onAlarm());
  }

  get isReady(): boolean {
    return this.state === 'ready';
  }

  /** Returns the fault, if the link threw. */
  write(bytes: Uint8Array): LinkFault | null {
    try {
      this.link?.write(bytes);
      return null;
    } catch (error) {
      return this.faultOf(error);
    }
  }

  open(plan: ConnectPlan): void {
    if (this.state !== 'closed') return;
    this.plan = plan;
    this.giveUpAt = this.clock.now() + plan.timeoutMs;
    this.lastFault = null;
    this.attempt();
  }

  close(abort: boolean): void {
    try {
      this.link?.close(abort);
    } catch {
      // A link that cannot even close is of no more use either way.
    }
    this.link = null;
    this.state = 'closed';
    this.alarm.cancel();
  }

  private attempt(): void {
    this.state = 'dialling';
    this.alarm.set(this.giveUpAt);
    try {
      this.link = this.route.dial(
        { opened: () => this.onOpened(), data: this.events.data, closed: (fault) => this.onClosed(fault) },
        this.plan.timeoutMs,
      );
    } catch (error) {
      this.onClosed(this.faultOf(error));
    }
  }

  private faultOf(error: unknown): LinkFault {
    const detail = String(error);
    return this.route.line ? { kind: 'adapter', problem: 'failed', detail } : socketFault(detail);
  }

  private onOpened(): void {
    const settleMs = this.events.opened();
    if (settleMs === 0) return this.becomeReady();
    this.state = 'settling';
    this.alarm.set(this.clock.now() + settleMs);
  }

  private becomeReady(): void {
    this.state = 'ready';
    this.alarm.cancel();
    this.events.ready();
  }

  private onClosed(fault: LinkFault): void {
    this.link = null;
    this.lastFault = fault;
    if (this.state === 'ready') {
      this.state = 'closed';
      this.events.closed(fault);
    } else if (this.plan.retry && fault.kind === 'unreachable') {
      this.state = 'resting';
      this.alarm.set(Math.min(this.clock.now() + RETRY_MS, this.giveUpAt));
    } else {
      this.giveUp();
    }
  }

  private onAlarm(): void {
    if (this.state === 'settling') this.becomeReady();
    else if (this.clock.now() < this.giveUpAt) this.attempt();
    else this.giveUp();
  }

  private giveUp(): void {
    this.close(false);
    this.events.failed(this.lastFault ?? { kind: 'unreachable', problem: 'silent' });
  }
}
