import fc from 'fast-check';

import { rowOf, SEEDED } from '../../../tools/testing/fixtures';
import { PORT } from '../../constants/limits';
import { parseFormula } from '../formula/formulaParser';
import { toNumber, toText } from '../numbers/ratio';
import { manualSpanText, readManualNotation } from '../registers/addressing';
import { shownText } from '../registers/shownValue';
import { checkBlock } from './blockForm';
import { checkConnection, connectionDraft } from './connectionForm';
import { checkTcpScan } from './scanForms';
import { hostAt, parseEndpoint, parseSubnet } from './typedHost';
import { parseBitList, parseIntegerList } from './typedList';
import { parseInteger, parseNumber, parseWhole } from './typedNumber';
import { parseLabel } from './typedText';

describe('numbers', () => {
  test.each([
    [' 12.5 ', '12.5'],
    ['12,5', '12.5'],
    ['\u00a012\u200b', '12'],
    ['0,001', '0.001'],
    ['1234,567', '1234.567'],
    ['1.234', '1.234'],
    [',5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['+3', '3'],
    ['−12', '-12'],
    ['– 12', '-12'],
    ['1,5E3', '1500'],
    ['25e−1', '2.5'],
    ['0x1F', '31'],
    ['-0X1f', '-31'],
    ['0b101', '5'],
    ['１２．５', '12.5'],
    ['9223372036854775807', '9223372036854775807'],
  ])('%j is %s', (typed, clean) => {
    expect(toText(parseNumber(typed).value)).toBe(clean);
  });

  test.each([
    ['1,234', 'ambiguous: type 1234 or 1.234'],
    ['-10,000', 'ambiguous: type -10000 or -10'],
    ['1,234.5', 'thousands separators'],
    ['1 000', 'thousands separators'],
    ['12abc', 'not a number'],
    ['10²', 'not a number'],
    ['--1', 'not a number'],
    ['0x', 'not a number'],
    ['.', 'not a number'],
    ['Infinity', 'not a number'],
    ['', 'Enter a number'],
    ['1e999999999', 'exponent'],
    ['1'.repeat(257), '256'],
  ])('%j is rejected: %s', (typed, cause) => {
    expect(parseNumber(typed).error).toMatch(cause);
  });

  test('a whole number is never rounded, clamped or guessed', () => {
    expect(parseWhole('1.5').error).toMatch('whole number');
    expect(parseWhole('1.000').error).toMatch('ambiguous');
    expect(parseWhole('1,5e1').value).toBe(15n);
    expect(parseInteger('70000', PORT).error).toBe('Must be from 1 to 65535');
  });

  test('any double reads back from its own text, with a point or a comma', () => {
    fc.assert(
      fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), (number) => {
        for (const text of [String(number), number.toExponential().replace('.', ',')]) {
          expect(toNumber(parseNumber(text).value)).toBe(number + 0);
        }
      }),
      SEEDED,
    );
  });
});

