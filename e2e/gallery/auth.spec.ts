import { API_URL } from '../support/addresses';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { abortRequests, stallRequests } from '../support/network';
import {
  acceptDeclarations,
  createEmailAddress,
  createNewAccount,
  createPhoneNumber,
  getCodeField,
  getIncorrectCode,
  getRoleCard,
  skipWelcome,
  submitIdentifier,
} from '../support/signIn';

test('welcome', async ({ captureScreen, openApp, t }) => {
  const page = await openApp(null);
  const nextButton = page.getByRole('button', { name: t('common.next') });

  await expect(nextButton).toBeVisible();
  await captureScreen(page, 'auth-welcome-verified');
  await nextButton.click();
  await captureScreen(page, 'auth-welcome-privacy');
  await nextButton.click();
  await captureScreen(page, 'auth-welcome-family');

  await page.getByRole('button', { name: t('language.title') }).click();
  await expect(page.getByRole('radio').first()).toBeInViewport();
  await captureScreen(page, 'auth-welcome-language');
});

test('sign-in', async ({ captureScreen, openApp, t }) => {
  const page = await openApp(null);
  await skipWelcome(page, t);

  await page.getByRole('textbox').fill('7700 900142');
  await captureScreen(page, 'auth-sign-in-phone');

  await page.getByRole('button', { name: /\+\d/ }).click();
  await expect(page.getByRole('radio').first()).toBeInViewport();
  await captureScreen(page, 'auth-sign-in-countries');
});

test('sign-in errors', async ({ captureScreen, openApp, t }) => {
  const page = await openApp(null);
  await skipWelcome(page, t);

  await submitIdentifier(page, t, 'email', 'maryam@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-invalid');

  await abortRequests(page, '/auth/request');
  await submitIdentifier(page, t, 'email', 'maryam@example.com');
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await expect(getButton(page, t('common.retry'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'auth-sign-in-offline');

  await stallRequests(page, '/auth/request');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureScreen(page, 'auth-sign-in-sending');
});

test('sign-in without SMS', async ({ captureScreen, openApp, t }) => {
  const page = await openApp(null, '/', newPage =>
    newPage.route(`${API_URL}/auth/methods`, route =>
      route.fulfill({ json: { canSendSms: false } }),
    ),
  );
  await skipWelcome(page, t);

  await expect(page.getByText(t('auth.signIn.smsUnavailable'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-without-sms');
});

test('code', async ({ api, captureScreen, openApp, t }) => {
  const { e164 } = createPhoneNumber();
  const page = await openApp(null, '/', newPage => newPage.clock.install());
  await skipWelcome(page, t);
  await submitIdentifier(page, t, 'phone', e164);

  await getCodeField(page, t).fill('482');
  await captureScreen(page, 'auth-code');

  await getCodeField(page, t).fill(await getIncorrectCode(api, e164));
  await expect(page.getByRole('alert')).toBeVisible();
  await page.clock.fastForward('00:30');
  await expect(page.getByText(t('auth.code.resend'))).toBeVisible();
  await captureScreen(page, 'auth-code-incorrect');
});

test('code by e-mail', async ({ captureScreen, openApp, t }) => {
  const page = await openApp(null);
  await skipWelcome(page, t);
  await submitIdentifier(
    page,
    t,
    'email',
    `fatima.zahra.al-hashimi.${createEmailAddress()}`,
  );

  await expect(getCodeField(page, t)).toBeVisible();
  await captureScreen(page, 'auth-code-long-address');

  await abortRequests(page, '/auth/verify');
  await getCodeField(page, t).fill('482915');
  await expect(getButton(page, t('common.retry'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'auth-code-offline');
});

test('candidate consent', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createNewAccount(api));

  await expect(getRoleCard(page, t, 'candidate')).toBeVisible();
  await captureScreen(page, 'auth-role');

  await getRoleCard(page, t, 'candidate').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await captureScreen(page, 'auth-consent-candidate');

  await page.getByRole('checkbox').first().click();
  await page.getByRole('button', { name: t('auth.consent.submit') }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'auth-consent-incomplete');
});

test('guardian consent', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createNewAccount(api));
  await getRoleCard(page, t, 'guardian').click();

  await page.getByRole('textbox').fill('Imran Siddiqui');
  await captureScreen(page, 'auth-consent-guardian');

  await abortRequests(page, '/me/role');
  await acceptDeclarations(page, t);
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await expect(getButton(page, t('common.retry'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'auth-consent-offline');
});
