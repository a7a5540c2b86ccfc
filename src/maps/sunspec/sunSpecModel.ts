import type { NewBlock } from '../../types/model';
import { blocksFor } from '../blocksFor';
import { type MapValue, widthOf } from '../mapValue';
import { MODELS } from './models';
import type { ModelLayout, Point } from './points';

export interface ModelHeader {
  id: number;
  /** Of the first point, which follows the id and the length. */
  address: number;
  length: number;
}

export interface SunSpecModel extends ModelHeader {
  label: string;
  /** Empty for a model that the app knows only by its number. */
  values: MapValue[];
}

type PlacedPoint = Point & MapValue;

/** The device's length decides: points past it are left out, and registers past the last point are not read. */
function place({ points, repeated }: ModelLayout, header: ModelHeader): PlacedPoint[] {
  const placed: PlacedPoint[] = [];
  let { address } = header;
  for (let group: Point[] | undefined = points, number = 1; group; group = repeated?.(number++)) {
    for (const point of group) {
      const next: PlacedPoint = { ...point, functionCode: 3, address };
      address += widthOf(next);
      if (address > header.address + header.length) return placed;
      placed.push(next);
    }
  }
  return placed;
}

function valuesOf(points: PlacedPoint[], suffix: string): MapValue[] {
  const addresses = new Map(points.map(({ settings, address }) => [settings.alias, address]));
  return points.flatMap(({ scaledBy, ...value }) => {
    const settings = { ...value.settings, alias: value.settings.alias + suffix };
    if (!scaledBy) return { ...value, settings };
    const scaleRegister = addresses.get(scaledBy);
    // Without its factor, the number would be wrong by some power of ten.
    return scaleRegister === undefined ? [] : { ...value, settings: { ...settings, scaleRegister } };
  });
}

/** A second model of one kind, such as another meter, has `(2)` after its names. */
export function modelAt(header: ModelHeader, earlier: readonly ModelHeader[]): SunSpecModel {
  const layout = MODELS[header.id];
  if (!layout) return { ...header, label: `Model ${header.id}`, values: [] };
  const twins = earlier.filter(({ id }) => MODELS[id]?.points === layout.points).length;
  const suffix = twins > 0 ? ` (${twins + 1})` : '';
  return { ...header, label: layout.label + suffix, values: valuesOf(place(layout, header), suffix) };
}

/** One block a model, or several where it is longer than a request that the device serves. */
export function sunSpecBlocks(models: readonly SunSpecModel[], unitId: number): NewBlock[] {
  return models.flatMap(({ values }) => blocksFor(values, { unitIds: [unitId] }));
}
