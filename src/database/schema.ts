import type { Generated, Kysely } from 'kysely';
import type { RecordsByType, RecordType } from '../domain/records';
import type { WeightUnit } from '../domain/weight';

export interface SyncColumns {
  /** Milliseconds since the epoch. */
  updatedAt: number;
  /** True until the server has acknowledged this `updatedAt`. */
  dirty: boolean;
}

/** One table per record type, named after it. These tables hold live records only. */
export type RecordTables = {
  [Type in RecordType]: RecordsByType[Type] & SyncColumns;
};

export interface TombstoneTable extends SyncColumns {
  type: RecordType;
  id: string;
}

/** Holds exactly one row. */
export interface SettingsTable {
  unit: WeightUnit;
  backupOn: boolean;
  userId: string | null;
  email: string | null;
  /** Milliseconds since the epoch. */
  lastSyncAt: number | null;
  pullCursor: number;
  /** Records that the server refused in the last push. */
  invalidRecordCount: number;
  /** True from the start of a restore until its summary, across restarts. */
  isRestoring: boolean;
}

export interface DatabaseSchema extends RecordTables {
  photo: RecordTables['photo'] & {
    /** Set once the server holds the file. Never synced. */
    remoteId: Generated<string | null>;
  };
  tombstone: TombstoneTable;
  settings: SettingsTable;
}

/** The database or a transaction. Inside a transaction, a query on the outer handle deadlocks. */
export type Database = Kysely<DatabaseSchema>;

/** SQLite stores these columns as 0 or 1. Query results with these names are converted to booleans. */
export const BOOLEAN_COLUMNS = [
  'softShell',
  'doubleYolk',
  'abnormal',
  'vetFlag',
  'dirty',
  'backupOn',
  'isRestoring',
];
