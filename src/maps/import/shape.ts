import { isBitCode, MAX_QUANTITY } from '../../modbus/pdu/pdu';
import type { ModeId, Order32, ReadCode, RegisterSettings } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { countText } from '../../values/numbers/counts';
import { TABLES } from '../../values/registers/addressing';
import { ORDER_64 } from '../spellings/byteOrder';
import { quoted } from '../spellings/cellText';
import { registersOf, type ValueType } from '../spellings/valueType';
import type { Entry } from './entry';

/** A type with its size settled. */
export interface Shape {
  kind: ValueType['kind'];
  /** In addresses. */
  width: number;
  isSwapped?: boolean;
}

const PART_OF_REGISTER = reject('Part of a register');

/** `string[8]` is 8 registers to one maker and 8 characters to another. The next address tells which. */
function textWidth({ size, isSizeInRegisters }: ValueType, { length, room }: Entry): number | undefined {
  // A length that runs into the next row counts characters.
  if (length) return length > room && length <= 2 * room ? Math.ceil(length / 2) : length;
  if (!size) return undefined;
  const inRegisters = room === size || (isSizeInRegisters && room > size);
  return inRegisters ? size : Math.ceil(size / 2);
}

function textShape(type: ValueType, entry: Entry): Parsed<Shape> {
  const width = textWidth(type, entry);
  if (!width) return reject('A text without a length');
  if (width > MAX_QUANTITY[3]) return reject(`A text of more than ${MAX_QUANTITY[3]} registers`);
  return accept({ kind: 'text', width, isSwapped: type.isSwapped });
}

function numberShape(type: ValueType, entry: Entry): Parsed<Shape> {
  const isInteger = type.kind === 'int' || type.kind === 'uint';
  const kind = type.kind === 'bit' ? 'uint' : (isInteger && entry.sign) || type.kind;
  const width = registersOf(type);
  const { length = width, room } = entry;
  // A length may count values, or be a slip that the next address shows up.
  if (length === width || room === width || (length === 1 && room > width)) return accept({ kind, width });
  if (type.isUnsized && (length === 2 || length === 4)) return accept({ kind, width: length });
  const name = entry.type ? quoted(entry.typeText) : 'the chosen type';
  return reject(`${countText(length, 'register')} long, but ${name} takes ${width}`);
}

function bitShape({ type, typeText, length = 1, address }: Entry, table: ReadCode): Parsed<Shape> {
  if (address.isPart) return PART_OF_REGISTER;
  if (length > 1) return reject(`One row for ${length} addresses`);
  return !type || (type.bits > 0 && type.bits <= 16)
    ? accept({ kind: 'bit', width: 1 })
    : reject(`${TABLES[table].name} are bits, and cannot hold ${quoted(typeText)}`);
}

export function shapeOf(entry: Entry, table: ReadCode, chosenType: ValueType | null): Parsed<Shape> {
  if (isBitCode(table)) return bitShape(entry, table);
  const type = entry.type ?? chosenType;
  if (!type) return reject(`The type ${quoted(entry.typeText)} is not known`);
  if (type.kind === 'foreign') return reject(`The type ${quoted(entry.typeText)} cannot be shown`);
  if (entry.address.isPart || type.kind === 'part') return PART_OF_REGISTER;
  if (type.kind === 'text') return textShape(type, entry);
  if (type.bits <= 16 && type.isSwapped)
    return reject(`The type ${quoted(entry.typeText)} swaps the bytes of one register, which no mode does`);
  return entry.isShared && type.bits < 16 ? PART_OF_REGISTER : numberShape(type, entry);
}

export function isNumber({ kind }: Shape): boolean {
  return kind !== 'bit' && kind !== 'text';
}

export function hasOrder({ kind, width }: Shape): boolean {
  return width > 1 && kind !== 'text';
}

export function displayOf(
  { kind, width, isSwapped }: Shape,
  order: Order32,
): Pick<RegisterSettings, 'displayMode' | 'showAs'> {
  if (kind === 'bit') return { displayMode: null };
  if (kind === 'text')
    return { displayMode: null, showAs: `${isSwapped ? 'text-swapped' : 'text'}:${width}` };
  const isUnsigned = kind !== 'int' && kind !== 'float';
  if (width === 1) return { displayMode: `${kind === 'flags' ? 'hex' : kind}16` as ModeId };
  if (width === 2) return { displayMode: `${isUnsigned ? 'uint' : kind}32-${order}` };
  const displayMode: ModeId = `${isUnsigned ? 'int' : kind}64-${ORDER_64[order]}`;
  return isUnsigned ? { displayMode, showAs: 'unsigned' } : { displayMode };
}
