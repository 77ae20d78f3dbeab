import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressAndroidBackAfter } from '../../../test-support/androidBack';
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
import ProfileSetupScreen from './ProfileSetupScreen';

function buildDraftMe(completedSteps) {
  return buildMe({
    profile:
      completedSteps === 0
        ? null
        : buildOwnProfile({
            completedSteps,
            verification: 'none',
            firstVerifiedAt: null,
          }),
  });
}

function renderSetup(completedSteps, options = {}) {
  return renderScreen(ProfileSetupScreen, {
    me: buildDraftMe(completedSteps),
    ...options,
  });
}

async function openDatePicker() {
  const DatePicker = jest.fn(() => null);
  await renderSetup(0, { services: { DatePicker } });
  await pressButton('Date of birth');
  return DatePicker.mock.lastCall[0];
}

test('resumes at the first unfinished step', async () => {
  await renderSetup(2);

  expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
});

test('advances the step when the cached profile is stale', async () => {
  const { server } = await renderSetup(0);
  server.routes['GET /me'] = buildDraftMe(2);

  act(() => server.emitServerEvent('account:update', {}));

  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
});

test('sends only the fields of the current step', async () => {
  const route = 'PUT /profile/steps/career';
  const { server } = await renderSetup(2, {
    routes: { [route]: buildDraftMe(3).profile },
  });

  await pressButton('Continue');

  await screen.findByText('Step 4 of 4');
  expect(server.listRequests(route)[0].data).toEqual({
    education: 'Master’s degree',
    occupation: 'Pharmacist',
  });
});

test('the date picker has no prefilled value', async () => {
  const pickerProps = await openDatePicker();

  expect(pickerProps.value).toBeNull();
});

test('rejects an underage birth date as soon as it is picked', async () => {
  const pickerProps = await openDatePicker();

  act(() => pickerProps.onConfirm(`${new Date().getFullYear() - 17}-01-01`));

  expect(await screen.findByRole('alert')).toHaveTextContent(/18 or over/);
});

test('keeps unsaved text after going back and forward', async () => {
  await renderSetup(2, {
    routes: { 'PUT /profile/steps/faith': buildDraftMe(2).profile },
  });
  fireEvent.changeText(screen.getByLabelText('Occupation'), 'Midwife');

  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Midwife')).toBeOnTheScreen();
});

test('stays on the previous step when a save finishes after going back', async () => {
  let finishSave;
  await renderSetup(2, {
    routes: {
      'PUT /profile/steps/career': () =>
        new Promise(resolve => (finishSave = resolve)),
    },
  });
  await pressButton('Continue');
  await pressButton('Back');

  await act(async () => finishSave(buildDraftMe(3).profile));

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('asks about a beard after the gender is corrected', async () => {
  await renderSetup(1, {
    routes: {
      'PUT /profile/steps/basics': {
        ...buildDraftMe(1).profile,
        gender: 'male',
      },
    },
  });
  await pressButton('Back');

  fireEvent.press(screen.getByRole('radio', { name: 'Man' }));
  await pressButton('Continue');

  expect(await screen.findByText('Do you keep a beard?')).toBeOnTheScreen();
});

test('keeps the input and offers Retry without a network', async () => {
  await renderSetup(2, {
    routes: { 'PUT /profile/steps/career': NETWORK_ERROR_RESULT },
  });
  fireEvent.changeText(screen.getByLabelText('Occupation'), 'Midwife');

  await pressButton('Continue');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByDisplayValue('Midwife')).toBeOnTheScreen();
});

test('shows a server error beside its field', async () => {
  const fieldError = {
    field: 'occupation',
    code: 'required',
    message: 'Please fill this in.',
  };
  await renderSetup(2, {
    routes: {
      'PUT /profile/steps/career': buildErrorResult(
        'required',
        fieldError.message,
        { validationErrors: [fieldError] },
      ),
    },
  });

  await pressButton('Continue');

  expect(await screen.findByHintText(fieldError.message)).toHaveAccessibleName(
    'Occupation',
  );
});

test('offers Settings', async () => {
  const { onNavigate } = await renderSetup(0);

  await pressButton('Settings');

  expect(onNavigate).toHaveBeenCalledWith('Settings', undefined);
});

test('Android back returns to the previous step', async () => {
  await pressAndroidBackAfter(() => renderSetup(2));

  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});
