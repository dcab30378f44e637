import { act, fireEvent, screen } from '@testing-library/react-native';

import { doubleTapButton, pressButton } from '../../../test/support/input-events';
import { openTab } from '../../../test/support/screen-flows';
import { getButton, getFigure } from '../../../test/support/screen-queries';
import { createSqlJsDatabase } from '../../../test/support/sql-js';
import { restartApp, startApp } from '../../../test/support/start-app';
import { startAppWithJob, TAGGED_JOB } from '../../../test/support/start-seeded-app';
import { listStoredRecords } from '../../../test/support/stored-records';

const url = '/backup';

// SQLite compiles on first use in real time, which the fake timers do not wait for.
beforeAll(async () => (await createSqlJsDatabase()).sqlite.close());

describe('Back up now', () => {
  it('shares one file on a double tap', async () => {
    const device = await startAppWithJob({ url });
    await doubleTapButton('Back up now');

    expect(device.sharedFiles).toHaveLength(1);
  });

  it('shows the job and photo counts of the backup', async () => {
    await startAppWithJob({ url });
    await pressButton('Back up now');

    expect(screen.getByText(/^It holds 1 job and 0 photos/)).toBeVisible();
  });

  it('shows the date of the last backup after a restart', async () => {
    const device = await startApp({ url });
    expect(screen.getByText('No backup yet')).toBeVisible();
    await pressButton('Back up now');
    await restartApp(device, '/settings');

    expect(screen.getByText('Last backup Sat 9 Jan 2027, 09:42')).toBeVisible();
  });

  it('shows progress, and shares nothing after Cancel', async () => {
    const device = await startAppWithJob({ url });
    await act(async () => void fireEvent.press(getButton('Back up now')));
    expect(screen.getByRole('progressbar')).toBeVisible();
    await pressButton('Cancel');

    expect(screen.getByText('Cancelled. Nothing was changed.')).toBeVisible();
    expect(device.sharedFiles).toEqual([]);
  });

  it('reports a failure, and records no backup, when the share sheet rejects', async () => {
    const device = await startApp({ url });
    jest.spyOn(device.services.sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Back up now');

    expect(screen.getByText(/^The backup could not be finished/)).toBeVisible();
    expect(screen.getByText('No backup yet')).toBeVisible();
  });
});

describe('Restore from a file', () => {
  let backupBytes;
  let backedUpRecords;

  beforeAll(async () => {
    const device = await startAppWithJob({ ...TAGGED_JOB, url });
    await pressButton('Back up now');
    backupBytes = device.backupFiles.readFile(device.sharedFiles[0].uri);
    backedUpRecords = await listStoredRecords(device);
    screen.unmount();
  });

  async function pickFile(device, bytes = backupBytes) {
    device.backupFiles.setNextPickedFile(bytes);
    await pressButton('Restore from a file');
  }

  it('shows the plan first, and changes nothing after Cancel', async () => {
    const device = await startApp({ url });
    await pickFile(device);
    expect(getFigure('Jobs added')).toHaveTextContent('Jobs added1');

    await pressButton('Cancel');
    expect(await listStoredRecords(device)).toEqual([]);
    expect(device.backupFiles.countOpenFiles()).toBe(0);
  });

  it('adds the missing job to a Tags list that is already open', async () => {
    const device = await startApp({ url: '/tags' });
    await openTab('Settings');
    await pressButton(/^Backup and restore/);
    await pickFile(device);
    await pressButton('Restore');
    expect(await listStoredRecords(device)).toEqual(backedUpRecords);

    await pressButton('Back');
    await openTab('Tags');
    expect(screen.getByText('Unit 4 soffit')).toBeOnTheScreen();
  });

  it('changes nothing the second time', async () => {
    const device = await startApp({ url });
    await pickFile(device);
    await pressButton('Restore');
    await pickFile(device);

    expect(screen.getByText('Nothing to restore')).toBeVisible();
    expect(await listStoredRecords(device)).toEqual(backedUpRecords);
  });

  it.each([
    ['foreign', () => new Uint8Array(4096).fill(65), /not a Footing backup/],
    ['truncated', () => backupBytes.slice(0, -4096), /incomplete or damaged/],
  ])('refuses a %s file with its reason', async (_, getBytes, expectedMessage) => {
    const device = await startApp({ url });
    await pickFile(device, getBytes());

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await listStoredRecords(device)).toEqual([]);
  });

  it('reports a failed write, with nothing changed', async () => {
    const device = await startApp({ url });
    await pickFile(device);
    device.stores.failNextWrite();
    await pressButton('Restore');

    expect(screen.getByText(/^The backup could not be restored/)).toBeVisible();
    expect(await listStoredRecords(device)).toEqual([]);
  });

  it('shows no message when the picker is dismissed', async () => {
    await startApp({ url });
    await pressButton('Restore from a file');

    expect(screen.queryByText(/Nothing/)).not.toBeOnTheScreen();
    expect(getButton('Restore from a file')).toBeEnabled();
  });
});
