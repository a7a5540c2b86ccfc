import type { Clock } from '../../src/modbus/link/clock';
import type { BackgroundEvents, BackgroundModule } from '../../src/services/background/backgroundModule';
import type { Notice } from '../../src/services/background/backgroundService';
import { ModuleEvents } from './moduleEvents';

/** Android creates and destroys a service some time after it is asked to. */
const SYSTEM_MS = 20;

/** The Kotlin half of modules/background, and what Android does to it. */
export class BackgroundStandIn extends ModuleEvents<BackgroundEvents> implements BackgroundModule {
  refuses: 'to start' | 'the foreground' | null = null;
  mayNotify = true;
  holdsWakeLock = false;
  /** What the user can see. */
  notice: Notice | null = null;
  posts = 0;
  /** Starts and stops that came while a start was under way, which the module cannot take. */
  overlaps = 0;

  private state: 'stopped' | 'starting' | 'running' = 'stopped';
  private readonly timers = new Map<number, () => void>();

  constructor(
    private readonly clock: Pick<Clock, 'after'>,
    private readonly isInBackground: () => boolean,
  ) {
    super();
  }

  get timerCount(): number {
    return this.timers.size;
  }

  async start(title: string, text: string): Promise<boolean> {
    if (this.state === 'starting') this.overlaps++;
    if (this.refuses === 'to start' || this.isInBackground()) throw new Error('Not allowed to start service');
    this.state = 'starting';
    await new Promise<void>((resolve) => this.clock.after(SYSTEM_MS, resolve));
    this.holdsWakeLock = this.refuses === null;
    this.state = this.holdsWakeLock ? 'running' : 'stopped';
    await this.show(title, text);
    return this.holdsWakeLock;
  }

  async show(title: string, text: string): Promise<void> {
    if (this.state !== 'running') return;
    this.posts++;
    if (this.mayNotify) this.notice = { title, text };
  }

  async stop(): Promise<void> {
    if (this.state === 'starting') this.overlaps++;
    if (this.state === 'running') this.destroy();
  }

  setTimer(id: number, ms: number): void {
    const fire = (): void => {
      this.timers.delete(id);
      // Without the wake lock, the phone sleeps.
      if (this.holdsWakeLock || !this.isInBackground()) this.emit('onTimer', { id });
    };
    this.timers.set(id, this.clock.after(Math.trunc(ms), fire));
  }

  clearTimer(id: number): void {
    this.timers.get(id)?.();
    this.timers.delete(id);
  }

  /** Stop in the notification, or Android ending the service and leaving the process. */
  end(event: BackgroundEvents['onEnded']): void {
    if (this.state !== 'running') throw new Error('The service is not running');
    this.destroy();
    this.emit('onEnded', event);
  }

  private destroy(): void {
    this.state = 'stopped';
    this.clock.after(SYSTEM_MS, () => {
      this.holdsWakeLock = false;
      this.notice = null;
    });
  }
}
