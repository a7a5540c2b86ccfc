import { Alarm, type Clock } from './clock';
import type { ByteLink, Dial, LinkFault } from './link';

const RETRY_MS = 200;

export interface ConnectorEvents {
  ready(): void;
  data(bytes: Uint8Array): void;
  /** Connecting has been given up. */
  failed(fault: LinkFault): void;
  /** A link that was ready has closed. */
  closed(fault: LinkFault): void;
}

export interface ConnectPlan {
  timeoutMs: number;
  settleMs: number;
  retry: boolean;
}

/** Gets a link ready: dials until the timeout has passed, then lets the device settle. */
export class Connector {
  private state: 'closed' | 'dialling' | 'resting' | 'settling' | 'ready' = 'closed';
  private link: ByteLink | null = null;
  private plan: ConnectPlan = { timeoutMs: 0, settleMs: 0, retry: false };
  private giveUpAt = 0;
  private lastFault: LinkFault | null = null;
  private readonly alarm: Alarm;

  constructor(
    private readonly dial: Dial,
    private readonly clock: Clock,
    private readonly events: ConnectorEvents,
  ) {
    this.alarm = new Alarm(clock, () => this.onAlarm());
  }

  get readyLink(): ByteLink | null {
    return this.state === 'ready' ? this.link : null;
  }

  open(plan: ConnectPlan): void {
    if (this.state !== 'closed') return;
    this.plan = plan;
    this.giveUpAt = this.clock.now() + plan.timeoutMs;
    this.lastFault = null;
    this.attempt();
  }

  close(abort: boolean): void {
    this.link?.close(abort);
    this.link = null;
    this.state = 'closed';
    this.alarm.cancel();
  }

  private attempt(): void {
    this.state = 'dialling';
    this.alarm.set(this.giveUpAt);
    this.link = this.dial(
      { opened: () => this.onOpened(), data: this.events.data, closed: (fault) => this.onClosed(fault) },
      this.plan.timeoutMs,
    );
  }

  private onOpened(): void {
    if (this.plan.settleMs === 0) return this.becomeReady();
    this.state = 'settling';
    this.alarm.set(this.clock.now() + this.plan.settleMs);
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
