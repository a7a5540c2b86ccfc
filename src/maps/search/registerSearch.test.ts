import fc from 'fast-check';

import { FussyDevice, stretchesOf } from '../../../tools/simulator/devices/fussyDevice';
import { addressesIn, SDM630, thousandWithHoles } from '../../../tools/simulator/devices/searchLayouts';
import { SEEDED } from '../../../tools/testing/fixtures';
import { decodeRead, encodeRead } from '../../modbus/pdu/pdu';
import { RegisterSearch } from './registerSearch';
import { rangesOf } from './spans';

const failed = (failure) => ({ ok: false, failure, sent: true });
const exception = (code) => failed({ kind: 'exception', code });
const SILENCE = failed({ kind: 'timeout' });
const silentAtHoles = (outcome) => (outcome.ok ? outcome : SILENCE);

/** `alter` gets each true outcome and its number, and gives what the search sees. */
async function search(layout, changes = {}, alter = (outcome) => outcome) {
  const device = new FussyDevice(layout);
  const [asked, waits] = [[], []];
  const plan = { unitId: 1, tables: [layout.functionCode], first: 0, last: 999, ...changes };
  const findings = await new RegisterSearch(plan, {
    timeoutMs: 400,
    traffic: { counters: () => ({ lateFrames: 0 }) },
    wait: async (ms) => void waits.push(ms),
    async read(range) {
      const reply = device.handle(encodeRead(range));
      const outcome =
        reply[0] & 0x80 ? exception(reply[1]) : { ok: true, cells: decodeRead(reply, range.quantity) };
      return alter(outcome, asked.push(range));
    },
  }).run();
  const blocks = findings.spans.flatMap(rangesOf);
  const found = addressesIn(
    blocks.map(({ startAddress, quantity }) => ({ first: startAddress, last: startAddress + quantity - 1 })),
  );
  const isOutside = ({ startAddress, quantity }) =>
    startAddress < plan.first || startAddress + quantity > plan.last + 1;
  expect(asked.filter(isOutside)).toEqual([]);
  expect(blocks.filter((block) => device.handle(encodeRead(block))[0] & 0x80)).toEqual([]);
  return { ...findings, found, asked, waits, quantities: blocks.map(({ quantity }) => quantity) };
}

function layouts(functionCode, widths) {
  const stretch = fc.record({
    gap: fc.oneof(fc.nat(3), fc.nat(60)),
    values: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 140 })),
    width: fc.constantFrom(...widths),
  });
  const parts = fc.record({
    first: fc.nat(5),
    runs: fc.array(stretch, { minLength: 1, maxLength: 8 }),
    after: fc.nat(20),
    maxQuantity: fc.oneof(fc.constant(Infinity), fc.integer({ min: Math.max(...widths), max: 125 })),
    tooMany: fc.constantFrom(2, 3),
  });
  return parts.map(({ first, runs, after, ...limits }) => {
    let next = first;
    const stretches = runs.map(({ gap, values, width }) => {
      next += gap + values * width;
      return { first: next - values * width, last: next - 1, width };
    });
    return { layout: { functionCode, stretches, ...limits }, plan: { first, last: next - 1 + after } };
  });
}

const forAll = (arbitrary, holds) =>
  fc.assert(fc.asyncProperty(arbitrary, holds), { ...SEEDED, numRuns: 150 });

describe.each([
  ['16-bit registers', layouts(3, [1])],
  ['whole 32-bit values at even and odd addresses', layouts(4, [2])],
  ['coils', layouts(1, [1])],
])('random devices with %s', (_, devices) => {
  it('give exactly their addresses', () =>
    forAll(devices, async ({ layout, plan }) => {
      expect(await search(layout, plan)).toMatchObject({
        found: addressesIn(layout.stretches),
        stoppedBy: null,
        fraction: 1,
      });
    }));

  it('give the same if they stay silent at holes', () =>
    forAll(devices, async ({ layout, plan }) => {
      const { found } = await search(layout, { ...plan, first: layout.stretches[0].first }, silentAtHoles);
      expect(found).toEqual(addressesIn(layout.stretches));
    }));

  it('give the same if they are busy or lose a reply now and then', () =>
    forAll(
      fc.tuple(
        devices,
        fc.integer({ min: 5, max: 30 }),
        fc.constantFrom(SILENCE, exception(6), failed({ kind: 'crc' })),
      ),
      async ([{ layout, plan }, every, trouble]) => {
        const { found } = await search(layout, plan, (outcome, count) =>
          count % every === 1 ? trouble : outcome,
        );
        expect(found).toEqual(addressesIn(layout.stretches));
      },
    ));
});

