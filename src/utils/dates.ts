import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { getLocales } from 'react-native-localize';
import type { Language } from '../i18n/languages';

const HOURS_PER_DAY = 24;

const formatOptions = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter is slow, and each chat bubble formats a time. */
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Parses YYYY-MM-DD as local midnight; `new Date(text)` would parse it as UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns the local day of `date` as YYYY-MM-DD; `toISOString` would return the UTC day. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** In a common year, a 29 February birthday falls on 1 March. */
export function calculateAge(birthDate: string, today = new Date()): number {
  const birth = parseCalendarDate(birthDate);
  const isBeforeBirthday =
    lightFormat(today, 'MM-dd') < lightFormat(birth, 'MM-dd');
  return today.getFullYear() - birth.getFullYear() - (isBeforeBirthday ? 1 : 0);
}

/** The device's region decides the field order and hour cycle. Digits are Latin, like the app's other numbers. */
function formatIsoDate(
  isoDate: string,
  language: Language,
  formatName: keyof typeof formatOptions,
): string {
  const deviceLocale = getLocales().find(
    locale => locale.languageCode === language,
  );
  const localeTag = `${
    deviceLocale?.languageTag ?? language
  }-u-ca-gregory-nu-latn`;
  // A formatter keeps the time zone in which it was constructed.
  const cacheKey = `${localeTag} ${formatName} ${new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(cacheKey) ??
    new Intl.DateTimeFormat(localeTag, formatOptions[formatName]);
  formatters.set(cacheKey, formatter);
  return formatter.format(parseISO(isoDate));
}

export function formatTime(timestamp: string, language: Language): string {
  return formatIsoDate(timestamp, language, 'time');
}

/** `isoDate` is a timestamp or a calendar date. */
export function formatDate(isoDate: string, language: Language): string {
  return formatIsoDate(isoDate, language, 'date');
}

/** Abbreviates the month, and omits the year when it is the current one. */
export function formatShortDate(isoDate: string, language: Language): string {
  const isCurrentYear =
    parseISO(isoDate).getFullYear() === new Date().getFullYear();
  return formatIsoDate(
    isoDate,
    language,
    isCurrentYear ? 'dayAndMonth' : 'shortDate',
  );
}

export function formatDayLabel(
  timestamp: string,
  language: Language,
  t: TFunction,
): string {
  switch (differenceInCalendarDays(new Date(), parseISO(timestamp))) {
    case 0:
      return t('common.dates.today');
    case 1:
      return t('common.dates.yesterday');
    default:
      return formatShortDate(timestamp, language);
  }
}

export function formatDayAndTime(
  timestamp: string,
  language: Language,
  t: TFunction,
): string {
  return t('common.dates.dayAndTime', {
    day: formatDayLabel(timestamp, language, t),
    time: formatTime(timestamp, language),
  });
}

/** A future `timestamp`, which a slow device clock produces, reads "just now". */
export function formatRelativeTime(timestamp: string, t: TFunction): string {
  const now = new Date();
  const minuteCount = differenceInMinutes(now, parseISO(timestamp));
  const hourCount = differenceInHours(now, parseISO(timestamp));
  if (minuteCount < 1) {
    return t('common.dates.justNow');
  }
  if (hourCount < 1) {
    return t('common.dates.minutesAgo', { count: minuteCount });
  }
  if (hourCount < HOURS_PER_DAY) {
    return t('common.dates.hoursAgo', { count: hourCount });
  }
  return t('common.dates.daysAgo', {
    count: Math.floor(hourCount / HOURS_PER_DAY),
  });
}
