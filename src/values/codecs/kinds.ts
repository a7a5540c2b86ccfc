import type { Bounds } from '../../constants/limits';
import type { ModeId, ShowAs } from '../../types/model';
import { accept, type Parsed, reject } from '../input/parsed';
import { parseInteger } from '../input/typedNumber';
import { toPlain } from '../input/typedText';
import { type DisplayMode, MODES } from '../registers/displayModes';
import { BITS } from './bits';
import type { Codec } from './codec';
import { NAMES } from './names';
import { NUMBER, UNSIGNED } from './number';
import { SWAPPED_TEXT, TEXT } from './text';

export type Kind = 'number' | 'names' | 'bits' | 'unsigned' | 'text' | 'text-swapped';

/** What decides how a register's words are read. */
export interface Typing {
  /** Its own, or else its block's. */
  displayMode: ModeId;
  showAs?: ShowAs;
}

export const KINDS: Record<Kind, { label: string; codec: Codec; needs?: string }> = {
  number: { label: 'Number', codec: NUMBER },
  unsigned: { label: 'Unsigned number', codec: UNSIGNED, needs: 'a 64-bit integer' },
  names: { label: 'Named values', codec: NAMES },
  bits: { label: 'Bits', codec: BITS, needs: 'a 16- or 32-bit integer' },
  text: { label: 'Text', codec: TEXT },
  'text-swapped': { label: 'Text, bytes swapped', codec: SWAPPED_TEXT },
};

/** In registers. One read gives no more. */
export const TEXT_LENGTH: Bounds = { min: 1, max: 125 };

export function kindOf(showAs: ShowAs | undefined): Kind {
  return showAs ? (showAs.split(':')[0] as Kind) : 'number';
}

export function isTextKind(kind: Kind): kind is 'text' | 'text-swapped' {
  return kind.startsWith('text');
}

/** In registers. Null unless it is text. */
export function textLengthOf(showAs: ShowAs | undefined): number | null {
  return showAs?.includes(':') ? Number(showAs.split(':')[1]) : null;
}

/** How many registers a value takes. */
export function widthOf({ displayMode, showAs }: Typing): number {
  return textLengthOf(showAs) ?? MODES[displayMode].words;
}

/** A kind that does not suit the mode, as after a change of the block's, gives a plain number. */
export function codecOf({ displayMode, showAs }: Typing): { codec: Codec; mode: DisplayMode } {
  const { codec } = KINDS[kindOf(showAs)];
  const mode = codec.modeFor(MODES[displayMode]);
  return mode ? { codec, mode } : { codec: NUMBER, mode: MODES[displayMode] };
}

export function checkKind(kind: Kind, displayMode: ModeId): Parsed<Kind> {
  const { label, codec, needs } = KINDS[kind];
  const mode = MODES[displayMode];
  return codec.modeFor(mode) ? accept(kind) : reject(`“${label}” needs ${needs}, not ${mode.label}`);
}

export function kindsFor(displayMode: ModeId): Kind[] {
  return (Object.keys(KINDS) as Kind[]).filter((kind) => checkKind(kind, displayMode).ok);
}

/** As a register map spells it: empty, `names`, `bits`, `unsigned`, `text:N` or `text-swapped:N`. */
export function parseShowAs(text: string, displayMode: ModeId): Parsed<ShowAs | undefined> {
  const typed = toPlain(text).replace(/ /g, '').toLowerCase();
  if (typed === '') return accept(undefined);
  if (typed === 'names' || typed === 'bits' || typed === 'unsigned') {
    const kind = checkKind(typed, displayMode);
    return kind.ok ? accept(typed) : kind;
  }
  const [, kind, digits] = /^(text|text-swapped):(.+)$/.exec(typed) ?? [];
  if (!kind) return reject('Use names, bits, unsigned, text:N or text-swapped:N');
  const length = parseInteger(digits, TEXT_LENGTH);
  return length.ok
    ? accept(`${kind}:${length.value}` as ShowAs)
    : reject(`Text takes ${TEXT_LENGTH.min} to ${TEXT_LENGTH.max} registers`);
}
