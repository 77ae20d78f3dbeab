import { screen } from '@testing-library/react-native';
import {
  buildGuardianMe,
  buildLinkedCandidate,
  buildLinkedCandidates,
} from '../../../test-support/factories/guardians';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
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

async function leaveCandidate() {
  await pressButton('Leave a candidate’s search');
  await pressButton('Maryam');
  await pressButton('Leave');
}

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

describe.each([
  ['an active', [buildLinkedCandidate()], []],
  ['a suspended', [], [buildLinkedCandidate()]],
])('leaving %s link', (_name, candidates, suspendedLinks) => {
  test('removes it', async () => {
    const { server } = await renderHome(candidates, suspendedLinks);
    await screen.findByText('1 of 5 candidates');
    server.routes['GET /linked-candidates'] = buildLinkedCandidates();

    await leaveCandidate();

    expect(await screen.findByText('0 of 5 candidates')).toBeVisible();
  });

  test('is shown as not applied while offline', async () => {
    const { server } = await renderHome(candidates, suspendedLinks);
    server.routes['DELETE /guardian-links/link-1'] = NETWORK_ERROR_RESULT;

    await leaveCandidate();

    expect(await screen.findByText('Not applied yet')).toBeVisible();
  });
});