describe('hosts', () => {
  test.each([
    [' 10.0.0.5 ', '10.0.0.5', null],
    ['10.0.0.5:1502', '10.0.0.5', 1502],
    ['010.000.000.005', '10.0.0.5', null],
    ['010.008.009.077 : 502', '10.8.9.77', 502],
    ['10,0,0,5', '10.0.0.5', null],
    ['tcp://PLC-1.local:502/', 'plc-1.local', 502],
    ['fe80::1%en0', 'fe80::1%en0', null],
    ['[::1]:1502', '::1', 1502],
  ])('%j is %s, port %s', (typed, host, port) => {
    expect(parseEndpoint(typed).value).toEqual({ host, port });
  });

  test.each([
    ['', 'Enter a host'],
    ['10.0.5', 'four numbers'],
    ['10.0.0.256', 'four numbers'],
    ['2130706433', 'four numbers'],
    ['0x7f.0x1', 'four numbers'],
    ['10.0.0.5:70000', 'Port after the colon'],
    ['my plc', 'letters, digits'],
    ['1::2::3', 'IPv6'],
  ])('%j is rejected: %s', (typed, cause) => {
    expect(parseEndpoint(typed).error).toMatch(cause);
  });

  test.each([
    '127.0.0.1o',
    '127.0.0.l',
    '127.0.0-1',
    '127-0-0-1',
    'l27.O.O.I',
    'l27.0.0-1',
    '127.0.0.xxx',
    '127.0.0.1-502',
    '127.0.0.1o:502',
  ])('%j is a mistyped address, not a name', (typed) => {
    expect(parseEndpoint(typed).error).toMatch('four numbers');
  });

  test.each([
    's7-1200-1',
    'io-1-2',
    'l1-2-3',
    '750-352',
    '3rd-floor.lan',
    '127-0-0-1.local',
    '127.0.0.1.plant.io',
  ])('%j is a name', (host) => {
    expect(parseEndpoint(host).value.host).toBe(host);
  });

  test('no IPv4 address with one wrong or extra key passes as a name', () => {
    const key = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz-_');
    fc.assert(
      fc.property(fc.ipV4(), fc.nat(), key, fc.nat(1), (ip, place, slip, replaced) => {
        const at = place % (ip.length + 1);
        expect(parseEndpoint(ip.slice(0, at) + slip + ip.slice(at + replaced)).ok).toBe(false);
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });

  test('any IPv4 address padded with zeros is decimal', () => {
    fc.assert(
      fc.property(fc.ipV4(), (ip) => {
        expect(parseEndpoint(ip.replace(/\d+/g, (part) => part.padStart(3, '0'))).value.host).toBe(ip);
      }),
      SEEDED,
    );
  });

  test.each([
    ['127.0.0.77/24', '127.0.0.1', '127.0.0.254'],
    ['127.000.010.001 / 255.255.254.0', '127.0.10.1', '127.0.11.254'],
    ['127.9.0.0/16', '127.9.0.1', '127.9.255.254'],
    ['127.0.0.9/31', '127.0.0.8', '127.0.0.9'],
    ['255.0.0.9/32', '255.0.0.9', '255.0.0.9'],
  ])('the subnet %j runs from %s to %s', (typed, first, last) => {
    const subnet = parseSubnet(typed).value;
    expect([hostAt(subnet, 0), hostAt(subnet, subnet.count - 1)]).toEqual([first, last]);
  });

  test('a scan past its limits is refused with the limit named', () => {
    const scan = (subnet, ports) => checkTcpScan({ subnet, ports, unitIds: '1', timeoutMs: '500' });
    expect(scan('127.0.0.0/15', '502').errors.subnet).toMatch('/16');
    expect(scan('127.0.0.0', '502').errors.subnet).toMatch('/24');
    expect(scan('127.0.0.0/16', '1-4').ok).toBe(true);
    expect(scan('127.0.0.0/16', '1-5').errors.ports).toMatch('262144');
  });
});

test('lists take commas, semicolons, spaces and ranges', () => {
  expect(parseIntegerList(' 502; 1502,5020 – 5022 502,', PORT, true).value).toEqual([
    502, 1502, 5020, 5021, 5022,
  ]);
  expect(parseIntegerList('10-1', PORT, true).error).toMatch('lower number first');
  expect(parseIntegerList('1-99999999999', PORT, true).error).toMatch('65535');
  expect(parseIntegerList('9600-19200', PORT, false).error).toMatch('not a number');
  expect(parseBitList('1 , 0;ON off,').value).toEqual([1, 0, 1, 0]);
  expect(parseBitList('101').error).toMatch('1,0,1');
});

test.each([
  ['1,,1', 2],
  [',1', 1],
  ['1 0; ,1', 3],
  ['1，，1', 2],
])('the coil list %j lacks value %i', (typed, place) => {
  expect(parseBitList(typed).error).toMatch(`Value ${place} is missing`);
});

test('a point that may mark thousands is refused in a typed formula, and stays a decimal point in a saved one', () => {
  expect(parseFormula('x/1.000').error).toBe('Position 3: “1.000” is ambiguous: type 1000 or 1');
  expect(parseFormula('(x - 4) * 3.600').error).toMatch('Position 11');
  expect(['x*1.732', 'x*0.100', 'x/1.0'].map((text) => parseFormula(text).ok)).toEqual([true, true, true]);
  expect(shownText(rowOf('uint16', 'x*1.500'), Uint16Array.of(10))).toBe('15');
});

test('a label holds 256 characters and is never cut', () => {
  expect(parseLabel(` ${'🙂'.repeat(256)} `).value).toBe('🙂'.repeat(256));
  expect(parseLabel('a'.repeat(257)).error).toMatch('256');
});

test('the manuals’ notation is shown and offered, but a typed address is sent as typed', () => {
  expect([1, 2, 4, 3].map((code) => manualSpanText(code, 0, 1))).toEqual([
    '00001',
    '10001',
    '30001',
    '40001',
  ]);
  expect(manualSpanText(3, 9998, 2)).toBe('409999–410000');
  expect(['40001', '30010', '465536', '40000', '100'].map(readManualNotation)).toEqual([
    { functionCode: 3, startAddress: 0 },
    { functionCode: 4, startAddress: 9 },
    { functionCode: 3, startAddress: 65535 },
    null,
    null,
  ]);
  const draft = { unitId: '0', functionCode: 3, startAddress: '40001', quantity: '1', displayMode: 'uint16' };
  expect(checkBlock(draft, { type: 'tcp' }).value).toMatchObject({ startAddress: 40001, unitId: 0 });
  for (const target of [{ type: 'rtu' }, { type: 'tcp', framing: 'rtu' }])
    expect(checkBlock(draft, target).errors).toEqual({ unitId: 'Must be from 1 to 247' });
});

test('a connection takes the spec’s defaults, a pasted port, and its address as a name', () => {
  expect(checkConnection({ ...connectionDraft('tcp', {}), host: '10.0.0.5:1502' }).value).toEqual({
    name: '10.0.0.5:1502',
    target: { type: 'tcp', host: '10.0.0.5', port: 1502 },
    timeoutMs: 1000,
    defaultUnit: 1,
    settleMs: 0,
    gapMs: 0,
  });
});

test('every parser answers any text with a value or a message', () => {
  const parsers = [
    parseNumber,
    parseWhole,
    parseEndpoint,
    parseSubnet,
    parseBitList,
    parseFormula,
    (text) => parseIntegerList(text, PORT, true),
  ];
  const likely = fc.string({ unit: fc.constantFrom(...'0123456789xXbe.,:;/[]()+-−*% '), maxLength: 14 });
  fc.assert(
    fc.property(fc.oneof(likely, fc.string({ unit: 'binary' })), (text) => {
      for (const parsed of parsers.map((parse) => parse(text)))
        expect(parsed.ok || parsed.error.length > 0).toBe(true);
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});
