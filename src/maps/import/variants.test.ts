import fc from 'fast-check';
import Papa from 'papaparse';

import { workbookOf } from '../../../tools/node/workbook';
import { imported } from '../../../tools/testing/maps';
import { blocksFor } from '../blocksFor';
import { mapText } from '../own/writeOwnMap';

const ANSWERS = { addresses: 'from-1', order: 'cdab', scale: 'multiply' };
const HEADER = ['Register', 'Name', 'Function code', 'Data type', 'Scale', 'Unit'];
const TABLES = { '03,06,16': 'HR', Input: 'IR', '0x04': 'IR' };
const TYPES = { U16: 'uint16', INT: 'int16', Float: 'float32-cdab' };
const SCALES = { 0.1: 'x*0.1', 0.001: 'x*0.001', 2.5: 'x*2.5', '1/10': 'x/10', '-': '' };
const keyOf = (table) => fc.constantFrom(...Object.keys(table));

const row = fc.tuple(
  fc.constantFrom('Flow, warm', 'Größe; außen', '2" pipe', '=Sum', 'Unit address', 'Type'),
  keyOf(TABLES),
  keyOf(TYPES),
  keyOf(SCALES),
  fc.constantFrom('°C', 'm³/h', ''),
);

const form = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  saved: fc.constantFrom('pasted', 'utf8', 'utf8 bom', 'utf16le bom', 'latin1', 'xlsx'),
  letters: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  point: fc.constantFrom('.', ','),
  padding: fc.constantFrom('', ' '),
  titles: fc.subarray([['Meter 7; rev. 2, 2027'], [''], ['Register map', 'Device type'], ['Issue', '3']]),
  gap: fc.constantFrom([], [['']], [['', '', '']]),
  columns: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
});

function save(table, { saved, letters, point, padding, titles, gap, columns, ...csv }) {
  const respell = (cell) => padding + cell[letters]().replace(/(\d)\.(\d)/, `$1${point}$2`) + padding;
  const lines = [...titles, ...table.flatMap((cells) => [columns.map((at) => respell(cells[at])), ...gap])];
  if (saved === 'xlsx') return workbookOf({ Map: lines });
  const text = Papa.unparse(lines, csv);
  const [encoding, bom] = saved.split(' ');
  return saved === 'pasted' ? text : Buffer.from((bom ? '\ufeff' : '') + text, encoding);
}

test('a map gives the same values however it was saved', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 6 }), form, async (rows, how) => {
      const table = [HEADER, ...rows.map((cells, index) => [String(101 + 2 * index), ...cells])];
      const expected = rows.map(([name, code, type, scale, unit], index) =>
        [
          TABLES[code] + (100 + 2 * index),
          name[how.letters](),
          TYPES[type],
          SCALES[scale],
          unit[how.letters](),
        ]
          .filter(Boolean)
          .join(' '),
      );
      expect((await imported(save(table, how), ANSWERS)).values).toEqual(expected);
    }),
    { seed: 13, numRuns: 400 },
  );
});

test('every row is taken or skipped, and what is taken comes back from the own format', async () => {
  const cell = (...usual) =>
    fc.oneof({ arbitrary: fc.constantFrom('', ...usual), weight: 5 }, fc.string({ maxLength: 6 }));
  const anyRow = fc.tuple(
    fc.nat(40).map(String),
    cell('Flow', '-x'),
    cell('1', '3', 'Input'),
    cell('u8', 'bool', 'U64', 'float', 'bitmap', 'hex', 'bitfield32', 'string[4]', 'int'),
    cell('10', '-1', '1e-7', 'x/4+1', 'Flow'),
    cell('V', '0.1A', '0=a;1=b', 'bit1: a'),
    cell('1', '2', '3', '4'),
    cell('0', '2'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyRow, { minLength: 1, maxLength: 8 }), async (lines) => {
      const { rows, skipped } = await imported(Papa.unparse([[...HEADER, 'Words', 'Decimals'], ...lines]));
      expect(rows.length + skipped.length).toBe(lines.length);
      if (rows.length === 0) return;
      const blocks = blocksFor(
        rows.map(({ value }) => value),
        { unitIds: [1] },
      );
      const text = mapText({ blocks });
      // A row that Register Detail would refuse gets a note above the header.
      expect(text).not.toMatch(/^#.*saved/m);
      const { own } = await imported(text);
      expect([own.skipped, mapText(own.contents)]).toEqual([[], text]);
    }),
    { seed: 13, numRuns: 400 },
  );
});
