import { useToday } from '../context/TodayContext';
import { getFlock } from '../services/flockService';
import {
  archiveHen,
  countHenContent,
  findHen,
  saveHen,
} from '../services/henService';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export const FLOCK_QUERY_NAME = 'flock';

export function useFlock() {
  return useJournalQuery(FLOCK_QUERY_NAME, getFlock, useToday());
}

export function useHen(henId: string) {
  return useJournalQuery('hen', findHen, henId);
}

export function useHenContentCounts(henId: string) {
  return useJournalQuery('henContentCounts', countHenContent, henId);
}

export function useSaveHen() {
  return useJournalWrite(saveHen);
}

export function useArchiveHen() {
  return useJournalWrite(archiveHen);
}
