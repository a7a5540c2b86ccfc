import { blockOf } from '../../../tools/testing/fixtures';
import { rowsOf } from '../../values/registers/rows';
import { firstValues, spanBlocks } from './spanBlocks';
import { spanModesOf } from './spanModes';
import { spansOf } from './spans';
import { lostAddresses, partsOf, replaceWithParts } from './splitBlock';

const TABLE = { unitId: 1, functionCode: 3 };
const FLOATS = 'float32-abcd';
const VOLTAGES = [0x4366, 0x199a, 0x4365, 0xcccd, 0x4367, 0, 0x4248, 0];
const AS_FLOATS = { kind: 'floats', mode: FLOATS, offset: 0 };

const holding = (pieces) =>
  spansOf(
    Object.entries(pieces).map(([start, words]) => ({
      startAddress: Number(start),
      cells: new Uint16Array(words),
    })),
    TABLE,
  );
/** Each read is a start and a quantity of zeros. */
const served = (...reads) => holding(Object.fromEntries(reads));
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

  it('is cut between its floats, into reads no longer than those served', () => {
    const [span] = served([10, 4], [14, 4]);
    const blocks = spanBlocks(span, { kind: 'floats', mode: FLOATS, offset: 1 });
    expect(layoutOf(blocks)).toEqual(['10+1 11+2', '13+2 15+2', '17+1']);
  });

  it('shows its first values plain, as floats or as text', () => {
    const [span] = holding({ 0: [0x4148, 0, 0, 0] });
    expect(firstValues(span, 2)).toBe('16712, 0, …');
    expect(firstValues(span, 2, AS_FLOATS)).toBe('12.5, 0');
    expect(firstValues(span, 2, { kind: 'text-swapped' })).toBe('HA');
  });

  it('shows a suggestion’s values from the first that is not zero', () => {
    const [span] = holding({ 0: [0, 0], 2: [0, 0, 0x4148, 0] });
    expect(firstValues(span, 2, AS_FLOATS)).toBe('…, 12.5');
  });

  it('has a row for each of its texts', () => {
    const [span] = holding({ 0: [0, 0x4142, 0x4300, 0x5631, 0, 0x3432] });
    expect(layoutOf(spanBlocks(span, { kind: 'text' }))).toEqual(['0+1 1+2 3+2 5+1']);
    expect(firstValues(span, 3, { kind: 'text' })).toBe('…, ABC, V1, 42');
  });

  it.each([
    ['alone', {}, true, []],
    ['beside floats', { 0: VOLTAGES }, false, [0, 10]],
    ['beside floats, in a table of whole values', { 0: VOLTAGES }, true, [0, 10, 20]],
  ])('that is short is judged %s', (_, siblings, hasWholeValues, floatStarts) => {
    const short = { 10: [17544, 20294], 20: [17752, 19325, 16223, 21783], 30: [0, 0], 40: [2301, 4998] };
    const spans = holding({ ...short, ...siblings }).map((span) => ({ ...span, hasWholeValues }));
    expect([...spanModesOf(spans)].map(([span, mode]) => [span.startAddress, mode])).toEqual(
      floatStarts.map((start) => [start, AS_FLOATS]),
    );
  });
});
