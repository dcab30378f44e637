import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { deviceBackupFiles } from '@/lib/device/backup-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const closeAsync = jest.fn();
let openedFile: File;

function mockPickedFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name, lastModified: 0 }] });
  return file;
}

beforeEach(() => {
  closeAsync.mockReset();
  jest.mocked(openDatabaseAsync).mockImplementation(async (name, _options, directory = '') => {
    openedFile = new File(directory, name);
    if (!openedFile.exists) openedFile.create();
    return { closeAsync } as unknown as SQLiteDatabase;
  });
});

describe('createFile', () => {
  it('resolves close with the URI of the database', async () => {
    const file = await deviceBackupFiles.createFile('first.footing');

    expect(await file.close()).toBe(openedFile.uri);
  });

  it('deletes the previous backup', async () => {
    const uri = await (await deviceBackupFiles.createFile('first.footing')).close();

    await deviceBackupFiles.createFile('second.footing');

    expect(new File(uri).exists).toBe(false);
  });

  it('closes the connection once when discard follows close', async () => {
    const file = await deviceBackupFiles.createFile('first.footing');

    await file.close();
    await file.discard();
    await file.discard();

    expect(closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('pickFile', () => {
  it('resolves with null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceBackupFiles.pickFile()).toBeNull();
  });

  it('rejects when the picker cannot copy the file', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('ENOSPC'));

    await expect(deviceBackupFiles.pickFile()).rejects.toThrow('ENOSPC');
  });

  it('opens a renamed file and reports its size', async () => {
    mockPickedFile('renamed.bin', 'content');

    expect((await deviceBackupFiles.pickFile())?.size_bytes).toBe(7);
    expect(await openedFile.text()).toBe('content');
  });

  it('leaves no copy after discard', async () => {
    const pickerCopy = mockPickedFile('backup.footing', 'content');

    await (await deviceBackupFiles.pickFile())?.discard();

    expect([pickerCopy.exists, openedFile.exists]).toEqual([false, false]);
  });
});
