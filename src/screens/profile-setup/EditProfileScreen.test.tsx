import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildMe,
  buildOwnProfile,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import { screenOptions, Stack } from '../../navigation/Stack';
import EditProfileScreen from './EditProfileScreen';
import EditProfileStepScreen from './EditProfileStepScreen';

const EDIT_ROUTE = 'PATCH /profile';

function EditStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="EditProfileStep" component={EditProfileStepScreen} />
    </Stack.Navigator>
  );
}

async function editBasics(
  label,
  text,
  { response = buildOwnProfile(), ...options } = {},
) {
  const { server } = await renderScreen(EditStack, {
    routes: { [EDIT_ROUTE]: response },
    ...options,
  });
  await pressButton(/Basics/);
  fireEvent.changeText(screen.getByLabelText(label), text);
  return server;
}

async function waitForEditRequest(server) {
  await waitFor(() => expect(server.listRequests(EDIT_ROUTE)).toHaveLength(1));
  return server.listRequests(EDIT_ROUTE)[0];
}

test('sends only the changed field, even after another editor has saved', async () => {
  const server = await editBasics('City', 'Leeds');
  server.routes['GET /me'] = buildMe({
    profile: buildOwnProfile({ country: 'IE' }),
  });
  await act(async () => server.emitServerEvent('account:update', {}));

  await pressButton('Save');

  expect((await waitForEditRequest(server)).data).toEqual({ city: 'Leeds' });
});

test('a guardian’s edit names the candidate', async () => {
  const actorQuery = { actingProfileId: 'profile-maryam' };
  const server = await editBasics('City', 'Leeds', {
    actorQuery,
    me: buildMe({ user: { id: 'user-imran', role: 'guardian' } }),
  });

  await pressButton('Save');

  expect((await waitForEditRequest(server)).params).toEqual(actorQuery);
});

test('shows an offline edit as waiting, with its new value', async () => {
  await editBasics('City', 'Leeds', { response: NETWORK_ERROR_RESULT });

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Basics/ }),
  ).toHaveTextContent(/Leeds.*Waiting to save/);
});

test('reopens a rejected edit with its submitted values', async () => {
  await editBasics('City', 'Leeds', {
    response: buildErrorResult('invalid_input'),
  });
  await pressButton('Save');

  await pressButton(/Not saved/);

  expect(screen.getByDisplayValue('Leeds')).toBeOnTheScreen();
});

test('warns before a name change is sent', async () => {
  const server = await editBasics('Name shown', 'Mariam');

  await pressButton('Save');

  await screen.findByText('This needs a new check');
  expect(server.listRequests(EDIT_ROUTE)).toEqual([]);
});

test('spaces around the name are not a change', async () => {
  const server = await editBasics('Name shown', ' Maryam ');

  await pressButton('Save');

  await screen.findByRole('button', { name: /Basics/ });
  expect(server.listRequests(EDIT_ROUTE)).toEqual([]);
});

test('leaves unsaved changes only after a confirmation', async () => {
  await editBasics('City', 'Leeds');

  await pressButton('Back');
  await pressButton('Leave');

  expect(
    await screen.findByRole('button', { name: /Basics/ }),
  ).toHaveTextContent(/Manchester/);
});

test.each([
  [{ updatedBy: 'user-maryam' }, /Last edited by you/],
  [
    { updatedBy: 'user-imran', updatedByGuardianName: 'Imran' },
    /Last edited by Imran/,
  ],
  [{ updatedBy: null }, /Last edited (?!by)/],
])('names the last editor of %j', async (overrides, expectedText) => {
  await renderScreen(EditProfileScreen, {
    me: buildMe({ profile: buildOwnProfile(overrides) }),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
