import { useInfiniteQuery } from '@tanstack/react-query';
import { showToast, showWriteError } from '../components/popups/toast';
import { CHORE_LABELS } from '../constants/labels';
import { JOURNAL_KEY } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { useToday } from '../context/TodayContext';
import type { ChoreKind } from '../domain/records';
import {
  getCoopLogPage,
  listChores,
  markChoreDone,
  saveCoopLog,
  setChoreInterval,
  type CoopLogCursor,
} from '../services/coopService';
import { useDeleteRecord } from './useDeleteRecord';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useChores() {
  return useJournalQuery('chores', listChores, useToday());
}

export function useCoopLogs() {
  const context = useServices();
  return useInfiniteQuery({
    queryKey: [JOURNAL_KEY, 'coopLogs'],
    queryFn: ({ pageParam }) => getCoopLogPage(context, pageParam),
    initialPageParam: null as CoopLogCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.logs),
  });
}

export function useSaveCoopLog() {
  return useJournalWrite(saveCoopLog);
}

export function useSetChoreInterval() {
  return useJournalWrite(setChoreInterval);
}

/** Done today: logs the chore, then shows Undo or the reason for refusal. */
export function useMarkChoreDone(kind: ChoreKind): () => Promise<void> {
  const markDone = useJournalWrite(markChoreDone);
  const deleteRecord = useDeleteRecord();
  return () =>
    markDone(kind).then(
      id =>
        showToast({
          message: `${CHORE_LABELS[kind]} done`,
          onUndo: () => deleteRecord({ type: 'coopLog', id }),
        }),
      showWriteError,
    );
}
