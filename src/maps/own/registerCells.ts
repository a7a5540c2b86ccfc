import { ADDRESS, DECIMALS, MAX_NAMES } from '../../constants/limits';
import type { BlockSettings, ModeId, RegisterSettings } from '../../types/model';
import { parseShowAs, type Typing, widthOf } from '../../values/codecs/kinds';
import { parseNames } from '../../values/codecs/nameList';
import { parseNotAvailable } from '../../values/codecs/notAvailable';
import { parseFormula, parseSavedFormula } from '../../values/formula/formulaParser';
import { accept, checkFields, type Parsed, reject } from '../../values/input/parsed';
import { parseInteger } from '../../values/input/typedNumber';
import { parseLabel } from '../../values/input/typedText';
import { DEFAULT_MODE, MODE_LIST, MODES } from '../../values/registers/displayModes';
import { firstProblem } from './firstProblem';

export const REGISTER_COLUMNS = [
  'name',
  'mode',
  'formula',
  'unit',
  'decimals',
  'show_as',
  'names',
  'scale_register',
  'not_available',
] as const;

export type RegisterCells = Record<(typeof REGISTER_COLUMNS)[number], string>;

interface CellsPlace {
  address: number;
  block?: BlockSettings;
  /** The settings are a connection's, and are kept even where they no longer suit each other. */
  isAsSaved: boolean;
}

const MODE_IDS = new Map(MODE_LIST.map(({ id }): [string, ModeId] => [id, id]));
const ABSENT = accept(undefined);

export function parseMode(text: string): Parsed<ModeId> {
  const id = MODE_IDS.get(text.toLowerCase().replace(/[ _]/, '-'));
  return id ? accept(id) : reject('Use a display mode such as uint16, int32-cdab or float32-abcd');
}

export function registerCells(settings: RegisterSettings): RegisterCells {
  return {
    name: settings.alias,
    mode: settings.displayMode ?? '',
    formula: settings.formula,
    unit: settings.unit,
    decimals: String(settings.decimals ?? ''),
    show_as: settings.showAs ?? '',
    names: settings.names ?? '',
    scale_register: String(settings.scaleRegister ?? ''),
    not_available: settings.notAvailable ?? '',
  };
}

/** A row that repeats its block's mode follows the block, as long as it lies on the block's grid. */
function ownMode(mode: ModeId | null, { address, block, isAsSaved }: CellsPlace): ModeId | null {
  if (isAsSaved || mode !== block?.displayMode || mode === DEFAULT_MODE) return mode;
  return (address - block.startAddress) % MODES[mode].words === 0 ? null : mode;
}

function parseNameList(text: string, typing: Typing, { isAsSaved }: CellsPlace): Parsed<string | undefined> {
  if (isAsSaved && text.split(';').length <= MAX_NAMES) return accept(text);
  const hasNames = typing.showAs === 'names' || typing.showAs === 'bits';
  return hasNames ? parseNames(text, typing) : reject('Put “names” or “bits” under show_as');
}

function parseScaleRegister(
  text: string,
  typing: Typing,
  { address, isAsSaved }: CellsPlace,
): Parsed<number> {
  const scale = parseInteger(text, ADDRESS);
  const isInside = scale.ok && scale.value >= address && scale.value < address + widthOf(typing);
  return isInside && !isAsSaved ? reject('It is part of the value itself') : scale;
}

export function parseRegisterCells(cells: RegisterCells, place: CellsPlace): Parsed<RegisterSettings> {
  const { block, isAsSaved } = place;
  const mode = cells.mode ? parseMode(cells.mode) : accept(null);
  if (!mode.ok) return reject(`mode: ${mode.error}`);
  const displayMode = mode.value ?? block?.displayMode ?? DEFAULT_MODE;
  const modeThatSuits = cells.show_as === 'unsigned' ? 'int64-abcdefgh' : DEFAULT_MODE;
  const showAs = parseShowAs(cells.show_as, isAsSaved ? modeThatSuits : displayMode);
  if (!showAs.ok) return reject(`show_as: ${showAs.error}`);

  const typing = { displayMode, showAs: showAs.value };
  const checked = firstProblem(
    checkFields({
      name: parseLabel(cells.name),
      formula: cells.formula ? (isAsSaved ? parseSavedFormula : parseFormula)(cells.formula) : accept(null),
      unit: parseLabel(cells.unit),
      decimals: cells.decimals ? parseInteger(cells.decimals, DECIMALS) : ABSENT,
      names: cells.names ? parseNameList(cells.names, typing, place) : ABSENT,
      scale_register: cells.scale_register ? parseScaleRegister(cells.scale_register, typing, place) : ABSENT,
      not_available: isAsSaved
        ? parseLabel(cells.not_available)
        : parseNotAvailable(cells.not_available, typing),
    }),
  );
  if (!checked.ok) return checked;
  const {
    name,
    unit,
    decimals,
    names,
    scale_register: scaleRegister,
    not_available: notAvailable,
  } = checked.value;
  return accept({
    alias: name,
    unit,
    displayMode: ownMode(mode.value, place),
    formula: cells.formula,
    ...(decimals !== undefined && { decimals }),
    ...(showAs.value && { showAs: showAs.value }),
    ...(names && { names }),
    ...(scaleRegister !== undefined && { scaleRegister }),
    ...(notAvailable && { notAvailable }),
  });
}
