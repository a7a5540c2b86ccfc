import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { MAX_LOG_ROWS } from '../../constants/limits';
import type { Connection } from '../../types/model';
import { switchedOn } from '../connections/units';

export const EACH_CYCLE = 0;

export interface LogPace {
  everyMs: number;
  label: string;
}

export const LOG_PACES: readonly LogPace[] = [
  { everyMs: EACH_CYCLE, label: 'Each cycle' },
  { everyMs: 1000, label: '1 s' },
  { everyMs: 10_000, label: '10 s' },
  { everyMs: 60_000, label: '1 min' },
];

const DAY_MS = 86_400_000;
const MEASURED_CYCLES = 20;
/** A measured period this close to the interval is only the timers' jitter. */
const JITTER = 1.02;

export function paceText(everyMs: number): string {
  const pace = LOG_PACES.find((choice) => choice.everyMs === everyMs);
  return pace && everyMs !== EACH_CYCLE ? `Log every ${pace.label}` : 'Log every cycle';
}

/** Picks the cycles to log: for each slot of a fixed grid, the one that starts nearest to it. */
export class LogGrid {
  private slotAt: number | null = null;

  restart(): void {
    this.slotAt = null;
  }

  takes(now: number, everyMs: number, pollMs: number): boolean {
    if (this.slotAt === null || everyMs <= pollMs) {
      this.slotAt = now;
      return true;
    }
    const sinceMs = now - this.slotAt;
    if (sinceMs < everyMs - pollMs / 2) return false;
    this.slotAt += everyMs * Math.max(1, Math.floor(sinceMs / everyMs));
    return true;
  }
}

/** The mean period of the last cycles. */
export class CycleMeter {
  private starts: number[] = [];

  get periodMs(): number | null {
    const count = this.starts.length - 1;
    return count > 0 ? (this.starts[count] - this.starts[0]) / count : null;
  }

  noteStart(now: number): void {
    if (this.starts.push(now) > MEASURED_CYCLES + 1) this.starts.shift();
  }

  restart(): void {
    this.starts = [];
  }
}

export interface LogFill {
  rowCount: number;
  /** As measured. */
  cycleMs: number;
}

/** "Full at 14:32", "Full on Thu at 14:32" or "Full on 2027-03-01". */
export function fullText(connection: Connection, fill: LogFill, everyMs: number, now: number): string {
  const rowsPerCycle = switchedOn(connection, connection.blocks).reduce(
    (sum, block) => sum + block.quantity,
    0,
  );
  if (rowsPerCycle === 0) return 'Nothing is polled';
  const cycleMs = fill.cycleMs > JITTER * connection.pollMs ? fill.cycleMs : connection.pollMs;
  const leftMs = ((MAX_LOG_ROWS - fill.rowCount) / rowsPerCycle) * Math.max(everyMs, cycleMs);
  const at = now + leftMs;
  if (leftMs > 6 * DAY_MS) return `Full on ${format(at, 'yyyy-MM-dd')}`;
  return format(at, isSameDay(at, now) ? "'Full at' HH:mm" : "'Full on' EEE 'at' HH:mm");
}
