import { useNavigation } from '@react-navigation/native';
import { compareDesc } from 'date-fns/compareDesc';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useListChatsInfiniteQuery } from '../../api/chatQueriesApi';
import type { ChatPage } from '../../api/schema.generated';
import emptyIllustration from '../../assets/images/illustrations/empty-chats.webp';
import Divider from '../../components/Divider';
import SkeletonRows from '../../components/SkeletonRows';
import { useActor } from '../../hooks/useActor';
import PagedList from '../shared/PagedList';
import ChatRow from './ChatRow';

export default function ChatList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actorQuery, isGuardian, profile } = useActor();
  const query = useListChatsInfiniteQuery(actorQuery);
  const pages = query.currentData?.pages;
  const sortedData = useMemo(
    () => pages && { pages: [sortByActivity(pages)] },
    [pages],
  );

  return (
    <PagedList
      query={{ ...query, currentData: sortedData }}
      skeleton={<SkeletonRows rowCount={8} />}
      emptyState={{
        illustration: emptyIllustration,
        title: t('chat.list.emptyTitle'),
        message: t('chat.list.emptyMessage'),
        action: {
          label: t('chat.list.emptyAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Interests' }),
        },
      }}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <ChatRow
          chat={item}
          candidateUserId={profile.userId}
          candidateName={profile.displayName}
          isGuardian={isGuardian}
        />
      )}
    />
  );
}

/** A live message changes the order. Moving a row in the cache would copy and render every row. */
function sortByActivity(pages: ChatPage[]): ChatPage {
  const items = pages
    .flatMap(page => page.items)
    .sort((first, second) =>
      compareDesc(
        parseISO(first.lastActivityAt),
        parseISO(second.lastActivityAt),
      ),
    );
  return { items, nextCursor: pages.at(-1)?.nextCursor ?? null };
}
