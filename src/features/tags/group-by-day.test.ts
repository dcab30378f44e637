import { groupByDay } from './group-by-day';
import { buildRecord } from '../../../test/support/builders';

/** One "x" for each item, with brackets around each day. */
function formatGroups(times: string[]) {
  const items = times.map((time) => ({
    record: buildRecord(),
    listedAt: Date.parse(time),
    hasSupersededTags: false,
  }));
  return groupByDay(items)
    .map(({ isFirstOfDay, isLastOfDay }) => `${isFirstOfDay ? '[' : ''}x${isLastOfDay ? ']' : ''}`)
    .join('');
}

it.each([
  ['no items', [], ''],
  ['one day', ['2027-01-09T23:59Z', '2027-01-09T12:00Z', '2027-01-09T00:00Z'], '[xxx]'],
  ['the same date in two years', ['2027-01-09T12:00Z', '2026-01-09T12:00Z'], '[x][x]'],
  [
    '00:30 in summer time',
    ['2027-07-15T08:00Z', '2027-07-14T23:30Z', '2027-07-14T22:30Z'],
    '[xx][x]',
  ],
  ['the 25-hour day when the clocks go back', ['2027-10-31T23:30Z', '2027-10-30T23:10Z'], '[xx]'],
])('groups %s by the calendar in London', (_, times, expected) => {
  expect(formatGroups(times)).toBe(expected);
});
