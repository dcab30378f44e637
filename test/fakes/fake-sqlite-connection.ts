import type { SQLiteDatabase } from 'expo-sqlite';
import type { BindParams } from 'sql.js';

import { createSqlJsDatabase } from '../support/sql-js';

/** The part of expo-sqlite's connection that the device adapters use, on sql.js. */
export async function createFakeSqliteConnection(bytes?: Uint8Array) {
  const { sqlite } = await createSqlJsDatabase(bytes);
  let openStatementCount = 0;

  function prepareSync(source: string) {
    const statement = sqlite.prepare(source);
    openStatementCount++;

    function executeStatement(params: BindParams, readRow: () => unknown) {
      const rows: unknown[] = [];
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
      return { changes: sqlite.getRowsModified(), lastInsertRowId: 0, getAllSync: () => rows };
    }

    return {
      executeSync: (params: BindParams) => executeStatement(params, () => statement.getAsObject()),
      executeForRawResultSync: (params: BindParams) =>
        executeStatement(params, () => statement.get()),
      finalizeSync() {
        statement.free();
        openStatementCount--;
      },
    };
  }

  const connection = { prepareSync, closeAsync: jest.fn() } as unknown as SQLiteDatabase;
  return { connection, countOpenStatements: () => openStatementCount };
}
