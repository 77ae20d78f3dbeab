import { setHours } from 'date-fns/setHours';
import { parseCalendarDate } from '../../utils/dates';

/**
 * Returns local noon on `calendarDate`. Hermes and the native picker can disagree
 * on a historical UTC offset, which would move midnight to the previous day.
 */
export function toPickerDate(calendarDate: string): Date {
  return setHours(parseCalendarDate(calendarDate), 12);
}
