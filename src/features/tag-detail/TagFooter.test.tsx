import { screen, within } from '@testing-library/react-native';

import { BANNER_COLORS } from '@/theme/tokens';

import { FILE_DIRECTORY_URI } from '../../../test/fakes/fake-files';
import { recordCapturedViews } from '../../../test/support/captured-views';
import { doubleTapButton, pressButton } from '../../../test/support/input-events';
import {
  buildInspectedRecord,
  buildTaggedRecord,
  FAILED_OUTCOME,
  SUPERSEDED_OUTCOME,
} from '../../../test/support/record-presets';
import { answerChecklist, openUrl } from '../../../test/support/screen-flows';
import { queryButton } from '../../../test/support/screen-queries';
import { startAppWithRecords } from '../../../test/support/start-seeded-app';
import { getOnlyRecord, listStoredRecords } from '../../../test/support/stored-records';
import { EXPIRY_TIME } from '../../../test/support/time-constants';

const TAG_URL = '/tag/job-1';

async function exportCard(device) {
  const capturedViews = recordCapturedViews(device);
  await pressButton('Export to Photos');
  return capturedViews[0];
}

describe('the exported card', () => {
  it('is 1080 px wide, with the flag, every open point and the disclaimer', async () => {
    const record = buildTaggedRecord({ height_m: 3.4, hazards: ['public_area', 'overhead_lines'] });
    const device = await startAppWithRecords(TAG_URL, record);

    expect((await exportCard(device)).texts).toEqual(
      expect.arrayContaining([
        'Check',
        expect.stringContaining('Close to its 3.5 m'),
        expect.stringContaining('Public area: fence off the ground below'),
        'Within 10 m of power lines, stop and call the network operator.',
        'A competent person must confirm the set-down.',
      ]),
    );
    expect(device.captures).toMatchObject([{ width_px: 1080, format: 'png' }]);
  });

  it('shows four photos of the chosen method, and counts the rest and the missing', async () => {
    const photos = [...Array(12).fill({}), { methodId: 'step_ladder' }];
    const device = await startAppWithRecords(TAG_URL, buildTaggedRecord({ photos }));
    device.fileContents.delete('job-1-photo-12.jpg');
    const card = await exportCard(device);

    expect(card.imageUris).toEqual(
      [8, 9, 10, 11].map((number) => `${FILE_DIRECTORY_URI}job-1-photo-${number}.jpg`),
    );
    expect(card.texts).toContain('7 more photos in the report · 1 photo missing');
  });

  it.each([
    ['Expired', 'Expired', null],
    ['Superseded', 'Superseded', SUPERSEDED_OUTCOME],
    ['Do not use', 'DoNotUse', FAILED_OUTCOME],
  ])(
    'reads %p, as does the PDF, for a tag in that state',
    async (label, state, reinspectionOutcome) => {
      const record = buildTaggedRecord({ tag: { reinspectionOutcome } });
      const device = await startAppWithRecords(TAG_URL, record);
      device.now = EXPIRY_TIME;
      const card = await exportCard(device);
      await pressButton('PDF report');

      expect(card.texts).toContain(label);
      expect(card.bannerColor).toBe(BANNER_COLORS[state].fill);
      expect(device.printedDocuments[0]).toContain(`<h1>${label}</h1>`);
    },
  );
});

