import { isBitCode, MAX_QUANTITY } from '../modbus/pdu/pdu';
import type { NewBlock, ReadCode, RegisterSettings } from '../types/model';
import { READ_CODES } from '../values/registers/addressing';
import { DEFAULT_MODE } from '../values/registers/displayModes';
import { BLANK_REGISTER } from '../values/registers/rows';
import { onEachUnit } from './addContents';
import { type MapValue, widthOf } from './mapValue';

interface BlockChoices {
  unitIds: readonly number[];
  /** What the device is known to have, so a block may cross it. It may include the wanted values. */
  listed?: readonly MapValue[];
  /** The most addresses in one request, for a device that takes fewer than Modbus allows. */
  maxQuantity?: number;
}

interface Span extends Pick<MapValue, 'readGroup'> {
  start: number;
  end: number;
  registers: NewBlock['registers'];
}

const byAddress = (a: MapValue, b: MapValue): number => a.address - b.address;

/** A value that is only read in passing keeps its type, so that it does not show as loose words. */
function typeOnly({ displayMode, showAs }: RegisterSettings): RegisterSettings {
  const needsNames = showAs === 'names' || showAs === 'bits';
  return { ...BLANK_REGISTER, displayMode, ...(showAs && !needsNames && { showAs }) };
}

function withScaleRegisters(wanted: MapValue[], listedAt: Map<number, MapValue>): MapValue[] {
  const all = [...wanted];
  const taken = new Set(wanted.map(({ address }) => address));
  for (const { functionCode, settings } of wanted) {
    const address = settings.scaleRegister;
    if (address === undefined || taken.has(address)) continue;
    taken.add(address);
    all.push(
      listedAt.get(address) ?? {
        functionCode,
        address,
        settings: { ...BLANK_REGISTER, displayMode: 'int16' },
      },
    );
  }
  return all;
}

/** The listed values that fill the addresses from the span up to `end`, or null if its group has a hole there. */
function valuesBetween(span: Span, end: number, listedAt: Map<number, MapValue>): MapValue[] | null {
  const between: MapValue[] = [];
  let address = span.end;
  while (address < end) {
    const value = listedAt.get(address);
    if (!value || value.readGroup !== span.readGroup) return null;
    between.push(value);
    address += widthOf(value);
  }
  return address === end ? between : null;
}

/** Each span is made as long as it can be, which gives the fewest. */
function spansFor(wanted: MapValue[], listed: MapValue[], limit: number): Span[] {
  const listedAt = new Map(listed.map((value) => [value.address, value]));
  const spans: Span[] = [];
  let span: Span | undefined;
  for (const value of withScaleRegisters(wanted, listedAt).sort(byAddress)) {
    const end = value.address + widthOf(value);
    const { readGroup } = value;
    const crossed =
      span && span.readGroup === readGroup && end - span.start <= limit
        ? valuesBetween(span, value.address, listedAt)
        : null;
    if (!span || !crossed) spans.push((span = { start: value.address, end, readGroup, registers: {} }));
    for (const { functionCode, address, settings } of crossed ?? []) {
      if (!isBitCode(functionCode) && (settings.displayMode || settings.showAs?.startsWith('text')))
        span.registers[address] = typeOnly(settings);
    }
    span.end = end;
    span.registers[value.address] = value.settings;
  }
  return spans;
}

/**
 * The fewest blocks that read the wanted values and their scale registers, unit by unit.
 * No block crosses an unlisted address or splits a value, so a value wider than the limit is read alone.
 */
export function blocksFor(
  wanted: readonly MapValue[],
  { unitIds, listed = [], maxQuantity = Infinity }: BlockChoices,
): NewBlock[] {
  const ofTable = (values: readonly MapValue[], code: ReadCode): MapValue[] =>
    values.filter(({ functionCode }) => functionCode === code);
  const blocks = READ_CODES.flatMap((functionCode) => {
    const limit = Math.min(maxQuantity, MAX_QUANTITY[functionCode]);
    const spans = spansFor(ofTable(wanted, functionCode), ofTable(listed, functionCode), limit);
    return spans.map(({ start, end, registers }) => ({
      functionCode,
      startAddress: start,
      quantity: end - start,
      displayMode: DEFAULT_MODE,
      registers,
    }));
  });
  return onEachUnit(blocks, unitIds);
}

/** Reads each value from the unit that it names, or else from unit 1. */
export function blocksByUnit(
  wanted: readonly MapValue[],
  { listed = [], maxQuantity }: Omit<BlockChoices, 'unitIds'> = {},
): NewBlock[] {
  return [...new Set(wanted.map(({ unitId }) => unitId))].flatMap((unitId) => {
    const isOfUnit = (value: MapValue): boolean => value.unitId === unitId;
    return blocksFor(wanted.filter(isOfUnit), {
      unitIds: [unitId ?? 1],
      listed: listed.filter(isOfUnit),
      maxQuantity,
    });
  });
}
