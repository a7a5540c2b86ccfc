import { meaningOf, type Spellings } from './cellText';
import { registersOf, type ValueType } from './valueType';

/** How many of each make a register. */
const MEASURES: Spellings<number> = [
  [/byte|octet|字节/i, 2],
  [/reg|word|wort|寄存器/i, 1],
  [/bit/i, 16],
];

/** The rows with a type show whether "Length" counts registers, bytes or bits. */
function measureByTypes(cells: string[], types: (ValueType | null)[]): number {
  const measures = [1, 2, 16];
  const votes = measures.map(() => 0);
  types.forEach((type, index) => {
    const measure = type && cells[index] ? measures.indexOf(Number(cells[index]) / registersOf(type)) : -1;
    if (measure >= 0) votes[measure]++;
  });
  return measures[votes.indexOf(Math.max(...votes))];
}

/** Reads a cell of a length column as a count of registers. */
export function lengthReader(
  heading: string,
  cells: string[],
  types: (ValueType | null)[],
): (cell: string) => number | undefined {
  const ofColumn = meaningOf(heading, MEASURES) ?? measureByTypes(cells, types);
  return (cell) =>
    Math.ceil(Math.abs(parseInt(cell, 10)) / (meaningOf(cell, MEASURES) ?? ofColumn)) || undefined;
}
