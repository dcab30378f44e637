import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import { openSqlStores } from '@/db/open-sql-stores';
import type { SqlDatabase } from '@/db/sql-database';
import type { Stores } from '@/db/store-types';

const DATABASE_NAME = 'footing.db';

type Cursor = SQLiteExecuteSyncResult<unknown>;
type BufferedResult = Pick<Cursor, 'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'>;

function executeAndFinalize(
  statement: SQLiteStatement,
  execute: (statement: SQLiteStatement) => Cursor,
): BufferedResult {
  try {
    const cursor = execute(statement);
    const rows = cursor.getAllSync();
    return {
      changes: cursor.changes,
      lastInsertRowId: cursor.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Drizzle's Expo driver calls only `prepareSync`, and never finalizes the statement. SQLite would
 * then keep a copy of every bound value until the connection closes: in a backup, every photo.
 */
export function createDrizzleDatabase(connection: SQLiteDatabase): SqlDatabase {
  const client = {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        executeAndFinalize(connection.prepareSync(source), (statement) =>
          statement.executeSync(params),
        ),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        executeAndFinalize(connection.prepareSync(source), (statement) =>
          statement.executeForRawResultSync(params),
        ),
    }),
  };
  return drizzle(client as unknown as SQLiteDatabase);
}

export async function openDeviceStores(): Promise<Stores> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await openSqlStores(createDrizzleDatabase(connection));
  } catch (error) {
    // expo-sqlite caches open connections by path, so Retry would otherwise receive this one.
    await connection.closeAsync();
    throw error;
  }
}
