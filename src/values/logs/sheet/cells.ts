import Papa from 'papaparse';

import { guardText } from '../csv';
import type { SheetColumn } from './placer';

/** With a semicolon, numbers have a decimal comma. */
export type Separator = ',' | ';';

const MAX_NAMED_VALUES = 3;

/** Quotes either separator: LibreOffice offers to split at both. */
export function textCell(text: string): string {
  return Papa.unparse([[text]], { quotes: /[;\t]/.test(text) });
}

function heading({ register, unitName, alias, unit }: SheetColumn, note?: string): string {
  const name = alias ? `${unitName} ${alias}`.trim() : register;
  return guardText(`${name}${note ? ` (${note})` : ''}${unit ? ` [${unit}]` : ''}`);
}

/** Spreadsheets tell headings apart without regard to case. */
const folded = (text: string): string => text.toLowerCase();

/** `Meter 3 Voltage L1 [V]`. Those that would be alike get their register, and then a number. */
export function headingsOf(columns: SheetColumn[], reserved: string[]): string[] {
  const uses = new Map<string, number>();
  const plain = columns.map((column) => folded(heading(column)));
  for (const text of [...reserved, ...plain]) uses.set(text, (uses.get(text) ?? 0) + 1);
  const copies = new Map(reserved.map((text) => [text, 1]));
  return columns.map((column, index) => {
    const note = column.alias && uses.get(plain[index]) !== 1 ? column.register : '';
    let text = heading(column, note);
    const original = folded(text);
    let copy = copies.get(original) ?? 1;
    while (copies.has(folded(text))) text = heading(column, `${note} #${++copy}`.trim());
    copies.set(folded(text), 1).set(original, copy);
    return text;
  });
}

/** The values of one unit that have no number for one cause. */
export function errorNote(headings: string[], cause: string): string {
  const [first] = headings;
  const named =
    headings.length > MAX_NAMED_VALUES ? `${first} and ${headings.length - 1} more` : headings.join(', ');
  return `${named}: ${cause}`;
}
