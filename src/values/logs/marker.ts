import { MAX_SHEET_COLUMNS } from '../../constants/limits';
import type { Block, Connection, LogLayout, LogMark, LogPause } from '../../types/model';
import { SWAPPED_TEXT, TEXT } from '../codecs/text';
import { unitSettings } from '../connections/units';
import { readsRegister, registerKey } from '../registers/addressing';
import { type Row, rowsOf } from '../registers/rows';
import { logTimestamp } from './logRows';
import { sameScale } from './rescaling';

interface Column {
  id: number;
  /** The row that filled it last. */
  row: Row;
}

type BlocksById = Map<string, Block>;

function isStillRead({ block, address }: Row, blocks: BlocksById): boolean {
  const current = blocks.get(block.id);
  return current !== undefined && readsRegister(current, block, address);
}

/** Notes for one log what its rows alone do not tell a spreadsheet: cycles, pauses, columns and units. */
export class Marker {
  private cycle = 0;
  private layoutCount = 0;
  private columnCount = 0;
  private readonly pauses: LogPause[] = [];
  private readonly layouts = new WeakMap<Block, { id: number; unitName: string }>();
  private readonly columnsByRegister = new Map<string, Column[]>();

  beginCycle(): void {
    this.cycle++;
  }

  notePause(at: number, lengthMs: number): void {
    this.pauses.push([logTimestamp(at), lengthMs]);
  }

  mark(block: Block, connection: Connection): LogMark {
    const mark = this.layoutMark(block, connection);
    if (this.pauses.length > 0) mark[2] = { ...mark[2], pauses: this.pauses.splice(0) };
    return mark;
  }

  private layoutMark(block: Block, connection: Connection): LogMark {
    const unitName = unitSettings(connection, block.unitId).name;
    const known = this.layouts.get(block);
    if (known?.unitName === unitName) return [this.cycle, known.id];
    const id = this.layoutCount++;
    this.layouts.set(block, { id, unitName });
    // Such a log gives no spreadsheet, so its further columns need not slow it down.
    const values = this.columnCount > MAX_SHEET_COLUMNS ? [] : this.valuesOf(block, connection);
    return [this.cycle, id, { layout: { unitName, values } }];
  }

  private valuesOf(block: Block, connection: Connection): LogLayout['values'] {
    const blocks = new Map(connection.blocks.map((other) => [other.id, other]));
    return rowsOf(block).flatMap((row) => {
      const values: LogLayout['values'] = Array(row.width).fill(null);
      const isText = row.codec === TEXT || row.codec === SWAPPED_TEXT;
      if (row.mode) values[0] = [this.columnFor(row, blocks), row.unit, isText];
      return values;
    });
  }

  /** A value keeps its column through edits, and when another block takes it over. Blocks that overlap get one each. */
  private columnFor(row: Row, blocks: BlocksById): number {
    const key = registerKey(row.block, row.address);
    const columns = this.columnsByRegister.get(key) ?? [];
    const alike = columns.filter((column) => sameScale(column.row, row));
    const kept =
      alike.find((column) => column.row.block.id === row.block.id) ??
      alike.find((column) => !isStillRead(column.row, blocks));
    if (kept) {
      kept.row = row;
      return kept.id;
    }
    this.columnsByRegister.set(key, [...columns, { id: this.columnCount, row }]);
    return this.columnCount++;
  }
}
