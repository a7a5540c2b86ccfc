import type { MapPreview } from '../../../maps/import/preview';
import type { MapValue } from '../../../maps/mapValue';
import { isBitCode } from '../../../modbus/pdu/pdu';
import { TABLES } from '../../../values/registers/addressing';
import { DEFAULT_MODE, MODES } from '../../../values/registers/displayModes';

export function placeOf({ unitId, functionCode, address }: MapValue): string {
  return `${unitId === undefined ? '' : `U${unitId}.`}${TABLES[functionCode].short}${address}`;
}

/** What the import made of a row, to hold against the file. */
export function describeValue(value: MapValue): string {
  const { displayMode, showAs, formula, unit } = value.settings;
  const hasMode = !isBitCode(value.functionCode) && !showAs?.startsWith('text');
  const mode = hasMode && MODES[displayMode ?? DEFAULT_MODE].label;
  return [placeOf(value), mode, showAs, formula, unit, value.readGroup].filter(Boolean).join(' · ');
}

export function searchPreview(preview: MapPreview, search: string): MapPreview {
  const sought = search.trim().toLowerCase();
  if (sought === '') return preview;
  const has = (text: string): boolean => text.toLowerCase().includes(sought);
  return {
    rows: preview.rows.filter(({ value }) => has(value.settings.alias) || has(placeOf(value))),
    skipped: preview.skipped.filter(({ text, reason }) => has(text) || has(reason)),
  };
}
