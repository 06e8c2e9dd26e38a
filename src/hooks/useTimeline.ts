import { useInfiniteQuery } from '@tanstack/react-query';
import { JOURNAL_KEY } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import type { LocalDate } from '../domain/dates';
import {
  getTimelinePage,
  type TimelineFilter,
} from '../services/timelineService';

export function useTimeline(henId: string, filter: TimelineFilter) {
  const context = useServices();
  return useInfiniteQuery({
    queryKey: [JOURNAL_KEY, 'timeline', henId, filter],
    queryFn: ({ pageParam }) =>
      getTimelinePage(context, { henId, ...filter, before: pageParam }),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.days),
  });
}
