import type { BackgroundService } from '../../services/background/backgroundService';
import { serialQueue } from '../../services/serialQueue';
import type { Connection } from '../../types/model';
import type { Catalog } from '../connections/catalog';
import type { JobContext } from '../context';
import { noticeOf, polledConnections } from './notice';
import { Notification } from './notification';

const REFUSED = 'Android refused polling in the background: keep the app in front';
const KILLED = 'Android ended polling in the background: check the app’s battery settings';

/** Runs the background service for as long as anything is polled. */
export class ServiceKeeper {
  private pollCount = 0;
  private isRunning = false;
  private hasToldOfRefusal = false;
  private readonly inTurn = serialQueue();
  private readonly notification: Notification;
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly context: JobContext,
    private readonly catalog: Catalog,
    private readonly service: BackgroundService,
  ) {
    this.notification = new Notification(context, service);
    this.subscriptions = [
      context.store.subscribe(() => {
        this.followPolls();
        this.notification.askIfNeeded();
      }),
      // A service that was refused or killed is tried again at each return.
      context.services.lifecycle.onChange(() => {
        this.settle();
        this.notification.askIfNeeded();
      }),
      service.onEnded((byUser) => this.onEnded(byUser)),
    ];
  }

  /** Call once the polls have stopped, which ends the service. */
  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private get polled(): Connection[] {
    return polledConnections(this.context.store.getState());
  }

  private followPolls(): void {
    const pollCount = this.polled.length;
    if (pollCount === this.pollCount) return;
    this.pollCount = pollCount;
    if (pollCount === 0) this.hasToldOfRefusal = false;
    this.settle();
  }

  private settle(): void {
    void this.inTurn(async () => {
      const isWanted = this.pollCount > 0;
      if (isWanted === this.isRunning) return;
      if (!isWanted) await this.stop();
      else if (!this.context.conditions.isInBackground) await this.start();
    });
  }

  private async start(): Promise<void> {
    const { store, services } = this.context;
    if (await this.service.start(noticeOf(store.getState()))) return this.setRunning(true);
    if (this.hasToldOfRefusal || this.pollCount === 0) return;
    this.hasToldOfRefusal = true;
    services.notify('error', REFUSED);
  }

  private stop(): Promise<void> {
    this.setRunning(false);
    return this.service.stop();
  }

  private onEnded(byUser: boolean): void {
    if (byUser) for (const { id } of this.polled) this.catalog.session(id).stop();
    else this.context.services.notify('error', KILLED);
    this.setRunning(false);
  }

  private setRunning(isRunning: boolean): void {
    this.isRunning = isRunning;
    this.context.conditions.allowBackgroundPolls(isRunning);
    if (isRunning) this.notification.open();
    else this.notification.close();
  }
}
