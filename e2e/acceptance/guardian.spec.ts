import { getButton, pressButton, pressDialogButton } from '../support/buttons';
import { createChat, createMessages, getBubble } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { disableNetwork, enableNetwork } from '../support/network';
import {
  createInvite,
  getVisibleText,
  openShortcut,
  returnToFamily,
  revokeFirstLink,
  setChatAccess,
  submitInviteCode,
} from '../support/guardians';
import { readStorage, waitUntilStored } from '../support/storage';

async function revokeGuardian(page) {
  await page.getByRole('button', { name: /^Revoke .+/ }).click();
  await pressDialogButton(page, 'Revoke');
}

test('acceptance 8: guardian link and edit', async ({ api, openApp, t }) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const guardian = await api.createGuardian('Imran');
  const candidatePage = await openApp(maryam, '/guardian-link');
  const guardianPage = await openApp(guardian);

  await pressButton(candidatePage, 'Create invite code');
  const code = await candidatePage
    .getByRole('img', { name: 'Invite code' })
    .textContent();
  await pressButton(guardianPage, 'Enter a code');
  await submitInviteCode(guardianPage, t, code);
  await expect(candidatePage.getByText('Father · linked')).toBeVisible();

  await openShortcut(guardianPage, t, 'guardian.home.editProfile');
  await guardianPage.getByRole('button', { name: /^Basics/ }).click();
  await guardianPage.getByRole('textbox', { name: 'City' }).fill('Bradford');
  await pressButton(guardianPage, 'Save');

  await expect(
    candidatePage.getByText('Imran edited your profile'),
  ).toBeVisible();
  await candidatePage.goto('/profile');
  await expect(candidatePage.getByText('Bradford')).toBeVisible();
  await candidatePage.getByRole('button', { name: 'Edit profile' }).click();
  await expect(
    getVisibleText(candidatePage, 'Last edited by Imran'),
  ).toBeVisible();
  const { profile } = await api.sendRequest('GET', '/me', maryam);
  expect(profile.updatedBy).toBe(guardian.userId);
});

test('acceptance 9: expired code', async ({ api, openApp, t }) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const invite = await createInvite(api, maryam, 49);
  const page = await openApp(await api.createGuardian('Imran'));

  await pressButton(page, 'Enter a code');
  await submitInviteCode(page, t, invite.code);

  await expect(page.getByText('This code has expired')).toBeVisible();
  const { guardians } = await api.sendRequest('GET', '/guardian-links', maryam);
  expect(guardians).toEqual([]);
});

