// These tables have rows only in a backup file.

import { blob, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row, written last. It is read before migrating, so its columns must never change. */
export const backupManifest = sqliteTable('backup_manifest', {
  createdAt: integer('created_at').notNull(),
  checksum: text('checksum').notNull(),
});

export const backupFiles = sqliteTable('backup_files', {
  fileName: text('file_name').primaryKey(),
  checksum: text('checksum').notNull(),
  // The last column, so that reading the others loads none of its overflow pages.
  bytes: blob('bytes', { mode: 'buffer' }).$type<Uint8Array>().notNull(),
});
