import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import type { ChatResponse, ChatState } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import ThreadBanner from './ThreadBanner';
import { useChatMembers } from './useChatMembers';

type Props = { chat: ChatResponse };

export default function GuardianBanner({ chat }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { candidate, isGuardian, otherMember } = useChatMembers(chat);
  const { state } = chat;

  if (!state.canOwnGuardianRead && !state.canOtherGuardianRead) {
    return null;
  }
  if (isGuardian) {
    return (
      <ThreadBanner
        tone="info"
        icon={Eye}
        title={t('chat.banner.reader')}
        message={t('chat.banner.readerMessage', candidate)}
      />
    );
  }
  const manageAction = {
    label: t('chat.banner.manage'),
    onPress: () => navigation.navigate('Privacy'),
  };
  // With large text, the full sentence would take up to three lines from the thread.
  const keyPrefix = isLargeText ? 'chat.banner.short' : 'chat.banner';

  return (
    <Banner
      isFullBleed
      icon={UsersRound}
      message={t(`${keyPrefix}.${getMessageKey(state)}`, otherMember)}
      action={state.canOwnGuardianRead ? manageAction : undefined}
    />
  );
}

function getMessageKey(state: ChatState): 'own' | 'other' | 'both' {
  if (state.canOwnGuardianRead) {
    return state.canOtherGuardianRead ? 'both' : 'own';
  }
  return 'other';
}
