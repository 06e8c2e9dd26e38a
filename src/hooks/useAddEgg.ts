import { useQueryClient } from '@tanstack/react-query';
import { showToast, showWriteError } from '../components/popups/toast';
import { JOURNAL_KEY, refreshQueries } from '../context/queryClient';
import { useToday } from '../context/TodayContext';
import { addEggToFlock, type Flock } from '../domain/flock';
import type { Hen } from '../domain/records';
import { addEggToday } from '../services/eggService';
import { useDeleteRecord } from './useDeleteRecord';
import { FLOCK_QUERY_NAME } from './useHens';
import { useJournalWrite } from './useJournalWrite';

/**
 * Egg +1: adds one egg today and shows Undo, or the reason for refusal.
 * If the cached flock has room for the egg, it is shown before the write commits.
 */
export function useAddEgg(hen: Hen): () => Promise<void> {
  const queryClient = useQueryClient();
  const flockKey = [JOURNAL_KEY, FLOCK_QUERY_NAME, useToday()];
  const addEgg = useJournalWrite(addEggToday);
  const deleteRecord = useDeleteRecord();

  return async () => {
    const pendingId = addEgg(hen.id);
    const optimisticFlock = queryClient.setQueryData<Flock>(
      flockKey,
      flock => flock && addEggToFlock(flock, hen.id),
    );
    try {
      if (!optimisticFlock) {
        await pendingId;
      }
      showToast({
        message: `One egg for ${hen.name}`,
        icon: 'egg',
        onUndo: async () =>
          deleteRecord({ type: 'eggRecord', id: await pendingId }),
      });
      await pendingId;
    } catch (error) {
      showWriteError(error);
      refreshQueries(queryClient, JOURNAL_KEY);
    }
  };
}
