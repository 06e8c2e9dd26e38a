import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { DateRange } from '../domain/dates';
import type { EntryType, RecordsByType } from '../domain/records';

/** Returns a hen's entries of `type` in `range`, newest first. */
export async function listEntriesInRange<Type extends EntryType>(
  database: Database,
  type: Type,
  henId: string,
  { start, end }: DateRange,
): Promise<RecordsByType[Type][]> {
  const { rows } = await sql<RecordsByType[Type]>`
    SELECT * FROM ${sql.table(type)}
    WHERE henId = ${henId} AND date BETWEEN ${start} AND ${end}
    ORDER BY date DESC, updatedAt DESC
  `.execute(database);
  return rows;
}
