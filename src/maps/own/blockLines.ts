import { ADDRESS, TCP_UNIT } from '../../constants/limits';
import { rangeProblem } from '../../modbus/pdu/pdu';
import type { BlockSettings, ReadCode, ReadRange } from '../../types/model';
import { accept, checkFields, type Parsed, reject } from '../../values/input/parsed';
import { parseIntegerList } from '../../values/input/typedList';
import { parseInteger } from '../../values/input/typedNumber';
import { toPlain } from '../../values/input/typedText';
import { overlap, sameRange, TABLES } from '../../values/registers/addressing';
import { DEFAULT_MODE } from '../../values/registers/displayModes';
import { firstProblem } from './firstProblem';
import { parseTable } from './header';
import { parseMode } from './registerCells';

/** What a file says of a block beside its rows. */
export interface BlockNote extends BlockSettings {
  /** From 1. It tells apart the blocks that their ranges alone would not: `0-43 (2)`. */
  copy: number;
  /** The addresses whose rows are taken as they were saved. */
  asSaved: number[];
}

const AS_SAVED = 'as saved:';
const RANGE = /^(0x[\da-f]+|\d+)-(0x[\da-f]+|\d+)(?:\((\d+)\))?$/i;

/** A spreadsheet turns a range such as `1-12` into a date. */
export const looksLikeDate = ({ startAddress }: ReadRange): boolean =>
  startAddress >= 1 && startAddress <= 12;

export function copyNumber(block: ReadRange, earlier: readonly ReadRange[]): number {
  const isAlike = (other: ReadRange): boolean =>
    looksLikeDate(block) && looksLikeDate(other)
      ? block.unitId === other.unitId && overlap(block, other)
      : sameRange(block, other);
  return earlier.filter(isAlike).length + 1;
}

export function rangeText({ startAddress, quantity, copy }: BlockNote): string {
  return `${startAddress}-${startAddress + quantity - 1}${copy > 1 ? ` (${copy})` : ''}`;
}

export function parseRange(text: string, unitId: number, functionCode: ReadCode): Parsed<BlockNote> {
  const [, first, last, copy = '1'] = RANGE.exec(toPlain(text).replace(/ /g, '')) ?? [];
  const startAddress = Number(first);
  const quantity = Number(last) - startAddress + 1;
  if (!first || quantity < 1)
    return reject(
      'block: Give a range such as 0-43. If a spreadsheet made it a date, put an apostrophe before it',
    );
  const problem = rangeProblem(functionCode, startAddress, quantity);
  if (problem) return reject(`block: ${problem}`);
  return accept({
    unitId,
    functionCode,
    startAddress,
    quantity,
    displayMode: DEFAULT_MODE,
    copy: Number(copy),
    asSaved: [],
  });
}

/** Most blocks need no line: their rows say everything. */
export function blockLines(note: BlockNote): string[][] {
  const { unitId, functionCode, displayMode, asSaved } = note;
  if (displayMode === DEFAULT_MODE && asSaved.length === 0 && !looksLikeDate(note)) return [];
  const line = ['# block', String(unitId), TABLES[functionCode].short, rangeText(note), displayMode];
  if (looksLikeDate(note)) line[3] = `'${line[3]}`;
  return [asSaved.length > 0 ? [...line, `${AS_SAVED} ${asSaved.join(' ')}`] : line];
}

export function parseBlockLine([
  unit = '',
  table = '',
  range = '',
  mode = '',
  saved = '',
]: string[]): Parsed<BlockNote> {
  const checked = firstProblem(
    checkFields({
      unit: parseInteger(unit, TCP_UNIT),
      table: parseTable(table),
      mode: parseMode(mode || DEFAULT_MODE),
      addresses: saved
        ? parseIntegerList(saved.toLowerCase().replace(AS_SAVED, ''), ADDRESS, false)
        : accept([]),
    }),
  );
  if (!checked.ok) return checked;
  const note = parseRange(range, checked.value.unit, checked.value.table);
  return note.ok
    ? accept({ ...note.value, displayMode: checked.value.mode, asSaved: checked.value.addresses })
    : note;
}
