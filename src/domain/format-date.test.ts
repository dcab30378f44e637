import { formatDateTime, formatDayHeading, formatIsoDate, formatTime } from './format-date';

describe('a timestamp at 00:30 in British Summer Time', () => {
  const timestamp = Date.parse('2027-06-14T23:30:00Z');

  it.each([
    ['00:30', formatTime],
    ['Tue 15 Jun 2027, 00:30', formatDateTime],
    ['2027-06-15', formatIsoDate],
  ])('is formatted as %p', (expected, formatTimestamp) => {
    expect(formatTimestamp(timestamp)).toBe(expected);
  });
});

describe('formatTime', () => {
  it('uses the 24-hour clock', () => {
    expect(formatTime(Date.parse('2027-01-09T17:05:00Z'))).toBe('17:05');
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['2027-06-15T00:30+01:00', '2027-06-15T23:59+01:00', 'Today'],
    ['2027-06-14T23:59+01:00', '2027-06-15T00:30+01:00', 'Yesterday'],
    ['2027-03-28T00:30Z', '2027-03-29T00:10+01:00', 'Yesterday'],
    ['2027-10-31T00:10+01:00', '2027-10-31T23:50Z', 'Today'],
    ['2027-06-13T23:59+01:00', '2027-06-15T00:30+01:00', 'Sun 13 Jun'],
    ['2026-12-30T12:00Z', '2027-01-09T12:00Z', 'Wed 30 Dec 2026'],
  ])('formats %s at %s as %p', (timestamp, now, expected) => {
    expect(formatDayHeading(Date.parse(timestamp), Date.parse(now))).toBe(expected);
  });
});
