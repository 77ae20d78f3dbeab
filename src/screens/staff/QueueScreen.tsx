import type { ListRenderItem } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { CursorPage } from '../../api/pagination';
import type { QueueSize } from '../../api/schema.generated';
import emptyQueueImage from '../../assets/images/illustrations/empty-review-queue.webp';
import OfflineView from '../../components/OfflineView';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import PagedList, { type InfiniteQueryResult } from '../shared/PagedList';
import QueueSummary from './QueueSummary';
import StaffSkeleton from './StaffSkeleton';
import { useRefetchOnFocus } from './useRefetchOnFocus';

type QueuePage<Item> = CursorPage<Item> & { queueSize: QueueSize };

type Props<Item> = {
  title: string;
  emptyTitle: string;
  emptyMessage: string;
  query: {
    currentData?: { pages: QueuePage<Item>[] };
  } & InfiniteQueryResult<Item>;
  getArrivalTime(item: Item): string;
  renderItem: ListRenderItem<Item>;
};

/** An oldest-first queue with all of its states. */
export default function QueueScreen<Item extends { id: string }>({
  title,
  emptyTitle,
  emptyMessage,
  query,
  getArrivalTime,
  renderItem,
}: Props<Item>) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const { refetch } = query;
  const firstPage = query.currentData?.pages[0];
  const oldestItem = firstPage?.items[0];
  useScreenCaptureProtection();
  useRefetchOnFocus(refetch);
  // PagedList does the same, but it is unmounted while offline.
  useRefetchOnReconnect(refetch);

  return (
    <Screen header={<TabHeader title={title} />} gutter="none">
      {isOffline ? (
        <OfflineView message={t('staff.queue.offline')} onRetry={refetch} />
      ) : (
        <PagedList<Item>
          query={query}
          skeleton={<StaffSkeleton layout="queue" />}
          emptyState={{
            illustration: emptyQueueImage,
            title: emptyTitle,
            message: emptyMessage,
          }}
          ListHeaderComponent={
            firstPage &&
            oldestItem && (
              <QueueSummary
                size={firstPage.queueSize}
                oldestArrivalTime={getArrivalTime(oldestItem)}
              />
            )
          }
          renderItem={renderItem}
        />
      )}
    </Screen>
  );
}
