import type { ReadCode } from '../../types/model';
import { meaningOf, plain, type Spellings, squeezed } from './cellText';

/** Unmistakable, also inside a title. */
const NAMES: Spellings<ReadCode> = [
  [
    /^\d*(modbus|read|write|discrete|digital|outputs?)*coils?(status|registers?|table|list)?(\d|fc|function|read|rw|$)|线圈/,
    1,
  ],
  [/discreteinput|readinputstatus|diskreteeing|离散输入/, 2],
  [/holdingreg|halteregister|保持寄存器/, 3],
  [/inputreg|eingangsregister|输入寄存器/, 4],
];

const SHORT_NAMES: Spellings<ReadCode> = [
  [/^(co?|0x+|spulen?|discreteoutputs?)$/, 1],
  [/^(di?|1x+|discretes?|inputstatus|digitalinputs?)$/, 2],
  [/^(hr?|4x+|hold|holdings?|hreg)$/, 3],
  [/^(ir?|3x+|inputs?|ireg)$/, 4],
];

const TABLE_OF_FUNCTION: Partial<Record<number, ReadCode>> = {
  1: 1,
  2: 2,
  3: 3,
  4: 4,
  5: 1,
  6: 3,
  // 16, written in hex without a mark.
  10: 3,
  15: 1,
  16: 3,
  22: 3,
  23: 3,
};

/** `4`, `0x04`, `03H`, `FC=03,06,16`. */
export function functionCodesIn(cell: string): number[] {
  const codes =
    plain(cell)
      .replace(/fun[ck]tions?|codes?|fc|\bf(?=\d)/g, ' ')
      .match(/\w+/g) ?? [];
  return codes.map((code) => Number(code.replace(/^(\w+)h$|^(0f)$/, '0x$1$2')));
}

function readFunctions(cell: string): ReadCode | undefined {
  const tables = functionCodesIn(cell).map((code) => TABLE_OF_FUNCTION[code]);
  // A value that both functions read is taken as the one that cannot be written, unless a write is listed.
  if (tables.includes(4) && tables.every((table) => table === 3 || table === 4))
    return tables.length > 2 ? 3 : 4;
  return tables.every((table) => table === tables[0]) ? tables[0] : undefined;
}

/** The tables that a title, a sheet's name or a section's heading speaks of. */
export function tablesNamedIn(text: string): ReadCode[] {
  const word = squeezed(text);
  const named = NAMES.filter(([spelling]) => spelling.test(word)).map(([, table]) => table);
  const functions = plain(text).matchAll(
    /\b(?:fc|fun[ck]tions? ?code|fun[ck]tion(?= 0))[ =:]*(?:0x)?0?([1-4])h?\b/g,
  );
  return [...new Set([...named, ...Array.from(functions, ([, code]) => Number(code) as ReadCode)])];
}

export function readTable(cell: string): ReadCode | undefined {
  const named = tablesNamedIn(cell);
  return (
    meaningOf(squeezed(cell.replace(/\(.*\)$/, '')), SHORT_NAMES) ??
    readFunctions(cell) ??
    (named.length === 1 ? named[0] : undefined)
  );
}
