import { FloatMeter } from '../../../tools/simulator/devices/floatMeter';
import { FussyDevice, stretchesOf } from '../../../tools/simulator/devices/fussyDevice';
import { SimulatedInverter } from '../../../tools/simulator/devices/inverter';
import { blockOf, range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { notesOn, problemOf } from '../../maps/search/searchNotes';
import { portray } from './portrait';
import { findParts, findRegisters } from './searches';
import { visitDevice } from './visit';

const PLAN = { unitId: 1, tables: [3, 4], first: 0, last: 99 };
const METER_SPANS = ['0-47', '60-63', '80-81'];

let app, tcp, controller, reports;

function serve(device) {
  tcp.deviceAt = app.usb.bus.deviceAt = () => device;
  return device;
}

function silentDevice(width, spans) {
  const ranges = spans.split(' ').map((span) => span.split('-').map(Number));
  return new FussyDevice({ functionCode: 3, stretches: stretchesOf(width, ranges), atHoles: 'silence' });
}

function run(job, input, settings) {
  return visitDevice(app.jobs, tcpSettings(502, settings), controller.signal, (visit) =>
    job(visit, input, (soFar) => reports.push(soFar)),
  );
}

const spansIn = (ranges) =>
  ranges.map(({ startAddress, quantity }) => `${startAddress}-${startAddress + quantity - 1}`);
const spansAfter = async (search) => spansIn((await app.clock.until(search)).spans);

beforeEach(async () => {
  app = await pausedApp();
  ({ tcp } = app.at(502));
  controller = new AbortController();
  reports = [];
  serve(new FloatMeter());
});

it('only reads, keeps the gap, reports progress and lets go of the link', async () => {
  const seen = [];
  tcp.onRequest = ({ pdu }) => seen.push({ code: pdu[0], at: app.clock.now(), awake: app.phone.awake });
  expect(await spansAfter(run(findRegisters, PLAN, { gapMs: 50 }))).toEqual(METER_SPANS);
  expect(seen.filter(({ code, awake }) => code > 4 || !awake)).toEqual([]);
  expect(Math.min(...seen.slice(1).map(({ at }, index) => at - seen[index].at))).toBeGreaterThanOrEqual(50);
  expect(new Set(reports.map(({ spans }) => spans.length))).toEqual(new Set([0, 1, 2, 3]));
  expect([tcp.connectionCount, app.openSockets(), app.phone.awake]).toEqual([1, 0, false]);
});

it.each([
  [2, 6],
  ['silence', 6],
  ['silence', 2],
])(
  'takes turns with a poll, and adds none of its refusals (%s) to that poll’s errors',
  async (atHoles, quantity) => {
    serve(new FussyDevice({ functionCode: 4, stretches: stretchesOf(2, [[0, 79]]), atHoles }));
    const meter = await app.connect(tcpSettings(502, { gapMs: 20 }), [
      range(0, quantity, { functionCode: 4 }),
    ]);
    await meter.session.start();
    const { spans, requests } = await app.clock.until(run(findRegisters, PLAN));
    meter.session.stop();
    const [tx, , err] = meter.counts();
    expect([spansIn(spans), err, tcp.connectionCount]).toEqual([['0-79'], 0, 1]);
    expect(tx).toBeGreaterThan(10);
    expect(tx).toBeLessThanOrEqual(app.at(502).framesWritten - requests);
  },
);

it.each([
  ['answers check reads', 1],
  ['ignores them', 2],
])('keeps the checks after its silences out of the poll of a device that %s', async (_, width) => {
  serve(silentDevice(width, '0-9 50-59'));
  const meter = await app.connect(tcpSettings(502, { gapMs: 20 }), [range(0, 2)]);
  let polls = 0;
  tcp.onRequest = ({ pdu }) => (polls += pdu.join() === '3,0,0,0,2');
  await meter.session.start();
  expect(await spansAfter(run(findRegisters, { ...PLAN, tables: [3], first: 40, last: 69 }))).toEqual([
    '50-59',
  ]);
  await app.clock.advance(10_000);
  meter.session.stop();
  const [tx, , err] = meter.counts();
  expect(err).toBe(0);
  expect(tx).toBeLessThanOrEqual(polls);
});

it('lets a poll see a device die during a search', async () => {
  serve(silentDevice(1, '0-9'));
  const meter = await app.connect(tcpSettings(502), [range(0, 2)]);
  await meter.session.start();
  const search = run(findRegisters, PLAN);
  await app.clock.advance(10_000);
  serve(null);
  await app.clock.advance(8000);
  expect(meter.feed().failure).toEqual({ kind: 'timeout' });
  expect((await app.clock.until(search)).stoppedBy.kind).toBe('timeout');
  expect(meter.counts()[2]).toBeGreaterThan(0);
  meter.session.stop();
});

it.each([
  ['16-bit registers', 1, '0-9 30-30 61-70'],
  ['whole floats', 2, '0-9 30-31 61-70'],
  ['lone floats only', 2, '0-1 31-32'],
  ['floats far from the start', 2, '50-59 71-72'],
])('finds %s on a device that is silent at all else, check reads included', async (_, width, spans) => {
  serve(silentDevice(width, spans)).lacking = 'silence';
  await app.clock.until(run(portray, 1));
  expect(await spansAfter(run(findRegisters, { ...PLAN, tables: [3] }))).toEqual(spans.split(' '));
});

it('finds the registers of a device that hangs up at holes', async () => {
  const device = serve(
    new FussyDevice({
      functionCode: 3,
      stretches: stretchesOf(1, [
        [5, 14],
        [21, 22],
      ]),
    }),
  );
  tcp.chooseFault = ({ pdu }) => (device.handle(pdu)[0] & 0x80 ? 'close' : null);
  expect(await spansAfter(run(findRegisters, { ...PLAN, last: 29 }))).toEqual(['5-14', '21-22']);
});

it('gives up on a dead unit after about 12 timeouts', async () => {
  serve(null);
  const { stoppedBy } = await app.clock.until(run(findRegisters, { ...PLAN, last: 9999 }));
  expect(stoppedBy.kind).toBe('timeout');
  expect(app.clock.now()).toBeLessThan(15_000);
});

it('takes no late reply for another address’s, behind a gateway that stamps the current id', async () => {
  const stretches = stretchesOf(1, [
    [0, 0],
    [2, 3],
    [5, 5],
    [7, 40],
    [50, 51],
  ]);
  serve(new FussyDevice({ functionCode: 3, stretches })).holding.set([...Array(100).keys()]);
  tcp.isGateway = true;
  tcp.chooseFault = () => (tcp.requestCount % 7 === 0 ? 'late' : null);
  const { spans } = await app.clock.until(run(findRegisters, PLAN));
  expect(spansIn(spans)).toEqual(stretches.map(({ first, last }) => `${first}-${last}`));
  for (const { startAddress, cells } of spans.flatMap(({ pieces }) => pieces))
    expect(cells[0]).toBe(startAddress);
});

it.each(['drop', 'exception'])(
  'is cancelled at once while it waits after a %s, and keeps its spans',
  async (fault) => {
    tcp.chooseFault = () => (tcp.requestCount > 30 ? fault : null);
    const search = run(findRegisters, PLAN);
    await app.clock.advance(500);
    controller.abort();
    expect(await spansAfter(search)).toEqual(['0-47']);
    expect([app.clock.now(), app.openSockets(), app.phone.awake]).toEqual([500, 0, false]);
  },
);

it.each([
  [{ visibility: 'background' }, { visibility: 'active' }],
  [{ online: false }, { online: true }],
])('pauses at %j, and repeats the read that was cut off', async (away, back) => {
  const search = run(findRegisters, PLAN);
  let isAtLoneFloat = false;
  tcp.onRequest = ({ pdu }) => (isAtLoneFloat = pdu[2] === 80);
  await app.clock.advance(1000, () => isAtLoneFloat);
  await app.change(away);
  const { requestCount } = tcp;
  await app.clock.advance(60_000);
  expect([tcp.requestCount, app.openSockets()]).toEqual([requestCount, 0]);
  await app.change(back);
  expect(await spansAfter(search)).toEqual(METER_SPANS);
});

it('searches through an adapter, and ends if it is denied or removed', async () => {
  const search = () => run(findRegisters, PLAN, { target: RTU_TARGET });
  app.usb.answers.push(false);
  expect((await app.clock.until(search())).stoppedBy.problem).toBe('denied');
  expect(await spansAfter(search())).toEqual(METER_SPANS);
  const unplugged = search();
  await app.clock.advance(100);
  app.usb.unplug();
  expect((await app.clock.until(unplugged)).stoppedBy.problem).toBe('removed');
});

it('offers no parts of a block that was only partly searched', async () => {
  const block = blockOf({ functionCode: 4, quantity: 100 });
  expect(spansIn((await app.clock.until(run(findParts, block))).parts)).toEqual([
    '0-39',
    '40-47',
    '60-63',
    '80-81',
  ]);
  tcp.chooseFault = ({ pdu }) => (pdu[2] > 70 ? 'exception' : null);
  expect(await app.clock.until(run(findParts, block))).toMatchObject({
    parts: undefined,
    stoppedBy: { code: 6 },
  });
});

it('names a device by FC43, or else by its SunSpec model', async () => {
  expect(await app.clock.until(run(portray, 1))).toMatchObject({
    title: 'Simulated Meter 3P 1.0',
    models: [],
    problem: null,
  });
  serve(new SimulatedInverter()).identity = null;
  const { title, models } = await app.clock.until(run(portray, 1));
  expect(title).toMatch(/^Simulated Inverter 5K \S+$/);
  expect(models.map(({ id }) => id)).toEqual([1, 103, 160, 64001]);
});

it('calls silence at the SunSpec addresses a failure only if the unit gives no identity either', async () => {
  serve(silentDevice(1, '100-109')).identity = ['Acme', 'Flow', '2'];
  expect(await app.clock.until(run(portray, 1))).toMatchObject({ title: 'Acme Flow 2', failure: null });
  serve(null);
  expect((await app.clock.until(run(portray, 1))).failure).toEqual({ kind: 'timeout' });
});

it('names an inverter that takes 20 registers at most', async () => {
  serve(new SimulatedInverter()).identity = null;
  tcp.exceptionCode = 3;
  tcp.chooseFault = ({ pdu }) => (pdu[4] > 20 ? 'exception' : null);
  expect((await app.clock.until(run(portray, 1))).title).toBe('Simulated Inverter 5K 1.2.0');
});

it.each([
  ['a socket', 1100, {}, 'Its replies come late'],
  ['a socket', 2500, {}, 'Its replies come late'],
  ['a socket that is reopened meanwhile', 6000, {}, 'If the device is slow, raise the timeout'],
  ['a bus', 1100, { target: RTU_TARGET }, 'Its replies come late'],
  ['a bus', 2500, { target: RTU_TARGET }, 'Its replies come late'],
])('advises a longer timeout if every reply on %s takes %i ms', async (_, lateMs, settings, advice) => {
  for (const line of [tcp, app.usb.bus]) Object.assign(line, { lateMs, chooseFault: () => 'late' });
  const findings = await app.clock.until(run(findRegisters, PLAN, settings));
  expect(problemOf(findings, 'target' in settings).advice).toContain(advice);
});

it('warns that holes may be none if some addresses always answer late', async () => {
  tcp.chooseFault = ({ pdu }) => (pdu[2] === 80 ? 'late' : null);
  const findings = await app.clock.until(run(findRegisters, PLAN));
  expect(notesOn(findings).at(-1).advice).toContain('raise the timeout');
});
