import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildGuardianMe,
  buildLinkedCandidate,
  buildLinkedCandidates,
} from '../../../test-support/factories/guardians';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import GuardianHomeScreen from './GuardianHomeScreen';

function renderHome(candidates, suspendedLinks) {
  return renderScreen(GuardianHomeScreen, {
    me: buildGuardianMe({ profile: null }),
    routes: {
      'GET /linked-candidates': buildLinkedCandidates(
        candidates,
        suspendedLinks,
      ),
      'DELETE /guardian-links/link-1': {},
    },
  });
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setFontScale(1));

test('explains how to get a code when no candidate is linked', async () => {
  await renderHome([]);

  expect(await screen.findByText('Link to your first candidate')).toBeVisible();
});

test.each([
  [{ relationship: 'mother', gender: 'male' }, 'Your son · Manchester'],
  [{ relationship: 'uncle' }, 'Your niece · Manchester'],
  [{ relationship: 'appointed_wali' }, 'You are her wali · Manchester'],
  [{ pendingInterestCount: 2 }, '2 interests waiting'],
  [{ verification: 'pending' }, 'Not verified'],
])('summarizes the candidate %j', async (overrides, expectedText) => {
  await renderHome([buildLinkedCandidate(overrides)]);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('with large text, only the pills that need attention remain', async () => {
  setFontScale(2);

  await renderHome([buildLinkedCandidate({ pendingInterestCount: 2 })]);

  expect(await screen.findByText('2 interests waiting')).toBeVisible();
  expect(screen.queryByText('Verified')).toBeNull();
});

test('a shortcut opens the area of its own candidate', async () => {
  const { onNavigate } = await renderHome([
    buildLinkedCandidate(),
    buildLinkedCandidate({
      linkId: 'link-2',
      profileId: 'profile-omar',
      displayName: 'Omar',
    }),
  ]);

  await pressButton('Edit profile for Omar');

  expect(onNavigate).toHaveBeenCalledWith('CandidateArea', {
    profileId: 'profile-omar',
    screen: 'EditProfile',
  });
});

test('the label of the Interests shortcut includes its count', async () => {
  await renderHome([buildLinkedCandidate({ pendingInterestCount: 2 })]);

  expect(await screen.findByLabelText('Interests for Maryam, 2')).toBeVisible();
});

test('offers no code entry when active and suspended links reach the limit', async () => {
  const [suspendedLink, ...candidates] = [1, 2, 3, 4, 5].map(number =>
    buildLinkedCandidate({ linkId: `link-${number}` }),
  );

  await renderHome(candidates, [suspendedLink]);

  expect(await screen.findByText(/^Your list is full/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Enter a code' })).toBeNull();
});

test('leaving a suspended link removes its card', async () => {
  const { server } = await renderHome([], [buildLinkedCandidate()]);
  await pressButton('Leave Maryam’s search');
  server.routes['GET /linked-candidates'] = buildLinkedCandidates();

  await pressButton('Leave');

  expect(await screen.findByText('Link to your first candidate')).toBeVisible();
});
