import { addHours } from 'date-fns/addHours';
import { toCalendarDate } from '../../utils/dates';
import { toPickerDate } from './pickerDate';

test('converts a calendar date to local noon', () => {
  expect(toPickerDate('2000-03-01')).toEqual(new Date(2000, 2, 1, 12));
});

test.each([-2, 2])(
  'keeps the date when the UTC offsets differ by %i hours',
  hours => {
    const pickerDate = addHours(toPickerDate('1996-02-29'), hours);

    expect(toCalendarDate(pickerDate)).toBe('1996-02-29');
  },
);
