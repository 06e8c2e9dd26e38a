import { notifyManager, QueryClient } from '@tanstack/react-query';

/** Prefix of queries that read the database. */
export const JOURNAL_KEY = 'journal';

/** Prefix of queries that read the photo directory. Local writes never change their results. */
export const PHOTO_FILE_KEY = 'photoFile';

export function createQueryClient(): QueryClient {
  // The default, a timer, shows each result a frame late.
  notifyManager.setScheduler(callback => Promise.resolve().then(callback));
  return new QueryClient({
    defaultOptions: {
      // The default `networkMode` pauses local queries while the phone is offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
    },
  });
}

/** Refetches mounted queries under `prefix` and drops the rest, so that no screen opens with outdated data. */
export async function refreshQueries(
  queryClient: QueryClient,
  prefix: typeof JOURNAL_KEY | typeof PHOTO_FILE_KEY,
): Promise<void> {
  queryClient.removeQueries({
    queryKey: [prefix],
    predicate: query => query.getObserversCount() === 0,
  });
  // Invalidation reuses a first fetch that is in flight, which may have read the old data.
  await queryClient.cancelQueries({ queryKey: [prefix] });
  await queryClient.invalidateQueries({ queryKey: [prefix] });
}
