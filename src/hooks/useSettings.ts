import { useQuery } from '@tanstack/react-query';
import { JOURNAL_KEY } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { getSettings, setWeightUnit } from '../services/settingsService';
import { useBackupState } from './useBackup';
import { useJournalQuery } from './useJournalQuery';
import { useJournalWrite } from './useJournalWrite';

export function useSettings() {
  return useJournalQuery('settings', getSettings);
}

/** The address of the current account, or of the last one after signing out. */
export function useLastAccountEmail(): string | null {
  const context = useServices();
  const { email } = useBackupState();
  // A sign-in is not a journal write, so `email` is in the key to read the settings again.
  const { data } = useQuery({
    queryKey: [JOURNAL_KEY, 'lastAccountEmail', email],
    queryFn: () => getSettings(context),
    gcTime: 0,
  });
  return email ?? data?.email ?? null;
}

export function useSetWeightUnit() {
  return useJournalWrite(setWeightUnit);
}
