import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { describeWrite } from '../../modbus/client/writeOutcome';
import { changeBlock, changeInterval, changeSettings } from '../../values/connections/connectionEdits';

let app;
let meter;
let tcp;

async function startPolling(connection = meter, ms = 250) {
  await connection.session.start();
  await app.clock.advance(ms);
}

function applyWritesAfter(ms) {
  const handle = tcp.device.handle.bind(tcp.device);
  tcp.device.handle = (pdu) => {
    if (pdu[0] !== 6) return handle(pdu);
    app.clock.after(ms, () => handle(pdu));
    return pdu;
  };
}

beforeEach(async () => {
  app = await pausedApp();
  meter = await app.connect(tcpSettings(1), [range(0, 6), range(20, 1)]);
  tcp = app.at(1).tcp;
});

const send = (plan, watcher) => app.jobs.writer.send(meter.connection(), plan, watcher);

describe('a write', () => {
  test('works with polling stopped, once for a double tap, and is read back on the same socket', async () => {
    const plan = meter.plan(5, '42');
    const [{ outcome, readBack }] = await app.clock.until(Promise.all([send(plan), send(plan)]));
    expect([outcome.status, readBack.cells[0], tcp.requestCount, tcp.connectionCount]).toEqual([
      'done',
      42,
      2,
      1,
    ]);
    expect([app.toasts, app.openSockets(), meter.counts()]).toEqual([['Write done'], 0, [2, 2, 0]]);
  });

  test.each([
    ['Polling was stopped', () => meter.session.stop()],
    ['The connection was edited', () => meter.edit(changeSettings(tcpSettings(1, { defaultUnit: 2 }), true))],
    ['The connection was edited', () => meter.edit(changeSettings(tcpSettings(2), false))],
  ])('that is still waiting is not sent: %s', async (reason, interrupt) => {
    tcp.script.push('drop');
    await startPolling();
    const report = send(meter.plan(5, '42'));
    await interrupt();
    await app.clock.advance(5000);
    expect(describeWrite((await report).outcome)).toBe(`Write not sent (${reason})`);
    expect([tcp.device.holding[5], app.at(2).tcp.device.holding[5]]).toEqual([0, 0]);
  });

  test('on the wire gets its answer although polling is stopped', async () => {
    await startPolling();
    tcp.script.push('late');
    tcp.lateMs = 300;
    const report = send(meter.plan(5, '42'));
    await app.clock.advance(10);
    meter.session.stop();
    expect((await app.clock.until(report)).outcome.status).toBe('done');
  });

  test('that was planned before its block changed is not sent', async () => {
    const plan = meter.plan(5, '42');
    await meter.edit(changeBlock(meter.connection().blocks[0].id, range(0, 6, { unitId: 2 })));
    expect([(await send(plan)).outcome.status, tcp.requestCount]).toEqual(['not-sent', 0]);
  });

  test.each([
    ['connecting', () => (app.at(1).state = 'silent')],
    ['waiting after connecting', () => meter.edit(changeSettings(tcpSettings(1, { settleMs: 5000 }), false))],
    ['a poll awaits its reply', () => tcp.script.push('drop') && startPolling()],
  ])('is cancelled at once while %s', async (_, delay) => {
    await delay();
    const [leaving, onSent] = [new AbortController(), jest.fn()];
    void send(meter.plan(5, '42'), { signal: leaving.signal, onSent });
    await app.clock.advance(100);
    leaving.abort();
    await app.clock.advance(0);
    expect(app.toasts).toEqual(['Holding register 5: Write not sent (Cancelled)']);
    app.at(1).state = 'up';
    await app.clock.advance(10_000);
    expect([tcp.device.holding[5], onSent.mock.calls]).toEqual([0, []]);
  });

  test('that was sent runs to its end when the user leaves, and its toast names the register', async () => {
    const leaving = new AbortController();
    tcp.onRequest = () => leaving.abort();
    await app.clock.until(send(meter.plan(5, '42'), { signal: leaving.signal }));
    expect(app.toasts).toEqual(['Holding register 5: Write done']);
  });

  test('shows in the table at once, however long the interval', async () => {
    await meter.edit(changeInterval(60_000));
    await startPolling();
    await app.clock.until(send(meter.plan(5, '42')));
    await app.clock.advance(300);
    expect(meter.feed().samples.at(-1).cells[5]).toBe(42);
  });

  test('leaves the reads around it out of the log', async () => {
    await meter.edit(changeInterval(60_000));
    await meter.session.start();
    meter.session.startLog();
    await app.clock.advance(50);
    tcp.device.holding[5] = 7;
    await app.clock.until(app.jobs.writer.readPresent(meter.connection(), range(5, 1)));
    applyWritesAfter(1000);
    await app.clock.until(send(meter.plan(5, '42')));
    await app.clock.advance(2000);
    const values = app.logged.map((row) => row[4]);
    expect(values).toContain('1234');
    expect(values).not.toContain('7');
  });
});

describe('reading back', () => {
  async function toastsOfWrite() {
    const notify = jest.spyOn(app.jobs.services, 'notify');
    await app.clock.until(send(meter.plan(5, '42')));
    return notify.mock.calls;
  }

  test.each([200, 1990])('finds a write that the device applies %i ms after answering', async (ms) => {
    applyWritesAfter(ms);
    expect(await toastsOfWrite()).toEqual([['success', 'Write done']]);
  });

  test('gives up after 2 s, without a second write or a toast of success', async () => {
    applyWritesAfter(60_000);
    const codes = [];
    tcp.onRequest = ({ pdu }) => codes.push(pdu[0]);
    expect(await toastsOfWrite()).toEqual([['info', 'Write accepted, but the device holds another value']]);
    expect(codes.filter((code) => code !== 3)).toEqual([6]);
    expect(app.clock.now()).toBeLessThan(2300);
  });

  test('says so when the register cannot be read', async () => {
    tcp.script.push(null, 'exception');
    expect(await toastsOfWrite()).toEqual([['info', 'Write accepted, but the value could not be read back']]);
  });

  test('ends when the connection is deleted', async () => {
    applyWritesAfter(60_000);
    const report = send(meter.plan(5, '42'));
    await app.clock.advance(100);
    await app.jobs.catalog.remove(meter.id);
    await app.clock.until(report);
    expect([tcp.requestCount, app.openSockets()]).toEqual([2, 0]);
  });
});

describe('a write over USB', () => {
  const outcome = async () => describeWrite((await app.clock.until(send(meter.plan(5, '42')))).outcome);
  beforeEach(async () => {
    meter = await app.connect(tcpSettings(0, { target: RTU_TARGET }), [range(5, 1, { unitId: 7 })]);
  });

  test('asks for permission, and is denied only if the user says no', async () => {
    app.usb.answers.push(false);
    expect(await outcome()).toBe('Write not sent (USB permission denied)');
    expect(await outcome()).toBe('Write done');
  });

  test('is not sent if the prompt is answered long after the confirmation', async () => {
    const ask = app.usb.requestPermission.bind(app.usb);
    app.usb.requestPermission = (id) => new Promise((allow) => app.clock.after(60_000, () => allow(ask(id))));
    expect(await outcome()).toBe('Write not sent (The USB prompt was open too long)');
    expect(app.usb.bus.requestCount).toBe(0);
  });
});
