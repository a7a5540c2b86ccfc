import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { encodeRead } from '../../modbus/pdu/pdu';
import { changeSettings } from '../../values/connections/connectionEdits';

const PROBE = encodeRead(range(0, 1));
const WRITE = { unitId: 1, functionCode: 6, startAddress: 5, values: [42] };

let app;
let tcp;
let bus;

beforeEach(async () => {
  app = await pausedApp();
  tcp = app.at(1).tcp;
  bus = app.usb.bus;
  for (const { device } of [tcp, bus]) device.holding.set([11, 22], 100);
});

const onSocket = (address, settings) => app.connect(tcpSettings(1, settings), [range(address, 1)]);
const onBus = (address, unitId = 7) =>
  app.connect(tcpSettings(0, { target: RTU_TARGET }), [range(address, 1, { unitId })]);
const valuesOf = (meter, block) => [
  ...new Set(meter.feed(block).samples.flatMap(({ cells }) => [...(cells ?? [])])),
];
const probeOf = (target) => app.jobs.channels.probe(target, { frame() {}, opened() {}, lost() {} });

async function run(ms, ...meters) {
  for (const meter of meters) await meter.session.start();
  await app.clock.advance(ms);
}

describe('two connections to one host and port', () => {
  test('poll on one socket, each with its own counters and Stop', async () => {
    const [first, second] = [await onSocket(100), await onSocket(101)];
    await run(250, first, second);
    first.session.stop();
    await run(200);
    expect([valuesOf(first), valuesOf(second), first.counts(), second.counts()]).toEqual([
      [11],
      [22],
      [3, 3, 0],
      [5, 5, 0],
    ]);
    second.session.stop();
    expect([tcp.connectionCount, app.openSockets()]).toEqual([1, 0]);
  });

  test('keep the longest gap and wait among them', async () => {
    const times = [];
    tcp.onRequest = () => times.push(app.clock.now());
    await run(1200, await onSocket(100), await onSocket(101, { gapMs: 300, settleMs: 500 }));
    expect(times).toEqual([502, 804, 1106]);
  });

  test('wait for the reply to a request whose poll was stopped', async () => {
    const [first, second] = [await onSocket(100), await onSocket(101)];
    tcp.script.push('gateway-late');
    tcp.lateMs = 300;
    await run(50, first, second);
    first.session.stop();
    await run(200);
    expect(tcp.requestCount).toBe(1);
    await run(200);
    expect([valuesOf(second), first.counts(), second.counts()[2]]).toEqual([[22], [1, 0, 0], 0]);
  });

  test('let one’s write pass the other’s waiting read, and cancel only their own', async () => {
    const [first, second] = [await onSocket(100, { gapMs: 1000 }), await onSocket(101)];
    const codes = [];
    tcp.onRequest = ({ pdu }) => codes.push(pdu[0]);
    await run(500, first);
    const onSent = jest.fn();
    const withdrawn = second.session.client.write(WRITE, onSent);
    second.session.client.cancelWaitingWrites('Cancelled');
    expect((await withdrawn).status).toBe('not-sent');
    const written = second.session.client.write(WRITE, onSent);
    first.session.client.cancelWaitingWrites('Cancelled');
    await run(2000);
    expect([(await written).status, codes, onSent.mock.calls.length]).toEqual(['done', [3, 6, 3], 1]);
  });

  test('lose their socket to an abort if a write is given up on the wire', async () => {
    const [first, second] = [await onSocket(100), await onSocket(101)];
    await run(50, first);
    tcp.script.push('drop');
    const written = second.session.client.write(WRITE);
    await run(100);
    second.session.client.abort('Edited');
    await run(20);
    expect([(await written).status, app.at(1).aborts, first.counts()]).toEqual(['unconfirmed', 1, [2, 2, 0]]);
  });
});

