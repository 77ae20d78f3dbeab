import type { ListRenderItem } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  signedUrlRefreshOptions,
  useListSuggestionsInfiniteQuery,
} from '../../api/profilesApi';
import type { FullProfileCard } from '../../api/schema.generated';
import emptyIllustration from '../../assets/images/illustrations/empty-discover.webp';
import { useActorQuery } from '../../hooks/useActor';
import { EMPTY_FILTERS } from '../../store/discoverFiltersSlice';
import InterestQuotaRow from '../interests/InterestQuotaRow';
import PagedList from '../shared/PagedList';
import ProfileCardsSkeleton from '../shared/ProfileCardsSkeleton';
import SuggestionCard from './SuggestionCard';
import { useActiveFilters } from './useActiveFilters';
import { useDiscoverFilters } from './useDiscoverFilters';

const renderCard: ListRenderItem<FullProfileCard> = ({ item }) => (
  <SuggestionCard card={item} />
);

export default function SuggestionList() {
  const { t } = useTranslation();
  const { filters, applyFilters } = useDiscoverFilters();
  const isFiltered = useActiveFilters().length > 0;
  const query = useListSuggestionsInfiniteQuery(
    { ...useActorQuery(), ...filters },
    signedUrlRefreshOptions,
  );
  const emptyKey = isFiltered ? 'discover.noMatches' : 'discover.empty';
  const quotaRow = <InterestQuotaRow style={styles.quota} />;

  return (
    <PagedList
      // A new key resets the scroll position.
      key={JSON.stringify(filters)}
      query={query}
      renderItem={renderCard}
      ListHeaderComponent={quotaRow}
      skeleton={<ProfileCardsSkeleton header={quotaRow} />}
      emptyState={{
        illustration: emptyIllustration,
        title: t(`${emptyKey}.title`),
        message: t(`${emptyKey}.message`),
        action: {
          label: t(`${emptyKey}.action`),
          onPress: isFiltered
            ? () => applyFilters(EMPTY_FILTERS)
            : query.refetch,
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  quota: { paddingTop: 2, paddingBottom: 10 },
});
