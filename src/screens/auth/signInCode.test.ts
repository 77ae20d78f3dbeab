import { parseCodeInput } from './signInCode';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '12345', '123456', '12345'],
  ['a letter', '12a', '12', '12'],
  ['Arabic digits', '١٢٣٤٥٦', '', '123456'],
  ['Urdu digits', '۱۲۳۴۵۶', '', '123456'],
  ['a pasted code with a space', '123 456', '', '123456'],
  ['a pasted message', 'Code 123456. Works for 10 minutes.', '', '123456'],
  ['a paste after typed digits', '98123456', '98', '123456'],
  ['a digit after a complete code', '1234567', '123456', '7'],
])('parses %s', (_, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
