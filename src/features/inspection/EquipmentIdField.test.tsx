import { screen } from '@testing-library/react-native';

import {
  buildInspection,
  buildJob,
  buildOwnEquipment,
  buildRecord,
} from '../../../test/support/builders';
import { typeText } from '../../../test/support/input-events';
import { startAppWithJob, startAppWithRecords } from '../../../test/support/start-seeded-app';

it('warns when the typed ID failed its last inspection on another job', async () => {
  const failedRecord = buildRecord({
    job: buildJob({ id: 'job-2', siteLabel: 'Depot' }),
    inspections: [buildInspection({ jobId: 'job-2', equipmentId: 'POD-1', result: 'Fail' })],
  });
  await startAppWithRecords(
    '/inspection?jobId=job-1&methodId=podium_step',
    buildRecord(),
    failedRecord,
  );

  await typeText('Equipment ID', 'pod 1');

  expect(screen.getByText('It failed its last inspection')).toBeVisible();
});

it('warns when the typed ID is not that of the equipment whose figures are in use', async () => {
  await startAppWithJob({
    url: '/inspection?jobId=job-1&methodId=boom_lift',
    equipmentRecord: {
      methodId: 'boom_lift',
      revisionId: 'revision-1',
      equipment: buildOwnEquipment(),
    },
  });

  await typeText('Equipment ID', 'BL-999');

  expect(screen.getByText(/uses the figures of BL-204/)).toBeVisible();
});
