import type { CycleTiming } from '../../modbus/client/pollLoop';
import type { Counters } from '../../modbus/client/traffic';
import type { Figures } from '../../modbus/client/trafficTally';
import { NO_VALUE } from '../registers/shownValue';
import type { Fact } from '../writes/describeWrite';

const milliseconds = (ms: number): string => ms.toFixed(ms < 100 ? 1 : 0);
const fact = (label: string, value: number | string): Fact => ({ label, text: String(value), mono: true });

export function countsText({ tx, rx, err }: Figures): string {
  return `TX ${tx} · RX ${rx} · ERR ${err}`;
}

function roundTripText({ rx, minRoundTripMs, totalRoundTripMs, maxRoundTripMs }: Figures): string {
  if (rx === 0) return NO_VALUE;
  return `${[minRoundTripMs, totalRoundTripMs / rx, maxRoundTripMs].map(milliseconds).join(' / ')} ms`;
}

/** The counts, and the round trips if anything was answered. */
export function figureTexts(figures: Figures): string[] {
  return figures.rx > 0 ? [countsText(figures), roundTripText(figures)] : [countsText(figures)];
}

export const ROUND_TRIP_LEGEND = 'Round trips as min / mean / max';

export function connectionFacts(counters: Counters, cycle: CycleTiming | null, intervalMs: number): Fact[] {
  const overrun = cycle && cycle.busyMs > intervalMs ? ', overrun' : '';
  return [
    ...Object.entries(counters.errByCause).map(([cause, count]) => fact(cause, count)),
    fact('Late frames', counters.lateFrames),
    fact('Skipped bytes', counters.skippedBytes),
    fact('Reconnects', counters.reconnects),
    fact('Last round trip', counters.rx > 0 ? `${milliseconds(counters.lastRoundTripMs)} ms` : NO_VALUE),
    fact('Min / mean / max', roundTripText(counters)),
    fact('Cycle time', cycle ? `${milliseconds(cycle.busyMs)} of ${intervalMs} ms${overrun}` : NO_VALUE),
    fact('Real interval', cycle?.periodMs ? `${milliseconds(cycle.periodMs)} ms` : NO_VALUE),
  ];
}
