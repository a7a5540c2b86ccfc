import Papa from 'papaparse';

import { accept, type Parsed, reject } from '../../values/input/parsed';
import { MAX_COLUMNS, MAX_FILE_ROWS, TOO_MANY_COLUMNS, TOO_MANY_ROWS } from './refusals';
import { isFilled, type SheetRow } from './sheet';

/** On a tie the first wins: a comma is the likeliest to be part of a cell. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=(.).*/i;
/** A shared connection's settings are in lines that start with #, beside its rows. */
const MAX_COMMENTS = 2000;
const SAMPLE_LENGTH = 32_000;
const NUMBER = /^\s*(\d+|0x[\da-f]+)\s*$/i;

/** The right separator sets numbers apart, and gives rows of one length. */
function fitOf(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
  const rows = data.filter((cells) => cells.length > 1);
  const rowsByLength = new Map<number, number>();
  for (const { length } of rows) rowsByLength.set(length, (rowsByLength.get(length) ?? 0) + 1);
  const withNumbers = rows.filter((cells) => cells.some((cell) => NUMBER.test(cell)));
  return withNumbers.length + Math.max(0, ...rowsByLength.values());
}

function separatorOf(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const fits = SEPARATORS.map((separator) => (sample.includes(separator) ? fitOf(sample, separator) : 0));
  return SEPARATORS[fits.indexOf(Math.max(...fits))];
}

/** People type a space after the separator, where a quote would no longer open a cell. */
function closeUpQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(/ ?("[^"]*")/g, (all, quoted: string, at: number) =>
    text[at - 1] === separator ? quoted : all,
  );
}

/** A spreadsheet may save a million empty rows below the last one. */
function withoutBlankEnd(text: string, separator: string): string {
  let end = text.length;
  while (text[end - 1] === '\n' || text[end - 1] === separator) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

function parseRows(text: string, delimiter: string): Parsed<SheetRow[]> {
  const rows: SheetRow[] = [];
  let comments = 0;
  let line = 1;
  let lineEnd = text.indexOf('\n');
  let problem: string | null = null;

  function addRow({ data: cells, errors }: Papa.ParseStepResult<string[]>): string | null {
    // A stray quote swallows the rows after it.
    if (errors.length > 0) return `Line ${line}: a cell starts with a quote (") but does not end with one.`;
    if (!cells.some(isFilled)) return null;
    if (cells.length > MAX_COLUMNS && cells.splice(MAX_COLUMNS).some(isFilled)) return TOO_MANY_COLUMNS;
    if (cells[0].startsWith('#') && comments < MAX_COMMENTS) comments++;
    return rows.push({ line, cells }) - comments > MAX_FILE_ROWS ? TOO_MANY_ROWS : null;
  }

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row can be refused.
    fastMode: false,
    step: (row, parser) => {
      problem = addRow(row);
      if (problem) return parser.abort();
      for (; lineEnd >= 0 && lineEnd < row.meta.cursor; line++) lineEnd = text.indexOf('\n', lineEnd + 1);
    },
  });
  return problem ? reject(problem) : accept(rows);
}

/** CSV with any of the usual separators, or cells pasted from a spreadsheet. */
export function readDelimited(source: string): Parsed<SheetRow[]> {
  const lines = source.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const text = lines.replace(SEPARATOR_LINE, '');
  const separator = SEPARATOR_LINE.exec(lines)?.[1] ?? separatorOf(text);
  return parseRows(closeUpQuotes(withoutBlankEnd(text, separator), separator), separator);
}
