import fc from 'fast-check';

import { blockOf, SEEDED } from '../../../tools/testing/fixtures';
import { manualSpanText, registerKey, spanText } from '../registers/addressing';
import { filterRows } from './rowFilter';

const METER = { 0: { alias: 'Voltage L1' }, 2: { alias: 'Zähler (kWh)' } };
const FLOATS = { functionCode: 4, quantity: 6, displayMode: 'float32-abcd' };
const TABLE = {
  blocks: [blockOf(FLOATS, METER), blockOf({ ...FLOATS, unitId: 2 }, METER), blockOf({ quantity: 12 })],
  units: { 2: { name: 'Hall 5', isOff: false } },
};

const found = (query, isNamedOnly = false, table = TABLE) =>
  filterRows(table, { query, isNamedOnly })
    .flatMap(({ block, rows }) => rows.map(({ address }) => registerKey(block, address)))
    .join(' ');

test.each([
  ['volt', 'U1.IR0 U2.IR0'],
  ['  l1   VOLTAGE ', 'U1.IR0 U2.IR0'],
  ['ZÄHLER (', 'U1.IR2 U2.IR2'],
  ['hall volt', 'U2.IR0'],
  ['5', 'U1.IR4 U2.IR4 U1.HR5'],
  ['0x0A', 'U1.HR10'],
  ['9-11', 'U1.HR9 U1.HR10 U1.HR11'],
  ['40001', 'U1.HR0'],
  ['300004', 'U1.IR2 U2.IR2'],
  ['current', ''],
])('the search “%s” finds “%s”', (query, keys) => expect(found(query)).toBe(keys));

test('named rows only leaves out blocks without one, and narrows a search', () => {
  expect(filterRows(TABLE, { query: '', isNamedOnly: true }).map(({ rows }) => rows.length)).toEqual([2, 2]);
  expect(found('3', true)).toBe('U1.IR2 U2.IR2');
});

test('any row is found by its addresses as the app writes them', () => {
  fc.assert(
    fc.property(fc.constantFrom(3, 4), fc.nat(65534), (functionCode, startAddress) => {
      const block = blockOf({ ...FLOATS, functionCode, startAddress, quantity: 2 });
      for (const query of [spanText(startAddress, 2), manualSpanText(functionCode, startAddress, 2)])
        expect(found(query, false, { blocks: [block], units: {} })).toBe(registerKey(block, startAddress));
    }),
    SEEDED,
  );
});
