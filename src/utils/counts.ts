const MAX_DISPLAYED_COUNT = 99;

/** The server stops counting at 100, so a larger count is only a lower bound. */
export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : `${count}`;
}
