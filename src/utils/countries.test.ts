import { getCountryName, getCountryOptions } from './countries';
import { searchOptions } from './searchOptions';

test.each([
  ['GB', 'en', 'United Kingdom'],
  ['US', 'en', 'United States'],
  ['IR', 'en', 'Iran'],
  ['SA', 'ar', 'السعودية'],
  ['PK', 'ur', 'پاکستان'],
  ['ZZ', 'en', 'ZZ'],
])('the name of %s in %s is %s', (code, language, expectedName) => {
  expect(getCountryName(code, language)).toBe(expectedName);
});

test.each([
  ['UK', 'en', 'GB'],
  ['uae', 'en', 'AE'],
  ['ksa', 'en', 'SA'],
  ['usa', 'en', 'US'],
  [' U.K. ', 'en', 'GB'],
  ['turkiye', 'en', 'TR'],
  ['pakis', 'ur', 'PK'],
  ['الامارات', 'ar', 'AE'],
])('a search for %j in %s lists %s first', (query, language, expectedCode) => {
  const [firstMatch] = searchOptions(getCountryOptions(language), query);

  expect(firstMatch.value).toBe(expectedCode);
});
