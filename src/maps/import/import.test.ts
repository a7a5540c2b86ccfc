import { imported, valueText } from '../../../tools/testing/maps';
import { MAX_MAP_ROWS } from '../../constants/limits';
import { blocksByUnit } from '../blocksFor';
import { examplesFor } from './preview';

const choicesOf = ({ questions }, id) =>
  questions.find((question) => question.id === id)?.choices.map(({ answer }) => answer);

describe('questions', () => {
  test.each([
    [[], ['Register,FC,Type,Scale,Unit', '0,4,u16,1/10,V', '1,3,>f,,0.1A', '2,1,,,']],
    [
      ['addresses', 'table', 'type'],
      ['Register,Name', '5,Flow'],
    ],
    [['order'], ['Register,Type', '400001,REAL']],
    [[], ['Register,Type,Byte order', '4x0001,REAL,CDAB']],
    [['scale'], ['Register,FC,Type,Scale', '0,3,u16,*10']],
    [[], ['Register,FC,Type,Divisor', '0,3,u16,10']],
    [['scale'], ['Register,FC,Type,Decimals', '0,3,u16,1']],
    [[], ['Register,FC,Type,Decimals', '0,3,>f,1']],
    [[], ['Register,FC,Type,Offset', '0,3,u16,-40']],
    [['offset'], ['Register,FC,Type,Offset', '0,3,u16,40']],
    [['offset'], ['Register,FC,Type,Unit,Offset', '0,3,u16,0.1A,-400']],
    [['bits'], ['Register,Table,Type', '0,Input,BOOL']],
    [[], ['Register,Table,Type', '0,Holding,BOOL']],
  ])('asks %j of %j', async (asked, lines) => {
    expect((await imported(lines)).asked).toEqual(asked);
  });

  test('40500 may be a wire address, and the notation settles the table', async () => {
    const lines = ['Register,Type', '40500,u16'];
    expect(choicesOf(await imported(lines), 'addresses')).toEqual(['wire', 'from-1', 'modicon']);
    expect((await imported(lines, { addresses: 'wire' })).asked).toEqual(['addresses', 'table']);
    expect((await imported(lines, { addresses: 'modicon' })).asked).toEqual(['addresses']);
  });

  test('an unknown type is named, and a wide answer raises the byte order', async () => {
    const { questions, asked } = await imported(['Register,FC,Data type', '0,3,T5'], { type: 'float32' });
    expect(questions[0].text).toContain('“T5”');
    expect(asked).toEqual(['type', 'order']);
  });

  test('the notation is shown on an address of the file', async () => {
    const { questions } = await imported(['Register,Type', '30013,u16']);
    expect(questions[0].choices[2].label).toBe('30013 is input register 12');
  });

  test('each of a maker’s codes has its own answer and examples', async () => {
    const answers = {
      'table:ai': 'IR',
      'table:ao': 'HR',
      'type:2': 'int16',
      'type:9': 'skip',
      type: 'int32',
    };
    const { draft, asked, values, skipped } = await imported(
      ['Register,Table,Data type', '0,AI,2', '1,ai,6', '2,AO,2', '3,AO,9', '4,AO,'],
      { ...answers, 'type:6': 'uint16' },
    );
    expect(asked).toEqual(['table:ai', 'table:ao', 'type:2', 'type:6', 'type:9', 'type', 'order']);
    expect(values).toEqual(['IR0 int16', 'IR1 uint16', 'HR2 int16', 'HR4 int32-abcd']);
    expect(skipped).toEqual(['5: The type “9” is not known']);
    expect(examplesFor(draft, answers, 'type:6', 'int16').map(valueText)).toEqual(['IR1 int16']);
  });

  test.each([
    ['add', 'x/10+400'],
    ['add-raw', '(x+400)/10'],
    ['subtract', 'x/10-400'],
    ['subtract-raw', '(x-400)/10'],
  ])('the offset answer %s gives %s', async (offset, formula) => {
    const { values } = await imported(['Register,Scale,Offset', '0,1/10,400'], { offset });
    expect(values).toEqual([`HR0 uint16 ${formula}`]);
  });

  test.each([
    ['registers', 'IR1 uint16'],
    ['CO', 'CO1'],
    ['DI', 'DI1'],
  ])('bits beside registers go to %s', async (bits, value) => {
    const { values } = await imported(['Register,Type', '0,INT', '1,BOOL'], { table: 'IR', bits });
    expect(values).toEqual(['IR0 int16', value]);
  });

  test('each answer has the first rows that it changes', async () => {
    const { draft } = await imported([
      'Register,Type,Gain',
      '30001,u16,1',
      '30002,u16,10',
      '30003,f32,1',
      '30005,u16,1',
    ]);
    const examples = (id, answer) => examplesFor(draft, { addresses: 'modicon' }, id, answer).map(valueText);
    expect(examples('addresses', 'from-1')).toEqual([
      'HR30000 uint16',
      'HR30001 uint16 x*10',
      'HR30002 float32-abcd',
    ]);
    expect(examples('scale', 'divide')).toEqual(['IR1 uint16 x/10']);
    expect(examples('order', 'cdab')).toEqual(['IR2 float32-cdab']);
  });
});

