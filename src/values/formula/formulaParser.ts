import { accept, type Parsed, reject } from '../input/parsed';
import { ambiguityOf, parseNumber } from '../input/typedNumber';
import { parseLabel, toPlain } from '../input/typedText';
import type { Ratio } from '../numbers/ratio';

export type Operator = '+' | '-' | '*' | '/';

export type Formula =
  | { kind: 'x' }
  | { kind: 'number'; value: Ratio }
  | { kind: 'negate'; operand: Formula }
  | { kind: Operator; left: Formula; right: Formula };

interface Token {
  text: string;
  /** Counted from 1, as people do. */
  position: number;
}

const TOKEN = /0x[\da-f]+|0b[01]+|[\d.,]+(?:e[+-]?\d+)?|\S/g;

class FormulaError extends Error {}

function tokenize(text: string): Token[] {
  const plain = toPlain(text).replace(/[×·∗]/g, '*').replace(/÷/g, '/').toLowerCase();
  return Array.from(plain.matchAll(TOKEN), (match) => ({ text: match[0], position: match.index + 1 }));
}

/** Recursive descent: a sum of products of signed operands. */
class Parser {
  private index = 0;

  constructor(
    private readonly tokens: Token[],
    private readonly endPosition: number,
  ) {}

  formula(): Formula {
    const formula = this.sum();
    if (this.index < this.tokens.length) throw this.expected('+, −, * or /');
    return formula;
  }

  private sum(): Formula {
    return this.chain(['+', '-'], () => this.chain(['*', '/'], () => this.operand()));
  }

  private chain(operators: Operator[], operand: () => Formula): Formula {
    let left = operand();
    for (let kind = this.take(...operators); kind; kind = this.take(...operators)) {
      left = { kind, left, right: operand() };
    }
    return left;
  }

  private operand(): Formula {
    if (this.take('-')) return { kind: 'negate', operand: this.operand() };
    if (this.take('+')) return this.operand();
    if (this.take('x')) return { kind: 'x' };
    if (this.take('(')) {
      const inner = this.sum();
      if (!this.take(')')) throw this.expected('an operator or “)”');
      return inner;
    }
    const token: Token | undefined = this.tokens[this.index];
    if (!token || !/^[\d.,]/.test(token.text)) throw this.expected('a number, x or “(”');
    const number = parseNumber(token.text);
    if (!number.ok) throw new FormulaError(`Position ${token.position}: ${number.error}`);
    this.index++;
    return { kind: 'number', value: number.value };
  }

  private take<Text extends string>(...texts: Text[]): Text | undefined {
    const found = texts.find((text) => text === this.tokens[this.index]?.text);
    if (found) this.index++;
    return found;
  }

  private expected(what: string): FormulaError {
    const token: Token | undefined = this.tokens[this.index];
    const found = token ? `, not “${token.text}”` : '';
    return new FormulaError(`Position ${token?.position ?? this.endPosition}: expected ${what}${found}`);
  }
}

/** Reads every point as a decimal point, so that a stored formula never changes its meaning. Blank text is no formula. */
export function parseSavedFormula(text: string): Parsed<Formula | null> {
  const withinLimit = parseLabel(text);
  if (!withinLimit.ok) return withinLimit;
  const tokens = tokenize(text);
  if (tokens.length === 0) return accept(null);
  try {
    return accept(new Parser(tokens, text.trimEnd().length + 1).formula());
  } catch (error) {
    if (error instanceof FormulaError) return reject(error.message);
    throw error;
  }
}

/** For typed text. `x/1.000` is refused, as its point likely marks thousands; `x*1.732` needs its decimals. */
export function parseFormula(text: string): Parsed<Formula | null> {
  const formula = parseSavedFormula(text);
  if (!formula.ok) return formula;
  for (const token of tokenize(text)) {
    const doubt = ambiguityOf(token.text);
    if (doubt?.endsInZero) return reject(`Position ${token.position}: ${doubt.error}`);
  }
  return formula;
}
