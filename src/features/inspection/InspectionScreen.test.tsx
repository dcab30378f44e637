import { screen, within } from '@testing-library/react-native';

import { getChecklist } from '@/domain/catalogue';
import { SAVE_FAILED_MESSAGE } from '@/lib/error-message';

import { buildInspectionDraft } from '../../../test/support/builders';
import {
  doubleTapButton,
  pressButton,
  typeKeys,
  typeText,
} from '../../../test/support/input-events';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  buildTaggedRecord,
} from '../../../test/support/record-presets';
import { answerChecklist, openUrl } from '../../../test/support/screen-flows';
import { getButton, queryButton } from '../../../test/support/screen-queries';
import { restartApp, startApp } from '../../../test/support/start-app';
import {
  createDeviceWithRecords,
  startAppWithRecords,
} from '../../../test/support/start-seeded-app';
import { getOnlyRecord } from '../../../test/support/stored-records';
import { EXPIRY_TIME, HOUR_MS, TEST_TIME } from '../../../test/support/time-constants';

const INSPECTION_URL = '/inspection?jobId=job-1&methodId=podium_step';
const ITEMS = getChecklist('podium');

function listCheckedAnswers() {
  return screen
    .queryAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('answering', () => {
  it('opens the checklist of the method in the URL with no item answered', async () => {
    await startAppWithRecords('/inspection?jobId=job-1&methodId=tower_wide', buildSelectedRecord());

    expect(screen.getByText('A trained person built it (PASMA or equivalent)')).toBeVisible();
    expect(listCheckedAnswers()).toEqual([]);
    expect(getButton('Submit')).toBeDisabled();
  });

  it('counts the unanswered items and names the first', async () => {
    await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist((index) => (index === 3 || index === 7 ? null : 'Pass'));

    expect(screen.getByText('2 of 11 still to answer')).toBeVisible();
    expect(screen.getByText(`Next: ${ITEMS[3].text}`)).toBeVisible();
    expect(screen.getByLabelText('Items answered')).toHaveAccessibilityValue({ now: 9, max: 11 });
  });

  it('disables Submit, with the reason, when every answer is N/A', async () => {
    await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist(() => 'N/A');

    expect(screen.getByText('An inspection cannot be N/A throughout.')).toBeVisible();
    expect(getButton('Submit')).toBeDisabled();
  });

  it('starts blank after a Fail', async () => {
    const record = buildInspectedRecord({ inspection: { result: 'Fail' } });
    await startAppWithRecords(INSPECTION_URL, record);

    expect(listCheckedAnswers()).toEqual([]);
  });

  it('offers no N/A for an item that failed the previous inspection', async () => {
    const record = buildInspectedRecord({ inspection: { result: 'Fail' } });
    await startAppWithRecords(INSPECTION_URL, record);

    expect(screen.getByText('Failed last time, so it cannot be N/A.')).toBeVisible();
    expect(within(screen.getByLabelText(ITEMS[0].text)).queryByLabelText('N/A')).toBeNull();
    expect(screen.getAllByLabelText('N/A')).toHaveLength(ITEMS.length - 1);
  });

  it('refuses to open for a Tagged job', async () => {
    await startAppWithRecords(INSPECTION_URL, buildTaggedRecord());

    expect(screen.getByText(/^This job is tagged/)).toBeVisible();
    expect(queryButton('Submit')).toBeNull();
  });
});

describe('Submit', () => {
  it('saves the inspector, the equipment ID and a note that still has focus', async () => {
    const inspector = { name: 'Sam Reid', position: 'Foreman', company: 'Reid Access' };
    const device = await createDeviceWithRecords(buildSelectedRecord());
    await device.stores.settingsStore.saveSettings({ inspector });
    await startApp({ device, url: INSPECTION_URL });
    await answerChecklist();
    await typeText('Equipment ID', 'PD-17');
    await pressButton(`Add a note: ${ITEMS[2].text}`);
    await typeKeys(`Note: ${ITEMS[2].text}`, 'New pin');
    expect(screen.getByLabelText(`Note: ${ITEMS[2].text}`)).toHaveProp('maxLength', 200);
    await pressButton('Submit');

    const [inspection] = (await getOnlyRecord(device)).inspections;
    expect(inspection).toMatchObject({ result: 'Pass', equipmentId: 'PD-17', inspector });
    expect(inspection.answers[2]).toMatchObject({ text: ITEMS[2].text, note: 'New pin' });
  });

  it('saves one inspection on a double tap', async () => {
    const device = await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist();
    await doubleTapButton('Submit');

    expect((await getOnlyRecord(device)).inspections).toHaveLength(1);
  });

  it('keeps "Do not use" on screen when the second tap of a double tap lands on Done', async () => {
    await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist((index) => (index === 0 ? 'Fail' : 'Pass'));
    await doubleTapButton('Submit', 'Done');

    expect(screen.queryByText('Do not use')).toBeVisible();
  });

  it('keeps the answers after a failed write, and saves them on the next tap', async () => {
    const device = await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist();
    device.stores.failNextWrite?.();
    await pressButton('Submit');
    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect((await getOnlyRecord(device)).inspections).toEqual([]);

    await pressButton('Submit');
    expect((await getOnlyRecord(device)).job.status).toBe('Ready');
  });
});

describe('unsubmitted answers', () => {
  const inspectionDraft = buildInspectionDraft({
    equipmentId: 'PD-17',
    values: { [ITEMS[0].id]: 'Pass', [ITEMS[1].id]: 'Fail' },
    notes: { [ITEMS[1].id]: 'Cracked weld' },
    startedAt: TEST_TIME,
  });
  const halfAnsweredRecord = { ...buildSelectedRecord(), inspectionDrafts: [inspectionDraft] };

  it('come back after a restart', async () => {
    const device = await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist((index) => ['Pass', 'Fail', 'N/A'][index] ?? null);
    await typeText(`Note: ${ITEMS[1].text}`, 'Cracked weld');
    await restartApp(device, INSPECTION_URL);

    expect(listCheckedAnswers()).toEqual(['Pass', 'Fail', 'N/A']);
    expect(screen.getByLabelText(`Note: ${ITEMS[1].text}`)).toHaveDisplayValue('Cracked weld');
  });

  it.each([
    ['job', '/inspection?jobId=job-2&methodId=podium_step'],
    ['method of the same class', '/inspection?jobId=job-1&methodId=low_level_platform'],
  ])('do not show on another %s', async (_, otherUrl) => {
    const otherRecord = buildSelectedRecord({ id: 'job-2' });
    await startAppWithRecords(INSPECTION_URL, halfAnsweredRecord, otherRecord);
    expect(listCheckedAnswers()).toEqual(['Pass', 'Fail']);
    await openUrl(otherUrl);

    expect(listCheckedAnswers()).toEqual([]);
    expect(screen.getByLabelText('Equipment ID')).toHaveDisplayValue('');
  });

  it('keep only their Fails and notes when reopened 12 hours after the first', async () => {
    const device = await createDeviceWithRecords(halfAnsweredRecord);
    device.now = EXPIRY_TIME;
    await startApp({ device, url: INSPECTION_URL });

    expect(screen.getByText(/^Your earlier answers have expired/)).toBeVisible();
    expect(listCheckedAnswers()).toEqual(['Fail']);
    expect(screen.getByLabelText(`Note: ${ITEMS[1].text}`)).toHaveDisplayValue('Cracked weld');
  });

  it('are refused and cleared when they expire before Submit', async () => {
    const device = await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist((index) => (index === 0 ? 'Pass' : null));
    device.now = EXPIRY_TIME - HOUR_MS;
    await answerChecklist();
    device.now = EXPIRY_TIME;
    await pressButton('Submit');

    expect((await getOnlyRecord(device)).inspections).toEqual([]);
    expect(screen.getByText(/^Your earlier answers have expired/)).toBeVisible();
    expect(listCheckedAnswers()).toEqual([]);
  });

  it('ask before Back discards them when their write has failed', async () => {
    const device = await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    device.stores.failNextWrite?.();
    await answerChecklist((index) => (index === 0 ? 'Fail' : null));
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(device.toasts).toEqual([SAVE_FAILED_MESSAGE]);
    expect(listCheckedAnswers()).toEqual(['Fail']);
  });

  it('are submitted without a question when their write has failed', async () => {
    const device = await startAppWithRecords(INSPECTION_URL, buildSelectedRecord());
    await answerChecklist((index) => (index === 0 ? null : 'Pass'));
    device.stores.failNextWrite?.();
    await answerChecklist((index) => (index === 0 ? 'Pass' : null));
    await pressButton('Submit');

    expect(screen.getByText('Passed')).toBeVisible();
  });
});
