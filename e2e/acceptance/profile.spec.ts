import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import {
  abortRequests,
  disableNetwork,
  enableNetwork,
} from '../support/network';
import {
  captureDocuments,
  completePhotos,
  completeProfileSetup,
  completeVerification,
  createDraftCandidate,
  fillBasicsStep,
  getPortraitPath,
  getProfileSelect,
  getProfileTextField,
  getStageMessage,
  getStepIndicator,
  openProfileSection,
  pickPhoto,
} from '../support/profileSetup';
import {
  chooseCandidateRole,
  createEmailAddress,
  signInByEmail,
} from '../support/signIn';

async function getProfile(api, member) {
  return (await api.sendRequest('GET', '/me', member)).profile;
}

test('acceptance 1: underage signup', async ({ api, openApp, t }) => {
  const emailAddress = createEmailAddress();
  const page = await openApp(null);
  await signInByEmail(page, t, api, emailAddress);
  await chooseCandidateRole(page, t);

  await fillBasicsStep(page, t, {
    dob: `${new Date().getFullYear() - 17}-01-01`,
  });
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText(
    'You must be 18 or over to join Baytain.',
  );
  await expect(getStepIndicator(page, t, 1)).toBeVisible();
  expect(
    await getProfile(api, await api.createSession(emailAddress)),
  ).toBeNull();
});

test('setup leads through Photos and Verification to the tabs', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(await createDraftCandidate(api, 0));

  await completeProfileSetup(page, t, { displayName: 'Yusuf', gender: 'male' });
  await completePhotos(page, t, 'male-01');
  await completeVerification(page, t);

  await expect(
    page.getByRole('tab', { name: 'Profile', selected: true }),
  ).toBeVisible();
  await expect(page.getByText('In review')).toBeVisible();
});

test('setup resumes at the first unfinished step', async ({
  api,
  openApp,
  t,
}) => {
  const member = await createDraftCandidate(api, 0);
  const page = await openApp(member);
  await fillBasicsStep(page, t, { city: 'Bradford' });
  await pressButton(page, 'Continue');
  await expect(getStepIndicator(page, t, 2)).toBeVisible();

  await page.goto('/');

  await expect(getStepIndicator(page, t, 2)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getProfileTextField(page, t, 'city')).toHaveValue('Bradford');
});

test('an invalid step scrolls to its first error', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(await createDraftCandidate(api, 1));
  await page.getByRole('checkbox', { name: 'Open to other cultures' }).click();
  await expect(getProfileSelect(page, t, 'sect')).not.toBeInViewport();

  await pressButton(page, 'Continue');

  await expect(getProfileSelect(page, t, 'sect')).toBeInViewport();
});

for (const timezoneId of ['Asia/Karachi', 'America/Toronto']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the birth date keeps its calendar day', async ({
      api,
      openApp,
      t,
    }) => {
      const member = await createDraftCandidate(api, 0);
      const page = await openApp(member);

      await fillBasicsStep(page, t, { dob: '2000-03-01' });
      await expect(page.getByText('1 March 2000')).toBeVisible();
      await pressButton(page, 'Continue');

      await expect(getStepIndicator(page, t, 2)).toBeVisible();
      expect((await getProfile(api, member)).dob).toBe('2000-03-01');
    });
  });
}

test('a failed photo upload is retried with the same image', async ({
  api,
  openApp,
  t,
}) => {
  const member = await createDraftCandidate(api, 4);
  const page = await openApp(member);
  await abortRequests(page, '/photos');
  await pickPhoto(page, t, getPortraitPath('female-01'));
  await expect(page.getByText('The photo was not added')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Retry upload');

  await expect(page.getByRole('button', { name: 'Main photo' })).toBeVisible();
  expect((await getProfile(api, member)).photos).toHaveLength(1);
});

test('a failed verification upload is retried without a new capture', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam', { verification: 'none' }),
  );
  await captureDocuments(page, t);
  await abortRequests(page, '/verification');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(getStageMessage(page, t, 'in_review')).toBeVisible();
});

test('an offline edit waits, then is saved', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/profile');
  await pressButton(page, 'Edit profile');
  await openProfileSection(page, t, 'basics');
  await disableNetwork(page);
  await getProfileTextField(page, t, 'city').fill('Bradford');
  await pressButton(page, 'Save');
  await expect(page.getByText('Waiting to save')).toBeVisible();

  await enableNetwork(page);

  await expect(page.getByText('Waiting to save')).toBeHidden();
  expect((await getProfile(api, member)).city).toBe('Bradford');
});

test('a name change leads to a new verification', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/profile',
  );
  await pressButton(page, 'Edit profile');
  await openProfileSection(page, t, 'basics');

  await getProfileTextField(page, t, 'displayName').fill('Mariam');
  await pressButton(page, 'Save');
  await pressButton(page, 'Save change');
  await pressButton(page, 'Verify');

  await expect(getStageMessage(page, t, 'resubmission_required')).toBeVisible();
});
