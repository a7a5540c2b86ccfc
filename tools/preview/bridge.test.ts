import { once } from 'node:events';
import { createServer } from 'node:http';

import { WebSocket } from 'ws';

import { startSimulator } from '../simulator/server';
import { attachBridge, reachableHosts } from './bridge';
import { BRIDGE_PATH } from './bridgeProtocol';

test.each([
  ['127.0.0.254', [], true],
  ['localhost', [], true],
  ['::1', [], true],
  ['192.0.2.7', [], false],
  ['192.0.2.7', ['192.0.2.0/24'], true],
  ['192.0.3.7', ['192.0.2.0/24'], false],
  ['2001:db8::1', ['192.0.2.0/24'], false],
  ['plc.example', ['0.0.0.0/0'], false],
])('whether %s may be reached with --allow %j is %s', (host, cidrs, expected) => {
  expect(reachableHosts(cidrs)(host)).toBe(expected);
});

test('--allow takes only subnets', () => {
  expect(() => reachableHosts(['everything'])).toThrow('expected a subnet');
});

describe('the bridge', () => {
  const ORIGIN = 'http://127.0.0.1:1';
  let server;
  let simulator;
  let page;
  let isAllowed;

  beforeEach(async () => {
    simulator = await startSimulator();
    server = createServer();
    attachBridge(server, [ORIGIN], () => isAllowed);
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  afterEach(async () => {
    page.terminate();
    await Promise.all([once(server.close(), 'close'), simulator.stop()]);
  });

  function openPage(origin) {
    page = new WebSocket(`ws://127.0.0.1:${server.address().port}${BRIDGE_PATH}`, { origin });
    return once(page, 'open');
  }

  test.each(['http://127.0.0.1:2', undefined])('refuses a page from %s', async (origin) => {
    await expect(openPage(origin)).rejects.toThrow('401');
  });

  test.each([
    [true, 'connect', 0],
    [false, 'error', 1],
  ])('with the host allowed: %s, answers a connect with %s', async (allowed, answer, warnings) => {
    const warn = jest
      .spyOn(console, 'warn')
      .mockReset()
      .mockImplementation(() => {});
    isAllowed = allowed;
    await openPage(ORIGIN);
    page.send(JSON.stringify(['connect', 1, simulator.host, simulator.port, {}]));
    const [message] = await once(page, 'message');
    expect([JSON.parse(message)[0], warn.mock.calls.length]).toEqual([answer, warnings]);
  });
});
