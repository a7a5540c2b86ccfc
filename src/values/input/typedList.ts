import type { Bounds } from '../../constants/limits';
import { accept, type Parsed, reject } from './parsed';
import { parseInteger } from './typedNumber';
import { toPlain } from './typedText';

function splitList(text: string): string[] {
  return toPlain(text)
    .replace(/ +/g, ' ')
    .replace(/ ?- ?/g, '-')
    .split(/[,; ]+/)
    .filter((item) => item !== '');
}

/** Distinct integers in the order typed. With `ranges`, `1-10` stands for all ten. */
export function parseIntegerList(text: string, bounds: Bounds, ranges: boolean): Parsed<number[]> {
  const values = new Set<number>();
  for (const item of new Set(splitList(text))) {
    const [, first = item, last = item] = (ranges && /^([^-]+)-([^-]+)$/.exec(item)) || [];
    const from = parseInteger(first, bounds);
    const to = parseInteger(last, bounds);
    if (!from.ok) return reject(`${item}: ${from.error}`);
    if (!to.ok) return reject(`${item}: ${to.error}`);
    if (from.value > to.value) return reject(`${item}: Put the lower number first`);
    for (let value = from.value; value <= to.value; value++) values.add(value);
  }
  return values.size > 0 ? accept([...values]) : reject('Enter at least one number');
}

const BIT_WORDS = new Map(Object.entries({ 0: 0, 1: 1, off: 0, on: 1, false: 0, true: 1 }));

export function parseBitList(text: string): Parsed<number[]> {
  // Closing a gap would move every later value to another coil.
  const gap = /(^|[,;]) *[,;]/.exec(toPlain(text));
  if (gap)
    return reject(
      `Value ${splitList(text.slice(0, gap.index)).length + 1} is missing: give each coil a 0 or 1`,
    );
  const bits: number[] = [];
  for (const item of splitList(text)) {
    const bit = BIT_WORDS.get(item.toLowerCase());
    if (bit === undefined) return reject(`“${item}” is not 0 or 1. Separate several coils like this: 1,0,1`);
    bits.push(bit);
  }
  return bits.length > 0 ? accept(bits) : reject('Enter 0 or 1');
}
