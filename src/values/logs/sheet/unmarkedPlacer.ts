import type { LogRow } from '../../../types/model';
import type { Placer, SheetColumn, SheetSink } from './placer';

// A log of format 1 has no marks, so its cycles and columns are worked out from its rows.

const MAX_WORDS = 4;

/** A register under one alias, in one of the blocks that read it. */
interface Slot {
  column: SheetColumn;
  /** The column of its last value, which also takes its failures. */
  id: number;
  /** By the length of `raw`, since each width is another value. */
  ids: Map<number, number>;
}

interface Register {
  /** The key of the next address. */
  next: string;
  seenIn: number;
  /** How often it has come before in cycle `seenIn`. */
  repeats: number;
  /** The last cycle in which a reading began with it. */
  ledIn: number;
  /** By `repeats`, then by alias. */
  slots: Map<string, Slot>[];
}

/** A log can start in mid-cycle. The cycle's first register is then the one that follows the poll's rest. */
export function openingRegister(firstRows: LogRow[]): string {
  let longest = { register: '', gapMs: 0 };
  const first = firstRows[0][1];
  for (let index = 1; index < firstRows.length; index++) {
    const [timestamp, register, , , , error] = firstRows[index];
    const gapMs = Date.parse(timestamp) - Date.parse(firstRows[index - 1][0]);
    if (register === first && gapMs !== 0) return longest.gapMs > 2 * gapMs ? longest.register : first;
    // The wait before a failure may be a timeout.
    if (!error && gapMs > longest.gapMs) longest = { register, gapMs };
  }
  return first;
}

/** A cycle begins at the opening register, or where a reading begins for the second time. */
export class UnmarkedPlacer implements Placer {
  readonly columns: (SheetColumn | null)[] = [];
  private readonly registers = new Map<string, Register>();
  private valueColumns = 0;
  private cycle = 0;
  private timestamp = '';
  private expected = '';

  constructor(
    private readonly sink: SheetSink,
    private readonly opening: string,
  ) {}

  get leastColumns(): number {
    return Math.max(this.valueColumns, this.columns.length / MAX_WORDS);
  }

  place(rows: LogRow[]): void {
    for (let index = 0; index < rows.length; index++) {
      const row = rows[index];
      const { 0: timestamp, 1: key, 2: alias } = row;
      const register = this.registers.get(key) ?? this.addRegister(key);
      if (key !== this.expected || timestamp !== this.timestamp) this.beginReading(register, row);
      this.expected = register.next;
      register.repeats = register.seenIn === this.cycle ? register.repeats + 1 : 0;
      register.seenIn = this.cycle;
      const slots = (register.slots[register.repeats] ??= new Map());
      this.fill(slots.get(alias) ?? this.addSlot(slots, row), row);
    }
  }

  private beginReading(register: Register, { 0: timestamp, 1: key }: LogRow): void {
    if (key === this.opening || register.ledIn === this.cycle) {
      this.cycle++;
      this.sink.beginCycle(timestamp);
    }
    register.ledIn = this.cycle;
    this.timestamp = timestamp;
  }

  private fill(slot: Slot, row: LogRow): void {
    const { 3: raw, 4: value } = row;
    if (value) slot.id = slot.ids.get(raw.length) ?? this.addWidth(slot, raw.length);
    if (value || !raw) this.sink.cell(slot.id, row);
    else if (slot.ids.size === 0) this.columns[slot.id] = null;
  }

  private addRegister(key: string): Register {
    const next = key.replace(/\d+$/, (address) => String(Number(address) + 1));
    const register = { next, seenIn: 0, repeats: 0, ledIn: 0, slots: [] };
    this.registers.set(key, register);
    return register;
  }

  private addSlot(slots: Map<string, Slot>, [, register, alias]: LogRow): Slot {
    const column = { register, unitName: '', alias, unit: '', isText: false };
    const slot = { column, id: this.columns.push(column) - 1, ids: new Map() };
    slots.set(alias, slot);
    return slot;
  }

  private addWidth({ column, id: firstId, ids }: Slot, rawLength: number): number {
    const id = ids.size === 0 ? firstId : this.columns.length;
    this.columns[id] = column;
    ids.set(rawLength, id);
    this.valueColumns++;
    return id;
  }
}
