import { accept, type Parsed, reject } from '../../values/input/parsed';
import { hasNumber } from '../columns/header';
import { type MapSheet, toMapSheet } from '../columns/mapSheet';
import { ownLikeness } from '../own/likeness';
import { type OwnMap, readOwnMap } from '../own/readOwnMap';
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

/**
 * Takes a file's bytes or pasted cells. An error is a message for the user.
 * `isOther` is the user's word that a file which merely looks like the app's own is someone else's.
 */
export async function openMap(
  source: Uint8Array | string,
  isOther: boolean = false,
): Promise<Parsed<OpenedMap>> {
  const read = await readSheets(source);
  if (!read.ok) return read;
  const filled = read.value.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) return reject(EMPTY);
  const likeness = ownLikeness(filled[0].rows);
  if (likeness === 'sure' || (likeness === 'likely' && !isOther)) {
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
