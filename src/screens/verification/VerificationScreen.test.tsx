import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { setAppState } from '../../../test-support/appState';
import { buildLocalImage } from '../../../test-support/factories/localImages';
import {
  buildMe,
  buildOwnProfile,
} from '../../../test-support/factories/members';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import VerificationScreen from './VerificationScreen';

function FakeCameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => buildLocalImage(`${props.position}.jpg`),
  }));
  return <View testID="camera" {...props} />;
}

function buildVerification(overrides) {
  return {
    stage: 'not_started',
    submittedAt: null,
    filesErasedAt: null,
    rejectReason: null,
    rejectNote: null,
    ...overrides,
  };
}

function renderVerification(overrides = {}, me = buildMe()) {
  return renderScreen(VerificationScreen, {
    me,
    services: { CameraView: FakeCameraView },
    routes: {
      'GET /verification': buildVerification(overrides),
      'POST /verification': buildVerification({ stage: 'in_review' }),
    },
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function captureDocuments() {
  await pressButtons('Photograph my ID', 'Take photo', 'Use photo');
  await pressButtons('Take my selfie', 'Take photo', 'Use photo');
}

function listDeletedFileNames(services) {
  return services.deleteLocalImage.mock.calls.map(
    ([image]) => image.uploadPart.name,
  );
}

async function denyCamera({ permissions }) {
  permissions.checkPermission.mockResolvedValue('denied');
  permissions.requestPermission.mockResolvedValue('denied');
  await pressButtons('Photograph my ID');
}

test('deletes both local files after the upload', async () => {
  const { services } = await renderVerification();
  await captureDocuments();

  await pressButtons('Send for review');

  await screen.findByText('Your profile is in review');
  expect(listDeletedFileNames(services)).toEqual(['back.jpg', 'front.jpg']);
});

test('keeps both local files after a failed upload', async () => {
  const { server, services } = await renderVerification();
  server.routes['POST /verification'] = NETWORK_ERROR_RESULT;
  await captureDocuments();

  await pressButtons('Send for review');

  await screen.findByRole('button', { name: 'Retry' });
  expect(listDeletedFileNames(services)).toEqual([]);
});

test('a retake deletes the discarded file', async () => {
  const { services } = await renderVerification();

  await pressButtons('Photograph my ID', 'Take photo', 'Retake');

  expect(listDeletedFileNames(services)).toEqual(['back.jpg']);
});

test('leaving the screen deletes the unsent files', async () => {
  const { services } = await renderVerification();
  await captureDocuments();

  screen.unmount();

  expect(listDeletedFileNames(services)).toEqual(['back.jpg', 'front.jpg']);
});

test.each([
  ['active', true],
  ['background', false],
])('in app state %s the camera has isActive=%s', async (state, isActive) => {
  await renderVerification();
  await pressButtons('Photograph my ID');

  await setAppState(state);

  expect(screen.getByTestId('camera')).toHaveProp('isActive', isActive);
});

test('restarts the camera after an error', async () => {
  await renderVerification();
  await pressButtons('Photograph my ID');
  fireEvent(
    await screen.findByTestId('camera'),
    'error',
    new Error('Camera is in use'),
  );

  await pressButtons('Retry');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('offers the system settings when camera access is denied', async () => {
  const { services } = await renderVerification();
  await denyCamera(services);

  await pressButtons('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('opens the camera after access is granted in the system settings', async () => {
  const { services } = await renderVerification();
  await denyCamera(services);
  await setAppState('background');
  services.permissions.checkPermission.mockResolvedValue('granted');

  await setAppState('active');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('asks for a profile photo before the ID', async () => {
  const { onNavigate } = await renderVerification(
    {},
    buildMe({ profile: buildOwnProfile({ photos: [] }) }),
  );

  await pressButtons('Add a profile photo first');

  expect(onNavigate).toHaveBeenCalledWith('Photos', undefined);
});

test.each([
  [
    { stage: 'verified', filesErasedAt: '2026-05-04T12:00:00Z' },
    /erased on .*May.*2026/,
  ],
  [
    { stage: 'rejected', rejectReason: 'document_expired' },
    /document has expired/,
  ],
  [
    {
      stage: 'rejected',
      rejectReason: 'image_unreadable',
      rejectNote: '<b>{{count}}</b> $t(key)',
    },
    /<b>{{count}}<\/b> \$t\(key\)/,
  ],
  [{ stage: 'rejected' }, 'Not reviewed in time'],
  [{ stage: 'resubmission_required' }, /name or date of birth has changed/],
])('describes the outcome %j', async (verification, expectedText) => {
  await renderVerification(verification);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('leads to Photos after a rejection for the profile photo', async () => {
  const { onNavigate } = await renderVerification({
    stage: 'rejected',
    rejectReason: 'photo_guidelines',
  });

  await pressButtons('Change');

  expect(onNavigate).toHaveBeenCalledWith('Photos', undefined);
});

test('shows an approval as soon as the server announces it', async () => {
  const { server } = await renderVerification({ stage: 'in_review' });
  await screen.findByText('Your profile is in review');
  server.routes['GET /verification'] = buildVerification({ stage: 'verified' });

  act(() => server.emitServerEvent('account:update', {}));

  expect(await screen.findByText('You are verified')).toBeOnTheScreen();
});
