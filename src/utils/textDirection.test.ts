import { detectTextLanguage } from './textDirection';

test.each([
  ['Hello', 'ar', 'en'],
  ['مرحبا، كيف حالك؟', 'ur', 'ar'],
  ['عائشہ', 'en', 'ur'],
  ['عمر', 'en', 'ar'],
  ['عمر', 'ur', 'ur'],
  ['123 😊', 'ur', 'ur'],
])(
  '%j in the %s interface uses the %s typeface',
  (text, interfaceLanguage, expectedLanguage) => {
    expect(detectTextLanguage(text, interfaceLanguage)).toBe(expectedLanguage);
  },
);
