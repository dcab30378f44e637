import { screen } from '@testing-library/react-native';

import { getChecklist } from '@/domain/catalogue';
import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { buildInspection } from '../../../test/support/builders';
import { pressButton, typeKeys, typeText } from '../../../test/support/input-events';
import { buildInspectedRecord, buildSelectedRecord } from '../../../test/support/record-presets';
import { answerChecklist } from '../../../test/support/screen-flows';
import { getButton, queryButton } from '../../../test/support/screen-queries';
import { startAppWithRecords } from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';

const RESULT_URL = '/inspection-result?jobId=job-1&inspectionId=job-1-inspection';

describe('a Fail', () => {
  const failedRecord = buildInspectedRecord({ inspection: { result: 'Fail' } });

  const items = getChecklist('podium');

  async function submitFailOnReadyJob() {
    const device = await startAppWithRecords(
      '/inspection?jobId=job-1&methodId=podium_step',
      buildInspectedRecord(),
    );
    await answerChecklist((index) => (index === 1 || index === 7 ? 'Fail' : 'Pass'));
    await typeText(`Note: ${items[1].text}`, 'Cracked weld');
    await pressButton('Submit');
    return device;
  }

  it('shows "Do not use" with only the failed items', async () => {
    await submitFailOnReadyJob();

    for (const text of ['Do not use', items[1].text, 'Cracked weld', items[7].text]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.queryByText(items[0].text)).toBeNull();
  });

  it('returns a Ready job to Draft', async () => {
    const device = await submitFailOnReadyJob();

    expect(await getOnlyRecord(device)).toMatchObject({
      job: { status: 'Draft' },
      inspections: [{ result: 'Pass' }, { result: 'Fail' }],
    });
  });

  it('opens the next best method for this job', async () => {
    const device = await startAppWithRecords(RESULT_URL, failedRecord);
    await pressButton(/^Low-level platform/);

    expect(screen).toHavePathname('/method/low_level_platform');
    expect(await device.stores.settingsStore.getActiveJobId()).toBe('job-1');
  });

  it('says so when no other method suits the job', async () => {
    const record = buildInspectedRecord({
      height_m: 22,
      chosenMethodId: 'boom_lift',
      inspection: { result: 'Fail' },
    });
    await startAppWithRecords(RESULT_URL, record);

    expect(screen.getByText(/^No other method suits this job/)).toBeVisible();
  });

  it('saves the action taken and the further action as they are typed', async () => {
    const device = await startAppWithRecords(RESULT_URL, failedRecord);
    await typeKeys('Action taken', 'Tied off');
    await typeKeys('Further action needed', 'Weld it');

    expect((await getOnlyRecord(device)).inspections).toMatchObject([
      { actionTaken: 'Tied off', furtherAction: 'Weld it' },
    ]);
  });

  it('saves on Done an action whose write failed', async () => {
    const device = await startAppWithRecords(RESULT_URL, failedRecord);
    device.stores.failNextWrite?.();
    await typeText('Action taken', 'Quarantined');
    await pressButton('Done');

    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect((await getOnlyRecord(device)).inspections[0].actionTaken).toBe('Quarantined');
    expect(screen).toHavePathname('/');
  });

  it('shares a PDF headed "Do not use", with an action that still has focus', async () => {
    const device = await startAppWithRecords(RESULT_URL, failedRecord);
    await typeText('Action taken', 'Quarantined');
    await pressButton('Share report');

    expect(device.printedDocuments[0]).toContain('<h1>Do not use</h1>');
    expect(device.printedDocuments[0]).toContain('Quarantined');
    expect(device.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });
});

describe('a Pass', () => {
  it('shows its validity, counts N/A apart and leads to the tag', async () => {
    const answers = buildInspection().answers.map((answer, index) =>
      index < 2 ? { ...answer, value: 'NA' as const } : answer,
    );
    await startAppWithRecords(RESULT_URL, buildInspectedRecord({ inspection: { answers } }));
    expect(screen.getByText('Valid until Sat 9 Jan 2027, 21:42')).toBeVisible();
    expect(screen.getByText('Pass · 9 of 11 · 2 N/A')).toBeVisible();

    await pressButton('Go to tag');
    expect(screen).toHavePathname('/tag/job-1');
  });

  it('leads to Fit Photo for the same job and method', async () => {
    await startAppWithRecords(RESULT_URL, buildInspectedRecord());
    await pressButton('Fit Photo');

    expect(screen).toHavePathnameWithParams('/workface?jobId=job-1&methodId=podium_step');
  });

  it('leads to Ground while the method is waiting for pads', async () => {
    const record = buildInspectedRecord({ height_m: 22, chosenMethodId: 'boom_lift' });
    const device = await startAppWithRecords(RESULT_URL, record);
    expect(queryButton('Go to tag')).toBeNull();
    await pressButton('Check Ground');

    expect(screen).toHavePathname('/ground');
    expect(await device.stores.settingsStore.getActiveJobId()).toBe('job-1');
  });

  it('on another method changes the choice only through Select for Job', async () => {
    const device = await startAppWithRecords(
      '/inspection?jobId=job-1&methodId=step_ladder',
      buildSelectedRecord(),
    );
    await answerChecklist();
    await pressButton('Submit');
    expect((await getOnlyRecord(device)).job).toMatchObject({
      chosenMethodId: 'podium_step',
      status: 'Draft',
    });

    await pressButton('Select for Job');
    expect((await getOnlyRecord(device)).job).toMatchObject({
      chosenMethodId: 'step_ladder',
      status: 'Ready',
    });
    expect(getButton('Go to tag')).toBeVisible();
  });

  it('on a NotSuitable method reads Not Suitable and offers no Select for Job', async () => {
    const record = buildInspectedRecord({ inspection: { methodId: 'hop_up' } });
    await startAppWithRecords(RESULT_URL, record);

    expect(screen.getByRole('heading', { name: 'Not Suitable' })).toBeVisible();
    expect(queryButton('Select for Job')).toBeNull();
    expect(getButton('Back to Set-Down')).toBeVisible();
  });
});
