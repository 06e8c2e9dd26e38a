import type { NetworkStatus } from '../../platform/networkStatus';
import {
  deleteRemoteData,
  disableBackup,
  loadAccount,
  storeSignIn,
  storeSignOut,
  updateBackupSettings,
  verifySignInCode,
  wipePhone,
  type Account,
  type AccountContext,
  type VerifiedSignIn,
} from './account';
import {
  countPending,
  getRecordProgress,
  type PendingCounts,
} from './backupCounts';
import {
  createBackupStateStore,
  createListenerSet,
  type BackupState,
  type BackupStatus,
} from './backupState';
import { createSyncSession, type SyncSession } from './syncSession';

export interface BackupDependencies extends AccountContext {
  networkStatus: NetworkStatus;
}

/** 'signInRequired' means that the phone has no token, and that nothing was changed. */
export type EnableResult = 'enabled' | 'signInRequired';

/** No method uses `this`, so each can be passed as a callback. */
export interface BackupController {
  /** Loads the stored account and, if backup is on, starts a cycle without waiting for it. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** The controller starts in the foreground. */
  setForeground(isForeground: boolean): void;
  /** Schedules a debounced cycle. */
  notifyLocalWrite(): void;
  /** Calls `listener` when a pull, a photo download or a wipe has changed the journal. */
  subscribeToDataChanges(listener: () => void): () => void;
  subscribe(listener: () => void): () => void;
  getSnapshot(): BackupState;
  /** The result can change with each local write and each new snapshot. */
  countPending(): Promise<PendingCounts>;
  /** Rejects with a `BackupApiError`. */
  requestCode(email: string): Promise<void>;
  /** Stores nothing. Rejects with a `BackupApiError`. */
  verifyCode(email: string, code: string): Promise<VerifiedSignIn>;
  /** Stores the account, turns backup on and starts a cycle without waiting for it. */
  completeSignIn(signIn: VerifiedSignIn): Promise<void>;
  turnBackupOn(): Promise<EnableResult>;
  /** Keeps the token, and abandons an unfinished restore. */
  turnBackupOff(): Promise<void>;
  /** Turns backup off and deletes the token. The journal stays on the phone. */
  signOut(): Promise<void>;
  /** Resolves when the cycle has ended, and never rejects: the snapshot holds the outcome. */
  syncNow(): Promise<void>;
  /** Turns backup on and starts a restore without waiting for it. The snapshot holds its progress and summary. */
  restore(): Promise<EnableResult>;
  dismissRestoreSummary(): void;
  /** When signed in, deletes the account first. If that fails, it rejects with a `BackupApiError` and wipes nothing. */
  deleteAllData(): Promise<void>;
  /** Wipes this phone and signs out. The backup is left as it is. */
  deletePhoneData(): Promise<void>;
}

function getInitialStatus({ backupOn, token }: Account): BackupStatus {
  if (!backupOn) {
    return 'off';
  }
  return token === null ? 'signInRequired' : 'syncing';
}

export function createBackupController(
  dependencies: BackupDependencies,
): BackupController {
  const { subscribe, getSnapshot, updateState } = createBackupStateStore();
  const dataListeners = createListenerSet();
  let session: SyncSession | undefined;
  let unsubscribeFromNetwork: (() => void) | undefined;
  let isStarted = false;
  let isForeground = true;
  let lastAccountChange: Promise<unknown> = Promise.resolve();

  async function resumeFromStoredAccount(): Promise<void> {
    const account = await loadAccount(dependencies);
    const { token } = account;
    updateState({
      status: getInitialStatus(account),
      email: account.isSignedIn ? account.email : null,
      lastSyncAt: account.lastSyncAt,
      isPhotoQuotaExceeded: false,
      restore: account.isRestoring
        ? await getRecordProgress(dependencies)
        : null,
    });
    if (isStarted && account.backupOn && token !== null) {
      session = createSyncSession(
        {
          ...dependencies,
          token,
          onDataChanged: dataListeners.notifyListeners,
        },
        updateState,
      );
      session.setSocketOpen(isForeground);
      session.runNow();
    }
  }

  /** Runs `change` after earlier changes and with no cycle running, then resumes from what it stored. */
  function runAccountChange<Result>(
    change: () => Promise<Result>,
  ): Promise<Result> {
    session?.cancel();
    const result = lastAccountChange.then(async () => {
      // An earlier change may have started another session since the call.
      await session?.cancel();
      try {
        return await change();
      } finally {
        await resumeFromStoredAccount();
      }
    });
    lastAccountChange = result.catch(() => {});
    return result;
  }

  function enableBackup(settings?: {
    isRestoring: true;
  }): Promise<EnableResult> {
    return runAccountChange(async () => {
      if ((await loadAccount(dependencies)).token === null) {
        return 'signInRequired';
      }
      await updateBackupSettings(dependencies, { ...settings, backupOn: true });
      return 'enabled';
    });
  }

  async function wipeAndNotify(): Promise<void> {
    await wipePhone(dependencies).finally(dataListeners.notifyListeners);
  }

  function handleConnectivityChange(isConnected: boolean): void {
    if (isConnected) {
      session?.runNow();
    } else if (getSnapshot().status === 'idle') {
      updateState({ status: 'offline' });
    }
  }

  return {
    subscribe,
    getSnapshot,
    subscribeToDataChanges: dataListeners.subscribe,

    start() {
      isStarted = true;
      unsubscribeFromNetwork ??= dependencies.networkStatus.subscribe(
        handleConnectivityChange,
      );
      return runAccountChange(async () => {});
    },

    async stop() {
      isStarted = false;
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      await Promise.all([session?.cancel(), lastAccountChange]);
    },

    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) {
        return;
      }
      isForeground = nextIsForeground;
      session?.setSocketOpen(isForeground);
      if (isForeground) {
        session?.runNow();
      } else {
        // The system may suspend the app before the debounce timer fires.
        session?.flushDebounce();
      }
    },

    notifyLocalWrite: () => session?.runAfterDebounce(),
    countPending: () => countPending(dependencies),
    requestCode: email => dependencies.backupApi.requestCode(email),
    verifyCode: (email, code) => verifySignInCode(dependencies, email, code),
    completeSignIn: signIn =>
      runAccountChange(() => storeSignIn(dependencies, signIn)),
    turnBackupOn: () => enableBackup(),
    turnBackupOff: () => runAccountChange(() => disableBackup(dependencies)),
    signOut: () => runAccountChange(() => storeSignOut(dependencies)),
    restore: () => enableBackup({ isRestoring: true }),

    async syncNow() {
      await lastAccountChange;
      await session?.runNow();
    },

    dismissRestoreSummary() {
      if (getSnapshot().restore?.phase === 'complete') {
        updateState({ restore: null });
      }
    },

    deleteAllData: () =>
      runAccountChange(async () => {
        await deleteRemoteData(dependencies);
        await wipeAndNotify();
      }),
    deletePhoneData: () => runAccountChange(wipeAndNotify),
  };
}
