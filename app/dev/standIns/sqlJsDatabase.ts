import type { Database } from 'sql.js';
import type { SqlDatabase, SqlValue } from '../../src/types/device.type';

/** Runs the phone's SQL on SQLite compiled to WebAssembly. */
export function wrapSqlJsDatabase(connection: Database): SqlDatabase {
  return {
    execute<Row>(sql: string, values?: SqlValue[]) {
      const statement = connection.prepare(sql, values);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          // The caller's SQL determines the row type.
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