it('misses on a mixed device only lone registers, and says so', () =>
  forAll(layouts(3, [1, 2]), async ({ layout, plan }) => {
    const { found, wholeValueTables } = await search(layout, plan);
    const all = addressesIn(layout.stretches);
    const isLone = (address) => !all.includes(address - 1) && !all.includes(address + 1);
    expect(found).toEqual(wholeValueTables.length > 0 ? all.filter((address) => !isLone(address)) : all);
  }));

it('goes back for lone registers once a meter of floats has served one', async () => {
  const stretches = [
    ...stretchesOf(2, [[0, 9]]),
    ...stretchesOf(1, [
      [300, 300],
      [800, 801],
    ]),
  ];
  expect((await search({ functionCode: 3, stretches })).found).toEqual(addressesIn(stretches));
});

it('finds 85 whole floats within 400 addresses in at most 400 requests', async () => {
  const { found, requests } = await search(SDM630, { last: 399 });
  expect(found).toHaveLength(170);
  expect(requests).toBeLessThanOrEqual(400);
});

it('finds two holes of 30 addresses among 1,000 in at most 150 requests', () =>
  forAll(fc.tuple(fc.nat(970), fc.nat(970), fc.integer({ min: 1, max: 29 })), async ([a, b, length]) => {
    const layout = thousandWithHoles([Math.min(a, b), length], [Math.max(a, b) + length, 30 - length]);
    const { found, requests } = await search(layout);
    expect(found).toHaveLength(970);
    expect(requests).toBeLessThanOrEqual(150);
  }));

it('cuts a long span into few blocks, at even distances', async () => {
  const everywhere = thousandWithHoles();
  expect((await search(everywhere, { last: 299 })).quantities).toEqual([124, 124, 52]);
  expect((await search({ ...everywhere, maxQuantity: 25 }, { last: 72 })).quantities).toEqual([24, 24, 25]);
});

it('skips a table after one exception 01', async () => {
  const { asked, missingTables, found } = await search(SDM630, { tables: [1, 3, 4], last: 9 });
  expect(missingTables).toEqual([1, 3]);
  expect(asked.filter(({ functionCode }) => functionCode !== 4)).toHaveLength(2);
  expect(found).toHaveLength(10);
});

it('finds a silent device whose first register lies deep in the range', async () => {
  const stretches = stretchesOf(2, [[701, 720]]);
  const findings = await search({ functionCode: 3, stretches }, {}, silentAtHoles);
  expect(findings).toMatchObject({ found: addressesIn(stretches), isSilentAtHoles: true });
});

it.each([SILENCE, exception(0x0b)])('gives up on a dead unit, however wide the range', async (outcome) => {
  const findings = await search(SDM630, { tables: [1, 2, 3, 4], last: 65535 }, () => outcome);
  expect(findings).toMatchObject({ stoppedBy: outcome.failure, hasAnswered: false });
  expect(findings.requests).toBeLessThan(40);
});

it('gives up at once on a host that cannot be reached', async () => {
  const { asked } = await search(SDM630, {}, () => failed({ kind: 'unreachable', problem: 'refused' }));
  expect(asked).toHaveLength(1);
});

it('stops with what it has when the device dies, and calls nothing a hole after that', async () => {
  const findings = await search(SDM630, {}, (outcome, count) => (count > 150 ? SILENCE : outcome));
  expect(findings).toMatchObject({ stoppedBy: SILENCE.failure, hasAnswered: true, isSilentAtHoles: false });
  expect(findings.found).toEqual(addressesIn(SDM630.stretches).filter((address) => address < 200));
  expect(findings.requests).toBeLessThan(160);
});

it('waits for a busy device, and stops if it stays busy', async () => {
  const { stoppedBy, waits, fraction } = await search(SDM630, {}, () => exception(6));
  expect([stoppedBy.code, fraction]).toEqual([6, 0]);
  expect(waits.reduce((sum, ms) => sum + ms)).toBeGreaterThan(9000);
});
