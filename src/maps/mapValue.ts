import { isBitCode } from '../modbus/pdu/pdu';
import type { ReadCode, RegisterSettings } from '../types/model';
import { widthOf as registersOf } from '../values/codecs/kinds';
import { DEFAULT_MODE } from '../values/registers/displayModes';

/** One line of a register map, before it has a block. */
export interface MapValue {
  functionCode: ReadCode;
  /** On the wire. */
  address: number;
  /** Without a display mode, the value is one unsigned register. */
  settings: RegisterSettings;
  /** If the map names one. */
  unitId?: number;
  /** A request holds values of one group only. A number is the start of a read that the device has served. */
  readGroup?: 'write-only' | number;
}

/** Gives `width` places from `first` on to `owner`, unless one has an owner already. Then it returns that place. */
export function claimPlaces<Owner>(
  owners: Map<number, Owner>,
  first: number,
  width: number,
  owner: Owner,
): { place: number; owner: Owner } | null {
  for (let place = first; place < first + width; place++) {
    const earlier = owners.get(place);
    if (earlier !== undefined) return { place, owner: earlier };
  }
  for (let place = first; place < first + width; place++) owners.set(place, owner);
  return null;
}

/** How many addresses the value takes. */
export function widthOf({ functionCode, settings }: MapValue): number {
  if (isBitCode(functionCode)) return 1;
  return registersOf({ displayMode: settings.displayMode ?? DEFAULT_MODE, showAs: settings.showAs });
}
