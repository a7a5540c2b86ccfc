import { startSimulator } from '../../simulator/server';
import { runProgram, startProgram } from '../../testing/commands';

let simulator;
beforeEach(async () => (simulator = await startSimulator()));
afterEach(() => simulator.stop());

const poll = (args, port = simulator.port) =>
  runProgram('tools/commands/poll/main.ts', `127.0.0.1:${port}`, ...args.split(' '));

async function outcomes(args, port) {
  const { code, stdout, stderr } = await poll(args, port);
  expect([code, stderr]).toEqual([0, '']);
  return stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('writes go first, then every block prints in every cycle, then the counters', async () => {
  simulator.tcp.script.push(null, 'close');
  const args = '--block 1:3:0:2 --block 1:3:20000:1 --write 1:16:0:0x4148,0 --write 1:6:5:1';
  const cycle = (cycle) => [
    { cycle, block: 0, values: [16712, 0], shown: ['12.5'] },
    { cycle, block: 1, error: 'Exception 02 Illegal data address' },
  ];
  expect(await outcomes(`${args} --mode float32-abcd --cycles 2 --interval 0 --timeout 10000`)).toEqual([
    { write: 0, ok: true },
    { write: 1, error: 'Write not confirmed: it may have been applied' },
    ...cycle(1),
    ...cycle(2),
    { tx: 6, rx: 5, err: 3 },
  ]);
});

test.each([
  ['--formula -x/10', ['-123.4', '0']],
  ['--formula 617/x', ['0.5', 'ERR']],
  ['--mode HEX16 --formula x/10', ['0x04D2', '0x0000']],
  ['--mode int64-abcdefgh', ['—', '—']],
])('%s shows %j', async (options, shown) => {
  expect((await outcomes(`--block 1:3:0:2 --timeout 10000 ${options}`))[0]).toEqual({
    cycle: 1,
    block: 0,
    values: [1234, 0],
    shown,
  });
});

test.each([
  ['--block 1:3:0:126', 'FC03 reads 1 to 125 registers'],
  ['--block 1:3:65535:2', 'Start + quantity must be 65536 or less'],
  ['--block 1:3:0', 'expected four parts'],
  ['--write 1:6:1:65536', 'Must be from 0 to 65535'],
  ['--write 1:6:1:1,2', 'FC06 writes 1 register'],
  ['--write 1:5:1:2', 'whole numbers from 0 to 1'],
  ['--mode float', '--mode: one of int16'],
  ['--formula x+', 'Position 3'],
  ['--cycle 3', "Unknown option '--cycle'"],
])('%s is refused before any write is sent', async (args, cause) => {
  const { code, stdout, stderr } = await poll(`--write 1:6:0:1 ${args}`);
  expect([code, stdout, simulator.tcp.connectionCount]).toEqual([2, '', 0]);
  expect(stderr).toContain(cause);
});

test('the simulator command plays its faults in turn on every Nth request', async () => {
  const options = '--port 0 --every 2 --fault exception --fault wrong-unit --exception 0x0A --chunk 3';
  const { child, nextLine } = startProgram('tools/simulator/main.ts', ...options.split(' '));
  try {
    const port = (await nextLine()).split(':')[1];
    const lines = await outcomes('--block 1:3:0:1 --cycles 4 --interval 0 --timeout 10000', port);
    expect(lines.slice(0, 4).map(({ values, error }) => values ?? error)).toEqual([
      [1234],
      'Exception 0A Gateway path unavailable',
      [1234],
      'Wrong unit: asked unit 1, unit 2 answered',
    ]);
  } finally {
    child.kill();
  }
});
