import { useMemo } from 'react';

import { DECIMALS } from '../../../constants/limits';
import { blocksByUnit, blocksFor } from '../../../maps/blocksFor';
import type { MapPreview } from '../../../maps/import/preview';
import type { MapValue } from '../../../maps/mapValue';
import { MAX_QUANTITY } from '../../../modbus/pdu/pdu';
import type { NewBlock } from '../../../types/model';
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

function rounded(value: MapValue, decimals: number | null): MapValue {
  return decimals !== null && isUnroundedFloat(value)
    ? { ...value, settings: { ...value.settings, decimals } }
    : value;
}

/** The blocks of the ticked rows, on one unit or, for null, each on its own. A field with an error counts as empty. */
export function usePickedBlocks(
  { rows }: MapPreview,
  { unticked, limit, decimals }: Picks,
  unitId: number | null,
): NewBlock[] {
  return useMemo(() => {
    const [most, places] = [parseLimit(limit), parseDecimals(decimals)];
    const ticked = rows
      .filter(({ line }) => !unticked.has(line))
      .map(({ value }) => rounded(value, places.ok ? places.value : null));
    const choices = { listed: rows.map(({ value }) => value), maxQuantity: most.ok ? most.value : Infinity };
    return unitId === null
      ? blocksByUnit(ticked, choices)
      : blocksFor(ticked, { ...choices, unitIds: [unitId] });
  }, [rows, unticked, limit, decimals, unitId]);
}
