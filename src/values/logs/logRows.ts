import { format } from 'date-fns/format';

import { describeFailure } from '../../modbus/messages/failure';
import type { Block, LogRow } from '../../types/model';
import { DIVISION_BY_ZERO } from '../codecs/codec';
import { registerKey } from '../registers/addressing';
import { type Row, rowsOf } from '../registers/rows';
import type { Sample } from '../registers/sample';
import { rawText, shownText } from '../registers/shownValue';
import { csvLines, utf8Length } from './csv';

/** What stays the same for one address from cycle to cycle. */
interface Column {
  key: string;
  alias: string;
  /** Null for the partners of a wider value, which log their raw word alone. */
  row: Row | null;
  /** The CSV bytes of the key, the alias and the separators. */
  fixedBytes: number;
}

const EMPTY_LINE_BYTES = utf8Length(csvLines([['', '', '', '', '', '']]));

/** Only these two fields can need quotes, or more than a byte a character. Measuring them is slow. */
function freeTextBytes(alias: string, error: string): number {
  return alias || error ? utf8Length(csvLines([['', '', alias, '', '', error]])) - EMPTY_LINE_BYTES : 0;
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

/** Appends a row for each of the block's first `limit` addresses, and returns their size as CSV. */
export function appendLogRows(
  rows: LogRow[],
  block: Block,
  { at, cells, failure }: Sample,
  limit: number,
): number {
  const timestamp = format(at, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
  const error = failure ? describeFailure(failure) : '';
  const errorBytes = freeTextBytes('', error);
  const columns = columnsOf(block);
  let bytes = 0;
  for (let offset = 0; offset < columns.length && offset < limit; offset++) {
    const { key, alias, row, fixedBytes } = columns[offset];
    const raw = cells ? rawText(cells, offset, row?.width ?? 1) : '';
    const value = cells && row ? shownText(row, cells) : '';
    const note = value === DIVISION_BY_ZERO.text ? 'Division by zero' : '';
    rows.push([timestamp, key, alias, raw, value, error || note]);
    bytes += fixedBytes + timestamp.length + raw.length + value.length + errorBytes + note.length;
  }
  return bytes;
}
