import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { blockOf, SEEDED } from '../../../tools/testing/fixtures';
import { CSV_HEAD, csvLines } from './csv';
import { exportName } from './exportName';
import { appendLogRows } from './logRows';

const AT = Date.parse('2027-06-01T02:30:00.123Z');

function log(block, reading, limit = Infinity) {
  const rows = [];
  const bytes = appendLogRows(rows, block, { at: AT, cells: null, failure: null, ...reading }, limit);
  expect(Buffer.byteLength(csvLines(rows))).toBe(bytes);
  return rows;
}

test('a wide value stands in its first register’s row, and its partner logs the raw word alone', () => {
  const block = blockOf(
    { quantity: 4 },
    {
      0: { displayMode: 'float32-abcd', alias: 'Flow', unit: 'l/s' },
      1: { alias: 'Folded away' },
      2: { displayMode: 'int16' },
      3: { formula: '1/x' },
    },
  );
  expect(log(block, { cells: [0x4148, 0, 0xffff, 0] }).map((row) => row.slice(1))).toEqual([
    ['U1.HR0', 'Flow', '0x4148 0x0000', '12.5', ''],
    ['U1.HR1', '', '0x0000', '', ''],
    ['U1.HR2', '', '0xFFFF', '-1', ''],
    ['U1.HR3', '', '0x0000', 'ERR', 'Division by zero'],
  ]);
});

test('names and bits log their number, decimals every digit, and n/a no value', () => {
  const block = blockOf(
    {},
    {
      0: { showAs: 'names', names: '4=MPPT' },
      1: { showAs: 'bits', names: '0=Ready' },
      2: { formula: 'x/1000', decimals: 1, displayMode: 'int16' },
      3: { notAvailable: '0x8000' },
    },
  );
  expect(log(block, { cells: [4, 0x0201, 0xfb2e, 0x8000] }).map((row) => row.slice(3))).toEqual([
    ['0x0004', '4', ''],
    ['0x0201', '513', ''],
    ['0xFB2E', '-1.234', ''],
    ['0x8000', '', 'Not available'],
  ]);
});

function loggedText(bytes) {
  const buffer = Buffer.concat([Buffer.from(bytes)], 8);
  const cells = [0, 2, 4, 6].map((at) => buffer.readUInt16BE(at));
  const csv = csvLines(log(blockOf({}, { 0: { showAs: 'text:4' } }), { cells }));
  expect(csv.split(/\r\n|[\r\n]/)).toHaveLength(5);
  return parse(csv)[0][4];
}

test.each([
  ...['=1+1', ' +A1', '-5', '@SUM(A1)', '00712', '1.2.3', '12E45'].map((text) => [text, `'${text.trim()}`]),
  ...['TRUE', 'falsch', '#N/A', '1-2', 'SEPT2', '3-Mar', '1 PM', '5 €'].map((text) => [text, `'${text}`]),
  ...['SMA', 'a,"b"', '°C', 'SN 12', 'E1', 'T1', 'Main 1', 'May', 'True RMS'].map((text) => [text, text]),
])('the device’s text %j stays text in a spreadsheet as %j', (text, cell) => {
  expect(loggedText(text)).toBe(cell);
});

test('any words log as one line of text, of the counted size', () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('=+-@",; \t\r\n\u2028\ufeff')));
  fc.assert(
    fc.property(fc.array(byte, { minLength: 8, maxLength: 8 }), (bytes) => {
      expect(loggedText(bytes)).not.toMatch(/^[=+\-@]|[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u);
    }),
    SEEDED,
  );
});

test('a failed read logs its error for every address, and no value', () => {
  const failure = { kind: 'length', field: 'byte count', got: 2, expected: 1 };
  expect(log(blockOf({ functionCode: 1, unitId: 3 }), { failure }, 2).map((row) => row.slice(1))).toEqual([
    ['U3.CO0', '', '', '', 'Length error: byte count 2, expected 1'],
    ['U3.CO1', '', '', '', 'Length error: byte count 2, expected 1'],
  ]);
});

test('timestamps carry the local offset, across the end of daylight saving in a half-hour zone', () => {
  const stamp = (utc) => log(blockOf({ quantity: 1 }), { at: Date.parse(utc), cells: [0] })[0][0];
  expect(stamp('2027-04-03T16:29:59.999Z')).toBe('2027-04-04T02:59:59.999+10:30');
  expect(stamp('2027-04-03T16:30:00.000Z')).toBe('2027-04-04T02:00:00.000+09:30');
});

test('a standard parser reads aliases back as text, and negative values as numbers', () => {
  const aliases = ['a,b', 'say "hi"', 'two\r\nlines', '°C', '温度', '=1+1', '-x\nmore', '@sum'];
  const block = blockOf(
    { quantity: aliases.length, displayMode: 'int16' },
    { ...aliases.map((alias) => ({ alias })) },
  );
  const csv = CSV_HEAD + csvLines(log(block, { cells: aliases.map(() => 0xfffb) }));
  const records = parse(Buffer.from(csv), { bom: true, columns: true, record_delimiter: '\r\n' });
  expect(records.map(({ alias }) => alias)).toEqual([...aliases.slice(0, 5), "'=1+1", "'-x\nmore", "'@sum"]);
  expect(records[0].value).toBe('-5');
  expect(csv.startsWith('\ufefftimestamp,register,alias,raw,value,error\r\n')).toBe(true);
});

test.each([
  ['Main meter', 'Main_meter'],
  ['../../a:b\\c?#%', 'a_b_c'],
  ['10.0.0.5:502', '10.0.0.5_502'],
  ['电表 °C', '电表_°C'],
  ['///', 'log'],
  ['🙂'.repeat(256), '🙂'.repeat(48)],
])('the connection %j names its export %s', (name, label) => {
  expect(exportName(name, AT)).toBe(`${label}_2027-06-01_12-00-00.csv`);
});
