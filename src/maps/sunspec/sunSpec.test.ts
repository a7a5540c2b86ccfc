import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import { rangeProblem } from '../../modbus/pdu/pdu';
import { rowsOf } from '../../values/registers/rows';
import { widthOf } from '../mapValue';
import { mapText } from '../own/writeOwnMap';
import { discoverSunSpec, MAX_MODELS } from './discover';
import { sunSpecBlocks } from './sunSpecModel';

const MARKER = [0x5375, 0x6e53];
const END = [0xffff, 0];
const NO_SUCH_ADDRESS = { kind: 'exception', code: 2 };
const SILENCE = { kind: 'timeout' };
const BUSY = { kind: 'exception', code: 6 };
const model = (id, length) => [id, length, ...Array(length).fill(0)];

/** `mishap` gets each read's number, start and quantity, and may give a failure in place of its outcome. */
async function discover(parts, { base = 40000, failure = NO_SUCH_ADDRESS, mishap = () => null } = {}) {
  const words = [MARKER, ...parts].flat();
  const asked = [];
  async function read({ startAddress: start, quantity }) {
    expect(rangeProblem(3, start, quantity)).toBeNull();
    const cells = Uint16Array.from(start < base ? [] : words.slice(start - base, start - base + quantity));
    const trouble = mishap(asked.push(start), start, quantity) || (cells.length < quantity && failure);
    return trouble ? { ok: false, failure: trouble, sent: true } : { ok: true, cells };
  }
  const result = await discoverSunSpec({ read, wait: async () => {} }, 1);
  return { ...result, ids: result.models.map(({ id }) => id), asked };
}

const aliases = ({ values }) => values.map(({ settings }) => settings.alias);

test.each([40000, 0, 50000])(
  'the list at %i is found, and an unknown model is listed by number',
  async (base) => {
    const found = await discover([model(1, 65), model(64001, 7), model(103, 50), END], { base });
    expect(found).toMatchObject({ base, ids: [1, 64001, 103], problem: null });
    expect(found.models[1]).toMatchObject({ label: 'Model 64001', values: [] });
    expect(found.models[2].address).toBe(base + 80);
  },
);

test.each([
  [[1], 65],
  [[101, 102, 103], 50],
  [[111, 112, 113], 60],
  [[124], 24],
  [[160], 248],
  [[201, 202, 203, 204], 105],
  [[211, 212, 213, 214], 124],
  [[701], 153],
  [[713], 7],
  [[802], 62],
])('the points of models %j fill %i registers, each a whole row of a block', async (ids, length) => {
  for (const id of ids) {
    const { models } = await discover([model(id, length), END]);
    const blocks = sunSpecBlocks(models, 1);
    expect(blocks).toHaveLength(Math.ceil(length / 125));
    expect(blocks.reduce((sum, { quantity }) => sum + quantity, 0)).toBe(length);
    expect(blocks.flatMap(rowsOf).map(({ width }) => width)).toEqual(models[0].values.map(widthOf));
    expect(blocks.flatMap(rowsOf).filter(({ notAvailable }) => !notAvailable)).toEqual([]);
    expect([...new Set(aliases(models[0]))]).toEqual(aliases(models[0]));
    // Such a line would mean that a point's settings fail the checks of typed ones.
    expect(mapText({ blocks })).not.toContain('# block');
  }
});

test('a short model loses the points past its end, and those whose factor lay there', async () => {
  const { models } = await discover([model(103, 13), model(1, 80), END]);
  expect(aliases(models[0]).at(-1)).toBe('AC voltage scale factor');
  expect(sunSpecBlocks(models, 1).map(({ quantity }) => quantity)).toEqual([12, 65]);
});

test('a second meter has its own names and scale registers', async () => {
  const { models } = await discover([model(203, 105), model(201, 105), END]);
  expect(models.map(({ values }) => values[0].settings)).toMatchObject([
    { alias: 'Meter current', scaleRegister: 40008 },
    { alias: 'Meter current (2)', scaleRegister: 40115 },
  ]);
});

test.each([
  ['an end mark without a length', [0xffff], null],
  ['length 0', [103, 0, ...END], 'SunSpec model 103 at address 40070 has length 0'],
  ['zeros', [0, 0, 0, 0], 'The SunSpec list has no end mark after address 40069'],
  ['nothing', [], 'The SunSpec list breaks off at address 40070: Exception 02 Illegal data address'],
  ['a length past 65535', [103, 25465], 'SunSpec model 103 at address 40070 runs past address 65535'],
])('a list that ends with %s keeps what came before', async (_, end, problem) => {
  expect(await discover([model(1, 66), end])).toMatchObject({ ids: [1], problem });
});

