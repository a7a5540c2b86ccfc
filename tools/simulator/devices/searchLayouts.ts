import { type Layout, stretchesOf } from './fussyDevice';

/** Where an Eastron SDM630 keeps its 85 floats. */
export const SDM630: Layout = {
  functionCode: 4,
  // prettier-ignore
  stretches: stretchesOf(2, [
    [0, 43], [46, 49], [52, 53], [56, 57], [60, 63], [66, 67], [70, 87],
    [100, 107], [200, 207], [224, 225], [234, 245], [248, 251], [258, 269], [334, 381],
  ]),
  maxQuantity: 40,
};

/** Holding registers 0–999, but for the holes, which are in rising order. */
export function thousandWithHoles(...holes: [start: number, length: number][]): Layout {
  const firsts = [0, ...holes.map(([start, length]) => start + length)];
  const lasts = [...holes.map(([start]) => start - 1), 999];
  return {
    functionCode: 3,
    stretches: stretchesOf(
      1,
      firsts.map((first, index) => [first, lasts[index]]),
    ),
  };
}

export function addressesIn(ranges: { first: number; last: number }[]): number[] {
  return ranges.flatMap(({ first, last }) =>
    Array.from({ length: last + 1 - first }, (_, offset) => first + offset),
  );
}
