import { ADDRESS } from '../../constants/limits';
import type { ReadCode } from '../../types/model';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { READ_CODES, TABLES } from '../../values/registers/addressing';
import type { WrittenAddress } from '../spellings/address';
import type { Entry } from './entry';

export type Counting = 'wire' | 'from-1' | 'modicon';

export interface Place {
  /** Absent if the file does not say. */
  table?: ReadCode;
  /** On the wire. */
  address: number;
}

const TABLE_OF_DIGIT = new Map(READ_CODES.map((code) => [Number(TABLES[code].digit), code]));

/** Splits 40001 or 400001 into its table and its number, which counts from 1. */
function splitReference({ number, digits }: WrittenAddress): { table: ReadCode; number: number } | null {
  const size = digits === 6 ? 100_000 : 10_000;
  const table = digits >= 5 && TABLE_OF_DIGIT.get(Math.floor(number / size));
  return table ? { table, number: number % size } : null;
}

function isSurelyReference(address: WrittenAddress): boolean {
  return address.isReference ?? (address.number > ADDRESS.max && splitReference(address) !== null);
}

function readReference(entry: Entry, address: WrittenAddress): { table?: ReadCode; number: number } | null {
  if (address.isReference) return address;
  if (address.digits === 0) return null;
  const stated = entry.table ?? address.table ?? entry.section;
  // A spreadsheet drops the zeros that start a coil's number.
  const isShortCoil = stated
    ? stated === 1 && address.number < 30_000
    : address.digits < 5 && entry.type?.bits === 1;
  return isShortCoil ? { table: 1, number: address.number } : splitReference(address);
}

function notationProblem({ number, digits }: WrittenAddress): string {
  if (digits === 0) return 'A hex address is not in 40001 notation';
  return `${number} is not in 40001 notation${digits < 5 ? ', in which a coil is written as 00001' : ''}`;
}

/** Where the row's address, or another one that it refers to, is on the wire. */
export function placeOf(
  entry: Entry,
  counting: Counting,
  written: WrittenAddress = entry.address,
): Parsed<Place> {
  const read = counting === 'modicon' ? readReference(entry, written) : written;
  if (!read) return reject(notationProblem(written));
  const stated = entry.table ?? written.table;
  if (stated && read.table && stated !== read.table) {
    const [byTable, byAddress] = [stated, read.table].map((table) => TABLES[table].name.toLowerCase());
    return reject(`The table says ${byTable}, but the address says ${byAddress}`);
  }
  const address = read.number - (counting === 'wire' ? 0 : 1);
  if (address < ADDRESS.min) return reject(`There is no address ${written.number} when counting from 1`);
  if (address > ADDRESS.max) return reject(`${written.number} is past the last address, ${ADDRESS.max}`);
  return accept({ table: stated ?? read.table ?? entry.section, address });
}

/**
 * Only a map of wire addresses has a 0, and only one in 400001 notation goes past 65536.
 * Nothing else settles it: 40500 is a wire address in real files.
 */
export function possibleCountings(entries: Entry[]): Counting[] {
  const count = (test: (address: WrittenAddress) => unknown): number =>
    entries.reduce((sum, { address }) => sum + (test(address) ? 1 : 0), 0);
  if (count(({ number }) => number === 0) > 0) {
    const isStray =
      count((address) => address.number >= 10_000 && splitReference(address)) > entries.length / 2;
    return isStray ? ['wire', 'modicon'] : ['wire'];
  }
  // A stray row must not settle it.
  if (count(isSurelyReference) > entries.length / 4) return ['modicon'];
  return count(splitReference) > 0 ? ['wire', 'from-1', 'modicon'] : ['wire', 'from-1'];
}
