import type { FileService } from '@/lib/services';

export const FILE_DIRECTORY_URI = 'file:///documents/';

/** An imported file's content is the text of its source URI. */
export function createFakeFiles() {
  const contents = new Map<string, Uint8Array>();
  const files: FileService = {
    getUri: (fileName) => FILE_DIRECTORY_URI + fileName,
    getSize: async (fileName) => contents.get(fileName)?.length ?? 0,
    readBytes: async (fileName) => contents.get(fileName) ?? new Uint8Array(),
    writeBytes: async (fileName, bytes) => void contents.set(fileName, bytes),
    importFile: async (sourceUri, fileName) =>
      void contents.set(fileName, new TextEncoder().encode(sourceUri)),
    deleteFile: async (fileName) => void contents.delete(fileName),
  };
  return { files, contents };
}
