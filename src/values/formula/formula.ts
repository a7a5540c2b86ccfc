import { add, divide, multiply, negate, type Ratio, subtract, toNumber, whole } from '../numbers/ratio';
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

/** For an x of NaN or ±Infinity, which no fraction holds. Null for a division by zero. */
export function evaluateNonFinite(formula: Formula, x: number): number | null {
  if (formula.kind === 'x') return x;
  if (formula.kind === 'number' || degreeOf(formula) === 0) {
    const constant = evaluate(formula, whole(0n));
    return constant && toNumber(constant);
  }
  if (formula.kind === 'negate') {
    const operand = evaluateNonFinite(formula.operand, x);
    return operand && -operand;
  }
  const left = evaluateNonFinite(formula.left, x);
  const right = evaluateNonFinite(formula.right, x);
  if (left === null || right === null) return null;
  if (formula.kind === '+') return left + right;
  if (formula.kind === '-') return left - right;
  if (formula.kind === '*') return left * right;
  return right === 0 ? null : left / right;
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
