import { getButton, pressButton, pressDialogButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { abortRequests, disableNetwork } from '../support/network';
import {
  createDraftCandidate,
  fillAboutStep,
  fillBasicsStep,
  fillCareerStep,
  fillFaithStep,
  getProfileSelect,
  getProfileTextField,
  getStepIndicator,
  openProfileSection,
  pickBirthDate,
} from '../support/profileSetup';

test('setup steps', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 0));
  const steps = {
    basics: fillBasicsStep,
    faith: fillFaithStep,
    career: fillCareerStep,
    about: fillAboutStep,
  };

  for (const [step, fillStep] of Object.entries(steps)) {
    await fillStep(page, t);
    await page
      .getByRole('heading')
      .first()
      .evaluate(heading => heading.scrollIntoView({ block: 'end' }));
    await captureScreen(page, `setup-${step}`);
    await pressButton(page, t('common.continue'));
  }
});

test('setup errors', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 0));
  await expect(getStepIndicator(page, t, 1)).toBeVisible();
  await captureScreen(page, 'setup-empty');

  await pickBirthDate(page, t, `${new Date().getFullYear() - 17}-01-01`);
  await pressButton(page, t('common.continue'));
  await expect(page.getByRole('alert')).toHaveCount(4);
  await captureScreen(page, 'setup-field-errors');

  await fillBasicsStep(page, t);
  await abortRequests(page, '/profile');
  await pressButton(page, t('common.continue'));
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await expect(getButton(page, t('common.retry'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'setup-offline');

  await getProfileSelect(page, t, 'country').click();
  await expect(
    page.getByRole('dialog').getByRole('radio').first(),
  ).toBeInViewport();
  await captureScreen(page, 'setup-country-sheet');
});

test('faith options', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 1));
  await pressButton(page, t('common.continue'));
  await expect(page.getByRole('alert').first()).toBeInViewport();
  await captureScreen(page, 'setup-faith-errors');

  for (let index = 0; index < 30; index += 3) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await expect(page.getByRole('checkbox').last()).toBeDisabled();
  await captureScreen(page, 'setup-value-limit');

  await getProfileSelect(page, t, 'hijab').click();
  await expect(
    page.getByRole('dialog').getByRole('radio').first(),
  ).toBeInViewport();
  await captureScreen(page, 'setup-hijab-sheet');
});

test('preferred countries', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 3));
  await expect(getStepIndicator(page, t, 4)).toBeVisible();
  await captureScreen(page, 'setup-about-empty');

  await getProfileSelect(page, t, 'prefCountries').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'setup-preferred-countries');

  await page.getByRole('textbox', { name: t('common.search') }).fill('xyz');
  await expect(page.getByText(t('common.noSearchResults'))).toBeVisible();
  await captureScreen(page, 'setup-preferred-countries-empty');
});

test('edit profile', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/profile',
  );
  await pressButton(page, t('profileSetup.edit.title'));
  await captureScreen(page, 'edit-profile');

  await openProfileSection(page, t, 'basics');
  await getProfileTextField(page, t, 'displayName').fill('Mariam');
  await captureScreen(page, 'edit-profile-step');

  await pressButton(page, t('common.back'));
  await captureScreen(page, 'edit-profile-unsaved-dialog');
  await pressButton(page, t('profile.leave.cancel'));

  await pressButton(page, t('common.save'));
  await captureScreen(page, 'edit-profile-identity-dialog');

  await disableNetwork(page);
  await pressDialogButton(page, t('profileSetup.edit.identityWarning.confirm'));
  await page.getByText(t('profileSetup.edit.waiting')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-profile-waiting');
});

test('long profile', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate(
    'female',
    'Fatima Zahra bint Abdurrahman Al-Hashimi',
  );
  await api.sendRequest('PATCH', '/profile', member, {
    occupation: 'Consultant in paediatric emergency medicine',
    prefCountries: ['AE', 'BD', 'CA', 'GB', 'PK', 'SA', 'US'],
  });
  const page = await openApp(member, '/profile');

  await pressButton(page, t('profileSetup.edit.title'));

  await captureScreen(page, 'edit-profile-long');
});

test('rejected edit', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam', {
    verification: 'pending',
  });
  const page = await openApp(member, '/profile');
  await pressButton(page, t('profileSetup.edit.title'));
  await openProfileSection(page, t, 'basics');
  await getProfileTextField(page, t, 'displayName').fill('1234');
  await pressButton(page, t('common.save'));
  await page
    .getByText(t('profileSetup.edit.failed'), { exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-profile-failed');

  await openProfileSection(page, t, 'basics');
  await expect(getProfileTextField(page, t, 'displayName')).toHaveValue('1234');
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureScreen(page, 'edit-profile-server-error');
});

test('editing as a guardian', async ({ api, captureScreen, openApp, t }) => {
  const candidate = await api.createCandidate('female', 'Maryam');
  const page = await openApp(
    await api.createGuardian('Imran Siddiqui', [candidate]),
  );
  await page
    .getByRole('button', { name: t('guardian.home.editProfile') })
    .click();
  await openProfileSection(page, t, 'faith');
  await captureScreen(page, 'edit-profile-guardian-step');
  await page
    .getByRole('button', { name: t('common.back'), exact: true })
    .last()
    .click();

  await page.getByRole('button', { name: t('photos.title') }).click();
  await expect(page.getByText(t('photos.subtitle'))).toBeVisible();
  await captureScreen(page, 'photos-guardian');
});
