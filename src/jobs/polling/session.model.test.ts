import { TCP_FAULT_NAMES } from '../../../tools/simulator/tcpFaults';
import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { Traffic } from '../../modbus/client/traffic';
import { LinkTransport } from '../../modbus/link/linkTransport';
import { wordAt } from '../../modbus/pdu/bytes';
import {
  changeBlock,
  changeInterval,
  changeSettings,
  moveBlock,
} from '../../values/connections/connectionEdits';

const STEPS = Number(process.env.MODEL_STEPS ?? 4000);
const STEPS_PER_SEED = 1000;
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 100;
const PORTS = [1, 2];
const WRITE_AT = 500;

/** No two places hold the same value, so a value from anywhere else shows. */
const truth = (port, code, address) => port * 10_000 + code * 1000 + address;

function randomSource(seed) {
  let state = Math.imul(seed, 0x9e3779b9) || 1;
  const below = (limit) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) % limit;
  };
  return { below, oneOf: (list) => list[below(list.length)] };
}

function misbehave(app, port, { below, oneOf }, arrivedWrites) {
  const { tcp } = app.at(port);
  for (let address = 100; address < 200; address++) {
    tcp.device.holding[address] = truth(port, 3, address);
    tcp.device.input[address] = truth(port, 4, address);
  }
  // Replies are less than one timeout late, which is as far as a gateway's can be guarded against.
  tcp.lateMs = 1.3 * TIMEOUT_MS;
  let delayedUntil = 0;
  tcp.chooseFault = () => {
    tcp.chunkSize = oneOf([1, 2, 5, 9, Infinity, Infinity]);
    if (below(4) > 0 || app.clock.now() < delayedUntil) return null;
    const fault = oneOf(TCP_FAULT_NAMES);
    if (fault.includes('late')) delayedUntil = app.clock.now() + 2 * TIMEOUT_MS;
    return fault;
  };
  tcp.onRequest = ({ pdu }) => pdu[0] > 4 && arrivedWrites.push({ port, value: wordAt(pdu, 3) });
}

async function playSeed(seed) {
  const random = randomSource(seed);
  const { below, oneOf } = random;
  const app = await pausedApp();
  const arrivedWrites = [];
  for (const port of PORTS) misbehave(app, port, random, arrivedWrites);
  const anyRange = () => range(100 + below(90), 1 + below(2), { functionCode: oneOf([3, 3, 4]) });
  const settingsFor = (port) =>
    tcpSettings(port, { timeoutMs: TIMEOUT_MS, gapMs: oneOf([0, 0, 15]), settleMs: oneOf([0, 0, 40]) });
  const meter = await app.connect(settingsFor(1), [range(WRITE_AT, 1), anyRange(), anyRange(), anyRange()]);

  const wrongValues = [];
  const samplesSeen = new Set();
  app.jobs.store.subscribe(() => {
    const { blocks, target } = meter.connection();
    for (const { id, functionCode, startAddress, quantity } of blocks.filter(
      (block) => block.startAddress !== WRITE_AT,
    )) {
      const expected = Array.from({ length: quantity }, (_, i) =>
        truth(target.port, functionCode, startAddress + i),
      );
      for (const sample of meter.poll().feeds[id]?.samples.slice(-3) ?? []) {
        if (sample.cells) samplesSeen.add(sample);
        if (sample.cells && sample.cells.join() !== expected.join()) wrongValues.push({ expected, sample });
      }
    }
  });

  const writes = [];
  const write = () => {
    const device = meter.connection();
    const value = writes.length + 1;
    const plan = meter.plan(
      WRITE_AT,
      String(value),
      device.blocks.findIndex((block) => block.startAddress === WRITE_AT),
    );
    const entry = { port: device.target.port, value };
    writes.push(entry);
    for (let tap = below(2); tap < 2; tap++) {
      void app.jobs.writer.send(device, plan).then(({ outcome }) => (entry.status = outcome.status));
    }
  };
  const anyReadBlock = () =>
    oneOf(meter.connection().blocks.filter((block) => block.startAddress !== WRITE_AT)).id;
  const actions = [
    [30, () => app.clock.advance(below(oneOf([5, 50, 400])))],
    [4, write],
    [5, () => void meter.session.start()],
    [1, () => meter.session.stop()],
    [1, () => meter.session.resetCounters()],
    [1, () => meter.session.startLog()],
    [2, () => meter.edit(changeBlock(anyReadBlock(), anyRange()))],
    [1, () => meter.edit(moveBlock(anyReadBlock(), oneOf([1, -1])))],
    [1, () => meter.edit(changeInterval(oneOf([100, 250])))],
    [1, () => meter.edit(changeSettings(settingsFor(oneOf(PORTS)), false))],
    [3, () => app.change({ online: below(5) > 0 })],
    [3, () => app.change({ visibility: oneOf(['active', 'active', 'active', 'covered', 'background']) })],
    [3, () => (app.at(oneOf(PORTS)).state = oneOf(['up', 'up', 'up', 'up', 'refusing', 'silent']))],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  const framesWritten = () => PORTS.reduce((sum, port) => sum + app.at(port).framesWritten, 0);
  for (let step = 0; step < STEPS_PER_SEED; step++) {
    const isCutOff = () => !app.phone.online || app.phone.visibility === 'background';
    const before = { cutOff: isCutOff(), frames: framesWritten(), err: meter.session.traffic.counters().err };
    await oneOf(actions)();
    expect(app.openSockets()).toBeLessThanOrEqual(1);
    if (before.cutOff && isCutOff()) {
      expect(framesWritten()).toBe(before.frames);
      expect(meter.session.traffic.counters().err).toBeLessThanOrEqual(before.err);
    }
  }
  meter.session.stop();
  await app.clock.advance(5000);

  expect(wrongValues).toEqual([]);
  expect(samplesSeen.size).toBeGreaterThan(50);
  for (const { port, value, status } of writes) {
    const arrivals = arrivedWrites.filter((arrived) => arrived.value === value);
    const allowed = {
      done: [[{ port, value }]],
      refused: [[{ port, value }]],
      'not-sent': [[]],
      unconfirmed: [[], [{ port, value }]],
    };
    expect(allowed[status]).toContainEqual(arrivals);
  }
  expect(arrivedWrites.filter(({ value }) => !writes[value - 1])).toEqual([]);
  expect(app.toasts.filter((toast) => toast.startsWith('Polling stopped'))).toEqual([]);
  expect([app.openSockets(), app.clock.timers.size, app.phone.awake]).toEqual([0, 0, false]);
}

test.each(Array.from({ length: Math.ceil(STEPS / STEPS_PER_SEED) }, (_, index) => FIRST_SEED + index))(
  'faults, writes, edits and interruptions in random order break no promise (seed %i)',
  async (seed) => {
    const requests = jest.spyOn(LinkTransport.prototype, 'request');
    const ends = jest.spyOn(Traffic.prototype, 'ended');
    await playSeed(seed);
    expect(ends.mock.calls.length).toBe(requests.mock.calls.length);
    jest.restoreAllMocks();
  },
);
