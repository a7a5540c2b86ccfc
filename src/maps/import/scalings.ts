import { SCALE_EXPONENT } from '../../constants/limits';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { cellsOf, headingOf, type MapSheet } from '../columns/mapSheet';
import type { WrittenAddress } from '../spellings/address';
import { isNothing, quoted } from '../spellings/cellText';
import { decimalMarkOf, readFactor, readNumber, readScale, type Scale } from '../spellings/scale';
import { readUnit, type ScaledUnit } from '../spellings/unit';
import type { Scaling } from './entry';

const SCALING_ROLES = ['scale', 'unit', 'divisor', 'offset', 'decimals', 'formula'] as const;

/** A column such as "Resolution" gives the unit with the scale: `0.1 °C`. */
function readScaleCell(cell: string, decimalMark?: string): Parsed<ScaledUnit> {
  const scale = readScale(cell, decimalMark);
  if (scale.ok) return accept({ unit: '', scale: scale.value });
  const withUnit = readUnit(cell, decimalMark);
  return withUnit.ok && withUnit.value.unit && /^\d/.test(cell) ? withUnit : scale;
}

/** `0.1V` beside a factor of 10 or 0.1 says one thing twice. */
function isRepeated(a: Scale, b: Scale): boolean {
  if (a.kind !== 'factor' || b.kind !== 'factor') return false;
  const [isSame, isInverse] = [a.factor === b.factor, a.factor * b.factor === 1];
  if (!a.operator || !b.operator) return isSame || isInverse;
  return a.operator === b.operator ? isSame : isInverse;
}

/** Several columns may give a scale, as long as they give the same one. */
function oneScale(stated: [cell: string, scale: Parsed<Scale | null>][]): Parsed<Scale | null> {
  let found: { cell: string; scale: Scale } | undefined;
  for (const [cell, scale] of stated) {
    if (!scale.ok) return scale;
    if (!scale.value) continue;
    if (found && !isRepeated(found.scale, scale.value))
      return reject(`Two scales: ${quoted(found.cell)} and ${quoted(cell)}`);
    found ??= { cell, scale: scale.value };
  }
  return accept(found?.scale ?? null);
}

function readScaling(cells: string[], decimalMark?: string): Parsed<Scaling> {
  const [scaleCell, unitCell, divisorCell, offsetCell, decimalsCell, formulaCell] = cells;
  const scaled = readScaleCell(scaleCell, decimalMark);
  if (!scaled.ok) return scaled;
  const unit = readUnit(unitCell, decimalMark);
  if (!unit.ok) return unit;
  const offset = isNothing(offsetCell) ? accept(0) : readNumber(offsetCell, decimalMark);
  if (!offset.ok) return reject(`The offset ${offset.error}`);
  const hasDivisor = !isNothing(divisorCell);
  const factor = scaled.value.scale;
  const scale = oneScale([
    [unitCell, accept(unit.value.scale)],
    // Beside a divisor, a factor is the multiplier.
    [
      scaleCell,
      accept(
        hasDivisor && factor?.kind === 'factor' ? { ...factor, operator: factor.operator ?? '*' } : factor,
      ),
    ],
    [divisorCell, hasDivisor ? readFactor(divisorCell, '/', decimalMark) : accept(null)],
    [formulaCell, readScale(formulaCell, decimalMark)],
  ]);
  if (!scale.ok) return scale;
  return accept({
    unit: unit.value.unit || scaled.value.unit,
    scale: scale.value,
    offset: offset.value,
    decimals: /^\d$/.test(decimalsCell) ? Number(decimalsCell) : undefined,
  });
}

/** No factor is 0 or −2, so a column of such small numbers may be exponents. */
function mayBeExponents(cells: string[], heading: string): boolean {
  const numbers = [...new Set(cells)]
    .filter((cell) => /^[-+\d.,]+$/.test(cell) && !isNothing(cell))
    .map(Number);
  const areSmall = numbers.every(
    (number) => Number.isInteger(number) && Math.abs(number) < SCALE_EXPONENT.max,
  );
  return areSmall && (/expo|power/i.test(heading) || numbers.some((number) => number <= 0));
}

/** Finds the row that a scale such as `W_SF` names. Of several with that name, the nearest is not always the one. */
function rowsByName(names: string[]): Map<string, number | null> {
  const rows = new Map<string, number | null>();
  names.forEach((name, index) => rows.set(name.toLowerCase(), rows.has(name.toLowerCase()) ? null : index));
  return rows;
}

/** Reads the scaling of the row with a given index. */
export function scalingReader(
  sheet: MapSheet,
  addresses: (WrittenAddress | null)[],
): (index: number) => Parsed<Scaling> {
  const columns = SCALING_ROLES.map((role) => cellsOf(sheet, role));
  const [scales, units, divisors, offsets] = columns.map((cells) => [...new Set(cells)]);
  const decimalMark = decimalMarkOf([
    ...scales,
    ...units.filter((cell) => /^0[.,]\d+\D*$/.test(cell)),
    ...divisors,
    ...offsets,
  ]);
  const hasExponents = mayBeExponents(scales, headingOf(sheet, 'scale'));
  const hasScales = ![...scales, ...divisors].every(isNothing) || units.some((cell) => /^0[.,]\d/.test(cell));
  let named: Map<string, number | null> | undefined;

  function read([scale, ...others]: string[]): Parsed<Scaling> {
    const isName = /^[a-z]/i.test(scale) && !readScale(scale).ok;
    const row = isName ? (named ??= rowsByName(cellsOf(sheet, 'name'))).get(scale.toLowerCase()) : undefined;
    if (row === null) return reject(`The scale ${quoted(scale)} is the name of more than one row`);
    const scaleAddress = addresses[row ?? -1] ?? undefined;
    const scaling = readScaling([scaleAddress ? '' : scale, ...others], decimalMark);
    if (!scaling.ok) return scaling;
    const exponent = hasExponents && /^[-+]?\d$/.test(scale) ? Number(scale) : undefined;
    const mayImplyPoint = !hasScales && !scaling.value.scale && Boolean(scaling.value.decimals);
    return accept({ ...scaling.value, exponent, scaleAddress, mayImplyPoint });
  }

  const known = new Map<string, Parsed<Scaling>>();
  return (index) => {
    const cells = columns.map((column) => column[index]);
    const key = cells.join('\0');
    const scaling = known.get(key) ?? read(cells);
    known.set(key, scaling);
    return scaling;
  };
}
