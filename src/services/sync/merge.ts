import { sql } from 'kysely';
import type { SyncRecord } from '../../api/syncRecord';
import {
  tombstoneDescendants,
  withCommonColumns,
} from '../../database/recordStore';
import type { Database } from '../../database/schema';
import type { RecordType } from '../../domain/records';
import type { WriteScope } from '../serviceContext';
import { doesPhoneCopyWin, getRecordKey } from './precedence';
import {
  groupByType,
  listDataColumns,
  listIds,
  matchIds,
  pickData,
  readLocalVersions,
  type LocalVersion,
} from './recordVersions';

export interface MergeResult {
  hasChanges: boolean;
  /** The caller removes these photos' files after the commit. */
  deletedPhotoIds: string[];
}

function serialiseVersion({ type, updatedAt, data }: SyncRecord): string {
  return JSON.stringify([updatedAt, data && pickData(type, data)]);
}

function shouldStore(serverCopy: SyncRecord, local?: LocalVersion): boolean {
  if (!local) {
    return true;
  }
  // A phone pulls its own pushes back, and those change nothing.
  const isAlreadyStored =
    !local.dirty &&
    serialiseVersion(local.record) === serialiseVersion(serverCopy);
  return !isAlreadyStored && !doesPhoneCopyWin(local.record, serverCopy);
}

async function storeLiveRecords(
  transaction: Database,
  type: RecordType,
  records: SyncRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  await transaction
    .deleteFrom('tombstone')
    .where('type', '=', type)
    .where(matchIds(records))
    .execute();
  const columns = ['id', 'updatedAt', 'dirty', ...listDataColumns(type)].map(
    column => sql.ref(column),
  );
  const rows = records.map(({ id, updatedAt, data }) => [
    id,
    Date.parse(updatedAt),
    false,
    ...Object.values(pickData(type, data!)),
  ]);
  const values = columns.map((_, index) => sql`value ->> ${sql.lit(index)}`);
  const assignments = columns
    .slice(1)
    .map(column => sql`${column} = excluded.${column}`);
  // An upsert, unlike a replace, keeps a photo's local `remoteId`. SQLite's grammar requires the WHERE clause.
  await sql`
    INSERT INTO ${sql.table(type)} (${sql.join(columns)})
    SELECT ${sql.join(values)} FROM json_each(${JSON.stringify(
    rows,
  )}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.join(assignments)}
  `.execute(transaction);
}

async function storeTombstones(
  transaction: Database,
  type: RecordType,
  records: SyncRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  await withCommonColumns(transaction)
    .deleteFrom(type)
    .where(matchIds(records))
    .execute();
  await transaction
    .replaceInto('tombstone')
    .values(
      records.map(({ id, updatedAt }) => ({
        type,
        id,
        updatedAt: Date.parse(updatedAt),
        dirty: false,
      })),
    )
    .execute();
}

/** Stores each of `records` that wins over the phone's copy, then tombstones the descendants of deleted records. */
export async function mergePulledRecords(
  { transaction, now }: WriteScope,
  records: SyncRecord[],
): Promise<MergeResult> {
  const localVersions = await readLocalVersions(transaction, records);
  const localVersionsByKey = new Map(
    localVersions.map(version => [getRecordKey(version.record), version]),
  );
  const winners = records.filter(record =>
    shouldStore(record, localVersionsByKey.get(getRecordKey(record))),
  );
  if (winners.length === 0) {
    return { hasChanges: false, deletedPhotoIds: [] };
  }
  for (const [type, group] of groupByType(winners)) {
    const liveRecords = group.filter(record => !record.deleted);
    const tombstones = group.filter(record => record.deleted);
    await storeLiveRecords(transaction, type, liveRecords);
    await storeTombstones(transaction, type, tombstones);
  }
  const photoTombstones = winners.filter(
    record => record.type === 'photo' && record.deleted,
  );
  return {
    hasChanges: true,
    deletedPhotoIds: [
      ...listIds(photoTombstones),
      ...(await tombstoneDescendants(transaction, now)),
    ],
  };
}
