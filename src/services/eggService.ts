import { sql } from 'kysely';
import type { Database } from '../database/schema';
import {
  getLastSevenDays,
  getMonthRange,
  getYear,
  getYearRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type YearMonth,
} from '../domain/dates';
import {
  createSingleEggInput,
  eggSchema,
  findEggLimitMessage,
  type EggInput,
} from '../domain/eggs';
import {
  summariseEggYear,
  type EggDay,
  type EggFlagCounts,
  type EggMonth,
  type EggYear,
} from '../domain/eggStatistics';
import { EGG_FLAGS, type EggRecord, type Hen } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { listEntriesInRange } from './entryReader';
import { writeEntry, type SaveEntryRequest } from './entryWriter';
import { runWrite, type ServiceContext } from './serviceContext';

export interface EggTotals extends EggFlagCounts {
  todayCount: number;
  lastSevenDaysCount: number;
  thisYearCount: number;
  lifetimeCount: number;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

const FLAG_SUMS = sql.join(
  EGG_FLAGS.map(
    flag => sql`total(count * ${sql.ref(flag)}) AS ${sql.ref(`${flag}Count`)}`,
  ),
);

export function selectEggSum(henId: string, { start, end }: DateRange) {
  return sql<number>`(
    SELECT total(count) FROM eggRecord WHERE henId = ${henId} AND date BETWEEN ${start} AND ${end}
  )`;
}

export async function countEggsOnDay(
  database: Database,
  henId: string,
  date: LocalDate,
): Promise<number> {
  const { dayTotal } = await database
    .selectNoFrom(
      selectEggSum(henId, { start: date, end: date }).as('dayTotal'),
    )
    .executeTakeFirstOrThrow();
  return dayTotal;
}

/** Resolves to the record's id. The daily limit is checked in the write's transaction. */
export function saveEggRecord(
  context: ServiceContext,
  request: SaveEntryRequest<EggInput>,
): Promise<string> {
  return runWrite(context, scope =>
    writeEntry(scope, 'eggRecord', request, async ({ hen, stored }) => {
      const input = eggSchema.parse(request.input);
      const dayTotal = await countEggsOnDay(
        scope.transaction,
        hen.id,
        input.date,
      );
      const limitMessage = findEggLimitMessage({
        henName: hen.name,
        input,
        stored,
        dayTotal,
        today: scope.today,
      });
      if (limitMessage !== null) {
        throw new RuleError(limitMessage, 'count');
      }
      return input;
    }),
  );
}

/** Egg +1. It inserts a record and never increments one, so that eggs from two phones both survive a merge. */
export function addEggToday(
  context: ServiceContext,
  henId: string,
): Promise<string> {
  return saveEggRecord(context, {
    henId,
    input: createSingleEggInput(toLocalDate(context.clock.now())),
  });
}

export async function getEggTotals(
  { database }: ServiceContext,
  henId: string,
  today: LocalDate,
): Promise<EggTotals> {
  const { rows } = await sql<EggTotals>`
    SELECT
      ${selectEggSum(henId, { start: today, end: today })} AS todayCount,
      ${selectEggSum(henId, getLastSevenDays(today))} AS lastSevenDaysCount,
      ${selectEggSum(henId, getYearRange(getYear(today)))} AS thisYearCount,
      total(count) AS lifetimeCount, min(date) AS firstDate, max(date) AS lastDate, ${FLAG_SUMS}
    FROM eggRecord WHERE henId = ${henId}
  `.execute(database);
  return rows[0];
}

/** Returns her laying days in `range`, oldest first. */
export async function listEggDays(
  { database }: ServiceContext,
  henId: string,
  range: DateRange,
): Promise<EggDay[]> {
  const { rows } = await sql<EggDay>`
    SELECT date, sum(count) AS count, ${FLAG_SUMS} FROM eggRecord
    WHERE henId = ${henId} AND date BETWEEN ${range.start} AND ${range.end}
    GROUP BY date ORDER BY date
  `.execute(database);
  return rows;
}

export async function findFirstEggDate(
  { database }: ServiceContext,
  henId: string,
): Promise<LocalDate | null> {
  const firstRecord = await database
    .selectFrom('eggRecord')
    .select('date')
    .where('henId', '=', henId)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return firstRecord?.date ?? null;
}

export async function getEggYear(
  context: ServiceContext,
  hen: Hen,
  year: number,
  today: LocalDate,
): Promise<EggYear> {
  const days = await listEggDays(context, hen.id, getYearRange(year));
  const firstDate = await findFirstEggDate(context, hen.id);
  return summariseEggYear(
    days,
    year,
    firstDate === null
      ? null
      : { start: firstDate, end: hen.statusDate ?? today },
  );
}

/** Returns her records in `range`, newest first. */
export function listEggRecords(
  { database }: ServiceContext,
  henId: string,
  range: DateRange,
): Promise<EggRecord[]> {
  return listEntriesInRange(database, 'eggRecord', henId, range);
}

export interface EggOverview {
  month: YearMonth;
  totals: EggTotals;
  /** The months of the year that `month` is in. */
  months: EggMonth[];
  /** The records of `month`. */
  records: EggRecord[];
}

export async function getEggOverview(
  context: ServiceContext,
  hen: Hen,
  month: YearMonth,
  today: LocalDate,
): Promise<EggOverview> {
  return {
    month,
    totals: await getEggTotals(context, hen.id, today),
    months: (await getEggYear(context, hen, getYear(month), today)).months,
    records: await listEggRecords(context, hen.id, getMonthRange(month)),
  };
}
