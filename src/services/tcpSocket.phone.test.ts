import { Platform } from 'react-native';

import { startSimulator } from '../../tools/simulator/server';
import { range } from '../../tools/testing/fixtures';
import { PausedClock } from '../../tools/testing/pausedClock';
import { phone } from '../../tools/testing/phone';
import { createClient } from '../modbus/client/createClient';
import { Traffic } from '../modbus/client/traffic';
import { systemClock } from '../modbus/link/clock';
import { describeFailure } from '../modbus/messages/failure';
import { dialTcp } from './tcpSocket';

let simulator;
let connects;

beforeEach(async () => {
  simulator = await startSimulator();
  connects = [];
  phone.sockets.onConnect = (_, options) => connects.push(options);
});
afterEach(() => simulator.stop());

function connect({ boundTo = null, clock = systemClock } = {}) {
  const traffic = new Traffic(clock);
  const dial = dialTcp({ type: 'tcp', host: simulator.host, port: simulator.port }, () => boundTo);
  const client = createClient({
    dial,
    clock,
    traffic,
    timing: () => ({ timeoutMs: 700, settleMs: 0, gapMs: 0 }),
  });
  const read = async (quantity = 1) => {
    const outcome = await client.read(range(0, quantity));
    return outcome.ok ? outcome.cells[0] : describeFailure(outcome.failure);
  };
  return { client, traffic, read };
}

test('reads in pieces with a timeout under a second, and closes its socket afterwards', async () => {
  simulator.tcp.chunkSize = 100;
  expect(await connect().read(125)).toBe(1234);
  expect(connects).toEqual([{ host: '127.0.0.1', port: simulator.port, connectTimeout: 1000 }]);
  expect(phone.sockets.openCount).toBe(0);
});

test('names a refused connection', async () => {
  await simulator.stop();
  expect(await connect().read()).toBe('Timeout: connection refused');
  expect(phone.sockets.openCount).toBe(0);
});

test('ends a hanging connect at the exact timeout, and not at the library’s', async () => {
  phone.sockets.isSilent = () => true;
  const clock = new PausedClock();
  let outcome = 'waiting';
  void connect({ clock })
    .read()
    .then((text) => (outcome = text));
  await clock.advance(699);
  expect([outcome, phone.sockets.openCount]).toEqual(['waiting', 1]);
  await clock.advance(1);
  expect([outcome, phone.sockets.openCount]).toEqual(['Timeout: host does not answer', 0]);
});

test.each(['close', 'reset'])('a %s during a request ends it once', async (fault) => {
  const { read, traffic } = connect();
  simulator.tcp.script.push(fault);
  expect([await read(), await read()]).toEqual(['Connection closed', 1234]);
  // A check read follows the close.
  expect(traffic.counters()).toMatchObject({ tx: 3, rx: 2, err: 1 });
});

test('a first connect that fails under the local-network prompt is tried again', async () => {
  phone.sockets.mayReach = () => connects.length > 1;
  expect(await connect().read()).toBe(1234);
});

test('aborts the socket after a write times out', async () => {
  const { client, read } = connect();
  simulator.tcp.script.push('drop');
  await client.write({ unitId: 1, functionCode: 6, startAddress: 5, values: [1] });
  await read();
  expect(simulator.resetsSeen()).toBe(1);
});

if (Platform.OS === 'android') {
  test.each(['wifi', 'ethernet'])(
    'binds to %s when told to, and tries unbound if it has gone',
    async (boundTo) => {
      phone.netInfo.change({ route: 'cellular', wifi: '127.0.1.1', ethernet: '127.0.0.2/24' });
      expect(await connect({ boundTo }).read()).toBe(1234);
      phone.netInfo.change({ route: 'cellular', wifi: null });
      expect(await connect({ boundTo }).read()).toBe(1234);
      expect(connects.map((options) => options.interface)).toEqual([boundTo, boundTo, undefined]);
    },
  );
}
