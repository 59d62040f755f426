// A trigger body that runs when `row` is its record's only queued operation.
const getPendingCountUpdate = (row, change) => `
  WHEN ${row}.refusal IS NULL AND NOT EXISTS (
    SELECT 1 FROM operations WHERE entity_id = ${row}.entity_id AND refusal IS NULL)
  BEGIN
    UPDATE queue_totals SET pending_count = pending_count ${change};
  END`;

export default [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE bin_types (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    capacity_kg REAL NOT NULL,
    active INTEGER NOT NULL
  )`,

  // A row of bins or batches is the server's copy with the queued operations
  // applied. While sync_state is 'synced' the row is that copy; otherwise
  // server_copy holds it as JSON, or is NULL if the server has none.
  `CREATE TABLE bins (
    id TEXT PRIMARY KEY,
    code TEXT,
    bin_type_id TEXT NOT NULL,
    tag_a TEXT NOT NULL,
    tag_b TEXT NOT NULL,
    status TEXT NOT NULL,
    batch_id TEXT,
    added_to_batch_at TEXT,
    notes TEXT NOT NULL,
    created_by_name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    server_copy TEXT
  )`,
  // Not unique: a refused registration shares its tags with the server's bin.
  'CREATE INDEX bins_by_tag_a ON bins (tag_a)',
  'CREATE INDEX bins_by_tag_b ON bins (tag_b)',
  'CREATE INDEX bins_by_batch ON bins (batch_id) WHERE batch_id IS NOT NULL',
  'CREATE INDEX bins_by_status ON bins (status, created_at) WHERE deleted = 0',
  'CREATE INDEX bins_by_creation ON bins (created_at) WHERE deleted = 0',

  `CREATE TABLE batches (
    id TEXT PRIMARY KEY,
    local_number INTEGER NOT NULL,
    status TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    sync_state TEXT NOT NULL,
    fruit_dispatch_number TEXT NOT NULL,
    haulier_name TEXT NOT NULL,
    vehicle_reg TEXT NOT NULL,
    driver_name TEXT NOT NULL,
    notes TEXT NOT NULL,
    reject_reason TEXT,
    confirmed_by_name TEXT,
    confirmed_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    bin_ids TEXT NOT NULL,
    omitted_bin_ids TEXT NOT NULL,
    events TEXT NOT NULL,
    server_copy TEXT
  )`,
  'CREATE INDEX batches_by_status ON batches (status, local_number)',
  'CREATE INDEX batches_by_number ON batches (local_number)',
  'CREATE INDEX batches_by_confirmation ON batches (confirmed_at)',

  `CREATE TABLE operations (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    action TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    payload TEXT NOT NULL,
    created_at TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    last_error TEXT,
    refusal TEXT
  )`,
  'CREATE INDEX operations_by_entity ON operations (entity_id, refusal)',
  'CREATE INDEX stopped_operations ON operations (entity_id) WHERE refusal IS NOT NULL',

  // The number of records with queued operations. Every write reads it, so it
  // is maintained here rather than counted from a queue of any length.
  'CREATE TABLE queue_totals AS SELECT 0 AS pending_count',
  `CREATE TRIGGER operation_inserted BEFORE INSERT ON operations
   ${getPendingCountUpdate('NEW', '+ 1')}`,
  `CREATE TRIGGER operation_stopped AFTER UPDATE OF refusal ON operations
   ${getPendingCountUpdate('OLD', '- 1')}`,
  `CREATE TRIGGER operation_deleted AFTER DELETE ON operations
   ${getPendingCountUpdate('OLD', '- 1')}`,
];
