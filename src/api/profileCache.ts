import type { AppThunk, RootState } from '../store/types';
import type { VisibleProfileCard } from '../utils/profileCards';
import type { ActorQuery } from './baseApi';
import { profilesApi } from './profilesApi';
import type { FullProfileCard } from './schema.generated';

const { selectCachedArgsForQuery, updateQueryData } = profilesApi.util;

/** Returns the cache keys of the candidate `profileId`: in their own app, and in a guardian's. */
export function listActorQueries(profileId: string): ActorQuery[] {
  return [{}, { actingProfileId: profileId }];
}

/** Applies `changes` to the cached card of `profileId` in Discover, Shortlist and Profile Detail. */
export function patchProfileCard(
  actorQuery: ActorQuery,
  profileId: string,
  changes: Partial<FullProfileCard>,
): AppThunk {
  function patchCard(card: VisibleProfileCard) {
    if (card.id === profileId) {
      Object.assign(card, changes);
    }
  }

  return (dispatch, getState) => {
    for (const query of selectSuggestionQueries(getState(), actorQuery)) {
      dispatch(
        updateQueryData('listSuggestions', query, ({ pages }) =>
          pages.flatMap(page => page.items).forEach(patchCard),
        ),
      );
    }
    dispatch(
      updateQueryData('listShortlist', actorQuery, ({ pages }) =>
        pages
          .flatMap(page => page.items)
          .forEach(({ card }) => patchCard(card)),
      ),
    );
    dispatch(
      updateQueryData('getProfile', { ...actorQuery, profileId }, ({ card }) =>
        patchCard(card),
      ),
    );
  };
}

/** Removes the cached card of `profileId` from Discover. */
export function removeSuggestion(
  actorQuery: ActorQuery,
  profileId: string,
): AppThunk {
  return (dispatch, getState) => {
    for (const query of selectSuggestionQueries(getState(), actorQuery)) {
      dispatch(
        updateQueryData('listSuggestions', query, ({ pages }) => {
          for (const page of pages) {
            page.items = page.items.filter(card => card.id !== profileId);
          }
        }),
      );
    }
  };
}

/** Discover has one cache entry for each combination of filters. */
function selectSuggestionQueries(state: RootState, actorQuery: ActorQuery) {
  return selectCachedArgsForQuery(state, 'listSuggestions').filter(
    query => query.actingProfileId === actorQuery.actingProfileId,
  );
}
