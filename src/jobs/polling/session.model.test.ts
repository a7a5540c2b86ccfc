import { randomSource } from '../../../tools/simulator/randomSource';
import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { witnessedLinks } from '../../../tools/testing/witnessedLinks';
import { Unanswered } from '../../modbus/link/inStep/unanswered';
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
const REFUSED_AT = 20_000;

/** Counts the values that reach the store, and collects those that their device did not give. */
function watchValues(app, meters, linkOf) {
  const values = { shown: 0, wrong: [] };
  const seen = new WeakSet();
  app.jobs.store.subscribe(() => {
    for (const meter of meters) {
      for (const { id, unitId, functionCode: code, startAddress } of meter.connection().blocks) {
        for (const sample of meter.poll().feeds[id]?.samples.slice(-3) ?? []) {
          if (seen.has(sample)) continue;
          seen.add(sample);
          sample.cells?.forEach((word, offset) => {
            const place = { unitId, code, address: startAddress + offset };
            values.shown++;
            if (!linkOf(meter).gave(word, place, sample.at))
              values.wrong.push({ ...place, word, at: sample.at, ...linkOf(meter).target });
          });
        }
      }
    }
  });
  return values;
}

function wrongRows(rows, links) {
  return rows.filter(([timestamp, register, , raw]) => {
    const [, unitId, table, address] = /^U(\d+)\.(HR|IR)(\d+)$/.exec(register);
    const place = { unitId: Number(unitId), code: table === 'HR' ? 3 : 4, address: Number(address) };
    return raw !== '' && !links.some((link) => link.gave(Number(raw), place, Date.parse(timestamp)));
  });
}

