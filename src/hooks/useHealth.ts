import { showToast, showWriteError } from '../components/popups/toast';
import type { HealthEntry, HealthStatus } from '../domain/records';
import { getHealthSummary, saveHealthEntry } from '../services/healthService';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useHealthSummary(henId: string) {
  return useJournalQuery('healthSummary', getHealthSummary, henId);
}

export function useSaveHealthEntry() {
  return useJournalWrite(saveHealthEntry);
}

/** Resolves an entry, then shows Undo. */
export function useResolveHealthEntry(): (entry: HealthEntry) => Promise<void> {
  const save = useSaveHealthEntry();
  return entry => {
    const setStatus = (status: HealthStatus): Promise<string> =>
      save({ henId: entry.henId, id: entry.id, input: { ...entry, status } });
    return setStatus('resolved').then(
      () =>
        showToast({
          message: 'Marked as resolved',
          onUndo: () => setStatus('open'),
        }),
      showWriteError,
    );
  };
}
