import Screen from '../../components/Screen';
import { useActor } from '../../hooks/useActor';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { ScreenProps } from '../../navigation/types';
import BlockStatusNote from '../safety/BlockStatusNote';
import QueryView from '../shared/QueryView';
import StaleDataNote from '../shared/StaleDataNote';
import ChatGateView from './ChatGateView';
import ChatHeader from './ChatHeader';
import Composer from './Composer';
import GuardianBanner from './GuardianBanner';
import MessageList from './MessageList';
import PrivateChatsView from './PrivateChatsView';
import RestrictionBanner from './RestrictionBanner';
import ThreadSkeleton from './ThreadSkeleton';
import { useHasChatAccess } from './useHasChatAccess';
import { useThreadQuery } from './useThreadQuery';

export default function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { interestId } = route.params;
  const { isGuardian } = useActor();
  const hasAccess = useHasChatAccess();
  const query = useThreadQuery(interestId, hasAccess);
  const loadedChat = hasAccess ? query.currentData : undefined;
  const status = loadedChat?.interest.status;
  const isInterestActive = status === 'pending' || status === 'accepted';
  const hasComposer = isInterestActive && !isGuardian;
  useScreenCaptureProtection();

  return (
    <Screen
      // A link to another thread changes the parameter of the mounted screen.
      key={interestId}
      gutter="none"
      edges={['bottom']}
      statusBarStyle="light"
      header={<ChatHeader chat={loadedChat} isLoading={query.isFetching} />}
      footer={loadedChat && hasComposer && <Composer chat={loadedChat} />}
    >
      {hasAccess ? (
        <QueryView query={query} skeleton={<ThreadSkeleton />}>
          {chat => (
            <>
              <GuardianBanner chat={chat} />
              <BlockStatusNote profileId={chat.otherProfile.id} />
              <StaleDataNote query={query} isFullBleed />
              {chat.state.sendRestriction === 'awaiting_acceptance' ? (
                <ChatGateView chat={chat} />
              ) : (
                <MessageList chat={chat} />
              )}
              {isInterestActive && <RestrictionBanner chat={chat} />}
            </>
          )}
        </QueryView>
      ) : (
        <PrivateChatsView />
      )}
    </Screen>
  );
}
