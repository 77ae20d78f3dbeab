import { pressDialogButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { exhaustDailyLimit, writeInterestNote } from '../support/interests';
import {
  abortRequests,
  disableNetwork,
  enableNetwork,
} from '../support/network';

const NOTE =
  'Assalamu alaikum. Your words about a calm, generous home stayed with me.';

let sender, recipient, page;

test.beforeEach(async ({ api, openApp, t }) => {
  sender = await api.createCandidate('male', 'Yusuf');
  recipient = await api.createCandidate('female', 'Maryam', {
    photoVisibility: 'all',
  });
  page = await openApp(sender, `/profiles/${recipient.profileId}`);
  await writeInterestNote(page, t, NOTE);
});

async function submitInterest(t, expectedOutcome) {
  await pressDialogButton(page, t('interests.actions.send'));
  await expect(
    page.getByRole('heading', {
      name: t(`interests.sheet.${expectedOutcome}.title`),
    }),
  ).toBeVisible();
}

test('form and confirmation', async ({ captureScreen, t }) => {
  await captureScreen(page, 'send-interest-form');

  await submitInterest(t, 'sent');
  await captureScreen(page, 'send-interest-sent');

  await pressDialogButton(page, t('common.done'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'send-interest-profile-pending');
});

test('note over the limit', async ({ captureScreen }) => {
  await page.getByRole('textbox').fill(`${NOTE} `.repeat(5));

  await captureScreen(page, 'send-interest-note-too-long');
});

test('rejected', async ({ api, captureScreen, t }) => {
  await api.sendRequest('PATCH', '/privacy', recipient, { locked: true });

  await pressDialogButton(page, t('interests.actions.send'));

  await expect(
    page.getByText(t('discover.photoPlaceholder.locked'), { exact: true }),
  ).toBeAttached();
  await page.getByRole('dialog').getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'send-interest-rejected');
});

test('crossed interests', async ({ api, captureScreen, t }) => {
  await api.sendInterest(recipient, sender);

  await submitInterest(t, 'crossed');
  await captureScreen(page, 'send-interest-crossed');

  await pressDialogButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'send-interest-profile-received');
});

test('daily limit', async ({ api, captureScreen, t }) => {
  await exhaustDailyLimit(api, sender);

  await expect(page.getByText(t('interests.sheet.limit.title'))).toBeVisible();
  await captureScreen(page, 'send-interest-limit');
});

test('queued', async ({ captureScreen, t }) => {
  await abortRequests(page, '/interests');

  await submitInterest(t, 'waiting');
  await captureScreen(page, 'send-interest-waiting');

  await pressDialogButton(page, t('common.done'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'send-interest-profile-waiting');
});

test('queued, then rejected', async ({ api, captureScreen, t }) => {
  await disableNetwork(page);
  await submitInterest(t, 'waiting');
  await pressDialogButton(page, t('common.done'));
  await exhaustDailyLimit(api, sender);
  await enableNetwork(page);
  await expect(
    page.getByRole('button', { name: t('interests.actions.discard') }),
  ).toBeVisible();
  await captureScreen(page, 'send-interest-profile-failed');

  await page.goto('/interests/sent');
  await expect(page.getByText('Hana').first()).toBeVisible();
  await captureScreen(page, 'interests-sent-failed');
});