async function playSeed(seed) {
  const random = randomSource(seed);
  const { below, oneOf } = random;
  const app = await pausedApp();
  const links = witnessedLinks(app, random, TIMEOUT_MS);
  const linkOf = (meter) => links.find(({ target }) => target.port === meter.connection().target.port);
  const anyRange = ({ unitIds }) =>
    range(below(8) ? 100 + below(90) : REFUSED_AT, 1 + below(2), {
      functionCode: oneOf([3, 3, 4]),
      unitId: oneOf(unitIds),
    });
  const settingsFor = ({ target }) =>
    tcpSettings(0, {
      target: target.type === 'rtu' ? { ...target, stopBits: below(5) ? 1 : 2 } : target,
      timeoutMs: TIMEOUT_MS,
      gapMs: oneOf([0, 0, 5]),
      settleMs: oneOf([0, 0, 40]),
    });
  const meters = [];
  for (const link of [...links, links[1], links[2]]) {
    const blocks = [range(WRITE_AT, 1, { unitId: oneOf(link.unitIds) }), anyRange(link), anyRange(link)];
    meters.push(await app.connect(settingsFor(link), blocks));
  }
  const values = watchValues(app, meters, linkOf);

  const writes = [];
  const write = (meter) => {
    const connection = meter.connection();
    const entry = { link: linkOf(meter), value: writes.length + 1 };
    const index = connection.blocks.findIndex((block) => block.startAddress === WRITE_AT);
    const plan = meter.plan(WRITE_AT, String(entry.value), index);
    writes.push(entry);
    for (let tap = below(2); tap < 2; tap++) {
      void app.jobs.writer.send(connection, plan).then(({ outcome }) => (entry.status = outcome.status));
    }
  };
  const anyReadBlock = (meter) =>
    oneOf(meter.connection().blocks.filter((block) => block.startAddress !== WRITE_AT)).id;
  const anyLinkFor = (meter) =>
    oneOf(links.filter(({ target }) => target.type === linkOf(meter).target.type));
  const actions = [
    [24, () => app.clock.advance(below(oneOf([5, 50, 400])))],
    [3, write],
    [10, (meter) => void meter.session.start()],
    [2, (meter) => meter.session.stop()],
    [1, (meter) => meter.session.resetCounters()],
    [3, (meter) => meter.session.startLog()],
    [2, (meter) => meter.edit(changeBlock(anyReadBlock(meter), anyRange(linkOf(meter))))],
    [1, (meter) => meter.edit(moveBlock(anyReadBlock(meter), oneOf([1, -1])))],
    [1, (meter) => meter.edit(changeInterval(oneOf([100, 250])))],
    [2, (meter) => meter.edit(changeSettings(settingsFor(anyLinkFor(meter)), false))],
    [2, () => app.change({ online: below(6) > 0 })],
    [
      2,
      () =>
        app.change({ visibility: oneOf(['active', 'active', 'active', 'active', 'covered', 'background']) }),
    ],
    [2, () => (app.at(oneOf(PORTS)).state = oneOf(['up', 'up', 'up', 'up', 'up', 'refusing', 'silent']))],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  const framesWritten = () => PORTS.reduce((sum, port) => sum + app.at(port).framesWritten, 0);
  const isCutOff = () => !app.phone.online || app.phone.visibility === 'background';
  const errors = () => meters[0].session.traffic.counters().err;
  for (let step = 0; step < STEPS_PER_SEED; step++) {
    const before = { cutOff: isCutOff(), frames: framesWritten(), errors: errors() };
    await oneOf(actions)(oneOf(meters));
    for (const port of PORTS) expect(app.at(port).open).toBeLessThanOrEqual(1);
    if (before.cutOff && isCutOff()) {
      expect(framesWritten()).toBe(before.frames);
      expect(errors()).toBeLessThanOrEqual(before.errors);
    }
  }
  return { app, links, linkOf, meters, values, writes };
}

/** Once the faults have stopped, ten cycles send each block ten times and nothing else. */
async function expectSetRate({ app, links, linkOf, meters }) {
  for (const link of links) link.isTroubled = false;
  for (const port of PORTS) app.at(port).state = 'up';
  await app.change({ online: true });
  await app.change({ visibility: 'active' });
  await app.clock.advance(5000);
  for (const meter of meters) {
    await meter.edit(changeSettings({ ...meter.connection(), target: linkOf(meter).target }, false));
    await meter.edit(changeInterval(500));
  }
  for (const meter of meters) await meter.session.start();
  await app.clock.advance(25_000);
  const counts = () => meters.map(({ session }) => session.traffic.counters());
  const before = counts();
  await app.clock.advance(5000);
  expect(counts().map(({ tx, rx }, at) => [tx - before[at].tx, rx - before[at].rx])).toEqual(
    meters.map(() => [30, 30]),
  );
}

afterEach(() => jest.restoreAllMocks());

test.each(Array.from({ length: Math.ceil(STEPS / STEPS_PER_SEED) }, (_, index) => FIRST_SEED + index))(
  'faults, writes, edits and interruptions in random order break no promise (seed %i)',
  async (seed) => {
    const played = await playSeed(seed);
    const { app, links, meters, values, writes } = played;
    expect(values.shown).toBeGreaterThan(100);
    await expectSetRate(played);
    for (const meter of meters) meter.session.stop();
    await app.clock.advance(5000);

    expect(values.wrong).toEqual([]);
    expect(app.logged.length).toBeGreaterThan(50);
    expect(wrongRows(app.logged, links)).toEqual([]);
    const allowed = { done: [1], refused: [1], 'not-sent': [0], unconfirmed: [0, 1] };
    for (const { link, value, status } of writes) {
      expect(allowed[status]).toContain(link.writes.filter((arrived) => arrived === value).length);
    }
    for (const link of links)
      expect(link.writes.filter((value) => writes[value - 1]?.link !== link)).toEqual([]);
    expect(app.toasts.filter((toast) => toast.startsWith('Polling stopped'))).toEqual([]);
    expect([app.openSockets(), app.usb.line, app.clock.timers.size, app.phone.awake]).toEqual([
      0,
      null,
      0,
      false,
    ]);
  },
  60_000,
);

test.each([
  ['the record of unanswered requests, values cross', 'add', ({ values }) => values.wrong.length > 0],
  [
    'check reads, the set rate does not return',
    'hasLookalike',
    (played) =>
      expectSetRate(played).then(
        () => false,
        () => true,
      ),
  ],
])(
  'without %s',
  async (_, method, isBroken) => {
    jest.spyOn(Unanswered.prototype, method).mockReturnValue(false);
    expect(await isBroken(await playSeed(1))).toBe(true);
  },
  60_000,
);
