import type { SyncRecord } from '../../api/syncRecord';

export function getRecordKey({
  type,
  id,
}: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${type}/${id}`;
}

/** A hen's entries and a photo's file are deleted with it, so no later edit can bring it back. */
function isFinalTombstone({ type, deleted }: SyncRecord): boolean {
  return deleted && (type === 'hen' || type === 'photo');
}

/** Decides a merge of two copies of one record. The server applies the same rule. */
export function doesPhoneCopyWin(
  phoneCopy: SyncRecord,
  serverCopy: SyncRecord,
): boolean {
  if (isFinalTombstone(phoneCopy) !== isFinalTombstone(serverCopy)) {
    return isFinalTombstone(phoneCopy);
  }
  return phoneCopy.updatedAt > serverCopy.updatedAt;
}
