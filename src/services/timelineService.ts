import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { DateRange, LocalDate } from '../domain/dates';
import {
  ENTRY_TYPES,
  type EntryType,
  type JournalEntry,
} from '../domain/records';
import { selectObservations } from './observationService';
import type { ServiceContext } from './serviceContext';

const DAYS_PER_PAGE = 15;

/** Sorts after every date, so that the first page includes entries dated after today. */
const NO_UPPER_BOUND = '9999-12-31';

export interface TimelineDay {
  date: LocalDate;
  /** Most recently written first. */
  entries: JournalEntry[];
}

export interface TimelinePage {
  days: TimelineDay[];
  /** The `before` value of the next page, or null on the last page. */
  nextCursor: LocalDate | null;
}

export interface TimelineRequest {
  henId: string;
  types?: readonly EntryType[];
  before?: LocalDate | null;
  dayCount?: number;
}

type StoredEntry = JournalEntry & { record: { updatedAt: number } };

async function listEntryDates(
  database: Database,
  henId: string,
  types: readonly EntryType[],
  before: LocalDate,
  limit: number,
): Promise<LocalDate[]> {
  const datesByType = types.map(
    type => sql`SELECT date FROM (
      SELECT DISTINCT date FROM ${sql.table(type)}
      WHERE henId = ${henId} AND date < ${before} ORDER BY date DESC LIMIT ${limit}
    )`,
  );
  const { rows } = await sql<{ date: LocalDate }>`
    ${sql.join(datesByType, sql` UNION `)} ORDER BY date DESC LIMIT ${limit}
  `.execute(database);
  return rows.map(row => row.date);
}

async function listEntries(
  database: Database,
  henId: string,
  type: EntryType,
  range: DateRange,
): Promise<StoredEntry[]> {
  const isInRange = sql<boolean>`date BETWEEN ${range.start} AND ${range.end}`;
  const records =
    type === 'observation'
      ? await selectObservations(database, henId).where(isInRange).execute()
      : await database
          .selectFrom(type)
          .selectAll()
          .where('henId', '=', henId)
          .where(isInRange)
          .execute();
  return records.map(record => ({ type, record } as StoredEntry));
}

/** Returns whole days of a hen's entries, newest day first. */
export async function getTimelinePage(
  { database }: ServiceContext,
  {
    henId,
    types = ENTRY_TYPES,
    before,
    dayCount = DAYS_PER_PAGE,
  }: TimelineRequest,
): Promise<TimelinePage> {
  const datesWithLookahead = await listEntryDates(
    database,
    henId,
    types,
    before ?? NO_UPPER_BOUND,
    dayCount + 1,
  );
  const dates = datesWithLookahead.slice(0, dayCount);
  if (dates.length === 0) {
    return { days: [], nextCursor: null };
  }
  const range = { start: dates[dates.length - 1], end: dates[0] };
  const entriesByType = await Promise.all(
    types.map(type => listEntries(database, henId, type, range)),
  );
  const entries = entriesByType
    .flat()
    .sort((first, second) => second.record.updatedAt - first.record.updatedAt);
  return {
    days: dates.map(date => ({
      date,
      entries: entries.filter(entry => entry.record.date === date),
    })),
    nextCursor: datesWithLookahead.length > dayCount ? range.start : null,
  };
}
