import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET } from '../../../tools/testing/rigs';
import { checkRtuScan } from '../../values/input/scanForms';

let app;
const scan = (type) => app.jobs.store.getState().scans[type];

beforeEach(async () => {
  app = await pausedApp();
});

describe('an RTU scan', () => {
  const draft = {
    adapterId: RTU_TARGET.adapterId,
    bauds: '9600 19200 38400',
    unitIds: '1-10',
    parity: 'N',
    timeoutMs: '200',
  };
  const start = (changes) => app.jobs.scanner.scanRtu(checkRtuScan({ ...draft, ...changes }).value);

  test.each([
    ['a plain reply', {}, []],
    ['an exception', {}, ['exception']],
    ['an echoing adapter', { echoes: true }, []],
    ['a slave that is heard late', { lateMs: 500 }, ['late', 'late']],
    ['a first reply that is garbled', {}, ['bad-crc']],
  ])('finds the one slave with %s', async (_, bus, script) => {
    Object.assign(app.usb.bus, bus).script.push(...script);
    await app.clock.until(start());
    expect(scan('rtu')).toMatchObject({
      status: 'done',
      probed: 30,
      hits: [{ target: RTU_TARGET, unitIds: [7], flaw: null }],
      garbled: { 9600: [], 19200: [], 38400: [] },
    });
    expect(app.usb.line).toBeNull();
  });

  test('keeps the parity tried and the garbled replies for an empty result', async () => {
    app.usb.bus.parity = 'E';
    app.usb.bus.script.push('bad-crc', 'bad-crc');
    await app.clock.until(start({ parity: 'E' }));
    expect(scan('rtu')).toMatchObject({ hits: [], garbled: { 19200: [7] }, line: { parity: 'E' } });
  });

  test('names a slave that was garbled and then silent', async () => {
    app.usb.bus.script.push('bad-crc', 'drop');
    await app.clock.until(start());
    expect(scan('rtu').garbled[19200]).toEqual([7]);
  });

  test('lists a slave that was heard late only once, with a timeout to suit', async () => {
    app.usb.bus.script.push('late', 'drop');
    await app.clock.until(start());
    expect(scan('rtu').hits).toMatchObject([
      { target: RTU_TARGET, unitIds: [7], flaw: { kind: 'late' }, timeoutMs: 3000 },
    ]);
  });

  test.each([
    ['missing', async () => app.usb.unplug()],
    [
      'in-use',
      async () => {
        const drive = await app.connect(tcpSettings(0, { target: RTU_TARGET }), [range(0, 1, { unitId: 7 })]);
        await app.clock.until(drive.session.start());
        await app.clock.advance(250);
      },
    ],
  ])('keeps the last hits when the adapter is %s', async (problem, block) => {
    await app.clock.until(start());
    await block();
    await app.clock.until(start());
    expect(scan('rtu')).toMatchObject({ stoppedBy: { problem }, probed: 30, hits: [{ unitIds: [7] }] });
  });

  test('stops when the adapter is unplugged', async () => {
    app.clock.after(1000, () => app.usb.unplug());
    await app.clock.until(start());
    expect([app.clock.now(), scan('rtu').stoppedBy.problem]).toEqual([1000, 'removed']);
  });
});
