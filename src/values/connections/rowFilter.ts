import { ADDRESS } from '../../constants/limits';
import type { Block, Connection, ReadCode } from '../../types/model';
import { parseInteger } from '../input/typedNumber';
import { toPlain } from '../input/typedText';
import { readManualNotation } from '../registers/addressing';
import { type Row, rowsOf } from '../registers/rows';
import { unitSettings } from './units';

export interface RowFilter {
  query: string;
  isNamedOnly: boolean;
}

/** A block, and those of its rows that pass the filter. */
export interface Section {
  block: Block;
  rows: Row[];
}

export const NO_FILTER: RowFilter = { query: '', isNamedOnly: false };

interface Span {
  /** Without it, in any table. */
  functionCode?: ReadCode;
  first: number;
  last: number;
}

const comparable = (text: string): string => toPlain(text).toLowerCase();

/** What `40001` or `12-13` may mean: addresses on the wire, and in the manuals' notation. */
function spansOf(word: string): Span[] {
  const [, start = word, end = word] = /^(.+)-(.+)$/.exec(word) ?? [];
  const [from, to] = [start, end].map((text) => parseInteger(text, ADDRESS));
  const [first, last] = [start, end].map(readManualNotation);
  const spans: Span[] = from.ok && to.ok ? [{ first: from.value, last: to.value }] : [];
  if (first && first.functionCode === last?.functionCode)
    spans.push({ functionCode: first.functionCode, first: first.startAddress, last: last.startAddress });
  return spans;
}

function liesIn(
  { block, address, width }: Row,
  { functionCode = block.functionCode, first, last }: Span,
): boolean {
  return address <= last && first < address + width && functionCode === block.functionCode;
}

const comparableAliases = new WeakMap<Row, string>();

function aliasOf(row: Row): string {
  let alias = comparableAliases.get(row);
  if (alias === undefined) comparableAliases.set(row, (alias = comparable(row.alias)));
  return alias;
}

/** Each word of the query must be in a row's alias or its unit's name, or be one of its addresses. */
export function filterRows(
  connection: Pick<Connection, 'blocks' | 'units'>,
  { query, isNamedOnly }: RowFilter,
): Section[] {
  const terms = (comparable(query).match(/\S+/g) ?? []).map((word) => ({ word, spans: spansOf(word) }));
  // Address 3 must not find every row of "Meter 3".
  const isAddressOnly = terms.every(({ spans }) => spans.length > 0);
  return connection.blocks.flatMap((block) => {
    const unitName = isAddressOnly ? '' : comparable(unitSettings(connection, block.unitId).name);
    let rows = rowsOf(block);
    if (isNamedOnly) rows = rows.filter(({ alias }) => alias !== '');
    for (const { word, spans } of terms) {
      if (unitName.includes(word)) continue;
      rows = rows.filter((row) => aliasOf(row).includes(word) || spans.some((span) => liesIn(row, span)));
    }
    return rows.length > 0 ? { block, rows } : [];
  });
}
