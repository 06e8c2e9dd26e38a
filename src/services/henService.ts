import { sql } from 'kysely';
import {
  createRecordId,
  insertRecord,
  updateRecord,
} from '../database/recordStore';
import type { Database } from '../database/schema';
import { assertEntryDate, assertNotFuture } from '../domain/dateRules';
import {
  formatFullDate,
  type DateRange,
  type LocalDate,
} from '../domain/dates';
import {
  archiveSchema,
  henSchema,
  type ArchiveInput,
  type HenInput,
} from '../domain/hen';
import { ENTRY_TYPES, type Hen, type HenProfile } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import {
  runWriteWithPhoto,
  selectPhotoId,
  type PhotoChange,
} from './photoService';
import {
  runWrite,
  type ServiceContext,
  type WriteScope,
} from './serviceContext';

export interface SaveHenRequest {
  /** Omitted for a new hen. */
  id?: string;
  input: HenInput;
  photo?: PhotoChange;
}

export interface HenContentCounts {
  entryCount: number;
  photoCount: number;
}

/** Selects hens in the order that they were added. */
export function selectHens(database: Database) {
  return database
    .selectFrom('hen')
    .selectAll('hen')
    .select(selectPhotoId('hen.id').as('photoId'))
    .orderBy('createdAt')
    .orderBy('id');
}

export async function findHen(
  { database }: ServiceContext,
  id: string,
): Promise<HenProfile | null> {
  return (
    (await selectHens(database).where('id', '=', id).executeTakeFirst()) ?? null
  );
}

export function requireHen(database: Database, id: string): Promise<Hen> {
  return database
    .selectFrom('hen')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new RuleError('This hen is no longer in your journal.'),
    );
}

/** Returns the dates of her first and last entries of any type, or null if she has none. */
export async function findEntryRange(
  database: Database,
  henId: string,
): Promise<DateRange | null> {
  // SQLite answers min and max from the index only when each has its own SELECT.
  const boundaries = ENTRY_TYPES.flatMap(type => [
    sql`SELECT min(date) AS date FROM ${sql.table(
      type,
    )} WHERE henId = ${henId}`,
    sql`SELECT max(date) FROM ${sql.table(type)} WHERE henId = ${henId}`,
  ]);
  const { rows } = await sql<DateRange>`
    SELECT min(date) AS start, max(date) AS "end"
    FROM (${sql.join(boundaries, sql` UNION ALL `)}) HAVING count(date) > 0
  `.execute(database);
  return rows[0] ?? null;
}

export async function countHenContent(
  { database }: ServiceContext,
  henId: string,
): Promise<HenContentCounts> {
  const entryCounts = ENTRY_TYPES.map(
    type =>
      sql`(SELECT count(*) FROM ${sql.table(type)} WHERE henId = ${henId})`,
  );
  const { rows } = await sql<HenContentCounts>`
    SELECT ${sql.join(
      entryCounts,
      sql` + `,
    )} AS entryCount, count(*) AS photoCount FROM photo
    WHERE ownerId = ${henId} OR ownerId IN (SELECT id FROM observation WHERE henId = ${henId})
  `.execute(database);
  return rows[0];
}

async function assertHatchDate(
  { transaction, today }: WriteScope,
  hatchDate: LocalDate,
  stored?: Hen,
): Promise<void> {
  assertNotFuture(hatchDate, today, 'hatchDate');
  if (!stored) {
    return;
  }
  const firstDate =
    (await findEntryRange(transaction, stored.id))?.start ?? stored.statusDate;
  if (firstDate !== null && hatchDate > firstDate) {
    throw new RuleError(
      `Her journal begins on ${formatFullDate(
        firstDate,
      )}. Choose that day or an earlier one.`,
      'hatchDate',
    );
  }
}

/** Resolves to the hen's id. */
export function saveHen(
  context: ServiceContext,
  { id, input, photo }: SaveHenRequest,
): Promise<string> {
  return runWriteWithPhoto(context, 'hen', photo, async scope => {
    const { transaction, now } = scope;
    const fields = henSchema.parse(input);
    const stored =
      id === undefined ? undefined : await requireHen(transaction, id);
    if (fields.hatchDate !== null && fields.hatchDate !== stored?.hatchDate) {
      await assertHatchDate(scope, fields.hatchDate, stored);
    }
    if (stored) {
      await updateRecord(transaction, 'hen', { ...fields, id: stored.id }, now);
      return stored.id;
    }
    const hen: Hen = {
      ...fields,
      id: createRecordId(),
      status: 'active',
      statusDate: null,
      createdAt: now.toISOString(),
    };
    await insertRecord(transaction, 'hen', hen, now);
    return hen.id;
  });
}

/** Resolves to the hen's id. */
export function archiveHen(
  context: ServiceContext,
  { id, input }: { id: string; input: ArchiveInput },
): Promise<string> {
  return runWrite(context, async ({ transaction, now, today }) => {
    const { status, date } = archiveSchema.parse(input);
    const hen = await requireHen(transaction, id);
    if (hen.status !== 'active') {
      throw new RuleError(`${hen.name} is already archived.`);
    }
    assertEntryDate(hen, date, today);
    const entryRange = await findEntryRange(transaction, id);
    if (entryRange !== null && date < entryRange.end) {
      throw new RuleError(
        `Her last entry is on ${formatFullDate(
          entryRange.end,
        )}. Choose that day or a later one, or correct that entry first.`,
        'date',
      );
    }
    await updateRecord(
      transaction,
      'hen',
      { id, status, statusDate: date },
      now,
    );
    return id;
  });
}
