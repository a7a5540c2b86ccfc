import { NOT_AVAILABLE, type Value } from '../codecs/codec';
import { type Decimal, type Extremes, extremesOf } from '../numbers/decimal';
import { remembering } from '../remembering';
import type { Row } from './rows';
import type { Sample } from './sample';
import { NO_VALUE, showBriefly, showValue, valueOf } from './shownValue';

/** What one row's words come to in one sample. */
interface Point extends Decimal {
  value: Value;
}

export interface Series {
  /** One for each sample, and null where a chart has a gap. */
  values: (Point | null)[];
  extremes: Extremes<Point> | null;
}

interface Memo {
  points: WeakMap<Sample, Point>;
  series: WeakMap<readonly Sample[], Series>;
}

/** A few screens' worth, so that scrolling through a long table does not fill the memory. */
const MAX_MEMOS = 100;
const memoFor = remembering(MAX_MEMOS, (): Memo => ({ points: new WeakMap(), series: new WeakMap() }));

/** All that a value takes from its row. A new alias, unit or rounding makes a new row, but no new points. */
function derivationKey({ block, address, offset, mode, formula, scaleRegister, notAvailable }: Row): string {
  const settings = block.registers[address];
  return `${offset} ${mode?.id} ${settings?.showAs} ${scaleRegister} ${notAvailable?.text} ${formula && settings?.formula};${settings?.names}`;
}

function memoOf(row: Row): Memo {
  return memoFor(derivationKey(row));
}

function recall({ points }: Memo, row: Row, sample: Sample): Point {
  const known = points.get(sample);
  if (known) return known;
  const value = valueOf(row, sample.cells, sample.peers);
  const point = { value, text: value.text, nearest: Number(value.text) };
  // A scale register that is not saved yet is not waited for, and may still come in this cycle.
  if (row.scaleRegister === null || value !== NOT_AVAILABLE) points.set(sample, point);
  return point;
}

/** As the table has it, with its unit or name. */
export function showSample(row: Row, sample: Sample): string {
  return showValue(row, recall(memoOf(row), row, sample).value);
}

/** Only the samples that are new since the last call are worked out. */
export function seriesOf(row: Row, samples: readonly Sample[]): Series {
  const memo = memoOf(row);
  let series = memo.series.get(samples);
  if (!series) {
    const values = samples.map((sample) => {
      const point = recall(memo, row, sample);
      return point.value.is === 'number' ? point : null;
    });
    memo.series.set(samples, (series = { values, extremes: extremesOf(values) }));
  }
  return series;
}

export function showExtreme(row: Row, samples: readonly Sample[], end: keyof Extremes): string {
  const { extremes } = seriesOf(row, samples);
  return extremes ? showBriefly(row, extremes[end].value) : NO_VALUE;
}
