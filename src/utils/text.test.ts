import { countCodePoints, normalizeDigits } from './text';

test.each([
  ['', 0],
  ['عائشہ', 5],
  ['😊'.repeat(3), 3],
])('countCodePoints(%j) is %i', (text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

test.each([
  ['Arabic-Indic digits', '٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['Urdu digits', '۰۴۹', '049'],
  ['Devanagari digits', '०५९', '059'],
  ['Bengali digits', '০৭৯', '079'],
  ['full-width digits', '０１９', '019'],
  ['digits of adjacent runs', '𝟗𝟘𝟡', '909'],
  ['a formatted phone number', '+٩٦٦ 50-x', '+966 50-x'],
])('normalizeDigits converts %s', (_, text, expectedText) => {
  expect(normalizeDigits(text)).toBe(expectedText);
});
