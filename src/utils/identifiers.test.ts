import { formatIdentifier } from './identifiers';

test.each([
  ['0300-1234567', 'PK', '+92 300 1234567'],
  ['০১৮১২৩৪৫৬৭৮', 'BD', '+880 1812 345678'],
  ['+966501234567', undefined, '+966 50 123 4567'],
  [' Member.One+x@EXAMPLE.com ', undefined, 'member.one+x@example.com'],
])('formats %s in %s as %s', (phoneOrEmail, country, expectedText) => {
  expect(formatIdentifier({ phoneOrEmail, country })).toBe(expectedText);
});
