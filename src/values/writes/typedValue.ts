import { namedValues } from '../codecs/names';
import { inverseOf } from '../formula/formula';
import { accept, type Parsed, reject } from '../input/parsed';
import { ambiguityOf, parseNumber, parseWhole } from '../input/typedNumber';
import { toPlain } from '../input/typedText';
import { compare, type Ratio, round, toNumber } from '../numbers/ratio';
import { type DisplayMode, encodeValue } from '../registers/displayModes';
import { NO_NAMES, type Row } from '../registers/rows';
import { rawRow, shownRatio, shownText } from '../registers/shownValue';

export interface EncodedValue {
  words: number[];
  /** The type cannot hold what was typed, so the nearest value that it can is taken. */
  rounded: boolean;
}

/** True if the row has a formula that a write cannot undo, or a scale that the device may change meanwhile. */
export function takesRawValue(row: Row): boolean {
  return row.scaleRegister !== null || (row.formula !== null && inverseOf(row.formula) === null);
}

/** By a field's prefix, a number that names the other base. Up to four digits, `0b10` is a hex word. */
const OTHER_BASE = { '0b': /^0x[\da-f]+$/, '0x': /^0b[01]{3,}$/ };

function parseDigits(prefix: '0x' | '0b', text: string): Parsed<bigint> {
  const typed = toPlain(text).replace(/[ _]/g, '').toLowerCase();
  if (OTHER_BASE[prefix].test(typed)) return parseWhole(typed);
  const digits = typed.startsWith(prefix) ? typed.slice(2) : typed;
  if (prefix === '0x' ? /^[\da-f]+$/.test(digits) : /^[01]+$/.test(digits))
    return parseWhole(prefix + digits);
  return reject(prefix === '0x' ? 'Enter hex digits, 0–9 and A–F' : 'Enter binary digits, 0 and 1');
}

function encodeInteger(row: Row, mode: DisplayMode, raw: bigint): Parsed<number[]> {
  const [min, max] = mode.range ?? [raw, raw];
  if (raw >= min && raw <= max) return accept(encodeValue(mode, raw));
  const ends = [min, max].map((end) => shownText(row, Uint16Array.from(encodeValue(mode, end)), 0));
  if (Number(ends[0]) > Number(ends[1])) ends.reverse();
  return reject(`Out of range: ${mode.label} holds ${ends[0]} to ${ends[1]}`);
}

function encodeFloat(mode: DisplayMode, raw: Ratio): Parsed<number[]> {
  const value = mode.words === 2 ? Math.fround(toNumber(raw)) : toNumber(raw);
  if (!Number.isFinite(value)) return reject(`Out of range: too large for a ${mode.label}`);
  if (value === 0 && raw.top !== 0n) return reject(`Out of range: too close to 0 for a ${mode.label}`);
  return accept(encodeValue(mode, value));
}

function parseNumeral(row: Row, mode: DisplayMode, text: string): Parsed<EncodedValue> {
  const inverse = row.formula && inverseOf(row.formula);

  if (mode.range && !inverse) {
    const raw = mode.radix ? parseDigits(mode.radix.prefix, text) : parseWhole(text);
    const words = raw.ok ? encodeInteger(row, mode, raw.value) : raw;
    return words.ok ? accept({ words: words.value, rounded: false }) : words;
  }
  const typed = parseNumber(text);
  if (!typed.ok) return typed;
  const encode = (shown: Ratio): Parsed<number[]> => {
    const raw = inverse ? inverse(shown) : shown;
    return mode.range ? encodeInteger(row, mode, round(raw)) : encodeFloat(mode, raw);
  };
  const words = encode(typed.value);
  const reallySet = words.ok && shownRatio(row, Uint16Array.from(words.value));
  const rounded = !reallySet || compare(reallySet, typed.value) !== 0;
  // "1.500" is in doubt where 1500 would fit, unless the register takes all three decimals and needs them.
  const doubt = ambiguityOf(text);
  if (doubt && (rounded || doubt.endsInZero) && encode(doubt.asThousands).ok) return reject(doubt.error);
  return words.ok ? accept({ words: words.value, rounded }) : words;
}

/** Turns what the user typed or picked for a row into the words to send. */
export function parseValue(row: Row, text: string): Parsed<EncodedValue> {
  if (!row.mode) return reject('This register lacks its partners');
  const named = namedValues(row).find(({ label }) => label === text.trim());
  if (named) return accept({ words: named.words, rounded: false });
  const typedAs = takesRawValue(row) ? rawRow(row) : row;
  return parseNumeral({ ...typedAs, offset: 0, names: NO_NAMES }, row.mode, text);
}
