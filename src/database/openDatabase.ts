import {
  Kysely,
  Migrator,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type Migration,
} from 'kysely';
import type { SqlConnection } from '../platform/sqlConnection';
import { SingleConnectionDriver } from './driver';
import { MIGRATIONS } from './migrations';
import type { Database, DatabaseSchema } from './schema';

/** SQLite can roll back DDL, but Kysely's adapter reports that it cannot. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

async function prepareDatabase(
  database: Database,
  migrations: Record<string, Migration>,
): Promise<void> {
  // Overwrites deleted content, so that it cannot be read from free pages.
  await sql`PRAGMA secure_delete = ON`.execute(database);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}

/** Applies pending migrations in one transaction. On failure it closes `connection` and leaves the data unchanged. */
export async function openDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = new Kysely<DatabaseSchema>({
    dialect: {
      createAdapter: () => new TransactionalSqliteAdapter(),
      createDriver: () => new SingleConnectionDriver(connection),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  try {
    await prepareDatabase(database, migrations);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}
