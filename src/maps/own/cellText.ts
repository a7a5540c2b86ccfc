const SPECIAL_START = /^[=+\-@'#\s]/;
const TRUTH_VALUE = /^(true|false|wahr|falsch|vrai|faux|verdadero|falso|vero|waar|onwaar)$/i;
const DATE_WORD =
  /(jan|feb|m[aä]r|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]*|[ap]m?$|[et](?=[+-]?\d)/gi;
const NUMERIC = /^[\d\s.,:/+\-()%$€£¥'’]+$/;
const SAFE_INTEGER = /^(0|[1-9]\d{0,9})$/;

function looksNumeric(text: string): boolean {
  return /\d/.test(text) && !SAFE_INTEGER.test(text) && NUMERIC.test(text.replace(DATE_WORD, ''));
}

/** An apostrophe goes before text that a spreadsheet would run, or turn into a number or a date. */
export function toCell(text: string): string {
  return SPECIAL_START.test(text) || TRUTH_VALUE.test(text) || looksNumeric(text) ? `'${text}` : text;
}

export function fromCell(cell: string = ''): string {
  const text = cell.trim();
  return text.startsWith("'") ? text.slice(1) : text;
}
