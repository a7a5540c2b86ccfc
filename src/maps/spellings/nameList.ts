import type { Meaning } from '../../types/model';
import { toPlain } from '../../values/input/typedText';
import { oneLine } from './cellText';

export interface NameList extends Required<Pick<Meaning, 'names'>> {
  showAs: 'names' | 'bits';
}

const LONGEST_NAME = 80;
const marker = (key: string, sign: string): RegExp =>
  new RegExp(String.raw`(?:^|[\s;,(/|])${key} ?${sign}`, 'i');
const VALUE = String.raw`(0x[\da-f]{1,8}|-?\d{1,10})`;

/** The first that a text has is its way of listing, so a name may hold the others. */
const MARKERS: [marker: RegExp, showAs: NameList['showAs']][] = [
  [marker(String.raw`(?:bit ?|b)(\d\d?)`, String.raw`(?:[=:]|-(?! ?(?:bit ?)?\d))`), 'bits'],
  [marker(VALUE, '='), 'names'],
  [marker(VALUE, String.raw`:(?!\d+\b)`), 'names'],
  [marker(VALUE, String.raw`-(?! ?[\d-])`), 'names'],
];

function tidyName(text: string): string {
  const name = text.split(';')[0].replace(/^ +|[ ,./|(]+$/g, '');
  return oneLine(name.includes('(') ? name : name.replace(/\).*/, ''), LONGEST_NAME);
}

/** Null if the pairs are not plainly one name for each number. */
function namesOf(pairs: string[]): string | null {
  const names = new Map<number, string>();
  for (let i = 0; i < pairs.length; i += 2) {
    const [key, name] = [Number(pairs[i]), tidyName(pairs[i + 1])];
    const isRenamed = (names.get(key) ?? name).toLowerCase() !== name.toLowerCase();
    // 0010 may be two, ten or sixteen.
    if (name === '' || name.includes('=') || isRenamed || /^0+[1-9]\d/.test(pairs[i])) return null;
    names.set(key, name);
  }
  return Array.from(names, ([key, name]) => `${key}=${name}`).join(';');
}

/** Finds `0=Off;1=On`, `0: Stop 1: Run` or `Bit0: Ready, Bit3: Fault`, also after a sentence. */
export function readNameList(cell: string): NameList | null {
  if (!/[\da-f]"? ?[-–=:：]/i.test(cell)) return null;
  const text = toPlain(cell.replace(/\n/g, ';')).replace(/[{}"]/g, '').replace(/ +/g, ' ').trim();
  const found = MARKERS.find(([spelling]) => spelling.test(text));
  if (!found) return null;
  const [lead, ...pairs] = text.split(found[0]);
  // In "Relay 1 = on, Relay 2 = off", the numbers count relays.
  const leadWord = / ?(\w+)$/.exec(lead.slice(-LONGEST_NAME))?.[1];
  const isProse = (lead !== '' && pairs.length < 4) || (leadWord && pairs[1].endsWith(` ${leadWord}`));
  const names = isProse ? null : namesOf(pairs);
  return names ? { showAs: found[1], names } : null;
}
