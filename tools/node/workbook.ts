import { strToU8, zipSync } from 'fflate';

type Rows = (string | number)[][];

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const escaped = (text: string): string => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function columnName(index: number): string {
  return (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

function sheetXml(rows: Rows, strings: Map<string, number>): string {
  const cellXml = (cell: string | number, place: string): string => {
    if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
    if (cell === '') return `<c r="${place}"/>`;
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `<c r="${place}" t="s"><v>${strings.get(cell)}</v></c>`;
  };
  const lines = rows.map((cells, index) => {
    const xml = cells.map((cell, column) => cellXml(cell, columnName(column) + (index + 1)));
    return `<row r="${index + 1}">${xml.join('')}</row>`;
  });
  const width = rows.reduce((most, cells) => Math.max(most, cells.length), 1);
  return `<worksheet><dimension ref="A1:${columnName(width - 1)}${rows.length || 1}"/><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

/** An .xlsx file with the given sheets, for tests and benchmarks. A hole in an array is left out of the file. */
export function workbookOf(sheets: Record<string, Rows>): Uint8Array {
  const strings = new Map<string, number>();
  const parts: Record<string, Uint8Array> = {};
  let list = '';
  let links = `<Relationship Id="s" Type="${RELATIONSHIPS}/sharedStrings" Target="sharedStrings.xml"/>`;
  Object.entries(sheets).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    parts[`xl/${path}`] = strToU8(sheetXml(rows, strings));
    list += `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="r${index}"/>`;
    links += `<Relationship Id="r${index}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
  });
  const texts = Array.from(strings.keys(), (text) => `<si><t>${escaped(text)}</t></si>`);
  return zipSync(
    {
      'xl/workbook.xml': strToU8(`<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${list}</sheets></workbook>`),
      'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${links}</Relationships>`),
      ...parts,
      'xl/sharedStrings.xml': strToU8(`<sst>${texts.join('')}</sst>`),
    },
    { level: 1 },
  );
}
