import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import { rangeProblem } from '../../modbus/pdu/pdu';
import { hiddenAddresses } from '../../values/registers/rows';
import { openMap } from '../import/openMap';
import { COLUMNS } from './header';

const read = async (text) => (await openMap(text)).value.map;
const ranges = ({ contents }) =>
  contents.blocks.map((block) =>
    [block.unitId, block.functionCode, block.startAddress, block.quantity].join(':'),
  );

test.each([
  'table,address\nHR,16\nHR,17\nHR,20\nCO,3',
  'Boiler\n\n# by hand\n Address ;TABLE;Notes\r\n0x10; hr ;\r\n#18;HR\r\n20;HR;spare\r\n;;\r\n017;Hr\r\n3;co',
])('%j needs no more than tables and addresses', async (text) => {
  const map = await read(text);
  expect(ranges(map)).toEqual(['1:1:3:1', '1:3:16:2', '1:3:20:1']);
  expect(map).toMatchObject({ skipped: [], namesUnits: false });
});

test.each([
  ['Table,Address,Type\nHR,0,float', 'other'],
  ['Table,Address,Name\nholding,1,Speed', 'other'],
  ['Table,Address,Mode\nHR,1,R/W', 'other'],
  ['Table,Address,Name\nHR,40001,Speed\nIR,30001,Load\nCO,1,Run', 'other'],
  ['table,address\nHR,1\nHR,2\nholding,3', 'other'],
  ['table,address,mode\nHR,0,float32\nHR,2,uint16', 'other'],
  ['table,address,unit\nHR,1,0.1V', 'other'],
  ['table,address,unit\nHR,1,m3/h', 'own'],
  ['table,address,block\nHR,40083,40080-40090', 'own'],
  ['# host,127.0.0.1\ntable,address\nHR,40083', 'own'],
  ['table,address,show_as\nHR,40001,', 'own'],
  ['table,address\nIR,40001', 'own'],
])('%j is taken for %s', async (text, kind) => {
  expect((await openMap(text)).value.kind).toBe(kind);
});

test.each([
  [{ table: 'XX' }, 'table: Use CO, DI, IR or HR'],
  [{ address: '65536' }, 'address: Must be from 0 to 65535'],
  [{ address: '65535', mode: 'int32-abcd' }, 'runs past address 65535'],
  [{ address: '1' }, 'Line 2 already uses address 1'],
  [{ mode: 'float32' }, 'mode: Use a display mode'],
  [{ formula: 'x/1.000' }, 'ambiguous'],
  [{ formula: '#NAME?' }, 'formula: Position 1'],
  [{ decimals: '10' }, 'decimals: Must be from 0 to 9'],
  [{ show_as: 'unsigned' }, 'needs a 64-bit integer'],
  [{ names: '0=Off' }, 'Put “names” or “bits” under show_as'],
  [{ scale_register: '5' }, 'part of the value itself'],
  [{ not_available: '0x10000' }, 'out of range'],
  [{ unit_id: '256' }, 'unit_id: Must be from 0 to 255'],
  [{ block: '12-Jan' }, 'made it a date'],
  [{ block: '0-125' }, 'FC03 reads 1 to 125 registers'],
  [{ block: '0-5', mode: 'int32-abcd' }, 'Block 0-5 does not read 5–6'],
  [{ block: '0-5,extra' }, 'A cell has no heading'],
])('a row with %j is skipped: %s', async (changes, reason) => {
  const cells = { table: 'HR', address: '5', ...changes };
  const map = await read(`${COLUMNS}\nHR,0,Good,float32-abcd\n${COLUMNS.map((column) => cells[column])}`);
  expect(ranges(map)).toEqual(['1:3:0:2']);
  expect(map.skipped).toMatchObject([{ line: 3, reason: expect.stringContaining(reason) }]);
});

test('a description is the name where there is no other', async () => {
  const { contents } = await read('Table,Address,Description\nHR,1,Flow');
  expect(contents.blocks[0].registers[1].alias).toBe('Flow');
});

test('a row that is added inside a value of the block’s mode is skipped', async () => {
  const map = await read(
    '# block,1,IR,0-9,float32-abcd\ntable,address,name,mode,block\nIR,0,Volts,float32-abcd,0-9\nIR,1,Half,int16,0-9',
  );
  expect(map.skipped).toMatchObject([{ line: 4, reason: 'Line 3 already uses address 1' }]);
});

test('settings may be few and typed by hand, and what is not understood is named', async () => {
  const map = await read(
    '# Host: 127.0.0.1:1502\n#default unit,9\n# timeout_ms,5\n# timout,500\n# Author: me\ntable,address,show_as,gain\nHR,0,,10',
  );
  expect(map.settings).toEqual({ target: { type: 'tcp', host: '127.0.0.1', port: 1502 }, defaultUnit: 9 });
  expect(ranges(map)).toEqual(['9:3:0:1']);
  expect(map.skipped).toMatchObject([
    { line: 3, reason: 'Must be from 100 to 10000' },
    { line: 4, reason: 'The app has no such setting' },
    { line: 6, reason: 'The column “gain” is not read' },
  ]);
});

test.each([
  ['no rows below', 'table,address'],
  ['Line 2: address', 'table,address\nHR,-1'],
  ['Two columns are called “name”', 'table,address,name,Name\nHR,0,a,b'],
  [
    'at most 500 blocks',
    `table,address\n${Array.from({ length: 501 }, (_, at) => `HR,${2 * at}`).join('\n')}`,
  ],
])('a file is refused with “%s”', async (cause, text) => {
  expect((await openMap(text)).error).toContain(cause);
});

test('whatever the cells hold, the blocks can be read and hide no row', () => {
  const sometimes = (...texts) => fc.option(fc.constantFrom(...texts), { nil: '', freq: 2 });
  const row = fc.tuple(
    fc.constantFrom('HR', 'HR', 'CO', '?'),
    fc.constantFrom(0, 1, 2, 3, 9, 65534, 65535, -1),
    sometimes('int16', 'float32-cdab', 'int64-abcdefgh', 'constructor'),
    sometimes('bits', 'text:3', 'text:125', 'text:0'),
    sometimes('0-3', '0-9', '9-0', '65534-65536'),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 20 }), async (rows) => {
      const map = await read(['table,address,mode,show_as,block', 'DI,0,,,', ...rows].join('\n'));
      for (const block of map.contents.blocks) {
        expect(rangeProblem(block.functionCode, block.startAddress, block.quantity)).toBeNull();
        expect(hiddenAddresses(block)).toEqual([]);
      }
    }),
    SEEDED,
  );
});
