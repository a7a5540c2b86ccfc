import { meaningOf, type Spellings, squeezed } from './cellText';

export type Sign = 'int' | 'uint';

const WORDS: Spellings<Sign> = [
  [/^(signed|mitvorzeichen)$/, 'int'],
  [/^(unsigned|ohnevorzeichen)$/, 'uint'],
];
const LETTERS: Spellings<Sign> = [
  [/^s$/, 'int'],
  [/^u$/, 'uint'],
];
const FLAGS: Spellings<boolean> = [
  [/^(y|yes|ja|true|x|1)$/, true],
  [/^(n|no|nein|false|0)$/, false],
];

/** Of a column beside types such as `16 bit`. A letter, or yes and no, counts only under a heading. */
export function readSign(cell: string, heading: string): Sign | undefined {
  const word = squeezed(cell);
  const flag = heading ? meaningOf(word, FLAGS) : undefined;
  if (flag !== undefined) return flag === /^(is.?)?unsigned$/i.test(heading) ? 'uint' : 'int';
  return meaningOf(word, heading ? [...WORDS, ...LETTERS] : WORDS);
}
