import { ADDRESS } from '../../constants/limits';
import { isBitCode } from '../../modbus/pdu/pdu';
import type { ReadCode, RegisterSettings } from '../../types/model';
import { checkKind } from '../../values/codecs/kinds';
import { parseNames } from '../../values/codecs/nameList';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { DEFAULT_MODE } from '../../values/registers/displayModes';
import { BLANK_REGISTER } from '../../values/registers/rows';
import type { MapValue } from '../mapValue';
import { quoted } from '../spellings/cellText';
import type { NameList } from '../spellings/nameList';
import type { Answer, Decisions } from './answers';
import { placeOf } from './counting';
import type { Entry, Scaling } from './entry';
import { displayOf, isNumber, type Shape, shapeOf } from './shape';

interface Layout {
  table: ReadCode;
  address: number;
  shape: Shape;
}

const BIT_TABLES = { CO: 1, DI: 2 } as const;

/** Such a row may be a coil or a discrete input, and the register of that number is then something else. */
export function isLooseBit(entry: Entry, { counting, tableFor }: Decisions): boolean {
  const place = entry.type?.kind === 'bit' && !entry.address.isPart && placeOf(entry, counting);
  if (!place || !place.ok) return false;
  if (place.value.table) return /^inputs?$/i.test(entry.tableText);
  const table = tableFor(entry.tableText);
  return table !== undefined && !isBitCode(table);
}

export function layoutOf(entry: Entry, decisions: Decisions): Parsed<Layout> {
  const place = placeOf(entry, decisions.counting);
  if (!place.ok) return place;
  const { table: usual = decisions.tableFor(entry.tableText), address } = place.value;
  if (!usual) return reject(`The table ${quoted(entry.tableText)} is not known`);
  const bits = isLooseBit(entry, decisions) ? decisions.bits : 'registers';
  if (bits === 'skip') return reject('A bit, and the file does not say in which table');
  const table = bits === 'registers' ? usual : BIT_TABLES[bits];
  const shape = shapeOf(entry, table, decisions.typeFor(entry.typeText));
  if (!shape.ok) return shape;
  if (address + shape.value.width - 1 > ADDRESS.max)
    return reject(`Ends past the last address, ${ADDRESS.max}`);
  return accept({ table, address, shape: shape.value });
}

function timesPowerOfTen(exponent: number): string {
  return exponent === 0 ? 'x' : `x${exponent < 0 ? '/' : '*'}1${'0'.repeat(Math.abs(exponent))}`;
}

export function scaledText(
  { scale, exponent, decimals = 0, mayImplyPoint }: Scaling,
  { kind }: Shape,
  use: Answer<'scale'>,
): string {
  if (use === 'power' && exponent !== undefined) return timesPowerOfTen(exponent);
  if (!scale) return timesPowerOfTen(mayImplyPoint && kind !== 'float' && use === 'divide' ? -decimals : 0);
  if (scale.kind === 'formula') return scale.formula;
  return `x${scale.operator ?? (use === 'divide' ? '/' : '*')}${scale.factor}`;
}

/** Makers write both 40 and −40 for a value that is sent 40 too high, and put it before or after the scale. */
export function needsOffsetAnswer({ offset, scale, exponent, mayImplyPoint }: Scaling): boolean {
  return offset > 0 || (offset < 0 && Boolean(scale || exponent || mayImplyPoint));
}

function formulaOf(scaling: Scaling, shape: Shape, decisions: Decisions): Parsed<string> {
  const scaled = scaledText(scaling, shape, decisions.scale);
  if (/^x[*/]0(?![.\d])/.test(scaled)) return reject('A scale of 0');
  if (scaling.offset === 0) return accept(scaled === 'x' ? '' : scaled);
  const use = needsOffsetAnswer(scaling) ? decisions.offset : 'add';
  if (use === 'skip') return reject(`The file does not say how the offset ${scaling.offset} is used`);
  const offset = use.startsWith('add') ? scaling.offset : -scaling.offset;
  const term = `${offset > 0 ? '+' : ''}${offset}`;
  return accept(
    use.endsWith('raw') && scaled !== 'x' ? scaled.replace(/\bx\b/g, `(x${term})`) : scaled + term,
  );
}

