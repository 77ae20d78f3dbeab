import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ChatResponse } from '../../api/schema.generated';
import endedIllustration from '../../assets/images/illustrations/account-closed.webp';
import receivedIllustration from '../../assets/images/illustrations/empty-interests.webp';
import sentIllustration from '../../assets/images/illustrations/interest-sent.webp';
import StatusView from '../../components/StatusView';
import { useChatMembers } from './useChatMembers';

const illustrations = {
  sent: sentIllustration,
  received: receivedIllustration,
  ended: endedIllustration,
};

type Props = { chat: ChatResponse };

/** The body of a thread whose interest has not been accepted. */
export default function ChatGateView({ chat }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherMember } = useChatMembers(chat);
  const { interest, otherProfile } = chat;
  const variant = interest.status === 'pending' ? interest.direction : 'ended';

  return (
    <StatusView
      illustration={illustrations[variant]}
      title={t(`chat.gate.${variant}.title`, otherMember)}
      message={t(`chat.gate.${variant}.message`)}
      action={{
        label: t('chat.gate.viewProfile'),
        variant: variant === 'received' ? 'primary' : 'outline',
        size: 'compact',
        onPress: () =>
          navigation.navigate('ProfileDetail', { profileId: otherProfile.id }),
      }}
    />
  );
}
