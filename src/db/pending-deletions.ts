import { inArray } from 'drizzle-orm';

import { splitIntoBatches } from './batches';
import { pendingDeletions } from './schema/state-tables';
import type { SqlDatabase } from './sql-database';

export function listPendingDeletions(database: SqlDatabase): string[] {
  const rows = database.select().from(pendingDeletions).orderBy(pendingDeletions.fileName).all();
  return rows.map((row) => row.fileName);
}

export function addPendingDeletions(database: SqlDatabase, fileNames: string[]): void {
  for (const batch of splitIntoBatches(fileNames)) {
    const rows = batch.map((fileName) => ({ fileName }));
    database.insert(pendingDeletions).values(rows).onConflictDoNothing().run();
  }
}

export function removePendingDeletions(database: SqlDatabase, fileNames: string[]): void {
  for (const batch of splitIntoBatches(fileNames)) {
    database.delete(pendingDeletions).where(inArray(pendingDeletions.fileName, batch)).run();
  }
}

/** Records that rows which referred to `oldFileNames` now refer to `newFileNames`. */
export function replaceFileReferences(
  database: SqlDatabase,
  oldFileNames: string[],
  newFileNames: string[],
): void {
  addPendingDeletions(database, oldFileNames);
  removePendingDeletions(database, newFileNames);
}
