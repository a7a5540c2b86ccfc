import { toPlain } from '../../values/input/typedText';

const NOTHING = /^([-–—_/\\.\s]*|none|null|nil|nan|n\/?a|n\.a\.?|no units?|unitless|keine?|ohne|无)$/i;
const QUOTED_LENGTH = 40;

export function isNothing(cell: string): boolean {
  return cell === '' || NOTHING.test(cell);
}

/** Lower case, with the ASCII forms of what manuals print. */
export function plain(cell: string): string {
  return toPlain(cell).replace(/[×·∗]/g, '*').replace(/÷/g, '/').replace(/ +/g, ' ').trim().toLowerCase();
}

/** Without case, accents, spaces and punctuation: `Data_Type` and `DataType` are one word. */
export function squeezed(cell: string): string {
  return plain(cell)
    .normalize('NFD')
    .replace(/[ -/:-@[-`{-~\u0300-\u036f]/g, '');
}

export function oneLine(cell: string, maxLength: number): string {
  const text = /[\n\t]|\s\s/.test(cell) ? cell.replace(/\s+/g, ' ') : cell;
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
}

export function quoted(cell: string): string {
  return `“${oneLine(cell, QUOTED_LENGTH)}”`;
}

/** A column repeats a few spellings thousands of times. */
export function remembered<T>(read: (cell: string) => T): (cell: string) => T {
  const known = new Map<string, T>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell) as T;
  };
}

export type Spellings<T> = readonly (readonly [spelling: RegExp, meaning: T])[];

export function meaningOf<T>(text: string, spellings: Spellings<T>): T | undefined {
  return spellings.find(([spelling]) => spelling.test(text))?.[1];
}
