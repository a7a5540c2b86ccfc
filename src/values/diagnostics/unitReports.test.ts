import fc from 'fast-check';

import { range, SEEDED } from '../../../tools/testing/fixtures';
import { PausedClock } from '../../../tools/testing/pausedClock';
import { Traffic } from '../../modbus/client/traffic';
import { MAX_RANGES } from '../../modbus/client/trafficOfUnit';
import { TIMEOUT } from '../../modbus/messages/failure';
import { encodeRead, encodeWrite } from '../../modbus/pdu/pdu';
import { figureTexts } from './figureText';
import { adviceText, findingText, partTitle } from './findingText';
import { findingsOf, unitReports } from './unitReports';

const TCP = { type: 'tcp', host: '127.0.0.1', port: 502 };
const [FIRST, SECOND, OF_UNIT_2] = [range(0, 2), range(10, 2), range(0, 2, { unitId: 2 })];
const read = (block) => ({ unitId: block.unitId, pdu: encodeRead(block) });
const CHECK = { ...read(range(0, 1)), isCheck: true };
const COIL_WRITE = { unitId: 1, pdu: encodeWrite({ functionCode: 5, startAddress: 0, values: [1] }) };
const exception = (code) => ({ kind: 'exception', code });

/** Plays requests into a `Traffic` as a client would. */
function line(blocks = [FIRST, SECOND, OF_UNIT_2]) {
  const clock = new PausedClock();
  const traffic = new Traffic(clock);
  const units = () => unitReports(traffic, blocks);
  return {
    clock,
    traffic,
    blocks,
    units,
    ask(what, failure = null, ms = 2) {
      const request = what.pdu ? what : read(what);
      const sent = failure?.kind !== 'unreachable';
      if (sent) traffic.frame(request.isCheck ? 'check' : 'sent', request.pdu);
      clock.time += ms;
      if (!failure || failure.kind === 'exception') traffic.frame('reply', request.pdu);
      traffic.ended(request, failure ? { ok: false, failure, sent } : { ok: true });
    },
    parts: (index = 0) => units()[index].parts.map((part) => [partTitle(part), ...figureTexts(part.figures)]),
    findings: () =>
      findingsOf(traffic, units())
        .map(
          (finding) =>
            `${findingText(finding, { target: TCP, units: {} })} | ${adviceText(finding.trouble, TCP)}`,
        )
        .join('\n'),
  };
}

test('each unit and block has its own requests, errors and round trips', () => {
  const { ask, units, parts } = line();
  ask(FIRST, null, 2);
  ask(FIRST, null, 6);
  ask(SECOND, exception(2), 10);
  ask(OF_UNIT_2, TIMEOUT);
  ask(COIL_WRITE, null, 4);
  ask(range(0, 1), null, 3);
  expect(parts()).toEqual([
    ['Holding registers 0–1', 'TX 2 · RX 2 · ERR 0', '2.0 / 4.0 / 6.0 ms'],
    ['Holding registers 10–11', 'TX 1 · RX 1 · ERR 1', '10.0 / 10.0 / 10.0 ms'],
    ['Writes', 'TX 1 · RX 1 · ERR 0', '4.0 / 4.0 / 4.0 ms'],
    ['Other reads', 'TX 1 · RX 1 · ERR 0', '3.0 / 3.0 / 3.0 ms'],
  ]);
  expect(units().map(({ figures }) => figureTexts(figures))).toEqual([
    ['TX 5 · RX 5 · ERR 1', '2.0 / 5.0 / 10.0 ms'],
    ['TX 1 · RX 0 · ERR 1'],
  ]);
});

test('no two ranges share a count, and the units add up to the whole', () => {
  const anyRange = fc
    .record({
      unitId: fc.constantFrom(0, 1, 255),
      functionCode: fc.constantFrom(1, 2, 3, 4),
      startAddress: fc.constantFrom(0, 1, 256, 32768, 63000),
      quantity: fc.constantFrom(1, 2, 125, 2000),
    })
    .filter(({ functionCode, quantity }) => functionCode < 3 || quantity <= 125);
  fc.assert(
    fc.property(fc.uniqueArray(anyRange, { selector: JSON.stringify, size: 'medium' }), (blocks) => {
      const { ask, units, traffic } = line(blocks);
      blocks.forEach((block, index) => ask(block, [null, TIMEOUT, exception(2)][index % 3]));
      expect(units().flatMap(({ parts }) => parts.map(({ figures }) => figures.tx))).toEqual(
        blocks.map(() => 1),
      );
      for (const count of ['tx', 'rx', 'err'])
        expect(units().reduce((sum, { figures }) => sum + figures[count], 0)).toBe(traffic.counters()[count]);
    }),
    SEEDED,
  );
});

