import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import CodeScreen from './CodeScreen';

const SESSION_RESPONSE = { token: 'session-token' };
const INCORRECT_CODE_RESULT = buildErrorResult(
  'sign_in_code_incorrect',
  'That code is not right.',
  {
    validationErrors: [{ field: 'code' }],
  },
);

function renderCode({
  response = SESSION_RESPONSE,
  resendDelaySeconds = 30,
} = {}) {
  return renderScreen(CodeScreen, {
    params: { phoneOrEmail: '0501234567', country: 'SA', resendDelaySeconds },
    routes: {
      'POST /auth/verify': response,
      'POST /auth/request': { resendDelaySeconds: 30 },
    },
  });
}

function pasteCode(text) {
  return userEvent.paste(screen.getByLabelText('6-digit code'), text);
}

async function resendCode() {
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Send a new code');
}

test('shows the destination in a left-to-right isolate', async () => {
  await renderCode();

  expect(screen.getByText('\u2066+966 50 123 4567\u2069')).toBeVisible();
});

test.each(['123 456', '١٢٣٤٥٦'])(
  'submits %s without a button press',
  async text => {
    const { server } = await renderCode();

    await pasteCode(text);

    expect(server.listRequests('POST /auth/verify')).toMatchObject([
      { data: { phoneOrEmail: '0501234567', country: 'SA', code: '123456' } },
    ]);
  },
);

test('starts the session with the returned token', async () => {
  const { session } = await renderCode();

  await pasteCode('123456');

  await waitFor(() =>
    expect(session.signIn).toHaveBeenCalledWith('session-token'),
  );
});

test('shows an error when the token cannot be stored', async () => {
  const { session } = await renderCode();
  session.signIn.mockRejectedValue(new Error('Keychain is unavailable'));

  await pasteCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Something went wrong/,
  );
});

test('keeps an incorrect code beside its error', async () => {
  await renderCode({ response: INCORRECT_CODE_RESULT });

  await pasteCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That code is not right.',
  );
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('prevents a second submission of an incorrect code', async () => {
  await renderCode({ response: INCORRECT_CODE_RESULT });

  await pasteCode('123456');

  expect(
    await screen.findByRole('button', { name: 'Continue', busy: false }),
  ).toBeDisabled();
});

test('retries the same code after a network error', async () => {
  const { server, session } = await renderCode({
    response: NETWORK_ERROR_RESULT,
  });
  await pasteCode('123456');
  server.routes['POST /auth/verify'] = SESSION_RESPONSE;

  await pressButton('Retry');

  await waitFor(() => expect(session.signIn).toHaveBeenCalled());
});

test('counts the time during which timers were paused', async () => {
  await renderCode();

  jest.setSystemTime(Date.now() + 30_000);

  expect(
    await screen.findByRole('button', { name: 'Send a new code' }),
  ).toBeVisible();
});

test('clears the code after a resend', async () => {
  await renderCode();
  await pasteCode('123');

  await resendCode();

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('restarts the countdown from the delay that a resend returns', async () => {
  await renderCode({ resendDelaySeconds: 12 });

  await resendCode();

  expect(screen.getByText('Send again in 0:30')).toBeVisible();
});