test('Stop during a request, then Start, gives a value by the second request', async () => {
  const meter = await onSocket(100, { timeoutMs: 10_000 });
  await run(101, meter);
  meter.session.stop();
  meter.session.resetCounters();
  await run(50, meter);
  expect([meter.counts(), meter.feed().samples.at(-1).cells[0]]).toEqual([[2, 2, 0], 11]);
});

describe('on one adapter', () => {
  test('two slaves are polled together', async () => {
    bus.deviceAt = () => bus.device;
    const [first, second] = [await onBus(100), await onBus(101, 8)];
    await run(250, first, second);
    expect([valuesOf(first), valuesOf(second), first.counts(), second.counts()]).toEqual([
      [11],
      [22],
      [3, 3, 0],
      [3, 3, 0],
    ]);
  });

  test('a connection is not given the reply that a stopped one left behind', async () => {
    const [first, second] = [await onBus(100), await onBus(101)];
    bus.script.push('late');
    bus.lateMs = 300;
    await run(50, first);
    first.session.stop();
    await run(600, second);
    expect([valuesOf(second), second.counts()[2]]).toEqual([[22], 0]);
  });

  test('settings edited during a request cross no value', async () => {
    const meter = await app.connect(
      tcpSettings(0, { target: RTU_TARGET }),
      [100, 101].map((address) => range(address, 1, { unitId: 7 })),
    );
    bus.script.push(null, 'late');
    bus.lateMs = 300;
    await run(50, meter);
    await meter.edit(changeSettings(tcpSettings(0, { target: { ...RTU_TARGET, stopBits: 2 } }), false));
    await run(600);
    expect([valuesOf(meter, 0), valuesOf(meter, 1), app.usb.line.stopBits, meter.counts()[2]]).toEqual([
      [11],
      [22],
      2,
      0,
    ]);
  });

  test('a probe and a poll keep each other out', async () => {
    const [meter, probe] = [await onBus(100), probeOf(RTU_TARGET)];
    await app.clock.until(probe.request(7, PROBE, 200));
    await run(50, meter);
    expect([meter.poll().stoppedBy.problem, meter.counts()]).toEqual(['in-use', [0, 0, 0]]);
    probe.close('Done');
    await run(50, meter);
    expect([(await probe.request(7, PROBE, 200)).failure.problem, valuesOf(meter)]).toEqual(['in-use', [11]]);
  });
});

describe('a probe', () => {
  test('shares a polled socket, and its late reply is not shown there', async () => {
    const meter = await onSocket(100);
    await run(50, meter);
    tcp.script.push('gateway-late');
    tcp.lateMs = 500;
    const probe = probeOf(meter.connection().target);
    expect((await app.clock.until(probe.request(1, PROBE, 200))).failure.kind).toBe('timeout');
    probe.close('Done');
    await run(1000);
    expect([valuesOf(meter), meter.counts()[2], tcp.connectionCount]).toEqual([[11], 0, 1]);
  });

  test('sends no check and keeps its socket through silence', async () => {
    const probe = probeOf(tcpSettings(1).target);
    tcp.script.push('drop', 'drop', 'drop', 'drop');
    const answers = [];
    for (let turn = 0; turn < 5; turn++)
      answers.push((await app.clock.until(probe.request(1, PROBE, 200))).ok);
    expect([answers, tcp.requestCount, tcp.connectionCount]).toEqual([
      [false, false, false, false, true],
      5,
      1,
    ]);
  });

  test.each([
    ['refuse', (network) => (network.state = 'refusing'), 0],
    ['answer', () => {}, 0],
    ['stay silent', (network) => network.tcp.script.push('drop'), 256],
  ])('of 300 hosts that %s leaves a bounded number of channels', async (_, prepare, kept) => {
    for (let port = 1; port <= 300; port++) {
      prepare(app.at(port));
      const probe = probeOf(tcpSettings(port).target);
      await app.clock.until(probe.request(1, PROBE, 200));
      probe.close('Done');
    }
    expect(app.jobs.channels.channels.size).toBe(kept);
  });
});
