import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { blockOf, range, SEEDED } from '../../../../tools/testing/fixtures';
import { TIMEOUT } from '../../../modbus/messages/failure';
import { appendLogRows } from '../logRows';
import { Marker } from '../marker';
import { sheetForm } from './sheetForm';
import { SheetSurvey } from './survey';

const block = (id, start, quantity, changes, registers) =>
  blockOf({ ...range(start, quantity, changes), id }, registers);
const FLOAT = { displayMode: 'float32-abcd' };
const LONG = { displayMode: 'uint32-abcd' };

/** The rows of each cycle, a second apart. A word is 100 times its unit plus its address, unless given. */
function record(cycles) {
  const marker = new Marker();
  return cycles.map(({ blocks, units = {}, failed = [], missed = [], words }, cycle) => {
    const rows = [];
    marker.beginCycle();
    for (const [turn, read] of blocks.entries()) {
      if (missed.includes(read.id)) continue;
      const cells =
        words ?? Array.from({ length: read.quantity }, (_, i) => 100 * read.unitId + read.startAddress + i);
      const outcome = failed.includes(read.id) ? { failure: TIMEOUT } : { cells: Uint16Array.from(cells) };
      const first = rows.length;
      appendLogRows(rows, read, { at: +new Date(2027, 0, 6, 9, 30, cycle, 10 * turn), ...outcome }, Infinity);
      rows[first].push(marker.mark(read, { blocks, units }));
    }
    return rows;
  });
}

function formOf(pages, separator) {
  const survey = new SheetSurvey();
  for (const page of pages) survey.take(page);
  return sheetForm(survey.finish(), separator, 0);
}

function sheetOf(rows, separator = ',', pageSize = 2000) {
  const pages = [];
  for (let from = 0; from < rows.length; from += pageSize) pages.push(rows.slice(from, from + pageSize));
  const form = formOf(pages, separator);
  const text = form.head + pages.flatMap((page) => [...form.texts(page)]).join('') + form.tail();
  return parse(text, { bom: true, delimiter: separator });
}

const unmarked = (rows) => rows.map((row) => row.slice(0, 6));
const withoutTime = (sheet) => sheet.map((line) => line.slice(1).join('|'));
const linesOf = (cycles, separator) => withoutTime(sheetOf(record(cycles).flat(), separator));

test('a log without rows is a header', () => {
  expect(sheetOf([])).toEqual([['time', 'errors']]);
});

test('a value keeps its column when its block is moved, renamed, removed, grown or split', () => {
  const [a, b] = [block('a', 0, 2), block('b', 0, 1, { unitId: 2 })];
  const named = block('b', 0, 1, { unitId: 2 }, { 0: { alias: 'Speed' } });
  expect(
    linesOf([
      { blocks: [a, b], missed: ['a'] },
      { blocks: [a, b] },
      { blocks: [named, a] },
      { blocks: [named], units: { 2: { name: 'Pump' } } },
      { blocks: [block('a', 0, 3)] },
      { blocks: [block('c', 2, 1), block('a', 0, 1)] },
    ]),
  ).toEqual([
    'U1.HR0|U1.HR1|Pump Speed|U1.HR2|errors',
    '||200||',
    '100|101|200||',
    '100|101|200||',
    '||200||',
    '100|101||102|',
    '100|||102|',
  ]);
});

test('blocks that overlap get a column each, under headings that differ and stay text', () => {
  const aliases = {
    0: { alias: 'Time' },
    1: { alias: '=A1' },
    2: { alias: '1.5' },
    3: { alias: 'v', unit: 'V' },
    4: { alias: 'V', unit: 'V' },
  };
  const blocks = [block('a', 0, 5, {}, aliases), block('b', 0, 2, LONG), block('c', 0, 1)];
  expect(linesOf([{ blocks }, { blocks: blocks.slice(2) }], ';')).toEqual([
    "Time (U1.HR0)|'=A1|'1.5|v (U1.HR3) [V]|V (U1.HR4) [V]|U1.HR0|U1.HR0 (#2)|errors",
    '100|101|102|103|104|6553701|100|',
    '||||||100|',
  ]);
});

test('what is no number leaves its cell empty, and all but n/a is named', () => {
  const registers = { 4: { formula: '1/x' }, 6: { notAvailable: '0' } };
  const words = [0x7fc0, 0, 0xff80, 0, 0, 0, 0, 0, 7];
  expect(linesOf([{ blocks: [block('a', 0, 9, FLOAT, registers)], words }])[1]).toBe(
    '||||U1.HR0: NaN | U1.HR2: -Infinity | U1.HR4: Division by zero',
  );
});

test('a dead unit of 200 values takes one short note', () => {
  const blocks = [block('a', 0, 100), block('b', 0, 2, { unitId: 2 }), block('c', 500, 100)];
  expect(sheetOf(record([{ blocks, failed: ['a', 'b', 'c'] }]).flat())[1].at(-1)).toBe(
    'U1.HR0 and 199 more: Timeout: no reply | U2.HR0, U2.HR1: Timeout: no reply',
  );
});

