import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useMarkAllNotificationsReadMutation } from '../../api/notificationsApi';
import Button from '../../components/Button';
import { showErrorToast } from '../../utils/toast';

export default function MarkAllReadButton() {
  const { t } = useTranslation();
  const [markAllNotificationsRead, { isLoading }] =
    useMarkAllNotificationsReadMutation();

  async function markAllRead() {
    const { error } = await markAllNotificationsRead();
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Button
      label={t('notifications.markAllRead')}
      variant="text"
      isPinned
      isBusy={isLoading}
      onPress={markAllRead}
    />
  );
}
