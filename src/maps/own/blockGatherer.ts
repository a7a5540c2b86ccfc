import type { NewBlock, ReadRange } from '../../types/model';
import { accept, type Parsed } from '../../values/input/parsed';
import { readsRegister, spanText } from '../../values/registers/addressing';
import { blocksFor } from '../blocksFor';
import { claimPlaces, type MapValue, widthOf } from '../mapValue';
import { type BlockNote, looksLikeDate, parseRange, rangeText } from './blockLines';
import type { RowCells } from './header';
import { parseRegisterCells } from './registerCells';

/** Rows that must not overlap: those of one block, or those of one unit that name no block. */
interface Group {
  unitId: number;
  note?: BlockNote;
  values: MapValue[];
  /** The line that took each address of each table. */
  takenBy: Map<number, number>;
}

const keyOf = (note: BlockNote): string => `${note.unitId} ${note.functionCode} ${rangeText(note)}`;

function blocksOf({ unitId, note, values }: Group): NewBlock[] {
  if (!note) return blocksFor(values, { unitIds: [unitId] });
  const { functionCode, startAddress, quantity, displayMode } = note;
  const [{ address, settings }] = values;
  const standsForBlock =
    values.length === 1 &&
    address === startAddress &&
    Object.values(settings).every((setting) => (setting ?? '') === '');
  const registers = standsForBlock
    ? {}
    : Object.fromEntries(values.map((value) => [value.address, value.settings]));
  return [{ unitId, functionCode, startAddress, quantity, displayMode, registers }];
}

/** Sorts a file's rows into blocks, in the order in which the blocks first appear. */
export class BlockGatherer {
  private readonly groups = new Map<string, Group>();
  private readonly notes: Map<string, BlockNote>;
  private readonly dateLike: BlockNote[];

  constructor(notes: BlockNote[]) {
    this.notes = new Map(notes.map((note) => [keyOf(note), note]));
    this.dateLike = notes.filter((note) => note.copy === 1 && looksLikeDate(note));
  }

  /** `place` is the row's first address. Gives the reason if the row cannot be taken. */
  add(line: number, place: ReadRange, cells: RowCells): string | null {
    const { unitId, functionCode, startAddress: address } = place;
    const found = cells.block ? this.noteFor(cells.block, place) : accept(undefined);
    if (!found.ok) return found.error;
    const note = found.value;
    const isAsSaved = note?.asSaved.includes(address) ?? false;
    const settings = parseRegisterCells(cells, { address, block: note, isAsSaved });
    if (!settings.ok) return settings.error;

    const value = { functionCode, address, settings: settings.value };
    const displayMode = settings.value.displayMode ?? note?.displayMode ?? null;
    const width = isAsSaved ? 1 : widthOf({ ...value, settings: { ...settings.value, displayMode } });
    if (address + width > 0x10000) return 'The value runs past address 65535';
    if (note && !(readsRegister(note, place, address) && readsRegister(note, place, address + width - 1)))
      return `Block ${rangeText(note)} does not read ${spanText(address, width)}`;

    const key = note ? keyOf(note) : String(unitId);
    const group: Group = this.groups.get(key) ?? { unitId, note, values: [], takenBy: new Map() };
    // A row that is taken as saved may lie under a wider one, so it counts as in a table of its own.
    const first = ((isAsSaved ? 0 : functionCode) << 16) + address;
    const taken = claimPlaces(group.takenBy, first, width, line);
    if (taken) return `Line ${taken.owner} already uses address ${taken.place & 0xffff}`;
    group.values.push(value);
    this.groups.set(key, group);
    return null;
  }

  blocks(): NewBlock[] {
    return [...this.groups.values()].flatMap(blocksOf);
  }

  private noteFor(text: string, place: ReadRange): Parsed<BlockNote> {
    const range = parseRange(text, place.unitId, place.functionCode);
    if (range.ok) return accept(this.notes.get(keyOf(range.value)) ?? range.value);
    const lost = this.dateLike.find((note) => readsRegister(note, place, place.startAddress));
    return lost ? accept(lost) : range;
  }
}
