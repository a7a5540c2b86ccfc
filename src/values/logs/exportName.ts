import { format } from 'date-fns/format';

/** At four bytes a character, this leaves the name well inside the 255 bytes that file systems allow. */
const MAX_NAME_CHARACTERS = 48;

/** Keeps the user's words, without what a path or a file URI would take for syntax. */
export function exportName(title: string, at: number, ending: 'csv' | 'txt' = 'csv'): string {
  const words = title.replace(/[\u0000-\u002c/:-@[-^`{-\u007f]+/g, ' ').replace(/^[ .]+/, '');
  const label = Array.from(words).slice(0, MAX_NAME_CHARACTERS).join('').trim().replace(/ /g, '_');
  return `${label || 'log'}_${format(at, 'yyyy-MM-dd_HH-mm-ss')}.${ending}`;
}
