import type { Cells } from '../../modbus/pdu/pdu';
import { accept, type Parsed, reject } from '../input/parsed';
import { parseNumber } from '../input/typedNumber';
import { toPlain } from '../input/typedText';
import { toNumber } from '../numbers/ratio';
import {
  decodePattern,
  decodeValue,
  type DisplayMode,
  encodePattern,
  patternText,
  rawValueText,
} from '../registers/displayModes';
import type { Row } from '../registers/rows';
import { isWholeRow, type WholeRow } from './codec';
import { codecOf, textLengthOf, type Typing } from './kinds';
import { isPattern, parsePattern, parseRawInteger } from './rawValue';

/** The raw value with which a device says that it has no reading. */
export interface Sentinel {
  /** As it is saved. */
  text: string;
  matches(row: WholeRow, cells: Cells, offset: number): boolean;
}

const EMPTY_TEXT: Sentinel = {
  text: 'empty',
  matches: (row, cells, offset) => row.codec.read(row, cells, offset, 0).text === '',
};

const ANY_NAN: Sentinel = {
  text: 'NaN',
  matches: ({ mode }, cells, offset) => Number.isNaN(decodeValue(mode, cells, offset)),
};

/** For text, the one word fills every register. */
function patternSentinel(text: string, mode: DisplayMode, pattern: bigint): Sentinel {
  const words = encodePattern(mode, pattern);
  return {
    text,
    matches({ width }, cells, offset) {
      for (let i = 0; i < width; i++) if (cells[offset + i] !== words[i % words.length]) return false;
      return true;
    },
  };
}

function parseFloatSentinel(typed: string, mode: DisplayMode): Parsed<Sentinel> {
  if (/^nan$/i.test(typed)) return accept(ANY_NAN);
  let value = typed.startsWith('-') ? -Infinity : Infinity;
  if (!/^[+-]?inf(inity)?$/i.test(typed)) {
    const number = parseNumber(typed);
    if (!number.ok) return number;
    value = mode.words === 2 ? Math.fround(toNumber(number.value)) : toNumber(number.value);
    if (!Number.isFinite(value) || (value === 0 && number.value.top !== 0n))
      return reject(`${typed} is out of range for ${mode.label}`);
  }
  return accept({
    text: rawValueText(mode, value),
    matches: (_, cells, offset) => decodeValue(mode, cells, offset) === value,
  });
}

export function parseSentinel(text: string, typing: Typing): Parsed<Sentinel> {
  const typed = toPlain(text).trim();
  const { mode } = codecOf(typing);
  const isText = textLengthOf(typing.showAs) !== null;
  if (isText && /^(empty|""|(0x)?0+)$/i.test(typed)) return accept(EMPTY_TEXT);
  if (isPattern(typed)) {
    const pattern = parsePattern(typed.replace(/[ _]/g, ''), mode);
    return pattern.ok
      ? accept(patternSentinel(patternText(mode, pattern.value), mode, pattern.value))
      : pattern;
  }
  if (isText) return reject('For text, use “empty” or a word such as 0xFFFF');
  if (!mode.range) return parseFloatSentinel(typed, mode);
  const raw = parseRawInteger(typed, mode);
  return raw.ok ? accept(patternSentinel(String(raw.value), mode, raw.value)) : raw;
}

/** Turns what was typed into the form that is saved. Undefined for nothing. */
export function parseNotAvailable(text: string, typing: Typing): Parsed<string | undefined> {
  if (text.trim() === '') return accept(undefined);
  const sentinel = parseSentinel(text, typing);
  return sentinel.ok ? accept(sentinel.value.text) : sentinel;
}

const LARGEST_FLOAT32 = 2 ** 128 - 2 ** 104;

/**
 * The setting to offer if these words look like "no reading": a type's minimum, maximum or all ones, NaN, or
 * empty text. Never for 0, the minimum of an unsigned type, which is far more often a reading.
 */
export function suggestNotAvailable(row: Row, cells: Cells): string | null {
  if (!isWholeRow(row) || row.notAvailable) return null;
  const { mode, offset } = row;
  const pattern = decodePattern(mode, cells, offset);
  const allOnes = patternSentinel(patternText(mode, -1n), mode, -1n);
  const known = [EMPTY_TEXT, ANY_NAN, allOnes].find((sentinel) => sentinel.matches(row, cells, offset));
  if (known) return known.text;
  if (row.codec.read(row, cells, offset, 0).is === 'text') return null;
  const raw = decodeValue(mode, cells, offset);
  const isExtreme = mode.range
    ? pattern !== 0n && mode.range.includes(BigInt(raw))
    : Math.abs(Number(raw)) >= (mode.words === 2 ? LARGEST_FLOAT32 : Number.MAX_VALUE);
  return isExtreme ? patternText(mode, pattern) : null;
}
