import { getSettings, setWeightUnit } from '../services/settingsService';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useSettings() {
  return useJournalQuery('settings', getSettings);
}

export function useSetWeightUnit() {
  return useJournalWrite(setWeightUnit);
}
