import { add, divide, multiply, negate, type Ratio, subtract, whole } from '../numbers/ratio';
import type { Formula } from './formulaParser';

const EXACT = { '+': add, '-': subtract, '*': multiply, '/': divide };

/** Null for a division by zero. */
export function evaluate(formula: Formula, x: Ratio): Ratio | null {
  if (formula.kind === 'x') return x;
  if (formula.kind === 'number') return formula.value;
  if (formula.kind === 'negate') {
    const operand = evaluate(formula.operand, x);
    return operand && negate(operand);
  }
  const left = evaluate(formula.left, x);
  const right = evaluate(formula.right, x);
  return left && right && EXACT[formula.kind](left, right);
}

/** In doubles, for charts. NaN for a division by zero. */
export function approximate(formula: Formula, x: number): number {
  if (formula.kind === 'x') return x;
  if (formula.kind === 'number') return formula.approximate;
  if (formula.kind === 'negate') return -approximate(formula.operand, x);
  const left = approximate(formula.left, x);
  const right = approximate(formula.right, x);
  if (formula.kind === '+') return left + right;
  if (formula.kind === '-') return left - right;
  if (formula.kind === '*') return left * right;
  return right === 0 ? NaN : left / right;
}

/** 0 without x, 1 for a·x + b, and more for anything else. */
function degreeOf(formula: Formula): number {
  if (formula.kind === 'x') return 1;
  if (formula.kind === 'number') return 0;
  if (formula.kind === 'negate') return degreeOf(formula.operand);
  const left = degreeOf(formula.left);
  const right = degreeOf(formula.right);
  if (formula.kind === '*') return left + right;
  if (formula.kind === '/') return right === 0 ? left : Infinity;
  return Math.max(left, right);
}

/** Turns a shown value back into x. Null unless the formula is a·x + b by its structure, with a ≠ 0. */
export function inverseOf(formula: Formula): ((shown: Ratio) => Ratio) | null {
  if (degreeOf(formula) !== 1) return null;
  const offset = evaluate(formula, whole(0n));
  const atOne = evaluate(formula, whole(1n));
  const scale = offset && atOne && divide(whole(1n), subtract(atOne, offset));
  return offset && scale && ((shown) => multiply(subtract(shown, offset), scale));
}
