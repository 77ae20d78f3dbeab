import { API_URL } from '../support/addresses';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import {
  abortRequests,
  disableNetwork,
  enableNetwork,
  recordApiRequests,
} from '../support/network';
import { waitUntilStored } from '../support/storage';

const MAX_MOUNTED_CARDS = 10;

/** Returns a viewer and the member who ranks first in the viewer's Discover. */
async function createPair(api, memberName) {
  return {
    viewer: await api.createCandidate('male', 'Idris'),
    member: await api.createCandidate('female', memberName, {
      photoVisibility: 'all',
    }),
  };
}

/** Registering the push token is the last request of a cold start. */
async function openAppAndWaitForStartup(openApp, member, path) {
  let registration;
  const page = await openApp(member, path, newPage => {
    registration = newPage.waitForResponse('**/push-token');
  });
  await registration;
  return page;
}

function getCards(page) {
  return page.getByRole('button', { name: /shared values/ });
}

function getCard(page, displayName) {
  return getCards(page).filter({ hasText: displayName });
}

/** Scrolls until the card that contains `text` is mounted, and returns it. */
async function scrollToCard(page, text) {
  const card = getCard(page, text).first();
  await getCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(card).toBeAttached({ timeout: 250 });
  }).toPass({ intervals: [0] });
  return card;
}

async function scrollToSuggestion(api, page, viewer, index) {
  const { items } = await api.sendRequest(
    'GET',
    '/discover?pageSize=50',
    viewer,
  );
  const { displayName, age } = items[index];
  return scrollToCard(page, `${displayName}, ${age}`);
}

/** Answers each page request with copies of `cards`, named "Member <index>". */
function mockInfiniteSuggestions(page, cards) {
  return page.route(`${API_URL}/discover*`, route => {
    const { searchParams } = new URL(route.request().url());
    const offset = Number(searchParams.get('cursor'));
    const items = cards.map((card, index) => ({
      ...card,
      id: `profile-${offset + index}`,
      displayName: `Member ${offset + index}`,
    }));
    const nextCursor = String(offset + items.length);
    return route.fulfill({ json: { items, nextCursor } });
  });
}

async function dragThumb(page, name, deltaX) {
  const thumb = page.getByRole('slider', { name });
  await thumb.hover();
  const { x, y, width, height } = await thumb.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2, { steps: 5 });
  await page.mouse.up();
  return thumb;
}

test('acceptance 2: unverified Discover', async ({ api, openApp }) => {
  await api.createCandidate('female', 'Nusaybah');
  const viewer = await api.createCandidate('male', 'Idris', {
    verification: 'pending',
  });

  const page = await openApp(viewer, '/discover');

  await expect(page.getByText('Your verification is in review')).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
});

test('opening Discover makes one API request', async ({ api, openApp }) => {
  const { viewer } = await createPair(api, 'Barirah');
  const page = await openAppAndWaitForStartup(openApp, viewer, '/profile');
  const requests = recordApiRequests(page);

  await page.getByRole('tab', { name: 'Discover' }).click();

  await expect(getCard(page, 'Barirah')).toBeVisible();
  expect(requests).toEqual(['GET /discover']);
});

test('opening Profile Detail makes one API request', async ({
  api,
  openApp,
}) => {
  const { viewer, member } = await createPair(api, 'Thuwaybah');
  const page = await openAppAndWaitForStartup(openApp, viewer, '/discover');
  await expect(getCard(page, 'Thuwaybah')).toBeVisible();
  const requests = recordApiRequests(page);

  await getCard(page, 'Thuwaybah').click();

  await expect(page.getByText('You share 6 of 6 values')).toBeVisible();
  expect(requests).toEqual([`GET /profiles/${member.profileId}`]);
});

test('scrolling loads the next page', async ({ api, openApp }) => {
  const viewer = await api.createSession('yusuf@example.com');
  const page = await openApp(viewer);

  const card = await scrollToSuggestion(api, page, viewer, 21);

  await expect(card).toBeVisible();
});

