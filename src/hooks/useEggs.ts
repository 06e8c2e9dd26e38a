import { showToast, showWriteError } from '../components/popups/toast';
import { useToday } from '../context/TodayContext';
import type { LocalDate, YearMonth } from '../domain/dates';
import type { Hen } from '../domain/records';
import {
  addEggToday,
  countEggsOnDay,
  getEggOverview,
  saveEggRecord,
} from '../services/eggService';
import { useDeleteRecord } from './useDeleteRecord';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useEggOverview(hen: Hen, month: YearMonth) {
  return useJournalQuery('eggOverview', getEggOverview, hen, month, useToday());
}

export function useEggCountOnDay(henId: string, date: LocalDate) {
  return useJournalQuery(
    'eggCountOnDay',
    ({ database }, ...args: [string, LocalDate]) =>
      countEggsOnDay(database, ...args),
    henId,
    date,
  );
}

export function useSaveEggRecord() {
  return useJournalWrite(saveEggRecord);
}

/** Egg +1: adds one egg today, then shows Undo or the reason for refusal. */
export function useAddEgg(hen: Hen): () => Promise<void> {
  const addEgg = useJournalWrite(addEggToday);
  const deleteRecord = useDeleteRecord();
  return async () => {
    try {
      const id = await addEgg(hen.id);
      showToast({
        message: `One egg for ${hen.name}`,
        icon: 'egg',
        onUndo: () => deleteRecord({ type: 'eggRecord', id }),
      });
    } catch (error) {
      showWriteError(error);
    }
  };
}
