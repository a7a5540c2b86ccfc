import { accept, type Parsed, reject } from '../../values/input/parsed';
import { hasNumber } from '../columns/header';
import { type MapSheet, toMapSheet } from '../columns/mapSheet';
import { isOwnMap, type OwnMap, readOwnMap } from '../own/readOwnMap';
import { readSheets } from '../tables/readSheets';
import { EMPTY } from '../tables/refusals';

export type OpenedMap =
  | { kind: 'own'; map: OwnMap }
  /** At least one sheet, the likeliest first. */
  | { kind: 'other'; sheets: MapSheet[] };

/** Sheets that say this much are all maps, and keep the workbook's order. */
const ROLES_OF_A_MAP = 4;

function likelihood({ roles }: MapSheet): number {
  return roles.address === undefined ? 0 : Math.min(Object.keys(roles).length, ROLES_OF_A_MAP);
}

/** Takes a file's bytes or pasted cells. An error is a message for the user. */
export async function openMap(source: Uint8Array | string): Promise<Parsed<OpenedMap>> {
  const read = await readSheets(source);
  if (!read.ok) return read;
  const filled = read.value.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) return reject(EMPTY);
  if (isOwnMap(filled[0].rows)) {
    const map = readOwnMap(filled[0].rows);
    return map.ok ? accept({ kind: 'own', map: map.value }) : map;
  }
  const sheets = filled.map(toMapSheet);
  if (
    !sheets.some(
      ({ rows, roles }) => roles.address !== undefined || rows.some(({ cells }) => hasNumber(cells)),
    )
  )
    return reject(
      'No row has an address. A map has a row for each value, with commas, semicolons or tabs between its cells.',
    );
  return accept({ kind: 'other', sheets: sheets.sort((a, b) => likelihood(b) - likelihood(a)) });
}
