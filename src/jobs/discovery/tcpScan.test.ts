import { mbapFrame } from '../../../tools/simulator/tcpFaults';
import { range, tcpSettings } from '../../../tools/testing/fixtures';
import { pausedApp } from '../../../tools/testing/pausedApp';
import { upTo } from '../../../tools/testing/rigs';
import { socketFault } from '../../modbus/link/link';
import { checkTcpScan } from '../../values/input/scanForms';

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
  const startOne = (changes) => start({ subnet: '127.0.0.254/32', ...changes });
  const hit = () => scan('tcp').hits[0];
  const hits = () => scan('tcp').hits.map((hit) => [hit.target.host, hit.unitIds, hit.absentUnitIds]);

  test('covers a silent /24 in eight timeouts, on at most 32 sockets', async () => {
    const scanning = start();
    for (let turn = 0; turn < 39; turn++) {
      await app.clock.advance(100);
      expect(app.openSockets()).toBeLessThanOrEqual(32);
    }
    await app.clock.until(scanning);
    expect([app.clock.now(), scan('tcp').status, scan('tcp').probed]).toEqual([4000, 'done', 254]);
    expect(hits()).toEqual([['127.0.0.254', [1], []]]);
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
    expect(hits()).toEqual([
      ['127.0.0.1', [2, 3], []],
      ['127.0.0.2', [], [1, 2, 3]],
      ['127.0.0.3', [], []],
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
    expect(hits()).toEqual([['127.0.0.254', [1], []]]);
  });

  test('runs again after the local-network prompt of iOS has covered it', async () => {
    host(254).state = 'refusing';
    const scanning = start({ subnet: '127.0.0.252/30' });
    await app.change({ visibility: 'covered' });
    await app.clock.advance(5000);
    host(254).state = 'up';
    await app.change({ visibility: 'active' });
    await app.clock.until(scanning);
    expect([hits(), scan('tcp').probed]).toEqual([[['127.0.0.254', [1], []]], 2]);
  });

  test('waits for that prompt when every connect has failed before it shows', async () => {
    const { dial } = host(254);
    host(254).dial = (events) => ({
      close: app.clock.after(1, () => events.closed(socketFault('No route to host'))),
    });
    const scanning = startOne();
    await app.clock.advance(300);
    await app.change({ visibility: 'covered' });
    host(254).dial = dial;
    await app.change({ visibility: 'active' });
    await app.clock.until(scanning);
    expect(hit().unitIds).toEqual([1]);
  });

  test.each([
    ['later in the scan', 2000, 'silent'],
    ['after a port has opened', 100, 'up'],
  ])('repeats nothing when iOS covers it %s', async (_, afterMs, state) => {
    host(1).state = state;
    const scanning = start();
    await app.clock.advance(afterMs);
    await app.change({ visibility: 'covered' });
    await app.change({ visibility: 'active' });
    await app.clock.until(scanning);
    expect(upTo(254).filter((last) => host(last).dials.length !== 1)).toEqual([]);
  });

  test.each([
    ['id-zero', 'transaction'],
    ['wrong-unit', 'unit'],
    ['wrong-function', 'function'],
    ['length-long', 'length'],
    ['extra-data', 'length'],
    ['truncated', 'cut-off'],
    ['late', 'late'],
  ])('takes a reply that is %s as an answer, and notes how', async (fault, kind) => {
    host(254).tcp.chooseFault = () => fault;
    await app.clock.until(startOne());
    expect(hit()).toMatchObject({ unitIds: [1], untriedUnitIds: [], flaw: { kind } });
  });

  test.each([
    [30, '500', 1000],
    [30, '3000', 3000],
    [1400, '500', 3000],
    [2900, '3000', 5000],
    [9000, '10000', 10_000],
  ])(
    'gives a reply after %i ms, in a scan of %s ms, a timeout of %i',
    async (lateMs, timeoutMs, expected) => {
      Object.assign(host(254).tcp, { lateMs, chooseFault: () => 'late' });
      await app.clock.until(startOne({ timeoutMs }));
      expect(hit().timeoutMs).toBe(expected);
    },
  );

  /** Slave 3 answers in 30 ms. For the others, exception 0B takes 1200 ms. */
  function slowGateway({ queues, stamps, ignored }) {
    host(254).tcp.accept = (wire) => {
      let freeAt = 0;
      let newestId;
      const data = (request) => {
        const [id, unitId, now] = [request[1], request[6], app.clock.now()];
        newestId = id;
        if (unitId === ignored || (now < freeAt && !queues)) return;
        freeAt = Math.max(freeAt, now) + (unitId === 3 ? 30 : 1200);
        const pdu = unitId === 3 ? Uint8Array.of(3, 2, 0, 1) : Uint8Array.of(0x83, 0x0b);
        app.clock.after(freeAt - now, () =>
          wire.write(mbapFrame({ id: stamps ? newestId : id, unitId, pdu })),
        );
      };
      return { data, closed() {} };
    };
  }

  test.each([{ queues: true }, { queues: false }, { queues: true, stamps: true }])(
    'finds the quick slave of a gateway whose 0B outlasts the timeout: %j',
    async (kind) => {
      slowGateway(kind);
      await app.clock.until(startOne({ unitIds: '1-6' }));
      expect(hit()).toMatchObject({
        unitIds: [3],
        absentUnitIds: [1, 2, 4, 5, 6],
        flaw: null,
        timeoutMs: 1000,
      });
      expect(host(254).dials).toHaveLength(1);

      slowGateway({ ...kind, ignored: 0 });
      await app.clock.until(startOne({ unitIds: '0-6' }));
      expect([hit().unitIds, [...hit().absentUnitIds].sort()]).toEqual([[3], [1, 2, 4, 5, 6]]);
    },
  );

  test('waits out only the first and the last silence of a port that never answers', async () => {
    host(254).tcp.chooseFault = () => 'drop';
    await app.clock.until(startOne({ unitIds: '1-10' }));
    expect(hit()).toMatchObject({ unitIds: [], untriedUnitIds: [], flaw: null });
    expect([Math.floor(app.clock.now() / 1000), host(254).tcp.requestCount]).toEqual([11, 10]);
  });

  test('counts each unit, and after Cancel knows which it has no word on', async () => {
    host(254).tcp.chooseFault = () => 'drop';
    start({ subnet: '127.0.0.252/30', unitIds: '1-10' });
    await app.clock.advance(4200);
    app.jobs.scanner.cancel('tcp');
    expect([scan('tcp').probed, scan('tcp').total, hit().untriedUnitIds]).toEqual([
      12,
      20,
      upTo(10).slice(2),
    ]);
  });

  test('repeats a probe whose late reply a pause has cut off', async () => {
    host(254).tcp.chooseFault = () => 'late';
    const scanning = startOne();
    await app.clock.advance(1000);
    await app.change({ visibility: 'background' });
    await app.change({ visibility: 'active' });
    await app.clock.until(scanning);
    expect(hit().unitIds).toEqual([1]);
  });

  test('takes turns on the socket of a device that is being polled', async () => {
    const meter = await app.connect(tcpSettings(1502), [range(0, 1)]);
    await meter.session.start();
    await app.clock.advance(250);
    await app.clock.until(start({ subnet: '127.0.0.1/32', ports: '1502', unitIds: '1-3' }));
    await app.clock.advance(500);
    expect([hit().unitIds, app.at(1502).tcp.connectionCount, meter.counts()[2]]).toEqual([[1, 2, 3], 1, 0]);
  });

  test('ends although a polled device closes the socket at each probe of another unit', async () => {
    const meter = await app.connect(tcpSettings(1502), [range(0, 1), range(5, 2)]);
    Object.assign(app.at(1502).tcp, {
      lateMs: 80,
      chooseFault: ({ unitId }) => (unitId === 1 ? 'late' : 'close'),
    });
    await meter.session.start();
    start({ subnet: '127.0.0.1/32', ports: '1502', unitIds: '1-2' });
    await app.clock.advance(5000);
    expect([scan('tcp').status, hit().unitIds]).toEqual(['done', [1]]);
  });

  test.each([{ id: 0 }, { unitId: 255 }, { length: 12 }])(
    'takes a reply that is late and has %j as an answer',
    async (misfit) => {
      const frame = mbapFrame({ id: 1, unitId: 1, pdu: Uint8Array.of(3, 2, 0, 1), ...misfit });
      host(254).tcp.accept = (wire) => ({
        data: () => app.clock.after(900, () => wire.write(frame)),
        closed() {},
      });
      await app.clock.until(startOne());
      expect(hit()).toMatchObject({ unitIds: [1], flaw: { kind: 'late' } });
    },
  );

  test('lists a port that talks another protocol as such', async () => {
    const greeting = new TextEncoder().encode('220 printer ready');
    host(254).tcp.accept = (wire) => ({ data: () => wire.write(greeting), closed() {} });
    await app.clock.until(startOne());
    expect(hit()).toMatchObject({ unitIds: [], untriedUnitIds: [], flaw: { kind: 'not-modbus' } });
  });

  test('sorts hits by address, then port, whichever answers first', async () => {
    for (const last of [9, 10]) host(last).state = 'up';
    Object.assign(host(9).tcp, { lateMs: 300, chooseFault: () => 'late' });
    await app.clock.until(start({ subnet: '127.0.0.8/30', ports: '1502 502' }));
    expect(scan('tcp').hits.map(({ target }) => `${target.host}:${target.port}`)).toEqual([
      '127.0.0.9:502',
      '127.0.0.9:1502',
      '127.0.0.10:502',
      '127.0.0.10:1502',
    ]);
  });

  test('keeps the last hits if it never gets a network', async () => {
    await app.clock.until(startOne());
    await app.change({ online: false });
    start();
    await app.clock.advance(1000);
    expect(scan('tcp')).toMatchObject({ status: 'running', isPaused: true });
    app.jobs.scanner.cancel('tcp');
    expect(scan('tcp')).toMatchObject({ status: 'done', total: 1, hits: [{ unitIds: [1] }] });
  });
});
