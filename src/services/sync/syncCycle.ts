import { getSettings } from '../settingsService';
import { updateBackupSettings } from './account';
import { countPending, summariseRestore } from './backupCounts';
import type { BackupState } from './backupState';
import type { CycleContext } from './cycleContext';
import { downloadPhotos, uploadPhotos } from './photoSync';
import { pullChanges } from './pull';
import { pushDirtyRecords } from './push';

/**
 * Runs push, pull, upload and download, and reports each outcome to `updateState`.
 * Resolves to whether records are still waiting, such as the entries of a hen whose tombstone was pulled.
 */
export async function runSyncCycle(
  dependencies: CycleContext,
  updateState: (changes: Partial<BackupState>) => void,
): Promise<{ hasWaitingRecords: boolean }> {
  const { isRestoring } = await getSettings(dependencies);
  const context: CycleContext = {
    ...dependencies,
    onProgress: isRestoring ? restore => updateState({ restore }) : undefined,
  };

  await pushDirtyRecords(context);
  updateState({ lastSyncAt: (await getSettings(context)).lastSyncAt });
  await pullChanges(context);
  updateState(await uploadPhotos(context));
  await downloadPhotos(context);

  if (isRestoring) {
    const summary = await summariseRestore(context);
    await updateBackupSettings(context, { isRestoring: false });
    updateState({ restore: { phase: 'complete', summary } });
  }
  const { waitingRecordCount } = await countPending(context);
  return { hasWaitingRecords: waitingRecordCount > 0 };
}
