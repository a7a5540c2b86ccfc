import { addressReader, readAddress } from './address';
import { readScale } from './scale';
import { readTable, tablesNamedIn } from './table';
import { readUnit } from './unit';
import { readType } from './valueType';

/** One test for each meaning, which all of its spellings must have. */
function spell(what, read, meanings) {
  test.each(Object.entries(meanings))(`${what}: %s`, (meaning, spellings) => {
    const cells = spellings.split(' | ');
    expect(cells.map((cell) => [cell, String(read(cell) ?? 'unknown')])).toEqual(
      cells.map((cell) => [cell, meaning]),
    );
  });
}

const words = (...parts) => parts.filter((part) => part).join(' ');
const scaleText = (scale) => (scale ? (scale.formula ?? `${scale.operator ?? '?'}${scale.factor}`) : 'none');

spell(
  'address',
  (cell) => {
    const address = readAddress(cell);
    return (
      address &&
      words(
        address.table && `FC${address.table}`,
        address.number,
        address.length && `of ${address.length}`,
        address.isPart && 'part',
      )
    );
  },
  {
    26: "26 | 0026 | 0x1A | 0X001a | 1Ah | 001A H | x001a | $1A | 16#1A | '0026 | ２６ | 26 (0x1A) | 26/0x1A",
    40001: '40001 | 40,001 | 40.001 | 40 001',
    '115 of 5': '115~119 | 115-119 | 115 – 119 | 115..119 | 115 to 119 | 0x73-0x77',
    '100 of 2': '100,101 | 100/101 | 100 & 101',
    '5 part': '5.b8 | 5.3 | 5:15 | 5 bit 2 | 5 (bit 0-3) | 5 (high byte)',
    'FC3 26': '4x0026 | 4X00026 | 4:0026 | HR26 | %MW26',
    'FC4 26 of 2': '3x0026-3x0027',
    unknown: 'X101 | DF1 | -1 | 1e3 | 119-115 | 100+n | 1234567 | see 5',
  },
);

test.each([
  ['Address', ['0010', '001A'], 16],
  ['Address (hex)', ['0010', '0012'], 16],
  ['Address', ['0010', '0012'], 10],
  ['Address', ['10', '0x1A'], 10],
  ['Address', ['10', '11a', '11b'], 10],
  ['Address', ['10.0', '11.0'], 10],
  ['Address', ['0x0010', '4x0001'], 10],
])('under “%s”, the first of %j is %d', (heading, cells, number) => {
  const address = addressReader(heading, cells)(cells[0]);
  expect([address.number, address.isPart]).toEqual([number, undefined]);
});

spell('table', readTable, {
  1: '1 | FC=01,05,15 | 01/0F | Coil | coils | CO | 0x | discrete_output_coils | Coil Status',
  2: '02 | DI | Discrete Input | Input status | 1xxxx',
  3: '3 | 0x03/0x10 | 03H | FC=03,06,16 | 3,4,6 | 6 | holding | 4x | analog_output_holding_registers | Halteregister',
  4: '4 | 0x04 | FC4 | 03/04 | Input | IR | 3x | MODBUS_INPUT_REGISTER | Input (3x)',
  unknown: 'R/W | 0 | 7 | 1,3 | register | holding register or input register',
});

spell('a heading names the tables', (text) => tablesNamedIn(text).join() || null, {
  1: '# 01 - Read coils | Coils (0x)',
  4: 'Input registers | Measurements (FC04) | Read with function code 0x04',
  '3,4': 'Holding registers and input registers',
  unknown: 'Digital inputs | Coil temperatures | Fan coils | Input status | Relay function 1',
});

spell(
  'type',
  (cell) => {
    const type = readType(cell);
    return type && words(type.kind, type.bits, type.order, type.size, type.isSwapped && 'swapped');
  },
  {
    'uint 8': 'u8 | BYTE | 8bit | USINT',
    'uint 16':
      'uint16 | UINT_16 | uint16_t | U16 | Word | unsigned short | 16-bit unsigned integer | INT16U | enum16',
    'int 16': 's16 | 16 S | INT | Short | Signed 16 | 16 bit signed | sunssf',
    'uint 32': 'U32 | DWORD | UDINT | unit32 | acc32 | Unsigned Long',
    'int 32': 'DINT | INT2 | long | 32 bits signed',
    'uint 64': 'uint64 | ULINT',
    'float 32': 'REAL | Float | FLOAT32 | IEEE 754 | IEEE754 float | Float (4 bytes) | 32-bit floating point',
    'float 64': 'double | LREAL',
    'float 32 abcd': '>f | floatbe | Float ABCD',
    'float 32 cdab': 'float32-cdab | floatsw | Float word swapped',
    'uint 32 dcba swapped': '<L',
    'flags 32': 'bitfield32 | 32BIT_FLAGS',
    'bit 1': 'BOOL | Bit',
    'part 4': '4bit',
    'text 8': 'string[8] | STR8 | char(8) | >8s',
    'text swapped': 'ASCII_LE',
    foreign: 'BCD | DATETIME | uint16[4] | RESERVED',
    'foreign 16': 'float16',
    unknown: 'R/W | 2 | T5 | Unit | F | MODBUS_INPUT_REGISTER',
  },
);

spell(
  'scale',
  (cell) => {
    const scale = readScale(cell);
    return scale.ok ? scaleText(scale.value) : null;
  },
  {
    none: '1 | 1.0 | - | None | n/a | scale(1) | FIX0',
    '?10': '10 | *10 | x10 | × 10 | 10x',
    '?1000': '1000 | 1\u00a0000 | 1’000',
    '?0.1': '0.1 | 0,1 | .1 | 1E-1 | 10^-1',
    '/10': '1/10 | /10 | ÷ 10 | FIX1',
    '*0.1': 'scale(0.1)',
    'x*0.5-40': 'value * 0,5 - 40',
    unknown: 'mod10k(True) | 1,000 | 1.000 | 1:10 | CT ratio | 10 Jan 2027',
  },
);

spell(
  'unit',
  (cell) => {
    const read = readUnit(cell);
    return read.ok ? words(scaleText(read.value.scale), read.value.unit) : null;
  },
  {
    none: '- | None | 1 | 0-100 | 0/1 | 0=Off;1=On',
    'none m3/h': 'm3/h | [m3/h]',
    'none 1/min': '1/min',
    '*0.1 V': '0.1V | 0,1\u00a0V | 0.1 V/bit',
    '*20 ms': '20ms',
    '/10 °C': '1/10 °C | °C/10',
    '?10 Hz': 'Hz x10 | Hz*10 | x10 Hz | Hz (x10)',
    '*0.001': '0.001',
    unknown: '0.1V/0.01Hz | 01.c | 3 phases',
  },
);
