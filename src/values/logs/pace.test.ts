import fc from 'fast-check';

import { range, SEEDED } from '../../../tools/testing/fixtures';
import { fullText, LogGrid } from './pace';

test('each slot gets one cycle near it, however late the timers fire', () => {
  const delays = fc.array(fc.nat(40), { minLength: 300, maxLength: 300 });
  const paces = fc.constantFrom(1000, 10_000);
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1000 }), paces, delays, (pollMs, everyMs, late) => {
      const grid = new LogGrid();
      const taken = late
        .map((ms, cycle) => cycle * pollMs + ms)
        .filter((at) => grid.takes(at, everyMs, pollMs));
      const misses = taken.map((at, slot) => Math.abs(at - slot * everyMs));
      expect(Math.max(...misses)).toBeLessThanOrEqual(pollMs / 2 + 80);
      expect(taken.length).toBeGreaterThan((299 * pollMs) / everyMs);
    }),
    SEEDED,
  );
});

test.each([
  [0, 1005, 0, 'Full at 10:23'],
  [440_000, 1005, 0, 'Full at 09:10'],
  [0, 3000, 1000, 'Full at 13:10'],
  [0, 3000, 60_000, 'Full on Sat at 20:20'],
  [0, 180_000, 0, 'Full on 2027-01-16'],
])('%i rows, 100 more each %i ms, logged every %i ms: %s', (rowCount, cycleMs, everyMs, expected) => {
  const blocks = [range(0, 100), range(0, 100, { unitId: 2 })];
  const connection = { pollMs: 1000, blocks, units: { 2: { name: '', isOff: true } } };
  expect(fullText(connection, { rowCount, cycleMs }, everyMs, +new Date(2027, 0, 6, 9))).toBe(expected);
});
