import { ScrollView, StyleSheet } from 'react-native';
import SkeletonRows from '../../components/SkeletonRows';
import { spacing } from '../../constants/theme';
import PagedList from '../shared/PagedList';
import QueuedInterestRow from './QueuedInterestRow';
import SentInterestRow from './SentInterestRow';
import { useInterestList } from './useInterestList';
import { useQueuedSends } from './useInterestWrites';

export default function SentInterestsTab() {
  const { query, emptyState } = useInterestList('sent');
  const queuedRows = useQueuedSends().map(write => (
    <QueuedInterestRow key={write.id} write={write} />
  ));
  const hasItems = Boolean(query.currentData?.pages[0]?.items.length);

  // The empty and offline states of PagedList would hide the queued rows.
  if (queuedRows.length > 0 && !hasItems) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        {queuedRows}
      </ScrollView>
    );
  }
  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      skeleton={<SkeletonRows />}
      ListHeaderComponent={<>{queuedRows}</>}
      renderItem={({ item }) => <SentInterestRow interest={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
