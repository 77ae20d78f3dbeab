import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import type { ChatResponse, ChatState } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import { useChatMembers } from './useChatMembers';

type Props = { chat: ChatResponse };

export default function GuardianBanner({ chat }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuardian, otherMember } = useChatMembers(chat);
  const { state } = chat;
  if (!state.canOwnGuardianRead && !state.canOtherGuardianRead) {
    return null;
  }
  const manageAction = {
    label: t('chat.banner.manage'),
    onPress: () => navigation.navigate('Privacy'),
  };

  return (
    <Banner
      isFullBleed
      icon={UsersRound}
      message={t(
        `chat.banner.${getMessageKey(state, isGuardian)}`,
        otherMember,
      )}
      action={
        state.canOwnGuardianRead && !isGuardian ? manageAction : undefined
      }
    />
  );
}

function getMessageKey(state: ChatState, isGuardian: boolean) {
  if (isGuardian) {
    return state.canOtherGuardianRead ? 'readerAndOther' : 'reader';
  }
  if (state.canOwnGuardianRead) {
    return state.canOtherGuardianRead ? 'both' : 'own';
  }
  return 'other';
}
