import { deleteRecord } from '../services/deletionService';
import { useJournalWrite } from './useJournalWrite';

export function useDeleteRecord() {
  return useJournalWrite(deleteRecord);
}
