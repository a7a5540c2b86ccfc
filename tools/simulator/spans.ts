import { isDeepStrictEqual } from 'node:util';

import { type Suggestion, suggestMode } from '../../src/maps/suggest/suggestMode';
import { type RandomSource, randomSource } from './randomSource';

/** Registers as a device might hold them, and how they are meant. */
interface Span {
  words: number[];
  startAddress: number;
  truth: Suggestion;
}

/** Volts, amperes, watts, power factor, hertz, degrees, bar, percent, milliamperes, rpm, ppm, kWh. */
const QUANTITIES = [
  [215, 245],
  [380, 420],
  [11, 58],
  [0.05, 80],
  [-9000, 40_000],
  [-1, 1],
  [49.9, 50.1],
  [-20, 95],
  [0.2, 16],
  [0, 100],
  [4, 20],
  [300, 3000],
  [400, 2000],
  [10, 900_000],
];
const ZERO_PERCENTS = [0, 0, 20, 50, 80];
const NAMES = [
  'Northwind Controls',
  'ACME',
  'Helios Solar GmbH',
  'PowerMeter ###',
  'EM###-DIN',
  'V#.##.#',
  '##########',
  'SN########',
  'Boiler room #',
  'HX#K-TL#',
  'Pump_##',
  '20##-0#-1#',
  'flow sensor',
  'ATS## Rev B',
  '10.0.#.##',
];

function series<T>(length: number, make: () => T): T[] {
  return Array.from({ length }, make);
}

/** 4 to 40 values, short spans most often. Up to four in five are zero, but never all. */
function valuesOf({ below, oneOf }: RandomSource, group: () => number[]): number[] {
  const count = 4 + below(oneOf([3, 12, 37]));
  const zeroPercent = oneOf(ZERO_PERCENTS);
  for (;;) {
    const values = series(count, group)
      .flat()
      .slice(0, count)
      .map((value) => (below(100) < zeroPercent ? 0 : value));
    if (values.some(Boolean)) return values;
  }
}

/** One reading, or three phases of it. */
function readings({ below, oneOf }: RandomSource): number[] {
  const [min, max] = oneOf(QUANTITIES);
  const level = (below(1e6) / 1e6) ** oneOf([1, 3]);
  return series(oneOf([1, 1, 3]), () => min + (max - min) * level * (0.9 + below(1e6) / 1e7));
}

function floats(random: RandomSource): Span {
  const { below, oneOf } = random;
  const order = oneOf(['abcd', 'cdab', 'badc', 'dcba'] as const);
  const decimals = oneOf([0, 1, 2, 3, 9, 9, 9]);
  const view = new DataView(new ArrayBuffer(4));
  const words = valuesOf(random, () =>
    readings(random).map((value) => Number(value.toFixed(decimals)) || 0),
  ).flatMap((value) => {
    view.setFloat32(0, value);
    const [a, b, c, d] = [...order].map((letter) => view.getUint8('abcd'.indexOf(letter)));
    return [(a << 8) | b, (c << 8) | d];
  });
  const mode = `float32-${order}` as const;
  const startAddress = 2 * below(500) + Number(below(4) === 0);
  // At an odd address, either the floats lie so, or a status word stands before them.
  const offset = startAddress % 2 && below(2) ? 1 : 0;
  return {
    words: [...series(offset, () => below(4)), ...words],
    startAddress,
    truth: { kind: 'floats', mode, offset },
  };
}

function integerGroup(random: RandomSource, bits: number): number[] {
  const { below, oneOf } = random;
  const scaled = (): number[] => {
    const values = readings(random);
    const scale = oneOf(
      [0.01, 1, 10, 10, 100, 100, 1000].filter((factor) => Math.abs(values[0]) * factor < 2 ** bits),
    );
    return values.map((value) => Math.round(value * scale));
  };
  const counter = (): number[] => [below(2 ** (4 + below(bits - 3)))];
  const status = (): number[] => [
    series(1 + below(5), () => 1 << below(bits)).reduce((all, bit) => all | bit),
  ];
  const setting = (): number[] => [
    oneOf([1, 2, 3, 5, 10, 60, 100, 247, 500, 9600, 16_384, 19_200, -1, 2 ** (bits - 1)]),
  ];
  const analogue = (): number[] => series(oneOf([1, 4]), () => below(oneOf([4096, 27_648])));
  return oneOf([scaled, scaled, scaled, counter, status, setting, analogue])();
}

function integers(random: RandomSource): Span {
  const bits = random.oneOf([16, 32]);
  const isLowFirst = random.below(2) === 0;
  const words = valuesOf(random, () => integerGroup(random, bits)).flatMap((value) => {
    const [high, low] = [value >>> 16, value & 0xffff];
    return bits === 16 ? [low] : isLowFirst ? [low, high] : [high, low];
  });
  return { words, startAddress: random.below(1000), truth: { kind: 'plain' } };
}

function text({ below, oneOf }: RandomSource): Span {
  const padding = oneOf(['\0', '\0', ' ']);
  const kind = oneOf(['text', 'text', 'text-swapped'] as const);
  const field = (): string => {
    const name = oneOf(NAMES).replace(/#/g, () => String(below(10)));
    return name.padEnd(8 * Math.ceil(name.length / 8 + below(2)), padding);
  };
  const bytes = Buffer.from(series(1 + below(3), field).join(''));
  const words = [...new Uint16Array(Uint8Array.from(kind === 'text' ? bytes.swap16() : bytes).buffer)];
  return { words, startAddress: below(1000), truth: { kind } };
}

const SPAN_KINDS = { floats, integers, text };

/** The percentages of seeded spans of a kind that get the right suggestion, and that are called floats. */
export function scoreSuggestions(
  kind: keyof typeof SPAN_KINDS,
  seed: number,
  count: number,
): { right: number; floats: number } {
  const random = randomSource(seed);
  const score = { right: 0, floats: 0 };
  for (const { words, startAddress, truth } of series(count, () => SPAN_KINDS[kind](random))) {
    const suggestion = suggestMode(Uint16Array.from(words), startAddress);
    if (isDeepStrictEqual(suggestion, truth)) score.right += 100 / count;
    if (suggestion.kind === 'floats') score.floats += 100 / count;
  }
  return score;
}
