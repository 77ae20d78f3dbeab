import { useTranslation } from 'react-i18next';
import type { ChatResponse } from '../../api/schema.generated';
import { useChatMembers } from './useChatMembers';

/** Returns the two sentences at the start of a thread: who accepted, and who may read it. */
export function useOpeningSentences(chat: ChatResponse): string[] {
  const { t } = useTranslation();
  const { candidate, isGuardian, otherMember } = useChatMembers(chat);
  const isSent = chat.interest.direction === 'sent';
  const values = isSent
    ? { ...otherMember, senderName: candidate.name }
    : { ...candidate, senderName: otherMember.name };

  if (isGuardian) {
    return [
      t('chat.opening.accepted', values),
      chat.state.canOtherGuardianRead
        ? t('chat.opening.readerAndOtherNote', otherMember)
        : t('chat.opening.readerNote'),
    ];
  }
  return [
    isSent
      ? t('chat.opening.acceptedYours', values)
      : t('chat.opening.acceptedByYou', values),
    t('chat.opening.guardianNote'),
  ];
}
