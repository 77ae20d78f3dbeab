import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListChatsInfiniteQuery } from '../../api/chatQueriesApi';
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

  return (
    <PagedList
      query={query}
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
