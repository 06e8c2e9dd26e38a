import { careSchema, type CareInput } from '../domain/care';
import { CARE_TYPES, type CareEntry, type CareType } from '../domain/records';
import { writeEntry, type SaveEntryRequest } from './entryWriter';
import { runWrite, type ServiceContext } from './serviceContext';

const SCANNED_ENTRY_COUNT = 30;
const RECENT_ITEM_COUNT = 5;

export interface CareSummary {
  type: CareType;
  latest: CareEntry | null;
  /** Distinct items, newest first, each with the amount last given. */
  recentItems: Array<{ item: string; amount: string | null }>;
}

/** Resolves to the entry's id. */
export function saveCareEntry(
  context: ServiceContext,
  request: SaveEntryRequest<CareInput>,
): Promise<string> {
  return runWrite(context, scope =>
    writeEntry(scope, 'careEntry', request, () =>
      careSchema.parse(request.input),
    ),
  );
}

function listRecentItems(entries: CareEntry[]): CareSummary['recentItems'] {
  const itemsByKey = new Map<string, CareSummary['recentItems'][number]>();
  for (const { item, amount } of entries) {
    if (item !== null && !itemsByKey.has(item.toLowerCase())) {
      itemsByKey.set(item.toLowerCase(), { item, amount });
    }
  }
  return [...itemsByKey.values()].slice(0, RECENT_ITEM_COUNT);
}

/** Returns one summary for each care type. */
export function listCareSummaries(
  { database }: ServiceContext,
  henId: string,
): Promise<CareSummary[]> {
  return Promise.all(
    CARE_TYPES.map(async type => {
      const entries = await database
        .selectFrom('careEntry')
        .selectAll()
        .where('henId', '=', henId)
        .where('type', '=', type)
        .orderBy('date', 'desc')
        .orderBy('updatedAt', 'desc')
        .limit(SCANNED_ENTRY_COUNT)
        .execute();
      return {
        type,
        latest: entries[0] ?? null,
        recentItems: listRecentItems(entries),
      };
    }),
  );
}
