import { hex } from '../../modbus/pdu/bytes';
import type { Cells } from '../../modbus/pdu/pdu';
import type { ModeId } from '../../types/model';

export type RawNumber = number | bigint;

interface ValueType {
  label: string;
  words: 1 | 2 | 4;
  /** Null for floats. */
  range: [min: bigint, max: bigint] | null;
  /** Hex and binary show the word itself, and take no formula. */
  radix?: { prefix: '0x' | '0b'; format(word: number): string };
  get(view: DataView): RawNumber;
  set(view: DataView, value: RawNumber): void;
}

export interface DisplayMode extends ValueType {
  id: ModeId;
  /** For each byte on the wire, its place in the value, the most significant first. */
  places: number[];
}

export function hexWord(word: number): string {
  return `0x${hex(word, 4)}`;
}

const signed = (bits: bigint): [bigint, bigint] => [-(2n ** (bits - 1n)), 2n ** (bits - 1n) - 1n];

const UINT16: ValueType = {
  label: '16-bit unsigned',
  words: 1,
  range: [0n, 0xffffn],
  get: (view) => view.getUint16(0),
  set: (view, value) => view.setUint16(0, Number(value)),
};

const TYPES: Record<string, ValueType> = {
  int16: { ...UINT16, label: '16-bit signed', range: signed(16n), get: (view) => view.getInt16(0) },
  uint16: UINT16,
  hex16: { ...UINT16, label: '16-bit hex', radix: { prefix: '0x', format: hexWord } },
  bin16: {
    ...UINT16,
    label: '16-bit binary',
    radix: { prefix: '0b', format: (word) => `0b${word.toString(2).padStart(16, '0')}` },
  },
  int32: {
    label: '32-bit signed',
    words: 2,
    range: signed(32n),
    get: (view) => view.getInt32(0),
    set: (view, value) => view.setInt32(0, Number(value)),
  },
  uint32: {
    label: '32-bit unsigned',
    words: 2,
    range: [0n, 0xffffffffn],
    get: (view) => view.getUint32(0),
    set: (view, value) => view.setUint32(0, Number(value)),
  },
  float32: {
    label: '32-bit float',
    words: 2,
    range: null,
    get: (view) => view.getFloat32(0),
    set: (view, value) => view.setFloat32(0, Number(value)),
  },
  int64: {
    label: '64-bit signed',
    words: 4,
    range: signed(64n),
    get: (view) => view.getBigInt64(0),
    set: (view, value) => view.setBigInt64(0, BigInt(value)),
  },
  float64: {
    label: '64-bit double',
    words: 4,
    range: null,
    get: (view) => view.getFloat64(0),
    set: (view, value) => view.setFloat64(0, Number(value)),
  },
};

const ORDERS = {
  1: ['ab'],
  2: ['abcd', 'cdab', 'badc', 'dcba'],
  4: ['abcdefgh', 'ghefcdab', 'badcfehg', 'hgfedcba'],
};

export const MODE_LIST: DisplayMode[] = Object.entries(TYPES).flatMap(([name, type]) =>
  ORDERS[type.words].map((order) => ({
    ...type,
    id: (type.words === 1 ? name : `${name}-${order}`) as ModeId,
    label: type.words === 1 ? type.label : `${type.label} ${order.toUpperCase()}`,
    places: Array.from(order, (letter) => 'abcdefgh'.indexOf(letter)),
  })),
);

export const MODES = Object.fromEntries(MODE_LIST.map((mode) => [mode.id, mode])) as Record<
  ModeId,
  DisplayMode
>;
export const DEFAULT_MODE: ModeId = 'uint16';

/** By the id of the signed mode with the same byte order. These are not among the modes to choose from. */
export const UNSIGNED_64: Partial<Record<ModeId, DisplayMode>> = Object.fromEntries(
  MODE_LIST.filter(({ range, words }) => range && words === 4).map((mode): [ModeId, DisplayMode] => [
    mode.id,
    {
      ...mode,
      label: mode.label.replace('signed', 'unsigned'),
      range: [0n, 2n ** 64n - 1n],
      get: (view) => view.getBigUint64(0),
    },
  ]),
);

const scratch = new Uint8Array(8);
const scratchView = new DataView(scratch.buffer);

function loadScratch({ places, words }: DisplayMode, cells: Cells, offset: number): void {
  for (let i = 0; i < words; i++) {
    scratch[places[2 * i]] = cells[offset + i] >> 8;
    scratch[places[2 * i + 1]] = cells[offset + i];
  }
}

function scratchWords({ places, words }: DisplayMode): number[] {
  return Array.from({ length: words }, (_, i) => (scratch[places[2 * i]] << 8) | scratch[places[2 * i + 1]]);
}

export function decodeValue(mode: DisplayMode, cells: Cells, offset: number): RawNumber {
  loadScratch(mode, cells, offset);
  return mode.get(scratchView);
}

/** The value must lie in the mode's range. */
export function encodeValue(mode: DisplayMode, value: RawNumber): number[] {
  mode.set(scratchView, value);
  return scratchWords(mode);
}

const spareBits = ({ words }: DisplayMode): bigint => BigInt(64 - 16 * words);

/** A value's bits, the most significant first whatever their order on the wire. */
export function decodePattern(mode: DisplayMode, cells: Cells, offset: number): bigint {
  loadScratch(mode, cells, offset);
  return scratchView.getBigUint64(0) >> spareBits(mode);
}

export function encodePattern(mode: DisplayMode, pattern: bigint): number[] {
  scratchView.setBigUint64(0, pattern << spareBits(mode));
  return scratchWords(mode);
}

export function patternText({ words }: DisplayMode, pattern: bigint): string {
  const digits = BigInt.asUintN(16 * words, pattern).toString(16);
  return `0x${digits.toUpperCase().padStart(4 * words, '0')}`;
}

const SMALLEST_NORMAL_FLOAT32 = 2 ** -126;

/** The shortest decimal that reads back as the same 32-bit float. */
function shortestFloat32(value: number): number {
  // A normal float keeps any six digits, so fewer need no try.
  for (let digits = Math.abs(value) < SMALLEST_NORMAL_FLOAT32 ? 1 : 6; digits < 9; digits++) {
    const candidate = Number(value.toPrecision(digits));
    if (Math.fround(candidate) === value) return candidate;
  }
  // Floats lie twice as far apart above a power of two, so eight digits that round up may still read back.
  const above = Math.log2(Math.abs(value)) % 1 === 0 && Number((value * (1 + 2 ** -26)).toPrecision(8));
  return above && Math.fround(above) === value ? above : Number(value.toPrecision(9));
}

export function rawValueText(mode: DisplayMode, value: RawNumber): string {
  if (mode.radix) return mode.radix.format(Number(value));
  if (Object.is(value, -0)) return '-0';
  return String(mode.range === null && mode.words === 2 ? shortestFloat32(Number(value)) : value);
}
