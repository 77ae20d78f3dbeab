import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatResponse, SendRestriction } from '../../api/schema.generated';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import Composer from './Composer';
import RestrictionBanner, {
  type RestrictionBannerProps,
} from './RestrictionBanner';
import { useChatMembers } from './useChatMembers';

type Props = { chat: ChatResponse };

export default function ChatFooter({ chat }: Props) {
  const { t } = useTranslation();
  const { profile } = useActor();
  const { candidate, isGuardian, otherMember } = useChatMembers(chat);
  const { canSend, sendRestriction } = chat.state;
  const explanations: Record<SendRestriction, RestrictionBannerProps> = {
    awaiting_acceptance: {
      title:
        chat.interest.status === 'pending'
          ? t('chat.restriction.awaitingAcceptance')
          : t('chat.restriction.closed'),
    },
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

  return (
    <View style={styles.footer}>
      {sendRestriction && (
        <RestrictionBanner {...explanations[sendRestriction]} />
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
