import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient, JOURNAL_KEY, refreshQueries } from './queryClient';

const queryKey = [JOURNAL_KEY, 'example'];

beforeEach(() => jest.useFakeTimers());

test('a write during a first fetch causes another fetch', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(async () => 'after').mockResolvedValueOnce('before');
  new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});

  await refreshQueries(queryClient, JOURNAL_KEY);

  expect(queryClient.getQueryData(queryKey)).toBe('after');
});

test('the data of an unmounted query is dropped', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'before');

  await refreshQueries(queryClient, JOURNAL_KEY);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
