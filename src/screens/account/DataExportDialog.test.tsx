import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildErrorResult } from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import AccountActions from './AccountActions';

const EXPORT_LINK = { url: 'https://api.baytain.example/files/exports/token' };

async function requestDownload(response) {
  await renderScreen(AccountActions, {
    routes: { 'POST /me/exports': response },
  });
  await pressButton('Download my data');
  await pressButton('Download');
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
});

test('opens the signed link', async () => {
  await requestDownload(EXPORT_LINK);

  expect(Linking.openURL).toHaveBeenCalledWith(EXPORT_LINK.url);
});

test('shows the error of the server', async () => {
  await requestDownload(buildErrorResult('rate_limit_exceeded', 'Too many.'));

  expect(await screen.findByText('Too many.')).toBeVisible();
});

test('ignores a response that arrives after Cancel', async () => {
  let sendResponse;
  await requestDownload(() => new Promise(resolve => (sendResponse = resolve)));
  await pressButton('Cancel');

  await act(async () => sendResponse(EXPORT_LINK));

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('reports a phone without a browser', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));

  await requestDownload(EXPORT_LINK);

  expect(await screen.findByText(/could not open a browser/)).toBeOnTheScreen();
});
