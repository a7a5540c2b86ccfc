import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { accept, type Parsed, reject } from './parsed';

const FULL_WIDTH_OFFSET = 0xfee0;

/** Turns what keyboards and pasted manuals give into ASCII, one character for one. */
export function toPlain(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/[\s\u200b-\u200f\u202a-\u202e]/g, ' ');
}

export function parseLabel(text: string): Parsed<string> {
  const label = text.trim();
  // Counted in characters as people see them, where an emoji is one.
  const tooLong = label.length > 2 * MAX_TEXT_LENGTH || Array.from(label).length > MAX_TEXT_LENGTH;
  return tooLong ? reject(`At most ${MAX_TEXT_LENGTH} characters`) : accept(label);
}
