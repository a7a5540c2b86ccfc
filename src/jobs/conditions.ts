import { Alarm } from '../modbus/link/clock';
import type { Dial } from '../modbus/link/link';
import { networkChanged } from '../reducers/network';
import type { AppStore } from '../reducers/store';
import type { Services } from '../services';
import type { LocalNetwork } from '../services/network';
import type { Target } from '../types/model';

export const OFFLINE = 'Not connected to a local network';
const IN_BACKGROUND = 'The app went to the background';
const NETWORK_CHECK_MS = 3000;

/** Until the phone says otherwise, a failing network check must not keep the user from a device. */
export const UNKNOWN_NETWORK: LocalNetwork = { available: true, address: null, interfaceFor: () => null };

/** Whether the phone can talk to devices just now, and by which route. */
export class Conditions {
  private network = UNKNOWN_NETWORK;
  private tryingAnyway = false;
  private mayPollInBackground = false;
  private checks = 0;
  private watchers = 0;
  private workers = 0;
  private readonly listeners = new Set<() => void>();
  private readonly nextCheck: Alarm;
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly services: Services,
    private readonly store: AppStore,
  ) {
    this.nextCheck = new Alarm(services.clock, () => void this.checkNetwork());
    this.subscriptions = [
      services.network.onChange(() => void this.checkNetwork()),
      services.lifecycle.onChange(() => {
        this.announce();
        if (services.lifecycle.visibility() !== 'active') return;
        void this.checkNetwork();
        // Android may have made a new window meanwhile, which knows nothing of the old one's flag.
        if (this.workers > 0) services.lifecycle.keepAwake(true);
      }),
    ];
  }

  get isInBackground(): boolean {
    return this.services.lifecycle.visibility() === 'background';
  }

  /** Why no write, scan or search may send, or null if they may. */
  obstacle(type: Target['type']): string | null {
    return this.isInBackground ? IN_BACKGROUND : this.pollObstacle(type);
  }

  /** Why no poll may send, or null if one may. */
  pollObstacle(type: Target['type']): string | null {
    if (this.isInBackground && !this.mayPollInBackground) return IN_BACKGROUND;
    return type === 'tcp' && this.isOffline ? OFFLINE : null;
  }

  allowBackgroundPolls(isAllowed: boolean): void {
    this.mayPollInBackground = isAllowed;
    this.announce();
  }

  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async untilInForeground(): Promise<void> {
    if (!this.isInBackground) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.onChange(() => {
        if (this.isInBackground) return;
        unsubscribe();
        resolve();
      });
    });
  }

  dial(target: Target): Dial {
    const { dialTcp, usb } = this.services;
    if (target.type === 'tcp') return dialTcp(target, () => this.network.interfaceFor(target.host));
    if (!usb) throw new Error('Modbus RTU works on Android only');
    return usb.dial(target);
  }

  /** For a phone that is itself the hotspot. It lasts until a network is found. */
  tryAnyway(): void {
    this.tryingAnyway = true;
    this.announce();
  }

  async checkNetwork(): Promise<void> {
    const check = ++this.checks;
    const network = await this.services.network.read().catch(() => this.network);
    if (check !== this.checks) return;
    this.network = network;
    if (network.available) this.tryingAnyway = false;
    if (this.watchers > 0) this.nextCheck.set(this.services.clock.now() + NETWORK_CHECK_MS);
    this.announce();
  }

  /** Keeps checking the network until the returned function is called. */
  watchNetwork(): () => void {
    if (++this.watchers === 1) void this.checkNetwork();
    return () => {
      if (--this.watchers === 0) this.nextCheck.cancel();
    };
  }

  /** Keeps the screen awake and the network watched for a poll or scan. */
  beginWork(): () => void {
    const unwatch = this.watchNetwork();
    if (++this.workers === 1) this.services.lifecycle.keepAwake(true);
    return () => {
      unwatch();
      if (--this.workers === 0) this.services.lifecycle.keepAwake(false);
    };
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private get isOffline(): boolean {
    return !this.network.available && !this.tryingAnyway;
  }

  private announce(): void {
    this.store.dispatch(networkChanged({ offline: this.isOffline, address: this.network.address }));
    for (const listener of [...this.listeners]) listener();
  }
}
