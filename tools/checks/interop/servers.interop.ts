import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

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

test('libmodbus over TCP, read back by mbpoll', async (t) => {
  const port = await freePort();
  const server = await startLibmodbus('tcp', String(port));
  t.after(() => server.kill());
  await exerciseTcp(port);
});

test('pymodbus over TCP, read back by mbpoll', async (t) => {
  const port = await freePort();
  const server = spawn('/usr/bin/python3', [join(__dirname, 'server.py'), String(port)], { stdio: 'ignore' });
  t.after(() => server.kill());
  await exerciseTcp(port);
});

test('libmodbus as an RTU slave on a pair of terminals', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'modbus-rtu-'));
  const ends = ['master', 'slave'].map((name) => join(folder, name));
  const line = spawn(
    'socat',
    ends.map((end) => `pty,raw,echo=0,link=${end}`),
    { stdio: 'ignore' },
  );
  t.after(() => {
    line.kill();
    rmSync(folder, { recursive: true, force: true });
  });
  for (let tries = 0; tries < 200 && !ends.every((end) => existsSync(end)); tries++) await sleep(50);
  const server = await startLibmodbus('rtu', ends[1]);
  t.after(() => server.kill());
  await exercise(ends[0], '--baud', '115200');
});

test('mbpoll reads and writes the simulator', async (t) => {
  const { port, tcp, stop } = await startSimulator();
  t.after(stop);
  await mbpoll(port, '-t 4 -r 1', '7', '8');
  await mbpoll(port, '-t 0 -r 0', '1', '0', '1');
  assert.deepEqual(await mbpoll(port, '-t 4 -r 0 -c 3'), [1234, 7, 8]);
  assert.deepEqual([...tcp.device.coils.subarray(0, 3)], [1, 0, 1]);
});
