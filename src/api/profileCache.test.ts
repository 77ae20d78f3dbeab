import { buildProfileCard } from '../../test-support/factories/members';
import {
  buildProfileResponse,
  buildShortlistEntry,
} from '../../test-support/factories/profiles';
import { startTestSession } from '../../test-support/testSession';
import { patchProfileCard } from './profileCache';
import { profilesApi } from './profilesApi';

const { getProfile, listShortlist, listSuggestions } = profilesApi.endpoints;
const ACTOR_QUERY = { actingProfileId: 'profile-maryam' };
const DISCOVER_QUERY = { ...ACTOR_QUERY, country: ['GB'] };
const PROFILE_QUERY = { ...ACTOR_QUERY, profileId: 'profile-yusuf' };

async function createPopulatedStore() {
  const { store } = await startTestSession({
    'GET /discover': { items: [buildProfileCard()], nextCursor: null },
    'GET /shortlist': { items: [buildShortlistEntry()], nextCursor: null },
    'GET /profiles/profile-yusuf': buildProfileResponse(),
  });
  await store.dispatch(listSuggestions.initiate(DISCOVER_QUERY));
  await store.dispatch(listShortlist.initiate(ACTOR_QUERY));
  await store.dispatch(getProfile.initiate(PROFILE_QUERY));
  return store;
}

function selectCachedCities(state) {
  return [
    listSuggestions.select(DISCOVER_QUERY)(state).data.pages[0].items[0].city,
    listShortlist.select(ACTOR_QUERY)(state).data.pages[0].items[0].card.city,
    getProfile.select(PROFILE_QUERY)(state).data.card.city,
  ];
}

test.each([
  ['updates every copy of the card', 'profile-maryam', 'profile-yusuf', 'York'],
  ['skips other cards', 'profile-maryam', 'profile-idris', 'Leeds'],
  [
    'skips the cache of another candidate',
    'profile-hana',
    'profile-yusuf',
    'Leeds',
  ],
])(
  'patchProfileCard %s',
  async (_, actingProfileId, profileId, expectedCity) => {
    const store = await createPopulatedStore();

    store.dispatch(
      patchProfileCard({ actingProfileId }, profileId, { city: 'York' }),
    );

    expect(selectCachedCities(store.getState())).toEqual(
      Array(3).fill(expectedCity),
    );
  },
);
