import { getButton, pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createInvite, submitInviteCode } from '../support/guardians';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

test('two candidates', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await api.createSession('guardian@example.com'));
  await expect(page.getByTestId('member-photo')).toHaveCount(2);
  await captureScreen(page, 'guardian-home');

  await disableNetwork(page);
  await expect(page.getByText(t('offline.note.title'))).toBeVisible();
  await captureScreen(page, 'guardian-home-offline-cached');
});

test('first run and code entry', async ({ api, captureScreen, openApp, t }) => {
  const invite = await createInvite(
    api,
    await api.createCandidate('female', 'Maryam'),
    49,
  );
  const page = await openApp(await api.createGuardian('Imran Siddiqui'));
  await expect(page.getByText(t('guardian.firstRun.title'))).toBeVisible();
  await captureScreen(page, 'guardian-home-first-run');

  await pressButton(page, t('guardian.home.enterCode'));
  await captureScreen(page, 'guardian-code');

  await pressButton(page, t('guardian.redeem.submit'));
  await expect(
    page.getByText(t('guardian.redeem.codeIncomplete')),
  ).toBeInViewport();
  await captureScreen(page, 'guardian-code-incomplete');

  await page.getByRole('textbox').fill(invite.code);
  await pressButton(page, t('guardian.redeem.submit'));
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'guardian-code-no-relationship');

  await submitInviteCode(page, t, invite.code);
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'guardian-code-expired');

  await abortRequests(page, '/guardian-links');
  await pressButton(page, t('guardian.redeem.submit'));
  await expect(page.getByText(t('errors.network'))).toBeInViewport();
  await captureScreen(page, 'guardian-code-offline');
});

test('long names and the candidate limit', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const candidates = [
    await api.createCandidate(
      'female',
      'Fatima az-Zahra bint Abdullah al-Hashimi',
      {
        city: 'Newcastle upon Tyne',
        verification: 'rejected',
        portraitNumber: 2,
      },
    ),
  ];
  for (const name of ['Amina', 'Huda', 'Salma', 'Sara']) {
    candidates.push(
      await api.createCandidate('female', name, {
        portraitNumber: candidates.length + 2,
      }),
    );
  }
  const page = await openApp(
    await api.createGuardian(
      'Abdullah ibn Muhammad al-Hashimi Qureshi',
      candidates,
    ),
  );
  await expect(page.getByTestId('member-photo')).toHaveCount(5);
  await captureScreen(page, 'guardian-home-long-names');

  await page
    .getByText(t('guardian.home.limitMessage'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'guardian-home-candidate-limit');

  await page.getByRole('button', { name: 'Fatima' }).first().click();
  await expect(getButton(page, t('profile.changePhotos'))).toBeVisible();
  await captureScreen(page, 'guardian-area-long-name');
});

for (const [stateName, interceptRequests, getStateLocator] of [
  ['loading', stallRequests, page => page.getByRole('progressbar')],
  ['error', failRequests, (page, t) => getButton(page, t('common.retry'))],
  ['offline', abortRequests, (page, t) => getButton(page, t('common.retry'))],
]) {
  test(stateName, async ({ api, captureScreen, openApp, t }) => {
    const page = await openApp(
      await api.createSession('guardian@example.com'),
      '/',
      newPage => interceptRequests(newPage, '/linked-candidates'),
    );

    await expect(page.getByText(t('guardian.home.greeting'))).toBeVisible();
    await expect(getStateLocator(page, t)).toBeVisible();
    await captureScreen(page, `guardian-home-${stateName}`);
  });
}

test('suspended candidate', async ({ api, captureScreen, openApp, t }) => {
  const maryam = await api.createCandidate('female', 'Maryam');
  const guardian = await api.createGuardian('Imran Siddiqui', [maryam]);
  await api.sendRequest(
    'POST',
    `/staff/accounts/${maryam.userId}/block`,
    await api.createStaff(),
  );

  const page = await openApp(guardian);

  await expect(page.getByText(t('guardian.home.suspended'))).toBeVisible();
  await captureScreen(page, 'guardian-home-suspended');
});
