import { getBubble, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import {
  createInvite,
  getVisibleText,
  openShortcut,
  returnToFamily,
  submitInviteCode,
} from '../support/guardians';
import { writeInterestNote } from '../support/interests';
import { pressButton, pressDialogButton } from '../support/buttons';
import { recordApiRequests } from '../support/network';
import {
  completePhotos,
  completeProfileSetup,
  completeVerification,
  getProfileTextField,
  openProfileSection,
} from '../support/profileSetup';
import {
  chooseCandidateRole,
  chooseGuardianRole,
  createEmailAddress,
  signInByEmail,
} from '../support/signIn';
import { approveVerification, createUniqueName } from '../support/staff';
import { waitUntilStored } from '../support/storage';

for (const locale of ['en-GB', 'ar-SA']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a new member goes from Welcome to a delivered message', async ({
      api,
      openApp,
      t,
    }) => {
      test.slow();
      const displayName = createUniqueName('Maryam');
      const yusuf = await api.createCandidate('male', 'Yusuf');
      const page = await openApp(null);

      await signInByEmail(page, t, api, createEmailAddress());
      await chooseCandidateRole(page, t);
      await completeProfileSetup(page, t, { displayName, values: api.values });
      await completePhotos(page, t);
      await completeVerification(page, t);
      await approveVerification(
        await openApp(await api.createStaff()),
        t,
        displayName,
      );

      await page.getByRole('tab', { name: t('common.tabs.discover') }).click();
      await page.getByRole('button', { name: 'Yusuf' }).first().click();
      await writeInterestNote(page, t, 'Assalamu alaikum');
      await pressDialogButton(page, t('interests.actions.send'));
      await pressDialogButton(page, t('common.done'));
      const recipientPage = await openApp(yusuf, '/interests/received');
      await pressButton(recipientPage, t('interests.actions.accept'));
      await pressButton(page, t('interests.actions.openChat'));
      await sendMessage(page, t, 'السلام عليكم');

      await expect(getBubble(page, 'السلام عليكم')).toContainText(
        t('chat.status.delivered'),
      );
    });
  });
}

test.describe('ur-PK at 200% font size on a small phone', () => {
  test.use({
    locale: 'ur-PK',
    fontScale: 2,
    isMobile: true,
    viewport: { width: 320, height: 568 },
  });

  test('a new guardian links, edits the profile and accepts an interest', async ({
    api,
    openApp,
    t,
  }) => {
    const maryam = await api.createCandidate('female', 'Maryam');
    await api.sendInterest(await api.createCandidate('male', 'Yusuf'), maryam);
    const invite = await createInvite(api, maryam);
    const page = await openApp(null);

    await signInByEmail(page, t, api, createEmailAddress());
    await chooseGuardianRole(page, t, 'عمران');
    await pressButton(page, t('guardian.home.enterCode'));
    await submitInviteCode(page, t, invite.code);

    await openShortcut(page, t, 'guardian.home.editProfile');
    await openProfileSection(page, t, 'basics');
    await getProfileTextField(page, t, 'city').fill('لاہور');
    await pressButton(page, t('common.save'));
    const lastEditText = t('profileSetup.edit.lastEditedByYou', {
      time: t('common.dates.justNow'),
    });
    await expect(getVisibleText(page, lastEditText)).toBeVisible();
    await returnToFamily(page, t);

    await openShortcut(page, t, 'common.tabs.interests');
    await pressButton(page, t('interests.actions.accept'));
    await pressDialogButton(page, t('interests.actions.accept'));

    await expect
      .poll(() => api.sendRequest('GET', '/me', maryam))
      .toMatchObject({
        profile: { city: 'لاہور', updatedByGuardianName: 'عمران' },
        badgeCounts: { pendingInterestCount: 0 },
      });
  });
});

test('choosing Arabic on Welcome reopens the app right to left', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await pressButton(page, 'Language, English');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await pressButton(page, 'Save');

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByRole('button', { name: 'العربية' })).toBeVisible();
});

test('a signed-in cold start makes three API requests', async ({
  api,
  openApp,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  let requests;

  const page = await openApp(
    maryam,
    '/',
    newPage => (requests = recordApiRequests(newPage)),
  );
  await waitUntilStored(page, 'listSuggestions');

  expect(requests.sort()).toEqual([
    'GET /discover',
    'GET /me',
    'PUT /push-token',
  ]);
});
