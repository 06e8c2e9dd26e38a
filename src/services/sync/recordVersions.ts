import { sql, type Expression, type SqlBool } from 'kysely';
import type { RecordData, SyncRecord } from '../../api/syncRecord';
import { withCommonColumns } from '../../database/recordStore';
import type { Database, SyncColumns } from '../../database/schema';
import { RECORD_TYPES, type RecordType } from '../../domain/records';

export type RecordReference = Pick<SyncRecord, 'type' | 'id'>;

/** The phone's copy of a record, live or deleted. */
export interface LocalVersion {
  record: SyncRecord;
  dirty: boolean;
}

/** The columns of a record's `data`. The type makes tsc reject a missing or unknown one. */
const DATA_COLUMNS: {
  [Type in RecordType]: Record<keyof RecordData<Type>, true>;
} = {
  hen: {
    name: true,
    breed: true,
    hatchDate: true,
    temperament: true,
    temperamentNote: true,
    note: true,
    status: true,
    statusDate: true,
    createdAt: true,
  },
  eggRecord: {
    henId: true,
    date: true,
    count: true,
    softShell: true,
    doubleYolk: true,
    abnormal: true,
    note: true,
  },
  observation: {
    henId: true,
    date: true,
    at: true,
    combColour: true,
    combNote: true,
    weightG: true,
    moultStage: true,
    cropState: true,
    note: true,
  },
  healthEntry: {
    henId: true,
    date: true,
    symptomCode: true,
    text: true,
    vetFlag: true,
    status: true,
    resolvedAt: true,
  },
  careEntry: { henId: true, date: true, type: true, item: true, amount: true },
  coopTask: { kind: true, intervalDays: true },
  coopLog: { kind: true, date: true, note: true },
  photo: {
    ownerType: true,
    ownerId: true,
    takenAt: true,
    width: true,
    height: true,
  },
};

export function listDataColumns(type: RecordType): string[] {
  return Object.keys(DATA_COLUMNS[type]);
}

/** Copies the synced fields of `source` in a fixed order, without local or unknown ones. */
export function pickData(
  type: RecordType,
  source: object,
): Record<string, unknown> {
  const fields = source as Record<string, unknown>;
  return Object.fromEntries(
    listDataColumns(type).map(column => [column, fields[column]]),
  );
}

/** Omits empty groups, and any type that this version of the app does not know. */
export function groupByType<Item extends RecordReference>(
  items: Item[],
): Array<[RecordType, Item[]]> {
  return RECORD_TYPES.map((type): [RecordType, Item[]] => [
    type,
    items.filter(item => item.type === type),
  ]).filter(([, group]) => group.length > 0);
}

export function listIds(references: RecordReference[]): string[] {
  return references.map(reference => reference.id);
}

/** Matches the ids of `references`. One JSON parameter is much cheaper to build and bind than one parameter per id. */
export function matchIds(references: RecordReference[]): Expression<SqlBool> {
  const ids = JSON.stringify(listIds(references));
  return sql`id IN (SELECT value FROM json_each(${ids}))`;
}

function toLocalVersion(
  type: RecordType,
  row: { id: string } & SyncColumns,
  deleted: boolean,
): LocalVersion {
  const record = {
    type,
    id: row.id,
    updatedAt: new Date(row.updatedAt).toISOString(),
    deleted,
    data: deleted ? null : pickData(type, row),
  } as SyncRecord;
  return { record, dirty: row.dirty };
}

/** Reads those of `references` that the phone holds. Call it inside a transaction, since a delete moves a record between tables. */
export async function readLocalVersions(
  transaction: Database,
  references: RecordReference[],
): Promise<LocalVersion[]> {
  const versions: LocalVersion[] = [];
  for (const [type, group] of groupByType(references)) {
    const liveRows = await withCommonColumns(transaction)
      .selectFrom(type)
      .selectAll()
      .where(matchIds(group))
      .execute();
    const tombstones = await transaction
      .selectFrom('tombstone')
      .selectAll()
      .where('type', '=', type)
      .where(matchIds(group))
      .execute();
    versions.push(
      ...liveRows.map(row => toLocalVersion(type, row, false)),
      ...tombstones.map(row => toLocalVersion(type, row, true)),
    );
  }
  return versions;
}
