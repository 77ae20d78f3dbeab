import { screen, userEvent } from '@testing-library/react-native';
import { buildProfileCard } from '../../../test-support/factories/members';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import { useGetProfileQuery } from '../../api/profilesApi';
import PhotoRequestCard from './PhotoRequestCard';

function CachedPhotoRequestCard() {
  const { data } = useGetProfileQuery({ profileId: 'profile-yusuf' });
  return data ? <PhotoRequestCard card={data.card} /> : null;
}

async function requestPhotos(response) {
  await renderScreen(CachedPhotoRequestCard, {
    routes: {
      'GET /profiles/profile-yusuf': {
        card: buildProfileCard({ photoAccess: 'on_request' }),
      },
      'POST /photo-requests': response,
    },
  });
  await userEvent.press(
    await screen.findByRole('button', { name: 'Request photos' }),
  );
}

test('a sent request replaces the button with the pending state', async () => {
  await requestPhotos({ photoAccess: 'request_pending' });

  expect(
    await screen.findByText('You have asked to see his photos'),
  ).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a failed request shows the reason and keeps the button', async () => {
  await requestPhotos(NETWORK_ERROR_RESULT);

  expect(await screen.findByRole('alert')).toHaveTextContent(/You are offline/);
  expect(screen.getByRole('button', { name: 'Request photos' })).toBeEnabled();
});

test('a denied request states the cooldown', async () => {
  const card = buildProfileCard({ photoAccess: 'request_denied' });

  await renderScreen(() => <PhotoRequestCard card={card} />);

  expect(screen.getByText(/ask again 90 days after his answer/)).toBeVisible();
});

test.each(['visible', 'after_acceptance', 'hidden'])(
  'renders nothing for photoAccess %s',
  async photoAccess => {
    const card = buildProfileCard({ photoAccess });

    await renderScreen(() => <PhotoRequestCard card={card} />);

    expect(screen.queryByText(/photos/)).toBeNull();
  },
);
