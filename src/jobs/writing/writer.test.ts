import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { describeWrite } from '../../modbus/client/writeOutcome';
import { changeBlock, changeSettings } from '../../values/connections/connectionEdits';

let app;
let meter;
let tcp;

async function startPolling(connection = meter, ms = 250) {
  await connection.session.start();
  await app.clock.advance(ms);
}

beforeEach(async () => {
  app = await pausedApp();
  meter = await app.connect(tcpSettings(1), [range(0, 6), range(20, 1)]);
  tcp = app.at(1).tcp;
});

describe('a write', () => {
  const send = (plan) => app.jobs.writer.send(meter.connection(), plan);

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

  test('leaves the reads around it out of the log', async () => {
    await meter.session.start();
    meter.session.startLog();
    await app.clock.advance(50);
    await app.clock.until(send(meter.plan(5, '42')));
    expect(app.logged).toHaveLength(7);
  });
});
