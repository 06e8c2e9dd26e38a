import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import type { DateRange, LocalDate } from '../domain/dates';
import {
  ENTRY_TYPES,
  type EntryType,
  type HealthStatus,
  type JournalEntry,
} from '../domain/records';
import { selectObservations } from './observationService';
import type { ServiceContext } from './serviceContext';

const DAYS_PER_PAGE = 15;

export interface TimelineDay {
  date: LocalDate;
  /** Latest first. */
  entries: JournalEntry[];
}

export interface TimelinePage {
  days: TimelineDay[];
  /** The `before` value of the next page, or null on the last page. */
  nextCursor: LocalDate | null;
}

export interface TimelineFilter {
  types?: readonly EntryType[];
  range?: DateRange;
  /** Applies to health entries only. */
  healthStatus?: HealthStatus;
}

export interface TimelineRequest extends TimelineFilter {
  henId: string;
  before?: LocalDate | null;
  dayCount?: number;
}

type StoredEntry = JournalEntry & { record: { updatedAt: number } };

/** Only an observation has a time of day. */
function getSortTime(entry: StoredEntry): number {
  return entry.type === 'observation'
    ? Date.parse(entry.record.at)
    : entry.record.updatedAt;
}

function buildCondition(
  type: EntryType,
  { henId, range, before, healthStatus }: TimelineRequest,
): RawBuilder<boolean> {
  const conditions = [sql`henId = ${henId}`];
  if (range) {
    conditions.push(sql`date BETWEEN ${range.start} AND ${range.end}`);
  }
  if (before) {
    conditions.push(sql`date < ${before}`);
  }
  if (healthStatus && type === 'healthEntry') {
    conditions.push(sql`status = ${healthStatus}`);
  }
  return sql`${sql.join(conditions, sql` AND `)}`;
}

async function listEntryDates(
  database: Database,
  types: readonly EntryType[],
  request: TimelineRequest,
  limit: number,
): Promise<LocalDate[]> {
  const datesByType = types.map(
    type => sql`SELECT date FROM (
      SELECT DISTINCT date FROM ${sql.table(type)}
      WHERE ${buildCondition(type, request)} ORDER BY date DESC LIMIT ${limit}
    )`,
  );
  const { rows } = await sql<{ date: LocalDate }>`
    ${sql.join(datesByType, sql` UNION `)} ORDER BY date DESC LIMIT ${limit}
  `.execute(database);
  return rows.map(row => row.date);
}

async function listEntries(
  database: Database,
  type: EntryType,
  request: TimelineRequest,
): Promise<StoredEntry[]> {
  const condition = buildCondition(type, request);
  const records =
    type === 'observation'
      ? await selectObservations(database, request.henId)
          .where(condition)
          .execute()
      : await database.selectFrom(type).selectAll().where(condition).execute();
  return records.map(record => ({ type, record } as StoredEntry));
}

/** Returns whole days of a hen's entries, newest day first. */
export async function getTimelinePage(
  { database }: ServiceContext,
  request: TimelineRequest,
): Promise<TimelinePage> {
  const { types = ENTRY_TYPES, dayCount = DAYS_PER_PAGE } = request;
  const datesWithLookahead = await listEntryDates(
    database,
    types,
    request,
    dayCount + 1,
  );
  const dates = datesWithLookahead.slice(0, dayCount);
  if (dates.length === 0) {
    return { days: [], nextCursor: null };
  }
  const range = { start: dates[dates.length - 1], end: dates[0] };
  const entriesByType = await Promise.all(
    types.map(type =>
      listEntries(database, type, { ...request, range, before: null }),
    ),
  );
  const entries = entriesByType
    .flat()
    .sort((first, second) => getSortTime(second) - getSortTime(first));
  return {
    days: dates.map(date => ({
      date,
      entries: entries.filter(entry => entry.record.date === date),
    })),
    nextCursor: datesWithLookahead.length > dayCount ? range.start : null,
  };
}
