import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import {
  buildMe,
  buildProfileCard,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import SafetyMenu from './SafetyMenu';

const BLOCK_ROUTE = 'PUT /blocks/profile-yusuf';
const ATTACHMENT_NOTICE = /latest messages of this chat go with your report/;

function renderMenu({
  card = buildProfileCard(),
  interestId,
  routes,
  ...options
} = {}) {
  function MenuScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <SafetyMenu
        card={card}
        interestId={interestId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    );
  }
  return renderScreen(MenuScreen, {
    routes: { 'POST /reports': {}, [BLOCK_ROUTE]: {}, ...routes },
    ...options,
  });
}

async function confirmBlock() {
  await pressButton('Block');
  await screen.findByText(/never tell a member who blocked/);
  await pressButton('Block');
}

async function submitReport(note = '') {
  await pressButton('Report');
  await userEvent.press(
    await screen.findByRole('radio', { name: /Fake profile/ }),
  );
  await userEvent.paste(screen.getByLabelText('Note (optional)'), note);
  await pressButton('Submit report');
}

describe('report', () => {
  test('sends the reason, the note and the chat', async () => {
    const { server } = await renderMenu({ interestId: 'interest-1' });

    await submitReport('Not his photos');

    await screen.findByText('Thank you for telling us');
    expect(server.listRequests('POST /reports')[0].data).toEqual({
      clientId: expect.any(String),
      interestId: 'interest-1',
      reason: 'fake',
      targetProfileId: 'profile-yusuf',
      text: 'Not his photos',
    });
  });

  test.each([
    ['interest-1', 1],
    [undefined, 0],
  ])(
    'with interestId %s shows %i attachment notices',
    async (interestId, expectedCount) => {
      await renderMenu({ interestId });

      await pressButton('Report');

      await screen.findByRole('button', { name: 'Submit report' });
      expect(screen.queryAllByText(ATTACHMENT_NOTICE)).toHaveLength(
        expectedCount,
      );
    },
  );

  test('requires a reason', async () => {
    await renderMenu();
    await pressButton('Report');

    await pressButton('Submit report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test.each([
    [500, 'Thank you for telling us'],
    [501, 'Use at most 500 characters.'],
  ])('a note of %i emoji shows "%s"', async (length, expectedText) => {
    await renderMenu();

    await submitReport('🌙'.repeat(length));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is shown as waiting without a network', async () => {
    await renderMenu({ routes: { 'POST /reports': NETWORK_ERROR_RESULT } });

    await submitReport();

    expect(await screen.findByText('Your report is waiting')).toBeOnTheScreen();
  });

  test('keeps the note after an error response', async () => {
    let resolveRequest;
    const response = new Promise(resolve => (resolveRequest = resolve));
    await renderMenu({ routes: { 'POST /reports': () => response } });
    await submitReport('Not his photos');

    await act(async () =>
      resolveRequest(buildErrorResult('rate_limit_exceeded', 'Please wait.')),
    );

    await screen.findByText('Please wait.');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Not his photos',
    );
  });

  test('its confirmation opens the block dialog', async () => {
    await renderMenu();
    await submitReport();

    await pressButton(/^Block Yusuf/);

    expect(
      await screen.findByText(/never tell a member who blocked/),
    ).toBeOnTheScreen();
  });

  test('a guardian reports for the candidate and is not offered Block', async () => {
    const actorQuery = { actingProfileId: 'profile-maryam' };
    const { server } = await renderMenu({
      me: buildMe({ user: { role: 'guardian' } }),
      actorQuery,
    });

    await submitReport();

    await screen.findByText('Thank you for telling us');
    expect(server.listRequests('POST /reports')[0].params).toEqual(actorQuery);
    expect(screen.queryByRole('button', { name: /Block/ })).toBeNull();
  });
});

describe('block', () => {
  test('is announced once the server confirms it', async () => {
    await renderMenu();

    await confirmBlock();

    expect(await screen.findByText(/You have blocked/)).toBeOnTheScreen();
  });

  test('stays queued when its waiting dialog is closed', async () => {
    const { store } = await renderMenu({
      routes: { [BLOCK_ROUTE]: NETWORK_ERROR_RESULT },
    });
    await confirmBlock();
    await screen.findByText('Not applied yet');

    await pressButton('Close');

    expect(store.getState().outbox.items).toMatchObject([
      { status: 'waiting', args: { isBlocked: true } },
    ]);
    expect(screen.queryByText(/You have blocked/)).toBeNull();
  });

  test('an error response shows its reason and allows another attempt', async () => {
    await renderMenu({
      routes: {
        [BLOCK_ROUTE]: buildErrorResult('not_found', 'No longer available.'),
      },
    });

    await confirmBlock();

    await screen.findByText('No longer available.');
    expect(screen.getByRole('button', { name: 'Block' })).toBeEnabled();
  });

  test.each([
    [true, 'Unblock'],
    [false, 'Block'],
  ])(
    'an unavailable card with isBlocked %s offers %s',
    async (isBlocked, expectedName) => {
      await renderMenu({
        card: {
          access: 'unavailable',
          id: 'profile-yusuf',
          displayName: 'Yusuf',
          isBlocked,
        },
      });

      expect(
        await screen.findByRole('button', { name: expectedName }),
      ).toBeOnTheScreen();
    },
  );
});
