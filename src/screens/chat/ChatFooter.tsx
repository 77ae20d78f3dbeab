import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatResponse, SendRestriction } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Composer from './Composer';
import { useChatMembers } from './useChatMembers';

type Props = { chat: ChatResponse };

type Explanation = { title: string; message?: string };

export default function ChatFooter({ chat }: Props) {
  const { t } = useTranslation();
  const { profile } = useActor();
  const { candidate, isGuardian, otherMember } = useChatMembers(chat);
  const { canSend, sendRestriction } = chat.state;
  const explanations: Record<SendRestriction, Explanation> = {
    awaiting_acceptance: { title: t('chat.restriction.awaitingAcceptance') },
    closed: {
      title: t('chat.restriction.closed'),
      message: t('chat.restriction.closedMessage'),
    },
    paused: {
      title: t('chat.restriction.paused'),
      message:
        profile.verification === 'verified'
          ? t('chat.restriction.pausedMessage', otherMember)
          : t('chat.restriction.pausedOwnMessage'),
    },
    guardian_read_only: {
      title: t('chat.restriction.readOnly'),
      message: t('chat.restriction.readOnlyMessage', candidate),
    },
  };
  const explanation = sendRestriction && explanations[sendRestriction];
  useAnnouncement(explanation?.title);

  return (
    <View style={styles.footer}>
      {explanation && (
        <Banner isPinned tone="neutral" icon={LockKeyhole} {...explanation} />
      )}
      {!isGuardian && (
        <Composer
          interestId={chat.interest.id}
          recipientName={otherMember.name}
          isDisabled={!canSend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
