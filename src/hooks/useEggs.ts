import { useToday } from '../context/TodayContext';
import type { LocalDate, YearMonth } from '../domain/dates';
import type { Hen } from '../domain/records';
import {
  countEggsOnDay,
  getEggOverview,
  saveEggRecord,
} from '../services/eggService';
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
