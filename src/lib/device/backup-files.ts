import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { BackupFilesService, NewBackupFile, PickedBackupFile } from '@/lib/backup-files';

import { createDrizzleDatabase } from './database';

/** Also removes the journal of a killed process, which SQLite would apply to the next file. */
function createEmptyCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function openDatabaseFile(directory: Directory, fileName: string): Promise<NewBackupFile> {
  const file = new File(directory, fileName);
  // A cached connection to the same path would refer to the deleted file.
  const connection = await openDatabaseAsync(fileName, { useNewConnection: true }, directory.uri);
  let isOpen = true;

  async function close(): Promise<string> {
    if (isOpen) {
      isOpen = false;
      await connection.closeAsync();
    }
    return file.uri;
  }

  async function discard(): Promise<void> {
    await close();
    if (file.exists) file.delete();
  }

  return { database: createDrizzleDatabase(connection), close, discard };
}

/** A shared file is kept until the next call: Android's receiving app may read it much later. */
async function createFile(fileName: string): Promise<NewBackupFile> {
  return openDatabaseFile(createEmptyCacheDirectory('backup'), fileName);
}

async function pickFile(): Promise<PickedBackupFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  // The picker's copy keeps the user's extension, which may not be valid in a database URI.
  const directory = createEmptyCacheDirectory('restore');
  const file = new File(directory, `${randomUUID()}.db`);
  await new File(asset.uri).move(file);
  const size_bytes = file.size;
  const { database, discard } = await openDatabaseFile(directory, file.name);
  return { database, discard, size_bytes };
}

function calculateSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
}

export const deviceBackupFiles: BackupFilesService = { createFile, pickFile, calculateSha256 };
