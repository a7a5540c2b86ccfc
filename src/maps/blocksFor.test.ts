import fc from 'fast-check';

import { SEEDED } from '../../tools/testing/fixtures';
import { BLANK_REGISTER, rowsOf } from '../values/registers/rows';
import { blocksFor } from './blocksFor';
import { widthOf } from './mapValue';

const valueAt = (address, settings = {}, functionCode = 3) => ({
  functionCode,
  address,
  settings: { ...BLANK_REGISTER, alias: `At ${address}`, ...settings },
});
const ranges = (blocks) =>
  blocks.map(
    ({ unitId, functionCode, startAddress, quantity }) =>
      `${unitId}:${functionCode}:${startAddress}:${quantity}`,
  );
const addressesFrom = (start, count) => Array.from({ length: count }, (_, offset) => start + offset);

test('each unit gets the blocks of each table, up to that table’s limit', () => {
  const wanted = [
    ...addressesFrom(0, 126).map((at) => valueAt(at)),
    ...addressesFrom(0, 2001).map((at) => valueAt(at, {}, 1)),
  ];
  expect(ranges(blocksFor(wanted, { unitIds: [7, 2] }))).toEqual(
    [7, 2].flatMap((unit) =>
      ['1:0:2000', '1:2000:1', '3:0:125', '3:125:1'].map((range) => `${unit}:${range}`),
    ),
  );
});

test('a scale register is read although it is not ticked, or not even listed', () => {
  const wanted = [valueAt(0, { scaleRegister: 2 }), valueAt(1, { scaleRegister: 9 })];
  const blocks = blocksFor(wanted, { unitIds: [1], listed: [valueAt(2)] });
  expect(ranges(blocks)).toEqual(['1:3:0:3', '1:3:9:1']);
});

test('a value that is crossed keeps its type and loses its name', () => {
  const [block] = blocksFor([valueAt(0), valueAt(5)], {
    unitIds: [1],
    listed: [valueAt(1, { showAs: 'text:4' })],
  });
  expect(rowsOf(block).map(({ alias, width }) => [alias, width])).toEqual([
    ['At 0', 1],
    ['', 4],
    ['At 5', 1],
  ]);
});

test('the blocks are the fewest that show each ticked value and touch only listed addresses', () => {
  const entry = fc.record({
    hole: fc.constantFrom(0, 0, 0, 0, 1, 3),
    settings: fc.constantFrom(
      {},
      { displayMode: 'float32-cdab' },
      { displayMode: 'int64-abcdefgh' },
      { showAs: 'text:7' },
    ),
    isTicked: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(entry, { maxLength: 30, size: 'max' }),
      fc.integer({ min: 7, max: 40 }),
      (entries, maxQuantity) => {
        let next = 0;
        const listed = entries.map(({ hole, settings }) => {
          const value = valueAt(next + hole, settings);
          next = value.address + widthOf(value);
          return value;
        });
        const ticked = listed.filter((_, at) => entries[at].isTicked);
        const served = new Set(listed.flatMap((value) => addressesFrom(value.address, widthOf(value))));
        const isAllowed = (start, count) =>
          count <= maxQuantity && addressesFrom(start, count).every((at) => served.has(at));
        // Tries every way to cut the ticked values into runs.
        const fewest = [0];
        ticked.forEach((last, at) => {
          const costs = ticked
            .slice(0, at + 1)
            .map(({ address }, from) =>
              isAllowed(address, last.address + widthOf(last) - address) ? fewest[from] + 1 : Infinity,
            );
          fewest.push(Math.min(...costs));
        });

        const blocks = blocksFor([...ticked].reverse(), { unitIds: [1], listed, maxQuantity });
        expect(blocks).toHaveLength(fewest.at(-1));
        expect(blocks.filter((block) => !isAllowed(block.startAddress, block.quantity))).toEqual([]);
        const named = blocks.flatMap(rowsOf).filter(({ alias }) => alias);
        expect(named.map(({ address, width }) => [address, width])).toEqual(
          ticked.map((value) => [value.address, widthOf(value)]),
        );
      },
    ),
    SEEDED,
  );
});
