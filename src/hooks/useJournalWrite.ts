import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useBackupController } from '../context/BackupContext';
import { JOURNAL_KEY, refreshQueries } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import type { ServiceContext } from '../services/serviceContext';

/** Binds a service's write function. After each successful write, every mounted query is read again and a backup is scheduled. */
export function useJournalWrite<Request, Result>(
  write: (context: ServiceContext, request: Request) => Promise<Result>,
): (request: Request) => Promise<Result> {
  const context = useServices();
  const queryClient = useQueryClient();
  const { notifyLocalWrite } = useBackupController();
  return useCallback(
    async request => {
      const result = await write(context, request);
      refreshQueries(queryClient, JOURNAL_KEY);
      notifyLocalWrite();
      return result;
    },
    [context, queryClient, notifyLocalWrite, write],
  );
}
