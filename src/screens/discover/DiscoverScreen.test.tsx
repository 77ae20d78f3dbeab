import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildMe,
  buildOwnProfile,
  buildProfileCard,
} from '../../../test-support/factories/members';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import { EMPTY_FILTERS } from '../../store/discoverFiltersSlice';
import DiscoverScreen from './DiscoverScreen';

const SHORTLIST_ROUTE = 'PUT /shortlist/profile-yusuf';
const UNVERIFIED_ME = buildMe({
  profile: buildOwnProfile({ verificationStage: 'in_review' }),
});

function renderDiscover({
  cards = [buildProfileCard()],
  routes,
  ...options
} = {}) {
  return renderScreen(DiscoverScreen, {
    routes: { 'GET /discover': { items: cards, nextCursor: null }, ...routes },
    ...options,
  });
}

async function applyPreferences() {
  await pressButton('Filters');
  await pressButton('Use my preferences');
  await pressButton('Apply');
}

function getLastParameters(server) {
  return server.listRequests('GET /discover').at(-1).params;
}

// Jest's default font scale is 2, at which the filter chips are omitted.
beforeAll(() =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }),
);

describe('suggestions', () => {
  test('a card opens its profile', async () => {
    const { onNavigate } = await renderDiscover();

    await userEvent.press(await screen.findByText('Yusuf, 29'));

    expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', {
      profileId: 'profile-yusuf',
    });
  });

  test.each([
    ['Leeds · Sunni · Civil engineer', {}],
    ['Leeds · Civil engineer', { sect: 'undisclosed' }],
    ['67% shared values', {}],
    ['Guardian involved', { hasGuardian: true }],
    [
      'Photos shared after acceptance',
      { mainPhoto: null, photoAccess: 'after_acceptance' },
    ],
  ])('a card shows "%s"', async (expectedText, overrides) => {
    await renderDiscover({ cards: [buildProfileCard(overrides)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('screen capture is prevented', async () => {
    const { services } = await renderDiscover();

    await screen.findByText('Yusuf, 29');

    expect(services.screenCapture.preventCapture).toHaveBeenCalled();
  });

  test('a guardian requests the suggestions of the candidate', async () => {
    const actorQuery = { actingProfileId: 'profile-maryam' };
    const { server } = await renderDiscover({ actorQuery });

    await screen.findByText('Yusuf, 29');

    expect(getLastParameters(server)).toMatchObject(actorQuery);
  });
});

describe('unverified profile', () => {
  test('no cards are requested', async () => {
    const { server } = await renderDiscover({ me: UNVERIFIED_ME });

    await screen.findByText('Your verification is in review');

    expect(server.listRequests('GET /discover')).toEqual([]);
  });

  test('cached cards are hidden when verification is reset', async () => {
    const { server } = await renderDiscover();
    await screen.findByText('Yusuf, 29');
    server.routes['GET /me'] = UNVERIFIED_ME;

    act(() => server.emitServerEvent('account:update', {}));

    await screen.findByText('Your verification is in review');
    expect(screen.queryByText('Yusuf, 29')).toBeNull();
  });
});

describe('filters', () => {
  test('preferences are not applied by default', async () => {
    const { server } = await renderDiscover();

    await screen.findByText('Yusuf, 29');

    expect(getLastParameters(server)).toMatchObject(EMPTY_FILTERS);
  });

  test('the preset copies the age and country preferences', async () => {
    const { server } = await renderDiscover();

    await applyPreferences();

    expect(getLastParameters(server)).toMatchObject({
      minAge: 26,
      maxAge: 33,
      country: ['GB'],
    });
  });

  test('the button counts the active filters', async () => {
    await renderDiscover();

    await applyPreferences();

    expect(
      screen.getByRole('button', { name: 'Filters, 2' }),
    ).toBeOnTheScreen();
  });

  test('a chip removes only its own filter', async () => {
    const { server } = await renderDiscover();
    await applyPreferences();

    await pressButton('Remove Age 26 to 33');

    expect(getLastParameters(server)).toMatchObject({
      ...EMPTY_FILTERS,
      country: ['GB'],
    });
  });

  test('closing the sheet discards the draft', async () => {
    const { server } = await renderDiscover();
    await pressButton('Filters');
    await userEvent.press(
      await screen.findByRole('checkbox', { name: 'Shia' }),
    );

    await pressButton('Close');

    expect(getLastParameters(server).sect).toEqual([]);
  });

  test('a screen reader can adjust an age bound', async () => {
    const { server } = await renderDiscover();
    await pressButton('Filters');
    await pressButton('Use my preferences');

    fireEvent(screen.getByLabelText('Youngest'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton('Apply');

    expect(getLastParameters(server)).toMatchObject({ minAge: 27, maxAge: 33 });
  });

  test('the empty state clears the filters', async () => {
    await renderDiscover({ cards: [] });
    await applyPreferences();

    await pressButton('Clear filters');

    expect(await screen.findByText('No suggestions yet')).toBeOnTheScreen();
  });
});

describe('shortlist button', () => {
  test('a confirmed write updates the card without a refetch', async () => {
    const { server, store } = await renderDiscover({
      routes: { [SHORTLIST_ROUTE]: {} },
    });

    await pressButton('Add Yusuf to the shortlist');
    await waitFor(() => expect(store.getState().outbox.items).toEqual([]));

    expect(
      screen.getByLabelText('Remove Yusuf from the shortlist'),
    ).toBeOnTheScreen();
    expect(server.listRequests('GET /discover')).toHaveLength(1);
  });

  test('a change by a guardian updates the card', async () => {
    const { server } = await renderDiscover();
    await screen.findByText('Yusuf, 29');

    act(() =>
      server.emitServerEvent('shortlist:update', {
        profileId: 'profile-maryam',
        otherProfileId: 'profile-yusuf',
        isShortlisted: true,
      }),
    );

    expect(
      await screen.findByLabelText('Remove Yusuf from the shortlist'),
    ).toBeOnTheScreen();
  });

  test('an offline write is shown as waiting', async () => {
    await renderDiscover({
      routes: { [SHORTLIST_ROUTE]: NETWORK_ERROR_RESULT },
    });

    await pressButton('Add Yusuf to the shortlist');

    expect(
      await screen.findByLabelText(/^Remove Yusuf.*waiting/),
    ).toBeOnTheScreen();
  });

  test('a rejected write reverts the button', async () => {
    await renderDiscover({
      routes: { [SHORTLIST_ROUTE]: buildErrorResult('profile_locked') },
    });

    await pressButton('Add Yusuf to the shortlist');
    await screen.findByText(/profile_locked/);

    expect(
      screen.getByLabelText('Add Yusuf to the shortlist'),
    ).toBeOnTheScreen();
  });
});
