import { parseFormula } from '../../values/formula/formulaParser';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { ambiguityOf } from '../../values/input/typedNumber';
import { isNothing, plain, quoted } from './cellText';

export type Scale =
  /** Without an operator, the file does not say whether the factor multiplies or divides. */
  { kind: 'factor'; factor: number; operator?: '*' | '/' } | { kind: 'formula'; formula: string };

const NUMBER = String.raw`[+-]?(?:\d+(?:[.,]\d+)?|[.,]\d+)(?:e[+-]?\d+)?|10 ?(?:\^|\*\*) ?\(?[+-]?\d+\)?`;
const WHOLE_NUMBER = new RegExp(`^(?:${NUMBER})$`);
const spelled = (pattern: string): RegExp => new RegExp(`^(?:${pattern.replaceAll('N', `(${NUMBER})`)})$`);

/** `*10` has no operator: it often says what the device did to the value. */
const FACTORS: [spelling: RegExp, operator?: '*' | '/'][] = [
  [spelled('[x*]? ?N|N ?[x*]')],
  [spelled('(?:1 ?/|/|div|divided? by) ?N'), '/'],
  [spelled(String.raw`scale(?:_int)? ?\( ?N ?\)|multiply by N`), '*'],
];
const UNSCALED = /^(raw|enum|taglist|utf8|no)$/;
const DATE = /^\d\d? [a-z]{3} \d{4}$|^\d\d?-[a-z]{3}$|^\d+([./-])\d+\1\d+$/;
const VARIABLE = /\b(raw ?value|raw|value|val|reg|register|wert)\b/g;

const ungrouped = (cell: string): string => plain(cell).replace(/(\d)[ '’](?=\d{3}\b)/g, '$1');

/** The mark that a column's fractions use, which tells what its `1.000` is. */
export function decimalMarkOf(cells: string[]): string | undefined {
  return /(?:^|\D)0([.,])\d/.exec(cells.join(' '))?.[1];
}

export function readNumber(cell: string, decimalMark?: string): Parsed<number> {
  const text = ungrouped(cell);
  const doubt = ambiguityOf(text);
  if (doubt && (doubt.endsInZero || doubt.separator === ',') && doubt.separator !== decimalMark) {
    const thousands = Number(text.replace(doubt.separator, ''));
    return decimalMark
      ? accept(thousands)
      : reject(`${quoted(cell)} may be ${thousands} or ${thousands / 1000}`);
  }
  const number = Number(text.replace(',', '.').replace(/^10 ?[*^]+ ?\(?([+-]?\d+)\)?/, '1e$1'));
  return WHOLE_NUMBER.test(text) && Number.isFinite(number)
    ? accept(number)
    : reject(`${quoted(cell)} is not a number`);
}

/** Null for a factor of 1, which changes nothing. */
export function readFactor(text: string, operator?: '*' | '/', decimalMark?: string): Parsed<Scale | null> {
  const factor = readNumber(text, decimalMark);
  if (!factor.ok) return reject(`The scale ${factor.error}`);
  return accept(factor.value === 1 ? null : { kind: 'factor', factor: factor.value, operator });
}

export function readScale(cell: string, decimalMark?: string): Parsed<Scale | null> {
  const text = ungrouped(cell);
  if (isNothing(text) || UNSCALED.test(text)) return accept(null);
  for (const [spelling, operator] of FACTORS) {
    const found = spelling.exec(text);
    if (found) return readFactor(found[1] ?? found[2], operator, decimalMark);
  }
  if (/^fix\d$/.test(text)) return readFactor(`1e${text[3]}`, '/');
  if (DATE.test(text))
    return reject(`A spreadsheet made the scale a date, ${quoted(cell)}: type 1/10 as '1/10`);
  const formula = text.replace(VARIABLE, 'x').replace(/ ?([-+*/]) ?/g, '$1');
  return /\bx\b/.test(formula) && parseFormula(formula).ok
    ? accept({ kind: 'formula', formula: formula.replaceAll(',', '.') })
    : reject(`The scale ${quoted(cell)} is not understood`);
}
