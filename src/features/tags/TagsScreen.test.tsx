import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildJob, buildRecord } from '../../../test/support/builders';
import { pressButton, typeText } from '../../../test/support/input-events';
import {
  buildInspectedRecord,
  buildSelectedRecord,
  buildTaggedRecord,
  FAILED_OUTCOME,
  SUPERSEDED_OUTCOME,
} from '../../../test/support/record-presets';
import { getButton } from '../../../test/support/screen-queries';
import { startApp, waitUntilIdle } from '../../../test/support/start-app';
import {
  createDeviceWithRecords,
  startAppWithRecords,
} from '../../../test/support/start-seeded-app';
import { listStoredRecords } from '../../../test/support/stored-records';
import { HOUR_MS, TEST_TIME } from '../../../test/support/time-constants';

const RECORDS = [
  buildTaggedRecord({ id: 'expired', siteLabel: 'Barn', createdAt: TEST_TIME - 24 * HOUR_MS }),
  buildRecord({ job: buildJob({ id: 'draft', siteLabel: 'Café Noël' }) }),
  buildTaggedRecord({
    id: 'tagged',
    siteLabel: 'Depot',
    createdAt: TEST_TIME - 2 * HOUR_MS,
    inspection: { equipmentId: 'PD_17' },
    photos: [{}],
  }),
  buildInspectedRecord({
    id: 'ready',
    siteLabel: 'School',
    clientName: 'Acme 100%',
    chosenMethodId: 'step_ladder',
    createdAt: TEST_TIME - HOUR_MS,
  }),
  buildTaggedRecord({
    id: 'failed',
    siteLabel: 'Mill',
    createdAt: TEST_TIME - 3 * HOUR_MS,
    tag: { reinspectionOutcome: FAILED_OUTCOME },
  }),
];

/** FlashList recycles its cells, so the tree is in list order only on the first render. */
function listRowLabels() {
  return screen
    .queryAllByLabelText(/, (Draft|Ready|Tagged)/)
    .map(({ props }) => props.accessibilityLabel);
}

function listSortedSiteLabels() {
  return listRowLabels()
    .map((label) => label.split(', ')[0])
    .sort();
}

/** Swipeable measures its actions natively, so a test can send only the swipe's outcome. */
async function swipeRow(name: RegExp) {
  fireEvent(getButton(name), 'swipeableWillOpen');
  await waitUntilIdle();
}

async function scrollList(y: number) {
  fireEvent.scroll(screen.getByTestId('job-list'), { nativeEvent: { contentOffset: { x: 0, y } } });
  await waitUntilIdle();
}

