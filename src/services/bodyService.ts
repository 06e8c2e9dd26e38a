import type { NotNull } from 'kysely';
import type { Database } from '../database/schema';
import {
  getLastTwelveMonths,
  type DateRange,
  type LocalDate,
} from '../domain/dates';
import type { MoultBand } from '../domain/moult';
import type { CombPhoto, Observation } from '../domain/records';
import type { Weighing } from '../domain/weight';
import { listMoultBands } from './observationService';
import { selectPhotoId } from './photoService';
import type { ServiceContext } from './serviceContext';

type Finding = 'combColour' | 'weightG' | 'moultStage';

interface LatestFinding<Name extends Finding> {
  date: LocalDate;
  value: NonNullable<Observation[Name]>;
}

export interface BodySummary {
  hasObservations: boolean;
  comb: LatestFinding<'combColour'> | null;
  weight: LatestFinding<'weightG'> | null;
  moult: LatestFinding<'moultStage'> | null;
  /** The twelve months up to her latest weighing. */
  weightHistory: { range: DateRange; weighings: Weighing[] } | null;
  moultBands: MoultBand[];
  /** Newest first. */
  combPhotos: CombPhoto[];
}

function selectHenObservations(database: Database, henId: string) {
  return database.selectFrom('observation').where('henId', '=', henId);
}

export async function findLatestFinding<Name extends Finding>(
  { database }: ServiceContext,
  henId: string,
  name: Name,
): Promise<LatestFinding<Name> | null> {
  const column: Finding = name;
  const row = await selectHenObservations(database, henId)
    .select(eb => ['date', eb.ref(column).as('value')])
    .where(column, 'is not', null)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (row as LatestFinding<Name> | undefined) ?? null;
}

function listWeighings(
  database: Database,
  henId: string,
  range: DateRange,
): Promise<Weighing[]> {
  return selectHenObservations(database, henId)
    .select(['date', 'weightG'])
    .where('weightG', 'is not', null)
    .where(eb => eb.between('date', range.start, range.end))
    .orderBy('date')
    .orderBy('at')
    .$narrowType<{ weightG: NotNull }>()
    .execute();
}

function listCombPhotos(
  database: Database,
  henId: string,
): Promise<CombPhoto[]> {
  return selectHenObservations(database, henId)
    .select(['date', selectPhotoId('observation.id').as('photoId')])
    .where(selectPhotoId('observation.id'), 'is not', null)
    .orderBy('at', 'desc')
    .$narrowType<{ photoId: NotNull }>()
    .execute();
}

export async function getBodySummary(
  context: ServiceContext,
  henId: string,
): Promise<BodySummary> {
  const { database } = context;
  const weight = await findLatestFinding(context, henId, 'weightG');
  const range = weight && getLastTwelveMonths(weight.date);
  return {
    hasObservations:
      (
        await selectHenObservations(database, henId)
          .select('id')
          .limit(1)
          .execute()
      ).length > 0,
    comb: await findLatestFinding(context, henId, 'combColour'),
    weight,
    moult: await findLatestFinding(context, henId, 'moultStage'),
    weightHistory: range && {
      range,
      weighings: await listWeighings(database, henId, range),
    },
    moultBands: await listMoultBands(context, henId),
    combPhotos: await listCombPhotos(database, henId),
  };
}
