import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '@/lib/services';

const DIRECTORY_NAME = 'images';

/** One path segment without a leading dot, in characters that need no URI encoding. */
const FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

/** Resolved at run time and never stored: iOS moves the document directory on an app update. */
function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getFile(fileName: string): File {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new Error(`fileName must match ${FILE_NAME_PATTERN}, received "${fileName}"`);
  }
  return new File(getDirectory(), fileName);
}

function getStagingFile(fileName: string): File {
  return getFile(`${fileName}.partial`);
}

/** `File.size` is typed as a number, but both platforms return null for a missing file. */
function readSize(file: File): number {
  return file.exists ? file.size : 0;
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Writes to a staging file and renames it, so a failed write leaves `fileName` unchanged. */
async function writeVerifiedFile(
  fileName: string,
  expectedSize_bytes: number,
  write: (stagingFile: File) => Promise<void> | void,
): Promise<void> {
  const destination = getFile(fileName);
  if (expectedSize_bytes === 0) {
    throw new Error(`Source of "${fileName}" is missing or empty`);
  }
  getDirectory().create({ idempotent: true });
  const stagingFile = getStagingFile(fileName);
  try {
    await write(stagingFile);
    const size_bytes = readSize(stagingFile);
    if (size_bytes !== expectedSize_bytes) {
      throw new Error(`Wrote ${size_bytes} of ${expectedSize_bytes} bytes to "${fileName}"`);
    }
    await stagingFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteIfExists(stagingFile);
    throw error;
  }
}

function getUri(fileName: string): string {
  return getFile(fileName).uri;
}

async function getSize(fileName: string): Promise<number> {
  return readSize(getFile(fileName));
}

async function importFile(sourceUri: string, fileName: string): Promise<void> {
  const source = new File(sourceUri);
  await writeVerifiedFile(fileName, readSize(source), (stagingFile) =>
    source.copy(stagingFile, { overwrite: true }),
  );
}

async function readBytes(fileName: string): Promise<Uint8Array> {
  return getFile(fileName).bytes();
}

async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
  await writeVerifiedFile(fileName, bytes.byteLength, (stagingFile) => stagingFile.write(bytes));
}

async function deleteFile(fileName: string): Promise<void> {
  deleteIfExists(getFile(fileName));
  // A staging file remains when the process was killed during a write.
  deleteIfExists(getStagingFile(fileName));
}

export const deviceFiles: FileService = {
  getUri,
  getSize,
  importFile,
  readBytes,
  writeBytes,
  deleteFile,
};