describe('the list', () => {
  it('shows the newest job first, with its method, time, status and state', async () => {
    await startAppWithRecords('/tags', ...RECORDS);

    expect(listRowLabels()).toEqual([
      'Café Noël, No method yet · 09:42, Draft',
      'School, Step ladder · 08:42, Ready, Go',
      'Depot, Podium step · PD_17 · 07:42, Tagged, Go',
      'Mill, Podium step · 06:42, Tagged, Do not use',
      'Barn, Podium step · 09:42, Tagged, Expired',
    ]);
  });

  it('shows a job made at 00:30 in summer time at that time, under that day', async () => {
    const device = await createDeviceWithRecords(
      buildSelectedRecord({ id: 'job-1', createdAt: Date.parse('2027-07-14T22:30:00Z') }),
      buildSelectedRecord({ id: 'job-2', createdAt: Date.parse('2027-07-14T23:30:00Z') }),
    );
    device.now = Date.parse('2027-07-15T08:00:00Z');
    await startApp({ device, url: '/tags' });

    const texts = within(screen.getByTestId('job-list')).getAllByText(/day$|\d\d:\d\d$/);
    expect(texts.map(({ children }) => children.join(''))).toEqual([
      'Today',
      'Podium step · 00:30',
      'Yesterday',
      'Podium step · 23:30',
    ]);
  });

  it('reads older jobs only when it is scrolled towards them', async () => {
    const device = await createDeviceWithRecords(
      ...Array.from({ length: 28 }, (_, index) =>
        buildSelectedRecord({
          id: `job-${index}`,
          siteLabel: `Site ${index}`,
          createdAt: TEST_TIME - index,
        }),
      ),
    );
    const listJobs = jest.spyOn(device.stores.jobStore, 'listJobs');
    await startApp({ device, url: '/tags' });
    // The first page ends within `onEndReachedThreshold`, so the second is prefetched.
    expect(listJobs.mock.calls).toMatchObject([
      [{ cursor: null, limit: 12 }],
      [{ cursor: { jobId: 'job-11' }, limit: 12 }],
    ]);

    await scrollList(1500);
    await scrollList(1900);
    expect(listSortedSiteLabels()).toEqual(
      expect.arrayContaining(['Site 23', 'Site 24', 'Site 27']),
    );
  });

  it('shows a superseded tag only under its successor', async () => {
    await startAppWithRecords(
      '/tags',
      buildTaggedRecord({ id: 'new', previousJobId: 'old' }),
      buildTaggedRecord({
        id: 'old',
        createdAt: TEST_TIME - 24 * HOUR_MS,
        tag: { reinspectionOutcome: SUPERSEDED_OUTCOME, successorJobId: 'new' },
      }),
    );
    expect(listRowLabels()).toEqual(['Unit 4 soffit, Podium step · 09:42, Tagged, Go']);

    await pressButton('Earlier tags');
    expect(screen.getByText('Superseded')).toBeVisible();
    await pressButton(/Fri 8 Jan 2027, 09:42/);
    expect(screen).toHavePathname('/tag/old');
  });

  it('shows a change made on Tag Detail after going back', async () => {
    await startAppWithRecords('/tags', buildInspectedRecord());
    await pressButton(/^Unit 4 soffit/);
    await pressButton('Finalise');
    await pressButton('Back');

    expect(listRowLabels()).toEqual(['Unit 4 soffit, Podium step · 09:42, Tagged, Go']);
  });

  it('offers Retry after a failed read, and does not claim to be empty', async () => {
    const device = await createDeviceWithRecords(buildSelectedRecord());
    jest.spyOn(device.stores.jobStore, 'listJobs').mockRejectedValueOnce(new Error('I/O error'));
    await startApp({ device, url: '/tags' });
    expect(screen.queryByText('No access tags yet')).toBeNull();

    await pressButton('Retry');
    expect(listSortedSiteLabels()).toEqual(['Unit 4 soffit']);
  });
});

describe('finding a tag', () => {
  it('searches the site, client, method and equipment ID', async () => {
    await startAppWithRecords('/tags', ...RECORDS);
    const expectedMatches = {
      'CAFE noel': ['Café Noël'],
      '%': ['School'],
      ladder: ['School'],
      _: ['Depot'],
    };

    const matches = {};
    for (const searchText of Object.keys(expectedMatches)) {
      await typeText('Search tags', searchText);
      matches[searchText] = listSortedSiteLabels();
    }
    expect(matches).toEqual(expectedMatches);
  });

  it('filters by status, and leaves expired and failed tags out of "In date"', async () => {
    await startAppWithRecords('/tags', ...RECORDS);
    const expectedMatches = {
      Draft: ['Café Noël'],
      Ready: ['School'],
      Tagged: ['Barn', 'Depot', 'Mill'],
      'In date': ['Depot'],
    };

    const matches = {};
    for (const chipLabel of Object.keys(expectedMatches)) {
      fireEvent.press(screen.getByLabelText(chipLabel));
      await waitUntilIdle();
      matches[chipLabel] = listSortedSiteLabels();
    }
    expect(matches).toEqual(expectedMatches);
  });

  it('offers "Show all" when nothing matches', async () => {
    await startAppWithRecords('/tags', ...RECORDS);
    await typeText('Search tags', 'hangar');
    expect(screen.getByText('No tags match')).toBeVisible();

    await pressButton('Show all');
    expect(listRowLabels()).toHaveLength(RECORDS.length);
  });
});

describe('deleting', () => {
  it('removes the job and its files after a swipe and a confirmation', async () => {
    const device = await startAppWithRecords('/tags', ...RECORDS);
    await swipeRow(/^Depot/);
    await pressButton('Delete job');

    expect(listSortedSiteLabels()).toEqual(['Barn', 'Café Noël', 'Mill', 'School']);
    expect(device.fileContents.size).toBe(0);
  });

  it('keeps the job when the confirmation is cancelled', async () => {
    const device = await startAppWithRecords('/tags', buildTaggedRecord());
    await swipeRow(/^Unit 4 soffit/);
    await pressButton('Cancel');

    expect(await listStoredRecords(device)).toHaveLength(1);
  });

  it('works through the accessibility action', async () => {
    await startAppWithRecords('/tags', buildTaggedRecord());
    fireEvent(getButton(/^Unit 4 soffit/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await waitUntilIdle();
    await pressButton('Delete job');

    expect(screen.getByText('No access tags yet')).toBeVisible();
  });
});
