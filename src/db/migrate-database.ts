import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import migrations from './migrations/migrations';
import type { SqlDatabase } from './sql-database';

/** A schema version is the generation time of the last migration, which is how Drizzle orders them. */
const SUPPORTED_SCHEMA_VERSION = Math.max(...migrations.journal.entries.map((entry) => entry.when));

/** 0 for a database that has never been migrated. */
function getSchemaVersion(database: SqlDatabase): number {
  const tables = database.values(
    sql`select 1 from sqlite_master where name = '__drizzle_migrations'`,
  );
  if (tables.length === 0) return 0;
  const [row] = database.values(sql`select max(created_at) from __drizzle_migrations`);
  return Number(row?.[0] ?? 0);
}

export function hasNewerSchema(database: SqlDatabase): boolean {
  return getSchemaVersion(database) > SUPPORTED_SCHEMA_VERSION;
}

/** Applies the outstanding migrations in one transaction, then enables foreign keys. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  if (hasNewerSchema(database)) {
    throw new Error(
      `Schema version must be at most ${SUPPORTED_SCHEMA_VERSION}, received ${getSchemaVersion(database)}`,
    );
  }
  // With foreign keys on, a migration that rebuilds a table would cascade its DROP to child rows.
  database.run(sql`pragma foreign_keys = off`);
  // This migrator reads bundled SQL strings and uses nothing specific to the Expo driver.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run(sql`pragma foreign_keys = on`);
}
