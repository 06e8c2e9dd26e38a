import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  type PullPage,
  type PushResult,
} from '../../src/api/backupApi';
import { BackupApiError } from '../../src/api/backupApiError';
import type { SyncRecord } from '../../src/api/syncRecord';
import { createRecordId } from '../../src/database/recordStore';
import {
  doesPhoneCopyWin,
  getRecordKey,
} from '../../src/services/sync/precedence';

const MAX_RECORD_BYTES = 16 * 1024;
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000\ud800-\udfff]/u;

export type MemoryAccount = ReturnType<typeof createMemoryAccount>;

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Checks size and storability. The real server also checks each field's type and range. */
function isValidRecord(record: SyncRecord): boolean {
  return (
    record.deleted === (record.data === null) &&
    countJsonBytes(record) <= MAX_RECORD_BYTES &&
    !UNSTORABLE_CHARACTER.test(Object.values(record.data ?? {}).join(' '))
  );
}

/** One user's records and photos on the in-memory server. */
export function createMemoryAccount(pageSize: number) {
  // Iteration follows `sequenceNumber`, because `storeRecord` reinserts its key.
  const rows = new Map<
    string,
    { record: SyncRecord; sequenceNumber: number }
  >();
  /** Base64 contents by photo id. */
  const photos = new Map<string, string>();
  let lastSequenceNumber = 0;

  function storeRecord(record: SyncRecord): void {
    const key = getRecordKey(record);
    rows.delete(key);
    rows.set(key, { record, sequenceNumber: ++lastSequenceNumber });
    if (record.type === 'photo' && record.deleted) {
      photos.delete(record.id);
    }
  }

  function mergeRecord(record: SyncRecord): PushResult['status'] {
    if (!isValidRecord(record)) {
      return 'invalid';
    }
    const stored = rows.get(getRecordKey(record))?.record;
    if (!stored || doesPhoneCopyWin(record, stored)) {
      storeRecord(record);
      return 'applied';
    }
    // The pusher must pull the winner even if its cursor has already passed it.
    if (JSON.stringify(stored) !== JSON.stringify(record)) {
      storeRecord(stored);
    }
    return 'stale';
  }

  return {
    userId: createRecordId(),
    photos,
    listeners: new Set<() => void>(),

    listRecords(): SyncRecord[] {
      return [...rows.values()].map(row => row.record);
    },

    mergeRecords(records: SyncRecord[]): PushResult[] {
      if (
        records.length > MAX_PUSH_RECORDS ||
        countJsonBytes({ records }) > MAX_PUSH_BYTES
      ) {
        throw new BackupApiError('rejected', { code: 'too_large' });
      }
      return records.map(record => ({
        type: record.type,
        id: record.id,
        status: mergeRecord(record),
      }));
    },

    readPage(cursor: number): PullPage {
      const changes = [...rows.values()].filter(
        row => row.sequenceNumber > cursor,
      );
      const page = changes.slice(0, pageSize);
      return {
        records: page.map(row => row.record),
        cursor: page.at(-1)?.sequenceNumber ?? cursor,
        hasMore: changes.length > page.length,
      };
    },

    storePhoto(id: string, base64: string): void {
      if (!rows.get(getRecordKey({ type: 'photo', id }))?.record.data) {
        throw new BackupApiError('notFound');
      }
      photos.set(id, base64);
    },

    readPhoto(id: string): string {
      const base64 = photos.get(id);
      if (base64 === undefined) {
        throw new BackupApiError('notFound');
      }
      return base64;
    },
  };
}
