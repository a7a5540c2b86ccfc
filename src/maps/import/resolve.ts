import { ADDRESS } from '../../constants/limits';
import { isBitCode } from '../../modbus/pdu/pdu';
import type { Order32, ReadCode, RegisterSettings } from '../../types/model';
import { checkKind } from '../../values/codecs/kinds';
import { parseNames } from '../../values/codecs/nameList';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { DEFAULT_MODE } from '../../values/registers/displayModes';
import { BLANK_REGISTER } from '../../values/registers/rows';
import type { MapValue } from '../mapValue';
import type { NameList } from '../spellings/nameList';
import type { ValueType } from '../spellings/valueType';
import { type Counting, placeOf } from './counting';
import type { Entry, Scaling } from './entry';
import { displayOf, type Shape, shapeOf } from './shape';

export type FactorUse = 'multiply' | 'divide' | 'power';

/** An answer to every question. */
export interface Decisions {
  counting: Counting;
  table: ReadCode;
  type: ValueType;
  order: Order32;
  factors: FactorUse;
}

export interface Layout {
  table: ReadCode;
  address: number;
  shape: Shape;
}

export function layoutOf(entry: Entry, decisions: Decisions): Parsed<Layout> {
  const place = placeOf(entry, decisions.counting);
  if (!place.ok) return place;
  const { table = decisions.table, address } = place.value;
  const shape = shapeOf(entry, table, decisions.type);
  if (!shape.ok) return shape;
  // Such a row is likely a coil or a discrete input, and the register of that number is something else.
  if (
    entry.type?.kind === 'bit' &&
    !isBitCode(table) &&
    (!place.value.table || /^inputs?$/i.test(entry.tableText))
  )
    return reject('A bit, and the file does not say in which table');
  if (address + shape.value.width - 1 > ADDRESS.max)
    return reject(`Ends past the last address, ${ADDRESS.max}`);
  return accept({ table, address, shape: shape.value });
}

function timesPowerOfTen(exponent: number): string {
  return exponent === 0 ? 'x' : `x${exponent < 0 ? '/' : '*'}1${'0'.repeat(Math.abs(exponent))}`;
}

function scaledText(
  { scale, exponent, decimals = 0, mayImplyPoint }: Scaling,
  { kind }: Shape,
  use: FactorUse,
): string {
  if (use === 'power' && exponent !== undefined) return timesPowerOfTen(exponent);
  if (!scale) return timesPowerOfTen(mayImplyPoint && kind !== 'float' && use === 'divide' ? -decimals : 0);
  if (scale.kind === 'formula') return scale.formula;
  return `x${scale.operator ?? (use === 'divide' ? '/' : '*')}${scale.factor}`;
}

export function formulaOf(scaling: Scaling, shape: Shape, use: FactorUse): string {
  if (shape.kind === 'bit' || shape.kind === 'text') return '';
  const { offset } = scaling;
  const formula = scaledText(scaling, shape, use) + (offset === 0 ? '' : `${offset > 0 ? '+' : ''}${offset}`);
  return formula === 'x' ? '' : formula;
}

/** Null if the list does not suit the type, and the number shows instead. */
function withNames(plain: RegisterSettings, { showAs, text }: NameList): RegisterSettings | null {
  const displayMode = plain.displayMode ?? DEFAULT_MODE;
  const names = checkKind(showAs, displayMode).ok && parseNames(text, { displayMode, showAs });
  return names && names.ok && names.value ? { ...plain, showAs, names: names.value } : null;
}

/** Without the name, so that rows can share the work. */
function settingsOf(entry: Entry, shape: Shape, decisions: Decisions): Parsed<RegisterSettings> {
  const { unit, decimals, scaleAddress } = entry.scaling;
  const plain = { ...BLANK_REGISTER, ...displayOf(shape, entry.order ?? decisions.order) };
  if (shape.kind === 'bit' || shape.kind === 'text') return accept(plain);
  const formula = formulaOf(entry.scaling, shape, decisions.factors);
  if (/^x[*/]0(?![.\d])/.test(formula)) return reject('A scale of 0');
  const isScaled = formula !== '' || scaleAddress !== undefined;
  const named = entry.nameList && !isScaled && !plain.showAs && withNames(plain, entry.nameList);
  if (named) return accept(named);
  if (plain.displayMode === 'hex16' && !isScaled) return accept(plain);
  const scalePlace = scaleAddress && placeOf(entry, decisions.counting, scaleAddress);
  if (scalePlace && !scalePlace.ok) return reject(`Its scale register: ${scalePlace.error}`);
  return accept({
    ...plain,
    // Hex takes no formula.
    displayMode: plain.displayMode === 'hex16' ? 'uint16' : plain.displayMode,
    formula,
    unit,
    ...(decimals !== undefined && { decimals }),
    ...(scalePlace && { scaleRegister: scalePlace.value.address }),
  });
}

/** Turns entries into values under one set of decisions. */
export function resolver(decisions: Decisions): (entry: Entry) => Parsed<MapValue> {
  const known = new Map<Scaling, Map<string, Parsed<RegisterSettings>>>();
  return (entry) => {
    const layout = layoutOf(entry, decisions);
    if (!layout.ok) return layout;
    const { table, address, shape } = layout.value;
    const ofScaling = known.get(entry.scaling) ?? new Map<string, Parsed<RegisterSettings>>();
    const key = `${table} ${entry.typeText} ${shape.width} ${entry.order} ${entry.nameList?.text}`;
    const settings = ofScaling.get(key) ?? settingsOf(entry, shape, decisions);
    known.set(entry.scaling, ofScaling.set(key, settings));
    if (!settings.ok) return settings;
    return accept({ functionCode: table, address, settings: { ...settings.value, alias: entry.name } });
  };
}
