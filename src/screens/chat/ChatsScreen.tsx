import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import NotificationBell from '../notifications/NotificationBell';
import ChatList from './ChatList';
import PrivateChatsView from './PrivateChatsView';
import { useHasChatAccess } from './useHasChatAccess';

export default function ChatsScreen() {
  const { t } = useTranslation();
  const hasAccess = useHasChatAccess();
  useScreenCaptureProtection();

  return (
    <Screen
      gutter="none"
      header={
        <TabHeader
          title={t('common.tabs.chats')}
          trailing={<NotificationBell />}
        />
      }
    >
      {hasAccess ? <ChatList /> : <PrivateChatsView />}
    </Screen>
  );
}
