import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { JOURNAL_KEY, refreshQueries } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import type { ServiceContext } from '../services/serviceContext';

/** Binds a service's write function. After each successful write, every mounted query is read again. */
export function useJournalWrite<Request, Result>(
  write: (context: ServiceContext, request: Request) => Promise<Result>,
): (request: Request) => Promise<Result> {
  const context = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async request => {
      const result = await write(context, request);
      refreshQueries(queryClient, JOURNAL_KEY);
      return result;
    },
    [context, queryClient, write],
  );
}
