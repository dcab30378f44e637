import { screen } from '@testing-library/react-native';

import { getChecklist } from '@/domain/catalogue';

import { buildInspectionDraft } from '../../../test/support/builders';
import { getRankedRow } from '../../../test/support/screen-queries';
import { startAppWithJob } from '../../../test/support/start-seeded-app';

it.each([
  ['Pass', 'Inspection not finished'],
  ['Fail', 'Do not use: an item failed'],
] as const)('titles an unfinished inspection with a %s answer "%s"', async (value, expected) => {
  const [{ id }] = getChecklist('podium');
  await startAppWithJob({ inspectionDrafts: [buildInspectionDraft({ values: { [id]: value } })] });

  expect(screen.getByText(expected)).toBeVisible();
});

it('flags the row Not Suitable while the notice says "Do not use"', async () => {
  const [{ id }] = getChecklist('podium');
  await startAppWithJob({ inspectionDrafts: [buildInspectionDraft({ values: { [id]: 'Fail' } })] });

  expect(getRankedRow('Podium step')).toMatchObject({
    flag: 'Not Suitable',
    details: 'An item failed: do not use',
  });
});

it('keeps the flag of another method after a Fail answer', async () => {
  const [{ id }] = getChecklist('podium');
  await startAppWithJob({ inspectionDrafts: [buildInspectionDraft({ values: { [id]: 'Fail' } })] });

  expect(getRankedRow('Low-level platform')?.flag).toBe('Go');
});
