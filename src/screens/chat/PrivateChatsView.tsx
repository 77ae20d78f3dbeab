import { useTranslation } from 'react-i18next';
import privateIllustration from '../../assets/images/illustrations/locked-profile.webp';
import StatusView from '../../components/StatusView';
import { useActor } from '../../hooks/useActor';
import type { MemberValues } from './useChatMembers';

/** Explains to a guardian that the candidate has not allowed chat access. */
export default function PrivateChatsView() {
  const { t } = useTranslation();
  const { profile } = useActor();
  const values: MemberValues = {
    name: profile.displayName,
    context: profile.gender,
  };

  return (
    <StatusView
      illustration={privateIllustration}
      title={t('chat.private.title', values)}
      message={t('chat.private.message', values)}
    />
  );
}
