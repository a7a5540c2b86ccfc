import { MAX_NAMES, MAX_TEXT_LENGTH } from '../../constants/limits';
import { accept, type Parsed, reject } from '../input/parsed';
import { parseWhole } from '../input/typedNumber';
import { parseLabel, toPlain } from '../input/typedText';
import { codecOf, type Typing } from './kinds';
import { isPattern, parseRawInteger } from './rawValue';

/** By value or by bit, in rising order. */
export type Names = ReadonlyMap<bigint, string>;

type Entry = [number: string, name: string];

const NUMBER = String.raw`(?:bit ?)?([+-]?(?:0x[\da-f]+|0b[01]+|\d+))`;
const LINE = new RegExp(
  String.raw`^${NUMBER}(?: ?([=:]|-(?= ?[^\d ])|-(?= \d+(?:$|[^\d =:])))| (?![-~.]))(.*)$`,
  'i',
);
const EXAMPLE = 'as in 0=Stop;1=Run';

const nextEntry = (sign: string): RegExp => new RegExp(`[ ,|/]${NUMBER} ?(?:${sign})`, 'i');
/** A line goes on as it began, so that `1=Ratio 1:10` is one name. */
const NEXT_ENTRY: Record<string, RegExp> = {
  '=': nextEntry('='),
  ':': nextEntry('[=:]'),
  '-': nextEntry('=|-(?!\\d)'),
  ' ': new RegExp(`[,|] ?${NUMBER} `, 'i'),
};
/** In a name, the rest of an entry that was not understood, as of `1-5=Spare`. */
const STRAY_ENTRY = /(?:\d|0x[\da-f]+) ?=/i;

function splitLine(line: string): Entry[] | null {
  const [, first, sign = ' ', rest] = LINE.exec(line) ?? [];
  if (!first) return null;
  const parts = [first, ...rest.split(NEXT_ENTRY[sign])];
  const entries: Entry[] = [];
  for (let i = 0; i < parts.length; i += 2) {
    const name = parts[i + 1].trim().replace(/ ?[,|/]$/, '');
    // `0 Stop 1 Run` may be one name or two.
    if (STRAY_ENTRY.test(name) || /[,|/]$/.test(name) || (sign === ' ' && / \d+ /.test(name))) return null;
    entries.push([parts[i], name]);
  }
  // So may `2: From 12:00`.
  return sign === ':' && rest.startsWith(' ') && /\d:\d/.test(rest) ? null : entries;
}

function splitEntries(text: string): Parsed<Entry[]> {
  const entries: Entry[] = [];
  for (const typed of text.split(/[;；\r\n]/)) {
    const line = toPlain(typed).replace(/ +/g, ' ').trim();
    const found = line === '' ? [] : splitLine(line);
    if (!found) return reject(`Give “${line.slice(0, 40)}” as a number and a name, ${EXAMPLE}`);
    if (entries.length + found.length > MAX_NAMES) return reject(`At most ${MAX_NAMES} names`);
    entries.push(...found);
  }
  return accept(entries);
}

function parseKey(typed: string, typing: Typing): Parsed<bigint> {
  const { mode } = codecOf(typing);
  if (typing.showAs !== 'bits') return parseRawInteger(typed, mode);
  const bit = parseWhole(typed);
  const last = 16 * mode.words - 1;
  if (!bit.ok || (bit.value >= 0 && bit.value <= last)) return bit;
  return reject(`Bit ${typed} is out of range: use 0 to ${last}`);
}

function isMask([number]: Entry): boolean {
  return isPattern(number) && /^10*$/.test(BigInt(number).toString(2));
}

/** Turns a typed list into the form that is saved, `3=Starting;4=MPPT`. Undefined for no names. */
export function parseNames(text: string, typing: Typing): Parsed<string | undefined> {
  const entries = splitEntries(text);
  if (!entries.ok) return entries;
  if (entries.value.length === 0) return accept(undefined);
  if (typing.showAs === 'bits' && entries.value.every(isMask))
    return reject('Give each bit’s number, not its mask: 0x0008 is bit 3');
  const saved = new Map<bigint, string>();
  for (const [number, name] of entries.value) {
    const key = parseKey(number, typing);
    if (!key.ok) return key;
    if (saved.has(key.value)) return reject(`${number} is named twice`);
    if (name === '') return reject(`${number} needs a name, ${EXAMPLE}`);
    if (!parseLabel(name).ok) return reject(`The name of ${number} is over ${MAX_TEXT_LENGTH} characters`);
    const spelling = /^0x/i.test(number) ? `0x${number.slice(2).toUpperCase()}` : key.value;
    saved.set(key.value, `${spelling}=${name}`);
  }
  return accept([...saved.values()].join(';'));
}

/** Of a saved list. Numbers that the mode no longer holds are left out. */
export function readNames(saved: string, typing: Typing): Names {
  const names = saved.split(';').flatMap((entry): [bigint, string][] => {
    const signAt = entry.indexOf('=');
    const key = parseKey(entry.slice(0, signAt), typing);
    return key.ok ? [[key.value, entry.slice(signAt + 1)]] : [];
  });
  return new Map(names.sort(([a], [b]) => (a < b ? -1 : 1)));
}
