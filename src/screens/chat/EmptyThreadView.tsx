import { useTranslation } from 'react-i18next';
import type { ChatResponse } from '../../api/schema.generated';
import emptyIllustration from '../../assets/images/illustrations/empty-chats.webp';
import StatusView from '../../components/StatusView';
import { useOpeningSentences } from './useOpeningSentences';

type Props = { chat: ChatResponse };

export default function EmptyThreadView({ chat }: Props) {
  const { t } = useTranslation();
  const sentences = useOpeningSentences(chat);

  return (
    <StatusView
      illustration={emptyIllustration}
      title={t(
        chat.state.canSend ? 'chat.opening.emptyTitle' : 'chat.list.noMessages',
      )}
      message={sentences.join(' ')}
    />
  );
}
