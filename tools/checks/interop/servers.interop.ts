import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createClient } from '../../../src/modbus/client/createClient';
import { identify, type Identity } from '../../../src/modbus/client/identify';
import { Traffic } from '../../../src/modbus/client/traffic';
import { systemClock as clock } from '../../../src/modbus/link/clock';
import type { FramingName } from '../../../src/modbus/link/route';
import { dialNodeSocket } from '../../node/links';
import { startSimulator } from '../../simulator/server';
import { freePort, mbpoll, run, startLibmodbus } from './programs';

const series = (length: number, valueAt: (index: number) => number): number[] =>
  Array.from({ length }, (_, index) => valueAt(index));
const COILS = series(1968, (i) => Number(i % 5 < 2));
const WORDS = series(123, (i) => 65535 - i * 501);

const WRITES = [
  '1:15:3001:1',
  '1:16:3001:48879',
  '1:5:3000:1',
  '1:6:3000:4660',
  `1:15:0:${COILS.join()}`,
  `1:16:0:${WORDS.join()}`,
];
const READS: [string, number[]][] = [
  ['1:1:3000:1', [1]],
  ['1:1:3001:1', [1]],
  ['1:2:3:1', [1]],
  ['1:3:3000:1', [4660]],
  ['1:3:3001:1', [48879]],
  ['1:4:9:1', [63]],
  ['1:1:0:2000', series(2000, (i) => COILS[i] ?? 0)],
  ['1:2:0:2000', series(2000, (i) => Number(i % 3 === 0))],
  ['1:3:0:125', [...WORDS, 0, 0]],
  ['1:4:0:125', series(125, (i) => i * 7)],
];

/** All eight function codes through the headless poller, at quantity 1 and at the frame limits. */
async function exercise(...target: string[]): Promise<void> {
  const { stdout } = await run('npm', [
    ...['run', '-s', 'poll', '--', ...target, '--timeout', '10000'],
    ...WRITES.flatMap((write) => ['--write', write]),
    ...[...READS.map(([block]) => block), '1:3:20000:1'].flatMap((block) => ['--block', block]),
  ]);
  assert.deepEqual(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
    [
      ...WRITES.map((_, write) => ({ write, ok: true })),
      ...READS.map(([, values], block) => ({ cycle: 1, block, values })),
      { cycle: 1, block: READS.length, error: 'Exception 02 Illegal data address' },
      { tx: 17, rx: 17, err: 1 },
    ],
  );
}

async function exerciseTcp(port: number): Promise<void> {
  await exercise(`127.0.0.1:${port}`);
  assert.deepEqual(await mbpoll(port, '-t 4:hex -r 0 -c 123'), WORDS);
  assert.deepEqual(await mbpoll(port, '-t 0 -r 0 -c 100'), COILS.slice(0, 100));
}

/** Also proves that the next read is right, and needs no check. */
async function identityAt(port: number, framing: FramingName): Promise<Identity & { requests: number }> {
  const traffic = new Traffic(clock);
  const timing = { timeoutMs: 4000, settleMs: 0, gapMs: 0 };
  const client = createClient({
    dial: dialNodeSocket('127.0.0.1', port),
    framing,
    clock,
    traffic,
    timing: () => timing,
  });
  const release = client.hold();
  const identity = await identify(client, 1);
  const requests = traffic.counters().tx;
  const read = await client.read({ unitId: 1, functionCode: 4, startAddress: 9, quantity: 1 });
  release();
  assert.deepEqual([read, traffic.counters().tx], [{ ok: true, cells: Uint16Array.of(63) }, requests + 1]);
  return { ...identity, requests };
}

function assertIsLibmodbus({ title, facts, problem }: Identity): void {
  assert.match(title, /^LMB\d+\.\d+\.\d+$/);
  assert.match(facts[1].text, /^B4 FF 4C 4D 42/);
  assert.equal(problem, null);
}

test('libmodbus over TCP, read back by mbpoll, and identified', async (t) => {
  const port = await freePort();
  const server = await startLibmodbus('tcp', String(port));
  t.after(() => server.kill());
  await exerciseTcp(port);
  assertIsLibmodbus(await identityAt(port, 'mbap'));
});

test('RTU reads at libmodbus’s TCP server write nothing', async (t) => {
  const port = await freePort();
  const server = await startLibmodbus('tcp', String(port));
  t.after(() => server.kill());
  // This read's CRC ends in 06, so with the next frame it would make an FC06 at address 0x0103.
  const poll = `127.0.0.1:${port} --framing rtu --block 1:3:57:2 --cycles 3 --interval 0 --timeout 100`;
  await run('npm', ['run', '-s', 'poll', '--', ...poll.split(' ')]);
  assert.deepEqual(await mbpoll(port, '-t 4 -r 259'), [0]);
});

test('pymodbus over TCP, read back by mbpoll, and identified', async (t) => {
  const port = await freePort();
  const server = spawn('/usr/bin/python3', [join(__dirname, 'server.py'), String(port)], { stdio: 'ignore' });
  t.after(() => server.kill());
  await exerciseTcp(port);
  const { facts, problem, requests } = await identityAt(port, 'mbap');
  const objects = ['V'.repeat(100), 'P'.repeat(100), 'R'.repeat(45), 'Model 5'];
  // Two pages of basic objects, two of regular ones, and FC17.
  assert.deepEqual([facts.slice(0, 4).map(({ text }) => text), problem, requests], [objects, null, 5]);
});

/** Starts libmodbus on a terminal that socat joins to `farEnd`. */
async function startSlave(t: TestContext, folder: string, farEnd: string): Promise<void> {
  const terminal = join(folder, 'slave');
  const line = spawn('socat', [`pty,raw,echo=0,link=${terminal}`, farEnd], { stdio: 'ignore' });
  t.after(() => line.kill());
  for (let tries = 0; tries < 200 && !existsSync(terminal); tries++) await sleep(50);
  const server = await startLibmodbus('rtu', terminal);
  t.after(() => server.kill());
}

function folderFor(t: TestContext): string {
  const folder = mkdtempSync(join(tmpdir(), 'modbus-rtu-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

test('libmodbus as an RTU slave on a pair of terminals', async (t) => {
  const folder = folderFor(t);
  const terminal = join(folder, 'master');
  await startSlave(t, folder, `pty,raw,echo=0,link=${terminal}`);
  await exercise(terminal, '--baud', '115200');
});

async function startSlaveBehindSocket(t: TestContext): Promise<number> {
  const port = await freePort();
  await startSlave(t, folderFor(t), `tcp-listen:${port},bind=127.0.0.1`);
  return port;
}

test('libmodbus as an RTU slave behind a TCP listener', async (t) => {
  await exercise(`127.0.0.1:${await startSlaveBehindSocket(t)}`, '--framing', 'rtu');
});

test('that slave ignores FC43 and answers FC17', async (t) => {
  assertIsLibmodbus(await identityAt(await startSlaveBehindSocket(t), 'rtu'));
});

test('mbpoll reads and writes the simulator', async (t) => {
  const { port, tcp, stop } = await startSimulator();
  t.after(stop);
  await mbpoll(port, '-t 4 -r 1', '7', '8');
  await mbpoll(port, '-t 0 -r 0', '1', '0', '1');
  assert.deepEqual(await mbpoll(port, '-t 4 -r 0 -c 3'), [1234, 7, 8]);
  assert.deepEqual([...tcp.device.coils.subarray(0, 3)], [1, 0, 1]);
});
