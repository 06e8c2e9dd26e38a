import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlRow } from '../../src/platform/sqlConnection';

/** Adapts SQLite compiled to WebAssembly. `close` keeps the data, like closing a database file. */
export function createSqlJsConnection(sqlite: SqlJsDatabase): SqlConnection {
  return {
    async execute(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const columns = statement.getColumnNames();
        const rows: SqlRow[] = [];
        while (statement.step()) {
          const row: SqlRow = {};
          statement.get().forEach((value, index) => {
            row[columns[index]] = value;
          });
          rows.push(row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {},
  };
}
