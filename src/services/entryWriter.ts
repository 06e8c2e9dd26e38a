import { sql } from 'kysely';
import {
  createRecordId,
  insertRecord,
  updateRecord,
} from '../database/recordStore';
import { assertEntryDate } from '../domain/dateRules';
import type { LocalDate } from '../domain/dates';
import type { EntryType, Hen, RecordsByType } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { requireHen } from './henService';
import type { WriteScope } from './serviceContext';

export interface SaveEntryRequest<Input> {
  henId: string;
  /** Omitted for a new entry. */
  id?: string;
  input: Input;
}

type EntryFields<Type extends EntryType> = Omit<
  RecordsByType[Type],
  'id' | 'henId'
> & { date: LocalDate };

interface EntryTarget<Type extends EntryType> {
  hen: Hen;
  /** Undefined for a new entry. */
  stored?: RecordsByType[Type];
}

async function loadTarget<Type extends EntryType>(
  { transaction }: WriteScope,
  type: Type,
  { henId, id }: SaveEntryRequest<unknown>,
): Promise<EntryTarget<Type>> {
  const hen = await requireHen(transaction, henId);
  if (id === undefined) {
    if (hen.status !== 'active') {
      throw new RuleError(
        `${hen.name} is archived, so her journal takes no new entries.`,
      );
    }
    return { hen };
  }
  const { rows } = await sql<RecordsByType[Type]>`
    SELECT * FROM ${sql.table(type)} WHERE id = ${id} AND henId = ${henId}
  `.execute(transaction);
  if (rows.length === 0) {
    throw new RuleError('This entry is no longer in her journal.');
  }
  return { hen, stored: rows[0] };
}

/**
 * Inserts or updates an entry under the rules that all entry types share, and returns its id.
 * `buildFields` applies the rules of `type` and returns the fields to store.
 */
export async function writeEntry<Type extends EntryType>(
  scope: WriteScope,
  type: Type,
  request: SaveEntryRequest<unknown>,
  buildFields: (
    target: EntryTarget<Type>,
  ) => EntryFields<Type> | Promise<EntryFields<Type>>,
): Promise<string> {
  const { transaction, now, today } = scope;
  const { hen, stored } = await loadTarget(scope, type, request);
  const fields = await buildFields({ hen, stored });
  if (fields.date !== stored?.date) {
    assertEntryDate(hen, fields.date, today);
  }
  const record = {
    ...fields,
    id: stored?.id ?? createRecordId(),
    henId: hen.id,
  } as RecordsByType[Type];
  await (stored ? updateRecord : insertRecord)(transaction, type, record, now);
  return record.id;
}
