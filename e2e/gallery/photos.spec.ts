import { Buffer } from 'node:buffer';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import {
  createDraftCandidate,
  getPortraitPath,
  pickPhoto,
} from '../support/profileSetup';

test('photo manager', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 4));
  await expect(page.getByText(t('photos.emptySubtitle'))).toBeVisible();
  await captureScreen(page, 'photos-empty');

  for (const portraitName of ['female-01', 'female-01-b']) {
    await pickPhoto(page, t, getPortraitPath(portraitName));
  }
  await expect(page.getByTestId('member-photo')).toHaveCount(2);
  await captureScreen(page, 'photos');

  await pressButton(page, t('photos.numberedPhoto', { number: 2 }));
  await expect(page.getByText(t('common.cancel'))).toBeInViewport();
  await captureScreen(page, 'photos-menu');

  await pressButton(page, t('photos.menu.remove'));
  await expect(page.getByText(t('photos.removal.title'))).toBeVisible();
  await captureScreen(page, 'photos-removal-dialog');
  await pressButton(page, t('common.remove'));
  await expect(page.getByTestId('member-photo')).toHaveCount(1);

  await page
    .getByText(t('photos.guidelines.footnote'))
    .scrollIntoViewIfNeeded();
  await expect(page.locator('img').last()).toHaveJSProperty('complete', true);
  await captureScreen(page, 'photos-guidelines');

  await pressButton(page, t('photos.mainPhoto'));
  await pressButton(page, t('photos.menu.view'));
  await expect(page.getByText(t('common.imageViewer.zoomHint'))).toBeVisible();
  await captureScreen(page, 'photos-viewer');
});

test('photo upload states', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(
    await api.createCandidate('female', 'Maryam'),
    '/profile',
  );
  await pressButton(page, t('profile.changePhotos'));
  await failRequests(page, '/photos');
  await pickPhoto(page, t, getPortraitPath('female-01-b'));
  await expect(page.getByText(t('photos.uploadFailed'))).toBeVisible();
  await stallRequests(page, '/photos');
  await pickPhoto(page, t, getPortraitPath('female-01-c'));
  await expect(
    page.getByRole('progressbar', { name: t('photos.uploading') }),
  ).toBeVisible();
  await captureScreen(page, 'photos-uploads');

  await pressButton(page, t('common.back'));
  await captureScreen(page, 'photos-unsent-dialog');
});

test('file that is not a photo', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 4));

  await pickPhoto(page, t, {
    name: 'scan.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('%PDF-1.7'),
  });

  await expect(page.getByText(t('photos.uploadFailed'))).toBeVisible();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-rejected');
});

test('photo access denied', async ({ api, captureScreen, openApp, t }) => {
  const page = await openApp(await createDraftCandidate(api, 4));
  await page.evaluate(() => {
    const { permissions } = globalThis.baytainFakes;
    permissions.checkPermission = async () => 'denied';
    permissions.requestPermission = async () => 'denied';
  });

  await pressButton(page, t('photos.addNumberedPhoto', { number: 6 }));

  await expect(page.getByText(t('photos.permission.title'))).toBeVisible();
  await captureScreen(page, 'photos-permission-denied');
});
