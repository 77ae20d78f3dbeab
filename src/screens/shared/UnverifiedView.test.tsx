import { screen } from '@testing-library/react-native';
import { buildMe } from '../../../test-support/factories/members';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import UnverifiedView from './UnverifiedView';

test.each([
  ['not_started', 'Start verification'],
  ['resubmission_required', 'Verify again'],
  ['in_review', 'View verification'],
  ['rejected', 'Review and try again'],
])('at stage %s, "%s" opens Verification', async (stage, buttonName) => {
  const { onNavigate } = await renderScreen(() => (
    <UnverifiedView stage={stage} />
  ));

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith('Verification', undefined);
});

test('a guardian has no link to Verification', async () => {
  await renderScreen(() => <UnverifiedView stage="not_started" />, {
    me: buildMe({ user: { role: 'guardian' } }),
  });

  await screen.findByText('Maryam is not verified yet');

  expect(screen.queryByRole('button')).toBeNull();
});
