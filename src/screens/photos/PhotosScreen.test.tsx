import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLocalImage } from '../../../test-support/factories/localImages';
import {
  buildMe,
  buildOwnProfile,
  buildPhoto,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import PhotosScreen from './PhotosScreen';

const localImage = buildLocalImage();
const twoPhotoProfile = buildOwnProfile({
  photos: [buildPhoto(), buildPhoto({ id: 'photo-2' })],
});

async function pickPhoto(uploadResponse) {
  const context = await renderScreen(PhotosScreen, {
    routes: { 'POST /photos': uploadResponse },
  });
  context.services.imagePicker.pickImage.mockResolvedValue(localImage);
  await pressButton('Add photo 2');
  return context;
}

test('shows the progress of an upload', async () => {
  await pickPhoto(({ onProgress }) => new Promise(() => onProgress(0.4)));

  expect(
    await screen.findByRole('progressbar', { value: { now: 40 } }),
  ).toBeOnTheScreen();
});

test('deletes the local file after its upload', async () => {
  let finishUpload;
  const { services } = await pickPhoto(
    () => new Promise(resolve => (finishUpload = resolve)),
  );

  await act(async () => finishUpload(twoPhotoProfile));

  expect(services.deleteLocalImage).toHaveBeenCalledWith(localImage);
});

test('keeps the local file after a failed upload', async () => {
  const { services } = await pickPhoto(NETWORK_ERROR_RESULT);

  await screen.findByRole('button', { name: 'Retry upload' });
  expect(services.deleteLocalImage).not.toHaveBeenCalled();
});

test('a retry repeats the client id', async () => {
  const { server } = await pickPhoto(
    jest.fn(() => twoPhotoProfile).mockReturnValueOnce(NETWORK_ERROR_RESULT),
  );

  await pressButton('Retry upload');

  await screen.findByRole('button', { name: 'Photo 2' });
  const [firstRequest, secondRequest] = server.listRequests('POST /photos');
  expect(secondRequest.params.clientId).toBe(firstRequest.params.clientId);
});

test('offers no retry for an unsupported file', async () => {
  await pickPhoto(buildErrorResult('image_format_unsupported'));

  await screen.findByRole('button', { name: 'Discard photo' });
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull();
});

test('offers the system settings when photo access is denied', async () => {
  const { services } = await renderScreen(PhotosScreen);
  services.permissions.checkPermission.mockResolvedValue('denied');
  services.permissions.requestPermission.mockResolvedValue('denied');

  await pressButton('Add photo 2');
  await pressButton('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('makes a photo the main one', async () => {
  const route = 'POST /photos/photo-2/main';
  const { server } = await renderScreen(PhotosScreen, {
    me: buildMe({ profile: twoPhotoProfile }),
    routes: { [route]: twoPhotoProfile },
  });

  await pressButton('Photo 2');
  await pressButton('Make main photo');

  await waitFor(() => expect(server.listRequests(route)).toHaveLength(1));
});

test('opens the viewer at the pressed photo', async () => {
  await renderScreen(PhotosScreen, {
    me: buildMe({ profile: twoPhotoProfile }),
  });

  await pressButton('Photo 2');
  await pressButton('View full size');

  expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('as the root screen, leads to Verification after a submission', async () => {
  const { onNavigate } = await renderScreen(PhotosScreen, {
    me: buildMe({ profile: buildOwnProfile({ verification: 'pending' }) }),
  });

  await pressButton('Continue');

  expect(onNavigate).toHaveBeenCalledWith('Verification', undefined);
});

test('shows why the last photo cannot be removed', async () => {
  const message = 'This profile needs at least one photo.';
  await renderScreen(PhotosScreen, {
    routes: {
      'DELETE /photos/photo-1': buildErrorResult(
        'last_photo_required',
        message,
      ),
    },
  });

  await pressButton('Main photo');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a guardian cannot choose the visibility', async () => {
  await renderScreen(PhotosScreen, {
    me: buildMe({ user: { role: 'guardian' } }),
    actorQuery: { actingProfileId: 'profile-maryam' },
  });

  expect(screen.queryByRole('radio')).toBeNull();
});
