import SkeletonRows from '../../components/SkeletonRows';
import PagedList from '../shared/PagedList';
import AcceptedInterestRow from './AcceptedInterestRow';
import { useInterestList } from './useInterestList';

export default function AcceptedInterestsTab() {
  const { query, emptyState } = useInterestList('accepted');

  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      skeleton={<SkeletonRows />}
      renderItem={({ item }) => <AcceptedInterestRow interest={item} />}
    />
  );
}
