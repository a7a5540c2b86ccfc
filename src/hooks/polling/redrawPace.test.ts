import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { paceStore } from './redrawPace';

/** A screen over a running poll, with the state of the poll each time that it was told to redraw. */
async function screen(pollMs) {
  const app = await pausedApp();
  const meter = await app.connect(tcpSettings(1), [range(0, 1)], pollMs);
  await meter.session.start();
  const watchers = new Set();
  let isInSight = true;
  const store = paceStore(app.jobs.store, app.clock, {
    isInSight: () => isInSight,
    onChange: (listener) => watchers.add(listener) && (() => watchers.delete(listener)),
  });
  const told = { all: [], numbers: [], drawings: [] };
  const subscriptions = Object.entries({ all: store.subscribe, ...store.paced }).map(([kind, subscribe]) =>
    subscribe(() => told[kind].push(meter.poll())),
  );
  return {
    app,
    meter,
    told,
    watchers,
    counts: () => Object.values(told).map(({ length }) => length),
    isUpToDate: () => Object.values(told).map((polls) => polls.at(-1) === meter.poll()),
    setSight(on) {
      isInSight = on;
      for (const watcher of watchers) watcher();
    },
    unmount: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

test('a fast poll redraws numbers five times a second and drawings twice', async () => {
  const { app, told } = await screen(100);
  await app.clock.advance(9950);
  expect([told.numbers.length, told.drawings.length]).toEqual([50, 20]);
});

test('a slow poll is drawn without delay', async () => {
  const { app, isUpToDate } = await screen(1000);
  await app.clock.advance(2020);
  expect(isUpToDate()).toEqual([true, true, true]);
});

test('a reading held back is drawn in its turn, though no other follows', async () => {
  const { app, meter, isUpToDate } = await screen(60_000);
  await app.clock.advance(50);
  meter.session.readNext(meter.connection().blocks[0].id);
  await app.clock.advance(50);
  expect(isUpToDate()).toEqual([true, false, false]);
  await app.clock.advance(450);
  expect(isUpToDate()).toEqual([true, true, true]);
});

test.each([
  ['a stop', ({ meter }) => meter.session.stop()],
  ['a reset', ({ meter }) => meter.session.resetCounters()],
  [
    'a failure',
    ({ app, meter }) => {
      app.at(1).tcp.device.handle = () => Uint8Array.of(0x83, 4);
      return app.clock.advance(1000, () => meter.feed().failure);
    },
  ],
])('%s is drawn at once', async (_, happen) => {
  const view = await screen(100);
  await view.app.clock.advance(50);
  await happen(view);
  expect(view.isUpToDate()).toEqual([true, true, true]);
});

test('a block that keeps failing is drawn at the usual pace', async () => {
  const { app, told } = await screen(100);
  app.at(1).tcp.device.handle = () => Uint8Array.of(0x83, 4);
  await app.clock.advance(50);
  told.numbers = [];
  await app.clock.advance(10_000);
  expect(told.numbers.length).toBe(50);
});

test('a screen out of sight hears nothing, not even what was held back, and catches up on its return', async () => {
  const { app, meter, counts, isUpToDate, setSight } = await screen(100);
  await app.clock.advance(150);
  const before = counts();
  setSight(false);
  await app.clock.advance(2000);
  meter.session.stop();
  expect(counts()).toEqual(before);
  setSight(true);
  expect(isUpToDate()).toEqual([true, true, true]);
});

test('a screen that has gone leaves no listener behind', async () => {
  const { watchers, unmount } = await screen(100);
  expect(watchers.size).toBe(3);
  unmount();
  expect(watchers.size).toBe(0);
});
