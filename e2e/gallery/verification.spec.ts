import { API_URL } from '../support/addresses';
import { getButton, pressButton } from '../support/buttons';
import { stubCameraStreams } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { abortRequests, failRequests, stallRequests } from '../support/network';
import { captureDocuments, getStageMessage } from '../support/profileSetup';

function createApplicant(api) {
  return api.createCandidate('female', 'Maryam', { verification: 'none' });
}

test('capture and upload', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await createApplicant(api),
    '/',
    stubCameraStreams,
  );
  await expect(getStageMessage(page, t, 'not_started')).toBeVisible();
  await captureScreen(page, 'verification-intro');

  for (const [type, screenName] of [
    ['idImage', 'id'],
    ['selfie', 'selfie'],
  ]) {
    await pressButton(page, t(`verification.documents.${type}.open`));
    await expect(
      page.getByText(t(`verification.documents.${type}.instruction`)),
    ).toBeVisible();
    await captureScreen(page, `verification-${screenName}-camera`);
    await pressButton(page, t('verification.camera.capture'));
    await expect(
      page.getByText(t(`verification.documents.${type}.review`)),
    ).toBeVisible();
    await captureScreen(page, `verification-${screenName}-review`);
    await pressButton(page, t('verification.camera.accept'));
  }
  await page
    .getByText(t('verification.ready'), { exact: true })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'verification-ready');

  await abortRequests(page, '/verification');
  await pressButton(page, t('verification.submit'));
  await expect(page.getByText(t('verification.uploadFailed'))).toBeVisible();
  await expect(getButton(page, t('common.retry'))).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'verification-upload-failed');

  await stallRequests(page, '/verification');
  await pressButton(page, t('common.retry'));
  await captureScreen(page, 'verification-uploading');
});

for (const [login, stage] of [
  ['pending', 'in_review'],
  ['rejected', 'rejected'],
  ['maryam', 'verified'],
]) {
  test(`stage ${stage}`, async ({ api, captureScreen, openApp, t }) => {
    const page = await openApp(
      await api.createSession(`${login}@example.com`),
      '/verification',
    );

    await expect(getStageMessage(page, t, stage)).toBeVisible();
    await captureScreen(page, `verification-${stage.replace('_', '-')}`);
  });
}

for (const [name, rejectReason] of [
  ['photo-rejected', 'photo_guidelines'],
  ['expired', null],
]) {
  test(`outcome ${name}`, async ({ api, captureScreen, openApp, t }) => {
    const page = await openApp(await createApplicant(api), '/', newPage =>
      newPage.route(`${API_URL}/verification`, route =>
        route.fulfill({ json: { stage: 'rejected', rejectReason } }),
      ),
    );

    await expect(getStageMessage(page, t, 'rejected')).toBeVisible();
    await captureScreen(page, `verification-${name}`);
  });
}

test('re-verification', async ({ api, captureScreen, openApp, t }) => {
  const member = await api.createCandidate('female', 'Maryam');
  await api.sendRequest('PATCH', '/profile', member, { displayName: 'Mariam' });

  const page = await openApp(member, '/verification');

  await expect(getStageMessage(page, t, 'resubmission_required')).toBeVisible();
  await captureScreen(page, 'verification-resubmission');

  await captureDocuments(page, t);
  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('verification.unsent.title'))).toBeVisible();
  await captureScreen(page, 'verification-unsent-dialog');
});

test('loading, error and offline', async ({
  api,
  captureScreen,
  openApp,
  t,
}) => {
  const page = await openApp(await createApplicant(api), '/', newPage =>
    failRequests(newPage, '/verification'),
  );
  await expect(page.getByText(t('errors.unavailable'))).toBeVisible();
  await captureScreen(page, 'verification-error');

  await abortRequests(page, '/verification');
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('common.offlineView.title'))).toBeVisible();
  await captureScreen(page, 'verification-offline');

  await stallRequests(page, '/verification');
  await pressButton(page, t('common.retry'));
  await captureScreen(page, 'verification-loading');
});

test('camera failure', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createApplicant(api));
  await pressButton(page, t('verification.documents.idImage.open'));
  await page.locator('video').evaluate(video => {
    video.play = () => Promise.reject(new Error('Camera is in use'));
  });

  await pressButton(page, t('verification.camera.capture'));

  await expect(
    page.getByText(t('verification.cameraFailure.title')),
  ).toBeVisible();
  await captureScreen(page, 'verification-camera-failure');
});

test.describe('without camera access', () => {
  test.use({ permissions: [] });

  test('permission denied', async ({ api, captureScreen, openApp, t }) => {
    const page = await openApp(await createApplicant(api));

    await pressButton(page, t('verification.documents.idImage.open'));

    await expect(
      page.getByText(t('verification.permission.title')),
    ).toBeVisible();
    await captureScreen(page, 'verification-permission-denied');
  });
});
