import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import { assertNotFuture } from '../domain/dateRules';
import type { LocalDate } from '../domain/dates';
import { findMoultBands, type MoultBand } from '../domain/moult';
import {
  hasFindings,
  observationSchema,
  type ObservationInput,
} from '../domain/observation';
import { RuleError } from '../domain/ruleError';
import { writeEntry, type SaveEntryRequest } from './entryWriter';
import {
  runWriteWithPhoto,
  selectPhotoId,
  type PhotoChange,
} from './photoService';
import type { ServiceContext } from './serviceContext';

export interface SaveObservationRequest
  extends SaveEntryRequest<ObservationInput> {
  photo?: PhotoChange;
}

function selectPreviousWeighing<Value>(
  column: 'weightG' | 'date',
): RawBuilder<Value | null> {
  return sql`(
    SELECT earlier.${sql.ref(column)} FROM observation AS earlier
    WHERE earlier.henId = observation.henId AND earlier.at < observation.at
      AND earlier.weightG IS NOT NULL
    ORDER BY earlier.at DESC LIMIT 1
  )`;
}

/** Selects a hen's observations as `ObservationDetail` rows. */
export function selectObservations(database: Database, henId: string) {
  return database
    .selectFrom('observation')
    .selectAll()
    .select([
      selectPhotoId('observation.id').as('photoId'),
      selectPreviousWeighing<number>('weightG').as('previousWeightG'),
      selectPreviousWeighing<LocalDate>('date').as('previousWeightDate'),
    ])
    .where('henId', '=', henId);
}

/** Returns the moults of her whole history, oldest first. */
export async function listMoultBands(
  { database }: ServiceContext,
  henId: string,
): Promise<MoultBand[]> {
  const observations = await database
    .selectFrom('observation')
    .select(['date', 'moultStage'])
    .where('henId', '=', henId)
    .where('moultStage', 'is not', null)
    .orderBy('date')
    .orderBy('at')
    .execute();
  return findMoultBands(observations);
}

async function hasStoredPhoto(
  database: Database,
  ownerId: string,
): Promise<boolean> {
  return (
    (await database
      .selectFrom('photo')
      .select('id')
      .where('ownerId', '=', ownerId)
      .executeTakeFirst()) !== undefined
  );
}

/** Resolves to the observation's id. */
export function saveObservation(
  context: ServiceContext,
  request: SaveObservationRequest,
): Promise<string> {
  const { photo } = request;
  return runWriteWithPhoto(context, 'observation', photo, scope =>
    writeEntry(scope, 'observation', request, async ({ stored }) => {
      const input = observationSchema.parse(request.input);
      const hasPhoto =
        stored && photo === undefined
          ? await hasStoredPhoto(scope.transaction, stored.id)
          : Boolean(photo);
      if (!hasFindings(input) && !hasPhoto) {
        throw new RuleError(
          'There is nothing to save yet. Add one thing you saw, or a photo.',
        );
      }
      if (input.at !== stored?.at && input.at > scope.now.toISOString()) {
        assertNotFuture(input.date, scope.today);
        throw new RuleError(
          'That time has not come yet. Choose an earlier one.',
          'date',
        );
      }
      return input;
    }),
  );
}
