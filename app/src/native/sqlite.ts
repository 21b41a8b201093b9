import { open } from '@op-engineering/op-sqlite';
import { memoize } from 'es-toolkit';
import type { SqlDatabase, SqlValue } from '../types/device.type';

export const openSqliteDatabase = memoize(
  async (name: string): Promise<SqlDatabase> => {
    const connection = open({ name: `${name}.sqlite` });
    connection.executeSync('PRAGMA journal_mode = WAL');
    // A committed entry must survive a power loss.
    connection.executeSync('PRAGMA synchronous = FULL');
    return {
      // The caller's SQL determines the row type.
      execute: <Row>(sql: string, values?: SqlValue[]) =>
        connection.executeSync(sql, values).rows as Row[],
    };
  },
);
