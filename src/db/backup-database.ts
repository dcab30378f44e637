// Queries on a backup file. docs/data.md describes the format.

import { eq, sql } from 'drizzle-orm';

import { backupFiles, backupManifest } from './schema/backup-tables';
import type { SqlDatabase } from './sql-database';

/** "FOOT" in ASCII. */
const BACKUP_APPLICATION_ID = 0x464f4f54;

export type BackupManifest = typeof backupManifest.$inferSelect;

export interface BackupFileEntry {
  fileName: string;
  checksum: string;
  size_bytes: number;
}

export interface TableDefinition {
  name: string;
  createStatement: string;
  /** Without the blob columns. */
  columnNames: string[];
  hasBlobColumn: boolean;
}

function readPragma(database: SqlDatabase, name: string): number {
  return Number(database.values(sql.raw(`pragma ${name}`))[0]?.[0]);
}

export function initialiseBackupDatabase(database: SqlDatabase): void {
  // An interrupted backup is discarded, so it needs no flush to disk after each photo.
  database.run(sql`pragma journal_mode = memory`);
  database.run(sql`pragma synchronous = off`);
  database.run(sql.raw(`pragma application_id = ${BACKUP_APPLICATION_ID}`));
}

/** Throws for a SQLite file that is too damaged to read. */
export function isBackupDatabase(database: SqlDatabase): boolean {
  try {
    return readPragma(database, 'application_id') === BACKUP_APPLICATION_ID;
  } catch (error) {
    // Neither driver exposes the result code SQLITE_NOTADB, only its message.
    if (String(error).includes('file is not a database')) return false;
    throw error;
  }
}

export function getExpectedFileSize(database: SqlDatabase): number {
  return readPragma(database, 'page_count') * readPragma(database, 'page_size');
}

export function getManifest(database: SqlDatabase): BackupManifest | null {
  return database.select().from(backupManifest).get() ?? null;
}

export function saveManifest(database: SqlDatabase, manifest: BackupManifest): void {
  database.delete(backupManifest).run();
  database.insert(backupManifest).values(manifest).run();
}

export function insertFile(database: SqlDatabase, file: typeof backupFiles.$inferInsert): void {
  database.insert(backupFiles).values(file).run();
}

export function listFileEntries(database: SqlDatabase): BackupFileEntry[] {
  const { fileName, checksum, bytes } = backupFiles;
  const size_bytes = sql<number>`length(${bytes})`;
  return database.select({ fileName, checksum, size_bytes }).from(backupFiles).all();
}

export function readFileBytes(database: SqlDatabase, fileName: string): Uint8Array {
  // values() skips Drizzle's blob mapping, which needs the Buffer global that Hermes lacks.
  const [row] = database
    .select({ bytes: backupFiles.bytes })
    .from(backupFiles)
    .where(eq(backupFiles.fileName, fileName))
    .values();
  if (!row) throw new Error(`backup_files has no row for fileName ${fileName}`);
  return row[0];
}

/** Reads the file's own schema, so it works on a backup of any version. */
export function listTables(database: SqlDatabase): TableDefinition[] {
  return database
    .values<[string, string]>(
      sql`select name, sql from sqlite_master where type = 'table' order by name`,
    )
    .map(([name, createStatement]) => {
      const columns = database.values<[string, number]>(
        sql`select name, lower(type) = 'blob' from pragma_table_info(${name}) order by cid`,
      );
      const columnNames = columns.flatMap(([columnName, isBlob]) => (isBlob ? [] : columnName));
      return {
        name,
        createStatement,
        columnNames,
        hasBlobColumn: columnNames.length < columns.length,
      };
    });
}

export function countRows(database: SqlDatabase, table: TableDefinition): number {
  return Number(database.values(sql`select count(*) from ${sql.identifier(table.name)}`)[0]?.[0]);
}

export function countAllRows(database: SqlDatabase): number {
  return listTables(database).reduce((rowCount, table) => rowCount + countRows(database, table), 0);
}

/** Whether the table's pages are well formed and its indexes agree with its rows. */
export function passesIntegrityCheck(database: SqlDatabase, table: TableDefinition): boolean {
  return (
    database.values(sql`pragma integrity_check(${sql.identifier(table.name)})`)[0]?.[0] === 'ok'
  );
}

/** Each row is its rowid, then the values of `table.columnNames`. */
export function readRawRows(
  database: SqlDatabase,
  table: TableDefinition,
  { afterRowId, limit }: { afterRowId: number; limit: number },
): [number, ...unknown[]][] {
  const columns = sql.join(
    table.columnNames.map((name) => sql.identifier(name)),
    sql`, `,
  );
  return database.values(sql`
    select rowid, ${columns} from ${sql.identifier(table.name)}
    where rowid > ${afterRowId} order by rowid limit ${limit}`);
}
