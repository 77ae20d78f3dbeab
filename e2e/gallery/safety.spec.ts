import { getButton, pressButton } from '../support/buttons';
import { createChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { stallRequests } from '../support/network';
import { chooseSafetyAction, confirmBlockDialog } from '../support/safety';

async function openProfile(api, openApp) {
  const { profileId } = await api.createCandidate('male', 'Kamran', {
    photoVisibility: 'all',
    portraitNumber: 9,
  });
  return openApp(
    await api.createCandidate('female', 'Maryam'),
    `/profiles/${profileId}`,
  );
}

async function submitReport(page, t) {
  await page
    .getByRole('radio', { name: t('options.reportReason.abusive') })
    .click();
  await pressButton(page, t('safety.report.submit'));
}

test('safety menu and report', async ({ api, captureScreen, openApp, t }) => {
  const page = await openProfile(api, openApp);

  await pressButton(page, t('common.moreOptions'));
  await expect(getButton(page, t('safety.menu.report'))).toBeInViewport();
  await captureScreen(page, 'safety-menu');

  await pressButton(page, t('safety.menu.report'));
  await expect(page.getByText(t('safety.report.message'))).toBeInViewport();
  await captureScreen(page, 'safety-report');

  await pressButton(page, t('safety.report.submit'));
  await expect(page.getByText(t('safety.report.reasonRequired'))).toBeVisible();
  await captureScreen(page, 'safety-report-invalid');

  await submitReport(page, t);
  await expect(page.getByText(t('safety.report.sentTitle'))).toBeInViewport();
  await captureScreen(page, 'safety-report-sent');
});

test('waiting report', async ({ api, captureScreen, openApp, t }) => {
  const page = await openProfile(api, openApp);
  await stallRequests(page, '/reports');

  await chooseSafetyAction(page, t, 'report');
  await submitReport(page, t);

  await expect(page.getByText(t('safety.report.waitingTitle'))).toBeVisible();
  await captureScreen(page, 'safety-report-waiting');
});

test('block', async ({ api, captureScreen, openApp, t }) => {
  const page = await openProfile(api, openApp);
  await stallRequests(page, '/blocks');

  await chooseSafetyAction(page, t, 'block');
  await expect(page.getByText(t('safety.block.message'))).toBeVisible();
  await captureScreen(page, 'safety-block-dialog');

  await confirmBlockDialog(page, t, 'block', 'Kamran');
  await expect(
    page.getByRole('dialog').getByText(t('safety.block.waiting')),
  ).toBeVisible();
  await captureScreen(page, 'safety-block-dialog-waiting');

  await pressButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByText(t('safety.block.waiting')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety-block-not-applied');
});

test('report from a chat', async ({ api, captureScreen, openApp, t }) => {
  const { maryam, chatPath } = await createChat(api);
  const page = await openApp(maryam, chatPath);

  await chooseSafetyAction(page, t, 'report');

  await page
    .getByText(t('safety.report.messagesAttached'))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety-report-from-chat');
});
