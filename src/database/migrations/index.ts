import type { Migration } from 'kysely';
import { initialMigration } from './0001-initial';

/** Applied in key order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-initial': initialMigration,
};
