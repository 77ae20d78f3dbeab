import { setImmediate } from 'node:timers/promises';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMe } from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import PremiumScreen from './PremiumScreen';

const RECEIPT = { store: 'app_store', receipt: '1001' };
const PLAN = { productId: 'premium', localizedPrice: '£9.99', period: 'month' };
const SUMMARY = {
  freeDailyInterestLimit: 5,
  premiumDailyInterestLimit: 20,
  isPaymentPending: false,
};
const PREMIUM_USER = { isPremium: true, premiumUntil: '2030-02-07T17:00:00Z' };
const PAID_RESPONSE = { status: 'paid', ...PREMIUM_USER };
const SUBSCRIBE_LABEL = /^Subscribe for .?£9\.99.? a month$/;

const stallRequest = () => new Promise(() => {});

async function renderPremium({
  billing: billingOverrides,
  routes,
  ...options
} = {}) {
  const billing = {
    store: 'app_store',
    // A microtask would update the screen before renderScreen returns, outside act().
    getPlan: () => setImmediate(PLAN),
    purchase: jest.fn(async () => ({
      status: 'completed',
      storeReceipt: RECEIPT,
    })),
    restore: async () => RECEIPT,
    ...billingOverrides,
  };
  const result = await renderScreen(PremiumScreen, {
    services: { billing },
    routes: {
      'GET /premium': SUMMARY,
      'POST /purchases': PAID_RESPONSE,
      'POST /purchases/failures': {},
      ...routes,
    },
    ...options,
  });
  // Runs after the immediate that getPlan queued, so the price has settled.
  await act(() => setImmediate());
  return { ...result, billing };
}

function querySubscribeButton() {
  return screen.queryByRole('button', { name: SUBSCRIBE_LABEL });
}

test('compares the daily limits that the server reports', async () => {
  await renderPremium();

  expect(
    await screen.findByLabelText('Interests each day. Free: 5. Premium: 20.'),
  ).toBeVisible();
});

test('a purchase passes the user id to the store', async () => {
  const { billing } = await renderPremium();

  await pressButton(SUBSCRIBE_LABEL);

  expect(billing.purchase).toHaveBeenCalledWith('user-maryam');
});

test.each(['completed', 'pending'])(
  'the receipt of a %s payment is submitted',
  async status => {
    const { server } = await renderPremium({
      billing: { purchase: async () => ({ status, storeReceipt: RECEIPT }) },
    });

    await pressButton(SUBSCRIBE_LABEL);

    expect(server.listRequests('POST /purchases')).toMatchObject([
      { data: RECEIPT },
    ]);
  },
);

test('a purchase is active before GET /me is refetched', async () => {
  const { server } = await renderPremium();
  server.routes['GET /me'] = stallRequest;

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/^Active until .*2030/)).toBeVisible();
  expect(querySubscribeButton()).toBeNull();
});

test('a second press does not start a second purchase', async () => {
  const { billing } = await renderPremium({
    billing: { purchase: jest.fn(stallRequest) },
  });

  await pressButton(SUBSCRIBE_LABEL);
  await pressButton(SUBSCRIBE_LABEL);

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['failed', 'The payment did not go through', 1],
  ['cancelled', 'Purchase cancelled', 0],
  ['pending', 'Waiting for your payment', 0],
])(
  'a %s payment shows "%s" and reports %i failures',
  async (status, title, reportCount) => {
    const { server } = await renderPremium({
      billing: { purchase: async () => ({ status }) },
    });

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText(title)).toBeVisible();
    expect(server.listRequests('POST /purchases/failures')).toHaveLength(
      reportCount,
    );
  },
);

test('a receipt that the server finds pending shows the waiting notice', async () => {
  await renderPremium({
    billing: {
      purchase: async () => ({ status: 'pending', storeReceipt: RECEIPT }),
    },
    routes: {
      'POST /purchases': {
        status: 'pending',
        isPremium: false,
        premiumUntil: null,
      },
    },
  });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText('Waiting for your payment')).toBeVisible();
});

test.each([
  ['Waiting for your payment', async () => null],
  ['We could not reach the store', () => Promise.reject(new Error('offline'))],
])(
  'a payment check that results in "%s" does not offer Subscribe again',
  async (title, restore) => {
    await renderPremium({
      billing: { purchase: async () => ({ status: 'pending' }), restore },
    });
    await pressButton(SUBSCRIBE_LABEL);

    await pressButton('Check my payment');

    expect(await screen.findByText(title)).toBeVisible();
    expect(querySubscribeButton()).toBeNull();
  },
);

test('a payment that is pending on the server replaces Subscribe', async () => {
  await renderPremium({
    routes: { 'GET /premium': { ...SUMMARY, isPaymentPending: true } },
  });

  expect(await screen.findByText('Waiting for your payment')).toBeVisible();
  expect(querySubscribeButton()).toBeNull();
});

test('a rejected receipt shows the message of the server', async () => {
  await renderPremium({
    routes: {
      'POST /purchases': buildErrorResult('receipt_rejected', 'Not confirmed.'),
    },
  });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not confirmed\./);
  expect(querySubscribeButton()).toBeEnabled();
});

test.each([
  ['Retry', () => pressButton('Retry')],
  ['a reconnection', server => act(async () => server.emitConnect())],
])(
  '%s confirms a stored receipt without a second purchase',
  async (_, resubmitReceipt) => {
    const { billing, server } = await renderPremium({
      routes: { 'POST /purchases': NETWORK_ERROR_RESULT },
    });
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByText('Your purchase is saved');
    server.routes['POST /purchases'] = PAID_RESPONSE;
    server.routes['GET /me'] = buildMe({ user: PREMIUM_USER });

    await resubmitReceipt(server);

    expect(await screen.findByText('Premium is yours')).toBeVisible();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['Premium is yours', {}],
  ['Nothing to restore', { billing: { restore: async () => null } }],
  [
    'We could not reach the store',
    { billing: { restore: () => Promise.reject(new Error('offline')) } },
  ],
  [
    'Your subscription has ended',
    { routes: { 'POST /purchases': { ...PAID_RESPONSE, isPremium: false } } },
  ],
])('restore can result in "%s"', async (title, options) => {
  await renderPremium(options);

  await pressButton('Restore purchase');

  expect(await screen.findByText(title)).toBeVisible();
});

test.each([
  ['a billing service', { services: {} }],
  ['a verifier for its store', { billing: { store: 'google_play' } }],
])('Premium is unavailable without %s', async (_, options) => {
  await renderPremium(options);

  expect(
    await screen.findByText('Premium is not available just now'),
  ).toBeVisible();
  expect(querySubscribeButton()).toBeNull();
});

test('Retry loads the price after the store failed', async () => {
  const getPlan = jest
    .fn()
    .mockImplementationOnce(async () => {
      await setImmediate();
      throw new Error('offline');
    })
    .mockResolvedValue(PLAN);
  await renderPremium({ billing: { getPlan } });

  await pressButton('Retry');

  expect(await screen.findByText('£9.99')).toBeVisible();
});

test('an active member manages the subscription in the store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderPremium({ me: buildMe({ user: PREMIUM_USER }) });

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});

test.each([
  ['Terms', 'terms'],
  ['Privacy policy', 'privacy'],
])('the link %s opens its document', async (name, slug) => {
  const { onNavigate } = await renderPremium();

  await userEvent.press(await screen.findByRole('link', { name }));

  expect(onNavigate).toHaveBeenCalledWith('Document', { slug });
});
