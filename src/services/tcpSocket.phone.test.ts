import { Platform } from 'react-native';

import { startSimulator } from '../../tools/simulator/server';
import { range } from '../../tools/testing/fixtures';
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

function connect(viaWifi = false) {
  const traffic = new Traffic(systemClock);
  const dial = dialTcp({ type: 'tcp', host: simulator.host, port: simulator.port }, () => viaWifi);
  const client = createClient({
    dial,
    clock: systemClock,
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
  expect(await connect().read()).toBe('Timeout: host does not answer');
  expect(phone.sockets.openCount).toBe(0);
});

test.each(['close', 'reset'])('a %s during a request ends it once', async (fault) => {
  const { read, traffic } = connect();
  simulator.tcp.script.push(fault);
  expect([await read(), await read()]).toEqual(['Connection closed', 1234]);
  expect(traffic.counters()).toMatchObject({ tx: 2, rx: 1, err: 1 });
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
  test('binds to Wi-Fi when told to, and tries unbound if Wi-Fi has gone', async () => {
    expect(await connect(true).read()).toBe(1234);
    phone.sockets.wifiJoined = false;
    expect(await connect(true).read()).toBe(1234);
    expect(connects.map((options) => options.interface)).toEqual(['wifi', 'wifi', undefined]);
  });
}
