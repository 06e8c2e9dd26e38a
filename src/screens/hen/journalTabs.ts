import {
  formatDayHeading,
  getMonthRange,
  type LocalDate,
  type YearMonth,
} from '../../domain/dates';
import type { JournalEntry } from '../../domain/records';
import type {
  TimelineDay,
  TimelineFilter,
} from '../../services/timelineService';
import {
  getRowPosition,
  type RowPosition,
} from '../../components/cards/RowGroup';

export const TAB_LABELS = {
  timeline: 'Timeline',
  eggs: 'Eggs',
  body: 'Body',
  health: 'Health',
  care: 'Care',
};

export type JournalTab = keyof typeof TAB_LABELS;

export interface EntryListItem extends RowPosition {
  key: string;
  entry: JournalEntry;
  /** Set on the first row of a group. */
  heading?: string;
}

const LIST_HEADINGS = {
  eggs: 'Records',
  body: 'Observations',
  health: 'Resolved',
  care: 'History',
};

/** Returns the filter of the list under the tab's overview. */
export function getTabFilter(
  tab: JournalTab,
  eggMonth: YearMonth,
): TimelineFilter {
  const filters: Record<JournalTab, TimelineFilter> = {
    timeline: {},
    eggs: { types: ['eggRecord'], range: getMonthRange(eggMonth) },
    body: { types: ['observation'] },
    health: { types: ['healthEntry'], healthStatus: 'resolved' },
    care: { types: ['careEntry'] },
  };
  return filters[tab];
}

function buildGroup(heading: string, entries: JournalEntry[]): EntryListItem[] {
  return entries.map((entry, index) => ({
    key: entry.record.id,
    entry,
    heading: index === 0 ? heading : undefined,
    ...getRowPosition(index, entries.length),
  }));
}

/** Timeline has one group for each day. Every other tab has a single group. */
export function buildEntryItems(
  tab: JournalTab,
  days: TimelineDay[],
  today: LocalDate,
): EntryListItem[] {
  return tab === 'timeline'
    ? days.flatMap(day =>
        buildGroup(formatDayHeading(day.date, today), day.entries),
      )
    : buildGroup(
        LIST_HEADINGS[tab],
        days.flatMap(day => day.entries),
      );
}
