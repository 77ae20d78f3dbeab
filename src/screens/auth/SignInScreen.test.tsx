import { screen, userEvent } from '@testing-library/react-native';
import { getCountry } from 'react-native-localize';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import SignInScreen from './SignInScreen';

function renderSignIn({
  canSendSms = true,
  response = { resendDelaySeconds: 30 },
} = {}) {
  return renderScreen(SignInScreen, {
    routes: {
      'GET /auth/methods': { canSendSms },
      'POST /auth/request': response,
    },
  });
}

async function submitText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

function selectTab(name) {
  return userEvent.press(screen.getByRole('tab', { name }));
}

beforeEach(() => getCountry.mockReturnValue('AE'));

test.each([
  ['PK', 'Country, Pakistan, +92'],
  ['AQ', 'Country, United Kingdom, +44'],
])(
  'preselects the calling code for device country %s',
  async (country, name) => {
    getCountry.mockReturnValue(country);

    await renderSignIn();

    expect(await screen.findByRole('button', { name })).toBeVisible();
  },
);

test('sends the picked country with a phone number', async () => {
  const { server } = await renderSignIn();
  await userEvent.press(screen.getByRole('button', { name: /^Country/ }));
  await userEvent.paste(await screen.findByLabelText('Search'), 'ksa');
  await userEvent.press(screen.getByRole('radio', { name: /Saudi Arabia/ }));

  await submitText('Phone number', '050 123 4567');

  expect(server.listRequests('POST /auth/request')[0].data).toEqual({
    phoneOrEmail: '050 123 4567',
    country: 'SA',
    language: 'en',
  });
});

test('opens the code screen for an e-mail address', async () => {
  const { onNavigate } = await renderSignIn();
  await selectTab('E-mail');

  await submitText('E-mail address', 'maryam@example.com');

  expect(onNavigate).toHaveBeenCalledWith('Code', {
    phoneOrEmail: 'maryam@example.com',
    resendDelaySeconds: 30,
  });
});

test('opens the code screen when a code has just been sent', async () => {
  const response = buildErrorResult('sign_in_code_cooldown', 'Wait.', {
    messageParameters: { seconds: 12 },
  });
  const { onNavigate } = await renderSignIn({ response });

  await submitText('Phone number', '050 123 4567');

  expect(onNavigate).toHaveBeenCalledWith(
    'Code',
    expect.objectContaining({ resendDelaySeconds: 12 }),
  );
});

test('keeps the text of each method when the tab changes', async () => {
  await renderSignIn();
  await userEvent.paste(screen.getByLabelText('Phone number'), '050');

  await selectTab('E-mail');
  await selectTab('Phone');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('050');
});

test('asks for an empty identifier', async () => {
  await renderSignIn();

  await submitText('Phone number', ' ');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter your phone number.',
  );
});

test('shows a server error and keeps the text', async () => {
  await renderSignIn({
    response: buildErrorResult('invalid_phone_number', 'Check the number.'),
  });

  await submitText('Phone number', '050');

  expect(screen.getByRole('alert')).toHaveTextContent('Check the number.');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('050');
});

test('offers Retry after a network error', async () => {
  await renderSignIn({ response: NETWORK_ERROR_RESULT });

  await submitText('Phone number', '050 123 4567');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('offers only e-mail when the server cannot send SMS', async () => {
  await renderSignIn({ canSendSms: false });

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
  expect(screen.queryByRole('tab')).toBeNull();
});

test.each([
  ['Terms', 'terms'],
  ['Privacy policy', 'privacy'],
])('links to %s', async (name, slug) => {
  const { onNavigate } = await renderSignIn();

  await userEvent.press(screen.getByRole('link', { name }));

  expect(onNavigate).toHaveBeenCalledWith('Document', { slug });
});
