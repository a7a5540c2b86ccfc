import type { ReadCode, ReadRange } from '../../types/model';

interface Table {
  name: string;
  /** As in the log: `U1.HR0`. */
  short: string;
  /** The first digit of the manuals' notation. */
  digit: string;
  writable: boolean;
}

export const TABLES: Record<ReadCode, Table> = {
  1: { name: 'Coils', short: 'CO', digit: '0', writable: true },
  2: { name: 'Discrete inputs', short: 'DI', digit: '1', writable: false },
  3: { name: 'Holding registers', short: 'HR', digit: '4', writable: true },
  4: { name: 'Input registers', short: 'IR', digit: '3', writable: false },
};

export const READ_CODES: ReadCode[] = [1, 2, 3, 4];

export function spanText(start: number, count: number): string {
  return count > 1 ? `${start}–${start + count - 1}` : String(start);
}

export function placeText(code: ReadCode, start: number, count: number): string {
  const { name } = TABLES[code];
  return `${count === 1 ? name.slice(0, -1) : name} ${spanText(start, count)}`;
}

/** Address 0 of the holding registers is 40001. */
export function manualSpanText(code: ReadCode, start: number, count: number): string {
  const digits = start + count > 9999 ? 5 : 4;
  const ends = count > 1 ? [start + 1, start + count] : [start + 1];
  return ends.map((number) => TABLES[code].digit + String(number).padStart(digits, '0')).join('–');
}

export function registerKey({ unitId, functionCode }: ReadRange, address: number): string {
  return `U${unitId}.${TABLES[functionCode].short}${address}`;
}

/** What a number such as 40001 or 300001 usually means in a manual. */
export function readManualNotation(text: string): Pick<ReadRange, 'functionCode' | 'startAddress'> | null {
  const [, digit, number] = /^([0134])(\d{4,5})$/.exec(text.trim()) ?? [];
  const functionCode = READ_CODES.find((code) => TABLES[code].digit === digit);
  const startAddress = Number(number) - 1;
  return functionCode && startAddress >= 0 && startAddress <= 0xffff ? { functionCode, startAddress } : null;
}

/** Whether `range` reads this address of the unit and table of `like`. */
export function readsRegister(range: ReadRange, like: ReadRange, address: number): boolean {
  return (
    address >= range.startAddress &&
    address < range.startAddress + range.quantity &&
    range.unitId === like.unitId &&
    range.functionCode === like.functionCode
  );
}

export function sameRange(a: ReadRange, b: ReadRange): boolean {
  return (
    a.unitId === b.unitId &&
    a.functionCode === b.functionCode &&
    a.startAddress === b.startAddress &&
    a.quantity === b.quantity
  );
}

/** Whether they have an address of one table in common, whatever their units. */
export function overlap(a: ReadRange, b: ReadRange): boolean {
  return (
    a.functionCode === b.functionCode &&
    a.startAddress < b.startAddress + b.quantity &&
    b.startAddress < a.startAddress + a.quantity
  );
}
