import i18n from '../../i18n/i18n';
import { formatInviteCode, parseInviteCode } from './inviteCode';

test.each([
  [' abcd-2345 ', 'abcd2345'],
  ['ABCD ٢٣۴۵', 'ABCD2345'],
  ['\u200fABCD–2345', 'ABCD2345'],
  ['ABCD23456', 'ABCD2345'],
  ['AB', 'AB'],
])('parses %j as %s', (text, expectedCode) => {
  expect(parseInviteCode(text)).toBe(expectedCode);
});

test('extracts the code from a pasted invitation', () => {
  const invitation = i18n.t('guardian.invite.shareText', {
    code: formatInviteCode('7KM4QX9B'),
  });

  expect(parseInviteCode(invitation)).toBe('7KM4QX9B');
});