test('a check read is an error only if the unit does not answer it', () => {
  const { ask, parts, findings } = line([FIRST]);
  for (const failure of [null, exception(2), TIMEOUT, exception(0x0b)]) ask(CHECK, failure);
  expect(parts()[1].slice(0, 2)).toEqual(['Check reads', 'TX 4 · RX 3 · ERR 2']);
  expect(findings()).toMatch(/^Unit 1: Exception 0B/);
  ask(FIRST);
  expect(findings()).toMatch(/^Unit 1: Recovered/);
});

test('a late reply explains that unit’s silence, and no other’s', () => {
  const { ask, traffic, findings } = line();
  ask(FIRST, TIMEOUT);
  traffic.answeredLate(read(FIRST));
  ask(OF_UNIT_2, TIMEOUT);
  expect(findings()).toMatch(/^Unit 1: Timeout.*raise the timeout.*\nUnit 2: Timeout.*Check the unit ID/);
});

test.each([
  ['answers in time', null, 3],
  ['stays silent', TIMEOUT, 6],
])('a late reply is no evidence once the unit %s for a while', (_, failure, turns) => {
  const { ask, traffic, findings } = line();
  ask(FIRST, TIMEOUT);
  traffic.answeredLate(read(FIRST));
  for (let turn = 0; turn < turns; turn++) ask(FIRST, failure);
  ask(FIRST, TIMEOUT);
  expect(findings()).toMatch(/^Unit 1: Timeout/);
  expect(findings()).not.toMatch(/raise the timeout/);
});

test('one block that is always late keeps its advice among quick ones', () => {
  const { ask, traffic, findings } = line();
  ask(FIRST, TIMEOUT);
  traffic.answeredLate(read(FIRST));
  for (let turn = 0; turn < 8; turn++) ask(SECOND);
  ask(FIRST, TIMEOUT);
  expect(findings()).toMatch(/raise the timeout/);
});

test('a block that the unit ignores is named, and the unit is not called dead', () => {
  const { ask, findings } = line();
  ask(SECOND, TIMEOUT);
  ask(FIRST);
  ask(SECOND, TIMEOUT);
  expect(findings()).toMatch(/^Unit 1, Holding registers 10–11: Timeout.*answers other requests/);
});

test('a unit has recovered only when its failing block has', () => {
  const { ask, findings } = line();
  ask(SECOND, exception(6));
  ask(FIRST);
  expect(findings()).toMatch(/^Unit 1, Holding registers 10–11: Exception 06/);
  ask(SECOND);
  ask(OF_UNIT_2, TIMEOUT);
  expect(findings()).toMatch(
    /^Unit 2: Timeout.*\nUnit 1: Recovered at [\d:]+ from “Exception 06 Server device busy”/,
  );
});

test('a corrected block leaves its counts behind, but not its advice', () => {
  const { ask, blocks, findings, parts } = line([SECOND]);
  ask(SECOND, exception(2));
  blocks[0] = FIRST;
  expect(findings()).toBe('');
  expect(parts()[1].slice(0, 2)).toEqual(['Other reads', 'TX 1 · RX 1 · ERR 1']);
});

test('a refused write is not mended by a read', () => {
  const { ask, findings } = line();
  ask(COIL_WRITE, exception(1));
  ask(FIRST);
  expect(findings()).toMatch(/^Unit 1, Writes: Exception 01.*with FC15/);
});

test('a device that cannot be reached is no unit’s fault', () => {
  const { ask, findings, units } = line();
  ask(FIRST, TIMEOUT);
  ask(FIRST, { kind: 'unreachable', problem: 'refused' });
  expect(findings()).toMatch(/^Timeout: connection refused.*Wrong port.*$/);
  expect(units()[0].figures.err).toBe(1);
  ask(FIRST);
  expect(findings()).toMatch(/^Recovered.*connection refused.*off or restarting/);
});

test('reads of ever new ranges take bounded room, and lose no count and no polled block', () => {
  const { ask, traffic, units } = line([FIRST]);
  for (let address = 0; address < 5 * MAX_RANGES; address++) {
    if (address % 5 === 0) ask(FIRST);
    ask(range(address, 1));
  }
  expect(traffic.units.get(1).ranges.size).toBeLessThanOrEqual(MAX_RANGES);
  expect(units()[0].parts.map(({ figures }) => figures.tx)).toEqual([MAX_RANGES, 5 * MAX_RANGES]);
});

test('frames keep the time of day across a phone’s sleep', () => {
  const { ask, traffic, clock } = line();
  const start = clock.wall();
  ask(FIRST);
  clock.wall = () => start + 60_000 + clock.time;
  traffic.opened(false);
  ask(FIRST);
  expect(traffic.frames().map(({ at }) => at - start)).toEqual([0, 2, 60_002, 60_004]);
});
