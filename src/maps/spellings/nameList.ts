import { toPlain } from '../../values/input/typedText';

export interface NameList {
  showAs: 'names' | 'bits';
  /** As a user would type it. */
  text: string;
}

const ENTRY_START = /(?:^|[ ;,(/|])(bit ?)?(?:0x[\da-f]+|-?\d+) ?(?:[=:]|-(?! ?(?:bit ?)?[\d-]))(?!>)/gi;
/** 0010 may be two, ten or sixteen. */
const PADDED = /(^|[^\dx])0+[1-9]\d/i;

/** Finds where `0=Off;1=On`, `{"0": "Off"}` or `Bit0: Ready, b3: Fault` starts, also after a sentence. */
export function findNameList(cell: string): NameList | null {
  if (!/\d[a-f]*"? ?[-–=:：]/i.test(cell)) return null;
  const text = toPlain(cell.replace(/\n/g, ';'))
    .replace(/[{}"]|;(?=")/g, '')
    .replace(/\bb(?=\d\d? ?[=:])/gi, 'bit')
    // `0->1` is a change of state, not a name.
    .replace(/[-=]>(?! ?\d)/g, '=')
    .trim();
  const starts = [...text.matchAll(ENTRY_START)];
  const first = starts.find(([, bit]) => bit) ?? starts[0];
  if (!first || starts.some(([start]) => PADDED.test(start.replace(/0x\w+|bit ?\d+/i, '')))) return null;
  const leadWords = starts.map(({ index }) => text.slice(text.lastIndexOf(' ', index - 1) + 1, index));
  // One pair in a sentence is an example, and in "Relay 1 = on, Relay 2 = off" the numbers count relays.
  if (first.index > 0 && leadWords.every((word) => word === leadWords[0])) return null;
  const list = text.slice(first.index).replace(/^\((.*)\)[^)]*$/, '$1');
  return { showAs: first[1] ? 'bits' : 'names', text: list.replace(/^[,(/|]|\.$/g, '') };
}
