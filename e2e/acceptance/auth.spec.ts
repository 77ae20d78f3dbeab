import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { abortRequests } from '../support/network';
import {
  chooseCandidateRole,
  chooseGuardianRole,
  createEmailAddress,
  createNewAccount,
  createPhoneNumber,
  enterSentCode,
  getCodeField,
  getIncorrectCode,
  getRoleCard,
  signInByEmail,
  signOut,
  skipWelcome,
  submitIdentifier,
} from '../support/signIn';
import { readStorage, waitUntilStored } from '../support/storage';

async function openCodeScreen(openApp, t, emailAddress) {
  const page = await openApp(null);
  await skipWelcome(page, t);
  await submitIdentifier(page, t, 'email', emailAddress);
  await expect(getCodeField(page, t)).toBeFocused();
  return page;
}

test('a swipe shows the next Welcome page', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('img', { name: 'Page 1 of 3' })).toBeVisible();

  await page.mouse.move(340, 600);
  await page.mouse.down();
  await page.mouse.move(30, 600, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Page 2 of 3' })).toBeVisible();
});

test('sign-up by e-mail leads to the first setup step', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(null);

  await signInByEmail(page, t, api, createEmailAddress());
  await chooseCandidateRole(page, t);

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});

test('sign-up by phone leads to the first setup step', async ({
  api,
  openApp,
  t,
}) => {
  const { national, e164 } = createPhoneNumber();
  const page = await openApp(null);
  await skipWelcome(page, t);
  await page.getByRole('button', { name: 'Country, United Kingdom' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('+92');
  await page.getByRole('radio', { name: 'Pakistan' }).click();

  await submitIdentifier(page, t, 'phone', national);
  await enterSentCode(page, t, api, e164);
  await chooseCandidateRole(page, t);

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});

test('sign-up as a guardian leads to Guardian Home', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(null);

  await signInByEmail(page, t, api, createEmailAddress());
  await chooseGuardianRole(page, t, 'Khadija Rahman');

  await expect(page.getByText('Khadija Rahman')).toBeVisible();
});

test('a returning candidate stays signed in after a restart', async ({
  api,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(null);
  await signInByEmail(page, t, api, member.phoneOrEmail);
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('a pasted code replaces a rejected one', async ({ api, openApp, t }) => {
  const emailAddress = createEmailAddress();
  const page = await openCodeScreen(openApp, t, emailAddress);
  const code = await api.getSignInCode(emailAddress);

  await page.keyboard.type(await getIncorrectCode(api, emailAddress));
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getRoleCard(page, t, 'candidate')).toBeVisible();
});

test('a sent code can be entered after navigating back', async ({
  api,
  openApp,
  t,
}) => {
  const emailAddress = createEmailAddress();
  const page = await openCodeScreen(openApp, t, emailAddress);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterSentCode(page, t, api, emailAddress);

  await expect(getRoleCard(page, t, 'candidate')).toBeVisible();
});

test('sign-out revokes the session', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/settings');

  await signOut(page, t);

  await expect(api.sendRequest('GET', '/me', member)).rejects.toThrow('401');
});

test('sign-out without a network leaves no account data', async ({
  api,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/settings');
  await waitUntilStored(page, member.userId);
  await abortRequests(page, '/');

  await signOut(page, t);

  expect(await readStorage(page)).not.toContain(member.userId);
  expect(await readStorage(page)).not.toContain(member.token);
});

test('the next account on the phone starts at its first screen', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/settings',
  );
  await signOut(page, t);

  await signInByEmail(page, t, api, createEmailAddress());

  await expect(getRoleCard(page, t, 'guardian')).toBeVisible();
});

test.describe('with large text', () => {
  test.use({ fontScale: 2, isMobile: true });

  test('consent scrolls to the first unchecked declaration', async ({
    api,
    openApp,
    t,
  }) => {
    const page = await openApp(await createNewAccount(api));
    await getRoleCard(page, t, 'candidate').click();
    await page.getByRole('link').last().scrollIntoViewIfNeeded();
    await expect(page.getByRole('checkbox').first()).not.toBeInViewport({
      ratio: 1,
    });

    await pressButton(page, t('auth.consent.submit'));

    await expect(page.getByRole('checkbox').first()).toBeInViewport({
      ratio: 1,
    });
  });
});
