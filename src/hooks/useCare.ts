import { listCareSummaries, saveCareEntry } from '../services/careService';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useCareSummaries(henId: string) {
  return useJournalQuery('careSummaries', listCareSummaries, henId);
}

export function useSaveCareEntry() {
  return useJournalWrite(saveCareEntry);
}
