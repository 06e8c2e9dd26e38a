import { sql, type Migration } from 'kysely';

const SYNC_COLUMNS = 'updatedAt INTEGER NOT NULL, dirty INTEGER NOT NULL';
const ENTRY_COLUMNS =
  'id TEXT PRIMARY KEY, henId TEXT NOT NULL, date TEXT NOT NULL';
const SYNCED_TABLES = [
  'hen',
  'eggRecord',
  'observation',
  'healthEntry',
  'careEntry',
  'coopTask',
  'coopLog',
  'photo',
  'tombstone',
];

// There are no foreign keys, because a restore can deliver an entry before its hen.
const STATEMENTS = [
  `CREATE TABLE hen (
    id TEXT PRIMARY KEY, name TEXT NOT NULL, breed TEXT, hatchDate TEXT,
    temperament TEXT, temperamentNote TEXT, note TEXT,
    status TEXT NOT NULL, statusDate TEXT, createdAt TEXT NOT NULL,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE eggRecord (
    ${ENTRY_COLUMNS},
    count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 3),
    softShell INTEGER NOT NULL, doubleYolk INTEGER NOT NULL,
    abnormal INTEGER NOT NULL, note TEXT,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE observation (
    ${ENTRY_COLUMNS},
    at TEXT NOT NULL, combColour TEXT, combNote TEXT, weightG INTEGER,
    moultStage TEXT, cropState TEXT, note TEXT,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE healthEntry (
    ${ENTRY_COLUMNS},
    symptomCode TEXT, text TEXT NOT NULL, vetFlag INTEGER NOT NULL,
    status TEXT NOT NULL, resolvedAt TEXT,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE careEntry (
    ${ENTRY_COLUMNS},
    type TEXT NOT NULL, item TEXT, amount TEXT,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE coopTask (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, intervalDays INTEGER NOT NULL,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE coopLog (
    id TEXT PRIMARY KEY, kind TEXT NOT NULL, date TEXT NOT NULL, note TEXT,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE photo (
    id TEXT PRIMARY KEY, ownerType TEXT NOT NULL, ownerId TEXT NOT NULL,
    takenAt TEXT NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL,
    remoteId TEXT,
    ${SYNC_COLUMNS}
  )`,
  `CREATE TABLE tombstone (
    type TEXT NOT NULL, id TEXT NOT NULL,
    ${SYNC_COLUMNS},
    PRIMARY KEY (type, id)
  )`,
  `CREATE TABLE settings (
    unit TEXT NOT NULL, backupOn INTEGER NOT NULL, userId TEXT, email TEXT,
    lastSyncAt INTEGER, pullCursor INTEGER NOT NULL,
    invalidRecordCount INTEGER NOT NULL DEFAULT 0,
    isRestoring INTEGER NOT NULL DEFAULT 0
  )`,
  "INSERT INTO settings (unit, backupOn, pullCursor) VALUES ('g', 0, 0)",

  // Covers every egg total, so that sums never read the table.
  'CREATE INDEX eggRecordByHen ON eggRecord (henId, date, count, softShell, doubleYolk, abnormal)',
  'CREATE INDEX observationByHen ON observation (henId, date)',
  'CREATE INDEX observationByInstant ON observation (henId, at)',
  'CREATE INDEX healthEntryByHen ON healthEntry (henId, date)',
  'CREATE INDEX healthEntryByStatus ON healthEntry (henId, status, vetFlag)',
  'CREATE INDEX careEntryByHen ON careEntry (henId, date)',
  'CREATE INDEX careEntryByType ON careEntry (henId, type, date)',
  'CREATE INDEX coopLogByDate ON coopLog (date)',
  'CREATE INDEX coopLogByKind ON coopLog (kind, date)',
  'CREATE INDEX photoByOwner ON photo (ownerId, takenAt)',
  // Partial, so that a restore writes nothing to them. A query must contain the literal `dirty = 1`.
  ...SYNCED_TABLES.map(
    table => `CREATE INDEX ${table}ByDirty ON ${table} (dirty) WHERE dirty = 1`,
  ),
];

export const initialMigration: Migration = {
  async up(database) {
    for (const statement of STATEMENTS) {
      await sql.raw(statement).execute(database);
    }
  },
};
