import { ADDRESS, DECIMALS } from '../../constants/limits';
import { isBitCode } from '../../modbus/pdu/pdu';
import type { Block, Meaning, RegisterSettings, ShowAs } from '../../types/model';
import { checkKind, isTextKind, type Kind, kindOf, KINDS, TEXT_LENGTH, textLengthOf } from '../codecs/kinds';
import { parseNames } from '../codecs/nameList';
import { parseNotAvailable } from '../codecs/notAvailable';
import { parseFormula } from '../formula/formulaParser';
import { readsRegister, spanText, TABLES } from '../registers/addressing';
import { MODES } from '../registers/displayModes';
import { accept, type Checked, checkFields, type Parsed, reject } from './parsed';
import { parseInteger } from './typedNumber';
import { parseLabel } from './typedText';

export interface RegisterDraft extends Omit<RegisterSettings, keyof Meaning> {
  kind: Kind;
  /** In registers. */
  textLength: string;
  names: string;
  decimals: string;
  scaleRegister: string;
  notAvailable: string;
}

export interface RegisterPlace {
  /** All of the connection's. */
  blocks: readonly Block[];
  block: Block;
  address: number;
}

export function registerDraft({ showAs, ...settings }: RegisterSettings): RegisterDraft {
  return {
    ...settings,
    kind: kindOf(showAs),
    textLength: String(textLengthOf(showAs) ?? ''),
    names: settings.names?.replace(/;/g, '\n') ?? '',
    decimals: String(settings.decimals ?? ''),
    scaleRegister: String(settings.scaleRegister ?? ''),
    notAvailable: settings.notAvailable ?? '',
  };
}

/** Which fields a draft's kind has. */
export function usedFields({ kind }: RegisterDraft, block: Block): Record<keyof RegisterDraft, boolean> {
  const isRegister = !isBitCode(block.functionCode);
  const { codec } = KINDS[kind];
  const isScalable = isRegister && codec.isScalable;
  return {
    alias: true,
    kind: isRegister,
    notAvailable: isRegister,
    displayMode: isRegister && !isTextKind(kind),
    textLength: isRegister && isTextKind(kind),
    names: isRegister && codec.hasNames,
    unit: isScalable,
    formula: isScalable,
    decimals: isScalable,
    scaleRegister: isScalable,
  };
}

function parseTextLength(text: string, { block, address }: RegisterPlace): Parsed<number> {
  const length = parseInteger(text, TEXT_LENGTH);
  const end = block.startAddress + block.quantity;
  if (!length.ok || address + length.value <= end) return length;
  return reject(
    `This text needs registers ${spanText(address, length.value)}, but the block ends at ${end - 1}`,
  );
}

function parseScaleRegister(text: string, width: number, place: RegisterPlace): Parsed<number> {
  const { blocks, block, address } = place;
  const scale = parseInteger(text, ADDRESS);
  if (!scale.ok) return scale;
  if (scale.value >= address && scale.value < address + width)
    return reject(`Register ${scale.value} is part of this value`);
  if ([block, ...blocks].some((other) => readsRegister(other, block, scale.value))) return scale;
  const table = TABLES[block.functionCode].name.toLowerCase();
  return reject(`No block of this unit’s ${table} reads ${scale.value}. Add one first.`);
}

type Fields = { [Name in keyof RegisterSettings]: Parsed<RegisterSettings[Name]> };

function parseKind({ kind, ...draft }: RegisterDraft, place: RegisterPlace): Parsed<ShowAs | undefined> {
  if (isTextKind(kind)) {
    const length = parseTextLength(draft.textLength, place);
    return length.ok ? accept(`${kind}:${length.value}` as const) : length;
  }
  const checked = checkKind(kind, draft.displayMode ?? place.block.displayMode);
  return checked.ok ? accept(kind === 'number' ? undefined : kind) : checked;
}

function parseFields(draft: RegisterDraft, place: RegisterPlace): Fields {
  const used = usedFields(draft, place.block);
  const isGiven = (name: Exclude<keyof RegisterDraft, 'displayMode'>): boolean =>
    used[name] && draft[name].trim() !== '';
  const displayMode = draft.displayMode ?? place.block.displayMode;
  const { kind } = draft;
  // The length of a text has no bearing on the other fields.
  const showAs = isTextKind(kind) ? (`${kind}:1` as const) : kind === 'number' ? undefined : kind;
  const formula = parseFormula(draft.formula);
  return {
    alias: parseLabel(draft.alias),
    unit: parseLabel(used.unit ? draft.unit : ''),
    displayMode: accept(draft.displayMode),
    formula: !used.formula ? accept('') : formula.ok ? accept(draft.formula.trim()) : formula,
    ...(used.kind && { showAs: parseKind(draft, place) }),
    ...(isGiven('names') && { names: parseNames(draft.names, { displayMode, showAs }) }),
    ...(isGiven('decimals') && { decimals: parseInteger(draft.decimals, DECIMALS) }),
    ...(isGiven('scaleRegister') && {
      scaleRegister: parseScaleRegister(draft.scaleRegister, MODES[displayMode].words, place),
    }),
    ...(isGiven('notAvailable') && {
      notAvailable: parseNotAvailable(draft.notAvailable, { displayMode, showAs }),
    }),
  };
}

/** The settings so far, for a preview while the user types. A faulty field counts as empty. */
export function draftedSettings(draft: RegisterDraft, place: RegisterPlace): RegisterSettings {
  const given = Object.entries<Parsed<unknown>>(parseFields(draft, place)).flatMap(([name, field]) =>
    field.ok && field.value !== undefined ? [[name, field.value] as const] : [],
  );
  const { alias, unit, displayMode, formula } = draft;
  return { alias, unit, displayMode, formula, ...Object.fromEntries(given) };
}

/** Errors are keyed by the draft's fields. A field that the kind does not have is neither checked nor saved. */
export function checkRegister(draft: RegisterDraft, place: RegisterPlace): Checked<RegisterSettings> {
  const checked = checkFields<RegisterSettings>(parseFields(draft, place));
  if (checked.ok) return { ok: true, value: draftedSettings(draft, place) };
  const { showAs, ...errors } = checked.errors;
  if (showAs) errors[isTextKind(draft.kind) ? 'textLength' : 'kind'] = showAs;
  return { ok: false, errors };
}
