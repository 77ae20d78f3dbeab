import { getButton, pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { createInvite, submitInviteCode } from '../support/guardians';
import {
  abortRequests,
  disableNetwork,
  failRequests,
  stallRequests,
} from '../support/network';

test('two candidates, and leaving one', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openApp(await api.createSession('guardian@example.com'));
  await expect(page.getByTestId('member-photo')).toHaveCount(2);
  await captureScreen(page, 'guardian-home');

  await disableNetwork(page);
  await expect(page.getByText(t('offline.note.message'))).toBeVisible();
  await captureScreen(page, 'guardian-home-offline-cached');

  await pressButton(page, t('guardian.leave.open'));
  await expect(page.getByText(t('guardian.leave.sheetTitle'))).toBeInViewport();
  await captureScreen(page, 'guardian-home-leave-menu');

  await pressButton(page, 'Omar');
  await expect(getButton(page, t('guardian.leave.confirm'))).toBeVisible();
  await captureScreen(page, 'guardian-home-leave');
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

  await submitInviteCode(page, t, invite.code);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'guardian-code-expired');
});

test('long names and a sixth candidate', async ({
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
  const invite = await createInvite(
    api,
    await api.createCandidate('male', 'Omar'),
  );
  const page = await openApp(
    await api.createGuardian(
      'Abdullah ibn Muhammad al-Hashimi Qureshi',
      candidates,
    ),
  );
  await expect(page.getByTestId('member-photo')).toHaveCount(5);
  await captureScreen(page, 'guardian-home-long-names');

  await pressButton(page, t('guardian.home.enterCode'));
  await submitInviteCode(page, t, invite.code);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'guardian-code-candidate-limit');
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

  await expect(
    page.getByText(t('guardian.home.suspended', { name: 'Maryam' })),
  ).toBeVisible();
  await captureScreen(page, 'guardian-home-suspended');
});
