import { blockOf } from '../../../tools/testing/fixtures';
import { rowsOf } from '../../values/registers/rows';
import { firstValues, spanBlocks } from './spanBlocks';
import { spansOf } from './spans';
import { lostAddresses, partsOf, replaceWithParts } from './splitBlock';

const TABLE = { unitId: 1, functionCode: 3 };
const FLOATS = 'float32-abcd';

const served = (...reads) =>
  spansOf(
    reads.map(([startAddress, quantity]) => ({ startAddress, cells: new Uint16Array(quantity) })),
    TABLE,
  );
const layoutOf = (blocks) =>
  blocks.map((block) =>
    rowsOf(block)
      .map(({ address, width }) => `${address}+${width}`)
      .join(' '),
  );
const always = async () => true;

describe('splitting a block', () => {
  it('keeps the aliases of what is readable, and names the rest', async () => {
    const block = blockOf(
      { quantity: 8 },
      { 1: { alias: 'Flow' }, 3: { alias: 'Gone' }, 7: { alias: 'Level' } },
    );
    const parts = await partsOf(block, served([0, 2], [6, 2]), always);
    expect(parts.map(({ registers }) => Object.values(registers).map(({ alias }) => alias))).toEqual([
      ['Flow'],
      ['Level'],
    ]);
    expect(lostAddresses(block, parts)).toEqual([3]);
  });

  it('leaves out half a float, and shifts no value after it', async () => {
    const block = blockOf({ quantity: 8, displayMode: FLOATS });
    expect(layoutOf(await partsOf(block, served([0, 2], [3, 5]), always))).toEqual(['0+2', '4+2 6+2']);
  });

  it('keeps floats paired in a part that starts between them', async () => {
    const block = blockOf({ quantity: 8, displayMode: FLOATS }, { 3: { displayMode: 'int16' } });
    expect(layoutOf(await partsOf(block, served([3, 5]), always))).toEqual(['3+1 4+2 6+2']);
  });

  it('cuts between values at a limit, and takes such a part only if the device serves it', async () => {
    const block = blockOf({ quantity: 12, displayMode: 'float64-abcdefgh' });
    const parts = await partsOf(
      block,
      served([0, 6], [6, 6]),
      async ({ startAddress }) => startAddress !== 4,
    );
    expect(layoutOf(parts)).toEqual(['0+4', '8+4']);
  });

  it('puts the parts in the block’s place', () => {
    const at = (startAddress) => blockOf({ id: `at ${startAddress}`, startAddress });
    const { blocks } = replaceWithParts('at 20', [at(21), at(22)])({ blocks: [at(10), at(20), at(30)] });
    expect(blocks.map(({ startAddress }) => startAddress)).toEqual([10, 21, 22, 30]);
  });
});

describe('a span', () => {
  it('has its floats where the suggestion puts them, in every block', () => {
    const [span] = served([10, 5], [15, 4]);
    const blocks = spanBlocks(span, { kind: 'floats', mode: FLOATS, offset: 1 });
    expect(layoutOf(blocks)).toEqual(['10+1 11+2 13+2', '15+2 17+2']);
  });

  it('shows its first values plain, as floats or as text', () => {
    const [span] = spansOf([{ startAddress: 0, cells: Uint16Array.of(0x4148, 0, 0, 0) }], TABLE);
    expect(firstValues(span, null, 2)).toBe('16712, 0, …');
    expect(firstValues(span, { kind: 'floats', mode: FLOATS, offset: 0 }, 2)).toBe('12.5, 0');
    expect(firstValues(span, { kind: 'text-swapped' }, 2)).toBe('HA');
  });
});
