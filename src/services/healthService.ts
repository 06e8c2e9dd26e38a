import { findSymptom } from '../constants/symptoms';
import { getLaterDate, type DateRange } from '../domain/dates';
import { healthSchema, type HealthInput } from '../domain/health';
import type { HealthEntry } from '../domain/records';
import { listEntriesInRange } from './entryReader';
import { writeEntry, type SaveEntryRequest } from './entryWriter';
import { runWrite, type ServiceContext } from './serviceContext';

/** Resolves to the entry's id. Saving with another `status` resolves or reopens it. */
export function saveHealthEntry(
  context: ServiceContext,
  request: SaveEntryRequest<HealthInput>,
): Promise<string> {
  return runWrite(context, scope =>
    writeEntry(scope, 'healthEntry', request, ({ stored }) => {
      const input = healthSchema.parse(request.input);
      // An entry that is new and already resolved describes the past, not a recovery today.
      const resolvedAt = stored ? stored.resolvedAt ?? scope.today : input.date;
      const isSameSymptom =
        stored !== undefined && stored.symptomCode === input.symptomCode;
      return {
        ...input,
        vetFlag: isSameSymptom
          ? stored.vetFlag
          : findSymptom(input.symptomCode)?.vetWorthy ?? false,
        // An entry that is moved past its resolution date resolves on its new date.
        resolvedAt:
          input.status === 'open' ? null : getLaterDate(resolvedAt, input.date),
      };
    }),
  );
}

/** Returns her entries in `range`, newest first. */
export function listHealthEntries(
  { database }: ServiceContext,
  henId: string,
  range: DateRange,
): Promise<HealthEntry[]> {
  return listEntriesInRange(database, 'healthEntry', henId, range);
}

export interface HealthSummary {
  /** Vet-flagged entries first, then newest first. */
  openEntries: HealthEntry[];
  hasResolvedEntries: boolean;
}

export async function getHealthSummary(
  { database }: ServiceContext,
  henId: string,
): Promise<HealthSummary> {
  const entries = database
    .selectFrom('healthEntry')
    .selectAll()
    .where('henId', '=', henId);
  return {
    openEntries: await entries
      .where('status', '=', 'open')
      .orderBy('vetFlag', 'desc')
      .orderBy('date', 'desc')
      .execute(),
    hasResolvedEntries:
      (await entries.where('status', '=', 'resolved').limit(1).execute())
        .length > 0,
  };
}
