import { getExistingJobValues, getNewJobValues, jobFormSchema } from './job-form-schema';
import { buildJob, buildJobInput } from '../../../test/support/builders';

function parseForm(overrides) {
  return jobFormSchema.safeParse({ ...getExistingJobValues(buildJobInput()), ...overrides });
}

it.each([
  ['2.8', 2.8],
  ['2,8', 2.8],
  [' 2.8 ', 2.8],
  ['2.8 m', 2.8],
  ['1,5', 1.5],
  ['3.', 3],
  ['0.5', 0.5],
  ['30', 30],
])('parses height_m %j as %d', (text, expected) => {
  expect(parseForm({ height_m: text }).data?.height_m).toBe(expected);
});

it.each([
  ['height_m', '2.85', 'steps of 0.1 m'],
  ['height_m', '0.4', 'Too low. Enter 0.5 to 30 m.'],
  ['height_m', '-3', 'Too low'],
  ['height_m', '30.1', 'Too high'],
  ['height_m', '31', 'Too high. Enter 0.5 to 30 m.'],
  ['height_m', '1e1', 'plain digits'],
  ['height_m', 'abc', 'not a number'],
  ['height_m', '9 ft', 'in metres'],
  ['height_m', '', 'Enter a figure'],
  ['siteLabel', '   ', 'A site label is required.'],
])('refuses %s %j with "%s"', (name, text, expectedMessage) => {
  expect(parseForm({ [name]: text }).error?.issues).toMatchObject([
    { path: [name], message: expect.stringContaining(expectedMessage) },
  ]);
});

it.each([
  ['siteLabel', 60],
  ['clientName', 60],
  ['siteAddress', 120],
])('limits %s to %d characters', (name, maxLength) => {
  expect(parseForm({ [name]: 'x'.repeat(maxLength) }).success).toBe(true);
  expect(parseForm({ [name]: 'x'.repeat(maxLength + 1) }).success).toBe(false);
});

it('requires siteLabel, height_m, duty and surfaceId of a new job, and nothing else', () => {
  const { error } = jobFormSchema.safeParse(getNewJobValues('Installation'));
  expect(error?.issues.flatMap(({ path }) => path)).toEqual([
    'siteLabel',
    'height_m',
    'duty',
    'surfaceId',
  ]);
});

it('returns only the inputs of an unedited job', () => {
  const input = buildJobInput({ height_m: 12, hazards: ['live_doorway'], isDoorLocked: true });
  expect(jobFormSchema.parse(getExistingJobValues(buildJob(input)))).toEqual(input);
});
