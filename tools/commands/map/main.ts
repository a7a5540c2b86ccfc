import { blocksByUnit } from '../../../src/maps/blocksFor';
import { type MapSheet, withRole } from '../../../src/maps/columns/mapSheet';
import { draftMap } from '../../../src/maps/import/draft';
import { openMap } from '../../../src/maps/import/openMap';
import { previewMap } from '../../../src/maps/import/preview';
import { type Question, questionsOf, topicOf } from '../../../src/maps/import/questions';
import { exceededLimit, mapText } from '../../../src/maps/own/writeOwnMap';
import type { SkippedRow } from '../../../src/maps/tables/sheet';
import { accept, type Parsed, reject } from '../../../src/values/input/parsed';
import { countText } from '../../../src/values/numbers/counts';
import { runCommand } from '../../node/commandLine';
import { printSkipped, readMapFile } from '../../node/mapFile';
import { type MapArguments, parseMapArguments, USAGE } from './arguments';

interface Conversion {
  /** Null if no row could be taken. */
  text: string | null;
  skipped: SkippedRow[];
}

/** Without these answers the rest of the map is still good, so their rows are skipped. */
const OPTIONAL = { bits: 'skip', offset: 'skip' };

function chooseSheet(sheets: MapSheet[], { sheetName, roles }: MapArguments): Parsed<MapSheet> {
  const names = sheets.map(({ name }) => `“${name}”`);
  const sheet = sheets.find(
    ({ name }) => !sheetName || !name || name.toLowerCase() === sheetName.toLowerCase(),
  );
  if (!sheet)
    return reject(`There is no sheet “${sheetName}” with cells. The workbook has ${names.join(', ')}.`);
  if (!sheetName && sheets.length > 1)
    console.error(`Read the sheet ${names[0]}. --sheet takes ${names.slice(1).join(', ')}.`);
  if (roles.some(([, column]) => column !== null && column >= sheet.columns.length))
    return reject(`--column: the file has ${countText(sheet.columns.length, 'column')}`);
  return accept(roles.reduce((changed, [role, column]) => withRole(changed, role, column), sheet));
}

function questionText({ id, text, choices }: Question): string {
  const option = id.includes(':') ? `--${id.replace(':', ' ')}=` : `--${id} `;
  return [text, ...choices.map(({ answer, label }) => `  ${option}${answer.padEnd(14)}${label}`)].join('\n');
}

function convertSheet(sheets: MapSheet[], options: MapArguments): Parsed<Conversion> {
  const sheet = chooseSheet(sheets, options);
  if (!sheet.ok) return sheet;
  const draft = draftMap(sheet.value);
  if (!draft.ok) return reject(`${draft.error}\n  --column address=N`);
  const { answers } = options;
  const open = questionsOf(draft.value, { ...OPTIONAL, ...answers }).filter(
    ({ id }) => !answers[id] && !answers[topicOf(id)],
  );
  const asked = open.map(questionText).join('\n');
  if (open.some(({ id }) => !(id in OPTIONAL))) return reject(asked);
  if (asked) console.error(asked);
  const { rows, skipped } = previewMap(draft.value, { ...OPTIONAL, ...answers });
  const writeOnly = rows.filter(({ value }) => value.readGroup === 'write-only').map(({ line }) => line);
  if (writeOnly.length > 0)
    console.error(
      `Write-only rows have blocks of their own, which the device may refuse to read. Lines: ${writeOnly.join(', ')}.`,
    );
  const blocks = blocksByUnit(rows.map(({ value }) => value));
  const limit = exceededLimit(blocks);
  if (limit) console.error(`This map has more than ${limit}. Delete rows before you import or poll it.`);
  return accept({ text: rows.length > 0 ? mapText({ blocks }) : null, skipped });
}

/** The app's own format has wire addresses, named columns, and unsigned registers where a row has no mode. */
function departsFromOwnFormat({ answers, roles }: MapArguments): boolean {
  const { addresses = 'wire', type = 'uint16' } = answers;
  return addresses !== 'wire' || type !== 'uint16' || roles.length > 0;
}

async function convert(options: MapArguments): Promise<Parsed<Conversion>> {
  const isOther = departsFromOwnFormat(options);
  const opened = await openMap(await readMapFile(options.file), isOther);
  if (!opened.ok) return opened;
  if (opened.value.kind === 'other') return convertSheet(opened.value.sheets, options);
  if (isOther) console.error('The file is in the app’s own format, so the options are not used.');
  const { contents, settings, skipped } = opened.value.map;
  return accept({ text: mapText(contents, settings), skipped });
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 2;
}

async function main(): Promise<void> {
  if (process.argv.includes('--help')) return console.log(USAGE);
  const converted = await convert(parseMapArguments(process.argv.slice(2)));
  if (!converted.ok) return fail(converted.error);
  const { text, skipped } = converted.value;
  printSkipped(skipped);
  if (text === null) return fail('No row could be taken.');
  process.stdout.write(text);
}

runCommand(main, USAGE);
