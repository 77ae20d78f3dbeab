import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { buildMe } from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import AccountClosureProvider from './AccountClosureProvider';
import DeleteAccountScreen from './DeleteAccountScreen';

const CONDITIONAL_TEXTS = [
  'Your profile is hidden at once',
  'Your links end at once',
  'Cancel Premium in the store',
  'Download my data',
];

function DeletionFlow() {
  const [isMounted, setIsMounted] = useState(true);
  return (
    <AccountClosureProvider>
      {isMounted && <DeleteAccountScreen />}
      <Button title="Unmount" onPress={() => setIsMounted(false)} />
    </AccountClosureProvider>
  );
}

function renderFlow(response = {}, me = buildMe()) {
  return renderScreen(DeletionFlow, { me, routes: { 'DELETE /me': response } });
}

async function confirmDeletion() {
  await pressButton('Continue');
  await userEvent.press(screen.getByRole('checkbox'));
  await pressButton('Delete my account');
}

test.each([
  ['a candidate', {}, ['Your profile is hidden at once', 'Download my data']],
  [
    'a blocked Premium candidate',
    { user: { isPremium: true, status: 'blocked' } },
    ['Your profile is hidden at once', 'Cancel Premium in the store'],
  ],
  [
    'a guardian',
    { user: { role: 'guardian' }, profile: null },
    ['Your links end at once', 'Download my data'],
  ],
  [
    'an account without a role',
    { user: { role: null }, profile: null },
    ['Download my data'],
  ],
])('step 1 lists the effects for %s', async (_, overrides, expectedTexts) => {
  await renderFlow({}, buildMe(overrides));

  expect(CONDITIONAL_TEXTS.filter(text => screen.queryByText(text))).toEqual(
    expectedTexts,
  );
});

test('sends no request without the acknowledgement', async () => {
  const { server } = await renderFlow();
  await pressButton('Continue');

  await userEvent.press(
    screen.getByRole('button', { name: 'Delete my account' }),
  );

  expect(server.listRequests('DELETE /me')).toEqual([]);
});

test('tells a blocked member that the identifier stays reserved', async () => {
  await renderFlow({}, buildMe({ user: { status: 'blocked' } }));

  await pressButton('Continue');

  expect(screen.getByText(/cannot be used again for 7 days/)).toBeVisible();
});

test('signs out and shows the closing screen after the deletion', async () => {
  const { session } = await renderFlow();

  await confirmDeletion();

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
  expect(session.signOut).toHaveBeenCalledTimes(1);
});

test('shows the closing screen when sign-out precedes the response', async () => {
  let sendResponse;
  await renderFlow(() => new Promise(resolve => (sendResponse = resolve)));
  await confirmDeletion();
  await pressButton('Unmount');

  await act(async () => sendResponse({}));

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
});

test('stays signed in when the request fails', async () => {
  const { session } = await renderFlow(NETWORK_ERROR_RESULT);

  await confirmDeletion();

  expect(await screen.findByText(/You are offline/)).toBeVisible();
  expect(session.signOut).not.toHaveBeenCalled();
});

test('Retry completes a failed deletion', async () => {
  const { server } = await renderFlow(NETWORK_ERROR_RESULT);
  await confirmDeletion();
  server.routes['DELETE /me'] = {};

  await pressButton('Retry');

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
});

test('reports an unconfirmed deletion when the session is invalid', async () => {
  await renderFlow(buildErrorResult('invalid_session'));

  await confirmDeletion();

  expect(await screen.findByText(/before we could confirm/)).toBeOnTheScreen();
  expect(screen.queryByText('Your account is deleted')).toBeNull();
});
