import { sql } from 'kysely';
import {
  tombstoneDescendants,
  tombstoneRecords,
} from '../database/recordStore';
import type { EntryType } from '../domain/records';
import { removePhotoFiles } from './photoService';
import { runWrite, type ServiceContext } from './serviceContext';

export interface DeletionTarget {
  type: 'hen' | 'coopLog' | EntryType;
  id: string;
}

/** Deletes a record with its entries, photos and photo files. A missing record is not an error. */
export async function deleteRecord(
  context: ServiceContext,
  { type, id }: DeletionTarget,
): Promise<void> {
  const photoIds = await runWrite(context, async ({ transaction, now }) => {
    await tombstoneRecords(transaction, type, sql`id = ${id}`, now);
    return tombstoneDescendants(transaction, now);
  });
  await removePhotoFiles(context, photoIds);
}
