import { screen } from '@testing-library/react-native';
import { buildProfileResponse } from '../../../test-support/factories/profiles';
import { buildErrorResult } from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import ProfilePreviewScreen from './ProfilePreviewScreen';

function renderPreview(response) {
  return renderScreen(ProfilePreviewScreen, {
    routes: { 'GET /profile/preview': response },
  });
}

test.each([/shared values/, /You share/, /Send interest/])(
  'the preview omits %s',
  async text => {
    await renderPreview(buildProfileResponse());

    await screen.findByText('About Yusuf');

    expect(screen.queryByText(text)).toBeNull();
  },
);

test('the preview of an unverified profile states that it is hidden', async () => {
  await renderPreview(buildErrorResult('not_found'));

  expect(
    await screen.findByText('No one can see this profile yet'),
  ).toBeOnTheScreen();
});
