import fc from 'fast-check';

import { Converter } from '../../../tools/simulator/converter';
import { range, SEEDED, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { describeWrite } from '../../modbus/client/writeOutcome';
import { namedValues } from '../../values/codecs/names';
import { changeRegister } from '../../values/connections/connectionEdits';
import { overRtu } from '../../values/connections/describeTarget';
import { MODE_LIST } from '../../values/registers/displayModes';
import { BLANK_REGISTER, rowAt } from '../../values/registers/rows';
import { planBitFlip } from '../../values/writes/bitWrite';
import { planFacts, readText } from '../../values/writes/describeWrite';

let app;
let drive;
let tcp;

beforeEach(async () => {
  app = await pausedApp();
  drive = await app.connect(tcpSettings(1), [range(0, 8), range(20, 1)]);
  tcp = app.at(1).tcp;
  tcp.device.holding[1] = 0x000f;
  await configure({ showAs: 'bits' });
});

const block = () => drive.connection().blocks[0];
const configure = (settings) => drive.edit(changeRegister(block().id, 1, { ...BLANK_REGISTER, ...settings }));
const flip = (bit, words) => planBitFlip(rowAt(block(), 1), bit, Uint16Array.from(words), false);
const send = (plan, watcher) => app.jobs.writer.send(drive.connection(), plan, watcher);
const setBit11 = async (watcher) =>
  describeWrite((await app.clock.until(send(flip(11, [0x000f]), watcher))).outcome);

describe('a write of one bit', () => {
  test('does not undo a change that the device made while the confirmation was read', async () => {
    tcp.device.holding[1] = 0x000e;
    expect(await setBit11()).toBe('Write not sent (The value changed on the device)');
    expect([tcp.device.holding[1], tcp.requestCount, app.openSockets()]).toEqual([0x000e, 1, 0]);
  });

  test.each(['drop', 'exception'])('is not sent if the word cannot be read again: %s', async (fault) => {
    tcp.script.push(fault);
    expect(await setBit11()).toMatch(/^Write not sent \((Timeout|Exception)/);
    expect([tcp.device.holding[1], tcp.requestCount]).toEqual([0x000f, 1]);
  });

  test.each([
    ['it is cancelled', (leaving) => leaving.abort()],
    ['its block is edited', () => configure({ showAs: 'bits', alias: 'Control' })],
    ['the app goes to the background', () => (app.phone.visibility = 'background')],
  ])('is not sent if %s during that read', async (_, interrupt) => {
    const leaving = new AbortController();
    tcp.script.push('late');
    tcp.lateMs = 300;
    app.clock.after(100, () => interrupt(leaving));
    expect(await setBit11({ signal: leaving.signal })).toMatch(/^Write not sent/);
    expect([tcp.device.holding[1], tcp.requestCount]).toEqual([0x000f, 1]);
  });
});

describe.each(['an adapter', 'a converter'])('a write of one bit in RTU frames, through %s', (link) => {
  let bus;
  let codes;
  beforeEach(async () => {
    const converter = (app.at(2).tcp = new Converter(app.clock));
    const isUsb = link === 'an adapter';
    bus = (isUsb ? app.usb : converter).bus;
    const target = isUsb ? RTU_TARGET : overRtu(tcpSettings(2).target);
    drive = await app.connect(tcpSettings(2, { target }), [
      range(0, 8, { unitId: 7 }),
      range(20, 1, { unitId: 7 }),
    ]);
    await configure({ showAs: 'bits' });
    bus.device.holding[1] = 0x000f;
    codes = [];
    bus.chooseFault = ({ pdu }) => void codes.push(`${pdu[0]}@${pdu[2]}`);
  });

  test.each([false, true])(
    'follows the read of its word at once, during a poll (echo: %s)',
    async (echoes) => {
      Object.assign(bus, { echoes, chunkSize: 3 });
      await app.clock.until(drive.session.start());
      expect(await setBit11()).toBe('Write done');
      expect([bus.device.holding[1], codes.join().match(/[^,]*,6@1/g)]).toEqual([0x080f, ['3@1,6@1']]);
    },
  );

  test.each(['drop', 'bad-crc', 'other-master'])('is not sent if that read fails: %s', async (fault) => {
    bus.script.push(fault);
    expect(await setBit11()).toMatch(/^Write not sent/);
    expect([bus.device.holding[1], bus.requestCount]).toEqual([0x000f, 1]);
  });

  test('does not take a late reply with the confirmed word for the present one', async () => {
    bus.script.push('late');
    await app.clock.until(app.jobs.writer.readPresent(drive.connection(), range(1, 1, { unitId: 7 })));
    bus.device.holding[1] = 0x000e;
    expect(await setBit11()).toBe('Write not sent (The value changed on the device)');
    expect(bus.device.holding[1]).toBe(0x000e);
  });

  test('does not take its own echo for the answer of a device that has just died', async () => {
    bus.echoes = true;
    bus.script.push(null, 'drop');
    expect(await setBit11()).toMatch(/^Write not confirmed/);
  });
});

describe('while two connections poll a slow device without a break', () => {
  let requests;
  beforeEach(async () => {
    const other = await app.connect(tcpSettings(1), [range(30, 1)]);
    requests = [];
    tcp.onRequest = ({ pdu }) => requests.push(`${pdu[0]}@${pdu[2]}`);
    tcp.chooseFault = () => 'late';
    tcp.lateMs = 150;
    await Promise.all([drive.session.start(), other.session.start()]);
    await app.clock.advance(1000);
  });

  test('no request comes between the last read of a word and the write of its bit', async () => {
    expect(await setBit11()).toBe('Write done');
    expect(requests[requests.indexOf('6@1') - 1]).toBe('3@1');
    expect(tcp.device.holding[1]).toBe(0x080f);
  });

  test('Stop during that read sends no write', async () => {
    tcp.onRequest = ({ pdu }) => pdu[2] === 1 && app.clock.after(50, () => drive.session.stop());
    expect(await setBit11()).toMatch(/^Write not sent/);
    expect(tcp.device.holding[1]).toBe(0x000f);
  });

  test('a bit write that is held back leaves the link to the others', async () => {
    drive.session.stop();
    const release = drive.session.client.hold();
    tcp.device.holding[1] = 0;
    await setBit11();
    requests = [];
    await app.clock.advance(1000);
    release();
    expect(requests).toContain('3@30');
  });
});

/** From the letters of the mode's id alone, so that it shares nothing with the app's codecs. */
function patternOf({ id }, words) {
  const order = id.split('-')[1] ?? 'ab';
  const bytes = [...words].flatMap((word) => [word >> 8, word & 0xff]);
  return [...order].sort().reduce((sum, letter) => sum * 256n + BigInt(bytes[order.indexOf(letter)]), 0n);
}

test('any bit of any 16- or 32-bit mode is the only one to change, as its confirmation says', () => {
  const modes = MODE_LIST.filter((mode) => mode.range && mode.words <= 2);
  const twoWords = fc.uint16Array({ minLength: 2, maxLength: 2 });
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...modes), twoWords, fc.nat(31), async (mode, pair, anyBit) => {
      const [words, bit] = [pair.slice(0, mode.words), anyBit % (16 * mode.words)];
      await configure({ showAs: 'bits', displayMode: mode.id });
      tcp.device.holding.set(words, 1);
      const plan = flip(bit, words);
      await app.clock.until(send(plan));

      const [before, after] = [words, tcp.device.holding.slice(1, 1 + mode.words)].map((held) =>
        patternOf(mode, held),
      );
      expect([before ^ after, app.toasts.at(-1)]).toEqual([1n << BigInt(bit), 'Write done']);
      const { text } = planFacts(drive.connection(), plan, null).find(({ label }) => label === 'Change');
      const was = (before >> BigInt(bit)) & 1n;
      expect(text.match(/\d\w*/g).map(BigInt)).toEqual([BigInt(bit), was, 1n - was, before, after]);
    }),
    SEEDED,
  );
});

test('a value that is written by name reads back under that name, in every mode', () => {
  const cases = fc.constantFrom(...MODE_LIST).chain((mode) => {
    const [min, max] = mode.range ?? [-(2n ** 24n), 2n ** 24n];
    const numbers = fc.uniqueArray(fc.bigInt({ min, max }), { minLength: 1, maxLength: 5 });
    return fc.tuple(fc.constant(mode.id), numbers);
  });
  return fc.assert(
    fc.asyncProperty(cases, async ([displayMode, numbers]) => {
      const names = numbers.map((number, index) => `${number}=${index ? 'Other' : 'Picked'}`).join(';');
      await configure({ showAs: 'names', displayMode, names, formula: 'x/10' });
      const { text, label } = namedValues(rowAt(block(), 1)).find((named) => named.label.endsWith(' Picked'));
      const plan = drive.plan(1, text);
      const { readBack } = await app.clock.until(send(plan));
      expect([readText(plan.rows, readBack), BigInt(label.split(' ')[0]), plan.rounded]).toEqual([
        label,
        numbers[0],
        false,
      ]);
    }),
    SEEDED,
  );
});
