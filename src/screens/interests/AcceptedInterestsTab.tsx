import PagedList from '../shared/PagedList';
import ProfileRowCardsSkeleton from '../shared/ProfileRowCardsSkeleton';
import AcceptedInterestCard from './AcceptedInterestCard';
import { useInterestList } from './useInterestList';

export default function AcceptedInterestsTab() {
  const { query, emptyState } = useInterestList('accepted');

  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      skeleton={<ProfileRowCardsSkeleton />}
      renderItem={({ item }) => <AcceptedInterestCard interest={item} />}
    />
  );
}
