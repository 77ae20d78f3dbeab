import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import RedeemInviteScreen from './RedeemInviteScreen';

const ROUTE = 'POST /guardian-links';
const LINK = { linkId: 'link-1', displayName: 'Maryam', gender: 'female' };

function renderForm(response = LINK) {
  return renderScreen(RedeemInviteScreen, { routes: { [ROUTE]: response } });
}

async function submitCode(code) {
  await userEvent.paste(screen.getByLabelText('Invite code'), code);
  await userEvent.press(
    screen.getByRole('button', { name: 'How are you related?' }),
  );
  await userEvent.press(await screen.findByRole('radio', { name: 'Mother' }));
  await userEvent.press(
    await screen.findByRole('button', { name: 'Link to candidate' }),
  );
}

test('sends a pasted code with the relationship', async () => {
  const { server } = await renderForm();

  await submitCode(' abcd-2345 ');

  await screen.findByText('You are now linked to Maryam');
  expect(server.listRequests(ROUTE)[0].data).toEqual({
    code: 'abcd2345',
    relationship: 'mother',
  });
});

test('does not send an incomplete code', async () => {
  const { server } = await renderForm();

  await submitCode('ABCD');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter all 8/);
  expect(server.listRequests(ROUTE)).toEqual([]);
});

test('closes the keyboard once, after the eighth character', async () => {
  await renderForm();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await userEvent.type(screen.getByLabelText('Invite code'), 'ABCD2345');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  ['invite_code_expired', [{ field: 'code' }]],
  ['candidate_limit_reached', []],
])('shows the message of %s', async (code, validationErrors) => {
  await renderForm(
    buildErrorResult(code, 'Server message', { validationErrors }),
  );

  await submitCode('ABCD2345');

  expect(await screen.findByRole('alert')).toHaveTextContent('Server message');
});

test('Retry sends the same input after a network error', async () => {
  const { server } = await renderForm(NETWORK_ERROR_RESULT);
  await submitCode('ABCD2345');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.routes[ROUTE] = LINK;

  await userEvent.press(retryButton);

  expect(
    await screen.findByText('You are now linked to Maryam'),
  ).toBeOnTheScreen();
});
