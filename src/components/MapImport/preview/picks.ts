import { DECIMALS } from '../../../constants/limits';
import type { MapValue } from '../../../maps/mapValue';
import { MAX_QUANTITY } from '../../../modbus/pdu/pdu';
import { accept, type Parsed } from '../../../values/input/parsed';
import { parseInteger } from '../../../values/input/typedNumber';

/** What the user chose in the preview, as typed. */
export interface Picks {
  /** By line of the file. */
  unticked: ReadonlySet<number>;
  /** Null follows the unit that the live values came from. */
  units: string | null;
  limit: string;
  decimals: string;
}

export const UNTOUCHED: Picks = { unticked: new Set(), units: null, limit: '', decimals: '' };

export function parseLimit(text: string): Parsed<number> {
  return text.trim() === '' ? accept(Infinity) : parseInteger(text, { min: 1, max: MAX_QUANTITY[1] });
}

export function parseDecimals(text: string): Parsed<number | null> {
  return text.trim() === '' ? accept(null) : parseInteger(text, DECIMALS);
}

export function isUnroundedFloat({ settings }: MapValue): boolean {
  return settings.decimals === undefined && settings.displayMode?.startsWith('float') === true;
}

export function rounded(value: MapValue, decimals: number | null): MapValue {
  return decimals !== null && isUnroundedFloat(value)
    ? { ...value, settings: { ...value.settings, decimals } }
    : value;
}
