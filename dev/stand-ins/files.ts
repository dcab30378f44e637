import type { FileService } from '@/lib/services';
import { createStore, del, entries, set } from 'idb-keyval';

export function createBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}

/** Files in memory, copied to IndexedDB when `isPersistent`. */
export async function createFiles(isPersistent: boolean): Promise<FileService> {
  const storage = createStore('footing-files', 'files');
  const contents = new Map(isPersistent ? await entries<string, Uint8Array>(storage) : []);
  const uris = new Map<string, string>();

  function getBytes(fileName: string): Uint8Array {
    return contents.get(fileName) ?? new Uint8Array();
  }

  function getUri(fileName: string): string {
    const type = fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const uri = uris.get(fileName) ?? URL.createObjectURL(createBlob(getBytes(fileName), type));
    uris.set(fileName, uri);
    return uri;
  }

  async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    contents.set(fileName, bytes);
    uris.delete(fileName);
    if (isPersistent) await set(fileName, bytes, storage);
  }

  async function importFile(sourceUri: string, fileName: string): Promise<void> {
    const response = await fetch(sourceUri);
    await writeBytes(fileName, new Uint8Array(await response.arrayBuffer()));
  }

  async function deleteFile(fileName: string): Promise<void> {
    contents.delete(fileName);
    if (isPersistent) await del(fileName, storage);
  }

  return {
    getUri,
    getSize: async (fileName) => getBytes(fileName).length,
    readBytes: async (fileName) => getBytes(fileName),
    writeBytes,
    importFile,
    deleteFile,
  };
}
