import { hasErrorKind } from '../../api/backupApiError';
import type { RestoreSummary } from './backupCounts';
import type { CycleProgress } from './cycleContext';

export type BackupStatus =
  | 'off'
  | 'idle'
  | 'syncing'
  /** The server was not reached. A retry is scheduled. */
  | 'offline'
  /** The server or the phone's storage failed. A retry is scheduled. */
  | 'failed'
  /** Backup is on, but nothing is sent until the keeper signs in again. */
  | 'signInRequired';

export type RestoreState =
  | CycleProgress
  | { phase: 'complete'; summary: RestoreSummary };

export interface BackupState {
  status: BackupStatus;
  /** The account's address, or null when signed out. Turning backup off does not sign out. */
  email: string | null;
  /** The time of the last successful push, in milliseconds since the epoch. */
  lastSyncAt: number | null;
  isPhotoQuotaExceeded: boolean;
  /** Null unless a restore is unfinished or its summary has not been dismissed. */
  restore: RestoreState | null;
}

export function getFailureStatus(error: unknown): BackupStatus {
  if (hasErrorKind(error, 'unauthorised')) {
    return 'signInRequired';
  }
  return hasErrorKind(error, 'offline', 'timeout') ? 'offline' : 'failed';
}

export function createListenerSet() {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners(): void {
      listeners.forEach(listener => listener());
    },
  };
}

/** Follows the contract of `useSyncExternalStore`: a snapshot is immutable, and is replaced only by a change. */
export function createBackupStateStore() {
  const { subscribe, notifyListeners } = createListenerSet();
  let state: BackupState = {
    status: 'off',
    email: null,
    lastSyncAt: null,
    isPhotoQuotaExceeded: false,
    restore: null,
  };
  return {
    subscribe,
    getSnapshot: (): BackupState => state,
    updateState(changes: Partial<BackupState>): void {
      const keys = Object.keys(changes) as Array<keyof BackupState>;
      if (keys.some(key => changes[key] !== state[key])) {
        state = { ...state, ...changes };
        notifyListeners();
      }
    },
  };
}
