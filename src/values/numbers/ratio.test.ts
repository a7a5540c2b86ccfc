import Big from 'big.js';
import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import { divide, fromDecimal, toText } from './ratio';

const Precise = Big();
Precise.DP = 1000;

const decimal = fc
  .tuple(fc.bigInt(), fc.integer({ min: 1, max: 30 }), fc.integer({ min: -340, max: 340 }))
  .map(([digits, length, exponent]) => new Big(`${digits % 10n ** BigInt(length)}e${exponent}`).toString());

test('a quotient prints in full if it ends within 25 digits, and else to 12 digits or two decimals', () => {
  fc.assert(
    fc.property(decimal, fc.constantFrom('1', '10', '-8', '0.001', '3', '65536', '7e-30'), (top, bottom) => {
      const quotient = new Precise(top).div(bottom);
      const digits = quotient.c.length <= 25 ? 25 : Math.min(25, Math.max(12, quotient.e + 3));
      expect(toText(divide(fromDecimal(top), fromDecimal(bottom)))).toBe(quotient.prec(digits).toString());
    }),
    SEEDED,
  );
});
