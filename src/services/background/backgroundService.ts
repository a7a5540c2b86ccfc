import type { Clock } from '../../modbus/link/clock';
import type { BackgroundModule } from './backgroundModule';
import { TwinClock } from './twinClock';

export interface Notice {
  title: string;
  text: string;
}

/** Keeps the app running out of sight, under a notification. No call rejects. */
export interface BackgroundService {
  /** Its timers also fire in the background, while the service runs. */
  clock: Clock;
  /** False if Android refused. It must settle before the next start or stop. */
  start(notice: Notice): Promise<boolean>;
  show(notice: Notice): void;
  stop(): Promise<void>;
  /** For every end but `stop`. */
  onEnded(listener: (byUser: boolean) => void): () => void;
  /** Shows the system's prompt if needed. A refusal only hides the notification. */
  askToNotify(): Promise<unknown>;
}

const ignore = (): void => undefined;

export function backgroundService(
  module: BackgroundModule,
  baseClock: Clock,
  askToNotify: () => Promise<unknown>,
): BackgroundService {
  const clock = new TwinClock(baseClock, module);
  module.addListener('onEnded', () => clock.setTwins(false));
  return {
    clock,
    async start({ title, text }) {
      const isRunning = await module.start(title, text).catch(() => false);
      if (isRunning) clock.setTwins(true);
      return isRunning;
    },
    show: ({ title, text }) => void module.show(title, text).catch(ignore),
    stop() {
      clock.setTwins(false);
      return module.stop().catch(ignore);
    },
    onEnded(listener) {
      const subscription = module.addListener('onEnded', ({ byUser }) => listener(byUser));
      return () => subscription.remove();
    },
    askToNotify: () => askToNotify().catch(ignore),
  };
}
