import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile, SharingService } from '@/lib/services';

const DIRECTORY_NAME = 'shared-copy';

/** Path separators, and characters that a file URI or the recipient's file system rejects. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|[\]^]/g;

/**
 * Deletes the previous copy now, not when its share sheet closes: on Android the receiving app may
 * read the file after `shareAsync` has resolved.
 */
async function createNamedCopy(source: File, fileName: string): Promise<File> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, fileName.replace(RESERVED_CHARACTERS, '-'));
  await source.copy(copy);
  return copy;
}

/** Also resolves when the user cancels: neither platform reports the outcome. */
async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  const source = new File(uri);
  // The recipient sees the name on disk; shareAsync has no option to override it.
  const file = source.name === fileName ? source : await createNamedCopy(source, fileName);
  await shareAsync(file.uri, { mimeType });
}

export const deviceSharing: SharingService = { shareFile };
