import { getButton, pressDialogButton } from '../support/buttons';
import { getBubble, sendMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { disableNetwork, enableNetwork } from '../support/network';
import {
  exhaustDailyLimit,
  listSentInterests,
  writeInterestNote,
} from '../support/interests';

const LIVE_UPDATE_TIMEOUT = { timeout: 5000 };
const LIMIT_MESSAGE = 'You have sent today’s 5 interests.';

let yusuf, maryam;

test.beforeEach(async ({ api }) => {
  yusuf = await api.createCandidate('male', 'Yusuf');
  maryam = await api.createCandidate('female', 'Maryam');
});

test('acceptance 4: acceptance opens chat', async ({ api, openApp, t }) => {
  await api.sendInterest(yusuf, maryam);
  const senderPage = await openApp(yusuf, '/interests/accepted');
  await expect(senderPage.getByText('Nothing accepted yet')).toBeVisible();
  const recipientPage = await openApp(maryam, '/interests/received');

  await getButton(recipientPage, 'Accept').click();
  await recipientPage.getByRole('tab', { name: 'Accepted' }).click();

  await getButton(senderPage, /Open chat with .?Maryam/).click(
    LIVE_UPDATE_TIMEOUT,
  );
  await getButton(recipientPage, /Open chat with .?Yusuf/).click(
    LIVE_UPDATE_TIMEOUT,
  );
  await sendMessage(senderPage, t, 'Assalamu alaikum');
  await expect(getBubble(recipientPage, 'Assalamu alaikum')).toBeVisible();
});

test.describe('in Karachi', () => {
  test.use({ timezoneId: 'Asia/Karachi' });

  test('acceptance 5: daily limit', async ({ api, openApp }) => {
    await exhaustDailyLimit(api, yusuf);
    const page = await openApp(yusuf, `/profiles/${maryam.profileId}`);

    await getButton(page, 'Send interest').click();

    await expect(
      page.getByText(`${LIMIT_MESSAGE} You can send more at 5:00.`),
    ).toBeVisible();
    await expect(api.sendInterest(yusuf, maryam)).rejects.toThrow(
      'daily_interest_limit_reached',
    );
    expect(await listSentInterests(api, yusuf)).toHaveLength(5);
  });
});

test('a queued interest is rechecked against the limit', async ({
  api,
  openApp,
  t,
}) => {
  const page = await openApp(yusuf, `/profiles/${maryam.profileId}`);
  await writeInterestNote(page, t, 'Assalamu alaikum');
  await disableNetwork(page);
  await pressDialogButton(page, 'Send interest');
  await expect(
    page.getByRole('heading', { name: 'Waiting to send' }),
  ).toBeVisible();
  await pressDialogButton(page, 'Done');
  await exhaustDailyLimit(api, yusuf);

  await enableNetwork(page);

  await expect(page.getByRole('alert')).toContainText(LIMIT_MESSAGE);
  expect(await listSentInterests(api, yusuf)).toHaveLength(5);
});

test('a sent interest appears in the open Received list', async ({
  openApp,
  t,
}) => {
  const recipientPage = await openApp(maryam, '/interests/received');
  await expect(recipientPage.getByText('No interests yet')).toBeVisible();
  const senderPage = await openApp(yusuf, `/profiles/${maryam.profileId}`);

  await writeInterestNote(senderPage, t, 'Assalamu alaikum');
  await pressDialogButton(senderPage, 'Send interest');
  await expect(recipientPage.getByText('Assalamu alaikum')).toBeVisible();
  await expect(
    recipientPage.getByRole('tab', { name: 'Interests, 1' }),
  ).toBeVisible();
});

test('a withdrawn interest is removed from the open Received list', async ({
  api,
  openApp,
}) => {
  await api.sendInterest(yusuf, maryam, 'Assalamu alaikum');
  const recipientPage = await openApp(maryam, '/interests/received');
  await expect(recipientPage.getByText('Assalamu alaikum')).toBeVisible();
  const senderPage = await openApp(yusuf, `/profiles/${maryam.profileId}`);

  await getButton(senderPage, 'Withdraw').click();
  await pressDialogButton(senderPage, 'Withdraw');

  await expect(recipientPage.getByText('No interests yet')).toBeVisible();
});

test('a crossed interest leads to Received', async ({ api, openApp, t }) => {
  const page = await openApp(yusuf, `/profiles/${maryam.profileId}`);
  await writeInterestNote(page, t, 'Assalamu alaikum');
  await api.sendInterest(maryam, yusuf);

  await pressDialogButton(page, 'Send interest');
  await pressDialogButton(page, 'Open Received');

  await expect(
    page.getByRole('tab', { name: 'Received, 1', selected: true }),
  ).toBeVisible();
});

test('a Premium sender gets a read receipt', async ({ api, openApp }) => {
  const sender = await api.createCandidate('male', 'Idris', {
    isPremium: true,
  });
  await api.sendInterest(sender, maryam);
  const senderPage = await openApp(sender, '/interests/sent');
  await expect(senderPage.getByText('Pending')).toBeVisible();

  await openApp(maryam, '/interests/received');

  await expect(senderPage.getByText('Seen')).toBeVisible();
});

test('blocking from Received removes the interest and its notification', async ({
  api,
  openApp,
}) => {
  await api.sendInterest(yusuf, maryam);
  const page = await openApp(maryam, '/interests/received');

  await getButton(page, 'More options').click();
  await page
    .getByRole('dialog')
    .getByText(/^Block/)
    .click();
  await pressDialogButton(page, 'Block');

  await expect(page.getByText('No interests yet')).toBeVisible();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});
