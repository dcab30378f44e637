import type { Settings } from '@/domain/settings';

import { activeJob, settings } from './schema/state-tables';
import type { SqlDatabase } from './sql-database';
import { upsertRow } from './upsert-row';

export function getSettings(database: SqlDatabase): Partial<Settings> {
  const rows = database.select().from(settings).all();
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function saveSettings(database: SqlDatabase, changes: Partial<Settings>): void {
  for (const [key, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    upsertRow(database, settings, [settings.key], { key, value: JSON.stringify(value) });
  }
}

export function getActiveJobId(database: SqlDatabase): string | null {
  return database.select().from(activeJob).get()?.jobId ?? null;
}

export function saveActiveJobId(database: SqlDatabase, jobId: string): void {
  database.delete(activeJob).run();
  database.insert(activeJob).values({ jobId }).run();
}
