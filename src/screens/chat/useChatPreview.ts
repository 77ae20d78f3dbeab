import { useTranslation } from 'react-i18next';
import type { ChatSummary } from '../../api/schema.generated';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectUnsentItems,
  type OutboxItem,
} from '../../store/outbox/outboxSlice';
import type { RootState } from '../../store/types';

type ChatPreview = {
  /** The sender of an outgoing message, or its status while it is unsent. */
  prefix?: string;
  text: string;
  isFailed?: boolean;
};

export type ChatViewer = {
  candidateUserId: string;
  candidateName: string;
  isGuardian: boolean;
};

/** Describes the last message of the thread, which can still be in the outbox. */
export function useChatPreview(
  { interestId, lastMessage, otherProfile }: ChatSummary,
  { candidateUserId, candidateName, isGuardian }: ChatViewer,
): ChatPreview {
  const { t } = useTranslation();
  const unsentItem = useAppSelector(state =>
    selectLastUnsentMessage(state, interestId),
  );

  if (unsentItem !== undefined) {
    const label = t(`chat.status.${unsentItem.status}`);
    return {
      prefix: t('chat.list.prefix', { label }),
      text: collapseWhitespace(unsentItem.args.body),
      isFailed: unsentItem.status === 'failed',
    };
  }
  if (lastMessage?.body) {
    const isOutgoing = lastMessage.senderUserId === candidateUserId;
    const label = isGuardian ? candidateName : t('chat.message.you');
    return {
      prefix: isOutgoing ? t('chat.list.prefix', { label }) : undefined,
      text: collapseWhitespace(lastMessage.body),
    };
  }
  const canStartChat = !isGuardian && otherProfile.access === 'full';
  return {
    text: t(canStartChat ? 'chat.list.newChat' : 'chat.list.noMessages'),
  };
}

function selectLastUnsentMessage(
  state: RootState,
  interestId: string,
): OutboxItem<'sendMessage'> | undefined {
  return selectUnsentItems(state)
    .filter(item => item.type === 'sendMessage')
    .filter(item => item.args.interestId === interestId)
    .at(-1);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