describe('Export to Photos', () => {
  it('finalises a Ready job first, once the user agrees', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    const capturedViews = recordCapturedViews(device);
    await pressButton('Export to Photos');
    expect((await getOnlyRecord(device)).job.status).toBe('Ready');

    await pressButton('Finalise and export');
    expect(device.libraryUris).toHaveLength(1);
    expect(capturedViews[0].texts).not.toContain('Not finalised');
    expect(screen.getByText('Tagged · exported Sat 9 Jan 2027, 09:42')).toBeVisible();
  });

  it('leads to Settings when access is denied, and works once it is granted', async () => {
    const device = await startAppWithRecords(TAG_URL, buildTaggedRecord());
    device.photosPermission = 'blocked';
    await pressButton('Export to Photos');
    await pressButton('Open Settings');
    expect(device.settingsOpenCount).toBe(1);

    device.photosPermission = 'granted';
    await pressButton('Export to Photos');
    expect(device.libraryUris).toHaveLength(1);
    expect(screen.queryByText('Allow Photos access in Settings')).toBeNull();
  });

  it('keeps the tag unexported and leaves no file when the library refuses the image', async () => {
    const device = await startAppWithRecords(TAG_URL, buildTaggedRecord());
    device.services.photoLibrary.saveImage = () => Promise.reject(new Error('disk full'));
    await pressButton('Export to Photos');

    expect(device.toasts).toEqual([expect.stringContaining('Check that the phone has space')]);
    expect((await getOnlyRecord(device)).tag?.exportedAt).toBeNull();
    expect(device.fileContents.size).toBe(0);
  });

  it('adds one image on a double tap', async () => {
    const device = await startAppWithRecords(TAG_URL, buildTaggedRecord());
    await doubleTapButton('Export to Photos');

    expect(device.libraryUris).toHaveLength(1);
  });
});

describe('sharing', () => {
  it('shares nothing when the user declines to finalise a Ready job', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    await pressButton('Share');
    await pressButton('Cancel');

    expect(device.sharedFiles).toEqual([]);
    expect((await getOnlyRecord(device)).job.status).toBe('Ready');
  });

  it('finalises a Ready job and shares its card, without setting exportedAt', async () => {
    const device = await startAppWithRecords(TAG_URL, buildInspectedRecord());
    await pressButton('Share');
    await pressButton('Finalise and share');

    expect(device.sharedFiles).toMatchObject([
      { fileName: 'Access-tag-Unit-4-soffit.png', mimeType: 'image/png' },
    ]);
    expect((await getOnlyRecord(device)).tag).toMatchObject({ exportedAt: null });
  });
});

describe('Re-inspect', () => {
  const taggedRecord = buildTaggedRecord({ pad_mm: 300, inspection: { equipmentId: 'PD-17' } });

  async function submitReinspection(firstAnswer: string) {
    const device = await startAppWithRecords(TAG_URL, taggedRecord);
    device.now = EXPIRY_TIME;
    await pressButton('Re-inspect');
    await answerChecklist((index) => (index === 0 ? firstAnswer : 'Pass'));
    await pressButton('Submit');
    return device;
  }

  it('opens the checklist of one linked Draft on a double tap', async () => {
    const device = await startAppWithRecords(TAG_URL, taggedRecord);
    device.now = EXPIRY_TIME;
    await doubleTapButton('Re-inspect');

    expect(screen.getByLabelText('Equipment ID')).toHaveDisplayValue('PD-17');
    expect(screen.getByText('11 of 11 still to answer')).toBeVisible();
    expect(await listStoredRecords(device)).toMatchObject([
      taggedRecord,
      {
        job: { status: 'Draft', previousJobId: 'job-1', chosenMethodId: 'podium_step' },
        groundChecks: [{ chosenPad_mm: 300 }],
      },
    ]);
  });

  async function openSupersededTag() {
    const device = await submitReinspection('Pass');
    await pressButton('Go to tag');
    await pressButton('Finalise');
    await openUrl(TAG_URL);
    return device;
  }

  it('marks the old tag Superseded once the new one is finalised', async () => {
    await openSupersededTag();

    expect(within(screen.getByTestId('card-banner')).getByText('Superseded')).toBeVisible();
    expect(queryButton('Re-inspect')).toBeNull();
  });

  it('links a superseded tag to its successor', async () => {
    const device = await openSupersededTag();
    await pressButton('Open the newer tag');

    expect(screen).toHavePathname(`/tag/${await device.stores.settingsStore.getActiveJobId()}`);
  });

  it('leaves the old tag "Do not use" after a Fail, even when the Draft is deleted', async () => {
    const device = await submitReinspection('Fail');
    await openUrl(`/tag/${await device.stores.settingsStore.getActiveJobId()}`);
    await pressButton('Delete');
    await pressButton('Delete job');
    await openUrl(TAG_URL);

    expect(await listStoredRecords(device)).toHaveLength(1);
    expect(within(screen.getByTestId('card-banner')).getByText('Do not use')).toBeVisible();
    expect(screen.getByText(/^Failed: “It is put together/)).toBeVisible();
  });
});
