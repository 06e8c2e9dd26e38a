import { findLatestFinding, getBodySummary } from '../services/bodyService';
import { saveObservation } from '../services/observationService';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useBodySummary(henId: string) {
  return useJournalQuery('bodySummary', getBodySummary, henId);
}

export function useLatestWeight(henId: string) {
  return useJournalQuery(
    'latestWeight',
    (context, id: string) => findLatestFinding(context, id, 'weightG'),
    henId,
  );
}

export function useSaveObservation() {
  return useJournalWrite(saveObservation);
}
