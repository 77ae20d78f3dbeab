import { useTranslation } from 'react-i18next';
import errorIllustration from '../assets/images/illustrations/error.webp';
import { useAnnouncement } from '../hooks/useAnnouncement';
import StatusView from './StatusView';

type Props = { title?: string; message?: string; onRetry: () => void };

export default function ErrorView({ title, message, onRetry }: Props) {
  const { t } = useTranslation();
  const displayedTitle = title ?? t('common.errorView.title');
  useAnnouncement(displayedTitle);

  return (
    <StatusView
      illustration={errorIllustration}
      title={displayedTitle}
      message={message ?? t('common.errorView.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
