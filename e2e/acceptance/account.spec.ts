import { readFile } from 'node:fs/promises';
import {
  blockAccount,
  deleteAccount,
  getClosingHeading,
} from '../support/account';
import { API_URL } from '../support/addresses';
import { pressButton } from '../support/buttons';
import { createMessages } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getRoleCard, signInByEmail } from '../support/signIn';
import { readStorage, waitUntilStored } from '../support/storage';

test('acceptance 12: account deletion', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Zubaida');
  const viewer = await api.createCandidate('male', 'Yusuf');
  const listSuggestions = async () =>
    JSON.stringify(await api.sendRequest('GET', '/discover', viewer));
  expect(await listSuggestions()).toContain(member.profileId);
  const page = await openApp(member, '/settings');

  await deleteAccount(page, t);
  await expect(getClosingHeading(page, t)).toBeVisible();
  await pressButton(page, t('common.done'));
  await signInByEmail(page, t, api, member.phoneOrEmail);

  await expect(getRoleCard(page, t, 'candidate')).toBeVisible();
  expect(await listSuggestions()).not.toContain(member.profileId);
  const viewerPage = await openApp(viewer, `/profiles/${member.profileId}`);
  await expect(
    viewerPage.getByText('This profile is not available'),
  ).toBeVisible();
});

test('an open chat closes when the other member deletes their account', async ({
  api,
  openApp,
}) => {
  const member = await api.createCandidate('female', 'Zubaida');
  const viewer = await api.createCandidate('male', 'Yusuf');
  const interest = await api.createAcceptedInterest(viewer, member);
  await createMessages(member, interest.id, ['I wish you well.']);
  const page = await openApp(viewer, `/chat/${interest.id}`);
  const getVisibleText = text => page.getByText(text).filter({ visible: true });
  await expect(getVisibleText('I wish you well.')).toBeVisible();

  await api.sendRequest('DELETE', '/me', member);

  await expect(getVisibleText('Deleted member').first()).toBeVisible();
  await expect(getVisibleText('Zubaida')).toHaveCount(0);
  await expect(getVisibleText('I wish you well.')).toBeVisible();
});

test('a guardian’s deletion ends the link and keeps the candidate', async ({
  api,
  openApp,
  t,
}) => {
  const candidate = await api.createCandidate('female', 'Maryam');
  const guardian = await api.createGuardian('Imran Siddiqui', [candidate]);
  const candidatePage = await openApp(candidate, '/guardian-link');
  await expect(candidatePage.getByText('Imran Siddiqui')).toBeVisible();
  const page = await openApp(guardian);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();

  await deleteAccount(page, t);

  await expect(getClosingHeading(page, t)).toBeVisible();
  await expect(candidatePage.getByText('Imran Siddiqui')).toHaveCount(0);
});

test('deletion erases local storage while the closing screen is open', async ({
  api,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Zubaida');
  const page = await openApp(member, '/settings');
  await waitUntilStored(page, 'Zubaida');

  await deleteAccount(page, t);

  await expect
    .poll(() => readStorage(page))
    .not.toMatch(/Zubaida|baytain\.token/);
  await expect(getClosingHeading(page, t)).toBeVisible();
});

test('a lost deletion response is reported as unconfirmed', async ({
  api,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Zubaida');
  const page = await openApp(member, '/settings');
  await page.route(`${API_URL}/me`, async route => {
    if (route.request().method() !== 'DELETE') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });

  await deleteAccount(page, t);

  await expect(page.getByText(t('account.deletion.unconfirmed'))).toBeVisible();
});

test('a member who is blocked while reading a document can delete the account', async ({
  api,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('male', 'Kamran');
  const page = await openApp(member, '/settings');
  await pressButton(page, t('settings.help'));
  await pressButton(page, 'Safety advice');
  await expect(page.getByText('Never send money')).toBeVisible();

  await blockAccount(api, member);
  await expect(page.getByText(t('account.blocked.title'))).toBeVisible();
  await deleteAccount(page, t);

  await expect(getClosingHeading(page, t)).toBeVisible();
});

test('a member downloads their data', async ({ api, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  const page = await openApp(member, '/settings');
  await pressButton(page, t('account.export.title'));

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, t('account.export.confirm'));
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('baytain-data.zip');
  // A ZIP file stores its entry names uncompressed.
  const content = await readFile(await download.path(), 'latin1');
  expect(content).toMatch(/account\.json.*profile\.json.*photos\/1\.jpg/s);
});
