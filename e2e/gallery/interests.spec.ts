import { getButton, pressDialogButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

const NOTE =
  'Assalamu alaikum. Your words about a calm, generous home stayed with me. My family and I would be glad to know you and yours.';
const LONG_NAME = 'Muhammad Abdur-Rahman Siddiqui Al-Hashmi';

function selectTab(page, t, category) {
  return page
    .getByRole('tab', { name: t(`interests.categories.${category}`) })
    .click();
}

test('lists', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('maryam@example.com'),
    '/interests/received',
  );
  const declineButton = getButton(page, t('interests.actions.decline')).first();
  await expect(declineButton).toBeVisible();
  await captureScreen(page, 'interests-received');

  await declineButton.click();
  await captureScreen(page, 'interests-decline-dialog');
  await pressDialogButton(page, t('common.cancel'));

  await selectTab(page, t, 'sent');
  const withdrawButton = getButton(
    page,
    t('interests.actions.withdraw'),
  ).first();
  await expect(withdrawButton).toBeVisible();
  await captureScreen(page, 'interests-sent');

  await withdrawButton.click();
  await captureScreen(page, 'interests-withdraw-dialog');
  await pressDialogButton(page, t('common.cancel'));

  await selectTab(page, t, 'accepted');
  await expect(
    getButton(page, t('interests.actions.openChatWith', { name: 'Yusuf' })),
  ).toBeVisible();
  await captureScreen(page, 'interests-accepted');
});

test('read receipt', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('premium@example.com'),
    '/interests/sent',
  );

  await expect(page.getByText(t('interests.seen')).first()).toBeVisible();
  await captureScreen(page, 'interests-sent-premium');
});

test('long name and queued withdrawal', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  await api.sendInterest(member, await api.createCandidate('male', LONG_NAME));
  const page = await openApp(member, '/interests/sent');
  await getButton(page, t('interests.actions.withdraw')).click();

  await disableNetwork(page);
  await pressDialogButton(page, t('interests.actions.withdraw'));

  await page
    .getByText(t('interests.writes.withdraw.waiting'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'interests-sent-waiting');
});

test('locked sender and queued acceptance', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  await api.sendInterest(
    await api.createCandidate('male', 'Yusuf', { locked: true }),
    member,
  );
  const page = await openApp(member, '/interests/received');
  const acceptButton = getButton(page, t('interests.actions.accept'));
  await expect(acceptButton).toBeVisible();
  await captureScreen(page, 'interests-received-locked');

  await disableNetwork(page);
  await acceptButton.click();

  await page
    .getByText(t('interests.writes.waitingMessage'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'interests-received-waiting');
});

test('long name, sent by a guardian', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const member = await api.createCandidate('female', 'Maryam');
  const sender = await api.createCandidate('male', LONG_NAME);
  const guardian = await api.createGuardian('Imran', [sender]);
  await api.sendRequest(
    'POST',
    `/interests?actingProfileId=${sender.profileId}`,
    guardian,
    {
      clientId: 'gallery-interest',
      toProfileId: member.profileId,
      note: NOTE,
    },
  );

  const page = await openApp(member, '/interests/received');

  await expect(page.getByText(t('interests.sentByGuardian'))).toBeVisible();
  await captureScreen(page, 'interests-received-from-guardian');
});

test('empty lists', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/interests/received',
  );

  for (const category of ['received', 'sent', 'accepted']) {
    await selectTab(page, t, category);
    await expect(
      page.getByText(t(`interests.empty.${category}.title`)),
    ).toBeVisible();
    await captureScreen(page, `interests-${category}-empty`);
  }
});

test('unverified', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('pending@example.com'),
    '/interests/received',
  );

  await expect(
    page.getByText(t('discover.unverified.candidate.in_review.title')),
  ).toBeVisible();
  await captureScreen(page, 'interests-unverified');
});

for (const [stateName, interceptRequests, role, labelKey] of [
  ['loading', stallRequests, 'progressbar', 'common.loading'],
  ['error', failRequests, 'heading', 'common.errorView.title'],
  ['offline', abortRequests, 'heading', 'common.offlineView.title'],
]) {
  test(stateName, async ({ api, captureScreen, openApp, t }) => {
    const member = await api.createCandidate('female', 'Maryam');

    const page = await openApp(member, '/interests/received', newPage =>
      interceptRequests(newPage, '/interests'),
    );

    await expect(
      page.getByRole('tab', { name: t('interests.categories.sent') }),
    ).toBeVisible();
    await expect(page.getByRole(role, { name: t(labelKey) })).toBeVisible();
    await captureScreen(page, `interests-${stateName}`);
  });
}
