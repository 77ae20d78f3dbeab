import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { NotificationResponse } from '../../api/schema.generated';

const DAYS_PER_WEEK = 7;

export type Period = 'today' | 'pastWeek' | 'earlier';

/** A future `timestamp`, which a slow device clock produces, belongs to today. */
export function getPeriod(timestamp: string): Period {
  const dayCount = differenceInCalendarDays(new Date(), parseISO(timestamp));
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount < DAYS_PER_WEEK ? 'pastWeek' : 'earlier';
}

/** Maps the id of each period's first notification to that period. `notifications` is newest first. */
export function findPeriodStarts(
  notifications: NotificationResponse[],
): Map<string, Period> {
  const periodsById = new Map<string, Period>();
  let previousPeriod: Period | undefined;
  for (const { createdAt, id } of notifications) {
    const period = getPeriod(createdAt);
    if (period !== previousPeriod) {
      periodsById.set(id, period);
    }
    previousPeriod = period;
  }
  return periodsById;
}
