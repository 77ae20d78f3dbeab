import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import PagedList from '../shared/PagedList';
import ProfileRowCardsSkeleton from '../shared/ProfileRowCardsSkeleton';
import QueuedInterestCard from './QueuedInterestCard';
import SentInterestCard from './SentInterestCard';
import { useInterestList } from './useInterestList';
import { useQueuedSends } from './useInterestWrites';

export default function SentInterestsTab() {
  const { query, emptyState } = useInterestList('sent');
  const queuedCards = useQueuedSends().map(write => (
    <QueuedInterestCard key={write.id} write={write} />
  ));
  const hasItems = Boolean(query.currentData?.pages[0]?.items.length);

  // The empty and offline states of PagedList would hide the queued cards.
  if (queuedCards.length > 0 && !hasItems) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {queuedCards}
      </ScrollView>
    );
  }
  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      skeleton={<ProfileRowCardsSkeleton />}
      ListHeaderComponent={<>{queuedCards}</>}
      renderItem={({ item }) => <SentInterestCard interest={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
