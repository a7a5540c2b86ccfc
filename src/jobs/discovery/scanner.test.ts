import { pausedApp } from '../../../tools/testing/pausedApp';
import { RTU_TARGET, upTo } from '../../../tools/testing/rigs';
import { checkRtuScan, checkTcpScan } from '../../values/input/scanForms';

let app;
const scan = (type) => app.jobs.store.getState().scans[type];
const host = (last) => app.at(502, `127.0.0.${last}`);

beforeEach(async () => {
  app = await pausedApp();
  for (const last of upTo(254)) host(last).state = last === 254 ? 'up' : 'silent';
});

describe('a TCP scan', () => {
  const start = (changes) =>
    app.jobs.scanner.scanTcp(
      checkTcpScan({ subnet: '127.0.0.0/24', ports: '502', unitIds: '1', timeoutMs: '500', ...changes })
        .value,
    );
  const hits = () => scan('tcp').hits.map(({ target, unitIds, gateway }) => [target.host, unitIds, gateway]);

  test('covers a silent /24 in eight timeouts, on at most 32 sockets', async () => {
    const scanning = start();
    for (let turn = 0; turn < 39; turn++) {
      await app.clock.advance(100);
      expect(app.openSockets()).toBeLessThanOrEqual(32);
    }
    await app.clock.until(scanning);
    expect([app.clock.now(), scan('tcp').status, scan('tcp').probed]).toEqual([4000, 'done', 254]);
    expect(hits()).toEqual([['127.0.0.254', [1], false]]);
    expect([app.openSockets(), app.phone.awake]).toEqual([0, false]);
  });

  test('tells devices, gateways and other servers apart, with one read a unit on one socket', async () => {
    const requests = [];
    for (const last of upTo(3)) host(last).state = 'up';
    host(1).tcp.onRequest = ({ unitId, pdu }) => requests.push([unitId, ...pdu]);
    host(1).tcp.script.push('drop', 'exception', null);
    Object.assign(host(2).tcp, { exceptionCode: 0x0b, chooseFault: () => 'exception' });
    host(3).tcp.chooseFault = () => 'close';
    await app.clock.until(start({ subnet: '127.0.0.0/29', unitIds: '1-3' }));
    expect(hits().sort()).toEqual([
      ['127.0.0.1', [2, 3], false],
      ['127.0.0.2', [], true],
      ['127.0.0.3', [], false],
    ]);
    expect(requests).toEqual(upTo(3).map((unitId) => [unitId, 3, 0, 0, 0, 1]));
    expect(host(1).tcp.connectionCount).toBe(1);
  });

  test('shows hits as they come, and Cancel closes every socket at once and keeps them', async () => {
    host(1).state = 'up';
    const scanning = start();
    await app.clock.advance(200);
    expect(hits()).toHaveLength(1);
    app.jobs.scanner.cancel('tcp');
    expect(app.openSockets()).toBe(0);
    await scanning;
    await app.clock.advance(1);
    expect([scan('tcp').status, hits().length, app.clock.timers.size]).toEqual(['cancelled', 1, 0]);
  });

  test.each([
    [{ online: false }, { online: true }],
    [{ visibility: 'background' }, { visibility: 'active' }],
  ])('pauses on %j and repeats the interrupted probe', async (away, back) => {
    host(254).tcp.script.push('drop');
    const scanning = start({ subnet: '127.0.0.254/32' });
    await app.clock.advance(100);
    await app.change(away);
    await app.clock.advance(10_000);
    expect([scan('tcp').status, app.openSockets()]).toEqual(['running', 0]);
    await app.change(back);
    await app.clock.until(scanning);
    expect(hits()).toEqual([['127.0.0.254', [1], false]]);
  });

  test('runs again after the local-network prompt of iOS has covered it', async () => {
    host(254).state = 'refusing';
    const scanning = start({ subnet: '127.0.0.252/30' });
    await app.change({ visibility: 'covered' });
    await app.clock.advance(5000);
    host(254).state = 'up';
    await app.change({ visibility: 'active' });
    await app.clock.until(scanning);
    expect([hits(), scan('tcp').probed]).toEqual([[['127.0.0.254', [1], false]], 2]);
  });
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
  ])('finds the one slave with %s', async (_, bus, script) => {
    Object.assign(app.usb.bus, bus).script.push(...script);
    await app.clock.until(start());
    expect(scan('rtu')).toMatchObject({
      status: 'done',
      probed: 30,
      hits: [{ target: RTU_TARGET, unitIds: [7] }],
    });
    expect(app.usb.line).toBeNull();
  });

  test('keeps the parity tried and the garbled replies for an empty result', async () => {
    app.usb.bus.parity = 'E';
    app.usb.bus.script.push('bad-crc');
    await app.clock.until(start({ parity: 'E' }));
    expect(scan('rtu')).toMatchObject({ hits: [], garbled: 1, parity: 'E' });
  });

  test('stops when the adapter is unplugged', async () => {
    app.clock.after(1000, () => app.usb.unplug());
    await app.clock.until(start());
    expect([app.clock.now(), scan('rtu').stoppedBy.problem]).toEqual([1000, 'removed']);
  });
});
