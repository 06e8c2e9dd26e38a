import type { PullPage } from '../../api/backupApi';
import { splitIntoChunks } from '../../domain/lists';
import { removePhotoFiles } from '../photoService';
import { runWrite } from '../serviceContext';
import { getSettings } from '../settingsService';
import { getRecordProgress } from './backupCounts';
import { sendCancellable, type CycleContext } from './cycleContext';
import { mergePulledRecords } from './merge';

/** A local write waits for at most one transaction of this size. */
const RECORDS_PER_TRANSACTION = 250;

/**
 * Commits `page` in several transactions, and its cursor with the last of them.
 * After an interruption the page is pulled again, and merging a record twice changes nothing.
 */
async function commitPage(
  context: CycleContext,
  { records, cursor }: PullPage,
): Promise<void> {
  const chunks = splitIntoChunks(records, RECORDS_PER_TRANSACTION);
  let hasChanges = false;
  try {
    for (const [index, chunk] of chunks.entries()) {
      const result = await runWrite(context, async scope => {
        if (index === chunks.length - 1) {
          await scope.transaction
            .updateTable('settings')
            .set({ pullCursor: cursor })
            .execute();
        }
        return mergePulledRecords(scope, chunk);
      });
      hasChanges ||= result.hasChanges;
      await removePhotoFiles(context, result.deletedPhotoIds);
    }
  } finally {
    if (hasChanges) {
      context.onDataChanged();
    }
  }
}

export async function pullChanges(context: CycleContext): Promise<void> {
  let page: PullPage;
  do {
    const { pullCursor } = await getSettings(context);
    page = await sendCancellable(context, options =>
      context.backupApi.pullRecords(pullCursor, options),
    );
    await commitPage(context, page);
    context.onProgress?.(await getRecordProgress(context));
  } while (page.hasMore);
}
