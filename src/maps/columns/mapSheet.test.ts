import { workbookOf } from '../../../tools/node/workbook';
import { imported } from '../../../tools/testing/maps';
import { withRole } from './mapSheet';

/** Each column's role, in order. */
async function rolesOf(lines) {
  const [{ columns, roles }] = (await imported(lines)).sheets;
  return columns.map((_, index) => Object.keys(roles).find((role) => roles[role] === index) ?? '-').join(' ');
}

test.each([
  ['address name access', ['Register,Description,Type', '5,Flow,R/W', '6,Level,R']],
  ['name type address', ['Point Name,Modbus Register,Point Address', 'Flow,>f,5', 'Level,>H,7']],
  ['- address table name', ['Address,Modbus Address,Function Code,Nickname', 'DF1,400005,"FC=03,06",Flow']],
  ['name address type scale -', ['Title;ID;Size;Factor;Max', 'Flow;5;s16;10;100']],
  ['address name type unit scale', ['Adresse;Bezeichnung;Datentyp;Einheit;Auflösung', '5;Fluss;INT;l/h;0,1']],
  ['address name type unit', ['寄存器地址,名称,数据类型,单位', '5,电压,U16,V']],
  ['- address name', ['No.,Register,Name', '1,20,Flow', '2,21,Level']],
  ['- address name', ['No.,Address,Name', '1,4.00E+04,Flow', '2,4.01E+04,Level']],
  ['address - name', ['Register,Offset,Name', '40001,0,Flow', '40002,1,Level']],
  ['address - name', ['Register,Offset,Name', '40001,0,Flow', '40002,1,Level', '30001,0,In', '30003,2,Out']],
  ['address offset name', ['Register,Offset,Name', '1,0,Flow', '2,40,Heat']],
  ['address table name', ['Address,Type,Name', '1,holding,Flow', '2,coil,Run', '3,discrete,Trip']],
  ['address name type', ['Address,Name,Type', '1,Flow,T1', '2,Heat,T17']],
  [
    'address name type - scale',
    ['Address,Name,Data type,Information model,Data format', '1,Flow,U32,120,FIX2'],
  ],
  ['address name access', ['Address,Name,Data type', '1,Reading 1,Read only', '2,Ready,read/write']],
  ['address name', ['Slave register,Name', '1,Flow', '2,Heat']],
  ['address offset name', ['Register,Offset,Name', '1,0,Flow', '2,-40,Heat']],
  [
    '- name address',
    ['Service name,Description,Address', ...Array.from({ length: 11 }, (_, n) => `tank,Flow ${n},${n}`)],
  ],
  ['address - scale formula', ['Address,isScale,Factor,Formula', '5,false,1,x*2']],
  ['address name type scale unit', ['0x05;Flow;u16;10;V', '0x06;Level;s16;1;A']],
  ['address name scale', ['Osoite,Nimi,Kerroin', '5,Virtaus,0.1', '6,Taso,1']],
  ['address - name type', ['Address,,Parameter,Data', 'Hex,Dec,,type', '10,16,Flow,u16']],
  [
    'address name length unit - -',
    [
      'Address,Input Register Parameter,,,Start Address Hex,',
      '(Register),Description,Length (bytes),Units,Hi Byte,Lo Byte',
      '30001,Flow,4,V,00,00',
      '30003,Level,4,A,00,02',
    ],
  ],
])('finds the roles %s', async (roles, lines) => {
  expect(await rolesOf(lines)).toBe(roles);
});

test('a column takes one role, and a role one column', async () => {
  const [sheet] = (await imported(['Register,Name,Unit', '5,Flow,V'])).sheets;
  expect(withRole(sheet, 'name', 2).roles).toEqual({ address: 0, name: 2 });
  expect(withRole(sheet, 'unit', null).roles).toEqual({ address: 0, name: 1 });
});

test('a line of settings above the header is listed, not taken', async () => {
  expect(await imported(['Pump P1', 'Baud rate,9600', '', 'Register,Name', '5,Flow'])).toMatchObject({
    values: ['HR5 Flow uint16'],
    skipped: ['2: Above the header'],
  });
});

test('each section has its own table and its own order of columns', async () => {
  const { values, asked } = await imported([
    'Coils',
    'Name,Coil',
    'Run,0',
    'Input registers (FC04)',
    'Address,Name,Type,Scale',
    '0,Flow,u16,1/10',
    'Temperatures',
    'Address,Name,Type,Scale',
    '1,Heat,s16,1',
    'Holding registers',
    'Factor,Register,Type,Name',
    '1/100,0,s16,Limit',
  ]);
  expect(values).toEqual(['CO0 Run', 'IR0 Flow uint16 x/10', 'IR1 Heat int16', 'HR0 Limit int16 x/100']);
  expect(asked).toEqual([]);
});

test('a row that lacks its address is no header', async () => {
  const { values, skipped } = await imported([
    'Register,Name,Description',
    '1,Flow,a',
    ',Start address,Unit',
    '2,Level,b',
  ]);
  expect(values).toEqual(['HR1 Flow uint16', 'HR2 Level uint16']);
  expect(skipped).toEqual(['3: No address']);
});

test('a workbook’s map comes before its other sheets, and its name may give the table', async () => {
  const { sheets, values } = await imported(
    workbookOf({
      Changes: [
        [1, 'First issue'],
        [2, 'Typos'],
      ],
      Blank: [],
      'Input registers': [
        ['Address', 'Name', 'Type'],
        [0, 'Flow', 'u16'],
      ],
    }),
  );
  expect(sheets.map(({ name }) => name)).toEqual(['Input registers', 'Changes']);
  expect(values).toEqual(['IR0 Flow uint16']);
});
