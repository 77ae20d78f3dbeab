import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import type { ChatResponse } from '../../api/schema.generated';
import { useActor } from '../../hooks/useActor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import ThreadBanner from './ThreadBanner';
import { useChatMembers } from './useChatMembers';

type Explanation = { title: string; message?: string };

type Props = { chat: ChatResponse };

/** States why nothing can be sent. GuardianBanner explains `guardian_read_only`. */
export default function RestrictionBanner({ chat }: Props) {
  const explanation = useExplanation(chat);
  useAnnouncement(explanation?.title);

  return (
    explanation && (
      <ThreadBanner tone="neutral" icon={LockKeyhole} {...explanation} />
    )
  );
}

function useExplanation(chat: ChatResponse): Explanation | undefined {
  const { t } = useTranslation();
  const { isGuardian, profile } = useActor();
  const { otherMember } = useChatMembers(chat);
  const card = chat.otherProfile;
  const canUnblock =
    !isGuardian && card.access === 'unavailable' && card.isBlocked;

  switch (chat.state.sendRestriction) {
    case 'awaiting_acceptance':
      return { title: t('chat.restriction.awaitingAcceptance') };
    case 'closed':
      return {
        title: t('chat.restriction.closed'),
        message: canUnblock
          ? t('chat.restriction.blockedMessage')
          : t('chat.restriction.closedMessage'),
      };
    case 'paused':
      return {
        title: t('chat.restriction.paused'),
        message:
          profile.verification === 'verified'
            ? t('chat.restriction.pausedMessage', otherMember)
            : t('chat.restriction.pausedOwnMessage'),
      };
    default:
      return undefined;
  }
}