test('paging keeps a bounded number of cards mounted', async ({
  api,
  openApp,
}) => {
  const viewer = await api.createSession('yusuf@example.com');
  const { items } = await api.sendRequest('GET', '/discover', viewer);
  const page = await openApp(viewer, '/', newPage =>
    mockInfiniteSuggestions(newPage, items),
  );

  await scrollToCard(page, 'Member 100,');

  expect(await getCards(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_CARDS);
});

test('going back from a profile keeps the scroll position', async ({
  api,
  openApp,
}) => {
  const viewer = await api.createSession('yusuf@example.com');
  const page = await openApp(viewer);
  const card = await scrollToSuggestion(api, page, viewer, 5);
  await card.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(card).toBeInViewport();
});

test('age and country filters narrow the suggestions', async ({
  api,
  openApp,
}) => {
  const { viewer } = await createPair(api, 'Rufayda');
  await api.createCandidate('female', 'Suhayla', { country: 'IS' });
  await api.createCandidate('female', 'Rabab', {
    country: 'IS',
    dob: '1960-01-01',
  });
  const page = await openApp(viewer);

  await page.getByRole('button', { name: 'Filters' }).click();
  await dragThumb(page, 'Youngest', 160);
  await page.getByRole('button', { name: 'Countries' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Iceland');
  await page.getByRole('checkbox', { name: 'Iceland' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getCards(page)).toHaveText([/^Rabab/]);
});

test('tapping the age track moves the nearest bound', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createCandidate('male', 'Idris'));
  await pressButton(page, 'Filters');
  const thumb = page.getByRole('slider', { name: 'Oldest' });

  await thumb.locator('..').click();

  await expect(page.getByText('18 to 44')).toBeVisible();
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('dragging the minimum age to the left raises it', async ({
    api,
    openApp,
    t,
  }) => {
    const page = await openApp(await api.createCandidate('male', 'Idris'));
    await pressButton(page, t('discover.filters.title'));

    const thumb = await dragThumb(page, t('discover.filters.minAge'), -158);

    await expect(thumb).toHaveAttribute('aria-valuenow', '44');
  });
});

test('cached suggestions and profiles open after an offline restart', async ({
  api,
  openApp,
}) => {
  const { viewer } = await createPair(api, 'Shaymaa');
  const page = await openApp(viewer);
  await getCard(page, 'Shaymaa').click();
  await waitUntilStored(page, 'getProfile');

  await abortRequests(page, '/');
  await page.goto('/discover');
  await getCard(page, 'Shaymaa').click();

  await expect(page.getByText('About Shaymaa')).toBeVisible();
});

test('opening a newly locked profile removes it from Discover', async ({
  api,
  openApp,
}) => {
  const { viewer, member } = await createPair(api, 'Lubabah');
  const page = await openApp(viewer);
  await expect(getCard(page, 'Lubabah')).toBeVisible();
  await api.sendRequest('PATCH', '/privacy', member, { locked: true });

  await getCard(page, 'Lubabah').click();
  await expect(page.getByText('This profile is locked')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getCards(page).first()).not.toContainText('Lubabah');
});

test('a profile shortlisted offline is saved after reconnecting', async ({
  api,
  openApp,
}) => {
  const { viewer } = await createPair(api, 'Umaymah');
  const page = await openApp(viewer);
  await expect(getCard(page, 'Umaymah')).toBeVisible();
  await disableNetwork(page);

  await page
    .getByRole('button', { name: 'Add Umaymah to the shortlist' })
    .click();
  await expect(
    page.getByRole('button', { name: /waiting for a connection/ }),
  ).toBeVisible();
  await enableNetwork(page);
  await page.getByRole('tab', { name: 'Shortlist' }).click();

  await expect(page.getByText('Added by you')).toBeVisible();
});
