import { Alarm } from '../../modbus/link/clock';
import type { BackgroundService } from '../../services/background/backgroundService';
import type { JobContext } from '../context';
import { noticeOf } from './notice';

const REFRESH_MS = 5000;
/** Longer than a prompt or a picker takes, after which the user is in the middle of something. */
const LONG_ABSENCE_MS = 60_000;

/** Keeps the running service's notification up to date, and asks for leave to show it once that matters. */
export class Notification {
  private readonly alarm: Alarm;
  private shown = '';
  private leftAt = Infinity;
  private hasAsked = false;

  constructor(
    private readonly context: JobContext,
    private readonly service: BackgroundService,
  ) {
    this.alarm = new Alarm(service.clock, () => this.refresh());
  }

  open(): void {
    this.shown = '';
    this.refresh();
    this.askIfNeeded();
  }

  close(): void {
    this.alarm.cancel();
  }

  /** When a log starts or after a long absence, so that no prompt stands before the first read. */
  askIfNeeded(): void {
    if (this.hasAsked) return;
    const { store, conditions } = this.context;
    const now = this.service.clock.now();
    const wasLongAway = now - this.leftAt >= LONG_ABSENCE_MS;
    this.leftAt = conditions.isInBackground ? Math.min(this.leftAt, now) : Infinity;
    // The prompt puts the app in the background, where only the service keeps a poll going.
    if (!this.isOpen || conditions.isInBackground) return;
    if (!wasLongAway && !Object.values(store.getState().polls).some((poll) => poll?.log)) return;
    this.hasAsked = true;
    // What was posted without the permission stays hidden until it is posted again.
    void this.service.askToNotify().then(() => this.isOpen && this.open());
  }

  private get isOpen(): boolean {
    return this.alarm.isSet;
  }

  private refresh(): void {
    this.alarm.set(this.service.clock.now() + REFRESH_MS);
    const notice = noticeOf(this.context.store.getState());
    const words = notice.title + notice.text;
    if (words !== this.shown) this.service.show(notice);
    this.shown = words;
  }
}
