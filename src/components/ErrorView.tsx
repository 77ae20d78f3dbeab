import { useTranslation } from 'react-i18next';
import errorIllustration from '../assets/images/illustrations/error.webp';
import { useAnnouncement } from '../hooks/useAnnouncement';
import StatusView from './StatusView';

type Props = { message?: string; onRetry: () => void };

export default function ErrorView({ message, onRetry }: Props) {
  const { t } = useTranslation();
  const title = t('common.errorView.title');
  useAnnouncement(title);

  return (
    <StatusView
      illustration={errorIllustration}
      title={title}
      message={message ?? t('common.errorView.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
