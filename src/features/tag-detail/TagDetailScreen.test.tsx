import { screen } from '@testing-library/react-native';

import { BANNER_COLORS } from '@/theme/tokens';

import { buildJobInput, buildRecord } from '../../../test/support/builders';
import { doubleTapButton, pressButton } from '../../../test/support/input-events';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  buildTaggedRecord,
} from '../../../test/support/record-presets';
import { openUrl } from '../../../test/support/screen-flows';
import { getButton, queryButton } from '../../../test/support/screen-queries';
import { advanceTimersInSteps } from '../../../test/support/start-app';
import { startAppWithRecords } from '../../../test/support/start-seeded-app';
import { getOnlyRecord, listStoredRecords } from '../../../test/support/stored-records';
import { EXPIRY_TIME, HOUR_MS } from '../../../test/support/time-constants';

const TAG_URL = '/tag/job-1';

describe('a Draft', () => {
  const readyRecord = buildInspectedRecord();
  const qualifiedDraft = { ...readyRecord, job: { ...readyRecord.job, status: 'Draft' as const } };

  it('lists what is left to do, and offers no Finalise or Export', async () => {
    const record = buildSelectedRecord({ height_m: 22, chosenMethodId: 'boom_lift' });
    await startAppWithRecords(TAG_URL, record);

    expect(screen.getByTestId('card-banner')).toHaveTextContent(/Draft/);
    expect(screen.getByText(/^Choose pads .* Run the pre-use inspection\.$/)).toBeVisible();
    expect(getButton('Check Ground')).toBeVisible();
    expect(queryButton(/^(Finalise|Export to Photos|Share|PDF report)$/)).toBeNull();
  });

  it('reads "Do not use" after a Fail, and leads to a new inspection', async () => {
    await startAppWithRecords(TAG_URL, buildInspectedRecord({ inspection: { result: 'Fail' } }));
    expect(screen.getByTestId('card-banner')).toHaveTextContent(/Do not use/);

    await pressButton('Inspect again');
    expect(screen).toHavePathnameWithParams('/inspection?jobId=job-1&methodId=podium_step');
  });

  it('becomes Ready, and not Tagged, on a double tap of "Confirm set-down"', async () => {
    const device = await startAppWithRecords(TAG_URL, qualifiedDraft);
    await doubleTapButton('Confirm set-down', 'Finalise');

    expect((await getOnlyRecord(device)).job.status).toBe('Ready');
  });
});

describe('Finalise', () => {
  it('lists the open points and waits for a confirmation', async () => {
    const record = buildInspectedRecord({ hazards: ['public_area'] });
    const device = await startAppWithRecords(TAG_URL, record);
    await pressButton('Finalise');
    expect(screen.getByLabelText('Finalise with open points?')).toHaveTextContent(/Public area/);
    await pressButton('Cancel');
    expect((await getOnlyRecord(device)).job.status).toBe('Ready');

    await pressButton('Finalise');
    await pressButton('Confirm and finalise');
    expect((await getOnlyRecord(device)).tag?.verdictSnapshot.flag).toBe('Check');
  });

  it('is refused when the inspection has expired since the last render', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    device.now = EXPIRY_TIME;
    await pressButton('Finalise');

    expect(await getOnlyRecord(device)).toMatchObject({ job: { status: 'Draft' }, tag: null });
    expect(screen.getByText('The inspection has expired. Inspect it again.')).toBeVisible();
  });

  it('is withdrawn when the inspection expires on screen', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    device.now = EXPIRY_TIME;
    await advanceTimersInSteps(1, 15_000);

    expect(queryButton('Finalise')).toBeNull();
    expect(getButton('Inspect again')).toBeVisible();
  });

  it('tags once and exports nothing on a double tap', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    await doubleTapButton('Finalise', 'Export to Photos');

    expect((await getOnlyRecord(device)).tag).toMatchObject({ exportedAt: null });
    expect(device.toasts).toEqual([]);
  });

  it('ignores the second tap of a double tap that closes the screen above it', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    await pressButton(/^Pass · 11 of 11/);
    await doubleTapButton('Go to tag', 'Finalise');

    expect((await getOnlyRecord(device)).job.status).toBe('Ready');
  });
});

describe('a Tagged job', () => {
  it('offers nothing that edits it', async () => {
    await startAppWithRecords(TAG_URL, buildTaggedRecord({ photos: [{}] }));
    expect(queryButton(/^(Edit|Finalise|Fit Photo|Open in Set-Down)$/)).toBeNull();

    await pressButton('Photo of Podium step');
    expect(queryButton('Delete photo')).toBeNull();
  });

  it('turns from Go to a grey Expired while it is on screen', async () => {
    const device = await startAppWithRecords(TAG_URL, buildTaggedRecord());
    const banner = screen.getByTestId('card-banner');
    expect(banner).toHaveStyle({ backgroundColor: BANNER_COLORS.Go.fill });

    device.now = EXPIRY_TIME;
    await advanceTimersInSteps(1, 15_000);
    expect(banner).toHaveTextContent(/Expired/);
    expect(banner).toHaveStyle({ backgroundColor: BANNER_COLORS.Expired.fill });
  });
});

describe('the job actions', () => {
  const taggedRecord = buildTaggedRecord({ clientName: 'Acme', pad_mm: 300, photos: [{}] });

  it('Edit opens Job Setup for a Ready job', async () => {
    await startAppWithRecords(TAG_URL, buildInspectedRecord());
    await pressButton('Edit');

    expect(screen.getByLabelText('Site label')).toHaveDisplayValue('Unit 4 soffit');
  });

  it('"Open in Set-Down" makes a Ready job the active job', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    await pressButton('Open in Set-Down');

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Unit 4 soffit')).toBeVisible();
    expect(await device.stores.settingsStore.getActiveJobId()).toBe('job-1');
  });

  it('Duplicate copies only the inputs, once, on a double tap', async () => {
    const device = await startAppWithRecords(TAG_URL, taggedRecord);
    device.now += HOUR_MS;
    await doubleTapButton('Duplicate as new job');

    const job = { ...buildJobInput({ clientName: 'Acme' }), status: 'Draft', chosenMethodId: null };
    expect(await listStoredRecords(device)).toMatchObject([
      taggedRecord,
      { ...buildRecord(), job },
    ]);
  });

  it('Delete on a duplicate leaves the original and its files', async () => {
    const device = await startAppWithRecords(TAG_URL, taggedRecord);
    await pressButton('Duplicate as new job');
    await openUrl(`/tag/${await device.stores.settingsStore.getActiveJobId()}`);
    await pressButton('Delete');
    await pressButton('Delete job');

    expect(screen).toHavePathname('/');
    expect(await getOnlyRecord(device)).toEqual(taggedRecord);
    expect(device.fileContents.size).toBe(2);
  });
});

it('says that the job has been deleted when jobId matches none', async () => {
  await startAppWithRecords('/tag/job-2', buildTaggedRecord());

  expect(screen.getByText('This job has been deleted.')).toBeVisible();
});