test('a received interest updates the count on Guardian Home', async ({
  api,
  openApp,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const page = await openApp(await api.createGuardian('Imran', [maryam]));
  await expect(page.getByText('No new interests')).toBeVisible();

  await api.sendInterest(await api.createCandidate('male', 'Yusuf'), maryam);

  await expect(page.getByText('1 interest waiting')).toBeVisible();
});

test('revocation removes the candidate’s data from the guardian’s open app', async ({
  api,
  openApp,
  t,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  await api.sendInterest(
    await api.createCandidate('male', 'Yusuf'),
    maryam,
    'A private note',
  );
  const guardianPage = await openApp(
    await api.createGuardian('Imran', [maryam]),
  );
  await openShortcut(guardianPage, t, 'common.tabs.interests');
  await waitUntilStored(guardianPage, 'A private note');

  await revokeGuardian(await openApp(maryam, '/guardian-link'));

  await expect(
    guardianPage.getByText('You no longer act for Maryam'),
  ).toBeVisible();
  await expect(guardianPage.getByText('A private note')).toHaveCount(0);
  await expect
    .poll(() => readStorage(guardianPage))
    .not.toMatch(/Maryam|Yusuf|A private note/);
  await returnToFamily(guardianPage, t);
  await expect(
    guardianPage.getByText('Link to your first candidate'),
  ).toBeVisible();
});

test('an offline revocation is applied after reconnecting', async ({
  api,
  openApp,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  await api.createGuardian('Imran', [maryam]);
  const page = await openApp(maryam, '/guardian-link');
  await expect(page.getByText('Father · linked')).toBeVisible();
  await disableNetwork(page);
  await revokeGuardian(page);
  await expect(page.getByText('Not applied yet')).toBeVisible();

  await enableNetwork(page);

  await expect(page.getByText('No guardian yet')).toBeVisible();
});

test('both chat parties see the banner appear and disappear', async ({
  api,
  openApp,
}) => {
  const { maryam, yusuf, chatPath } = await createChat(api);
  await api.createGuardian('Imran', [maryam]);
  const maryamPage = await openApp(maryam, chatPath);
  const yusufPage = await openApp(yusuf, chatPath);
  const ownBanner = maryamPage.getByText('Your guardian can read this chat');
  const otherBanner = yusufPage.getByText(
    'Maryam’s guardian can read this chat',
  );
  await expect(maryamPage.getByRole('textbox')).toBeVisible();
  await expect(yusufPage.getByRole('textbox')).toBeVisible();

  const privacyPage = await openApp(maryam, '/privacy');
  await privacyPage
    .getByRole('switch', { name: 'Guardian can read chats' })
    .click();
  await pressButton(privacyPage, 'Allow');
  await expect(ownBanner).toBeVisible();
  await expect(otherBanner).toBeVisible();

  await revokeFirstLink(api, maryam);
  await expect(ownBanner).toBeHidden();
  await expect(otherBanner).toBeHidden();
});

test('turning chat access off closes the chat that a guardian reads', async ({
  api,
  openApp,
  t,
}) => {
  const { maryam, yusuf, interestId } = await createChat(api);
  const guardian = await api.createGuardian('Imran', [maryam]);
  await setChatAccess(api, maryam, true);
  await createMessages(yusuf, interestId, ['How is your family?']);
  const page = await openApp(guardian);
  await openShortcut(page, t, 'common.tabs.chats');
  await page.getByRole('button', { name: 'Yusuf' }).click();
  await expect(getBubble(page, 'How is your family?')).toBeVisible();

  await setChatAccess(api, maryam, false);

  await expect(
    getVisibleText(page, 'Maryam’s chats are private'),
  ).toBeVisible();
  await expect(page.getByText('How is your family?')).toHaveCount(0);
  expect(await readStorage(page)).not.toContain('How is your family?');
});

test('a candidate and their guardian share one shortlist', async ({
  api,
  openApp,
  t,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  await api.createCandidate('male', 'Luqman');
  const haris = await api.createCandidate('male', 'Haris');
  await api.sendRequest('PUT', `/shortlist/${haris.profileId}`, maryam);
  const candidatePage = await openApp(maryam, '/shortlist');
  const guardianPage = await openApp(
    await api.createGuardian('Imran', [maryam]),
  );
  await expect(candidatePage.getByText('Added by you')).toBeVisible();

  await openShortcut(guardianPage, t, 'common.tabs.discover');
  await guardianPage.getByLabel('Add Luqman to the shortlist').first().click();

  await expect(candidatePage.getByText('Added by Imran')).toBeVisible();
  await guardianPage.getByRole('tab', { name: 'Shortlist' }).click();
  await expect(guardianPage.getByText('Added by Maryam')).toBeVisible();
});

test('each candidate has separate Discover filters', async ({
  api,
  openApp,
  t,
}) => {
  const candidates = [
    await api.createCandidate('female', 'Maryam'),
    await api.createCandidate('female', 'Amina'),
  ];
  const page = await openApp(await api.createGuardian('Imran', candidates));
  await openShortcut(page, t, 'common.tabs.discover');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Sunni' }).click();
  await pressButton(page, 'Apply');
  await expect(getButton(page, 'Remove Sunni')).toBeVisible();

  await returnToFamily(page, t);
  await openShortcut(page, t, 'common.tabs.discover', 'Amina');

  await expect(getButton(page, 'Filters')).toBeVisible();
  await expect(getButton(page, 'Remove Sunni')).toBeHidden();
});
