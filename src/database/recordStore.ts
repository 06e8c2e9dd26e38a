import { sql, type Expression, type Kysely, type SqlBool } from 'kysely';
import uuid from 'react-native-uuid';
import {
  ENTRY_TYPES,
  type RecordsByType,
  type RecordType,
} from '../domain/records';
import type { Database, SyncColumns } from './schema';

type CommonColumns = { id: string } & SyncColumns;

/** Narrows `database` to the columns that all record tables share, for queries whose table is a variable. */
export function withCommonColumns(
  database: Database,
): Kysely<Record<RecordType, CommonColumns>> {
  return database as unknown as Kysely<Record<RecordType, CommonColumns>>;
}

export function createRecordId(): string {
  return uuid.v4();
}

/** A local write must supersede the stored version even if the clock has moved back. */
function getNextUpdatedAt(now: Date): Expression<number> {
  return sql<number>`max(${now.getTime()}, updatedAt + 1)`;
}

export async function insertRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  record: RecordsByType[Type],
  now: Date,
): Promise<void> {
  await withCommonColumns(database)
    .insertInto<RecordType>(type)
    .values({ ...record, updatedAt: now.getTime(), dirty: true })
    .execute();
}

export async function updateRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  changes: { id: string } & Partial<RecordsByType[Type]>,
  now: Date,
): Promise<void> {
  const table: RecordType = type;
  await withCommonColumns(database)
    .updateTable(table)
    .set({ ...changes, updatedAt: getNextUpdatedAt(now), dirty: true })
    .where('id', '=', changes.id)
    .execute();
}

/** Replaces the matching records with tombstones and returns their ids. Call it inside a transaction. */
export async function tombstoneRecords(
  transaction: Database,
  type: RecordType,
  condition: Expression<SqlBool>,
  now: Date,
): Promise<string[]> {
  await sql`
    INSERT OR REPLACE INTO tombstone (type, id, updatedAt, dirty)
    SELECT ${type}, id, ${getNextUpdatedAt(now)}, 1
    FROM ${sql.table(type)} WHERE ${condition}
  `.execute(transaction);
  const rows = await withCommonColumns(transaction)
    .deleteFrom(type)
    .where(condition)
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}

/**
 * Tombstones the entries of deleted hens and the photos of deleted owners.
 * Returns the ids of those photos, whose files the caller removes after the commit.
 */
export async function tombstoneDescendants(
  transaction: Database,
  now: Date,
): Promise<string[]> {
  const hasDeletedHen = sql<SqlBool>`henId IN (SELECT id FROM tombstone WHERE type = 'hen')`;
  for (const type of ENTRY_TYPES) {
    await tombstoneRecords(transaction, type, hasDeletedHen, now);
  }
  const hasDeletedOwner = sql<SqlBool>`EXISTS (
    SELECT 1 FROM tombstone WHERE tombstone.type = photo.ownerType AND tombstone.id = photo.ownerId
  )`;
  return tombstoneRecords(transaction, 'photo', hasDeletedOwner, now);
}
