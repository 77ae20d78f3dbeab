import { getButton, pressButton } from '../support/buttons';
import { createChat, createMessages } from '../support/chat';
import { expect, test as baseTest } from '../support/fixtures';
import {
  getVisibleText,
  openShortcut,
  returnToFamily,
  revokeFirstLink,
  setChatAccess,
} from '../support/guardians';
import { abortRequests } from '../support/network';

const test = baseTest.extend({
  guardian: async ({ api }, provide) =>
    provide(await api.createSession('guardian@example.com')),

  page: async ({ guardian, openApp }, provide) =>
    provide(await openApp(guardian)),

  /** Waits for `text`, checks that the bar names the candidate, and captures the screen. */
  captureArea: ({ captureScreen, page, t }, provide) =>
    provide(async (screenName, text, name = 'Maryam') => {
      const barText = t('guardian.area.actingFor') + name;
      await expect(getVisibleText(page, text)).toBeVisible();
      await expect(page.getByText(barText, { exact: true })).toBeVisible();
      await captureScreen(page, `guardian-area-${screenName}`);
    }),

  /** Only the candidate's own photo may appear: in the bar, a values comparison and the opening of a thread. */
  expectNoOtherPhoto: ({ fontScale, page }, provide) =>
    provide((contentPhotoCount = 0) => {
      const barPhotoCount = fontScale === 1 ? 1 : 0;
      return expect(
        page.getByTestId('member-photo').filter({ visible: true }),
      ).toHaveCount(barPhotoCount + contentPhotoCount);
    }),
});

function pressFirstButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

test('Discover', async ({ captureArea, expectNoOtherPhoto, page, t }) => {
  await openShortcut(page, t, 'common.tabs.discover');
  await captureArea('discover', t('discover.photoPlaceholder.hidden'));
  await expectNoOtherPhoto();

  await pressFirstButton(page, t('discover.filters.title'));
  await captureArea(
    'filters',
    t('discover.filters.useCandidatePreferences', { name: 'Maryam' }),
  );
});

test('Shortlist and Profile Detail', async ({
  captureArea,
  expectNoOtherPhoto,
  page,
  t,
}) => {
  await openShortcut(page, t, 'common.tabs.shortlist');
  await captureArea('shortlist', t('shortlist.addedByYou'));
  await expectNoOtherPhoto();

  await pressFirstButton(page, 'Ibrahim');
  await captureArea(
    'profile-detail',
    t('profileDetail.aboutMember', { name: 'Ibrahim' }),
  );
  await expectNoOtherPhoto(1);

  await pressButton(page, t('common.moreOptions'));
  await captureArea('safety-menu', t('safety.menu.reportDescription'));
  await expect(getButton(page, t('safety.menu.block'))).toBeHidden();
  await pressButton(page, t('common.close'));

  await pressButton(page, t('interests.actions.send'));
  await captureArea(
    'send-interest',
    t('interests.sheet.message.guardian', { candidateName: 'Maryam' }),
  );
});

test('Interests', async ({ captureArea, expectNoOtherPhoto, page, t }) => {
  await openShortcut(page, t, 'common.tabs.interests');
  await captureArea('received', 'Idris');

  await getButton(page, t('interests.actions.accept')).first().click();
  await expect(page.getByRole('dialog')).toContainText('Maryam');
  await captureArea('accept', t('common.cancel'));
  await pressButton(page, t('common.cancel'));

  await openTab(page, t('interests.categories.sent'));
  await captureArea('sent', 'Zakariya');

  await openTab(page, t('interests.categories.accepted'));
  await captureArea('accepted', 'Hamza');
  await expectNoOtherPhoto();
});

// Reading a chat adds to the activity log, so this test does not use the seed members.
const chatTest = test.extend({
  chat: async ({ api }, provide) => provide(await createChat(api)),

  guardian: async ({ api, chat }, provide) => {
    const { maryam, yusuf, interestId } = chat;
    const omar = await api.createCandidate('male', 'Omar');
    const guardian = await api.createGuardian('Imran', [maryam, omar]);
    await createMessages(yusuf, interestId, ['How is your family?']);
    await createMessages(maryam, interestId, ['We are all well, thank you.']);
    await setChatAccess(api, maryam, true);
    await provide(guardian);
  },
});

