import type { BackupFilesService, NewBackupFile, PickedBackupFile } from '@/lib/backup-files';
import { drizzle } from 'drizzle-orm/sql-js';
import type { SqlJsStatic } from 'sql.js';

import { chooseFile } from './browser-files';
import { createBlob } from './files';

export function createBackupFiles(sqlJs: SqlJsStatic): BackupFilesService {
  async function createFile(): Promise<NewBackupFile> {
    const sqlite = new sqlJs.Database();
    return {
      database: drizzle(sqlite),
      close: async (): Promise<string> => {
        const uri = URL.createObjectURL(createBlob(sqlite.export()));
        sqlite.close();
        return uri;
      },
      discard: async () => sqlite.close(),
    };
  }

  async function pickFile(): Promise<PickedBackupFile | null> {
    const file = await chooseFile('');
    if (!file) return null;
    const sqlite = new sqlJs.Database(new Uint8Array(await file.arrayBuffer()));
    return {
      database: drizzle(sqlite),
      size_bytes: file.size,
      discard: async () => sqlite.close(),
    };
  }

  return {
    createFile,
    pickFile,
    calculateSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>),
  };
}
