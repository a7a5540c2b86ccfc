import { PausedClock } from '../../tools/testing/pausedClock';
import { redrawPace } from './redrawPace';

const IDLE_AFTER_MS = 5;

function screen() {
  const clock = new PausedClock();
  globalThis.requestIdleCallback = (callback) => clock.after(IDLE_AFTER_MS, callback);
  const sources = new Set();
  const pace = redrawPace((listener) => sources.add(listener) && (() => sources.delete(listener)), clock);
  const drawn = { numbers: [], drawings: [] };
  const subscriptions = Object.keys(drawn).map((kind) => pace[kind](() => drawn[kind].push(clock.now())));
  const every = (stepMs, untilMs, action) => {
    for (let at = 0; at <= untilMs; at += stepMs) clock.after(at, action);
  };
  return {
    clock,
    drawn,
    sources,
    scroll: (untilMs) => every(50, untilMs, pace.noteScroll),
    poll: (intervalMs, untilMs) => every(intervalMs, untilMs, () => sources.forEach((notify) => notify())),
    unmount: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

test('at rest, numbers follow each reading at once and drawings when idle', async () => {
  const { clock, drawn, poll } = screen();
  poll(100, 200);
  await clock.advance(1000);
  expect(drawn).toEqual({ numbers: [0, 100, 200], drawings: [5, 105, 205] });
});

test('a long scroll slows both and freezes neither', async () => {
  const { clock, drawn, poll, scroll } = screen();
  scroll(2100);
  poll(90, 2100);
  await clock.advance(2100);
  expect(drawn).toEqual({ numbers: [0, 400, 800, 1200, 1600, 2000], drawings: [5, 1005, 2005] });
});

test('a reading held back is drawn once the scroll rests, though no other follows', async () => {
  const { clock, drawn, poll, scroll } = screen();
  scroll(150);
  poll(100, 100);
  await clock.advance(5000);
  expect(drawn).toEqual({ numbers: [0, 350], drawings: [5, 355] });
  expect(clock.timers.size).toBe(0);
});

test('a slow poll is not delayed by scrolling', async () => {
  const { clock, drawn, poll, scroll } = screen();
  scroll(2000);
  poll(1000, 2000);
  await clock.advance(2000);
  expect(drawn.numbers).toEqual([0, 1000, 2000]);
});

test('a screen that has gone leaves the store', () => {
  const { sources, unmount } = screen();
  expect(sources.size).toBe(1);
  unmount();
  expect(sources.size).toBe(0);
});
