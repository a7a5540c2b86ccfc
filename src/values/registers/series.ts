import { type Decimal, type Extremes, extremesOf } from '../numbers/decimal';
import type { Row } from './rows';
import type { Sample } from './sample';
import { NO_VALUE, shownText } from './shownValue';

/** What one row shows for one sample. */
export interface Point {
  text: string;
  /** Null where a chart has a gap. */
  value: Decimal | null;
}

export interface Series {
  /** One for each sample. */
  values: (Decimal | null)[];
  extremes: Extremes | null;
}

interface Memo {
  points: WeakMap<Sample, Point>;
  series: WeakMap<readonly Sample[], Series>;
}

/** A few screens' worth, so that scrolling through a long table does not fill the memory. */
const MAX_MEMOS = 100;
const memos = new Map<string, Memo>();

/** Charts take their numbers from the table's text, so that the two cannot disagree. */
function derive(row: Row, { cells }: Sample): Point {
  const text = cells ? shownText(row, cells) : NO_VALUE;
  return { text, value: /\d/.test(text) ? { text, nearest: Number(text) } : null };
}

/** All that `derive` takes from a row. A new alias makes a new row, but no new points. */
function derivationKey({ block, address, offset, mode, formula }: Row): string {
  return `${offset} ${mode?.id} ${formula && block.registers[address]?.formula}`;
}

function memoOf(row: Row): Memo {
  const key = derivationKey(row);
  let memo = memos.get(key);
  if (!memo) {
    const [oldest] = memos.keys();
    if (memos.size === MAX_MEMOS) memos.delete(oldest);
    memos.set(key, (memo = { points: new WeakMap(), series: new WeakMap() }));
  }
  return memo;
}

function recall({ points }: Memo, row: Row, sample: Sample): Point {
  let point = points.get(sample);
  if (!point) points.set(sample, (point = derive(row, sample)));
  return point;
}

export function pointOf(row: Row, sample: Sample): Point {
  return recall(memoOf(row), row, sample);
}

/** Only the samples that are new since the last call are worked out. */
export function seriesOf(row: Row, samples: readonly Sample[]): Series {
  const memo = memoOf(row);
  let series = memo.series.get(samples);
  if (!series) {
    const values = samples.map((sample) => recall(memo, row, sample).value);
    memo.series.set(samples, (series = { values, extremes: extremesOf(values) }));
  }
  return series;
}
