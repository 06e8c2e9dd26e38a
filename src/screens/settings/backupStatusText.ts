import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatCount } from '../../domain/numbers';
import type { PendingCounts } from '../../services/sync/backupCounts';
import type {
  BackupState,
  BackupStatus,
} from '../../services/sync/backupState';

const STATUS_LABELS: Record<
  Exclude<BackupStatus, 'idle' | 'syncing'>,
  string
> = {
  off: 'Off',
  offline: 'Offline',
  failed: 'Delayed',
  signInRequired: 'Paused',
};

const STATUS_NOTES: Partial<Record<BackupStatus, string>> = {
  offline:
    'The backup cannot be reached. Your changes are kept on this phone and will be sent when the connection returns.',
  failed:
    'The last backup did not finish. Your changes are kept on this phone, and it will try again by itself.',
};

function formatElapsedTime(time: number, now: number): string {
  return now - time < millisecondsInMinute
    ? 'just now'
    : formatDistanceStrict(time, now, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
}

/** Starts with "Backed up" only when the server holds everything. */
export function describeBackupStatus(
  { status, lastSyncAt }: BackupState,
  counts: PendingCounts | undefined,
  now: number,
): string {
  if (status === 'syncing') {
    return 'Backing up…';
  }
  if (lastSyncAt === null) {
    return status === 'off' ? STATUS_LABELS.off : 'Not backed up yet';
  }
  const elapsedTime = formatElapsedTime(lastSyncAt, now);
  if (status !== 'idle') {
    return `${STATUS_LABELS[status]} · last backup ${elapsedTime}`;
  }
  const isComplete = counts && Object.values(counts).every(count => !count);
  return `${isComplete ? 'Backed up' : 'Last backup'} ${elapsedTime}`;
}

/** "3 changes and 1 photo waiting" */
export function describeWaiting({
  waitingRecordCount,
  waitingPhotoCount,
  invalidRecordCount,
}: PendingCounts): string {
  const parts = [
    waitingRecordCount > 0 && formatCount(waitingRecordCount, 'change'),
    waitingPhotoCount > 0 && formatCount(waitingPhotoCount, 'photo'),
  ].filter(Boolean);
  if (parts.length > 0) {
    return `${parts.join(' and ')} waiting`;
  }
  return invalidRecordCount > 0 ? 'Nothing else waiting' : 'Nothing waiting';
}

/** Returns one message for each reason that something is not in the backup. */
export function listBackupNotes(
  { status, isPhotoQuotaExceeded }: BackupState,
  counts: PendingCounts | undefined,
): string[] {
  const refusedCount = counts?.invalidRecordCount ?? 0;
  return [
    STATUS_NOTES[status],
    refusedCount > 0 &&
      `The backup did not accept ${formatCount(
        refusedCount,
        'record',
      )}, kept on this phone only for now. Each backup tries again.`,
    isPhotoQuotaExceeded &&
      'The backup has no room for more photos, so new ones are kept on this phone only. Removing older photos makes room.',
  ].filter(note => typeof note === 'string');
}
