import { screen, userEvent } from '@testing-library/react-native';
import { buildMe } from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import { meApi } from '../../api/meApi';
import ConsentScreen from './ConsentScreen';

function renderConsent(role, response = buildMe({ user: { role } }).user) {
  return renderScreen(ConsentScreen, {
    params: { role },
    me: buildMe({ user: { role: null }, profile: null }),
    routes: { [`PUT /me/role/${role}`]: response },
  });
}

async function submitDeclarations(
  checkboxes = screen.getAllByRole('checkbox'),
) {
  for (const checkbox of checkboxes) {
    await userEvent.press(checkbox);
  }
  await userEvent.press(
    screen.getByRole('button', { name: 'Agree and continue' }),
  );
}

test('requires each declaration separately', async () => {
  const { server } = await renderConsent('candidate');

  await submitDeclarations(screen.getAllByRole('checkbox').slice(0, 2));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Please confirm this to continue.',
  );
  expect(server.listRequests('PUT /me/role/candidate')).toEqual([]);
});

test('sends the declarations of a candidate', async () => {
  const { server } = await renderConsent('candidate');

  await submitDeclarations();

  expect(server.listRequests('PUT /me/role/candidate')[0].data).toEqual({
    isMuslimSeekingMarriage: true,
    acceptsTerms: true,
    allowsReligiousDataUse: true,
  });
});

test('sends the name and declarations of a guardian', async () => {
  const { server } = await renderConsent('guardian');
  await userEvent.paste(screen.getByLabelText('Your name'), 'Imran');

  await submitDeclarations();

  expect(server.listRequests('PUT /me/role/guardian')[0].data).toEqual({
    displayName: 'Imran',
    isAdult: true,
    acceptsTerms: true,
  });
});

test('stores the role in the cached account', async () => {
  const { store } = await renderConsent('candidate');

  await submitDeclarations();

  const { data } = meApi.endpoints.getMe.select({})(store.getState());
  expect(data.user.role).toBe('candidate');
});

test('shows a name error on its field', async () => {
  const message = 'Use at least 2 characters.';
  await renderConsent(
    'guardian',
    buildErrorResult('text_too_short', message, {
      validationErrors: [{ field: 'displayName' }],
    }),
  );
  await userEvent.paste(screen.getByLabelText('Your name'), 'I');

  await submitDeclarations();

  expect(screen.getByHintText(message)).toHaveDisplayValue('I');
});

test('retries with the same answers after a network error', async () => {
  const { server } = await renderConsent('candidate', NETWORK_ERROR_RESULT);
  await submitDeclarations();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  const [firstRequest, secondRequest] = server.listRequests(
    'PUT /me/role/candidate',
  );
  expect(secondRequest).toEqual(firstRequest);
});
