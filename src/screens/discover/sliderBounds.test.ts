import { findNearestBound, moveBound } from './sliderBounds';

test.each([
  [{ lower: 20, upper: 40 }, 29, 'lower'],
  [{ lower: 20, upper: 40 }, 31, 'upper'],
  [{ lower: 30, upper: 30 }, 29, 'lower'],
  [{ lower: 30, upper: 30 }, 31, 'upper'],
])('the bound of %j nearest to %i is %s', (bounds, value, expectedName) => {
  expect(findNearestBound(bounds, value)).toBe(expectedName);
});

test.each([
  ['lower', 25, { lower: 25, upper: 40 }],
  ['lower', 45, { lower: 45, upper: 45 }],
  ['upper', 35, { lower: 20, upper: 35 }],
  ['upper', 19, { lower: 19, upper: 19 }],
])('moving the %s bound to %i returns %j', (name, value, expectedBounds) => {
  expect(moveBound({ lower: 20, upper: 40 }, name, value)).toEqual(
    expectedBounds,
  );
});
