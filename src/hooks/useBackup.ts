import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useBackupController } from '../context/BackupContext';
import { JOURNAL_KEY } from '../context/queryClient';
import type { PendingCounts } from '../services/sync/backupCounts';
import type { BackupState } from '../services/sync/backupState';

export function useBackupState(): BackupState {
  const { subscribe, getSnapshot } = useBackupController();
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** Counts again after each write and at each step of a sync cycle. Returns undefined until the first count. */
export function usePendingCounts(): PendingCounts | undefined {
  const { countPending } = useBackupController();
  const { status, lastSyncAt } = useBackupState();
  return useQuery({
    queryKey: [JOURNAL_KEY, 'pendingCounts', status, lastSyncAt],
    queryFn: countPending,
    placeholderData: keepPreviousData,
    // The same key can recur with other counts.
    staleTime: 0,
    gcTime: 0,
  }).data;
}
