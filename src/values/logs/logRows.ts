import { format } from 'date-fns/format';

import { describeFailure } from '../../modbus/messages/failure';
import type { Block, LogRow } from '../../types/model';
import { DIVISION_BY_ZERO, NOT_AVAILABLE, type Value } from '../codecs/codec';
import { registerKey } from '../registers/addressing';
import { type Row, rowsOf } from '../registers/rows';
import type { Sample } from '../registers/sample';
import { rawText, valueOf } from '../registers/shownValue';
import { csvLines, guardText, utf8Length } from './csv';

/** What stays the same for one address from cycle to cycle. */
interface Column {
  key: string;
  alias: string;
  /** Null for the partners of a wider value, which log their raw word alone. */
  row: Row | null;
  /** The CSV bytes of the key, the alias and the separators. */
  fixedBytes: number;
}

export const NOT_AVAILABLE_ERROR = 'Not available';

const EMPTY_LINE_BYTES = utf8Length(csvLines([['', '', '', '', '', '']]));

const PLAIN_TEXT = /^[\w .'/:+-]*$/;

/** Only free text can need quotes, or more than a byte a character. Measuring it is slow. */
function freeTextBytes(alias: string, other: string): number {
  if (!alias && PLAIN_TEXT.test(other) && other === other.trim()) return other.length;
  return utf8Length(csvLines([['', '', alias, '', '', other]])) - EMPTY_LINE_BYTES;
}

/** Fills a line's `value` and `error`, and returns their size as CSV. */
function putValue(line: LogRow, value: Value): number {
  if (value.is === 'number') return (line[4] = value.text).length;
  if (value.is === 'text') return freeTextBytes('', (line[4] = guardText(value.text)));
  if (value === NOT_AVAILABLE) line[5] = NOT_AVAILABLE_ERROR;
  else line[4] = value.text;
  if (value === DIVISION_BY_ZERO) line[5] = 'Division by zero';
  return line[4].length + line[5].length;
}

function layOutColumns(block: Block): Column[] {
  const columns: Column[] = [];
  for (const row of rowsOf(block)) {
    for (let partner = 0; partner < row.width; partner++) {
      const key = registerKey(block, row.address + partner);
      const alias = partner === 0 ? row.alias : '';
      const fixedBytes = EMPTY_LINE_BYTES + key.length + freeTextBytes(alias, '');
      columns.push({ key, alias, row: partner === 0 && row.mode ? row : null, fixedBytes });
    }
  }
  return columns;
}

const columnsByBlock = new WeakMap<Block, Column[]>();

function columnsOf(block: Block): Column[] {
  const columns = columnsByBlock.get(block) ?? layOutColumns(block);
  columnsByBlock.set(block, columns);
  return columns;
}

let lastSecond = { at: NaN, time: '', offset: '' };

/** Formatting a date costs as much as logging several rows, so it is done once a second. */
export function logTimestamp(at: number): string {
  const ms = at % 1000;
  if (lastSecond.at !== at - ms)
    lastSecond = { at: at - ms, time: format(at, "yyyy-MM-dd'T'HH:mm:ss"), offset: format(at, 'xxx') };
  return `${lastSecond.time}.${String(ms).padStart(3, '0')}${lastSecond.offset}`;
}

/** Appends a row for each of the block's first `limit` addresses, and returns their size as CSV. */
export function appendLogRows(
  rows: LogRow[],
  block: Block,
  { at, cells, failure, peers }: Sample,
  limit: number,
): number {
  const timestamp = logTimestamp(at);
  const error = failure ? describeFailure(failure) : '';
  const errorBytes = freeTextBytes('', error);
  const columns = columnsOf(block);
  let bytes = 0;
  for (let offset = 0; offset < columns.length && offset < limit; offset++) {
    const { key, alias, row, fixedBytes } = columns[offset];
    const raw = cells ? rawText(cells, offset, row?.width ?? 1) : '';
    const line: LogRow = [timestamp, key, alias, raw, '', error];
    bytes += fixedBytes + timestamp.length + raw.length + errorBytes;
    if (cells && row) bytes += putValue(line, valueOf(row, cells, peers));
    rows.push(line);
  }
  return bytes;
}
