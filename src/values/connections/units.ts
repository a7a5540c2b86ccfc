import type { Connection, UnitSettings } from '../../types/model';
import { unitWord } from './describeTarget';

/** What it takes to name a connection's units. */
export type UnitNames = Pick<Connection, 'target' | 'units'>;

const PLAIN_UNIT: UnitSettings = { name: '', isOff: false };

export function unitSettings({ units }: Pick<Connection, 'units'>, unitId: number): UnitSettings {
  return units[unitId] ?? PLAIN_UNIT;
}

/** "3", or "3 (Kitchen)". The id always shows, as the name is only the user's word for it. */
export function unitIdText(connection: UnitNames, unitId: number): string {
  const { name } = unitSettings(connection, unitId);
  return name === '' ? String(unitId) : `${unitId} (${name})`;
}

/** "Unit 3", or "Slave 3 (Kitchen)". */
export function unitTitle(connection: UnitNames, unitId: number): string {
  return `${unitWord(connection.target.type)} ${unitIdText(connection, unitId)}`;
}
