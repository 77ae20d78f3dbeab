import { useIsFocused } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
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
import BlocksSkeleton from './BlocksSkeleton';
import QueueSummary from './QueueSummary';

const SKELETON_HEIGHTS = [96, 70, 70, 70, 70];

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
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const { refetch } = query;
  const firstPage = query.currentData?.pages[0];
  const oldestItem = firstPage?.items[0];
  useScreenCaptureProtection();
  // PagedList does the same, but it is unmounted while offline.
  useRefetchOnReconnect(refetch);

  // Not on mount: the parent starts the query after this effect has run.
  useEffect(() => {
    if (isFocused && !wasFocused.current) {
      refetch();
    }
    wasFocused.current = isFocused;
  }, [isFocused, refetch]);

  return (
    <Screen header={<TabHeader title={title} />} gutter="none">
      {isOffline ? (
        <OfflineView message={t('staff.queue.offline')} onRetry={refetch} />
      ) : (
        <PagedList<Item>
          query={query}
          skeleton={<BlocksSkeleton heights={SKELETON_HEIGHTS} />}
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
