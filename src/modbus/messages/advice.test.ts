import { adviseOn } from './advice';
import { TIMEOUT } from './failure';

const REFUSED = { kind: 'unreachable', problem: 'refused' };
const ILLEGAL_FUNCTION = { kind: 'exception', code: 1 };
const byteCount = (expected, got) => ({ kind: 'length', field: 'byte count', expected, got });
const id = (expected, got) => ({ kind: 'transaction', expected, got });

test.each([
  ['a port that has always refused', REFUSED, {}, /Wrong port/, /restarting/],
  ['a device that worked and now refuses', REFUSED, { hasAnswered: true }, /off or restarting/, /port/],
  ['silence on TCP', TIMEOUT, {}, /unit ID/, /baud|timeout/],
  ['a port that has never answered', TIMEOUT, { isLinkMute: true }, /RTU over TCP/, /Check the unit ID/],
  [
    'a converter that has never answered',
    TIMEOUT,
    { isLinkMute: true, isSerial: true, hasConverter: true },
    /converter’s baud rate/,
    /RTU over TCP/,
  ],
  ['silence on a serial bus', TIMEOUT, { isSerial: true }, /baud rate, parity and A\/B wiring/, /connecting/],
  [
    'a slave that falls silent',
    TIMEOUT,
    { isSerial: true, hasAnswered: true },
    /wiring.*baud rate or parity/,
    /ID/,
  ],
  ['a cut-off reply', { kind: 'cut-off' }, {}, /began and never ended/, /unit ID/],
  ['another protocol', { kind: 'not-modbus' }, {}, /Something else answers/, /unit ID/],
  ['twice the bytes', byteCount(4, 8), {}, /32 bits at each address/, /smaller quantity/],
  ['some other byte count', byteCount(4, 6), {}, /smaller quantity/, /Twice/],
  ['id 0', id(1, 0), {}, /id 0/, /previous/],
  ['the previous id', id(8, 7), {}, /previous request/, /id 0/],
  ['the previous id across the wrap', id(1, 0xffff), {}, /previous request/, /id 0/],
  ['the previous id on a new socket', id(1, 0), { earlierWrongId: 2 }, /previous request/, /id 0/],
  ['a byte-swapped id', id(0x0102, 0x0201), {}, /swapped/, /previous/],
  ['exception 01 on a coil write', ILLEGAL_FUNCTION, { functionCode: 5 }, /with FC15/, /FC16|FC03/],
  ['exception 01 on a register write', ILLEGAL_FUNCTION, { functionCode: 6 }, /with FC16/, /FC15/],
  ['exception 01 on a read', ILLEGAL_FUNCTION, { functionCode: 4 }, /try FC03/, /FC16/],
])('the advice on %s fits that cause alone', (_, failure, evidence, wanted, unwanted) => {
  expect(adviseOn(failure, evidence)).toMatch(wanted);
  expect(adviseOn(failure, evidence)).not.toMatch(unwanted);
});
