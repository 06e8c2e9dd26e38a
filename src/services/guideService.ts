import { sql } from 'kysely';
import type { Database } from '../database/schema';
import {
  getLaterDate,
  getYear,
  getYearRange,
  shiftDate,
  type LocalDate,
} from '../domain/dates';
import {
  ENTRY_TYPES,
  type EntryType,
  type HealthEntry,
  type Hen,
  type JournalEntry,
} from '../domain/records';
import { RuleError } from '../domain/ruleError';
import type { WeightUnit } from '../domain/weight';
import {
  EGG_HISTORY_DAYS,
  OBSERVATION_HISTORY_DAYS,
  type EggFacts,
  type GuideLine,
  type ObservationReading,
} from '../guide/facts';
import { selectComparisonLine, selectGuideLine } from '../guide/guideLine';
import { listEggDays, selectEggSum } from './eggService';
import { selectObservations } from './observationService';
import type { ServiceContext } from './serviceContext';

export type { GuideLine };

/** A resolved broody entry explains a laying pause for this long. */
const RESOLVED_HISTORY_DAYS = 60;

/**
 * A health entry also counts on the day that it was resolved, so that the guide answers the resolution.
 * Among observations, the latest is the one with the latest time, whichever was written last.
 */
async function findLatestEntry(
  database: Database,
  henId: string,
): Promise<JournalEntry | null> {
  const candidates = ENTRY_TYPES.map(type => {
    const henEntries = sql`${sql.table(type)} WHERE henId = ${henId}`;
    return sql`
      SELECT ${type} AS type, id, date, updatedAt FROM ${henEntries}
      AND date = (SELECT max(date) FROM ${henEntries})`;
  });
  const { rows } = await sql<{ type: EntryType; id: string }>`
    ${sql.join(candidates, sql` UNION ALL `)}
    UNION ALL
    SELECT 'healthEntry', id, resolvedAt, updatedAt FROM healthEntry
    WHERE henId = ${henId} AND status = 'resolved'
    ORDER BY date DESC, updatedAt DESC, id LIMIT 1
  `.execute(database);
  if (rows.length === 0) {
    return null;
  }
  const { type, id } = rows[0];
  const record =
    type === 'observation'
      ? await selectObservations(database, henId)
          .orderBy('at', 'desc')
          .limit(1)
          .executeTakeFirst()
      : await database
          .selectFrom(type)
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirst();
  return record ? ({ type, record } as JournalEntry) : null;
}

function listReadings(
  database: Database,
  henId: string,
  end: LocalDate,
): Promise<ObservationReading[]> {
  return database
    .selectFrom('observation')
    .select(['id', 'date', 'at', 'combColour', 'moultStage', 'cropState'])
    .where('henId', '=', henId)
    .where(eb =>
      eb.between('date', shiftDate(end, -OBSERVATION_HISTORY_DAYS), end),
    )
    .orderBy('date', 'desc')
    .orderBy('at', 'desc')
    .execute();
}

function listCurrentHealthEntries(
  database: Database,
  henId: string,
  date: LocalDate,
): Promise<HealthEntry[]> {
  return database
    .selectFrom('healthEntry')
    .selectAll()
    .where('henId', '=', henId)
    .where(eb =>
      eb('status', '=', 'open').or(
        'resolvedAt',
        '>=',
        shiftDate(date, -RESOLVED_HISTORY_DAYS),
      ),
    )
    .orderBy('date', 'desc')
    .orderBy('updatedAt', 'desc')
    .execute();
}

/** Leaves out the lifetime flag sums of `getEggTotals`, which are most of its cost. */
async function getEggFacts(
  context: ServiceContext,
  henId: string,
  today: LocalDate,
): Promise<EggFacts> {
  const thisYear = getYearRange(getYear(today));
  const henEggs = sql`eggRecord WHERE henId = ${henId}`;
  const { rows } = await sql<Omit<EggFacts, 'recentDays'>>`
    SELECT
      (SELECT total(count) FROM ${henEggs}) AS lifetimeCount,
      ${selectEggSum(henId, thisYear)} AS thisYearCount,
      (SELECT min(date) FROM ${henEggs}) AS firstDate,
      (SELECT max(date) FROM ${henEggs} AND date < lastDate) AS previousDate,
      lastDate
    FROM (SELECT max(date) AS lastDate FROM ${henEggs})
  `.execute(context.database);
  const { lastDate } = rows[0];
  const recentDays =
    lastDate === null
      ? []
      : await listEggDays(context, henId, {
          start: shiftDate(lastDate, 1 - EGG_HISTORY_DAYS),
          end: lastDate,
        });
  return { ...rows[0], recentDays };
}

/** Returns the line at the top of a hen's page. */
export async function getGuideLine(
  context: ServiceContext,
  hen: Hen,
  today: LocalDate,
  unit: WeightUnit,
): Promise<GuideLine> {
  const { database } = context;
  const latestEntry = await findLatestEntry(database, hen.id);
  // An entry can be dated after `today` when the keeper has travelled west.
  const end = getLaterDate(today, latestEntry?.record.date ?? today);
  return selectGuideLine({
    hen,
    today,
    unit,
    latestEntry,
    eggs: await getEggFacts(context, hen.id, today),
    observations: await listReadings(database, hen.id, end),
    healthEntries: await listCurrentHealthEntries(database, hen.id, end),
  });
}

/** Returns the line that compares a saved observation with her earlier ones. */
export async function getObservationComparison(
  { database }: ServiceContext,
  hen: Hen,
  observationId: string,
  today: LocalDate,
  unit: WeightUnit,
): Promise<GuideLine> {
  const observation = await selectObservations(database, hen.id)
    .where('id', '=', observationId)
    .executeTakeFirstOrThrow(
      () => new RuleError('This entry is no longer in her journal.'),
    );
  return selectComparisonLine(
    {
      hen,
      today,
      unit,
      observations: await listReadings(database, hen.id, observation.date),
      healthEntries: await listCurrentHealthEntries(database, hen.id, today),
    },
    observation,
  );
}
