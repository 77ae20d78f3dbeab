import { useTranslation } from 'react-i18next';
import offlineIllustration from '../assets/images/illustrations/offline.webp';
import { useAnnouncement } from '../hooks/useAnnouncement';
import StatusView from './StatusView';

type Props = { message?: string; onRetry: () => void };

export default function OfflineView({ message, onRetry }: Props) {
  const { t } = useTranslation();
  const title = t('common.offlineView.title');
  useAnnouncement(title);

  return (
    <StatusView
      illustration={offlineIllustration}
      title={title}
      message={message ?? t('common.offlineView.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
