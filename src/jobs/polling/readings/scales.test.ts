import { blockOf, range, tcpSettings } from '../../../../tools/testing/fixtures';
import { pausedApp } from '../../../../tools/testing/pausedApp';
import {
  addBlocks,
  changeBlock,
  changeRegister,
  removeBlock,
} from '../../../values/connections/connectionEdits';
import { BLANK_REGISTER, rowsOf } from '../../../values/registers/rows';
import { seriesOf, showSample } from '../../../values/registers/series';

const POWER = blockOf(range(100, 1), { 100: { unit: 'W', scaleRegister: 200 } });
const SCALE = blockOf(range(200, 2));
const OTHER = blockOf(range(300, 3));

/** An inverter that gives 2500 W, with another factor in each cycle. */
async function polling(blocks, { pollMs = 1000, ...settings } = {}) {
  const app = await pausedApp();
  const { holding } = app.at(1).tcp.device;
  const inverter = await app.connect(tcpSettings(1, settings), [], pollMs);
  await inverter.edit(addBlocks(blocks));
  const index = () => inverter.connection().blocks.findIndex(({ startAddress }) => startAddress === 100);
  const row = () => rowsOf(inverter.connection().blocks[index()])[0];
  const set = (power, exponent) => ([holding[100], holding[200]] = [power, exponent]);
  let cycle = 0;
  set(25000, -1);
  await inverter.session.start();
  inverter.session.startLog();
  return {
    ...inverter,
    app,
    row,
    set,
    idAt: (address) => inverter.connection().blocks.find(({ startAddress }) => startAddress === address).id,
    shown: () => inverter.feed(index())?.samples.map((sample) => showSample(row(), sample)),
    charted: () => seriesOf(row(), inverter.feed(index()).samples).values.map((value) => value?.nearest),
    logged: () => app.logged.filter((line) => line[1] === 'U1.HR100').map((line) => line.slice(4, 6).join()),
    async cycles(count) {
      for (let i = 0; i < count; i++) {
        const exponent = (cycle % 3) - 1;
        set(2500 / 10 ** exponent, exponent);
        await app.clock.advance(cycle++ === 0 ? pollMs - 1 : pollMs);
      }
    },
  };
}

test.each([
  ['the same block', [blockOf(range(100, 101), POWER.registers)]],
  ['an earlier block', [SCALE, OTHER, POWER]],
  ['a later block', [POWER, OTHER, SCALE]],
  ['a block that fails and one that answers', [POWER, blockOf(range(200, 125)), SCALE]],
])('each sample, chart point and logged row keeps its own factor from %s', async (_, blocks) => {
  const inverter = await polling(blocks);
  const { device } = inverter.app.at(1).tcp;
  const handle = device.handle.bind(device);
  device.handle = (pdu) => (pdu[4] === 125 ? Uint8Array.of(0x83, 2) : handle(pdu));
  await inverter.cycles(4);
  expect(inverter.shown()).toEqual(Array(4).fill('2500 W'));
  expect(inverter.charted()).toEqual(Array(4).fill(2500));
  expect(inverter.logged()).toEqual(Array(4).fill('2500,'));
});

test('a slow, healthy poll never shows n/a or a stale value, and logs in the order of reading', async () => {
  const inverter = await polling([POWER, OTHER, SCALE], { gapMs: 900, pollMs: 100, timeoutMs: 100 });
  const seen = new Set();
  inverter.app.jobs.store.subscribe(() => {
    if (inverter.feed()) seen.add(`${inverter.shown().at(-1)} ${inverter.feed().live}`);
  });
  await inverter.app.clock.advance(20_000);
  expect([...seen]).toEqual(['2500 W true']);
  const registers = inverter.app.logged.slice(0, 7).map((line) => line[1].slice(5));
  expect(registers.join()).toBe('100,300,301,302,200,201,100');
});

test.each([
  ['another unit', { unitId: 2 }],
  ['another table', { functionCode: 4 }],
])('the same address in %s is no scale register', async (_, place) => {
  const inverter = await polling([{ ...SCALE, ...place }, POWER]);
  await inverter.cycles(1);
  expect(inverter.shown()).toEqual(['n/a']);
});

