import { subDays } from 'date-fns/subDays';
import { findPeriodStarts } from './periods';

test.each([
  [[0, 0, 1, 6, 7, 30], { 0: 'today', 2: 'pastWeek', 4: 'earlier' }],
  [[-1, 0], { 0: 'today' }],
  [[30], { 0: 'earlier' }],
])('notifications aged %j days start the periods %j', (dayCounts, expected) => {
  const notifications = dayCounts.map((dayCount, index) => ({
    id: String(index),
    createdAt: subDays(new Date(), dayCount).toISOString(),
  }));

  expect(Object.fromEntries(findPeriodStarts(notifications))).toEqual(expected);
});
