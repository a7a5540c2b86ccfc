import { meaningOf, type Spellings, squeezed } from './cellText';
import { functionCodesIn } from './table';

type Access = 'readable' | 'write-only';

const WORDS: Spellings<Access> = [
  [/^(r[ow]?|wr|read(only|(and)?write)?|(nur)?lesen((und)?schreiben)?|只读|读写)$/, 'readable'],
  [/^(wo?|write(only)?|(nur)?schreiben|只写)$/, 'write-only'],
];
/** 10 is 16 in hex. */
const WRITE_CODES = [5, 6, 10, 15, 16, 22];

export function readAccess(cell: string): Access | undefined {
  return meaningOf(squeezed(cell), WORDS);
}

/** `W`, `write only`, or function codes of which none reads. */
export function isWriteOnly(cell: string): boolean {
  const codes = functionCodesIn(cell);
  return (
    readAccess(cell) === 'write-only' ||
    (codes.length > 0 && codes.every((code) => WRITE_CODES.includes(code)))
  );
}