chatTest(
  'Chats with and without access',
  async ({ captureArea, expectNoOtherPhoto, page, t }) => {
    await openShortcut(page, t, 'common.tabs.chats');
    await captureArea('chats', 'Yusuf');
    await expectNoOtherPhoto();

    await pressFirstButton(page, 'Yusuf');
    await captureArea('chat', t('chat.banner.reader'));
    await expectNoOtherPhoto(1);

    await returnToFamily(page, t);
    await pressButton(
      page,
      t('guardian.home.lockedChatsLabel', { name: 'Omar' }),
    );
    await captureArea(
      'chats-private',
      t('chat.private.title', { name: 'Omar' }),
      'Omar',
    );
  },
);

chatTest(
  'Chat after access ends',
  async ({ api, captureArea, chat, page, t }) => {
    await openShortcut(page, t, 'common.tabs.chats');
    await pressFirstButton(page, 'Yusuf');
    await expect(page.getByRole('article').last()).toBeVisible();

    await setChatAccess(api, chat.maryam, false);

    await captureArea(
      'chat-private',
      t('chat.private.title', { name: 'Maryam' }),
    );
  },
);

test('Profile tab, photos and preview', async ({ captureArea, page, t }) => {
  const values = { name: 'Maryam', context: 'guardian' };
  await pressFirstButton(page, 'Maryam');
  await captureArea('profile', t('profile.plan.guardianTitle', values));

  await pressButton(page, t('profile.changePhotos'));
  await expect(page.getByRole('heading', { name: 'Maryam' })).toHaveCount(1);
  await captureArea('photos', 'Maryam');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('profile.preview', values));
  await captureArea('preview', t('profileDetail.aboutMember', values));
});

test('leaving the search', async ({ captureArea, page, t }) => {
  await pressFirstButton(page, 'Maryam');

  await pressButton(page, t('guardian.leave.open', { name: 'Maryam' }));
  await captureArea('leave', t('guardian.leave.title', { name: 'Maryam' }));

  await abortRequests(page, '/guardian-links');
  await pressButton(page, t('guardian.leave.confirm'));
  const waitingText = t('safety.write.waitingTitle');
  await getVisibleText(page, waitingText).scrollIntoViewIfNeeded();
  await captureArea('leave-waiting', waitingText);
});

test('Edit profile', async ({ captureArea, page, t }) => {
  await openShortcut(page, t, 'guardian.home.editProfile');
  await captureArea('edit', t('profileSetup.steps.basics.title'));

  await pressFirstButton(page, t('profileSetup.steps.basics.title'));
  await captureArea('edit-basics', t('profileSetup.labels.displayName'));

  await page
    .getByRole('textbox', { name: t('profileSetup.labels.city') })
    .fill('Leeds');
  await returnToFamily(page, t);
  await captureArea(
    'edit-unsaved',
    t('profileSetup.edit.unsaved.message', {
      name: 'Maryam',
      context: 'guardian',
    }),
  );

  await pressButton(page, t('profile.leave.confirm'));
  await expect(page.getByText(t('guardian.home.greeting'))).toBeVisible();
});

test('unverified candidate and ended link', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const name = 'Maryam';
  const maryam = await api.createCandidate('female', name, {
    verification: 'rejected',
  });
  const page = await openApp(await api.createGuardian('Imran', [maryam]));
  await openShortcut(page, t, 'common.tabs.discover');
  await expect(
    page.getByText(t('discover.unverified.guardian.rejected.title', { name })),
  ).toBeVisible();
  await captureScreen(page, 'guardian-area-unverified');

  await revokeFirstLink(api, maryam);

  await expect(page.getByText(t('guardian.area.endedMessage'))).toBeVisible();
  await captureScreen(page, 'guardian-area-ended');
});

test('first visit without a network', async ({ captureArea, page, t }) => {
  await expect(page.getByTestId('member-photo')).toHaveCount(2);
  await abortRequests(page, '/me');

  await openShortcut(page, t, 'common.tabs.discover');

  await captureArea('offline', t('common.offlineView.message'));
});
