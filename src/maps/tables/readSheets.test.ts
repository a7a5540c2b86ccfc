import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { workbookOf } from '../../../tools/node/workbook';
import { MAX_MAP_BYTES } from '../../constants/limits';
import { readSheets } from './readSheets';
import { MAX_FILE_ROWS } from './refusals';

async function read(source) {
  const sheets = await readSheets(source);
  return sheets.ok ? sheets.value[0].rows.map(({ line, cells }) => [line, ...cells]) : sheets.error;
}

/** Changes what the zip's directory says its last part unpacks to. */
function declaring(size, zip) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['semicolons beside decimal commas', '7;0,1;FC=1,5,15', ['7', '0,1', 'FC=1,5,15']],
  ['commas beside a list of names', '7,0=a;1=b;2=c;3=d', ['7', '0=a;1=b;2=c;3=d']],
  ['pasted cells', '7\tFlow, warm; out', ['7', 'Flow, warm; out']],
  ['a space before a quote', '7, "a, b", c', ['7', 'a, b', ' c']],
  ['an inch sign', '7,2" pipe,c', ['7', '2" pipe', 'c']],
])('splits %s', async (_, text, cells) => {
  expect(await read(text)).toEqual([[1, ...cells]]);
});

test('a sep= line names the separator', async () => {
  expect(await read('sep=,\r\n1;2,3')).toEqual([[2, '1;2', '3']]);
});

test('lines count blank rows and the breaks inside cells', async () => {
  expect(await read('a,b\r\n\r\n1,"x\ny"\r,\n2,z\n,\n,\n')).toEqual([
    [1, 'a', 'b'],
    [3, '1', 'x\ny'],
    [6, '2', 'z'],
  ]);
  expect(await read('a,b\n\n1,x\n2,\n')).toEqual([
    [1, 'a', 'b'],
    [3, '1', 'x'],
    [4, '2', ''],
  ]);
});

test('a workbook that is unpacked and parsed in many pieces keeps every cell whole', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => [
    1e14 + index,
    `Zähler ${'ü'.repeat(40)} ${index}`,
  ]);
  expect(await read(workbookOf({ Map: [[], ...rows] }))).toEqual(
    rows.map(([number, name], index) => [index + 2, String(number), name]),
  );
});

test('a workbook’s formatted but empty rows do not count', async () => {
  const empty = Array(MAX_FILE_ROWS).fill(['']);
  expect(await read(workbookOf({ Map: [[1], [2], ...empty] }))).toHaveLength(2);
});

test('a large sheet is refused by its stated length, before all of it is counted', async () => {
  const rows = Array(MAX_FILE_ROWS + 1).fill(Array(16).fill(1));
  expect(await read(workbookOf({ Map: rows }))).toMatch(/20,000 rows, counting formatted blank ones/);
});

test.each([
  [/is a PDF/, () => strToU8('%PDF-1.7\n1 0 obj')],
  [/old \.xls/, () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  [/binary file/, () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 13)],
  [/JSON/, () => '[\n {"address": 1, "name": "a"}]'],
  [/not an \.xlsx/, () => zipSync({ 'content.xml': strToU8('<a/>') })],
  [/damaged/, () => workbookOf({ Map: [[1]] }).slice(0, -30)],
  [/damaged/, () => declaring(3, workbookOf({ Map: [['longer than it says']] }))],
  [/larger than 5 MB/, () => new Uint8Array(MAX_MAP_BYTES + 1)],
  [
    /more than 50 MB/,
    () => declaring(50_000_001, zipSync({ 'xl/workbook.xml': strToU8('a') }, { level: 0 })),
  ],
  [/more than 20,000 rows/, () => '1\n'.repeat(MAX_FILE_ROWS + 1)],
  [/more than 20,000 rows/, () => workbookOf({ Map: Array(MAX_FILE_ROWS + 1).fill([1]) })],
  [/more than 20,000 rows/, () => workbookOf({ Map: Object.assign([], { 999_999: [1] }) })],
  [/more than 256 columns/, () => '1,'.repeat(257)],
  [/more than 256 columns/, () => workbookOf({ Map: [Object.assign([], { 16_000: 1 })] })],
  [/^Line 2: .* quote/, () => '1,a\n2,"b\n3,c'],
])('refuses with %s', async (message, source) => {
  expect(await read(source())).toMatch(message);
});

test('a workbook with a changed byte gives sheets or a message', async () => {
  const whole = workbookOf({
    Map: [
      ['Address', 'Name'],
      [1, 'Flow'],
    ],
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(whole.length - 1), fc.nat(255), async (at, byte) => {
      const sheets = await readSheets(whole.with(at, byte));
      expect(sheets.ok ? sheets.value : sheets.error).toBeTruthy();
    }),
    { seed: 13, numRuns: 200 },
  );
});
