import { Directory, File, Paths } from 'expo-file-system';

import { deviceFiles } from '@/lib/device/files';

// jest-expo backs expo-file-system with the in-memory native module that the library ships.

const FILE_NAME = 'photo.jpg';
const BYTES = new Uint8Array([1, 2, 3, 4]);

const directory = new Directory(Paths.document, 'images');
const source = new File(Paths.cache, 'source.jpg');
const writeFile = File.prototype.write;

function listFileNames(): string[] {
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

/** Writes one byte, then rejects with `error` or resolves when there is none. */
function mockShortCopy(error?: Error): void {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    new File(destination.uri).write(BYTES.slice(0, 1));
    if (error) throw error;
  });
}

function mockShortWrite(): void {
  jest.spyOn(File.prototype, 'write').mockImplementation(function writeOneByte(this: File) {
    writeFile.call(this, BYTES.slice(0, 1));
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  if (directory.exists) directory.delete();
  source.write(BYTES);
});

describe('getUri', () => {
  it('resolves fileName within the document directory', () => {
    expect(deviceFiles.getUri(FILE_NAME)).toBe(`${Paths.document.uri}images/photo.jpg`);
  });

  it.each(['', '.', '..', '../footing.db', '/photo.jpg', 'a/b.jpg', 'a\\b.jpg', '..%2Fb.jpg'])(
    'throws when fileName is "%s"',
    (fileName) => {
      expect(() => deviceFiles.getUri(fileName)).toThrow('fileName must match');
    },
  );
});

describe('getSize', () => {
  it('returns the size in bytes', async () => {
    await deviceFiles.writeBytes(FILE_NAME, BYTES);

    await expect(deviceFiles.getSize(FILE_NAME)).resolves.toBe(4);
  });

  it('returns 0 when the file is missing', async () => {
    await expect(deviceFiles.getSize(FILE_NAME)).resolves.toBe(0);
  });
});

describe('importFile', () => {
  it('stores the contents of sourceUri as fileName', async () => {
    await deviceFiles.importFile(source.uri, FILE_NAME);

    await expect(deviceFiles.readBytes(FILE_NAME)).resolves.toEqual(BYTES);
    expect(listFileNames()).toEqual([FILE_NAME]);
  });

  it('keeps the source, so that a failed save can be retried', async () => {
    await deviceFiles.importFile(source.uri, FILE_NAME);

    expect(source.exists).toBe(true);
  });

  it('rejects when the source is empty', async () => {
    source.write('');

    await expect(deviceFiles.importFile(source.uri, FILE_NAME)).rejects.toThrow('missing or empty');
  });

  it('rejects when the source is missing', async () => {
    source.delete();

    await expect(deviceFiles.importFile(source.uri, FILE_NAME)).rejects.toThrow('missing or empty');
  });

  it('rejects and leaves no file when the copy is short', async () => {
    mockShortCopy();

    await expect(deviceFiles.importFile(source.uri, FILE_NAME)).rejects.toThrow('1 of 4 bytes');
    expect(listFileNames()).toEqual([]);
  });

  it('rejects and leaves no file when the disk fills during the copy', async () => {
    mockShortCopy(new Error('ENOSPC'));

    await expect(deviceFiles.importFile(source.uri, FILE_NAME)).rejects.toThrow('ENOSPC');
    expect(listFileNames()).toEqual([]);
  });
});

describe('readBytes', () => {
  it('rejects when the file is missing', async () => {
    await expect(deviceFiles.readBytes(FILE_NAME)).rejects.toThrow('does not exist');
  });
});

describe('writeBytes', () => {
  it('replaces an existing file', async () => {
    await deviceFiles.writeBytes(FILE_NAME, new Uint8Array([9]));

    await deviceFiles.writeBytes(FILE_NAME, BYTES);

    await expect(deviceFiles.readBytes(FILE_NAME)).resolves.toEqual(BYTES);
  });

  it('rejects when bytes is empty', async () => {
    await expect(deviceFiles.writeBytes(FILE_NAME, new Uint8Array())).rejects.toThrow('empty');
  });

  it('rejects when fileName contains a path', async () => {
    await expect(deviceFiles.writeBytes('../photo.jpg', BYTES)).rejects.toThrow('fileName');
  });

  it('rejects and leaves no file when the write is short', async () => {
    mockShortWrite();

    await expect(deviceFiles.writeBytes(FILE_NAME, BYTES)).rejects.toThrow('1 of 4 bytes');
    expect(listFileNames()).toEqual([]);
  });

  it('keeps the existing file when its replacement fails', async () => {
    await deviceFiles.writeBytes(FILE_NAME, BYTES);
    mockShortWrite();

    await expect(deviceFiles.writeBytes(FILE_NAME, new Uint8Array([8, 9]))).rejects.toThrow();

    await expect(deviceFiles.readBytes(FILE_NAME)).resolves.toEqual(BYTES);
  });
});

describe('deleteFile', () => {
  it('deletes only the named file', async () => {
    await deviceFiles.writeBytes(FILE_NAME, BYTES);
    await deviceFiles.writeBytes('other.jpg', BYTES);

    await deviceFiles.deleteFile(FILE_NAME);

    expect(listFileNames()).toEqual(['other.jpg']);
  });

  it('deletes the staging file of an interrupted write', async () => {
    new File(directory, `${FILE_NAME}.partial`).create({ intermediates: true });

    await deviceFiles.deleteFile(FILE_NAME);

    expect(listFileNames()).toEqual([]);
  });

  it('resolves when the file is missing', async () => {
    await expect(deviceFiles.deleteFile(FILE_NAME)).resolves.toBeUndefined();
  });
});
