import { API_URL } from '../support/addresses';
import { getButton, pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { revokeFirstLink } from '../support/guardians';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';
import {
  answerLatestPhotoRequest,
  confirmBlockDialog,
  sendPhotoRequest,
} from '../support/safety';

const LONG_NAME = 'Muhammad Abdurrahman Siddiqui al-Hashimi';

async function openBlockedMembers({ openApp, t }, member, preparePage) {
  const page = await openApp(member, '/privacy', preparePage);
  await pressButton(page, t('privacy.blockedMembers.title'));
  return page;
}

test('privacy with photo requests', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openApp(
    await api.createSession('maryam@example.com'),
    '/privacy',
  );

  const revokeButton = page
    .getByText(t('privacy.photoRequests.revoke'))
    .first();
  await expect(revokeButton).toBeVisible();
  await captureScreen(page, 'privacy');

  await revokeButton.click();
  await expect(
    page.getByText(t('privacy.photoRequests.revokeMessage')),
  ).toBeVisible();
  await captureScreen(page, 'privacy-revoke-dialog');
});

test('privacy of a new member', async ({ api, captureScreen, openApp, t }) => {
  const owner = await api.createCandidate('female', 'Maryam');
  const page = await openApp(owner, '/privacy');

  await expect(
    page.getByText(t('privacy.photoRequests.disabledTitle')),
  ).toBeVisible();
  await captureScreen(page, 'privacy-defaults');

  await page
    .getByRole('radio', { name: t('photos.visibility.request.title') })
    .click();
  await page
    .getByText(t('privacy.photoRequests.emptyTitle'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-no-requests');

  await sendPhotoRequest(
    api,
    await api.createCandidate('male', 'Idris', { locked: true }),
    owner,
  );
  await sendPhotoRequest(
    api,
    await api.createCandidate('male', LONG_NAME),
    owner,
  );
  await page.getByText(LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-long-name');

  await disableNetwork(page);
  await pressButton(
    page,
    t('privacy.photoRequests.grantLabel', { name: LONG_NAME }),
  );
  await page.getByText(t('safety.write.waitingTitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-offline-grant');
});

test('privacy changes that are not applied', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  await api.createGuardian('Imran', [member]);
  const page = await openApp(member, '/privacy', newPage =>
    stallRequests(newPage, '/privacy'),
  );

  await page.getByRole('switch', { name: t('privacy.lock.title') }).click();
  await page.getByText(t('safety.write.waitingTitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-not-applied');

  await page
    .getByRole('switch', { name: t('privacy.guardianChatAccess.title') })
    .click();
  await expect(
    page.getByText(t('privacy.guardianChatAccess.confirmMessage')),
  ).toBeVisible();
  await captureScreen(page, 'privacy-guardian-dialog');
});

test('photo requests loading and failing', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam', {
    photoVisibility: 'request',
  });

  const loadingPage = await openApp(member, '/privacy', page =>
    stallRequests(page, '/photo-requests'),
  );
  await loadingPage
    .getByText(t('privacy.photoRequests.title'))
    .scrollIntoViewIfNeeded();
  await captureScreen(loadingPage, 'privacy-loading');

  const errorPage = await openApp(member, '/privacy', page =>
    failRequests(page, '/photo-requests'),
  );
  await getButton(errorPage, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreen(errorPage, 'privacy-error');
});

test('photo request card', async ({ api, captureScreen, openApp, t }) => {
  const owner = await api.createCandidate('female', 'Safiya', {
    photoVisibility: 'request',
    city: 'Toronto',
    country: 'CA',
  });
  const page = await openApp(
    await api.createCandidate('male', 'Yusuf'),
    `/profiles/${owner.profileId}`,
  );
  const getTitle = state =>
    page.getByText(
      t(`privacy.photoRequestCard.${state}.title`, {
        name: 'Safiya',
        context: 'female',
      }),
    );

  await getTitle('on_request').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-request');

  await pressButton(page, t('privacy.photoRequestCard.request'));
  await getTitle('request_pending').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-request-pending');

  await answerLatestPhotoRequest(api, owner, 'deny');
  await getTitle('request_denied').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-request-denied');
});

test('blocked members', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  for (const name of [LONG_NAME, 'Kamran']) {
    const { profileId } = await api.createCandidate('male', name);
    await api.sendRequest('PUT', `/blocks/${profileId}`, member);
  }
  const page = await openBlockedMembers({ openApp, t }, member, newPage =>
    stallRequests(newPage, '/blocks/'),
  );

  await expect(
    page.getByText(t('privacy.blockedMembers.introduction')),
  ).toBeVisible();
  await captureScreen(page, 'blocked-members');

  await pressButton(
    page,
    t('privacy.blockedMembers.unblockLabel', { name: 'Kamran' }),
  );
  await expect(page.getByText(t('safety.unblock.message'))).toBeVisible();
  await captureScreen(page, 'blocked-members-unblock-dialog');

  await confirmBlockDialog(page, t, 'unblock', 'Kamran');
  await pressButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    page.getByText(t('safety.unblock.waiting')).first(),
  ).toBeVisible();
  await captureScreen(page, 'blocked-members-not-applied');
});

for (const [state, interceptRequests, getLocator] of [
  [
    'empty',
    () => {},
    (page, t) => page.getByText(t('privacy.blockedMembers.emptyTitle')),
  ],
  ['loading', stallRequests, page => page.getByRole('progressbar')],
  ['error', failRequests, (page, t) => getButton(page, t('common.retry'))],
  ['offline', abortRequests, (page, t) => getButton(page, t('common.retry'))],
]) {
  test(`blocked members: ${state}`, async ({
    api,
    captureScreen,
    openApp,
    t,
  }) => {
    const member = await api.createCandidate('female', 'Maryam');

    const page = await openBlockedMembers({ openApp, t }, member, newPage =>
      interceptRequests(newPage, '/blocks'),
    );

    await expect(getLocator(page, t)).toBeVisible();
    await captureScreen(page, `blocked-members-${state}`);
  });
}

test('rejected privacy change', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  await api.createGuardian('Imran', [member]);
  const page = await openApp(member, '/privacy');
  // The link ends before the request arrives, so the server rejects it.
  await page.route(`${API_URL}/privacy`, async route => {
    await revokeFirstLink(api, member);
    await route.continue();
  });

  await page
    .getByRole('switch', { name: t('privacy.guardianChatAccess.title') })
    .click();
  await pressButton(page, t('privacy.guardianChatAccess.confirm'));

  await page.getByText(t('safety.write.failedTitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-rejected');
});
