import i18n from '../i18n/i18n';
import {
  calculateAge,
  formatDate,
  formatDayLabel,
  formatRelativeTime,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 12)));

test.each([
  ['2009-01-08', '2027-01-08', 18],
  ['2009-01-09', '2027-01-08', 17],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
])('birth date %s on %s gives age %i', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, parseCalendarDate(today))).toBe(expectedAge);
});

test('a calendar date parses as local midnight', () => {
  expect(parseCalendarDate('2000-03-01')).toEqual(new Date(2000, 2, 1));
});

test.each([0, 23])('hour %i belongs to its local calendar date', hour => {
  expect(toCalendarDate(new Date(2000, 2, 1, hour))).toBe('2000-03-01');
});

test.each([
  ['en', 'March 1, 2000'],
  ['ar', '1 مارس 2000'],
])('a date in %s uses the Gregorian calendar', (language, expectedText) => {
  expect(formatDate('2000-03-01', language)).toBe(expectedText);
});

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-06T23:59', 'Jan 6'],
  ['2026-12-12T09:00', 'Dec 12, 2026'],
])('the day label of %s is %s', (timestamp, expectedLabel) => {
  expect(formatDayLabel(timestamp, 'en', i18n.t)).toBe(expectedLabel);
});

test.each([
  ['2027-01-08T15:00', 'just now'],
  ['2027-01-08T11:59', '1 minute ago'],
  ['2027-01-08T09:30', '2 hours ago'],
  ['2027-01-05T11:00', '3 days ago'],
])('the relative time of %s is %s', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, i18n.t)).toBe(expectedText);
});
