import type { SQLiteDatabase } from 'expo-sqlite';

import type { Block, Connection, RegisterSettings, RtuTarget, Target, TcpTarget } from '../../types/model';
import type { Database } from './database';

export interface ConnectionStorage {
  load(): Promise<Connection[]>;
  /** Writes what differs from `previous`, all of it or none. */
  save(connection: Connection, previous: Connection | undefined): Promise<void>;
  /** Only marks it as deleted. The logs' `sweep` erases it after its logs. */
  remove(id: string): Promise<void>;
}

type TargetColumns = Pick<Target, 'type'> & Omit<TcpTarget, 'type'> & Omit<RtuTarget, 'type'>;
type ConnectionRecord = Omit<Connection, 'target' | 'blocks' | 'units'> &
  TargetColumns & { unitsJson: string };
type BlockRecord = Omit<Block, 'registers'> & { connectionId: string };
type RegisterRecord = RegisterSettings & { blockId: string; address: number };

/** An optional setting is NULL in the database and absent in the model. */
function withoutNulls<T extends object>(columns: T): Partial<T> {
  return Object.fromEntries(Object.entries(columns).filter(([, value]) => value !== null)) as Partial<T>;
}

function toConnection(record: ConnectionRecord): Connection {
  const { type, host, port, framing, adapterId, baud, dataBits, parity, stopBits, unitsJson, ...connection } =
    record;
  const target: Target =
    type === 'tcp'
      ? { type, host, port, ...withoutNulls({ framing }) }
      : { type, adapterId, baud, dataBits, parity, stopBits };
  return { ...connection, target, blocks: [], units: JSON.parse(unitsJson) as Connection['units'] };
}

async function load(db: SQLiteDatabase): Promise<Connection[]> {
  const records = await db.getAllAsync<ConnectionRecord>(
    `SELECT id, name, type, host, port, framing, adapter_id AS adapterId, baud, data_bits AS dataBits, parity,
       stop_bits AS stopBits, timeout_ms AS timeoutMs, settle_ms AS settleMs, gap_ms AS gapMs,
       default_unit AS defaultUnit, poll_ms AS pollMs, created_at AS createdAt, units_json AS unitsJson
     FROM connections WHERE NOT deleted ORDER BY rowid`,
  );
  const blockRecords = await db.getAllAsync<BlockRecord>(
    `SELECT id, connection_id AS connectionId, unit_id AS unitId, function_code AS functionCode,
       start_address AS startAddress, quantity, display_mode AS displayMode
     FROM blocks ORDER BY position`,
  );
  const registers = await db.getAllAsync<RegisterRecord>(
    `SELECT block_id AS blockId, address, alias, unit, display_mode AS displayMode, formula, decimals,
       show_as AS showAs, names, scale_register AS scaleRegister, not_available AS notAvailable
     FROM registers`,
  );
  const connections = new Map(records.map((record) => [record.id, toConnection(record)]));
  const blocks = new Map<string, Block>();
  for (const { connectionId, ...record } of blockRecords) {
    const block = { ...record, registers: {} };
    blocks.set(block.id, block);
    connections.get(connectionId)?.blocks.push(block);
  }
  for (const { blockId, address, alias, unit, displayMode, formula, ...meaning } of registers) {
    const block = blocks.get(blockId);
    if (block) block.registers[address] = { alias, unit, displayMode, formula, ...withoutNulls(meaning) };
  }
  return [...connections.values()];
}

/** An upsert, since REPLACE deletes first, and that would cascade. */
async function upsert(
  db: SQLiteDatabase,
  table: string,
  values: Record<string, string | number | null>,
): Promise<void> {
  const columns = Object.keys(values);
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await db.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT DO UPDATE SET ${updates.join(', ')}`,
    Object.values(values),
  );
}

function saveConnection(db: SQLiteDatabase, connection: Connection): Promise<void> {
  const tcp = connection.target.type === 'tcp' ? connection.target : null;
  const rtu = connection.target.type === 'rtu' ? connection.target : null;
  return upsert(db, 'connections', {
    id: connection.id,
    name: connection.name,
    type: connection.target.type,
    host: tcp?.host ?? null,
    port: tcp?.port ?? null,
    framing: tcp?.framing ?? null,
    adapter_id: rtu?.adapterId ?? null,
    baud: rtu?.baud ?? null,
    data_bits: rtu?.dataBits ?? null,
    parity: rtu?.parity ?? null,
    stop_bits: rtu?.stopBits ?? null,
    timeout_ms: connection.timeoutMs,
    settle_ms: connection.settleMs,
    gap_ms: connection.gapMs,
    default_unit: connection.defaultUnit,
    poll_ms: connection.pollMs,
    created_at: connection.createdAt,
    units_json: JSON.stringify(connection.units),
  });
}

async function saveRegisters(db: SQLiteDatabase, block: Block): Promise<void> {
  await db.runAsync('DELETE FROM registers WHERE block_id = ?', block.id);
  await db.runAsync(
    `INSERT INTO registers (block_id, address, alias, unit, display_mode, formula,
       decimals, show_as, names, scale_register, not_available)
     SELECT ?, key, value ->> 'alias', value ->> 'unit', value ->> 'displayMode', value ->> 'formula',
       value ->> 'decimals', value ->> 'showAs', value ->> 'names', value ->> 'scaleRegister',
       value ->> 'notAvailable'
     FROM json_each(?)`,
    block.id,
    JSON.stringify(block.registers),
  );
}

async function saveBlocks(db: SQLiteDatabase, connection: Connection, previous: Block[]): Promise<void> {
  const dropped = new Map(previous.map((block) => [block.id, block]));
  for (const [position, block] of connection.blocks.entries()) {
    const before = dropped.get(block.id);
    dropped.delete(block.id);
    if (previous[position] === block) continue;
    await upsert(db, 'blocks', {
      id: block.id,
      connection_id: connection.id,
      position,
      unit_id: block.unitId,
      function_code: block.functionCode,
      start_address: block.startAddress,
      quantity: block.quantity,
      display_mode: block.displayMode,
    });
    if (before?.registers !== block.registers) await saveRegisters(db, block);
  }
  for (const id of dropped.keys()) await db.runAsync('DELETE FROM blocks WHERE id = ?', id);
}

export function connectionStorage(database: Database): ConnectionStorage {
  return {
    load: () => database.run(load),
    save: (connection, previous) =>
      database.transaction(async (db) => {
        await saveConnection(db, connection);
        await saveBlocks(db, connection, previous?.blocks ?? []);
      }),
    remove: (id) => database.execute('UPDATE connections SET deleted = 1 WHERE id = ?', id),
  };
}
