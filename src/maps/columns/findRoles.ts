import { readAccess } from '../spellings/access';
import { addressReader } from '../spellings/address';
import { readOrder } from '../spellings/byteOrder';
import { isNothing, remembered } from '../spellings/cellText';
import { findNameList } from '../spellings/nameList';
import { readScale } from '../spellings/scale';
import { readSign } from '../spellings/sign';
import { readTable } from '../spellings/table';
import { isCommonUnit } from '../spellings/unit';
import { readType } from '../spellings/valueType';
import { type Hints, hintsOf, POSSIBLE, SURE } from './headings';
import type { Role, Roles } from './roles';

interface Sample {
  heading: string;
  hints: Hints;
  /** Those that hold something. */
  cells: string[];
  /** Their share of the rows. */
  fill: number;
}

/** How well a column suits a role, given how sure its heading makes that role. 0 rules it out. */
type Judge = (column: Sample, hint: number) => number;

/** The share of cells that must suit a role, with a heading that suggests it and without. */
const SOME = 0.3;
const NEARLY_ALL = 0.8;

const FEW = 0.1;
const WIDEST_NUMBER = 4;
const SAMPLE_CELLS = 200;
const POWER_OF_TEN = /^(1\/|[x*])?(10*([.,]0)?|0[.,]0*1)$/i;
const CODE = /^[a-z]?\d{1,2}$/i;
const FLAG = /^(r|w|r\/?[wo-]|wo|true|false|yes|no|x|(read|write)(able|[\W_]|only|and|write)*)$/i;

function share(cells: string[], suits: (cell: string) => unknown): number {
  return cells.length === 0 ? 0 : cells.filter(remembered(suits)).length / cells.length;
}

function variety({ cells }: Sample): number {
  return cells.length === 0 ? 0 : new Set(cells).size / cells.length;
}

function isUnnamed({ hints }: Sample): boolean {
  return Object.keys(hints).length === 0;
}

/** Addresses go up, mostly in small steps, and start again with each table. */
function holdsAddresses({ heading, cells }: Sample): boolean {
  const numbers = cells.map(addressReader(heading, cells)).map((address) => address?.number ?? NaN);
  const steps = numbers.slice(1).map((number, index) => number - numbers[index]);
  const rises = steps.filter((step) => step > 0 && (step <= WIDEST_NUMBER || steps.length > 3));
  return rises.length > 0.6 * steps.length;
}

/** R/W, or yes and no. */
function holdsFlags({ cells }: Sample): boolean {
  return share(cells, (cell) => FLAG.test(cell)) >= NEARLY_ALL;
}

/** For contents that give a role away. Under a sure heading they may be anything, and are asked about later. */
function byContents(suits: (cell: string, hint: number) => unknown): Judge {
  return (column, hint) => {
    if (!hint && Object.values(column.hints).includes(SURE)) return 0;
    const fit = share(column.cells, (cell) => suits(cell, hint));
    if (fit >= (hint ? SOME : NEARLY_ALL)) return hint + 4 * fit * column.fill;
    return hint === SURE && column.fill > 0 && !holdsFlags(column) ? 1 : 0;
  };
}

function byHeading(suits: RegExp): Judge {
  return ({ cells }, hint) => (hint && share(cells, (cell) => suits.test(cell)) >= SOME ? hint : 0);
}

/** Under a heading that says so, unreadable addresses are reported. Another column of numbers is no stand-in. */
const judgeAddress: Judge = (column, hint) => {
  const { heading, cells, fill } = column;
  if (!hint && !isUnnamed(column)) return 0;
  const fit = share(cells, addressReader(heading, cells));
  const isCalledSo =
    hint > POSSIBLE && share(cells, (cell) => /\d/.test(cell) && !readType(cell)) >= NEARLY_ALL;
  if (!isCalledSo && (fit < (hint ? SOME : NEARLY_ALL) || (!hint && variety(column) < SOME))) return 0;
  const countsRows = cells.every((cell, index) => cell === String(index + 1));
  return (hint > POSSIBLE ? 10 : 0) + hint + 3 * fit * fill + 2 * variety(column) - (countsRows ? 0.5 : 0);
};

// A lone digit or letter is a table only under a heading that says so.
const namesTable = (cell: string, hint: number = 0): unknown =>
  (hint > POSSIBLE || !/^(\w|0x\w+|[-+\d.,/ ]+)$/i.test(cell)) && readTable(cell);

const judgeKnownTypes = byContents((cell, hint) => {
  const type = readType(cell);
  return type && (hint || type.kind !== 'foreign');
});