describe('the widest sheet', () => {
  const coils = (count) =>
    Array.from({ length: 9 }, (_, n) =>
      block(`${n}`, 2000 * n, Math.min(2000, count - 2000 * n), { functionCode: 1 }),
    );

  test.each([(rows) => rows, unmarked])(
    'has 16,384 columns, and one more is refused with its page',
    (store) => {
      expect(sheetOf(store(record([{ blocks: coils(16_382) }])[0]))[0]).toHaveLength(16_384);
      expect(() => new SheetSurvey().take(store(record([{ blocks: coils(16_383) }])[0]))).toThrow(
        'at most 16,384 columns',
      );
    },
  );

  test('comes in small parts even if each row is a line, and asks for room for them', () => {
    const rows = record([
      { blocks: coils(16_382) },
      ...Array(300).fill({ blocks: [block('0', 0, 1, { functionCode: 1 })] }),
    ]).flat();
    const form = formOf([rows], ',');
    expect(Math.max(...Array.from(form.texts(rows), (text) => text.length))).toBeLessThan(1_100_000);
    expect(form.byteCount).toBeGreaterThan(300 * 16_384);
  });
});

describe('a log of format 1', () => {
  const oldSheet = (cycles) => sheetOf(unmarked(record(cycles).flat()));

  test('finds its cycles after a start in mid-cycle', () => {
    const blocks = [block('a', 0, 1), block('b', 1, 1)];
    expect(oldSheet([{ blocks, missed: ['a'] }, { blocks }]).map((line) => line.join('|'))).toEqual([
      'time|U1.HR0|U1.HR1|errors',
      '2027-01-06 09:30:00.010||101|',
      '2027-01-06 09:30:01.000|100|101|',
    ]);
  });

  test('tells overlapping blocks apart, and drops a second word that failed at first', () => {
    const blocks = [block('a', 0, 2), block('b', 1, 2, LONG)];
    expect(withoutTime(oldSheet([{ blocks, failed: ['b'] }, { blocks }]))).toEqual([
      'U1.HR0|U1.HR1|U1.HR1 (#2)|errors',
      '100|101||U1.HR1 (#2): Timeout: no reply',
      '100|101|6619238|',
    ]);
  });

  test('goes on a line a cycle when its first block is removed', () => {
    const blocks = [block('a', 0, 1), block('b', 1, 1), block('c', 5, 1)];
    const fewer = { blocks: blocks.slice(1) };
    expect(withoutTime(oldSheet([{ blocks }, { blocks }, fewer, fewer])).slice(2)).toEqual([
      '100|101|105|',
      '|101|105|',
      '|101|105|',
    ]);
  });
});

test('whatever the edits, each line has its cycle’s values, and each column one register’s', () => {
  const name = fc.oneof(fc.constantFrom('', 'time', 'U1.HR0', 'U1.HR0 (#2)', '-1', 'a;b,"c"\n'), fc.string());
  const anyBlock = fc
    .tuple(
      fc.constantFrom(...'abcde'),
      fc.nat(4),
      fc.integer({ min: 1, max: 5 }),
      fc.constantFrom({}, LONG, FLOAT),
      fc.constantFrom(1, 2),
      name,
    )
    .map(([id, start, quantity, mode, unitId, alias]) =>
      block(id, start, quantity, { ...mode, unitId }, { [start]: { alias } }),
    );
  const anyCycle = fc.record({
    blocks: fc.uniqueArray(anyBlock, { selector: ({ id }) => id, minLength: 1, maxLength: 4 }),
    units: name.map((text) => ({ 1: { name: text } })),
    failed: fc.subarray(['a', 'b']),
  });
  const valuesIn = (rows) =>
    rows
      .map((row) => row[4])
      .filter(Boolean)
      .sort();
  const cellsIn = (line) =>
    line
      .slice(1, -1)
      .filter(Boolean)
      .map((cell) => cell.replace(',', '.'))
      .sort();
  fc.assert(
    fc.property(
      fc.array(anyCycle),
      fc.constantFrom(',', ';'),
      fc.integer({ min: 1, max: 30 }),
      (cycles, separator, pageSize) => {
        const logged = record(cycles);
        const [head, ...lines] = sheetOf(logged.flat(), separator, pageSize);
        expect(lines.map(cellsIn)).toEqual(logged.map(valuesIn));
        const columns = head.map((_, at) => new Set(lines.map((line) => line[at]).filter(Boolean)));
        expect(columns.slice(1, -1).filter(({ size }) => size > 1)).toEqual([]);
        expect(new Set(head.map((text) => text.toLowerCase())).size).toBe(head.length);
        expect(
          [...head, ...lines.map((line) => line.at(-1))].filter((text) => /^[=+\-@]/.test(text)),
        ).toEqual([]);

        const oldLines = sheetOf(unmarked(logged.flat()), separator, pageSize).slice(1);
        expect(oldLines.flatMap(cellsIn).sort()).toEqual(valuesIn(logged.flat()));
      },
    ),
    SEEDED,
  );
});
