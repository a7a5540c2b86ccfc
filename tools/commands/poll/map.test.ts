import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startConverter, startSimulator } from '../../simulator/server';
import { runProgram } from '../../testing/commands';

let simulator, folder;
beforeEach(async () => {
  simulator = await startSimulator();
  folder = mkdtempSync(join(tmpdir(), 'poll-'));
});
afterEach(() => {
  rmSync(folder, { recursive: true });
  return simulator.stop();
});

async function pollMap(text, options = '', port = simulator.port) {
  const file = join(folder, 'map.csv');
  writeFileSync(file, text);
  const args = `127.0.0.1:${port} --timeout 10000 ${options}`.trim().split(' ');
  const result = await runProgram('tools/commands/poll/main.ts', ...args, '--map', file);
  const lines = result.stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { ...result, lines, rows: lines.filter(({ register }) => register) };
}

test('each row adds a line after the blocks, and a bad row is named on standard error', async () => {
  simulator.tcp.device.holding.set([25000, 4, 7]);
  simulator.tcp.device.holding[500] = -1;
  const { code, lines, stderr } = await pollMap(`table,address,name,unit,scale_register,show_as,names
HR,0,AC power,W,500
HR,1,State,,,names,4=MPPT
HR,2,Unscaled,V,20000
HR,20000,Missing
HR,x,Faulty`);
  expect(lines).toEqual([
    { cycle: 1, block: 0, values: [25000, 4, 7] },
    { cycle: 1, block: 1, values: [65535] },
    { cycle: 1, block: 2, error: 'Exception 02 Illegal data address' },
    { cycle: 1, register: 'U1.HR0', name: 'AC power', shown: '2500', unit: 'W' },
    { cycle: 1, register: 'U1.HR1', name: 'State', shown: '4 MPPT', unit: '' },
    { cycle: 1, register: 'U1.HR2', name: 'Unscaled', shown: 'n/a', unit: 'V' },
    { cycle: 1, register: 'U1.HR500', name: '', shown: '-1', unit: '' },
    { cycle: 1, register: 'U1.HR20000', name: 'Missing', unit: '' },
    { tx: 3, rx: 3, err: 1 },
  ]);
  expect([code, stderr]).toEqual([0, expect.stringContaining('line 6: address: “x” is not a number')]);
});

test('a scale register in a later block is that of the same cycle', async () => {
  const { tcp } = simulator;
  tcp.onRequest = ({ pdu }) => pdu[2] === 0 && tcp.device.holding[500]--;
  const { rows } = await pollMap(
    'table,address,name,scale_register\nHR,0,Power,500',
    '--cycles 2 --interval 0',
  );
  expect(rows.filter(({ name }) => name).map(({ shown }) => shown)).toEqual(['123.4', '12.34']);
});

test.each([
  ['HR,0,\nHR,0,2\nHR,0,9', ['U7.HR0', 'U2.HR0']],
  ['HR,0,1', ['U7.HR0']],
])('with --unit 7 and unit 9 off, %j polls %j', async (body, registers) => {
  const { rows } = await pollMap(`# unit,9,,off\ntable,address,unit_id\n${body}`, '--unit 7');
  expect(rows.map(({ register }) => register)).toEqual(registers);
});

test('--framing rtu reads through a serial converter', async () => {
  const converter = await startConverter();
  const { rows } = await pollMap('table,address\nHR,0', '--framing rtu --unit 7', converter.port).finally(
    converter.stop,
  );
  expect(rows).toMatchObject([{ shown: '1234' }]);
});

test.each([
  ['table,address,type\nHR,0,float', '', 'has no column “type”'],
  ['table,address,unit_id\nHR,0,0', '--framing rtu', 'unit 0: Must be from 1 to 247'],
  ['table,address,unit_id\nHR,0,2\nHR,0,3', '--unit 7', 'names its units itself'],
])('%j %s is refused before any write is sent', async (text, options, cause) => {
  const { code, stderr } = await pollMap(text, `--write 1:6:0:1 ${options}`);
  expect([code, simulator.tcp.connectionCount, stderr]).toEqual([2, 0, expect.stringContaining(cause)]);
});
