import { MAX_TEXT_LENGTH, TCP_UNIT } from '../../constants/limits';
import type { Order32, ReadCode } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { parseInteger } from '../../values/input/typedNumber';
import { cellsOf, headingOf, type MapSheet } from '../columns/mapSheet';
import { type Role, ROLE_LABELS, ROLES } from '../columns/roles';
import { isWriteOnly } from '../spellings/access';
import { addressReader, type WrittenAddress } from '../spellings/address';
import { readOrder } from '../spellings/byteOrder';
import { isNothing, oneLine, quoted, remembered } from '../spellings/cellText';
import { lengthReader } from '../spellings/length';
import { findNameList } from '../spellings/nameList';
import { readSign } from '../spellings/sign';
import { readTable } from '../spellings/table';
import { isCommonUnit } from '../spellings/unit';
import { readType } from '../spellings/valueType';
import type { Entry } from './entry';
import { scalingReader } from './scalings';

type Columns = Record<Role, string[]>;

const ALL_BITS = /^(0\D+(15|31)|(15|31)\D+0)$/;
const ALL_BITS_OR_SIZE = new RegExp(`${ALL_BITS.source}|^(16|32|64)$`);
/** Many devices refuse a read that includes such a register. */
const RESERVED = /^\W*(reserved?|reserviert|unused|not used|spare|保留|预留)\W*$/i;

/** A separator inside a cell moves the cells after it. In a description at the end of the row, it moves none. */
function isShifted({ headerLength, roles }: MapSheet, cells: string[]): boolean {
  if (headerLength === 0 || cells.length <= headerLength) return false;
  const endsInProse = roles.notes === headerLength - 1 || roles.name === headerLength - 1;
  return !(endsInProse && /^\D/.test(cells[headerLength - 1])) && cells.slice(headerLength).some(Boolean);
}

/** With what other columns add: the last address, and a bit's number. */
function readAddresses(sheet: MapSheet, cells: Columns): (WrittenAddress | null)[] {
  const read = addressReader(headingOf(sheet, 'address'), cells.address);
  // A column that gives every row bit 0 says nothing.
  const hasBits = cells.bit.some((cell) => cell !== '0');
  // Beside 12, 16 is a bit's number. Otherwise it is the value's size.
  const wholeValue = cells.bit.some((cell) => /^1[0-5]$/.test(cell)) ? ALL_BITS : ALL_BITS_OR_SIZE;
  const isBit = remembered((cell) => hasBits && /\d/.test(cell) && !wholeValue.test(cell));
  const isBitUnit = remembered((cell) => /^bit ?\d/i.test(cell));
  return cells.address.map((cell, index) => {
    const address = read(cell);
    if (!address) return null;
    const end = cells.end[index] && read(cells.end[index]);
    if (end && end.number >= address.number) address.length = end.number - address.number + 1;
    if (isBit(cells.bit[index]) || isBitUnit(cells.unit[index])) address.isPart = true;
    return address;
  });
}

/** One answer can stand for one unknown spelling of the order, but not for two. */
function orderReader(cells: string[]): (cell: string) => Parsed<Order32 | undefined> {
  const unknown = [...new Set(cells)].filter((cell) => !readOrder(cell));
  return remembered((cell) =>
    unknown.length > 1 && unknown.includes(cell) && !isNothing(cell) && !/^(false|no|0)$/i.test(cell)
      ? reject(`The byte order ${quoted(cell)} is not understood`)
      : accept(readOrder(cell)),
  );
}

/** A unit is often named only in its first row. */
function readUnitIds(cells: string[]): Parsed<number | undefined>[] {
  const read = remembered((cell) => (isNothing(cell) ? null : parseInteger(cell, TCP_UNIT)));
  let last: Parsed<number | undefined> = read(cells.find(read) ?? '') ?? accept(undefined);
  return cells.map((cell) => (last = read(cell) ?? last));
}

/** Reads the row with a given index. How a cell reads can depend on the rest of its column. */
export function entryReader(sheet: MapSheet): (index: number, section?: ReadCode) => Parsed<Entry> {
  const cells = Object.fromEntries(ROLES.map((role) => [role, cellsOf(sheet, role)])) as Columns;
  const addresses = readAddresses(sheet, cells);
  const types = cells.type.map(remembered(readType));
  const tableOf = remembered(readTable);
  const signOf = remembered((cell) => readSign(cell, headingOf(sheet, 'sign') || ROLE_LABELS.sign));
  const lengthOf = remembered(lengthReader(headingOf(sheet, 'length'), cells.length, types));
  const orderOf = orderReader(cells.order.filter((_, index) => (types[index]?.bits ?? Infinity) > 16));
  const scalingOf = scalingReader(sheet, addresses);
  const listOf = remembered(findNameList);
  const isMeasure = remembered(isCommonUnit);
  const barsReads = remembered(isWriteOnly);
  const unitIds = readUnitIds(cells.unitId);

  return (index, section) => {
    const row = sheet.rows[index];
    const address = addresses[index];
    if (isShifted(sheet, row.cells))
      return reject('More cells than the header: put quotes around a cell that holds the separator');
    if (!address)
      return reject(
        isNothing(cells.address[index]) ? 'No address' : `${quoted(cells.address[index])} is not an address`,
      );
    if ((cells.name[index] ? [cells.name[index]] : row.cells).some((cell) => RESERVED.test(cell)))
      return reject('Reserved');
    const unitId = unitIds[index];
    if (!unitId.ok) return reject(`Unit ID: ${unitId.error}`);
    const scaling = scalingOf(index);
    if (!scaling.ok) return scaling;
    const order = orderOf(cells.order[index]);
    if (!order.ok) return order;
    // The numbers in the description of a measured value are examples or limits.
    const notes = isMeasure(scaling.value.unit) ? '' : cells.notes[index];
    return accept({
      row,
      unitId: unitId.value,
      address,
      table: tableOf(cells.table[index]),
      tableText: cells.table[index],
      section,
      type: types[index],
      typeText: cells.type[index],
      sign: signOf(cells.sign[index]),
      length: address.length ?? lengthOf(cells.length[index]),
      room: Infinity,
      isShared: false,
      isWriteOnly: barsReads(cells.access[index] || cells.table[index]),
      order: cells.order[index] === '' ? types[index]?.order : order.value,
      name: oneLine(
        [cells.name[index], cells.notes[index]].find((cell) => !isNothing(cell)) ?? '',
        MAX_TEXT_LENGTH,
      ),
      scaling: scaling.value,
      nameList: listOf(cells.values[index]) ?? listOf(cells.unit[index]) ?? listOf(notes),
    });
  };
}
