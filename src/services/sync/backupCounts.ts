import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema';
import { ENTRY_TYPES, RECORD_TYPES } from '../../domain/records';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settingsService';
import type { CycleProgress } from './cycleContext';
import { listPhotoStatuses } from './photoSync';

export interface PendingCounts {
  /** Changes that the server has not received, deletions included and invalid records excluded. */
  waitingRecordCount: number;
  /** Photo files that the server has not received. */
  waitingPhotoCount: number;
  /** Records that the server refused in the last push. */
  invalidRecordCount: number;
}

/** What the phone holds at the end of a restore. */
export interface RestoreSummary {
  henCount: number;
  /** Hens' entries and coop logs. */
  entryCount: number;
  photoCount: number;
  /** Photos whose file the server does not have. They are not in `photoCount`. */
  unavailablePhotoCount: number;
}

async function countRows(
  database: Database,
  tables: readonly string[],
  condition: RawBuilder<unknown> = sql`1`,
): Promise<number> {
  const counts = tables.map(
    table => sql`(SELECT count(*) FROM ${sql.table(table)} WHERE ${condition})`,
  );
  const { rowCount } = await database
    .selectNoFrom(sql<number>`${sql.join(counts, sql` + `)}`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function countPending(
  context: ServiceContext,
): Promise<PendingCounts> {
  const dirtyCount = await countRows(
    context.database,
    [...RECORD_TYPES, 'tombstone'],
    sql`dirty = 1`,
  );
  const settings = await getSettings(context);
  const invalidRecordCount = Math.min(settings.invalidRecordCount, dirtyCount);
  const photos = await listPhotoStatuses(context);
  return {
    waitingRecordCount: dirtyCount - invalidRecordCount,
    waitingPhotoCount: photos.filter(photo => photo.needsUpload).length,
    invalidRecordCount,
  };
}

export async function getRecordProgress({
  database,
}: ServiceContext): Promise<CycleProgress> {
  return {
    phase: 'records',
    recordCount: await countRows(database, RECORD_TYPES),
  };
}

export async function summariseRestore(
  context: ServiceContext,
): Promise<RestoreSummary> {
  const { database } = context;
  const photos = await listPhotoStatuses(context);
  const photoCount = photos.filter(photo => photo.hasFile).length;
  return {
    henCount: await countRows(database, ['hen']),
    entryCount: await countRows(database, [...ENTRY_TYPES, 'coopLog']),
    photoCount,
    unavailablePhotoCount: photos.length - photoCount,
  };
}
