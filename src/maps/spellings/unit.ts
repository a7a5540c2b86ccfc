import { accept, type Parsed, reject } from '../../values/input/parsed';
import { isNothing, oneLine, plain, quoted } from './cellText';
import { readFactor, type Scale } from './scale';

export interface ScaledUnit {
  unit: string;
  scale: Scale | null;
}

const COMMON_UNIT =
  /^([\d.,]+ ?)?([mk]?(v|a|w|va|var)h?|hz|%|[°º] ?[cf]?|℃|k|[mk]?(bar|pa)|psi|rpm|ppm|m?s|sec|min|h|l|(l|m[3³])(\/\w+)?|volts?|amps?|watts?)$/;
const LONGEST_UNIT = 40;

const NUMBER = String.raw`(-?(?:0|[1-9]\d*)(?:[.,]\d+)?|\.\d+)`;
/** Digits are powers, as in m3/h, or part of a formula such as CO2. */
const UNIT = String.raw`((?:[^\d\s.,/*×~+-]\D*(?:[23]\D*)?)?)`;
const spelled = (pattern: string): RegExp =>
  new RegExp(`^${pattern.replace(/[NU]/g, (slot) => (slot === 'N' ? NUMBER : UNIT))}$`, 'i');

const FACTOR_FIRST: [spelling: RegExp, operator?: '*' | '/'][] = [
  [spelled('1/N ?U'), '/'],
  [spelled('[x*×] ?N ?U')],
  [spelled('N ?[x*×] ?U')],
  [spelled('N ?U'), '*'],
];
const UNIT_FIRST: typeof FACTOR_FIRST = [
  [spelled('U ?/ ?N'), '/'],
  [spelled(String.raw`U ?[x*×] ?N\)?`)],
  [spelled(String.raw`U ?\(N\)`)],
];
/** Ranges and lists of values, which some files keep under "Unit". */
const NO_UNIT = /^-?\d[\d.,]* ?([-–~:=]|\.\.|to |or )|\d ?[=:]|^0\/1|^bit ?\d|:\/\//i;

export function isCommonUnit(cell: string): boolean {
  return COMMON_UNIT.test(plain(cell));
}

/** `V`, and a scale inside the unit: `0.1V`, `1/10 °C`, `kWh/100`, `Hz x10`. */
export function readUnit(cell: string, decimalMark?: string): Parsed<ScaledUnit> {
  if (isNothing(cell) || NO_UNIT.test(cell)) return accept({ unit: '', scale: null });
  const text = oneLine(cell, LONGEST_UNIT)
    .replace(/\s/g, ' ')
    .replace(/^\[(.*)\]$/, '$1');
  if (!/\d/.test(text) || /^1\/\D+$/.test(text)) return accept({ unit: text, scale: null });
  for (const form of [...FACTOR_FIRST, ...UNIT_FIRST]) {
    const found = form[0].exec(text)?.slice(1);
    if (!found) continue;
    const [factor, rest] = FACTOR_FIRST.includes(form) ? found : found.reverse();
    const unit = rest.replace(/ ?(\/|per )(bit|lsb|digit|count)$|[ (]+$/i, '');
    // "20 ms" is a step, but "3 phases" is none.
    if (unit && /^-?(?!10*$)\d+$/.test(factor) && !isCommonUnit(unit)) break;
    // 0.01 on its own is a step, but 100 may be either.
    const scale = readFactor(factor, /^[1-9]\d*$/.test(text) ? undefined : form[1], decimalMark);
    return scale.ok ? accept({ unit, scale: scale.value }) : scale;
  }
  return /^[-+.]?\d|\d[.,]?\d|[x*×/] ?\d/.test(text)
    ? reject(`The scale in the unit ${quoted(cell)} is not understood`)
    : accept({ unit: text, scale: null });
}
