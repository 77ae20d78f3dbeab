import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildMe,
  buildOwnProfile,
} from '../../../test-support/factories/members';
import { renderScreen } from '../../../test-support/renderScreen';
import ProfileScreen from './ProfileScreen';

test.each([
  [/See my profile/, 'ProfilePreview'],
  [/5 of 5 interests/, 'Premium'],
  [/Edit profile/, 'EditProfile'],
  [/^Photos/, 'Photos'],
  [/Verification/, 'Verification'],
  [/Privacy/, 'Privacy'],
  [/Guardian link/, 'GuardianLink'],
  [/Settings/, 'Settings'],
])('%s opens %s', async (name, screenName) => {
  const { onNavigate } = await renderScreen(ProfileScreen);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(screenName, undefined);
});

test('the Privacy row counts the photo requests', async () => {
  await renderScreen(ProfileScreen, {
    me: buildMe({ badgeCounts: { pendingPhotoRequestCount: 2 } }),
  });

  expect(screen.getByRole('button', { name: /Privacy/ })).toHaveTextContent(
    /2/,
  );
});

test('a changed name asks for a new ID instead of claiming a review', async () => {
  const profile = buildOwnProfile({
    verification: 'pending',
    verificationStage: 'resubmission_required',
  });

  await renderScreen(ProfileScreen, { me: buildMe({ profile }) });

  expect(screen.getByText('New ID needed')).toBeOnTheScreen();
});

test('an unverified profile shows no interest quota', async () => {
  const profile = buildOwnProfile({
    verification: 'pending',
    verificationStage: 'in_review',
  });

  await renderScreen(ProfileScreen, { me: buildMe({ profile }) });

  expect(screen.queryByText(/interests left/)).toBeNull();
});

test('a guardian sees no action that is reserved for the candidate', async () => {
  const profile = buildOwnProfile({
    verification: 'rejected',
    verificationStage: 'rejected',
  });

  await renderScreen(ProfileScreen, {
    me: buildMe({ profile, user: { role: 'guardian' } }),
    actorQuery: { actingProfileId: profile.id },
  });

  expect(
    screen.queryAllByRole('button', {
      name: /Verif|Privacy|Guardian link|Settings|interests left/,
    }),
  ).toEqual([]);
});
