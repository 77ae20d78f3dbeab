import { getButton, pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createInvite, getVisibleText } from '../support/guardians';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

const LONG_NAME = 'Muhammad Abdur-Rahman ibn Khalid Qureshi';

test('first invite and its replacement', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/guardian-link',
  );
  await expect(page.getByText(t('guardian.activity.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'guardian-link-empty');

  await pressButton(page, t('guardian.invite.create'));
  await pressButton(page, t('guardian.invite.replace'));
  await captureScreen(page, 'guardian-link-replace');

  await abortRequests(page, '/guardian-invites');
  await pressButton(page, t('guardian.invite.replaceConfirm'));
  await page.getByText(t('errors.network')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guardian-link-replace-failed');
});

test('open code, linked guardian and revocation', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const name = 'Imran Siddiqui';
  const guardian = await api.createGuardian(name, [maryam]);
  await api.sendRequest(
    'PATCH',
    `/profile?actingProfileId=${maryam.profileId}`,
    guardian,
    {
      city: 'Leeds',
      occupation: 'Teacher',
    },
  );
  await createInvite(api, maryam, 1);
  const page = await openApp(maryam, '/guardian-link');
  await expect(
    page.getByText(t('guardian.activity.fields.city')),
  ).toBeVisible();
  await captureScreen(page, 'guardian-link');

  await page
    .getByText(t('guardian.permissions.denied'), { exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'guardian-link-permissions');

  await pressButton(page, t('guardian.link.revokeLabel', { name }));
  await captureScreen(page, 'guardian-link-revoke');

  await disableNetwork(page);
  await pressButton(page, t('guardian.link.revoke'));
  await page.getByText(t('safety.write.waitingTitle')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guardian-link-revoke-waiting');
});

test('expired code and a long name', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  await api.createGuardian(LONG_NAME, [maryam]);
  await createInvite(api, maryam, 49);

  const page = await openApp(maryam, '/guardian-link');

  await expect(getButton(page, t('guardian.invite.createAgain'))).toBeVisible();
  await captureScreen(page, 'guardian-link-expired');
});

test('activity log', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createSession('maryam@example.com'),
    '/guardian-link',
  );

  await getButton(page, t('guardian.activity.seeAll')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'guardian-link-recent-activity');

  await pressButton(page, t('guardian.activity.seeAll'));
  await expect(
    getVisibleText(page, t('guardian.activity.title')),
  ).toBeVisible();
  await captureScreen(page, 'guardian-link-activity');
});

for (const [stateName, interceptRequests, role, labelKey] of [
  ['loading', stallRequests, 'progressbar', 'common.loading'],
  ['error', failRequests, 'heading', 'common.errorView.title'],
  ['offline', abortRequests, 'heading', 'common.offlineView.title'],
]) {
  test(stateName, async ({ api, captureScreen, openApp, t }) => {
    const page = await openApp(
      await api.createSession('maryam@example.com'),
      '/guardian-link',
      newPage => interceptRequests(newPage, '/guardian-links'),
    );

    await expect(getVisibleText(page, t('guardian.link.title'))).toBeVisible();
    await expect(page.getByRole(role, { name: t(labelKey) })).toBeVisible();
    await captureScreen(page, `guardian-link-${stateName}`);
  });
}