test.each([
  [
    'six-digit notation, with a coil that lost its zero',
    ['Register,Type', '400001,INT', '100033,BIT', '16385,BIT', '365536,WORD'],
    {},
    ['HR0 int16', 'DI32', 'CO16384', 'IR65535 uint16'],
  ],
  [
    'narrow and wide types',
    ['Register,Type', '0,s8', '1,U64', '5,double', '9,bitfield16'],
    { order: 'cdab' },
    ['HR0 int16', 'HR1 int64-ghefcdab unsigned', 'HR5 float64-ghefcdab', 'HR9 hex16'],
  ],
  [
    'answers only where the file is silent',
    ['Register,Table,Type,Scale', '0,Input,s16,1/10', '1,,,10'],
    { table: 'HR', type: 'uint32', scale: 'multiply' },
    ['IR0 int16 x/10', 'HR1 uint32-abcd x*10'],
  ],
  [
    'a scale given twice, and offsets',
    ['Register;Gain;Unit;Offset', '0;10;0,1V;0', '1;0,5;°C;-40', '2;1,000;K;273', '3;1.000;W;0'],
    {},
    ['HR0 uint16 x*0.1 V', 'HR1 uint16 x*0.5-40 °C', 'HR2 uint16 x+273 K', 'HR3 uint16 x*1000 W'],
  ],
  [
    'powers of ten',
    ['Register,Scale', '0,-2', '1,0', '2,1'],
    { scale: 'power' },
    ['HR0 uint16 x/100', 'HR1 uint16', 'HR2 uint16 x*10'],
  ],
  [
    'a sign in words',
    ['Register,Size,Format', '0,16 bit,unsigned', '1,32 bit,signed'],
    {},
    ['HR0 uint16', 'HR1 int32-abcd'],
  ],
  [
    'a sign as yes and no',
    ['Register,Type,Signed', '0,Word,yes', '1,INT,no', '2,REAL,yes'],
    {},
    ['HR0 int16', 'HR1 uint16', 'HR2 float32-abcd'],
  ],
  ['a column “Unsigned”', ['Register,Unsigned', '0,yes', '1,no'], {}, ['HR0 uint16', 'HR1 int16']],
  [
    'names that say nothing',
    ['Register,Name', '0,Flow', '1,-', '2,None'],
    {},
    ['HR0 Flow uint16', 'HR1 uint16', 'HR2 uint16'],
  ],
  [
    'a bit field’s list, if it cannot be of masks',
    ['Register,Name,Type,Values', '0,A,bitfield16,0=Ready;3=Fault', '1,B,bitfield16,1=Fan;2=Pump'],
    {},
    ['HR0 A hex16 bits 0=Ready;3=Fault', 'HR1 B hex16'],
  ],
  [
    'a named value of a quantity',
    ['Register,Unit,Values', '0,0.1V,0=Off'],
    {},
    ['HR0 uint16 x*0.1 V names 0=Off'],
  ],
  ['decimals that place the point', ['Register,Decimals', '0,2'], { scale: 'divide' }, ['HR0 uint16 x/100']],
  [
    'a scale that names another row',
    ['Register,Name,Type,SF', '40084,W,int16,W_SF', '40085,W_SF,sunssf,'],
    { addresses: 'modicon' },
    ['HR83 W int16 by 84', 'HR84 W_SF int16'],
  ],
  [
    'lengths in bytes',
    ['Register,Type,Length', '0,u16,2', '1,u32,4', '3,int,4', '5,ASCII,10'],
    {},
    ['HR0 uint16', 'HR1 uint32-abcd', 'HR3 int32-abcd', 'HR5 text:5'],
  ],
  [
    'texts sized in registers, in characters and by a range',
    ['Register,Type', '0,string[8]', '8,string[8]', '12,STR16', '30~34,ASCII_LE'],
    {},
    ['HR0 text:8', 'HR8 text:4', 'HR12 text:8', 'HR30 text-swapped:5'],
  ],
])('takes %s', async (_, lines, answers, values) => {
  expect(await imported(lines, answers)).toMatchObject({ values, skipped: [] });
});

