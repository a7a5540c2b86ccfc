import { MAX_FRAMES } from '../../constants/limits';
import type { Clock } from '../link/clock';
import type { FrameKind } from '../link/transport';

export interface CapturedFrame {
  serial: number;
  at: number;
  kind: FrameKind;
  bytes: Uint8Array;
}

/** A flood of noise is counted in full but kept only in part. */
const MAX_CAPTURED_BYTES = 260;
const WALL_READ_EVERY_MS = 1000;

/** The latest frames. They are kept in columns, so that a frame that nobody looks at costs no object. */
export class FrameRing {
  private readonly times = new Float64Array(MAX_FRAMES);
  private readonly kinds: FrameKind[] = [];
  private readonly contents: Uint8Array[] = [];
  private count = 0;
  private wallOffset = 0;
  private wallDueAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  add(kind: FrameKind, bytes: Uint8Array, now: number): void {
    if (now >= this.wallDueAt) {
      this.wallOffset = this.clock.wall() - now;
      this.wallDueAt = now + WALL_READ_EVERY_MS;
    }
    const slot = this.count++ % MAX_FRAMES;
    this.times[slot] = now + this.wallOffset;
    this.kinds[slot] = kind;
    this.contents[slot] = bytes.length > MAX_CAPTURED_BYTES ? bytes.slice(0, MAX_CAPTURED_BYTES) : bytes;
  }

  /** For after a break, as the monotonic clock stands still while a phone sleeps. */
  rereadWallClock(): void {
    this.wallDueAt = -Infinity;
  }

  /** Oldest first. */
  list(): CapturedFrame[] {
    const frames: CapturedFrame[] = [];
    for (let serial = this.count - this.kinds.length; serial < this.count; serial++) {
      const slot = serial % MAX_FRAMES;
      frames.push({ serial, at: this.times[slot], kind: this.kinds[slot], bytes: this.contents[slot] });
    }
    return frames;
  }
}
