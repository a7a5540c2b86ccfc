import { ADDRESS, MAX_BLOCKS, TCP_UNIT } from '../../constants/limits';
import type { ConnectionContents, ConnectionSettings } from '../../types/model';
import { TOO_MANY_BLOCKS } from '../../values/connections/connectionEdits';
import { accept, checkFields, type Parsed, reject } from '../../values/input/parsed';
import { parseInteger } from '../../values/input/typedNumber';
import { type SheetRow, type SkippedRow, skippedRow } from '../tables/sheet';
import { BlockGatherer } from './blockGatherer';
import { firstProblem } from './firstProblem';
import { cellsOf, findHeader, isComment, parseTable, valueRows } from './header';
import { ownLikeness } from './likeness';
import { readPreamble } from './settingLines';

export interface OwnMap {
  settings: Partial<ConnectionSettings>;
  contents: ConnectionContents;
  skipped: SkippedRow[];
  /** False if the file names no unit id, so that it could serve for any. */
  namesUnits: boolean;
}

const NOT_OURS = 'This is not a map in the app’s own format';

/** `unitId` serves the rows that name none, in place of the file's default unit. */
export function readOwnMap(rows: readonly SheetRow[], unitId?: number): Parsed<OwnMap> {
  const header = findHeader(rows);
  if (!header) return reject(`${NOT_OURS}: it has no columns “table” and “address”`);
  const { index, headings, foreign } = header;
  if (foreign.length > 0 && ownLikeness(rows) === 'no')
    return reject(`${NOT_OURS}, which has no column “${foreign[0]}”`);
  const repeated = headings.find((name, at) => name && headings.indexOf(name) < at);
  if (repeated) return reject(`Two columns are called “${repeated}”`);

  const { settings, contents, notes, skipped } = readPreamble(rows.slice(0, index).filter(isComment));
  if (notes.length > MAX_BLOCKS) return reject(TOO_MANY_BLOCKS);
  const gatherer = new BlockGatherer(notes);
  let namesUnits = settings.defaultUnit !== undefined;

  function addRow(row: SheetRow): string | null {
    if (row.cells.some((cell, at) => !headings[at] && cell.trim() !== ''))
      return 'A cell has no heading. Put quotes around text that holds the separator';
    const cells = cellsOf(row, headings);
    namesUnits ||= cells.unit_id !== '';
    const place = firstProblem(
      checkFields({
        table: parseTable(cells.table),
        address: parseInteger(cells.address, ADDRESS),
        unit_id: cells.unit_id
          ? parseInteger(cells.unit_id, TCP_UNIT)
          : accept(unitId ?? settings.defaultUnit ?? 1),
      }),
    );
    if (!place.ok) return place.error;
    const { table, address, unit_id: unit } = place.value;
    return gatherer.add(
      row.line,
      { unitId: unit, functionCode: table, startAddress: address, quantity: 1 },
      cells,
    );
  }

  const badRows = valueRows(rows, header).flatMap((row) => {
    const problem = addRow(row);
    return problem ? skippedRow(row, problem) : [];
  });
  const blocks = gatherer.blocks();
  if (blocks.length > MAX_BLOCKS) return reject(`${TOO_MANY_BLOCKS}, and this map needs ${blocks.length}`);
  if (blocks.length === 0 && badRows.length > 0)
    return reject(`No row of the map can be read. Line ${badRows[0].line}: ${badRows[0].reason}`);
  if (blocks.length === 0 && !settings.target) return reject('The map has no rows below its header');
  const unread = foreign.map((name) => skippedRow(rows[index], `The column “${name}” is not read`));
  return accept({
    settings,
    contents: { ...contents, blocks },
    skipped: [...skipped, ...unread, ...badRows],
    namesUnits,
  });
}