test('a list may end at the last address, and is never read past it', async () => {
  expect((await discover([model(9, 25531), [0xffff]])).problem).toBeNull();
  expect((await discover([model(9, 25532)])).problem).toContain('no end mark after address 65535');
});

test('an endless list is given up', async () => {
  const { models, problem } = await discover(Array(5000).fill(model(7, 1)));
  expect([models.length, problem]).toEqual([MAX_MODELS, 'The SunSpec list has no end mark after 200 models']);
});

test('random words after the marker give blocks that can be read', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.constantFrom(1, 2, 103, 160, 701, 802), fc.nat(0xfffe)), {
        maxLength: 400,
        size: 'max',
      }),
      async (words) => {
        const { models, problem } = await discover([words]);
        expect(problem).toContain('SunSpec');
        expect(
          sunSpecBlocks(models, 1).filter((block) => rangeProblem(3, block.startAddress, block.quantity)),
        ).toEqual([]);
      },
    ),
    { ...SEEDED, numRuns: 100 },
  ));

test.each([
  [SILENCE, 3],
  [{ kind: 'exception', code: 0x0b }, 3],
  [BUSY, 9],
  [{ kind: 'unreachable', problem: 'refused' }, 1],
])('nothing but %j does not prove that there is no marker', async (failure, requests) => {
  const found = await discover([], { base: 9, failure });
  expect([found.base, found.failure, found.asked.length]).toEqual([null, failure, requests]);
});

test('a unit has no marker if it refuses each address, or some and twice ignores the others', async () => {
  const none = { base: null, failure: null };
  expect(await discover([], { base: 9 })).toMatchObject({ ...none, asked: [40000, 0, 50000] });
  const fussy = { base: 9, failure: SILENCE, mishap: (count) => count === 2 && NO_SUCH_ADDRESS };
  expect(await discover([], fussy)).toMatchObject({ ...none, asked: [40000, 0, 50000, 40000, 50000] });
});

test.each([SILENCE, { kind: 'unreachable', problem: 'dropped' }])(
  'a device is still found after %j at the first two addresses',
  async (failure) => {
    const found = await discover([model(1, 66), END], { base: 50000, failure });
    expect(found).toMatchObject({ ids: [1], failure: null, problem: null });
  },
);

test.each([SILENCE, BUSY, { kind: 'crc' }])('one %j, at any read, loses no model', async (failure) => {
  for (const unlucky of [1, 2, 3, 4, 5, 6]) {
    const mishap = (count) => count === unlucky && failure;
    const found = await discover([model(1, 66), model(103, 50), END], { mishap });
    expect(found).toMatchObject({ ids: [1, 103], failure: null, problem: null });
  }
});

test.each([
  [0, []],
  [2, [1]],
])('a cancel after %i reads is no problem, and keeps the models so far', async (reads, ids) => {
  const mishap = (count) => count > reads && { kind: 'cancelled', reason: 'Cancelled' };
  const found = await discover([model(1, 66), model(103, 50), END], { mishap });
  expect(found).toMatchObject({ ids, failure: null, problem: null });
});

describe('a device that refuses some reads', () => {
  const parts = [model(1, 66), model(103, 50), model(160, 248), model(213, 124), END];
  const settingsIn = (blocks) => blocks.flatMap(({ registers }) => Object.entries(registers));

  test.each([
    [100, { kind: 'exception', code: 3 }],
    [16, NO_SUCH_ADDRESS],
    [40, SILENCE],
  ])('past %i registers, with %j, gives every value in blocks that it serves', async (limit, failure) => {
    const { models, problem } = await discover(parts, {
      mishap: (_, __, quantity) => quantity > limit && failure,
    });
    const blocks = sunSpecBlocks(models, 1);
    expect([problem, blocks.filter(({ quantity }) => quantity > limit)]).toEqual([null, []]);
    expect(settingsIn(blocks)).toEqual(settingsIn(sunSpecBlocks((await discover(parts)).models, 1)));
  });

  test('of a scale factor loses only that and its values, and the result says so', async () => {
    const hasFactor = (start, quantity) => start <= 40076 && start + quantity > 40076;
    const { models, problem } = await discover(parts, {
      mishap: (_, ...read) => hasFactor(...read) && NO_SUCH_ADDRESS,
    });
    expect(problem).toBe('The device refuses some reads. Left out: 5 values of SunSpec model 103');
    expect(sunSpecBlocks(models, 1).filter((block) => hasFactor(block.startAddress, block.quantity))).toEqual(
      [],
    );
  });

  test('of a model that is not there is not asked for all of it', async () => {
    const { ids, asked } = await discover([model(1, 66), [160, 20008]]);
    expect(ids).toEqual([1]);
    expect(asked.length).toBeLessThan(150);
  });
});
