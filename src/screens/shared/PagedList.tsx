import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { CursorPage } from '../../api/pagination';
import StatusView from '../../components/StatusView';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import QueryView, { type QueryResult } from './QueryView';
import StaleDataNote from './StaleDataNote';

export type InfiniteQueryResult<Item> = QueryResult<{
  pages: CursorPage<Item>[];
}> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
};

type Props<Item> = Omit<
  FlashListProps<Item>,
  'data' | 'ListHeaderComponent'
> & {
  query: InfiniteQueryResult<Item>;
  ListHeaderComponent?: ReactNode;
  skeleton: ReactNode;
  emptyState: ComponentProps<typeof StatusView>;
};

/** A cursor-paged list with all of its states. It adds the gutter, so its Screen has none. */
export default function PagedList<Item extends { id: string }>({
  query,
  ListHeaderComponent,
  skeleton,
  emptyState,
  ...listProps
}: Props<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.currentData?.pages;
  const items = useMemo(() => mergePages(pages ?? []), [pages]);
  const isNotePinned = !useIsLargeText() || items.length === 0;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const header = (
    <>
      {!isNotePinned && <StaleDataNote query={query} style={styles.note} />}
      {ListHeaderComponent}
    </>
  );
  const footer = query.isFetchingNextPage ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : null;

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() => (
        <>
          {isNotePinned && (
            <StaleDataNote
              query={query}
              isPinned
              style={[styles.note, styles.pinnedNote]}
            />
          )}
          {items.length === 0 ? (
            <StatusView refreshControl={refreshControl} {...emptyState} />
          ) : (
            <FlashList
              data={items}
              keyExtractor={getItemId}
              onEndReached={loadNextPage}
              onEndReachedThreshold={1}
              // The default would keep an item that is inserted at the top out of view.
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              ListHeaderComponent={header}
              ListFooterComponent={footer}
              contentContainerStyle={styles.content}
              {...listProps}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

/** An item whose sort key changed between two requests can appear in both pages. */
function mergePages<Item extends { id: string }>(
  pages: CursorPage<Item>[],
): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

function getItemId(item: { id: string }): string {
  return item.id;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  note: { marginBottom: spacing.md },
  pinnedNote: { marginHorizontal: spacing.lg },
  spinner: { padding: spacing.lg },
});
