import type { Block, Connection, UnitSettings } from '../../types/model';
import { unitWord } from './describeTarget';

/** What it takes to name a connection's units. */
export type UnitNames = Pick<Connection, 'target' | 'units'>;

/** "Switched off" alone would read as the state of the machine. */
export const POLLING_OFF = 'Polling switched off';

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

export function switchedOn<T extends { unitId: number }>(
  connection: Pick<Connection, 'units'>,
  things: T[],
): T[] {
  return things.filter(({ unitId }) => !unitSettings(connection, unitId).isOff);
}

export function blocksOfUnit({ blocks }: Pick<Connection, 'blocks'>, unitId: number): Block[] {
  return blocks.filter((block) => block.unitId === unitId);
}

export function withUnitSettings(
  connection: Connection,
  unitId: number,
  changes: Partial<UnitSettings>,
): Connection {
  const settings = { ...unitSettings(connection, unitId), ...changes };
  const units = { ...connection.units, [unitId]: settings };
  if (settings.name === '' && !settings.isOff) delete units[unitId];
  return { ...connection, units };
}

/** The name and the switch go with the blocks. A unit that is in use keeps its switch, and any name that it has. */
export function withUnitMoved(connection: Connection, from: number, to: number): Connection {
  const isInUse = (unitId: number): boolean => blocksOfUnit(connection, unitId).length > 0;
  if (from === to || !isInUse(from)) return connection;
  const carried = isInUse(to)
    ? { name: unitSettings(connection, to).name || unitSettings(connection, from).name }
    : (connection.units[from] ?? {});
  const blocks = connection.blocks.map((block) => (block.unitId === from ? { ...block, unitId: to } : block));
  return withUnitSettings(withUnitSettings({ ...connection, blocks }, from, PLAIN_UNIT), to, carried);
}
