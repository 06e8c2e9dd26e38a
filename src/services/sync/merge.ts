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
    .where('id', 'in', listIds(records))
    .execute();
  // An upsert, unlike a replace, keeps the local-only `remoteId` of a photo.
  const updatedColumns = [...listDataColumns(type), 'updatedAt', 'dirty'];
  await withCommonColumns(transaction)
    .insertInto(type)
    .values(
      records.map(({ id, updatedAt, data }) => ({
        ...pickData(type, data!),
        id,
        updatedAt: Date.parse(updatedAt),
        dirty: false,
      })),
    )
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(
          Object.fromEntries(
            updatedColumns.map(column => [
              column,
              sql.ref(`excluded.${column}`),
            ]),
          ),
        ),
    )
    .execute();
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
    .where('id', 'in', listIds(records))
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
