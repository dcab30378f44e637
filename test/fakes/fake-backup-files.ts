import { createHash } from 'node:crypto';

import type { BackupFilesService } from '@/lib/backup-files';

import { createSqlJsDatabase } from '../support/sql-js';

export interface FakeBackupFiles extends BackupFilesService {
  /** The content of the next picked file. Without it, the picker is cancelled. */
  setNextPickedFile(bytes: Uint8Array): void;
  /** The content of a created file that was closed and not discarded. */
  readFile(uri: string): Uint8Array;
  countOpenFiles(): number;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const closedFiles = new Map<string, Uint8Array>();
  const openConnections = new Set<{ close(): void }>();
  let nextPickedBytes: Uint8Array | null = null;

  function closeConnection(connection: { close(): void }) {
    if (openConnections.delete(connection)) connection.close();
  }

  return {
    async createFile(fileName) {
      closedFiles.clear();
      const uri = `file:///cache/backup/${fileName}`;
      const { sqlite, database } = await createSqlJsDatabase();
      openConnections.add(sqlite);
      return {
        database,
        async close() {
          closedFiles.set(uri, sqlite.export());
          closeConnection(sqlite);
          return uri;
        },
        async discard() {
          closeConnection(sqlite);
          closedFiles.delete(uri);
        },
      };
    },
    async pickFile() {
      const bytes = nextPickedBytes;
      nextPickedBytes = null;
      if (!bytes) return null;
      const { sqlite, database } = await createSqlJsDatabase(bytes);
      openConnections.add(sqlite);
      return { database, size_bytes: bytes.length, discard: async () => closeConnection(sqlite) };
    },
    async calculateSha256(bytes) {
      return new Uint8Array(createHash('sha256').update(bytes).digest()).buffer;
    },
    setNextPickedFile(bytes) {
      nextPickedBytes = bytes;
    },
    readFile(uri) {
      const bytes = closedFiles.get(uri);
      if (!bytes) throw new Error(`No backup file exists at uri ${uri}`);
      return bytes;
    },
    countOpenFiles: () => openConnections.size,
  };
}
