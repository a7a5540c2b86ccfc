import { Converter } from '../../../tools/simulator/converter';
import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { overRtu } from '../../values/connections/describeTarget';
import { tryRtu } from '../discovery/rtuTrial';

const MBAP = tcpSettings(1, { timeoutMs: 200 });
const RTU = { ...MBAP, target: overRtu(MBAP.target) };

let app;
let bus;
/** The frames that each socket has carried, with their times. */
let sockets;

beforeEach(async () => {
  app = await pausedApp();
  const converter = new Converter(app.clock);
  bus = converter.bus;
  bus.device.holding.set([11, 22, 33, 44], 100);
  sockets = [];
  app.at(1).tcp = {
    accept(wire) {
      const [peer, frames] = [converter.accept(wire), []];
      sockets.push(frames);
      return { ...peer, data: (bytes) => frames.push({ bytes, at: app.clock.now() }) && peer.data(bytes) };
    },
  };
});

const trial = (changes) =>
  app.clock.until(tryRtu(app.jobs, { target: MBAP.target, unitId: 7, timing: MBAP, ...changes }));
const shown = (meter) => meter.feed().samples.map(({ cells }) => cells?.join());

async function polling(settings, start = 100, quantity = 2) {
  const meter = await app.connect(settings, [range(start, quantity, { unitId: 7 })]);
  await meter.session.start();
  return meter;
}

test.each([
  [1, '11'],
  [2, '11,22'],
])(
  'two framings take turns on one port, never on one socket, and keep the gap (quantity %i)',
  async (quantity, value) => {
    const right = await polling({ ...RTU, gapMs: 20 }, 100, quantity);
    const wrong = await polling(MBAP, 102, quantity);
    await app.clock.advance(10_000);
    expect([new Set(shown(right)), new Set(shown(wrong))]).toEqual([new Set([value]), new Set([undefined])]);
    expect(shown(right).length).toBeGreaterThan(25);
    expect(sockets.filter((frames) => new Set(frames.map(({ bytes }) => bytes.length)).size > 1)).toEqual([]);
    const times = sockets.flat().map(({ at }) => at);
    expect(Math.min(...times.slice(1).map((at, index) => at - times[index]))).toBeGreaterThanOrEqual(20);
    expect(app.openSockets()).toBeLessThanOrEqual(1);
  },
);

describe('trying RTU over TCP', () => {
  test.each([300, 700, 900, 60_000])(
    'beside a poll of %i ms sends one read, and values follow the change at once',
    async (ms) => {
      const meter = await polling(MBAP);
      await app.clock.advance(ms);
      expect(await trial({ range: range(100, 2) })).toBeNull();
      expect(sockets.flat().filter(({ bytes }) => bytes.length === 8)).toHaveLength(1);
      expect(meter.counts()[1]).toBe(0);
      await meter.edit((saved) => ({ ...saved, ...RTU }));
      await app.clock.advance(150);
      expect([shown(meter)[0], meter.counts()[2]]).toEqual(['11,22', 0]);
    },
  );

  test('takes an exception as an answer, and leaves no socket open', async () => {
    expect(await trial({ range: range(20_000, 1) })).toBeNull();
    expect(app.openSockets()).toBe(0);
  });

  test('takes no echo as an answer', async () => {
    bus.echoes = true;
    expect(await trial({ unitId: 8 })).toEqual({ kind: 'timeout' });
  });

  test('fails at a Modbus TCP device', async () => {
    expect(await trial({ target: tcpSettings(2).target })).toMatchObject({ kind: 'closed' });
  });

  test('connects once more if the converter has not freed its socket yet', async () => {
    app.at(1).state = 'refusing';
    app.clock.after(100, () => (app.at(1).state = 'up'));
    expect(await trial()).toBeNull();
  });

  test('sends nothing without a network', async () => {
    await app.change({ online: false });
    expect(await trial()).toMatchObject({ reason: 'Not connected to a local network' });
    expect(sockets).toEqual([]);
  });
});