test.each([
  ['0=Off;1=On', 'names 0=Off;1=On'],
  ['0: Stop 1: Run', 'names 0=Stop;1=Run'],
  ['{"0": "Off", "1": "On"}', 'names 0=Off;1=On'],
  ['State of the pump (10 = Off, 20 = On)', 'names 10=Off;20=On'],
  ['Relays. b0: Fan, b3: Heater', 'bits 0=Fan;3=Heater'],
  ['0 => Off, 1 -> On', 'names 0=Off;1=On'],
  ['0->1: Start the pump', ''],
  ['For example 490 = 49 degrees', ''],
  ['Relay 1 = on, Relay 2 = off', ''],
  ['0001: Fan 0010: Pump', ''],
  ['0=Off;70000=On', ''],
])('finds in the description “%s” the names “%s”', async (notes, names) => {
  const { values } = await imported(['Register\tName\tNotes', `0\tState\t${notes}`]);
  expect(values).toEqual([`HR0 State uint16 ${names}`.trim()]);
});

test.each([
  [['Register,Type', '0,u32', '0,u32', '1,u16'], {}, ['3: Same address as line 2', '4: Overlaps line 2']],
  [
    ['Register,Type', '5,8bit', '5.b8,8bit', '6,4bit', '7,8bit', '8,u16', '8.1,bool'],
    {},
    [2, 3, 4, 7].map((line) => `${line}: Part of a register`),
  ],
  [['Register,Type', '5,u8', '5,u8'], {}, ['2: Part of a register', '3: Part of a register']],
  [['Register,Name', '5,(Reserved)', '6,Reserve power'], {}, ['2: Reserved']],
  [
    ['Register,Name,Type,SF', '0,W,u16,W_SF', '1,W_SF,u32,'],
    {},
    ['2: The row that its scale names is skipped, or is not one register of the same table'],
  ],
  [
    ['Register,Start bit,Name', '5,16,Stop', '5,12,Trip'],
    {},
    ['2: Part of a register', '3: Part of a register'],
  ],
  [['Register,Bit,Name', '5,3,Fault', '6,,Flow'], {}, ['2: Part of a register']],
  [
    ['Register,Transform', '0,mod10k(True)', '1,0', '2,"1,000"'],
    {},
    [
      '2: The scale “mod10k(True)” is not understood',
      '3: A scale of 0',
      '4: The scale “1,000” may be 1000 or 1',
    ],
  ],
  [
    ['Register,Scale', '0,10 Jan 2027'],
    {},
    ["2: A spreadsheet made the scale a date, “10 Jan 2027”: type 1/10 as '1/10"],
  ],
  [['Register,Scale,Unit', '0,1/100,0.1V'], {}, ['2: Two scales: “0.1V” and “1/100”']],
  [
    ['Register,FC', '300001,3', '400000,3', '500001,3'],
    { addresses: 'modicon' },
    [
      '2: The table says holding registers, but the address says input registers',
      '3: There is no address 400000 when counting from 1',
      '4: 500001 is not in 40001 notation',
    ],
  ],
  [
    ['Register,Type', '1,u16', '65535,u32', '70000,u16', 'n+1,u16'],
    {},
    [
      '3: Ends past the last address, 65535',
      '4: 70000 is past the last address, 65535',
      '5: “n+1” is not an address',
    ],
  ],
  [
    ['Register,Type', '0,BOOL', '1,BCD', '2,ASCII'],
    { table: 'HR', bits: 'skip' },
    [
      '2: A bit, and the file does not say in which table',
      '3: The type “BCD” cannot be shown',
      '4: A text without a length',
    ],
  ],
  [
    ['Register,Type', '0,uint16le'],
    {},
    ['2: The type “uint16le” swaps the bytes of one register, which no mode does'],
  ],
  [['Register,Type', '0,REAL'], { table: 'CO' }, ['2: Coils are bits, and cannot hold “REAL”']],
  [
    ['Register,Type,Words', '0,u16,2', '1,u16,2', '3,u32,1', '4,u16,1'],
    {},
    ['3: 2 registers long, but “u16” takes 1', '4: 1 register long, but “u32” takes 2'],
  ],
  [
    ['Register,Type,Mixed endian', '0,f32,FALSE', '2,f32,TRUE'],
    {},
    ['3: The byte order “TRUE” is not understood'],
  ],
  [['Slave address,Register', '1,5', '256,6'], {}, ['3: Unit ID: Must be from 0 to 255']],
  [
    ['Register,Scale,Unit', '0,1,5,V'],
    {},
    ['2: More cells than the header: put quotes around a cell that holds the separator'],
  ],
])('of %j, with %j, skips %j', async (lines, answers, skipped) => {
  expect((await imported(lines, answers)).skipped).toEqual(skipped);
});

