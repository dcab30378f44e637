import type { SqlDatabase } from '@/db/sql-database';

/** An open SQLite file in the cache directory. */
interface TemporaryDatabaseFile {
  database: SqlDatabase;
  /** Closes and deletes the file. May be called more than once, and after `close`. */
  discard(): Promise<void>;
}

export interface NewBackupFile extends TemporaryDatabaseFile {
  /** Closes the connection and resolves with the file's URI. */
  close(): Promise<string>;
}

/** A private copy of the user's file. It is opened unread, so any content is accepted. */
export interface PickedBackupFile extends TemporaryDatabaseFile {
  size_bytes: number;
}

export interface BackupFilesService {
  /** Creates an empty database, and deletes the one that the previous call created. */
  createFile(fileName: string): Promise<NewBackupFile>;
  /** Opens the document picker for any file type. Resolves with null when cancelled. */
  pickFile(): Promise<PickedBackupFile | null>;
  calculateSha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}
