import { range, tcpSettings } from '../../../../tools/testing/fixtures';
import { pausedApp } from '../../../../tools/testing/pausedApp';

const switchOff =
  (...unitIds) =>
  (connection) => ({
    ...connection,
    units: Object.fromEntries(unitIds.map((unitId) => [unitId, { name: '', isOff: true }])),
  });

async function polling(settings) {
  const app = await pausedApp();
  const blocks = [range(0, 1), ...[10, 20, 30].map((address) => range(address, 1, { unitId: 2 }))];
  const gateway = await app.connect(tcpSettings(1, settings), blocks, 1000);
  await gateway.session.start();
  await app.clock.advance(50);
  return { app, gateway };
}

test('a unit that is off is at once not live, is neither polled nor logged, and returns after a gap', async () => {
  const { app, gateway } = await polling();
  await gateway.edit(switchOff(2));
  expect([gateway.feed(0).live, gateway.feed(1).live]).toEqual([true, false]);
  gateway.session.startLog();
  gateway.session.readNext(gateway.connection().blocks[1].id);
  await app.clock.advance(2000);
  expect([gateway.counts(), app.logged.map((line) => line[1])]).toEqual([
    [6, 6, 0],
    ['U1.HR0', 'U1.HR0'],
  ]);

  await gateway.edit(switchOff());
  await app.clock.advance(1000);
  const runs = (index) => new Set(gateway.feed(index).samples.map(({ run }) => run)).size;
  expect([gateway.feed(1).live, runs(0), runs(1)]).toEqual([true, 1, 2]);
});

test('the cycle under way sends no further request to it, and drops its reply', async () => {
  const { app, gateway } = await polling({ gapMs: 100 });
  await gateway.edit(switchOff(2));
  await app.clock.advance(900);
  expect([gateway.counts(), gateway.feed(1)]).toEqual([[2, 2, 0], undefined]);
});

test('with every unit off, the poll is not OK, sends nothing and keeps to its interval', async () => {
  const { app, gateway } = await polling();
  await gateway.edit(switchOff(1, 2));
  expect(gateway.poll().lastStatus).toBe('never');
  const { timersSet } = app.clock;
  await app.clock.advance(10_000);
  expect([gateway.poll().lastStatus, gateway.counts()]).toEqual(['never', [4, 4, 0]]);
  expect(app.clock.timersSet - timersSet).toBeLessThan(15);
});
