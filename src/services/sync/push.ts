import { sql } from 'kysely';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '../../api/backupApi';
import type { SyncRecord } from '../../api/syncRecord';
import { withCommonColumns } from '../../database/recordStore';
import type { Database } from '../../database/schema';
import { splitIntoChunks } from '../../domain/lists';
import { RECORD_TYPES } from '../../domain/records';
import { runWrite } from '../serviceContext';
import { sendCancellable, type CycleContext } from './cycleContext';
import { getRecordKey } from './precedence';
import {
  groupByType,
  matchIds,
  readLocalVersions,
  type RecordReference,
} from './recordVersions';

/** One UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_LENGTH =
  Math.floor(MAX_PUSH_BYTES / 3) - JSON.stringify({ records: [] }).length;

async function listDirtyReferences(
  database: Database,
): Promise<RecordReference[]> {
  const liveSelections = RECORD_TYPES.map(
    type =>
      sql`SELECT ${type} AS type, id FROM ${sql.table(type)} WHERE dirty = 1`,
  );
  const { rows } = await sql<RecordReference>`
    ${sql.join(liveSelections, sql` UNION ALL `)}
    UNION ALL SELECT type, id FROM tombstone WHERE dirty = 1
  `.execute(database);
  return rows;
}

/** Leaves out any record that exceeds a request by itself, since the server would refuse the whole request. */
function splitIntoBatches(records: SyncRecord[]): SyncRecord[][] {
  const batches: SyncRecord[][] = [[]];
  let batchLength = 0;
  for (const record of records) {
    const length = JSON.stringify(record).length + ','.length;
    if (length > MAX_BATCH_LENGTH) {
      continue;
    }
    if (batchLength + length > MAX_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches[batches.length - 1].push(record);
    batchLength += length;
  }
  return batches;
}

/** Clears `dirty` only where `updatedAt` is still the value sent. */
async function markAcknowledged(
  transaction: Database,
  sentRecords: SyncRecord[],
): Promise<void> {
  const sentUpdatedAtByKey = new Map(
    sentRecords.map(record => [getRecordKey(record), record.updatedAt]),
  );
  const unchangedRecords = (await readLocalVersions(transaction, sentRecords))
    .map(version => version.record)
    .filter(
      record =>
        record.updatedAt === sentUpdatedAtByKey.get(getRecordKey(record)),
    );
  for (const [type, group] of groupByType(unchangedRecords)) {
    await withCommonColumns(transaction)
      .updateTable(type)
      .set({ dirty: false })
      .where(matchIds(group))
      .execute();
    await transaction
      .updateTable('tombstone')
      .set({ dirty: false })
      .where('type', '=', type)
      .where(matchIds(group))
      .execute();
  }
}

/** Resolves to the number of records that the server acknowledged. */
async function pushBatch(
  context: CycleContext,
  batch: SyncRecord[],
): Promise<number> {
  const results = await sendCancellable(context, options =>
    context.backupApi.pushRecords(batch, options),
  );
  const acknowledged = batch.filter(
    (_, index) => results[index].status !== 'invalid',
  );
  await runWrite(context, ({ transaction }) =>
    markAcknowledged(transaction, acknowledged),
  );
  return acknowledged.length;
}

/** Pushes the records that are dirty at the time of the call, then sets `lastSyncAt`. */
export async function pushDirtyRecords(context: CycleContext): Promise<void> {
  const { database, clock } = context;
  const references = await listDirtyReferences(database);
  if (references.length === 0) {
    // Only a push may set `lastSyncAt`, and a phone with nothing to send is up to date too.
    await pushBatch(context, []);
  }
  let invalidRecordCount = 0;
  for (const chunk of splitIntoChunks(references, MAX_PUSH_RECORDS)) {
    const versions = await database
      .transaction()
      .execute(transaction => readLocalVersions(transaction, chunk));
    const records = versions.map(version => version.record);
    let acknowledgedCount = 0;
    for (const batch of splitIntoBatches(records)) {
      acknowledgedCount += await pushBatch(context, batch);
    }
    invalidRecordCount += records.length - acknowledgedCount;
  }
  await database
    .updateTable('settings')
    .set({ lastSyncAt: clock.now().getTime(), invalidRecordCount })
    .execute();
}
