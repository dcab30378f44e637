import { ACCESS_METHODS } from '@/domain/catalogue';

import { selectVerdict, selectVerdicts } from './ranking-selectors';
import { buildRecord } from '../../../test/support/builders';

const STATE = { methods: ACCESS_METHODS, activeRecord: buildRecord(), previewHeight_m: null };

it('returns the same verdicts after a change that the ranking does not read', () => {
  expect(selectVerdicts({ ...STATE, dataVersion: 1 })).toBe(
    selectVerdicts({ ...STATE, dataVersion: 2 }),
  );
});

it('ranks at previewHeight_m instead of the saved height', () => {
  expect(selectVerdict(STATE, 'podium_step').flag).toBe('Go');
  expect(selectVerdict({ ...STATE, previewHeight_m: 9 }, 'podium_step').flag).toBe('NotSuitable');
});
