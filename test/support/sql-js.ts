import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase } from '@/db/sql-database';

/** An in-memory SQLite database, empty or loaded from a copy of `bytes`. */
export async function createSqlJsDatabase(bytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(bytes && new Uint8Array(bytes));
  const database: SqlDatabase = drizzle(sqlite);
  return { sqlite, database };
}
