import { getMany, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';
import { createSqlJsConnection } from '../standIns/sqlJsConnection';
import { getPreviewSettings } from './previewSettings';

const KEY_PREFIX = 'transaction:';
const READ_ONLY_STATEMENT = /^\s*(select|with|pragma)\b/i;

type Statement = [sql: string, parameters: SqlValue[]];

/** SQLite in memory. Each committed transaction is appended to IndexedDB and replayed after a reload. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  if (getPreviewSettings().isDatabaseUnavailable) {
    throw new Error('The preview setting isDatabaseUnavailable is true');
  }
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = createSqlJsConnection(new Database());
  const storedKeys = (await keys<string>()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const transactions = await getMany<Statement[]>(storedKeys);
  for (const [sql, parameters] of transactions.flatMap(
    statements => statements ?? [],
  )) {
    await connection.execute(sql, parameters);
  }

  let transactionCount = storedKeys.length;
  let pendingStatements: Statement[] = [];
  let isInTransaction = false;
  return {
    close: connection.close,
    async execute(sql, parameters) {
      const rows = await connection.execute(sql, parameters);
      if (READ_ONLY_STATEMENT.test(sql)) {
        return rows;
      }
      pendingStatements.push([sql, parameters]);
      isInTransaction =
        sql === 'BEGIN' ||
        (isInTransaction && sql !== 'COMMIT' && sql !== 'ROLLBACK');
      if (!isInTransaction) {
        const statements = pendingStatements;
        pendingStatements = [];
        await set(
          KEY_PREFIX + String(transactionCount++).padStart(9, '0'),
          statements,
        );
      }
      return rows;
    },
  };
}
