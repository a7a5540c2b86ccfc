import fc from 'fast-check';

import { SEEDED } from '../../../tools/testing/fixtures';
import { compare, toNumber, toText, whole } from '../numbers/ratio';
import { evaluate, inverseOf } from './formula';
import { parseFormula } from './formulaParser';

const parsed = (text) => parseFormula(text).value;

test.each([
  ['x/10', '1.2'],
  [' X × 0,5 − 1 ', '5'],
  ['x ÷ 8', '1.5'],
  ['2+x*3', '38'],
  ['(2+x)*3', '42'],
  ['x-2-3', '7'],
  ['x/2/3', '2'],
  ['-x*-2', '24'],
  ['--x', '12'],
  ['x*1e-2+0x10', '16.12'],
])('%j of 12 is %s', (text, result) => {
  expect(toText(evaluate(parsed(text), whole(12n)))).toBe(result);
});

test.each([
  ['x/', 'Position 3: expected a number'],
  ['2x', 'Position 2: expected +'],
  ['(x+1', 'Position 5: expected an operator or “)”'],
  ['x+1)', 'Position 4'],
  ['x**2', 'Position 3'],
  ['x^2', 'Position 2'],
  ['x*1,000', 'Position 3: “1,000” is ambiguous'],
  ['x*1.2.3', 'Position 3'],
  ['process.exit()', 'Position 1'],
  [`x${'+1'.repeat(128)}`, 'At most 256'],
])('%j is rejected: %s', (text, cause) => {
  expect(parseFormula(text).error).toMatch(cause);
});

test('a division by zero anywhere has no result', () => {
  expect(['x/0', '1/(1/(x-12))', '1/(x/7*7-x)'].map((text) => evaluate(parsed(text), whole(12n)))).toEqual([
    null,
    null,
    null,
  ]);
});

test.each([
  ['(x-4)*(1+2)/7', true],
  ['x+x/2', true],
  ['x*x', false],
  ['1/x', false],
  ['x-x', false],
  ['5', false],
  ['x/0', false],
  // Equal to x wherever a few samples would look.
  ['x+x*(x-1)*(x-2)*(x+1)', false],
])('%j can be reversed: %s', (text, reversible) => {
  expect(inverseOf(parsed(text)) !== null).toBe(reversible);
});

/** Text with only the parentheses that precedence needs, beside its own evaluator. */
const { expression } = fc.letrec((tie) => {
  const wrap = (node, level) => (node.level < level ? `(${node.text})` : node.text);
  const operators = {
    '+': (a, b) => a + b,
    '-': (a, b) => a - b,
    '*': (a, b) => a * b,
    '/': (a, b) => (Math.abs(b) < 1e-9 ? NaN : a / b),
  };
  return {
    expression: fc.oneof(
      { maxDepth: 4 },
      fc.constant({ text: 'x', level: 3, at: (x) => x }),
      fc.nat(99).map((n) => ({ text: String(n / 4), level: 3, at: () => n / 4 })),
      tie('expression').map((node) => ({ text: `-${wrap(node, 3)}`, level: 3, at: (x) => -node.at(x) })),
      {
        weight: 4,
        arbitrary: fc
          .tuple(tie('expression'), fc.constantFrom(...'+-*/'), tie('expression'))
          .map(([left, sign, right]) => {
            const level = '+-'.includes(sign) ? 1 : 2;
            return {
              text: `${wrap(left, level)} ${sign} ${wrap(right, level + 1)}`,
              level,
              at: (x) => operators[sign](left.at(x), right.at(x)),
            };
          }),
      },
    ),
  };
});

test('any expression has the value that arithmetic gives, and a reversible one reverses exactly', () => {
  fc.assert(
    fc.property(expression, fc.integer({ min: -50, max: 50 }), ({ text, at }, x) => {
      const formula = parsed(text);
      const result = evaluate(formula, whole(BigInt(x)));
      if (Number.isNaN(at(x))) return expect(result).toBeNull();
      const tolerance = 1e-7 * (1 + Math.abs(at(x)));
      expect(Math.abs(toNumber(result) - at(x))).toBeLessThan(tolerance);
      const inverse = inverseOf(formula);
      if (inverse) expect(compare(inverse(result), whole(BigInt(x)))).toBe(0);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