test('a factor that fails or is no longer polled gives n/a, never the one before', async () => {
  const inverter = await polling([SCALE, POWER], { timeoutMs: 100 });
  await inverter.cycles(1);
  const faults = ['drop'];
  inverter.app.at(1).tcp.chooseFault = () => faults.pop();
  await inverter.cycles(2);
  await inverter.edit(removeBlock(inverter.idAt(200)));
  await inverter.cycles(1);
  expect(inverter.shown()).toEqual(['2500 W', 'n/a', '2500 W', 'n/a']);
  expect(inverter.charted()).toEqual([2500, undefined, 2500, undefined]);
  expect(inverter.logged()).toEqual(['2500,', ',Not available', '2500,', ',Not available']);
});

test('a scale register that is set later redraws the history, and starts a new log', async () => {
  const inverter = await polling([blockOf(range(100, 1)), SCALE]);
  await inverter.cycles(3);
  expect(inverter.charted()).toEqual([25000, 2500, 250]);
  await inverter.edit(changeRegister(inverter.idAt(100), 100, { ...BLANK_REGISTER, scaleRegister: 200 }));
  expect(inverter.charted()).toEqual([2500, 2500, 2500]);
  expect(inverter.app.toasts).toEqual(['New log started: the settings of U1.HR100 changed']);
});

test('a preview of a scale register gets its value once the later block is read', async () => {
  const inverter = await polling([blockOf(range(100, 1)), SCALE], { gapMs: 300 });
  const preview = () => showSample({ ...inverter.row(), scaleRegister: 200 }, inverter.feed().lastGood);
  await inverter.app.clock.advance(200);
  expect(preview()).toBe('n/a');
  await inverter.app.clock.advance(200);
  expect(preview()).toBe('2500');
});

test('a read out of turn takes a fresh factor, and is not logged', async () => {
  const inverter = await polling([POWER, SCALE]);
  await inverter.app.clock.advance(100);
  inverter.set(30, 2);
  inverter.session.readNext(inverter.idAt(100));
  await inverter.app.clock.advance(20);
  expect([inverter.shown(), inverter.logged()]).toEqual([['2500 W', '3000 W'], ['2500,']]);
});

describe('while a sample waits for its factor', () => {
  let inverter;
  beforeEach(async () => {
    inverter = await polling([POWER, { ...OTHER, unitId: 2 }, OTHER, SCALE], { gapMs: 100, pollMs: 5000 });
    await inverter.app.clock.advance(150);
  });

  test('a read out of turn is not replaced by it', async () => {
    inverter.set(30000, -1);
    inverter.session.readNext(inverter.idAt(100));
    await inverter.app.clock.advance(2000);
    expect([inverter.shown(), inverter.logged()]).toEqual([['3000 W'], ['2500,']]);
  });

  test('Stop leaves no n/a, and logs what was read after it', async () => {
    inverter.session.stop();
    expect(inverter.shown()).toBeUndefined();
    expect(inverter.app.logged.map((line) => line[1])).toEqual(['U2.HR300', 'U2.HR301', 'U2.HR302']);
  });

  test('switching its unit off loses no rows of another unit', async () => {
    await inverter.edit((connection) => ({ ...connection, units: { 1: { name: '', isOff: true } } }));
    await inverter.app.clock.advance(2000);
    expect(inverter.app.logged).toHaveLength(3);
  });

  test('a new range of the factor’s block costs no value', async () => {
    await inverter.edit(changeBlock(inverter.idAt(200), range(199, 5)));
    await inverter.app.clock.advance(7000);
    expect(inverter.logged()).toEqual(['2500,', '2500,']);
  });

  test('a new range of its own block drops it', async () => {
    await inverter.edit(changeBlock(inverter.idAt(100), range(100, 4)));
    await inverter.app.clock.advance(2000);
    expect([inverter.shown(), inverter.logged()]).toEqual([undefined, []]);
  });
});
