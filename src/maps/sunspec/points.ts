import type { RegisterSettings } from '../../types/model';
import { BLANK_REGISTER } from '../../values/registers/rows';

/** One value of a model. Points follow each other without gaps, so their order gives their addresses. */
export interface Point {
  settings: RegisterSettings;
  /** The alias of the point that holds its power of ten. */
  scaledBy?: string;
}

export interface ModelLayout {
  label: string;
  points: Point[];
  /** The points that repeat until the model's length is used up, counted from 1. */
  repeated?(number: number): Point[];
}

/** Each with the value by which a device says that it has no reading. */
const TYPES = {
  int16: { displayMode: 'int16', notAvailable: '0x8000' },
  uint16: { displayMode: 'uint16', notAvailable: '0xFFFF' },
  uint32: { displayMode: 'uint32-abcd', notAvailable: '0xFFFFFFFF' },
  uint64: { displayMode: 'int64-abcdefgh', showAs: 'unsigned', notAvailable: '0xFFFFFFFFFFFFFFFF' },
  acc32: { displayMode: 'uint32-abcd', notAvailable: '0' },
  float32: { displayMode: 'float32-abcd', notAvailable: 'NaN' },
} satisfies Record<string, Partial<RegisterSettings>>;

type PointType = keyof typeof TYPES;

const factorAlias = (quantity: string): string => `${quantity} scale factor`;

export function value(alias: string, type: PointType, unit: string = '', factor?: string): Point {
  return {
    settings: { ...BLANK_REGISTER, ...TYPES[type], alias, unit },
    scaledBy: factor && factorAlias(factor),
  };
}

export function values(aliases: string[], type: PointType, unit?: string, factor?: string): Point[] {
  return aliases.map((alias) => value(alias, type, unit, factor));
}

export function factors(...quantities: string[]): Point[] {
  return values(quantities.map(factorAlias), 'int16');
}

/** Values with their scale factor right after them. */
export function scaled(
  aliases: string[],
  type: PointType,
  unit: string,
  factor: string = aliases[0],
): Point[] {
  return [...values(aliases, type, unit, factor), ...factors(factor)];
}

export function state(alias: string, names: string): Point {
  return { settings: { ...value(alias, 'uint16').settings, showAs: 'names', names } };
}

export function bits(alias: string, names?: string, type: 'uint16' | 'uint32' = 'uint32'): Point {
  return { settings: { ...value(alias, type).settings, showAs: 'bits', ...(names && { names }) } };
}

export function text(alias: string, registers: number): Point {
  return { settings: { ...BLANK_REGISTER, alias, showAs: `text:${registers}`, notAvailable: 'empty' } };
}

/** Names for the numbers from `first` on, with commas between them. A dash stands for a number without one. */
export function numbered(first: number, list: string): string {
  const names = list.split(',').map((name) => name.trim());
  return names.flatMap((name, index) => (name === '-' ? [] : `${first + index}=${name}`)).join(';');
}

/** The twin of a model that has a float in place of each scaled integer, and so no scale factors. */
export function asFloats(points: Point[]): Point[] {
  const factorAliases = new Set(points.map(({ scaledBy }) => scaledBy));
  return points
    .filter(({ settings }) => !factorAliases.has(settings.alias))
    .map((point) => (point.scaledBy ? value(point.settings.alias, 'float32', point.settings.unit) : point));
}

export const byPhase = (alias: string): string[] => ['L1', 'L2', 'L3'].map((phase) => `${alias} ${phase}`);
export const withPhases = (alias: string): string[] => [alias, ...byPhase(alias)];
export const betweenPhases = (alias: string): string[] =>
  ['L1-L2', 'L2-L3', 'L3-L1'].map((pair) => `${alias} ${pair}`);
export const temperatures = (...places: string[]): string[] => places.map((place) => `${place} temperature`);
