import type { Clock } from '../../src/modbus/link/clock';

/** Bytes to send, a wait in milliseconds, or something to do. A function may return bytes to send. */
export type Step = Uint8Array | number | (() => Uint8Array | void);

const CHUNK_GAP_MS = 1;

/** Plays a device's output in order, cut into chunks. */
export class Outbox {
  private steps: Step[] = [];
  private cancelWait: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly write: (bytes: Uint8Array) => void,
    private readonly chunkSize: () => number,
  ) {}

  play(steps: Step[]): void {
    this.steps.push(...steps);
    while (!this.cancelWait && this.steps.length > 0) this.take(this.steps.shift() as Step);
  }

  clear(): void {
    this.steps = [];
    this.cancelWait?.();
    this.cancelWait = null;
  }

  private take(step: Step): void {
    if (typeof step === 'number') {
      this.cancelWait = this.clock.after(step, () => {
        this.cancelWait = null;
        this.play([]);
      });
      return;
    }
    const bytes = typeof step === 'function' ? step() : step;
    if (!bytes) return;
    const size = this.chunkSize();
    if (bytes.length > size) this.steps.unshift(CHUNK_GAP_MS, bytes.subarray(size));
    this.write(bytes.subarray(0, size));
  }
}
