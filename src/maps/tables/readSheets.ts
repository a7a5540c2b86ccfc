import { ensureString } from 'ensure-string';

import { MAX_MAP_BYTES } from '../../constants/limits';
import { accept, type Parsed, reject } from '../../values/input/parsed';
import { rejoinedRows, rejoinedText } from '../own/oneColumn';
import { readDelimited } from './delimited';
import { MARKUP, NO_TEXT, OLD_WORKBOOK, PDF, TOO_LARGE } from './refusals';
import type { Sheet } from './sheet';
import { readWorkbook } from './workbook';

const NO_TABLES: [sign: RegExp, refusal: string][] = [
  [/^\s*%PDF-/, PDF],
  [/[\x00-\x01]/, NO_TEXT],
  [/^\s*(<[?!]|<html|(\[\s*)?\{\s*")/i, MARKUP],
];

function readText(text: string): Parsed<Sheet[]> {
  const refused = NO_TABLES.find(([sign]) => sign.test(text));
  if (refused) return reject(refused[1]);
  const rows = readDelimited(rejoinedText(text));
  return rows.ok ? accept([{ name: '', rows: rows.value }]) : rows;
}

async function readZip(bytes: Uint8Array): Promise<Parsed<Sheet[]>> {
  const sheets = await readWorkbook(bytes);
  const text = sheets.ok && rejoinedRows(sheets.value[0]?.rows.map(({ cells }) => cells) ?? []);
  return text ? readText(text) : sheets;
}

/** A file's bytes, judged by their content, or pasted text. */
export async function readSheets(source: Uint8Array | string): Promise<Parsed<Sheet[]>> {
  if (source.length > MAX_MAP_BYTES) return reject(TOO_LARGE);
  if (typeof source === 'string') return readText(source);
  const signature = String.fromCharCode(...source.subarray(0, 4));
  if (signature === 'PK\x03\x04') return readZip(source);
  if (signature === '\xd0\xcf\x11\xe0') return reject(OLD_WORKBOOK);
  return readText(ensureString(source));
}
