import { formatBadgeCount } from './counts';

test.each([
  [99, '99'],
  [100, '99+'],
])('formatBadgeCount(%i) is %j', (count, expectedText) => {
  expect(formatBadgeCount(count)).toBe(expectedText);
});
