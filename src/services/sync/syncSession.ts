import { getFailureStatus, type BackupState } from './backupState';
import type { CycleContext } from './cycleContext';
import { createCycleScheduler, type CycleScheduler } from './cycleScheduler';
import { runSyncCycle } from './syncCycle';

export interface SyncSession extends CycleScheduler {
  setSocketOpen(shouldBeOpen: boolean): void;
}

/** Owns all background network activity under one token, from its creation until `cancel` or a 401. */
export function createSyncSession(
  context: Omit<CycleContext, 'signal'>,
  updateState: (changes: Partial<BackupState>) => void,
): SyncSession {
  const scheduler = createCycleScheduler(runCycle);
  let closeSocket: (() => void) | undefined;
  let isCancelled = false;

  async function runCycle(signal: AbortSignal): Promise<void> {
    updateState({ status: 'syncing' });
    try {
      const { hasWaitingRecords } = await runSyncCycle(
        { ...context, signal },
        updateState,
      );
      if (hasWaitingRecords) {
        scheduler.runAfterDebounce();
      }
      updateState({ status: 'idle' });
    } catch (error) {
      if (isCancelled) {
        return;
      }
      const status = getFailureStatus(error);
      if (status === 'signInRequired') {
        cancel();
      }
      updateState({ status });
      throw error;
    }
  }

  function setSocketOpen(shouldBeOpen: boolean): void {
    if (shouldBeOpen && !isCancelled) {
      closeSocket ??= context.backupApi.subscribeToChanges(
        context.token,
        scheduler.runNow,
      );
    } else {
      closeSocket?.();
      closeSocket = undefined;
    }
  }

  function cancel(): Promise<void> {
    isCancelled = true;
    setSocketOpen(false);
    return scheduler.cancel();
  }

  return { ...scheduler, setSocketOpen, cancel };
}
