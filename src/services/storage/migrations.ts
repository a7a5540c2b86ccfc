/**
 * Step N takes a database from format N to format N + 1, recorded in `user_version`.
 * A released step is never edited: add a new one. No step may rewrite `log_rows`: the disk may be nearly full.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE connections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('tcp', 'rtu')),
    host TEXT,
    port INTEGER,
    adapter_id TEXT,
    baud INTEGER,
    data_bits INTEGER,
    parity TEXT,
    stop_bits INTEGER,
    timeout_ms INTEGER NOT NULL,
    settle_ms INTEGER NOT NULL,
    gap_ms INTEGER NOT NULL,
    default_unit INTEGER NOT NULL,
    poll_ms INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    last_status TEXT NOT NULL
  );
  CREATE TABLE blocks (
    id TEXT PRIMARY KEY,
    connection_id TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    unit_id INTEGER NOT NULL,
    function_code INTEGER NOT NULL,
    start_address INTEGER NOT NULL,
    quantity INTEGER NOT NULL,
    display_mode TEXT NOT NULL
  );
  CREATE INDEX blocks_by_connection ON blocks (connection_id);
  CREATE TABLE registers (
    block_id TEXT NOT NULL REFERENCES blocks (id) ON DELETE CASCADE,
    address INTEGER NOT NULL,
    alias TEXT NOT NULL,
    unit TEXT NOT NULL,
    display_mode TEXT,
    formula TEXT NOT NULL,
    PRIMARY KEY (block_id, address)
  );
  CREATE TABLE log_sessions (
    id TEXT PRIMARY KEY,
    connection_id TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
    started_at INTEGER NOT NULL,
    written_at INTEGER NOT NULL,
    ended_at INTEGER,
    row_count INTEGER NOT NULL,
    byte_count INTEGER NOT NULL
  );
  CREATE INDEX log_sessions_by_connection ON log_sessions (connection_id);
  CREATE TABLE log_rows (
    id INTEGER PRIMARY KEY,
    session_id TEXT NOT NULL REFERENCES log_sessions (id) ON DELETE CASCADE,
    timestamp TEXT NOT NULL,
    register TEXT NOT NULL,
    alias TEXT NOT NULL,
    raw TEXT NOT NULL,
    value TEXT NOT NULL,
    error TEXT NOT NULL
  );
  CREATE INDEX log_rows_by_session ON log_rows (session_id);`,
  `CREATE TABLE last_statuses (
    connection_id TEXT PRIMARY KEY REFERENCES connections (id) ON DELETE CASCADE,
    status TEXT NOT NULL
  );
  INSERT INTO last_statuses SELECT id, last_status FROM connections;
  ALTER TABLE connections DROP COLUMN last_status;
  CREATE TABLE preferences (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  ALTER TABLE connections ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE log_sessions ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE connections ADD COLUMN framing TEXT;
  ALTER TABLE connections ADD COLUMN units_json TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE registers ADD COLUMN decimals INTEGER;
  ALTER TABLE registers ADD COLUMN show_as TEXT;
  ALTER TABLE registers ADD COLUMN names TEXT;
  ALTER TABLE registers ADD COLUMN scale_register INTEGER;
  ALTER TABLE registers ADD COLUMN not_available TEXT;
  ALTER TABLE log_rows ADD COLUMN mark TEXT;`,
];
