import type { Database } from '../database/schema';
import { getYearRange, type DateRange, type LocalDate } from '../domain/dates';
import type { EggYear } from '../domain/eggStatistics';
import {
  chooseLookbackYears,
  type Lookback,
  type LookbackYears,
} from '../domain/lookback';
import { clipBands } from '../domain/moult';
import { sumValues } from '../domain/numbers';
import type { Hen } from '../domain/records';
import { findFirstEggDate, getEggYear } from './eggService';
import { listHealthEntries } from './healthService';
import { findEntryRange } from './henService';
import { listMoultBands } from './observationService';
import { selectPhotoId } from './photoService';
import type { ServiceContext } from './serviceContext';

function listChartedObservations(
  database: Database,
  henId: string,
  { start, end }: DateRange,
) {
  return database
    .selectFrom('observation')
    .select(['date', 'weightG', selectPhotoId('observation.id').as('photoId')])
    .where('henId', '=', henId)
    .where(eb => eb.between('date', start, end))
    .orderBy('date')
    .orderBy('at')
    .execute();
}

async function countCareEntries(
  database: Database,
  henId: string,
  { start, end }: DateRange,
): Promise<Lookback['careCounts']> {
  const rows = await database
    .selectFrom('careEntry')
    .select(eb => ['type', eb.fn.countAll<number>().as('entryCount')])
    .where('henId', '=', henId)
    .where(eb => eb.between('date', start, end))
    .groupBy('type')
    .execute();
  return {
    feed: 0,
    treat: 0,
    dustBath: 0,
    ...Object.fromEntries(rows.map(row => [row.type, row.entryCount])),
  };
}

export async function getLookbackYears(
  { database }: ServiceContext,
  hen: Hen,
  today: LocalDate,
): Promise<LookbackYears> {
  const entryRange = await findEntryRange(database, hen.id);
  return chooseLookbackYears(hen, entryRange, today);
}

/** Returns a function that reads her years. What consecutive years share is read once, so it must not outlive a write. */
export async function createLookbackReader(
  context: ServiceContext,
  hen: Hen,
  today: LocalDate,
): Promise<(year: number) => Promise<Lookback>> {
  const { database } = context;
  const firstEggDate = await findFirstEggDate(context, hen.id);
  const moultBands = await listMoultBands(context, hen.id);
  const eggsByYear = new Map<number, EggYear>();

  return async year => {
    const range = getYearRange(year);
    const eggs = await getEggYear(context, hen, year, today);
    eggsByYear.set(year, eggs);
    const observations = await listChartedObservations(database, hen.id, range);
    const healthEntries = await listHealthEntries(context, hen.id, range);
    const careCounts = await countCareEntries(database, hen.id, range);
    const entryCounts = [
      eggs.total,
      observations.length,
      healthEntries.length,
      ...Object.values(careCounts),
    ];
    return {
      year,
      hasEntries: sumValues(entryCounts) > 0,
      eggs,
      previousYearEggs:
        eggsByYear.get(year - 1) ??
        (await getEggYear(context, hen, year - 1, today)),
      firstEggDate,
      weighings: observations.flatMap(({ date, weightG }) =>
        weightG === null ? [] : [{ date, weightG }],
      ),
      moultBands: clipBands(moultBands, range),
      combPhotos: observations.flatMap(({ date, photoId }) =>
        photoId === null ? [] : [{ date, photoId }],
      ),
      healthEntries: healthEntries.reverse(),
      careCounts,
    };
  };
}

export async function getLookback(
  context: ServiceContext,
  hen: Hen,
  year: number,
  today: LocalDate,
): Promise<Lookback> {
  const readLookback = await createLookbackReader(context, hen, today);
  return readLookback(year);
}
