import { createAgeRange } from './ageRange';

test.each([
  [24, 31, { minAge: 24, maxAge: 31 }],
  [18, 70, { minAge: null, maxAge: null }],
  [60, 85, { minAge: 60, maxAge: null }],
  [75, 85, { minAge: 70, maxAge: null }],
])('createAgeRange(%i, %i) returns %j', (minAge, maxAge, expectedRange) => {
  expect(createAgeRange(minAge, maxAge)).toEqual(expectedRange);
});
