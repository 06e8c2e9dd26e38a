import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type {
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../platform/sqlConnection';
import { BOOLEAN_COLUMNS } from './schema';

function encodeParameter(parameter: unknown): SqlValue {
  return typeof parameter === 'boolean'
    ? Number(parameter)
    : (parameter as SqlValue);
}

function decodeBooleans(rows: SqlRow[]): void {
  const columns = BOOLEAN_COLUMNS.filter(
    column => rows.length > 0 && column in rows[0],
  );
  for (const row of rows) {
    for (const column of columns) {
      row[column] = row[column] === 1;
    }
  }
}

/** Lends the single SQLite connection to one caller at a time, so that no query joins another caller's transaction. */
export class SingleConnectionDriver implements Driver, DatabaseConnection {
  private isLocked = false;
  private readonly waitQueue: Array<() => void> = [];

  constructor(private readonly connection: SqlConnection) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    if (this.isLocked) {
      await new Promise<void>(resolve => this.waitQueue.push(resolve));
    }
    this.isLocked = true;
    return this;
  }

  async releaseConnection(): Promise<void> {
    const resumeNextCaller = this.waitQueue.shift();
    this.isLocked = resumeNextCaller !== undefined;
    resumeNextCaller?.();
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const rows = await this.connection.execute(
      query.sql,
      query.parameters.map(encodeParameter),
    );
    decodeBooleans(rows);
    return { rows: rows as Row[] };
  }

  streamQuery(): never {
    throw new Error('SingleConnectionDriver does not support streamQuery');
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('BEGIN'));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('COMMIT'));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('ROLLBACK'));
  }

  destroy(): Promise<void> {
    return this.connection.close();
  }
}
