import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from '@/lib/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const source = new File(Paths.cache, '5f0c.pdf');

/** Resolves with the file that the share sheet received. */
async function shareSourceAs(fileName: string): Promise<File> {
  await deviceSharing.shareFile({ uri: source.uri, fileName, mimeType: 'application/pdf' });
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  source.write('report');
});

describe('shareFile', () => {
  it('shares a copy named fileName', async () => {
    const sharedFile = await shareSourceAs('Unit 4 soffit.pdf');

    expect(sharedFile.name).toBe('Unit 4 soffit.pdf');
    await expect(sharedFile.text()).resolves.toBe('report');
  });

  it('passes mimeType to the share sheet', async () => {
    await shareSourceAs('report.pdf');

    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'application/pdf' });
  });

  it('replaces path separators and reserved characters in fileName', async () => {
    const sharedFile = await shareSourceAs('Unit 4/5 [rear].pdf');

    expect(sharedFile.name).toBe('Unit 4-5 -rear-.pdf');
  });

  it('makes no copy when the source is already named fileName', async () => {
    const sharedFile = await shareSourceAs(source.name);

    expect(sharedFile.uri).toBe(source.uri);
  });

  it('keeps the source', async () => {
    await shareSourceAs('report.pdf');

    expect(source.exists).toBe(true);
  });

  it('keeps only the latest copy', async () => {
    const firstCopy = await shareSourceAs('first.pdf');
    const secondCopy = await shareSourceAs('second.pdf');

    expect([firstCopy.exists, secondCopy.exists]).toEqual([false, true]);
  });

  it('rejects without opening the share sheet when the source is missing', async () => {
    source.delete();

    await expect(shareSourceAs('report.pdf')).rejects.toThrow('does not exist');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

    await expect(shareSourceAs('report.pdf')).rejects.toThrow('Failed to share the file');
  });
});