/** "Type" may head tables, of which "coil" is a type too, or a maker's own codes. */
const judgeType: Judge = (column, hint) => {
  const { cells, hints } = column;
  if (share(cells, namesTable) >= NEARLY_ALL) return 0;
  const holdsCodes = hint > POSSIBLE && hints.table && share(cells, (cell) => CODE.test(cell)) >= NEARLY_ALL;
  return judgeKnownTypes(column, hint) || (holdsCodes ? 0.5 : 0);
};

/** A scale that is passed over gives wrong values, so a column of 1, 10 and 0.1 counts under any unknown heading. */
const judgeScale: Judge = (column, hint) => {
  const { cells } = column;
  if (cells.length === 0 || holdsFlags(column)) return 0;
  if (hint) {
    const fit = share(cells, (cell) => readScale(cell).ok);
    return hint > POSSIBLE || fit >= SOME ? hint + fit : 0;
  }
  const hasFactors = share(cells, (cell) => POWER_OF_TEN.test(cell)) >= NEARLY_ALL;
  return isUnnamed(column) && hasFactors && cells.some((cell) => cell !== '1') ? 1 : 0;
};

const judgeUnit: Judge = (column, hint) => {
  const fit = share(column.cells, isCommonUnit);
  return hint || (isUnnamed(column) && fit >= 0.5) ? hint + fit : 0;
};

const judgeName: Judge = (column, hint) => {
  const fit = share(column.cells, (cell) => /[^\d\s.,+~-]/.test(cell) && !/^(0x|\d+ ?=)/i.test(cell));
  if (fit < SOME || column.hints.other || holdsFlags(column) || (!hint && variety(column) < SOME)) return 0;
  // A column that repeats a few texts names groups, whatever its heading.
  return ((variety(column) < FEW ? 0 : hint) + 2 * fit + variety(column)) * column.fill;
};

const judgeValues: Judge = ({ cells, fill, hints }) => (hints.notes ? 0 : share(cells, findNameList) * fill);

const judgeNotes: Judge = ({ cells, fill }, hint) => hint && fill * (hint + 20 * share(cells, findNameList));

/** A column of nothing but `W` may hold watts, or mark what can be written too. */
const judgeAccess: Judge = ({ cells }, hint) =>
  hint ||
  (share(cells, readAccess) >= NEARLY_ALL ? share(cells, (cell) => readAccess(cell) === 'readable') : 0);

/** In the order in which the roles take their columns. */
const JUDGES: Record<Role, Judge> = {
  address: judgeAddress,
  type: judgeType,
  table: byContents(namesTable),
  sign: (column, hint) => (hint ? column.fill : byContents((cell) => readSign(cell, ''))(column, hint)),
  order: (column, hint) => (hint ? column.fill : byContents(readOrder)(column, hint)),
  unitId: byHeading(/^\d+$/),
  end: byHeading(/\d/),
  length: byHeading(/^\d+ ?[a-z]*$/i),
  bit: byHeading(/\d/),
  decimals: byHeading(/^\d$/),
  divisor: byHeading(/./),
  scale: judgeScale,
  formula: byHeading(/./),
  // Beside an address, "Offset" is often the same address counted another way.
  offset: (column, hint) => (column.fill > 0 && !holdsAddresses(column) ? hint : 0),
  unit: judgeUnit,
  name: judgeName,
  values: judgeValues,
  notes: judgeNotes,
  access: judgeAccess,
};

/** Reads on until it has enough cells, so a column that starts far down is still seen. */
function sampleOf(heading: string, rows: string[][], column: number): Sample {
  const cells: string[] = [];
  let seen = 0;
  while (seen < rows.length && cells.length < SAMPLE_CELLS) {
    const cell = rows[seen++][column];
    if (cell && !isNothing(cell)) cells.push(cell);
  }
  return { heading, hints: hintsOf(heading), cells, fill: seen && cells.length / seen };
}

/** Gives each role the free column whose heading and contents suit it best, the leftmost on a tie. */
export function findRoles(headings: string[], rows: string[][]): Roles {
  const free = new Map(headings.map((heading, index) => [index, sampleOf(heading, rows, index)]));
  const roles: Roles = {};
  for (const [role, judge] of Object.entries(JUDGES) as [Role, Judge][]) {
    let best = 0;
    for (const [index, column] of free) {
      const score = judge(column, column.hints[role] ?? 0);
      if (score > best) [best, roles[role]] = [score, index];
    }
    free.delete(roles[role] ?? -1);
  }
  return roles;
}
