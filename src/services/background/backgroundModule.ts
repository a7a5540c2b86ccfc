import { requireOptionalNativeModule } from 'expo';

export interface BackgroundEvents {
  onTimer: { id: number };
  /** The service has ended without a `stop`: by the notification's button, or by Android. */
  onEnded: { byUser: boolean };
}

/** The Android module in modules/background. A start must settle before the next start or stop. */
export interface BackgroundModule {
  /** Android refuses in two ways: this gives false, or rejects. */
  start(title: string, text: string): Promise<boolean>;
  show(title: string, text: string): Promise<void>;
  stop(): Promise<void>;
  /** `id` is a positive 32-bit integer. */
  setTimer(id: number, ms: number): void;
  clearTimer(id: number): void;
  addListener<Name extends keyof BackgroundEvents>(
    name: Name,
    listener: (event: BackgroundEvents[Name]) => void,
  ): { remove(): void };
}

/** Null on iOS, which suspends an app soon after it has left the screen. */
export const backgroundModule: BackgroundModule | null =
  requireOptionalNativeModule<BackgroundModule>('Background');
