import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export function createEmailAddress() {
  return `member-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a Pakistani mobile number in national and in E.164 format. */
export function createPhoneNumber() {
  const subscriberNumber = randomInt(1_000_000, 10_000_000);
  return {
    national: `0300 ${subscriberNumber}`,
    e164: `+92300${subscriberNumber}`,
  };
}

/** Signs in through the API, and returns a member who has not chosen a role. */
export async function createNewAccount(api) {
  const phoneOrEmail = createEmailAddress();
  await api.sendRequest('POST', '/auth/request', null, { phoneOrEmail });
  const { token, user } = await api.sendRequest('POST', '/auth/verify', null, {
    phoneOrEmail,
    code: await api.getSignInCode(phoneOrEmail),
  });
  return { token, userId: user.id, profileId: null, phoneOrEmail };
}

/** Returns a well-formed code that differs from the latest one sent to `phoneOrEmail`. */
export async function getIncorrectCode(api, phoneOrEmail) {
  const code = await api.getSignInCode(phoneOrEmail);
  return code === '482915' ? '482916' : '482915';
}

export function skipWelcome(page, t) {
  return page.getByRole('button', { name: t('auth.welcome.skip') }).click();
}

/** Fills and submits the sign-in form. `method` is "phone" or "email". */
export async function submitIdentifier(page, t, method, text) {
  await page.getByRole('tab', { name: t(`auth.signIn.${method}.tab`) }).click();
  await page
    .getByRole('textbox', { name: t(`auth.signIn.${method}.label`) })
    .fill(text);
  await page.getByRole('button', { name: t('auth.signIn.sendCode') }).click();
}

export function getCodeField(page, t) {
  return page.getByRole('textbox', { name: t('auth.code.label') });
}

/** Enters the latest code that was sent to the normalized identifier `recipient`. */
export async function enterSentCode(page, t, api, recipient) {
  await expect(getCodeField(page, t)).toBeVisible();
  await getCodeField(page, t).fill(await api.getSignInCode(recipient));
}

/** Goes from Welcome to the account's first screen. */
export async function signInByEmail(page, t, api, emailAddress) {
  await skipWelcome(page, t);
  await submitIdentifier(page, t, 'email', emailAddress);
  await enterSentCode(page, t, api, emailAddress);
}

export function getRoleCard(page, t, role) {
  return page.getByRole('button', { name: t(`auth.role.${role}.title`) });
}

/** Checks every declaration of the Consent screen, and submits it. */
export async function acceptDeclarations(page, t) {
  const button = page.getByRole('button', { name: t('auth.consent.submit') });
  await expect(button).toBeVisible();
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await button.click();
}

export async function chooseCandidateRole(page, t) {
  await getRoleCard(page, t, 'candidate').click();
  await acceptDeclarations(page, t);
}

export async function chooseGuardianRole(page, t, displayName) {
  await getRoleCard(page, t, 'guardian').click();
  await page
    .getByRole('textbox', { name: t('auth.consent.name.label') })
    .fill(displayName);
  await acceptDeclarations(page, t);
}

/** Signs out from Settings, and waits for Welcome. */
export async function signOut(page, t) {
  const name = t('settings.signOut');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(
    page.getByRole('button', { name: t('auth.welcome.skip') }),
  ).toBeVisible();
}
