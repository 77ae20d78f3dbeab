import { screen } from '@testing-library/react-native';
import {
  buildInterestSummary,
  buildProfileCard,
} from '../../../test-support/factories/members';
import { renderScreen } from '../../../test-support/renderScreen';
import InterestActions from './InterestActions';

test.each([
  ['no interest', ['Send interest'], {}],
  [
    'a sent interest',
    ['Withdraw'],
    { interest: buildInterestSummary({ direction: 'sent' }) },
  ],
  [
    'a received interest',
    ['Decline', 'Accept'],
    { interest: buildInterestSummary() },
  ],
  [
    'an accepted interest',
    ['Open chat'],
    { interest: buildInterestSummary({ status: 'accepted' }) },
  ],
  ['a cooldown', [], { interestCooldownEndsAt: '2027-04-01T12:00:00Z' }],
  ['a locked profile', [], { access: 'locked', initial: 'Y' }],
])('a card with %s has the buttons %j', async (_, expectedNames, overrides) => {
  await renderScreen(() => (
    <InterestActions card={buildProfileCard(overrides)} />
  ));

  const buttons = screen.queryAllByRole('button');

  expect(buttons).toHaveLength(expectedNames.length);
  buttons.forEach((button, index) =>
    expect(button).toHaveAccessibleName(expectedNames[index]),
  );
});