/** A bit field's `1=Fan;2=Pump` may give masks or bits' numbers. Only a number such as 3 shows which. */
function kindOfList({ showAs, text }: NameList, { kind }: Shape): NameList['showAs'] | null {
  if (kind !== 'flags' || showAs === 'bits') return showAs;
  const numbers = Array.from(text.matchAll(/\b(\d+) ?[=:-]/g), ([, digits]) => Number(digits));
  return numbers.some((number) => number & (number - 1)) ? 'bits' : null;
}

/** A list that does not suit the value is left out, and the number shows instead. */
function withNames(plain: RegisterSettings, list: NameList, shape: Shape): RegisterSettings {
  const displayMode = plain.displayMode ?? DEFAULT_MODE;
  const showAs = kindOfList(list, shape);
  if (!showAs || plain.showAs || !checkKind(showAs, displayMode).ok) return plain;
  const names = parseNames(list.text, { displayMode, showAs });
  if (!names.ok || !names.value || (showAs === 'bits' && isScaled(plain))) return plain;
  return { ...(showAs === 'bits' ? BLANK_REGISTER : plain), displayMode, showAs, names: names.value };
}

function isScaled({ formula, scaleRegister }: RegisterSettings): boolean {
  return formula !== '' || scaleRegister !== undefined;
}

/** Without the name, so that rows can share the work. */
function settingsOf(entry: Entry, shape: Shape, decisions: Decisions): Parsed<RegisterSettings> {
  const { unit, decimals, scaleAddress } = entry.scaling;
  const plain = { ...BLANK_REGISTER, ...displayOf(shape, entry.order ?? decisions.order) };
  if (!isNumber(shape)) return accept(plain);
  const formula = formulaOf(entry.scaling, shape, decisions);
  if (!formula.ok) return formula;
  const scalePlace = scaleAddress && placeOf(entry, decisions.counting, scaleAddress);
  if (scalePlace && !scalePlace.ok) return reject(`Its scale register: ${scalePlace.error}`);
  const measured = {
    ...plain,
    formula: formula.value,
    unit,
    ...(decimals !== undefined && { decimals }),
    ...(scalePlace && { scaleRegister: scalePlace.value.address }),
  };
  let settings: RegisterSettings = measured;
  // Hex takes no formula or unit.
  if (plain.displayMode === 'hex16')
    settings = isScaled(measured) ? { ...measured, displayMode: 'uint16' } : plain;
  return accept(entry.nameList ? withNames(settings, entry.nameList, shape) : settings);
}

/** Turns entries into values under one set of decisions. */
export function resolver(decisions: Decisions): (entry: Entry) => Parsed<MapValue> {
  const known = new Map<Scaling, Map<string, Parsed<RegisterSettings>>>();
  return (entry) => {
    const layout = layoutOf(entry, decisions);
    if (!layout.ok) return layout;
    const { table, address, shape } = layout.value;
    const ofScaling = known.get(entry.scaling) ?? new Map<string, Parsed<RegisterSettings>>();
    const key = `${table} ${shape.kind} ${shape.width} ${shape.isSwapped} ${entry.order} ${entry.nameList?.text}`;
    const settings = ofScaling.get(key) ?? settingsOf(entry, shape, decisions);
    known.set(entry.scaling, ofScaling.set(key, settings));
    if (!settings.ok) return settings;
    return accept({
      functionCode: table,
      address,
      settings: { ...settings.value, alias: entry.name },
      unitId: entry.unitId,
      readGroup: entry.isWriteOnly ? 'write-only' : undefined,
    });
  };
}
