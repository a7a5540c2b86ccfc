import Papa from 'papaparse';

import { MAX_BLOCKS, MAX_MAP_BYTES, MAX_MAP_ROWS } from '../../constants/limits';
import { isBitCode } from '../../modbus/pdu/pdu';
import type {
  Connection,
  ConnectionContents,
  ConnectionSettings,
  NewBlock,
  RegisterSettings,
} from '../../types/model';
import { textLengthOf } from '../../values/codecs/kinds';
import { utf8Length } from '../../values/logs/csv';
import { countText } from '../../values/numbers/counts';
import { TABLES } from '../../values/registers/addressing';
import { DEFAULT_MODE } from '../../values/registers/displayModes';
import { BLANK_REGISTER, rowsOf } from '../../values/registers/rows';
import { blockLines, type BlockNote, copyNumber, rangeText } from './blockLines';
import { toCell } from './cellText';
import { COLUMNS } from './header';
import { parseRegisterCells, REGISTER_COLUMNS, type RegisterCells, registerCells } from './registerCells';
import { settingLines } from './settingLines';

/** Null if the row, checked like a typed one, would not come back the same. */
function ordinaryCells(block: NewBlock, address: number, settings: RegisterSettings): RegisterCells | null {
  const saved = registerCells(settings);
  // With the block's mode spelled out, a row still reads right when it is copied to another file.
  const usesBlockMode =
    block.displayMode !== DEFAULT_MODE && !isBitCode(block.functionCode) && !textLengthOf(settings.showAs);
  const cells = usesBlockMode ? { ...saved, mode: saved.mode || block.displayMode } : saved;
  const parsed = parseRegisterCells(cells, { address, block, isAsSaved: false });
  const back = parsed.ok && registerCells(parsed.value);
  return back && REGISTER_COLUMNS.every((column) => back[column] === saved[column]) ? cells : null;
}

function describeBlock(block: NewBlock, copy: number): { note: BlockNote; rows: string[][] } {
  const note: BlockNote = { ...block, copy, asSaved: [] };
  const shown = new Set(rowsOf({ ...block, id: '' }).flatMap(({ address, mode }) => (mode ? address : [])));
  const edited = Object.keys(block.registers).map(Number);
  const rows = (edited.length > 0 ? edited : [block.startAddress]).map((address) => {
    const settings = block.registers[address] ?? BLANK_REGISTER;
    const ordinary = shown.has(address) ? ordinaryCells(block, address, settings) : null;
    if (!ordinary) note.asSaved.push(address);
    const cells = ordinary ?? registerCells(settings);
    const texts = REGISTER_COLUMNS.map((column) => toCell(cells[column]));
    return [
      TABLES[block.functionCode].short,
      String(address),
      ...texts,
      String(block.unitId),
      rangeText(note),
    ];
  });
  return { note, rows };
}

function mapLines(contents: ConnectionContents, settings: Partial<ConnectionSettings>): string[][] {
  const blocks = contents.blocks.map((block, index, all) =>
    describeBlock(block, copyNumber(block, all.slice(0, index))),
  );
  return [
    ...settingLines(settings, contents),
    ...blocks.flatMap(({ note }) => blockLines(note)),
    [...COLUMNS],
    ...blocks.flatMap(({ rows }) => rows),
  ];
}

function csvText(lines: string[][]): string {
  // A spreadsheet may split at semicolons and tabs as well as at commas.
  return `${Papa.unparse(lines, { newline: '\n', quotes: (cell: string) => /[;\t]/.test(cell) })}\n`;
}

/** One row for each register that has settings, and one for a block without any. */
export function mapText(contents: ConnectionContents, settings: Partial<ConnectionSettings> = {}): string {
  return csvText(mapLines(contents, settings));
}

/** The limit for which a map of these blocks would be refused, such as `500 blocks`. */
export function exceededLimit(blocks: NewBlock[]): string | null {
  const rowCount = blocks.reduce((sum, { registers }) => sum + (Object.keys(registers).length || 1), 0);
  if (rowCount > MAX_MAP_ROWS) return countText(MAX_MAP_ROWS, 'row');
  return blocks.length > MAX_BLOCKS ? countText(MAX_BLOCKS, 'block') : null;
}

/** The file that Share writes. It throws rather than write one that Import would refuse. */
export function connectionMapText(connection: Connection): string {
  const tooLarge = (limit: string): Error =>
    new Error(
      `A map holds at most ${limit}. Duplicate the connection, and share a part of its blocks from each.`,
    );
  const limit = exceededLimit(connection.blocks);
  if (limit) throw tooLarge(limit);
  // The byte-order mark makes spreadsheets read the file as UTF-8.
  const text = `\ufeff${mapText(connection, connection)}`;
  if (utf8Length(text) > MAX_MAP_BYTES) throw tooLarge(`${MAX_MAP_BYTES / 1e6} MB`);
  return text;
}
