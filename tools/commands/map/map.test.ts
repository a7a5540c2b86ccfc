import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { workbookOf } from '../../node/workbook';
import { runProgram } from '../../testing/commands';

async function map(contents, options = '') {
  const folder = mkdtempSync(join(tmpdir(), 'map-'));
  const file = join(folder, 'map');
  writeFileSync(file, contents);
  const result = await runProgram('tools/commands/map/main.ts', file, ...options.split(' ').filter(Boolean));
  rmSync(folder, { recursive: true });
  return result;
}

const METER =
  'Register;Name;Type;Gain;Unit\n30001;Voltage;U16;10;V\n30002;Power;S32;1;W\n30003;Again;U16;1;\n';

test('prints the map in the own format, which converts to itself, and the skipped rows apart', async () => {
  const { code, stdout, stderr } = await map(METER, '--addresses modicon --scale divide --order CDAB');
  expect(code).toBe(0);
  expect(stdout.split('\n').slice(1)).toEqual([
    'IR,0,Voltage,uint16,x/10,V,,,,,,1,0-2',
    'IR,1,Power,int32-cdab,,W,,,,,,1,0-2',
    '',
  ]);
  expect(stderr).toMatch(/^Skipped line 4: Overlaps line 3/);
  expect(await map(stdout)).toEqual({ code: 0, stdout, stderr: '' });
});

test('prints the open questions and exits 2', async () => {
  const { code, stdout, stderr } = await map(METER, '--addresses modicon');
  expect([code, stdout]).toEqual([2, '']);
  expect([...new Set(stderr.match(/--\w+/g))]).toEqual(['--order', '--scale']);
});

test('answers for one code or for all, and skips the rows of an unexplained offset', async () => {
  const list = 'Register,FC,Data type,Offset\n0,3,T1,\n1,3,T2,\n2,3,T1,40\n';
  const { code, stdout, stderr } = await map(list, '--type uint16 --type T2=int16');
  expect([code, stdout.match(/HR,\d,,\w+/g)]).toEqual([0, ['HR,0,,uint16', 'HR,1,,int16']]);
  expect(stderr).toMatch(/--offset subtract.*Skipped line 4/s);
});

test('options apply to a list that only has our column names, and not to a whole map of ours', async () => {
  const { stdout } = await map('table,address,name,mode\nHR,21,Flow,int16\n', '--addresses from-1');
  expect(stdout).toMatch(/\nHR,20,Flow,int16,/);
  expect(await map(stdout, '--addresses from-1')).toEqual({
    code: 0,
    stdout,
    stderr: expect.stringMatching(/not used/),
  });
});

test('takes a sheet and the columns’ roles', async () => {
  const workbook = workbookOf({ Old: [[0, 'Gone']], New: [[7, 0, 'a', 'Run']] });
  const { stdout } = await map(workbook, '--sheet new --table CO --column address=2 --column name=4');
  expect(stdout).toMatch(/\nCO,0,Run,/);
});

test('names the write-only lines, and says if the map has too many blocks to poll', async () => {
  const rows = Array.from({ length: 501 }, (_, at) => `${at},${at % 2 ? 6 : 3},u16`);
  const { code, stderr } = await map(['Register,FC,Data type', ...rows].join('\n'));
  expect(code).toBe(0);
  expect(stderr).toMatch(/^Write-only .* Lines: 3, 5, .*\n.*more than 500 blocks/);
});
