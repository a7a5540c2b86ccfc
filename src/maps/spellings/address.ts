import type { ReadCode } from '../../types/model';
import { meaningOf, plain, type Spellings } from './cellText';

/** An address as the file gives it, before it is known how the file counts. */
export interface WrittenAddress {
  number: number;
  /** How many decimal digits it has, with leading zeros. 0 for hex and after a prefix. */
  digits: number;
  /** Of a prefix, as in `4x0001` and `HR100`. */
  table?: ReadCode;
  /** `4x0001` is 40001, which counts from 1. */
  isReference?: boolean;
  /** Of a range, in addresses. */
  length?: number;
  /** It names a bit or a byte of the register. */
  isPart?: boolean;
}

const PREFIXES: Spellings<ReadCode> = [
  [/^(0:|co|coil|%m)$/, 1],
  [/^(1[x:]|di)$/, 2],
  [/^(4[x:]|hr|%mw)$/, 3],
  [/^(3[x:]|ir)$/, 4],
];
const PREFIXED = /^(\dx|\d:(?= ?\d{4})|[%a-z]+)[ :_-]?(\d.*)$/;
const HEX = /^(?:(?:0x|x(?=\w{4})|\$|16#|&h) ?([\da-f]{1,8})|([\da-f]{1,5}) ?h(?:ex)?)$/;
const BARE_HEX = /^[\da-f]{1,4}$/i;
/** Up to 99,999: `100,101` may as well be two addresses. */
const GROUPED = /^[1-9]\d?[ .,'’]\d{3}$/;
const PART =
  /^(\w+)(?:[.:/]\d{1,2}|[ .:/,(]*(?:bits? ?|\.[bx])\d{1,2}|[ .(]+(?:hi|lo|high|low|msb|lsb)(?: byte)?)(?:[-~.]+b?\d{1,2})?\)?$/;
const PAIR = /^(\w+) ?(?:[-~…/,+&(]|\.{2,3}| to | bis | ) ?(\w+)\)?$/;
const LONGEST_CELL = 32;

function readOne(text: string, isHex: boolean): WrittenAddress | null {
  const [, marked, suffixed] = HEX.exec(text) ?? [];
  const hex = marked ?? suffixed ?? (isHex && BARE_HEX.test(text) ? text : undefined);
  if (hex) return { number: parseInt(hex, 16), digits: 0 };
  const digits = GROUPED.test(text) ? text.replace(/\D/, '') : text;
  return !isHex && /^\d{1,6}$/.test(digits) ? { number: Number(digits), digits: digits.length } : null;
}

/** A range such as `115~119`, or one address in decimal and in hex: `40001 (0x0000)`. */
function readPair(text: string, isHex: boolean): WrittenAddress | null {
  const [first, last] = (PAIR.exec(text) ?? []).slice(1).map((end) => readOne(end, isHex));
  if (!first || !last) return null;
  if ((first.digits === 0) !== (last.digits === 0)) return first;
  return last.number >= first.number ? { ...first, length: last.number - first.number + 1 } : null;
}

function readNumbers(text: string, isHex: boolean): WrittenAddress | null {
  const one = readOne(text, isHex);
  if (one) return one;
  const whole = readOne(PART.exec(text)?.[1] ?? '', isHex);
  return whole ? { ...whole, isPart: true } : readPair(text, isHex);
}

/** `isHex` is for a column whose numbers are hex without a mark. */
export function readAddress(cell: string, isHex: boolean = false): WrittenAddress | null {
  if (!isHex && /^\d{1,6}$/.test(cell)) return { number: Number(cell), digits: cell.length };
  if (cell.length > LONGEST_CELL || !(isHex || /[\d０-９]/.test(cell))) return null;
  // Spreadsheets keep leading zeros with '00001 and ="00001".
  const text = plain(cell).replace(/^'|^="|"$/g, '');
  const [, prefix = '', rest] = PREFIXED.exec(text) ?? [];
  const table = meaningOf(prefix, PREFIXES);
  if (!table) return readNumbers(text, isHex);
  const address = readNumbers(rest.replace(prefix, ''), isHex);
  const mayBeWhole = /^\D/.test(prefix) || (table !== 1 && rest[0] === prefix[0] && /^\d{5}/.test(rest));
  return (
    address && (mayBeWhole ? { ...address, table } : { ...address, table, digits: 0, isReference: true })
  );
}

/** `000A` among its like shows that `0010` is hex too. `100a` and `100b` may be halves of register 100. */
function hasBareHex(cells: string[]): boolean {
  const numbers = cells.filter((cell) => BARE_HEX.test(cell) && /^\d/.test(cell));
  const lettered = numbers.filter((cell) => /\D/.test(cell));
  return lettered.length >= numbers.length / 20 && lettered.some((cell) => !/^[1-9]\d*[ab]$/i.test(cell));
}

/** How a cell reads depends on the rest of its column. */
export function addressReader(heading: string, cells: string[]): (cell: string) => WrittenAddress | null {
  const isHex = (/hex|十六进制/i.test(heading) && !/de[cz]\b/i.test(heading)) || hasBareHex(cells);
  const read = (cell: string): WrittenAddress | null => readAddress(cell, isHex);
  const has = (spelling: RegExp): boolean => cells.some((cell) => spelling.test(cell));
  // Beside 4x0001, 0x0010 is the tenth coil.
  if (has(/^[134]x ?\d/i))
    return (cell) => read(cell.replace(/^0x ?(\d+)/i, (_, digits: string) => `0:${digits.padStart(4, '0')}`));
  // Beside 400001, 16385 is a coil that has lost its leading zero.
  if (has(/^[134]0\d{4}$/) && !has(/^[34]\d{4}$/))
    return (cell) => read(/^\d+$/.test(cell) ? cell.padStart(6, '0') : cell);
  // Some programs write every number as 100.0, which is then no bit.
  return has(/^\d+(?!\d|[.,]00?$)/) ? read : (cell) => read(cell.replace(/[.,]0+$/, ''));
}
