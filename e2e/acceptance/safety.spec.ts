import { getButton, pressButton } from '../support/buttons';
import { createChat, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { disableNetwork, enableNetwork } from '../support/network';
import {
  answerLatestPhotoRequest,
  chooseSafetyAction,
  confirmBlockDialog,
  sendPhotoRequest,
} from '../support/safety';

/** `name` must be absent from the seed and from the other tests. */
function getDiscoverCard(page, name) {
  return page.getByText(`${name}, `).filter({ visible: true }).first();
}

function getPhotoPlaceholder(page) {
  return page.getByTestId('photo-placeholder').filter({ visible: true });
}

function getCoverPhoto(page) {
  return getButton(page, 'View photo full screen').locator('img').first();
}

async function createPhotoRequestPair(api) {
  return {
    requester: await api.createCandidate('male', 'Luqman'),
    owner: await api.createCandidate('female', 'Tasnim', {
      photoVisibility: 'request',
    }),
  };
}

test('acceptance 6: photo on request', async ({ api, openApp }) => {
  const { requester, owner } = await createPhotoRequestPair(api);
  const ownerPage = await openApp(owner, '/privacy');
  const requesterPage = await openApp(
    requester,
    `/profiles/${owner.profileId}`,
  );
  await expect(getPhotoPlaceholder(requesterPage)).toBeVisible();
  await expect(ownerPage.getByText('No requests yet')).toBeVisible();

  await pressButton(requesterPage, 'Request photos');
  await ownerPage.getByRole('button', { name: /^Grant/ }).click();

  await expect(getPhotoPlaceholder(requesterPage)).toBeHidden();
  await expect
    .poll(() =>
      getCoverPhoto(requesterPage).evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('revoking a photo grant hides the open photo', async ({
  api,
  openApp,
}) => {
  const { requester, owner } = await createPhotoRequestPair(api);
  await sendPhotoRequest(api, requester, owner);
  await answerLatestPhotoRequest(api, owner, 'grant');
  const requesterPage = await openApp(
    requester,
    `/profiles/${owner.profileId}`,
  );
  await expect(getCoverPhoto(requesterPage)).toBeVisible();
  const ownerPage = await openApp(owner, '/privacy');

  await ownerPage.getByRole('button', { name: /^Revoke/ }).click();
  await pressButton(ownerPage, 'Revoke');

  await expect(getPhotoPlaceholder(requesterPage)).toBeVisible();
  await expect(getCoverPhoto(requesterPage)).toBeHidden();
});

test('acceptance 7: profile lock', async ({ api, openApp }) => {
  const owner = await api.createCandidate('female', 'Wafiqa');
  await api.createCandidate('female', 'Barakah');
  const otherMember = await api.createCandidate('male', 'Luqman');
  const acceptedMember = await api.createCandidate('male', 'Thabit');
  await api.createAcceptedInterest(acceptedMember, owner);
  const otherMemberPage = await openApp(otherMember, '/discover');
  await expect(getDiscoverCard(otherMemberPage, 'Wafiqa')).toBeVisible();
  const ownerPage = await openApp(owner, '/privacy');

  const confirmation = ownerPage.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await ownerPage.getByRole('switch', { name: 'Lock my profile' }).click();
  await confirmation;

  await otherMemberPage.reload();
  await expect(getDiscoverCard(otherMemberPage, 'Barakah')).toBeVisible();
  await expect(getDiscoverCard(otherMemberPage, 'Wafiqa')).toBeHidden();
  await otherMemberPage.goto(`/profiles/${owner.profileId}`);
  await expect(
    otherMemberPage.getByText('This profile is locked'),
  ).toBeVisible();
  const acceptedPage = await openApp(
    acceptedMember,
    `/profiles/${owner.profileId}`,
  );
  await expect(
    acceptedPage.getByRole('heading', { name: 'About Wafiqa' }),
  ).toBeVisible();
  await expect(getButton(acceptedPage, 'View photo full screen')).toBeVisible();
});

test('acceptance 10: block', async ({ api, openApp, t }) => {
  const blocker = await api.createCandidate('female', 'Juwayriya');
  const blocked = await api.createCandidate('male', 'Miqdad');
  const interest = await api.createAcceptedInterest(blocked, blocker);
  const blockerPage = await openApp(blocker, '/discover');
  const blockedPage = await openApp(blocked, '/discover');
  const participants = [
    { page: blockerPage, otherName: 'Miqdad' },
    { page: blockedPage, otherName: 'Juwayriya' },
  ];
  for (const { page, otherName } of participants) {
    await expect(getDiscoverCard(page, otherName)).toBeVisible();
    await page.goto(`/chat/${interest.id}`);
  }
  await sendMessage(blockedPage, t, 'Assalamu alaikum');
  await expect(blockerPage.getByText('Assalamu alaikum')).toBeVisible();

  await chooseSafetyAction(blockerPage, t, 'block');
  await confirmBlockDialog(blockerPage, t, 'block', 'Miqdad');

  for (const { page, otherName } of participants) {
    await expect(page.getByText('This chat is closed')).toBeVisible();
    await expect(page.getByText('Assalamu alaikum')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Send', exact: true, disabled: false }),
    ).toBeHidden();
    await pressButton(page, 'Back');
    await expect(page.getByText('shared values').first()).toBeVisible();
    await expect(getDiscoverCard(page, otherName)).toBeHidden();
  }
});

test('unblocking reopens the chat of the other member', async ({
  api,
  openApp,
  t,
}) => {
  const blocker = await api.createCandidate('female', 'Tasnim');
  const blocked = await api.createCandidate('male', 'Thabit');
  const interest = await api.createAcceptedInterest(blocked, blocker);
  await api.sendRequest('PUT', `/blocks/${blocked.profileId}`, blocker);
  const blockedPage = await openApp(blocked, `/chat/${interest.id}`);
  await expect(blockedPage.getByText('This chat is closed')).toBeVisible();
  const blockerPage = await openApp(blocker, '/privacy');

  await pressButton(blockerPage, 'Blocked members');
  await blockerPage.getByRole('button', { name: /^Unblock/ }).click();
  await confirmBlockDialog(blockerPage, t, 'unblock', 'Thabit');

  await expect(
    blockerPage.getByText('You have not blocked anyone'),
  ).toBeVisible();
  await expect(blockedPage.getByText('This chat is closed')).toBeHidden();
});

test('a lock set offline is applied after reconnecting', async ({
  api,
  openApp,
}) => {
  const member = await api.createCandidate('female', 'Tasnim');
  const page = await openApp(member, '/privacy');
  const lockSwitch = page.getByRole('switch', { name: 'Lock my profile' });
  await expect(lockSwitch).toBeVisible();

  await disableNetwork(page);
  await lockSwitch.click();
  await expect(page.getByText('Not applied yet')).toBeVisible();
  await enableNetwork(page);

  await expect(page.getByText('Not applied yet')).toBeHidden();
  const { profile } = await api.sendRequest('GET', '/me', member);
  expect(profile.locked).toBe(true);
});

test('a report from a chat attaches the chat', async ({ api, openApp, t }) => {
  const reporter = await api.createCandidate('female', 'Tasnim');
  const target = await api.createCandidate('male', 'Thabit');
  const interest = await api.createAcceptedInterest(target, reporter);
  await sendMessage(
    await openApp(target, `/chat/${interest.id}`),
    t,
    'Please send me money',
  );
  const page = await openApp(reporter, `/chat/${interest.id}`);
  await expect(page.getByText('Please send me money')).toBeVisible();

  await chooseSafetyAction(page, t, 'report');
  await expect(
    page.getByText(/latest messages of this chat go with your report/),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Abusive behaviour' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('He asked for money.');
  const request = page.waitForRequest(/\/reports$/);
  await pressButton(page, 'Submit report');

  await expect(page.getByText('Thank you for telling us')).toBeVisible();
  expect((await request).postDataJSON()).toMatchObject({
    interestId: interest.id,
    reason: 'abusive',
    text: 'He asked for money.',
  });
});

test('the confirmation of a report offers Block', async ({
  api,
  openApp,
  t,
}) => {
  const { maryam, chatPath } = await createChat(api);
  const page = await openApp(maryam, chatPath);
  await chooseSafetyAction(page, t, 'report');
  await page.getByRole('radio', { name: 'Abusive behaviour' }).click();
  await pressButton(page, 'Submit report');
  await expect(page.getByText('Thank you for telling us')).toBeVisible();

  await page.getByRole('button', { name: /^Block/ }).click();
  await confirmBlockDialog(page, t, 'block', 'Yusuf');

  await expect(page.getByText('This chat is closed')).toBeVisible();
});
