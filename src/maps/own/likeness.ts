import { readManualNotation, TABLES } from '../../values/registers/addressing';
import { remembered } from '../spellings/cellText';
import { readUnit } from '../spellings/unit';
import type { SheetRow } from '../tables/sheet';
import { cellsOf, findHeader, parseTable, type RowCells, valueRows } from './header';
import { parseMode } from './registerCells';

const OURS_ALONE = ['show_as', 'scale_register', 'not_available'];
const SETTING_LINE = /^\s*# ?(host|adapter|block|unit|default.unit)\s*([:=]|$)/i;

function mayBeManualNotation(rows: RowCells[]): boolean {
  // A coil's number has usually lost its leading zeros, and so tells nothing.
  const telling = rows.filter(
    ({ table, address }) => table.toUpperCase() !== 'CO' || /^0\d{4}/.test(address),
  );
  const fitting = telling.filter(({ table, address }) => {
    const place = readManualNotation(address);
    return place !== null && TABLES[place.functionCode].short === table.toUpperCase();
  });
  // A slip in a few rows must not settle it.
  return fitting.length > 0.8 * telling.length;
}

function isPlainUnit(cell: string): boolean {
  const read = readUnit(cell);
  return read.ok && read.value.unit === cell;
}

/**
 * Whether a file is in the app's own format. A maker's list may have columns of the same names. Taken for ours,
 * its spellings or its notation would be misread without a question, so it is left to the import that asks.
 */
export function ownLikeness(rows: readonly SheetRow[]): 'sure' | 'likely' | 'no' {
  const header = findHeader(rows);
  if (!header) return 'no';
  if (OURS_ALONE.some((name) => header.headings.includes(name))) return 'sure';
  if (header.foreign.length > 0) return 'no';
  if (rows.slice(0, header.index).some(({ cells }) => SETTING_LINE.test(cells[0]))) return 'sure';
  const values = valueRows(rows, header)
    .map((row) => cellsOf(row, header.headings))
    .filter(({ address }) => address !== '');
  const inOurWords = values.filter(
    ({ table, mode }) => parseTable(table).ok && (!mode || parseMode(mode).ok),
  );
  // Only this format has a mode with a byte order after it, or a block's range.
  if (inOurWords.some(({ mode, block }) => mode.includes('-') || /^\d+-\d+$/.test(block))) return 'sure';
  const hasPlainUnits = values.map(({ unit }) => unit).every(remembered(isPlainUnit));
  return inOurWords.length === values.length && hasPlainUnits && !mayBeManualNotation(values)
    ? 'likely'
    : 'no';
}
