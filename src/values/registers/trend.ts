import type { Cells } from '../../modbus/pdu/pdu';
import { compare, type Ratio } from '../numbers/ratio';
import type { Row } from './rows';
import type { Sample } from './sample';
import { chartValue, shownRatio, shownText } from './shownValue';

export interface Plot {
  width: number;
  height: number;
  /** How many samples span the width. The newest stands at the right. */
  slots: number;
}

/** An SVG path of a row's latest samples, broken wherever one has no number. */
export function trendPath(row: Row, samples: readonly Sample[], { width, height, slots }: Plot): string {
  const values = samples.slice(-slots).map((sample) => chartValue(row, sample.cells));
  const numbers = values.filter(Number.isFinite);
  // Halved, so that the span of two huge doubles stays finite.
  const low = Math.min(...numbers) / 2;
  const span = Math.max(...numbers) / 2 - low;
  const step = width / (slots - 1);
  let path = '';
  let penDown = false;
  for (let i = 0; i < values.length; i++) {
    if (!Number.isFinite(values[i])) {
      penDown = false;
      continue;
    }
    const x = Math.round(width - (values.length - 1 - i) * step);
    const y = Math.round(span > 0 ? height - ((values[i] / 2 - low) / span) * height : height / 2);
    // "h0" leaves a dot for a sample between two gaps.
    path += penDown ? `L${x} ${y}` : `M${x} ${y}h0`;
    penDown = true;
  }
  return path;
}

interface Extreme {
  value: Ratio;
  cells: Cells;
}

/** The lowest and highest shown value, compared exactly. Null if no sample has a number. */
export function extremesOf(row: Row, samples: readonly Sample[]): { min: string; max: string } | null {
  let min: Extreme | null = null;
  let max: Extreme | null = null;
  for (const { cells } of samples) {
    const value = cells && shownRatio(row, cells);
    if (!cells || !value) continue;
    if (!min || compare(value, min.value) < 0) min = { value, cells };
    if (!max || compare(value, max.value) > 0) max = { value, cells };
  }
  return min && max && { min: shownText(row, min.cells), max: shownText(row, max.cells) };
}
