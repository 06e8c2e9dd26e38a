import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { JOURNAL_KEY } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import type { ServiceContext } from '../services/serviceContext';

/**
 * Reads from the database, and again after every write. While new `args` load, it keeps the previous data.
 * `name` identifies `read` in the cache, so it must be unique to that function.
 */
export function useJournalQuery<Args extends unknown[], Data>(
  name: string,
  read: (context: ServiceContext, ...args: Args) => Promise<Data>,
  ...args: Args
): UseQueryResult<Data> {
  const context = useServices();
  return useQuery<Data>({
    queryKey: [JOURNAL_KEY, name, ...args],
    queryFn: () => read(context, ...args),
    placeholderData: keepPreviousData,
  });
}
