import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { SqlDatabase } from './sql-database';

/** Updates in place on a conflict. INSERT OR REPLACE would cascade a delete to the child rows. */
export function upsertRow<Table extends SQLiteTable>(
  database: SqlDatabase,
  table: Table,
  keyColumns: SQLiteColumn[],
  row: Table['$inferInsert'],
): void {
  database.insert(table).values(row).onConflictDoUpdate({ target: keyColumns, set: row }).run();
}
