import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A Drizzle database or transaction on any synchronous SQLite driver. */
export type SqlDatabase = BaseSQLiteDatabase<'sync', unknown>;
