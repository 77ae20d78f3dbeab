import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import {
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

const LONG_NAME = 'Sayida Fatima Zahra bint Abdurrahman Ali';

async function openSeedProfile(api, openApp, loginName) {
  const viewer = await api.createSession('yusuf@example.com');
  const { profileId } = await api.createSession(`${loginName}@example.com`);
  return openApp(viewer, `/profiles/${profileId}`);
}

function scrollToCenter(locator) {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

test('profile with photos', async ({ api, captureScreen, openApp, t }) => {
  const page = await openSeedProfile(api, openApp, 'hana');
  const cover = page.getByRole('button', {
    name: t('profileDetail.openPhoto'),
  });
  await expect(cover).toBeVisible();
  await captureScreen(page, 'profile-detail');

  await scrollToCenter(
    page.getByText(t('profileDetail.fields.sect'), { exact: true }),
  );
  await captureScreen(page, 'profile-detail-sections');

  await scrollToCenter(page.getByRole('listitem').first());
  await captureScreen(page, 'profile-detail-values');

  await cover.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-detail-photo-viewer');
});

test('profile with hidden photos', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openSeedProfile(api, openApp, 'safiya');

  await expect(page.getByText(t('profileDetail.sections.faith'))).toBeVisible();
  await captureScreen(page, 'profile-detail-hidden-photos');
});

test('locked sender of an interest', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const viewer = await api.createCandidate('male', 'Idris');
  const sender = await api.createCandidate('female', 'Sakina', {
    locked: true,
  });
  await api.sendInterest(
    sender,
    viewer,
    'Assalamu alaikum. My family would be glad to hear from yours.',
  );

  const page = await openApp(viewer, `/profiles/${sender.profileId}`);

  await expect(page.getByText(t('profileDetail.locked.title'))).toBeVisible();
  await captureScreen(page, 'profile-detail-locked');

  await scrollToCenter(page.getByText(t('profileDetail.sections.career')));
  await captureScreen(page, 'profile-detail-locked-sections');
});

test('long name', async ({ api, captureScreen, openApp, t }) => {
  const viewer = await api.createCandidate('male', 'Idris');
  const member = await api.createCandidate('female', LONG_NAME, {
    city: 'Ras Al Khaimah',
    country: 'AE',
  });
  await api.createGuardian('Abdurrahman', [member]);
  await api.sendInterest(viewer, member);
  const page = await openApp(viewer);
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScreen(page, 'discover-long-name');

  await page.getByText(LONG_NAME).first().click();

  await expect(page.getByText(t('profileDetail.sections.faith'))).toBeVisible();
  await captureScreen(page, 'profile-detail-long-name');
});

test('accepted interest, then offline', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openSeedProfile(api, openApp, 'maryam');
  await expect(page.getByText(t('interests.actions.openChat'))).toBeVisible();
  await captureScreen(page, 'profile-detail-accepted');

  // The browser loads a photo only once it is in view.
  const thumbnail = page.getByLabel(
    t('common.imageViewer.position', { current: 3, total: 3 }),
  );
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail.locator('img').last()).toHaveJSProperty(
    'complete',
    true,
  );
  await disableNetwork(page);

  await scrollToCenter(page.getByText(t('offline.note.title')).last());
  await captureScreen(page, 'profile-detail-offline-cached');
});

test('declined interest', async ({ api, captureScreen, openApp, t }) => {
  const viewer = await api.createCandidate('male', 'Idris');
  const member = await api.createCandidate('female', 'Sakina');
  const { id } = await api.sendInterest(viewer, member);
  await api.sendRequest('POST', `/interests/${id}/decline`, member);

  const page = await openApp(viewer, `/profiles/${member.profileId}`);

  await expect(page.getByText(t('profileDetail.sections.faith'))).toBeVisible();
  await captureScreen(page, 'profile-detail-declined');
});

test('unavailable profile', async ({ api, captureScreen, openApp, t }) => {
  const viewer = await api.createSession('yusuf@example.com');

  const page = await openApp(viewer, `/profiles/${randomUUID()}`);

  await expect(
    page.getByText(t('profileDetail.unavailable.title')),
  ).toBeVisible();
  await captureScreen(page, 'profile-detail-unavailable');
});

test('error and loading states', async ({ api, captureScreen, openApp, t }) => {
  const viewer = await api.createSession('yusuf@example.com');
  const page = await openApp(viewer, `/profiles/${randomUUID()}`, newPage =>
    failRequests(newPage, '/profiles'),
  );
  await expect(page.getByText(t('common.errorView.title'))).toBeVisible();
  await captureScreen(page, 'profile-detail-error');

  await stallRequests(page, '/profiles');
  await page.getByRole('button', { name: t('common.retry') }).click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'profile-detail-loading');
});

for (const [stateName, overrides, textKey] of [
  ['visible-photos', { photoVisibility: 'all' }, 'title'],
  ['hidden-photos', {}, 'title'],
  ['locked', { locked: true }, 'title'],
  ['unverified', { verification: 'pending' }, 'hiddenTitle'],
]) {
  test(`preview: ${stateName}`, async ({ api, captureScreen, openApp, t }) => {
    const member = await api.createCandidate('female', 'Amina', overrides);
    const page = await openApp(member, '/privacy');

    await page.getByRole('button', { name: t('profile.preview') }).click();

    await expect(
      page.getByText(t(`profileDetail.preview.${textKey}`)),
    ).toBeVisible();
    await captureScreen(page, `profile-preview-${stateName}`);
  });
}
