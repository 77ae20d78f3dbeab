import { useTranslation } from 'react-i18next';
import {
  formatDate,
  formatDayAndTime,
  formatDayLabel,
  formatRelativeTime,
  formatShortDate,
  formatTime,
} from '../utils/dates';
import { useLanguage } from './useLanguage';

/** Returns the date formatters bound to the interface language. */
export function useDateFormat() {
  const { t } = useTranslation();
  const language = useLanguage();

  return {
    formatTime: (timestamp: string) => formatTime(timestamp, language),
    formatDate: (isoDate: string) => formatDate(isoDate, language),
    formatShortDate: (isoDate: string) => formatShortDate(isoDate, language),
    formatDayLabel: (timestamp: string) =>
      formatDayLabel(timestamp, language, t),
    formatDayAndTime: (timestamp: string) =>
      formatDayAndTime(timestamp, language, t),
    formatRelativeTime: (timestamp: string) => formatRelativeTime(timestamp, t),
  };
}
