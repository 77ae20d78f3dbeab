import i18n from '../i18n/i18n';

const MAX_DISPLAYED_COUNT = 99;

/** The server stops counting at 100, so a larger count is only a lower bound. */
export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${count}`;
}

/** Returns the screen reader label of a control that has a badge. */
export function formatLabelWithCount(label: string, count: number): string {
  return count > 0
    ? i18n.t('common.labelWithValue', { label, value: formatBadgeCount(count) })
    : label;
}