test('a list of several units gives each its own rows and blocks', async () => {
  const { draft, rows, values } = await imported(['Slave,Register,Name', '3,0,Flow', ',1,Heat', '7,0,Level']);
  expect(values).toEqual(['U3.HR0 Flow uint16', 'U3.HR1 Heat uint16', 'U7.HR0 Level uint16']);
  expect(draft.unitIds).toEqual([3, 7]);
  expect(blocksByUnit(rows.map(({ value }) => value))).toMatchObject([
    { unitId: 3, quantity: 2 },
    { unitId: 7, quantity: 1 },
  ]);
});

test('a map in the app’s own format asks nothing, also with a spreadsheet’s semicolons', async () => {
  const { own } = await imported(['table;address;name;mode', 'IR;30001;Flow;float32-cdab']);
  expect(own.contents.blocks).toMatchObject([{ functionCode: 4, startAddress: 30001, quantity: 2 }]);
});

test.each(
  [
    ['', /empty/],
    [' \n,,\n', /empty/],
    ['Dear customer,\nthank you.', /No row has an address/],
    [`Register,Name\n${'1,a\n'.repeat(MAX_MAP_ROWS + 1)}`, /more than 20,000 rows/],
    [`table,address,show_as\n${'HR,1,\n'.repeat(MAX_MAP_ROWS + 1)}`, /more than 20,000 rows/],
  ].map((pair) => pair.reverse()),
)('refuses with %s', async (message, text) => {
  expect((await imported(text)).error).toMatch(message);
});

describe('write-only rows', () => {
  async function valuesUnder(heading, cells) {
    const lines = cells.split(' ').map((cell, at) => `${at};Point ${at};u16;${cell}`);
    const { rows } = await imported([`Register;Name;Data type;${heading}`, ...lines], { table: 'HR' });
    return rows.map(({ value }) => value);
  }
  const quantities = (blocks) => blocks.map(({ quantity }) => quantity);

  test.each([
    ['Access', 'R RW W WO R', [2, 2, 1]],
    ['R/W', '- - W W -', [2, 2, 1]],
    ['Attribute', 'RO R/W write-only -/W RO', [2, 2, 1]],
    ['Function code', '03 03/06 06/16 0x10 03', [2, 2, 1]],
    ['Unit', '- - W W -', [5]],
    ['Writable', '- - W W -', [5]],
  ])('under “%s”, %s gives blocks of %j', async (heading, cells, expected) => {
    expect(quantities(blocksByUnit(await valuesUnder(heading, cells)))).toEqual(expected);
  });

  test('are not read in passing when they are unticked', async () => {
    const listed = await valuesUnder('Access', 'R W R');
    expect(quantities(blocksByUnit([listed[0], listed[2]], { listed }))).toEqual([1, 1]);
  });
});
