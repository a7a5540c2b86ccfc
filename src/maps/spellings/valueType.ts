import type { Order32 } from '../../types/model';
import { readOrder } from './byteOrder';
import { meaningOf, plain, type Spellings, squeezed } from './cellText';

type NumberKind = 'int' | 'uint' | 'float' | 'flags' | 'hex';

export interface ValueType {
  /** `foreign` is a known type that the app cannot show. */
  kind: NumberKind | 'bit' | 'part' | 'text' | 'foreign';
  bits: number;
  /** As with `INT`: the name gives no size, so a length beside it does. */
  isUnsized?: boolean;
  order?: Order32;
  /** The number in a text's name, which counts registers or characters. */
  size?: number;
  isSizeInRegisters?: boolean;
  /** Each register's low byte comes first. */
  isSwapped?: boolean;
}

/** By the name without its size. */
const NAMES: Spellings<ValueType> = [
  [/^(bool|boolean|bit|coil|digital|discrete)$/, { kind: 'bit', bits: 1 }],
  [
    /^(u|ui|uint|unit|intu|uinteger|uns|unsigned(int|integer)?|(int|integer)unsigned)$/,
    { kind: 'uint', bits: 16, isUnsized: true },
  ],
  [/^(enum|enumerated|enumeration|acc)$/, { kind: 'uint', bits: 16, isUnsized: true }],
  [
    /^(s|i|si|in|s?int|ints|integer|signed(int|integer)?|(int|integer)signed)$/,
    { kind: 'int', bits: 16, isUnsized: true },
  ],
  [/^(u?byte|uchar|usint|unsigned(char|byte))$/, { kind: 'uint', bits: 8 }],
  [/^(sbyte|signed(char|byte))$/, { kind: 'int', bits: 8 }],
  [/^(u?word|ushort|unsigned(short|word)(int)?|pad|count)$/, { kind: 'uint', bits: 16 }],
  [/^((signed)?short(int)?|s(igned)?word|sunssf)$/, { kind: 'int', bits: 16 }],
  [/^(u?dword|doubleword|udint|ulong|unsignedlong(int)?)$/, { kind: 'uint', bits: 32 }],
  [/^(dint|s(long|dword)|(signed)?long(int|integer)?|doubleint(eger)?)$/, { kind: 'int', bits: 32 }],
  [/^([lq]word|ulint|u(nsigned)?longlong)$/, { kind: 'uint', bits: 64 }],
  [/^(lint|longlong)$/, { kind: 'int', bits: 64 }],
  [
    /^(f|fp|flt|float(ingpoint)?|real|single(precision)?(float)?)$/,
    { kind: 'float', bits: 32, isUnsized: true },
  ],
  [/^(double(precision)?(float)?|lreal)$/, { kind: 'float', bits: 64 }],
  [/^(bit(field|map|mask|flags|s)|flags|mask|bin|binary)$/, { kind: 'flags', bits: 16, isUnsized: true }],
  [/^(raw)?hex$/, { kind: 'hex', bits: 16, isUnsized: true }],
  [
    /(^|[^a])bcd|date|time|^(mod|modulo|m)k?$|smbit|signedmagnitude|ipv?addr|eui|array|reserved/,
    { kind: 'foreign', bits: 0 },
  ],
];

/** Whole names whose digit is no count of bits. */
const ODD_NAMES = new Map([
  ['int2', 'int32'],
  ['real4', 'float32'],
  ['real8', 'float64'],
]);

/** Python's struct letters, as in `>f`. */
const STRUCT_LETTERS: Partial<Record<string, string>> = {
  b: 'int8',
  h: 'int16',
  i: 'int32',
  l: 'int32',
  q: 'int64',
  f: 'float32',
  d: 'float64',
};

const TEXT =
  /^(?:(\d+)s|(\d*)(?:ascii|string|str|text|utf8|char(?:acter)?s?)+(\d*)(?:bytes?|chars?)?(le|be)?)$/;
const ORDER_SUFFIX =
  /(?:[a-d]{4}(?:[e-h]{4})?|[e-h]{4}[a-d]{4}|[bl]e|sw|(?:big|little)endian|(?:word|byte)?swap(?:ped)?|inverse|reversed?)$/;
const SIZES = [8, 16, 32, 64];

function readText(word: string, cell: string): ValueType | null {
  const found = TEXT.exec(word);
  // `>16s` is a text to Python, but `16S` is signed.
  if (!found || (found[1] && /^\d/.test(cell))) return null;
  const size = Number(found[1] || found[2] || found[3]) || undefined;
  return {
    kind: 'text',
    bits: 0,
    size,
    isSizeInRegisters: /^string ?\[/.test(plain(cell)),
    isSwapped: found[4] === 'le',
  };
}

function withSize({ kind }: ValueType, bits: number): ValueType {
  if (kind === 'bit' && bits === 1) return { kind: 'part', bits };
  if (kind === 'bit' || kind === 'flags') {
    if (!SIZES.includes(bits)) return { kind: 'part', bits };
    return { kind: kind === 'bit' ? 'uint' : kind, bits };
  }
  return { kind: SIZES.includes(bits) && (kind !== 'float' || bits >= 32) ? kind : 'foreign', bits };
}

/** `uint16`, `16-bit unsigned`, `Float (4 bytes)`, `8bit`. */
function readNumberType(word: string): ValueType | null {
  const [, before, size, measure = '', after = ''] =
    /^(\D*)(?:(\d+)(bits?(?!ign)|bytes?(?!ign))?(\D*))?$/.exec(word) ?? [];
  const named = meaningOf(
    before === undefined ? word : before + after || measure.replace(/^bytes?$/, 'uint'),
    NAMES,
  );
  if (!named) return null;
  if (size) return withSize(named, Number(size) * (measure.startsWith('byte') ? 8 : 1));
  // On its own, a letter or two may mean anything.
  return word.length > 2 && word !== 'unit' ? named : null;
}

export function readType(cell: string): ValueType | null {
  const [, direction, letter] = /^([<>!])([a-z])$/i.exec(cell) ?? [];
  const struct = letter && STRUCT_LETTERS[letter.toLowerCase()];
  if (struct) {
    const type = readNumberType(/[BHILQ]/.test(letter) ? `u${struct}` : struct);
    return type && { ...type, order: direction === '<' ? 'dcba' : 'abcd', isSwapped: direction === '<' };
  }
  const word = squeezed(cell.replace(/_t$/i, ''))
    .replace(/^ieee(754)?$/, 'float')
    .replace(/ieee(754)?/, '');
  const text = readText(word, cell);
  if (text) return text;
  if (/[a-z]\d* ?\[\d+\]$/i.test(cell)) return { kind: 'foreign', bits: 0 };
  const type = readNumberType(ODD_NAMES.get(word) ?? word);
  const suffix = ORDER_SUFFIX.exec(word);
  if (type || !suffix) return type;
  const ordered = readNumberType(word.slice(0, suffix.index));
  return ordered && { ...ordered, order: readOrder(suffix[0]), isSwapped: /^(l|byte)/.test(suffix[0]) };
}

export function registersOf({ bits }: ValueType): number {
  return Math.ceil(bits / 16);
}
